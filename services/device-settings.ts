import type { Challenge, Membership, User } from '@/domain/account/protocol';
import type { CountryCode } from '@/domain/countries';
import type { Language } from '@/domain/language';
import { upsertRows } from '@/lib/database/bulk-write';
import { settings } from '@/lib/database/schema/device';
import type { RollWidthMm } from '@/lib/documents/print-document';
import type { SecretHash } from '@/lib/secret-hash';
import type { DeviceContext } from '@/services/context';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** Why the app left a store without having been asked to. */
export type SignInNotice = 'session_ended' | 'member_deactivated' | 'storage_replaced' | 'store_deleted';

export type UnlockMethod = 'password' | 'biometrics' | 'pin';

/** Someone who is signed in on this device. */
export type DeviceAccount = {
  user: User;
  stores: Pick<Membership, 'storeId' | 'storeName'>[];
  activeStoreId: string | null;
  hasPin: boolean;
  /** A new recovery code, kept until the user confirms that they have written it down. */
  unsavedRecoveryCode: string | null;
};

export type DeviceSettings = {
  /** Null follows the phone. */
  language: Language | null;
  appearance: (typeof APPEARANCES)[number];
  rollWidthMm: RollWidthMm;
  hasAskedForNotifications: boolean;
  /** Null uses the address set at build time. */
  serverUrl: string | null;
  deviceKey: string | null;
  /** Stored, because a cheap phone may kill the app while its user reads the code in another app. */
  pendingChallenge: (Challenge & { contact: string; passwordHash: SecretHash }) | null;
  accounts: DeviceAccount[];
  activeUserId: string | null;
  /** Null while the app is locked. */
  unlockMethod: UnlockMethod | null;
  /** The phone cannot tell whose finger it read, so biometrics unlock one account only. */
  biometricEnrollment: { userId: string; credential: string } | null;
  /** The stores that have a database on this device, each with the `serverUrl` that it came from. */
  storeFiles: { storeId: string; serverUrl: string | null }[];
  lastContact: string;
  /** Null follows the phone. */
  phoneCountry: CountryCode | null;
  signInNotice: SignInNotice | null;
};

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  language: null,
  appearance: 'system',
  rollWidthMm: 58,
  hasAskedForNotifications: false,
  serverUrl: null,
  deviceKey: null,
  pendingChallenge: null,
  accounts: [],
  activeUserId: null,
  unlockMethod: null,
  biometricEnrollment: null,
  storeFiles: [],
  lastContact: '',
  phoneCountry: null,
  signInNotice: null,
};

type SettingsContext = Pick<DeviceContext, 'settingsDatabase'>;

export function findActiveAccount({ accounts, activeUserId }: DeviceSettings): DeviceAccount | null {
  return accounts.find((account) => account.user.id === activeUserId) ?? null;
}

export async function getDeviceSettings(device: SettingsContext): Promise<DeviceSettings> {
  const rows = await device.settingsDatabase.orm.select().from(settings);
  const entries = rows.map((row): [string, unknown] => [row.name, JSON.parse(row.json)]);
  return { ...DEFAULT_DEVICE_SETTINGS, ...Object.fromEntries(entries) };
}

/** `changes` can be a function of the current settings, which then cannot change in between. */
export function updateDeviceSettings(
  device: SettingsContext,
  changes: Partial<DeviceSettings> | ((current: DeviceSettings) => Partial<DeviceSettings>),
): Promise<void> {
  return device.settingsDatabase.runTransaction(async (settingsDatabase) => {
    const values =
      typeof changes === 'function' ? changes(await getDeviceSettings({ settingsDatabase })) : changes;
    await upsertRows(
      settingsDatabase,
      settings,
      Object.entries(values).map(([name, value]) => ({ name, json: JSON.stringify(value) })),
    );
  });
}

export function updateAccount(
  device: SettingsContext,
  userId: string,
  changes: Partial<DeviceAccount>,
): Promise<void> {
  return updateDeviceSettings(device, ({ accounts }) => ({
    accounts: accounts.map((account) => (account.user.id === userId ? { ...account, ...changes } : account)),
  }));
}
