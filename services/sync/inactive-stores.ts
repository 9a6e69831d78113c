import type { Unsubscribe } from '@/lib/capabilities';
import { callPublicRoute } from '@/services/account/api';
import { flushOutbox, openUserStores } from '@/services/account/sign-out';
import type { DeviceContext } from '@/services/context';
import { eraseStore, listLocalStoreIds } from '@/services/device';
import { findActiveAccount, getDeviceSettings } from '@/services/device-settings';
import { hasPendingChanges } from '@/services/sync/till-report';

const INTERVAL_MS = 10 * 60_000;

/** For each store on the device but the open one: erases it if it was deleted, and otherwise pushes its outbox. */
export async function syncInactiveStores(device: DeviceContext): Promise<void> {
  const settings = await getDeviceSettings(device);
  const openStoreId = findActiveAccount(settings)?.activeStoreId;
  const storeIds = (await listLocalStoreIds(device)).filter((storeId) => storeId !== openStoreId);
  if (storeIds.length === 0) return;

  const { deletedStoreIds } = await callPublicRoute(device, '/stores/deleted', { storeIds });
  for (const storeId of storeIds.filter((id) => deletedStoreIds.includes(id)))
    await eraseStore(device, storeId);

  for (const { user } of settings.accounts) {
    for (const context of await openUserStores({ ...device, userId: user.id })) {
      if (context.storeId !== openStoreId && (await hasPendingChanges(context)))
        await flushOutbox(context).catch(() => undefined);
    }
  }
}

export function startInactiveStoreSync(device: DeviceContext): Unsubscribe {
  let cancelTimer = (): void => {};

  function runRound(): void {
    cancelTimer();
    cancelTimer = device.timers.startTimer(runRound, INTERVAL_MS);
    void syncInactiveStores(device).catch(() => undefined);
  }

  runRound();
  const removeListener = device.connectivity.addListener(runRound);
  return () => {
    cancelTimer();
    removeListener();
  };
}
