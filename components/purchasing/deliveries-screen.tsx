import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryList } from '@/components/purchasing/delivery-list';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { usePermission } from '@/hooks/use-permission';
import { useStoreQuery } from '@/hooks/use-store-query';
import { joinDetails } from '@/lib/format';
import { summarizeDraft } from '@/services/stock/draft-lines';

export function DeliveriesScreen(): ReactNode {
  const { t } = useTranslation();
  const canReceive = usePermission('receive_delivery');
  const openLineCount = useStoreQuery(summarizeDraft, 'delivery').data?.lineCount ?? 0;
  const label = openLineCount > 0 ? t('deliveries.resume') : t('deliveries.new');
  return (
    <Screen
      title={t('deliveries.title')}
      footer={
        canReceive && (
          <Button icon="truck" label={label} onPress={() => router.navigate('/deliveries/create')} />
        )
      }
    >
      <DeliveryList
        header={
          openLineCount > 0 && (
            <Notice
              hue="yellow"
              text={joinDetails([t('deliveries.open'), t('common.lineCount', { count: openLineCount })])}
            />
          )
        }
      />
    </Screen>
  );
}
