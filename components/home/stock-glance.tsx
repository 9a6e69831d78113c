import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STOCK_LEVEL_HUES } from '@/components/products/stock-level';
import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { useStoreQuery } from '@/hooks/use-store-query';
import { countProducts } from '@/services/products/product-queries';

const LEVELS = ['negative', 'low'] as const;

export function StockGlance(): ReactNode {
  const { t } = useTranslation();
  const counts = useStoreQuery(countProducts).data;
  if (!counts || counts.low + counts.negative === 0) return null;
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
    </Card>
  );
}
