import { selectLanguage } from '@/domain/language';
import type { Capabilities } from '@/lib/capabilities';
import { createI18n } from '@/lib/i18n';
import { composeAlertMessage } from '@/services/alerts/alert-announcer';
import { claimPulledAlerts } from '@/services/alerts/announcements';
import type { DeviceContext } from '@/services/context';
import { openStore } from '@/services/device';
import { findActiveAccount, getDeviceSettings } from '@/services/device-settings';
import { syncInactiveStores } from '@/services/sync/inactive-stores';
import { syncOnce } from '@/services/sync/sync-once';

/** One round of sync for the phone's background task, which also runs when no screen is mounted. */
export async function syncInBackground(
  device: DeviceContext,
  { notifications, listLanguageCodes }: Pick<Capabilities, 'notifications' | 'listLanguageCodes'>,
): Promise<void> {
  await syncInactiveStores(device).catch(() => undefined);
  const settings = await getDeviceSettings(device);
  const account = findActiveAccount(settings);
  if (!account?.activeStoreId) return;
  const context = await openStore(device, account.activeStoreId, account.user.id);
  await syncOnce(context);

  // Without permission the alerts stay unclaimed, so the app shows them when it is next opened.
  if (!(await notifications.hasPermission())) return;
  const productNames = await claimPulledAlerts(context);
  const { t } = createI18n(selectLanguage([settings.language, ...listLanguageCodes()]));
  if (productNames.length > 0) await notifications.showNotification(composeAlertMessage(productNames, t));
}
