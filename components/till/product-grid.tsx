import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryChips } from '@/components/products/category-chips';
import { ProductSearchBar } from '@/components/products/product-search-bar';
import { ClockNotice } from '@/components/sync/clock-notice';
import { ParkedCartsButton } from '@/components/till/parked-carts';
import { ProductTile } from '@/components/till/product-tile';
import { Column } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { QueryView } from '@/components/ui/query-view';
import { SPACING } from '@/constants/layout';
import { addProduct } from '@/domain/cart';
import { useCartEditor, useCartEndedEffect } from '@/hooks/use-cart';
import { usePermission } from '@/hooks/use-permission';
import { useProductScan } from '@/hooks/use-product-scan';
import { usePagedQuery, useStoreSnapshot } from '@/hooks/use-store-query';
import { appendPackName } from '@/lib/pack-names';
import { showMessage } from '@/providers/messages';
import { listBestSellerIds, listTillProducts, type TillSearch } from '@/services/sales/till-products';

type ProductGridProps = { columnCount: number; onEditLine: (lineKey: string) => void };

function ProductTiles({
  tillSearch,
  columnCount,
  onEditLine,
}: ProductGridProps & { tillSearch: TillSearch }): ReactNode {
  const { t } = useTranslation();
  const canCreate = usePermission('manage_products');
  const name = tillSearch.search;
  const openProductForm = (): void =>
    router.push({ pathname: '/products/create', params: { name, addTo: 'cart' } });
  return (
    <PagedList
      query={usePagedQuery(listTillProducts, tillSearch)}
      columnCount={columnCount}
      scrollResetKey={`${name} ${tillSearch.category}`}
      renderItem={(product) => <ProductTile product={product} onEditLine={onEditLine} />}
      emptyState={{
        icon: 'archive',
        text: name === '' ? t('products.empty') : t('products.noMatch'),
        action: canCreate && { label: t('products.add'), onPress: openProductForm },
      }}
    />
  );
}

export function ProductGrid(props: ProductGridProps): ReactNode {
  const { t } = useTranslation();
  const { editCart } = useCartEditor();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<string | null>(null);
  // A snapshot, so that tiles do not change position while the till is open.
  const bestSellersQuery = useStoreSnapshot(listBestSellerIds);
  const handleScan = useProductScan(
    (product, pack) => {
      showMessage({ text: t('till.added', { name: appendPackName(product.name, pack) }) });
      editCart((cart) => addProduct(cart, product, pack));
    },
    (barcode) => ({ pathname: '/products/create', params: { barcode, addTo: 'cart' } }),
  );
  useCartEndedEffect(() => setSearch(''));

  return (
    <Column isFlexible>
      <Column gap="xs" style={styles.filters}>
        <ClockNotice />
        <ParkedCartsButton />
        <ProductSearchBar value={search} onChange={setSearch} onScan={handleScan} />
        {search === '' && <CategoryChips value={category} onChange={setCategory} />}
      </Column>
      <QueryView query={bestSellersQuery}>
        {(bestSellerIds) => (
          <ProductTiles
            tillSearch={{ search, category: search === '' ? category : null, bestSellerIds }}
            {...props}
          />
        )}
      </QueryView>
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
