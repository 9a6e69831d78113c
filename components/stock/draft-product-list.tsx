import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductSearchBar } from '@/components/products/product-search-bar';
import { Button } from '@/components/ui/button';
import { ChoiceChips, type Option } from '@/components/ui/chips';
import { PagedList } from '@/components/ui/paged-list';
import type { Pack } from '@/domain/packs';
import { useLineRemoval } from '@/hooks/use-line-removal';
import { usePermission } from '@/hooks/use-permission';
import { useProductScan } from '@/hooks/use-product-scan';
import { usePagedQuery, useStoreQuery } from '@/hooks/use-store-query';
import {
  findDraftProduct,
  listDraftProducts,
  type DraftProduct,
  type DraftProductDetail,
  type DraftScope,
  type LineDraftName,
} from '@/services/stock/draft-lines';

export type LineSheetProps = {
  product: DraftProductDetail;
  scannedPack?: Pack;
  removeButton: ReactNode;
  onSaved: () => void;
  onClose: () => void;
};

type DraftProductListProps = {
  draftName: LineDraftName;
  category?: string | null;
  /** The first is selected at first. */
  scopeOptions: [Option<DraftScope>, Option<DraftScope>];
  header?: ReactNode;
  renderRow: (product: DraftProduct, onPress: () => void) => ReactElement;
  renderSheet: (props: LineSheetProps) => ReactNode;
};

type LineEditorProps = Pick<DraftProductListProps, 'draftName' | 'renderSheet'> &
  Pick<LineSheetProps, 'scannedPack' | 'onSaved' | 'onClose'> & {
    productId: string;
    onRemove: ReturnType<typeof useLineRemoval>;
  };

function LineEditor({
  draftName,
  productId,
  scannedPack,
  renderSheet,
  onSaved,
  onClose,
  onRemove,
}: LineEditorProps): ReactNode {
  const { t } = useTranslation();
  const product = useStoreQuery(findDraftProduct, draftName, productId).data;
  if (!product) return null;
  const { line, name } = product;
  const removeButton = line && (
    <Button
      variant="plain"
      isDestructive
      icon="delete"
      label={t('stock.removeLine')}
      onPress={() => {
        onClose();
        onRemove({ line, name });
      }}
    />
  );
  return renderSheet({ product, scannedPack, removeButton, onSaved, onClose });
}

/** The products of an open delivery or count. A tap or a scan opens a product's line. */
export function DraftProductList({
  draftName,
  category = null,
  scopeOptions,
  header,
  renderRow,
  renderSheet,
}: DraftProductListProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [scope, setScope] = useState(scopeOptions[0].value);
  const [edited, setEdited] = useState<{ productId: string; scannedPack?: Pack } | null>(null);
  const removeLine = useLineRemoval();
  const canCreate = usePermission('manage_products');
  const handleScan = useProductScan(
    (product, scannedPack) => setEdited({ productId: product.id, scannedPack }),
    (barcode) => ({ pathname: '/products/create', params: { barcode } }),
  );
  const effectiveScope = search === '' ? scope : 'all';

  function finishEntry(): void {
    setEdited(null);
    setSearch('');
  }

  return (
    <>
      <PagedList
        query={usePagedQuery(listDraftProducts, { draftName, search, category, scope: effectiveScope })}
        renderItem={(product) => renderRow(product, () => setEdited({ productId: product.id }))}
        emptyState={{
          icon: 'archive',
          text: t(
            effectiveScope === 'all' && search === ''
              ? 'products.empty'
              : `stock.emptyScopes.${effectiveScope}`,
          ),
          action: canCreate &&
            effectiveScope === 'all' && {
              label: t('products.add'),
              onPress: () => router.push({ pathname: '/products/create', params: { name: search } }),
            },
        }}
        header={
          <>
            {header}
            <ProductSearchBar value={search} onChange={setSearch} onScan={handleScan} />
            {search === '' && (
              <ChoiceChips
                label={t('common.show')}
                options={scopeOptions}
                value={scope}
                onChange={setScope}
              />
            )}
          </>
        }
      />
      {edited && (
        <LineEditor
          key={edited.productId}
          draftName={draftName}
          {...edited}
          renderSheet={renderSheet}
          onSaved={finishEntry}
          onClose={() => setEdited(null)}
          onRemove={removeLine}
        />
      )}
    </>
  );
}
