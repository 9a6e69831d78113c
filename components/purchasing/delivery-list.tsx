import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Pill } from '@/components/ui/pill';
import { Amount } from '@/components/ui/text';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePagedQuery } from '@/hooks/use-store-query';
import { joinDetails } from '@/lib/format';
import { listDeliveries } from '@/services/purchasing/deliveries';

export function DeliveryList({ supplierId, header }: { supplierId?: string; header: ReactNode }): ReactNode {
  const { t, formatMoney, formatDay } = useLocalizer();
  return (
    <PagedList
      query={usePagedQuery(listDeliveries, { supplierId })}
      header={header}
      emptyState={{ icon: 'truck', hue: 'orange', text: t('deliveries.empty') }}
      renderItem={(delivery) => (
        <ListRow
          badge={{ icon: 'truck', hue: delivery.cancelledAt ? 'red' : 'orange' }}
          title={delivery.supplierName}
          detail={joinDetails([
            formatDay(delivery.businessDay),
            t('common.lineCount', { count: delivery.lineCount }),
          ])}
          onPress={() => router.push(`/deliveries/${delivery.id}`)}
        >
          <Amount>{formatMoney(delivery.total)}</Amount>
          {delivery.cancelledAt !== null && <Pill hue="red" label={t('deliveries.cancelled')} />}
        </ListRow>
      )}
    />
  );
}
