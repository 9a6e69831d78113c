import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductForm } from '@/components/products/product-form';
import { addProduct } from '@/domain/cart';
import type { Quantity } from '@/domain/quantity';
import { navigateBack } from '@/hooks/navigation';
import { useCartEditor } from '@/hooks/use-cart';
import { showMessage } from '@/providers/messages';
import { useStoreSession } from '@/providers/store-provider';
import { createProduct, type ProductInput } from '@/services/products/product-commands';

export function CreateProductScreen(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const { editCart } = useCartEditor();
  const { name, barcode, addTo } = useLocalSearchParams<{
    name?: string;
    barcode?: string;
    addTo?: 'cart';
  }>();

  async function saveProduct(input: ProductInput, openingStock: Quantity): Promise<void> {
    const id = await createProduct(context, { ...input, openingStock });
    if (addTo === 'cart') editCart((cart) => addProduct(cart, { ...input, id }));
    showMessage({ text: t('products.saved') });
    navigateBack();
  }

  return <ProductForm isNew initial={{ name, barcode }} onSubmit={saveProduct} />;
}
