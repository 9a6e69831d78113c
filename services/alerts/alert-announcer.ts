import type { TFunction } from 'i18next';

import type { Capabilities, Unsubscribe } from '@/lib/capabilities';
import { summarizeNames } from '@/lib/format';
import { claimLocalAlerts, claimPulledAlerts, claimServerAlerts } from '@/services/alerts/announcements';
import type { StoreContext } from '@/services/context';
import { registerDevice } from '@/services/sync/sync-api';

export type AlertMessage = { title: string; body: string };

export type AlertOutlets = Pick<Capabilities, 'notifications' | 'pushGateway'> & {
  t: TFunction;
  showInApp: (message: AlertMessage) => void;
};

export function composeAlertMessage(productNames: string[], t: TFunction): AlertMessage {
  return {
    title: t('alerts.messageTitle', { count: productNames.length }),
    body: summarizeNames(productNames),
  };
}

/** Tells the user of each crossing once: their own in the app, other devices' by a notification if permitted. */
export function startAlertAnnouncer(context: StoreContext, outlets: AlertOutlets): Unsubscribe {
  const { notifications, pushGateway, t, showInApp } = outlets;
  let registeredToken: string | null = null;

  async function announceLocalAlerts(): Promise<void> {
    const productNames = await claimLocalAlerts(context);
    if (productNames.length > 0) showInApp(composeAlertMessage(productNames, t));
  }

  async function announceRemoteAlerts(productNames: string[]): Promise<void> {
    if (productNames.length === 0) return;
    const message = composeAlertMessage(productNames, t);
    if (await notifications.hasPermission()) await notifications.showNotification(message);
    else showInApp(message);
  }

  /** Runs after a pull, when the server is known to be reachable. */
  async function updatePushToken(): Promise<void> {
    const token = (await pushGateway?.register(context.userId)) ?? null;
    if (token !== registeredToken) await registerDevice(context, context.userId, { pushToken: token });
    registeredToken = token;
  }

  // A failure needs no handling: the alert stays in the list, and the next pull tries again.
  const removeWriteListener = context.database.addWriteListener((tables) => {
    if (tables === 'all') return;
    if (tables.has('local_alerts')) void Promise.allSettled([announceLocalAlerts()]);
    if (tables.has('pull_state'))
      void Promise.allSettled([claimPulledAlerts(context).then(announceRemoteAlerts), updatePushToken()]);
  });
  const removePushListener = pushGateway?.onAlert(({ storeId, alerts }) => {
    if (storeId === context.storeId)
      void Promise.allSettled([claimServerAlerts(context, alerts).then(announceRemoteAlerts)]);
  });
  return () => {
    removeWriteListener();
    removePushListener?.();
  };
}
