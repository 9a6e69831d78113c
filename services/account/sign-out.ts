import { successSchema } from '@/domain/account/protocol';
import { sumValues } from '@/domain/money';
import { callApiAsUser, deleteTokens } from '@/services/account/session';
import type { DeviceContext, StoreContext } from '@/services/context';
import { getStoreDatabase } from '@/services/device';
import { getDeviceSettings, updateDeviceSettings, type SignInNotice } from '@/services/device-settings';
import { countUnsyncedChanges } from '@/services/sync/outbox';
import { createPushLimit, pushOutbox } from '@/services/sync/push';
import { registerDevice } from '@/services/sync/sync-api';
import { hasPendingChanges } from '@/services/sync/till-report';

const SIGN_OUT_TIMEOUT_MS = 5000;

/** Works offline too: the tokens are deleted whether or not the server could revoke them. */
export async function signOut(
  device: DeviceContext,
  userId: string,
  notice: SignInNotice | null = null,
): Promise<void> {
  await callApiAsUser(device, userId, {
    method: 'POST',
    path: '/auth/sign-out',
    body: {},
    responseSchema: successSchema,
    timeoutMs: SIGN_OUT_TIMEOUT_MS,
  }).catch(() => undefined);
  await deleteTokens(device, userId);
  await updateDeviceSettings(device, { activeUser: null, signInNotice: notice });
}

async function flushOutbox(context: StoreContext): Promise<void> {
  await pushOutbox(context, createPushLimit());
  if (!(await hasPendingChanges(context)))
    await registerDevice(context, context.userId, { state: 'retired' });
}

/** Pushes the outbox first if it can. What it cannot push stays in the store's database for the next sign-in. */
export async function signOutOfStore(
  context: StoreContext,
  notice: SignInNotice | null = null,
): Promise<void> {
  await flushOutbox(context).catch(() => undefined);
  await signOut(context, context.userId, notice);
}

export async function countUnsyncedOnDevice(device: DeviceContext): Promise<number> {
  const { storeIds } = await getDeviceSettings(device);
  const databases = await Promise.all(storeIds.map((storeId) => getStoreDatabase(device, storeId)));
  const counts = await Promise.all(databases.map((database) => countUnsyncedChanges({ database })));
  return sumValues(counts.map((count) => count.pendingCount + count.errorCount));
}
