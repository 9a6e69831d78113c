import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '@/components/activity/activity-row';
import { HistoryNotice } from '@/components/sync/history-notice';
import { MemberFilter } from '@/components/team/member-filter';
import { ChipScroller } from '@/components/ui/chips';
import { FilterChip } from '@/components/ui/filter-chip';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ACTIVITY_ACTIONS, type ActivityAction } from '@/domain/records/activity';
import { usePagedQuery, useStoreQuery } from '@/hooks/use-store-query';
import { listActivity } from '@/services/store/activity-log';
import { listRoles } from '@/services/team/team';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const [userId, setUserId] = useState<string | null>(null);
  const [action, setAction] = useState<ActivityAction | null>(null);
  const roles = useStoreQuery(listRoles).data ?? [];
  const actionOptions = ACTIVITY_ACTIONS.map((value) => ({ value, label: t(`activity.actions.${value}`) }));
  return (
    <Screen title={t('activity.title')}>
      <PagedList
        query={usePagedQuery(listActivity, { userId, action })}
        renderItem={(entry) => <ActivityRow entry={entry} roles={roles} />}
        emptyState={{ icon: 'history', text: t('activity.empty') }}
        header={
          <>
            <ChipScroller>
              <MemberFilter label={t('activity.person')} value={userId} onChange={setUserId} />
              <FilterChip
                label={t('activity.action')}
                anyLabel={t('activity.anyAction')}
                options={actionOptions}
                value={action}
                onChange={setAction}
              />
            </ChipScroller>
            <HistoryNotice />
          </>
        }
      />
    </Screen>
  );
}
