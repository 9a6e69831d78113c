import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isAlertRecipient } from '@/domain/records/stock-alert';
import { useStoreQuery } from '@/hooks/use-store-query';
import { joinDetails } from '@/lib/format';
import { useCapabilities } from '@/providers/capabilities-provider';
import { useDeviceSettings } from '@/providers/device-provider';
import { showMessage } from '@/providers/messages';
import { useStoreSession, useWorkspace } from '@/providers/store-provider';
import { startAlertAnnouncer, type AlertMessage } from '@/services/alerts/alert-announcer';
import { updateDeviceSettings } from '@/services/device-settings';
import { hasAnyRecord } from '@/services/store/store-settings';

function openAlerts(): void {
  router.navigate('/alerts');
}

/** Announces low stock while a store is open. It asks for notifications once, when there is stock to watch. */
export function AlertListener(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const { notifications, pushGateway } = useCapabilities();
  const { hasAskedForNotifications } = useDeviceSettings();
  const hasProducts = useStoreQuery(hasAnyRecord, 'product').data;
  const shouldAsk = isAlertRecipient(useWorkspace().role) && hasProducts && !hasAskedForNotifications;

  useEffect(() => {
    const showInApp = ({ title, body }: AlertMessage): void =>
      showMessage({
        text: joinDetails([title, body]),
        hue: 'yellow',
        action: { label: t('common.view'), onPress: openAlerts },
      });
    return startAlertAnnouncer(context, { notifications, pushGateway, t, showInApp });
  }, [context, notifications, pushGateway, t]);

  useEffect(() => notifications.addTapListener(openAlerts), [notifications]);

  useEffect(() => {
    if (!shouldAsk) return;
    void updateDeviceSettings(context, { hasAskedForNotifications: true });
    void notifications.requestPermission(t('alerts.channel'));
  }, [shouldAsk, context, notifications, t]);

  return null;
}
