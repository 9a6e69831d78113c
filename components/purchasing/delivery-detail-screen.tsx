import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReversalSheet } from '@/components/stock/reversal-sheet';
import { Button } from '@/components/ui/button';
import { IntroCard } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { VirtualList } from '@/components/ui/paged-list';
import { Pill } from '@/components/ui/pill';
import { RecordScreen } from '@/components/ui/record-screen';
import { Screen } from '@/components/ui/screen';
import { Amount } from '@/components/ui/text';
import { computeLineCost } from '@/domain/records/delivery';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePermission } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { appendPackName } from '@/lib/pack-names';
import { useStoreSession } from '@/providers/store-provider';
import { cancelDelivery, findDelivery, type DeliveryDetail } from '@/services/purchasing/deliveries';

function DeliveryIntro({ delivery }: { delivery: DeliveryDetail }): ReactNode {
  const { t, formatDateTime, formatInteger, formatMoney } = useLocalizer();
  const { cancelledAt, cancelledByName: name, cancellationReason: reason } = delivery;
  return (
    <>
      <IntroCard
        overline={formatDateTime(delivery.receivedAt)}
        title={delivery.supplierName}
        subtitle={t('deliveries.receivedBy', { name: delivery.authorName })}
        pill={cancelledAt !== null && <Pill hue="red" label={t('deliveries.cancelled')} />}
      >
        <Row canWrap>
          <FigureTile
            width="half"
            hue="orange"
            label={t('sales.total')}
            value={formatMoney(delivery.total)}
          />
          <FigureTile
            width="half"
            hue="slate"
            label={t('products.title')}
            value={formatInteger(delivery.lineCount)}
          />
        </Row>
      </IntroCard>
      {cancelledAt !== null && (
        <Notice
          hue="red"
          text={t('common.cancelledBy', { name, reason, time: formatDateTime(cancelledAt) })}
        />
      )}
    </>
  );
}

function DeliveryView({ delivery }: { delivery: DeliveryDetail }): ReactNode {
  const { t, formatMoney, formatQuantity } = useLocalizer();
  const { context } = useStoreSession();
  const canCancel = usePermission('receive_delivery') && delivery.cancelledAt === null;
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <Screen
      title={t('deliveries.delivery')}
      footer={
        canCancel && (
          <Button
            variant="outlined"
            isDestructive
            label={t('deliveries.cancel')}
            onPress={() => setIsCancelling(true)}
          />
        )
      }
    >
      <VirtualList
        items={delivery.lines}
        getKey={(line) => line.productId}
        header={<DeliveryIntro delivery={delivery} />}
        renderItem={(line) => (
          <ListRow
            badge={{ name: line.name, hue: 'orange' }}
            title={appendPackName(line.name, line.pack)}
            detail={`${formatQuantity(line.qty)} × ${formatMoney(line.unitCost)}`}
            onPress={() => router.push(`/products/${line.productId}`)}
          >
            <Amount>{formatMoney(computeLineCost(line))}</Amount>
          </ListRow>
        )}
      />
      {isCancelling && (
        <ReversalSheet
          title={t('deliveries.cancelTitle')}
          message={t('deliveries.cancelMessage')}
          submitLabel={t('deliveries.cancel')}
          reasons={t('deliveries.cancelReasons', { returnObjects: true })}
          productIds={delivery.lines.map((line) => line.productId)}
          movedAt={delivery.receivedAt}
          onSubmit={(request) => cancelDelivery(context, delivery.id, request)}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Screen>
  );
}

export function DeliveryDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { deliveryId } = useLocalSearchParams<{ deliveryId: string }>();
  return (
    <RecordScreen title={t('deliveries.delivery')} query={useStoreQuery(findDelivery, deliveryId)}>
      {(delivery) => <DeliveryView delivery={delivery} />}
    </RecordScreen>
  );
}
