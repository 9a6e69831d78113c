import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductFlag, STOCK_LEVEL_HUES } from '@/components/products/stock-level';
import { AdjustmentSheet } from '@/components/stock/adjustment-sheet';
import { MovementRow } from '@/components/stock/movement-row';
import { HistoryNotice } from '@/components/sync/history-notice';
import { Button } from '@/components/ui/button';
import { Card, IntroCard } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { RecordActions } from '@/components/ui/record-actions';
import { RecordScreen } from '@/components/ui/record-screen';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/text';
import { CaptionedValue } from '@/components/ui/value-row';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePermission } from '@/hooks/use-permission';
import { usePagedQuery, useStoreQuery } from '@/hooks/use-store-query';
import { describePack, formatStock } from '@/lib/pack-names';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { deleteProduct, setProductArchived } from '@/services/products/product-commands';
import { findProductDetail, type ProductDetail } from '@/services/products/product-queries';
import { listMovements } from '@/services/stock/movements';

function ProductFacts({ product }: { product: ProductDetail }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney, formatQuantity, formatPercentage } = localizer;
  const { vatRatePct } = useWorkspace().store;
  return (
    <>
      <IntroCard
        overline={product.category ?? t('products.noCategory')}
        title={product.name}
        pill={<ProductFlag product={product} />}
      >
        <Row canWrap>
          <FigureTile
            hue={STOCK_LEVEL_HUES[product.stockLevel]}
            label={t('tabs.stock')}
            value={
              product.tracksStock
                ? formatStock(product.stockQty, product.packs, localizer)
                : t('products.untracked')
            }
          />
          <FigureTile hue="green" label={t('products.salePrice')} value={formatMoney(product.salePrice)} />
          {product.costPrice !== null && (
            <FigureTile hue="orange" label={t('products.costPrice')} value={formatMoney(product.costPrice)} />
          )}
        </Row>
      </IntroCard>
      {product.stockLevel === 'negative' && <Notice hue="red" text={t('stock.negativeHint')} />}
      <Card>
        <Row canWrap>
          <CaptionedValue label={t('products.unit')} value={product.unit} />
          {product.packs.map((pack) => (
            <CaptionedValue
              key={pack.name}
              label={pack.name}
              value={describePack(pack, product.unit, localizer)}
            />
          ))}
          {product.tracksStock && (
            <CaptionedValue label={t('products.threshold')} value={formatQuantity(product.threshold)} />
          )}
          {product.sku !== null && <CaptionedValue label={t('products.sku')} value={product.sku} />}
          {product.barcode !== null && (
            <CaptionedValue label={t('products.barcode')} value={product.barcode} />
          )}
          {vatRatePct > 0 && (
            <CaptionedValue
              label={t('figures.vat')}
              value={product.vatExempt ? t('products.vatExempt') : formatPercentage(vatRatePct)}
            />
          )}
        </Row>
      </Card>
    </>
  );
}

function ProductView({ product }: { product: ProductDetail }): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const canManage = usePermission('manage_products');
  const [isAdjusting, setIsAdjusting] = useState(false);
  const actions = (
    <RecordActions
      record={product}
      editHref={`/products/${product.id}/edit`}
      deletionMessage={t('products.deleteMessage')}
      onDelete={() => deleteProduct(context, product.id)}
      onRestore={() => setProductArchived(context, product.id, false)}
    />
  );
  if (!product.tracksStock) {
    return (
      <Screen title={t('products.product')} isScrollable footer={canManage && actions}>
        <ProductFacts product={product} />
      </Screen>
    );
  }
  return (
    <Screen title={t('products.product')} footer={canManage && actions}>
      <PagedList
        query={usePagedQuery(listMovements, product.id)}
        renderItem={(movement) => <MovementRow movement={movement} />}
        emptyState={{ icon: 'swap-vertical', text: t('stock.noMovements') }}
        header={
          <>
            <ProductFacts product={product} />
            {canManage && (
              <Button
                variant="outlined"
                icon="plus-minus-variant"
                label={t('stock.adjust')}
                onPress={() => setIsAdjusting(true)}
              />
            )}
            <HistoryNotice />
            <SectionTitle text={t('stock.movements')} />
          </>
        }
      />
      {isAdjusting && <AdjustmentSheet product={product} onClose={() => setIsAdjusting(false)} />}
    </Screen>
  );
}

export function ProductDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId: string }>();
  return (
    <RecordScreen title={t('products.product')} query={useStoreQuery(findProductDetail, productId)}>
      {(product) => <ProductView product={product} />}
    </RecordScreen>
  );
}
