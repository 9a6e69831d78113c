import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '@/components/ui/action-tile';
import { Row } from '@/components/ui/layout';
import { usePermission } from '@/hooks/use-permission';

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
