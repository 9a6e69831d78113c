import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CountDifferences } from '@/components/stock/count-differences';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { joinDetails } from '@/lib/format';
import { findCount } from '@/services/stock/counts';

export function CountDetailScreen(): ReactNode {
  const { t, formatDateTime } = useLocalizer();
  const { stockCountId } = useLocalSearchParams<{ stockCountId: string }>();
  return (
    <Screen title={t('counts.count')}>
      <QueryView query={useStoreQuery(findCount, stockCountId)}>
        {(count) => (
          <CountDifferences
            review={count}
            overline={joinDetails([formatDateTime(count.validatedAt), count.authorName])}
            category={count.category}
          />
        )}
      </QueryView>
    </Screen>
  );
}
