import type { RolePreset } from '@/domain/permissions';
import type { StoreSetup } from '@/domain/records/store';
import { generateId } from '@/lib/random';
import { acceptInvitation, requestSignIn, requestSignUp, verifyCode } from '@/services/account/sign-in';
import { createStore } from '@/services/account/stores';
import type { DeviceContext, StoreContext } from '@/services/context';
import { openStore } from '@/services/device';
import { findActiveAccount, getDeviceSettings, type DeviceAccount } from '@/services/device-settings';
import { syncOnce } from '@/services/sync/sync-once';
import { inviteMember, listRoles } from '@/services/team/team';

export type Person = { displayName: string; contact: string; password: string };

/** Returns the code in the latest message to `contact`. */
type ReadCode = (contact: string) => string | Promise<string>;

async function getActiveAccount(device: DeviceContext): Promise<DeviceAccount> {
  const account = findActiveAccount(await getDeviceSettings(device));
  if (!account) throw new Error('No account is active');
  return account;
}

export async function openActiveStore(device: DeviceContext): Promise<StoreContext> {
  const { user, activeStoreId } = await getActiveAccount(device);
  if (!activeStoreId) throw new Error(`User ${user.id} has no active store`);
  return openStore(device, activeStoreId, user.id);
}

async function openAndSync(device: DeviceContext): Promise<StoreContext> {
  const context = await openActiveStore(device);
  await syncOnce(context);
  return context;
}

export async function signIn(
  device: DeviceContext,
  person: Omit<Person, 'displayName'>,
  readCode: ReadCode,
): Promise<void> {
  await requestSignIn(device, { ...person, language: 'fr' });
  await verifyCode(device, await readCode(person.contact), 'fr');
}

export async function signInToStore(
  device: DeviceContext,
  person: Omit<Person, 'displayName'>,
  readCode: ReadCode,
): Promise<StoreContext> {
  await signIn(device, person, readCode);
  return openAndSync(device);
}

export async function signUpWithStore(
  device: DeviceContext,
  person: Person,
  setup: StoreSetup,
  readCode: ReadCode,
): Promise<StoreContext> {
  await requestSignUp(device, { ...person, language: 'fr' });
  await verifyCode(device, await readCode(person.contact), 'fr');
  await createStore(
    { ...device, userId: (await getActiveAccount(device)).user.id },
    { ...setup, id: generateId(device) },
  );
  return openAndSync(device);
}

export async function joinStore(
  device: DeviceContext,
  person: Person & { preset: RolePreset },
  inviter: StoreContext,
  readCode: ReadCode,
): Promise<StoreContext> {
  const roleId = (await listRoles(inviter)).find((role) => role.preset === person.preset)?.id ?? '';
  await inviteMember(inviter, { ...person, roleId, language: 'fr' });
  await acceptInvitation(device, {
    code: await readCode(person.contact),
    password: person.password,
    language: 'fr',
  });
  return openAndSync(device);
}
