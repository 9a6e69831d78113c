import type { Account } from '@/domain/account/protocol';
import { createSecretHash } from '@/lib/secret-hash';
import { callSessionRoute } from '@/services/account/api';
import { flushOutbox, openUserStores, signOut } from '@/services/account/sign-out';
import { saveUnlockPassword } from '@/services/account/unlock-secrets';
import type { UserContext } from '@/services/context';
import { updateAccount } from '@/services/device-settings';

/** Also refreshes the device's list of the user's stores. */
export async function fetchAccount(context: UserContext): Promise<Account> {
  const account = await callSessionRoute(context, '/account', {});
  await updateAccount(context, context.userId, {
    stores: account.memberships.map(({ storeId, storeName }) => ({ storeId, storeName })),
  });
  return account;
}

export async function changePassword(
  context: UserContext,
  request: { password: string; newPassword: string },
): Promise<void> {
  await callSessionRoute(context, '/account/password', request);
  await saveUnlockPassword(context, context.userId, await createSecretHash(context, request.newPassword));
}

/** Fails, and deletes nothing, if this device's unsynced work cannot be pushed first. */
export async function deleteAccount(context: UserContext, password: string): Promise<void> {
  await fetchAccount(context);
  await Promise.all((await openUserStores(context)).map(flushOutbox));
  await callSessionRoute(context, '/account/delete', { password });
  await signOut(context, context.userId);
}
