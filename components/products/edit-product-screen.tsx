import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductForm } from '@/components/products/product-form';
import { RecordScreen } from '@/components/ui/record-screen';
import { useEditSubmission } from '@/hooks/use-edit-submission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { updateProduct } from '@/services/products/product-commands';
import { findProductDetail, type ProductDetail } from '@/services/products/product-queries';

function ProductEditor({ product }: { product: ProductDetail }): ReactNode {
  return <ProductForm initial={product} onSubmit={useEditSubmission(product, updateProduct)} />;
}

export function EditProductScreen(): ReactNode {
  const { t } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId: string }>();
  return (
    <RecordScreen title={t('products.edit')} query={useStoreQuery(findProductDetail, productId)}>
      {(product) => <ProductEditor product={product} />}
    </RecordScreen>
  );
}
