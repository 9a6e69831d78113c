import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductFlag } from '@/components/products/stock-level';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { Amount, Text } from '@/components/ui/text';
import { isAlertRecipient } from '@/domain/records/stock-alert';
import { useAction } from '@/hooks/use-action';
import { useLocalizer } from '@/hooks/use-formatter';
import { usePagedQuery } from '@/hooks/use-store-query';
import { useCapabilities } from '@/providers/capabilities-provider';
import { useWorkspace } from '@/providers/store-provider';
import { listAlerts, type AlertEntry } from '@/services/alerts/alert-queries';

function NotificationOffer(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useCapabilities();
  const [state, setState] = useState<'granted' | 'off' | 'denied'>('granted');
  const request = useAction(async () =>
    setState((await notifications.requestPermission(t('alerts.channel'))) ? 'granted' : 'denied'),
  );
  useEffect(() => {
    void notifications.hasPermission().then((isGranted) => setState(isGranted ? 'granted' : 'off'));
  }, [notifications]);

  if (state === 'granted') return null;
  return (
    <Card>
      <Text color="secondaryText">{t(`alerts.notifications.${state}`)}</Text>
      {state === 'off' && (
        <Button variant="outlined" icon="bell" label={t('alerts.enable')} onPress={request.run} />
      )}
    </Card>
  );
}

function AlertRow({ alert }: { alert: AlertEntry }): ReactNode {
  const { t, formatQuantity, formatShortDateTime } = useLocalizer();
  const { product } = alert;
  const isCurrent = alert.isOpen && product.stockLevel !== 'normal';
  return (
    <ListRow
      badge={{ icon: 'bell', hue: isCurrent ? 'yellow' : 'slate' }}
      title={product.name}
      detail={formatShortDateTime(alert.at)}
      onPress={() => router.push(`/products/${product.id}`)}
    >
      {isCurrent && (
        <Amount>{t('products.stockCount', { quantity: formatQuantity(product.stockQty) })}</Amount>
      )}
      {isCurrent ? <ProductFlag product={product} /> : <Pill hue="slate" label={t('alerts.resolved')} />}
    </ListRow>
  );
}

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('alerts.title')}>
      <PagedList
        query={usePagedQuery(listAlerts, null)}
        header={isAlertRecipient(useWorkspace().role) && <NotificationOffer />}
        renderItem={(alert) => <AlertRow alert={alert} />}
        emptyState={{ icon: 'bell', hue: 'green', text: t('alerts.empty') }}
      />
    </Screen>
  );
}
