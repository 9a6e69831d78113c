import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { OptionSheet } from '@/components/ui/option-sheet';
import { PagedList } from '@/components/ui/paged-list';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { useDraftAccess } from '@/hooks/use-draft';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePagedQuery, useStoreQuery } from '@/hooks/use-store-query';
import { joinDetails } from '@/lib/format';
import { listValuesInUse } from '@/services/products/product-queries';
import { listCounts } from '@/services/stock/counts';
import { summarizeDraft } from '@/services/stock/draft-lines';

export function CountsScreen(): ReactNode {
  const { t, formatShortDateTime } = useLocalizer();
  const { setDraft } = useDraftAccess('count');
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const openLineCount = useStoreQuery(summarizeDraft, 'count').data?.lineCount ?? 0;
  const categories = useStoreQuery(listValuesInUse, 'category').data ?? [];

  function startCount(category: string | null): void {
    setDraft({ category });
    router.navigate('/counts/open');
  }

  const action =
    openLineCount > 0
      ? { label: t('counts.resume'), onPress: () => router.navigate('/counts/open') }
      : {
          label: t('counts.start'),
          onPress: () => (categories.length > 0 ? setIsChoosingScope(true) : startCount(null)),
        };
  return (
    <Screen title={t('counts.title')} footer={<Button icon="clipboard-check" {...action} />}>
      <PagedList
        query={usePagedQuery(listCounts, null)}
        header={
          openLineCount > 0 && (
            <Notice
              hue="yellow"
              text={joinDetails([t('counts.open'), t('common.lineCount', { count: openLineCount })])}
            />
          )
        }
        emptyState={{ icon: 'clipboard-check', hue: 'green', text: t('counts.empty') }}
        renderItem={(count) => (
          <ListRow
            badge={{ icon: 'clipboard-check', hue: 'green' }}
            title={count.category ?? t('counts.wholeShop')}
            detail={joinDetails([formatShortDateTime(count.validatedAt), count.authorName])}
            onPress={() => router.push(`/counts/${count.id}`)}
          >
            <Pill hue="slate" label={t('common.lineCount', { count: count.lineCount })} />
          </ListRow>
        )}
      />
      {isChoosingScope && (
        <OptionSheet
          title={t('counts.scope')}
          options={[
            { value: null, label: t('counts.wholeShop') },
            ...categories.map((value) => ({ value, label: value })),
          ]}
          value={undefined}
          onChange={startCount}
          onClose={() => setIsChoosingScope(false)}
        />
      )}
    </Screen>
  );
}
