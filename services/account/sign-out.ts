import { sumValues } from '@/domain/money';
import { callSessionRoute } from '@/services/account/api';
import { deleteTokens } from '@/services/account/session';
import { deleteUnlockSecrets } from '@/services/account/unlock-secrets';
import type { DeviceContext, StoreContext, UserContext } from '@/services/context';
import { getStoreDatabase, listLocalStoreIds, openStore } from '@/services/device';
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
  signInNotice: SignInNotice | null = null,
): Promise<void> {
  await callSessionRoute({ ...device, userId }, '/auth/sign-out', {}, SIGN_OUT_TIMEOUT_MS).catch(
    () => undefined,
  );
  await deleteTokens(device, userId);
  await deleteUnlockSecrets(device, userId);
  await updateDeviceSettings(device, ({ accounts, activeUserId, biometricEnrollment }) => ({
    accounts: accounts.filter((account) => account.user.id !== userId),
    activeUserId: activeUserId === userId ? null : activeUserId,
    biometricEnrollment: biometricEnrollment?.userId === userId ? null : biometricEnrollment,
    signInNotice,
  }));
}

/** Pushes the outbox and, if that empties it, tells the other devices that this till holds nothing more. */
export async function flushOutbox(context: StoreContext): Promise<void> {
  await pushOutbox(context, createPushLimit());
  if (!(await hasPendingChanges(context)))
    await registerDevice(context, context.userId, { state: 'retired' });
}

/** The user's stores that have a database on this device. */
export async function openUserStores(context: UserContext): Promise<StoreContext[]> {
  const account = (await getDeviceSettings(context)).accounts.find(({ user }) => user.id === context.userId);
  const isOwnStore = (storeId: string): boolean =>
    account?.activeStoreId === storeId || account?.stores.some((store) => store.storeId === storeId) === true;
  const storeIds = (await listLocalStoreIds(context)).filter(isOwnStore);
  return Promise.all(storeIds.map((storeId) => openStore(context, storeId, context.userId)));
}

/** What cannot be pushed stays in its store's database for the next sign-in. */
export async function pushAndSignOut(
  context: UserContext,
  notice: SignInNotice | null = null,
): Promise<void> {
  await Promise.allSettled((await openUserStores(context)).map(flushOutbox));
  await signOut(context, context.userId, notice);
}

export async function countUnsyncedOnDevice(device: DeviceContext): Promise<number> {
  const databases = await Promise.all(
    (await listLocalStoreIds(device)).map((storeId) => getStoreDatabase(device, storeId)),
  );
  const counts = await Promise.all(databases.map((database) => countUnsyncedChanges({ database })));
  return sumValues(counts.map((count) => count.pendingCount + count.errorCount));
}
