import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { Hue } from '@/constants/colors';
import type { Quantity } from '@/domain/quantity';
import { getStockLevel, type StockLevel } from '@/domain/stock-level';
import { useLocalizer } from '@/hooks/use-formatter';
import { describeStock } from '@/lib/pack-names';
import type { StockedProduct } from '@/services/products/product-queries';

export const STOCK_LEVEL_HUES: Record<StockLevel, Hue> = { normal: 'blue', low: 'yellow', negative: 'red' };

export function ProductFlag({ product }: { product: StockedProduct }): ReactNode {
  const { t } = useTranslation();
  const { archived, stockLevel } = product;
  if (archived) return <Pill hue="slate" label={t('products.filters.archived')} />;
  return (
    stockLevel !== 'normal' && (
      <Pill hue={STOCK_LEVEL_HUES[stockLevel]} label={t(`products.filters.${stockLevel}`)} />
    )
  );
}

/** The stock that is left once `reservedQty` is sold. */
export function RemainingStock({
  product,
  reservedQty,
}: {
  product: StockedProduct;
  reservedQty: Quantity;
}): ReactNode {
  const localizer = useLocalizer();
  if (!product.tracksStock) return null;
  const remainingQty = product.stockQty - reservedQty;
  const level = getStockLevel(remainingQty, product.threshold);
  return (
    <Text
      variant="hint"
      color={level === 'normal' ? 'secondaryText' : STOCK_LEVEL_HUES[level]}
      numberOfLines={1}
    >
      {describeStock({ ...product, stockQty: remainingQty }, localizer)}
    </Text>
  );
}
