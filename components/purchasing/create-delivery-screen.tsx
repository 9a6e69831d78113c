import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DateTimeSheet } from '@/components/periods/date-time-sheet';
import { DeliveryLineSheet } from '@/components/purchasing/delivery-line-sheet';
import { DiscardDraftButton } from '@/components/stock/discard-draft-button';
import { DraftProductList } from '@/components/stock/draft-product-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { LinkRow, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Amount } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { useAction } from '@/hooks/use-action';
import { useDeliveryHeader } from '@/hooks/use-delivery-header';
import { useDraftAccess } from '@/hooks/use-draft';
import { useLocalizer } from '@/hooks/use-formatter';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';
import { appendPackName, describeStock } from '@/lib/pack-names';
import { showMessage } from '@/providers/messages';
import { useStoreSession } from '@/providers/store-provider';
import { receiveDelivery } from '@/services/purchasing/deliveries';
import { findSupplier } from '@/services/purchasing/suppliers';
import { summarizeDraft, type DraftProduct } from '@/services/stock/draft-lines';
import { getCurrentTime } from '@/services/store/store-time';

function DeliveryHeaderCard(): ReactNode {
  const { t, formatDateTime } = useLocalizer();
  const [{ supplierId, receivedAt }, updateHeader] = useDeliveryHeader();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const supplier = useStoreQuery(findSupplier, supplierId ?? '').data;
  const now = useStoreQuery(getCurrentTime).data;
  const today = useToday();
  return (
    <Card>
      <LinkRow
        badge={{ icon: 'store', hue: 'violet' }}
        title={supplier?.name ?? t('deliveries.chooseSupplier')}
        onPress={() => router.push('/deliveries/supplier')}
      />
      <LinkRow
        badge={{ icon: 'calendar', hue: 'orange' }}
        title={receivedAt ? formatDateTime(receivedAt) : t('deliveries.receivedNow')}
        onPress={() => setIsPickingTime(true)}
      />
      {isPickingTime && now !== undefined && (
        <DateTimeSheet
          title={t('deliveries.receivedAt')}
          message={t('deliveries.receivedAtHint')}
          initialTime={receivedAt ?? now}
          maxDay={today}
          onSelect={(at) => updateHeader({ receivedAt: at })}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </Card>
  );
}

function DeliveryRow({ product, onPress }: { product: DraftProduct; onPress: () => void }): ReactNode {
  const localizer = useLocalizer();
  const { formatMoney, formatQuantity } = localizer;
  const { line, name } = product;
  const detail = line
    ? `${formatQuantity(line.qty)} × ${formatMoney(line.unitCost)}`
    : describeStock(product, localizer);
  return (
    <ListRow
      badge={{ name, hue: line ? 'orange' : 'slate' }}
      title={appendPackName(name, line?.pack)}
      detail={detail}
      onPress={onPress}
    >
      {line ? <Amount color="amountDue">{formatMoney(line.lineCost)}</Amount> : <Icon name="plus-circle" />}
    </ListRow>
  );
}

export function CreateDeliveryScreen(): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const { context } = useStoreSession();
  const { setDraft } = useDraftAccess('delivery');
  const [{ supplierId, receivedAt }] = useDeliveryHeader();
  const { lineCount = 0, total = 0 } = useStoreQuery(summarizeDraft, 'delivery').data ?? {};
  const receiving = useAction(async () => {
    if (supplierId === null) return router.push('/deliveries/supplier');
    const deliveryId = await receiveDelivery(context, { supplierId, receivedAt });
    setDraft(null);
    showMessage({ text: t('deliveries.received') });
    router.replace(`/deliveries/${deliveryId}`);
  });

  return (
    <Screen
      title={t('deliveries.new')}
      footer={
        <>
          <ValueRow label={t('sales.total')} value={formatMoney(total)} variant="display" color="amountDue" />
          <Row>
            <DiscardDraftButton draftName="delivery" />
            <Button
              isFlexible
              label={t('deliveries.receive')}
              isDisabled={lineCount === 0}
              isBusy={receiving.isRunning}
              onPress={receiving.run}
            />
          </Row>
        </>
      }
    >
      <DraftProductList
        draftName="delivery"
        header={<DeliveryHeaderCard />}
        scopeOptions={[
          { value: 'all', label: t('products.title') },
          { value: 'entered', label: t('deliveries.deliveredLines', { total: lineCount }) },
        ]}
        renderRow={(product, onPress) => <DeliveryRow product={product} onPress={onPress} />}
        renderSheet={(props) => <DeliveryLineSheet {...props} />}
      />
    </Screen>
  );
}
