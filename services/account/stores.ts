import type { RequestBody } from '@/domain/account/protocol';
import { callSessionRoute } from '@/services/account/api';
import { flushOutbox } from '@/services/account/sign-out';
import type { StoreContext, UserContext } from '@/services/context';
import { eraseStore } from '@/services/device';
import { updateAccount, updateDeviceSettings } from '@/services/device-settings';

export async function createStore(context: UserContext, body: RequestBody<'/stores'>): Promise<void> {
  const { storeId, storeName } = await callSessionRoute(context, '/stores', body);
  await updateDeviceSettings(context, ({ accounts }) => ({
    signInNotice: null,
    accounts: accounts.map((account) =>
      account.user.id === context.userId
        ? { ...account, stores: [...account.stores, { storeId, storeName }], activeStoreId: storeId }
        : account,
    ),
  }));
}

/** Returns to the list of stores, after pushing what it can. */
export async function leaveStore(context: StoreContext): Promise<void> {
  await flushOutbox(context).catch(() => undefined);
  await updateAccount(context, context.userId, { activeStoreId: null });
}

export async function deleteStore(
  context: StoreContext,
  confirmation: { password: string; storeName: string },
): Promise<void> {
  // The store's name on the server may depend on an edit that is still pending.
  await flushOutbox(context);
  await callSessionRoute(context, '/stores/delete', { ...confirmation, storeId: context.storeId });
  await eraseStore(context, context.storeId);
}

export async function selectStore(context: UserContext, activeStoreId: string): Promise<void> {
  await updateDeviceSettings(context, { signInNotice: null });
  await updateAccount(context, context.userId, { activeStoreId });
}
