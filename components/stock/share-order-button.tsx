import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useLocalizer } from '@/hooks/use-formatter';
import { useTextSharing } from '@/hooks/use-text-sharing';
import { ALL_ROWS } from '@/lib/database/search';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { listProducts } from '@/services/products/product-queries';

export function ShareOrderButton(): ReactNode {
  const { t, formatQuantity } = useLocalizer();
  const { context } = useStoreSession();
  const { store } = useWorkspace();
  const shareText = useTextSharing();
  const sharing = useAction(async () => {
    const products = [
      ...(await listProducts(context, { search: '', filter: 'negative' }, ALL_ROWS)),
      ...(await listProducts(context, { search: '', filter: 'low' }, ALL_ROWS)),
    ];
    const lines = products.map(({ name, stockQty }) =>
      t('stock.orderLine', { name, quantity: formatQuantity(Math.max(0, stockQty)) }),
    );
    shareText([t('stock.orderHeading', { store: store.name }), ...lines].join('\n'));
  }, t('errors.notShared'));
  return (
    <Button variant="outlined" icon="share-variant" label={t('stock.shareOrder')} onPress={sharing.run} />
  );
}
