import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductRow } from '@/components/products/product-row';
import { ProductSearchBar } from '@/components/products/product-search-bar';
import { ShareOrderButton } from '@/components/stock/share-order-button';
import { StockActions } from '@/components/stock/stock-actions';
import { IconButton } from '@/components/ui/button';
import { IntroCard } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import type { Hue } from '@/constants/colors';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePermission } from '@/hooks/use-permission';
import { usePagedQuery, useStoreQuery } from '@/hooks/use-store-query';
import { useWorkspace } from '@/providers/store-provider';
import { countProducts, listProducts, type ProductFilter } from '@/services/products/product-queries';

const FILTERS: { filter: ProductFilter; hue: Hue }[] = [
  { filter: 'all', hue: 'blue' },
  { filter: 'low', hue: 'yellow' },
  { filter: 'negative', hue: 'red' },
  { filter: 'archived', hue: 'slate' },
];

function StockCounters({ selectedFilter }: { selectedFilter: ProductFilter }): ReactNode {
  const { t, formatInteger } = useLocalizer();
  const counts = useStoreQuery(countProducts).data;
  const showsArchived = selectedFilter === 'archived' || Boolean(counts?.archived);
  return (
    <Row gap="xs" canWrap role="radiogroup">
      {FILTERS.filter(({ filter }) => filter !== 'archived' || showsArchived).map(({ filter, hue }) => (
        <FigureTile
          key={filter}
          hue={hue}
          label={t(`products.filters.${filter}`)}
          value={counts ? formatInteger(counts[filter]) : '…'}
          isSelected={filter === selectedFilter}
          onPress={() => router.setParams({ filter })}
        />
      ))}
    </Row>
  );
}

export function StockScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const canManage = usePermission('manage_products');
  const parameters = useLocalSearchParams();
  const filter = FILTERS.find((candidate) => candidate.filter === parameters.filter)?.filter ?? 'all';
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listProducts, { search, filter });
  const isUnfiltered = search === '' && filter === 'all';
  const creation = { label: t('products.new'), onPress: () => router.push('/products/create') };

  return (
    <Screen>
      <PagedList
        query={query}
        renderItem={(product) => (
          <ProductRow product={product} onPress={() => router.push(`/products/${product.id}`)} />
        )}
        emptyState={
          isUnfiltered
            ? {
                icon: 'archive',
                text: t('products.empty'),
                action: canManage && { ...creation, label: t('products.add') },
              }
            : { icon: 'magnify', text: t('products.noMatch') }
        }
        header={
          <>
            <IntroCard
              overline={store.name}
              title={t('tabs.stock')}
              pill={canManage && <IconButton icon="plus" variant="filled" {...creation} />}
            >
              <StockCounters selectedFilter={filter} />
            </IntroCard>
            <StockActions />
            <ProductSearchBar value={search} onChange={setSearch} />
            {filter === 'low' && Boolean(query.data?.length) && <ShareOrderButton />}
          </>
        }
      />
    </Screen>
  );
}
