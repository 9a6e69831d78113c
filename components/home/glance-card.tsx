import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { STOCK_LEVEL_HUES } from '@/components/products/stock-level';
import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { findTotalDebt } from '@/services/credit/debtors';
import { countProducts } from '@/services/products/product-queries';

const LEVELS = ['negative', 'low'] as const;

export function GlanceCard(): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const totalDebt = useStoreQuery(findTotalDebt).data ?? 0;
  const counts = useStoreQuery(countProducts).data;
  if (!counts || counts.low + counts.negative + totalDebt === 0) return null;
  return (
    <Card>
      {LEVELS.filter((level) => counts[level] > 0).map((level) => (
        <LinkRow
          key={level}
          badge={{ icon: 'alert', hue: STOCK_LEVEL_HUES[level] }}
          title={t(`products.filters.${level}`)}
          detail={t('common.lineCount', { count: counts[level] })}
          onPress={() => router.navigate({ pathname: '/stock', params: { filter: level } })}
        />
      ))}
      {totalDebt > 0 && (
        <LinkRow
          badge={{ icon: 'notebook', hue: 'orange' }}
          title={t('credit.title')}
          detail={formatMoney(totalDebt)}
          onPress={() => router.push('/credit')}
        />
      )}
    </Card>
  );
}
