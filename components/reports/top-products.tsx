import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chips';
import { QueryView } from '@/components/ui/query-view';
import { Ranking } from '@/components/ui/ranking';
import { Text } from '@/components/ui/text';
import type { DayRange } from '@/domain/periods';
import { NO_PRODUCT_ID } from '@/domain/sync/effects';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { getFiguresName, listTopProducts, type ProductRanking } from '@/services/reports/product-figures';

export function TopProducts({ range }: { range: DayRange }): ReactNode {
  const { t, formatMoney, formatQuantity } = useLocalizer();
  const [ranking, setRanking] = useState<ProductRanking>('revenue');
  const formatValue = ranking === 'revenue' ? formatMoney : formatQuantity;
  return (
    <Card title={t('figures.topProducts')}>
      <ChoiceChips
        label={t('figures.topProducts')}
        options={[
          { value: 'revenue', label: t('figures.byRevenue') },
          { value: 'qty', label: t('figures.byQuantity') },
        ]}
        value={ranking}
        onChange={setRanking}
      />
      <QueryView query={useStoreQuery(listTopProducts, range, ranking)}>
        {(products) =>
          products.length === 0 ? (
            <Text color="secondaryText">{t('reports.empty')}</Text>
          ) : (
            <Ranking
              hue="blue"
              items={products.map((product) => ({
                label: getFiguresName(product, t),
                value: product[ranking],
                valueText: formatValue(product[ranking]),
                onPress:
                  product.productId === NO_PRODUCT_ID
                    ? undefined
                    : () => router.push(`/products/${product.productId}`),
              }))}
            />
          )
        }
      </QueryView>
    </Card>
  );
}
