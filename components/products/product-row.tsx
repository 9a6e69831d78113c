import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductFlag, STOCK_LEVEL_HUES } from '@/components/products/stock-level';
import { ListRow } from '@/components/ui/list-row';
import { Amount } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import type { StockedProduct } from '@/services/products/product-queries';

export function ProductRow({
  product,
  onPress,
}: {
  product: StockedProduct;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  return (
    <ListRow
      badge={{ name: product.name, hue: product.archived ? 'slate' : STOCK_LEVEL_HUES[product.stockLevel] }}
      title={product.name}
      detail={`${formatMoney(product.salePrice)} / ${product.unit}`}
      onPress={onPress}
    >
      <Amount>{t('products.stockCount', { quantity: formatQuantity(product.stockQty) })}</Amount>
      <ProductFlag product={product} />
    </ListRow>
  );
}
