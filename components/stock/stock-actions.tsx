import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '@/components/ui/action-tile';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import { usePermission } from '@/hooks/use-permission';
import { useTextSharing } from '@/hooks/use-text-sharing';
import { ALL_ROWS } from '@/lib/database/search';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { listProducts } from '@/services/products/product-queries';

export function StockActions(): ReactNode {
  const { t } = useTranslation();
  const canReceive = usePermission('receive_delivery');
  const canCount = usePermission('stock_count');
  return (
    <Row gap="xs" canWrap>
      {canReceive && (
        <ActionTile hue="orange" icon="truck" label={t('deliveries.title')} href="/deliveries" />
      )}
      {canReceive && <ActionTile hue="violet" icon="store" label={t('suppliers.title')} href="/suppliers" />}
      {canCount && <ActionTile hue="green" icon="clipboard-check" label={t('counts.title')} href="/counts" />}
      <ActionTile hue="yellow" icon="bell" label={t('alerts.title')} href="/alerts" />
    </Row>
  );
}

export function ShareOrderButton(): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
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
