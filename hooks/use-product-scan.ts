import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { listEquivalentBarcodes } from '@/domain/barcode';
import type { Pack } from '@/domain/packs';
import { usePermission } from '@/hooks/use-permission';
import { useConfirmation } from '@/providers/confirmation-provider';
import { showMessage } from '@/providers/messages';
import { useStoreSession } from '@/providers/store-provider';
import { findProductByCode, type StockedProduct } from '@/services/products/product-queries';

/** Returns a handler that passes a scanned code's product to `onMatch`, or offers the form at `getFormHref`. */
export function useProductScan(
  onMatch: (product: StockedProduct, pack: Pack | undefined) => void,
  getFormHref: (barcode: string) => Href,
): (code: string) => void {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const askConfirmation = useConfirmation();
  const canCreate = usePermission('manage_products');

  async function handleCode(code: string): Promise<void> {
    const product = await findProductByCode(context, code);
    void notificationAsync(product ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
    if (product) {
      onMatch(
        product,
        product.packs.find((pack) => listEquivalentBarcodes(code).includes(pack.barcode ?? '')),
      );
    } else if (canCreate) {
      askConfirmation({
        title: t('scanner.unknownTitle'),
        message: t('scanner.unknownCode', { code }),
        confirmLabel: t('scanner.createProduct'),
        onConfirm: () => router.push(getFormHref(code)),
      });
    } else {
      showMessage({ text: t('scanner.unknownCode', { code }), hue: 'yellow' });
    }
  }

  // Not `useAction`: a scan that arrives while the previous one is being looked up must count too.
  return (code) =>
    void handleCode(code).catch(() => showMessage({ text: t('errors.notLoaded'), hue: 'red' }));
}
