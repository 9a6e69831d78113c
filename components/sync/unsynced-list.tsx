import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SYNC_STATE_HUES, SyncStatePill } from '@/components/sync/sync-badge';
import { SyncNowButton } from '@/components/sync/sync-now-button';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Amount, Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useLocalizer } from '@/hooks/use-formatter';
import { useRecordLink } from '@/hooks/use-record-link';
import { usePagedQuery } from '@/hooks/use-store-query';
import { joinDetails } from '@/lib/format';
import { useConfirmation } from '@/providers/confirmation-provider';
import { useStoreSession } from '@/providers/store-provider';
import { discardChange, retryChange } from '@/services/sync/outbox';
import { listUnsyncedChanges, type UnsyncedChange } from '@/services/sync/unsynced-changes';

function RefusalActions({ change }: { change: UnsyncedChange }): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const askConfirmation = useConfirmation();
  const retry = useAction(() => retryChange(context, change.id));
  const discard = useAction(() => discardChange(context, change.id));

  function confirmDiscard(): void {
    askConfirmation({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
      onConfirm: discard.run,
    });
  }

  return (
    <>
      <Text variant="hint" color="red">
        {t(`errors.refusal.${change.refusalReason ?? 'invalid_change'}`)}
      </Text>
      <Row>
        {change.canDiscard && (
          <Button isFlexible variant="outlined" label={t('sync.discard')} onPress={confirmDiscard} />
        )}
        <Button isFlexible label={t('common.retry')} onPress={retry.run} />
      </Row>
    </>
  );
}

function UnsyncedRow({ change }: { change: UnsyncedChange }): ReactNode {
  const { t, formatMoney, formatShortDateTime } = useLocalizer();
  const state = change.state === 'error' ? 'error' : 'pending';
  return (
    <ListRow
      badge={{ hue: SYNC_STATE_HUES[state], icon: state === 'error' ? 'cloud-alert' : 'cloud-upload' }}
      title={t(`sync.kinds.${change.kind}`)}
      detail={joinDetails([change.subjectName, formatShortDateTime(change.at)])}
      onPress={useRecordLink(change.subject)}
      footer={
        state === 'error' ? (
          <RefusalActions change={change} />
        ) : (
          change.awaitedName !== null && (
            <Text variant="hint">{t('sync.awaitsSignIn', { name: change.awaitedName })}</Text>
          )
        )
      }
    >
      {change.amount !== null && <Amount>{formatMoney(change.amount)}</Amount>}
      <SyncStatePill state={state} />
    </ListRow>
  );
}

export function UnsyncedList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePagedQuery(listUnsyncedChanges, null)}
      renderItem={(change) => <UnsyncedRow change={change} />}
      emptyState={{ icon: 'cloud-check', hue: 'green', text: t('sync.allSynced') }}
      header={
        <>
          {header}
          <SyncNowButton />
        </>
      }
    />
  );
}
