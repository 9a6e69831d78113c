import type { ReactNode } from 'react';

import { ProductFlag, STOCK_LEVEL_HUES } from '@/components/products/stock-level';
import { ListRow } from '@/components/ui/list-row';
import { Amount } from '@/components/ui/text';
import { splitIntoPacks } from '@/domain/packs';
import { useLocalizer } from '@/hooks/use-formatter';
import { joinLines } from '@/lib/format';
import { formatStock } from '@/lib/pack-names';
import type { StockedProduct } from '@/services/products/product-queries';

export function ProductRow({
  product,
  onPress,
}: {
  product: StockedProduct;
  onPress: () => void;
}): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney, formatQuantity } = localizer;
  const { stockQty, packs, tracksStock } = product;
  const stockInPacks =
    tracksStock && splitIntoPacks(stockQty, packs) && formatStock(stockQty, packs, localizer);
  return (
    <ListRow
      badge={{ name: product.name, hue: product.archived ? 'slate' : STOCK_LEVEL_HUES[product.stockLevel] }}
      title={product.name}
      detail={joinLines([`${formatMoney(product.salePrice)} / ${product.unit}`, stockInPacks])}
      onPress={onPress}
    >
      {tracksStock && <Amount>{t('products.stockCount', { quantity: formatQuantity(stockQty) })}</Amount>}
      <ProductFlag product={product} />
    </ListRow>
  );
}
