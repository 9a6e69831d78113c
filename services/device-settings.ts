import type { Challenge, User } from '@/domain/account/protocol';
import type { Language } from '@/domain/language';
import { upsertRows } from '@/lib/database/bulk-write';
import { settings } from '@/lib/database/schema/device';
import type { RollWidthMm } from '@/lib/documents/print-document';
import type { DeviceContext } from '@/services/context';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** Why the app is showing the sign-in screen without having been asked to. */
export type SignInNotice = 'session_ended' | 'member_deactivated' | 'storage_replaced';

export type DeviceSettings = {
  /** Null follows the phone. */
  language: Language | null;
  appearance: (typeof APPEARANCES)[number];
  rollWidthMm: RollWidthMm;
  hasAskedForNotifications: boolean;
  /** Stored, because a cheap phone may kill the app while its user reads the code in another app. */
  pendingChallenge: (Challenge & { contact: string }) | null;
  activeUser: User | null;
  activeStoreId: string | null;
  /** The stores that have a database on this device. */
  storeIds: string[];
  lastContact: string;
  signInNotice: SignInNotice | null;
};

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  language: null,
  appearance: 'system',
  rollWidthMm: 58,
  hasAskedForNotifications: false,
  pendingChallenge: null,
  activeUser: null,
  activeStoreId: null,
  storeIds: [],
  lastContact: '',
  signInNotice: null,
};

type SettingsContext = Pick<DeviceContext, 'settingsDatabase'>;

export async function getDeviceSettings(device: SettingsContext): Promise<DeviceSettings> {
  const rows = await device.settingsDatabase.orm.select().from(settings);
  const entries = rows.map((row): [string, unknown] => [row.name, JSON.parse(row.json)]);
  return { ...DEFAULT_DEVICE_SETTINGS, ...Object.fromEntries(entries) };
}

export function updateDeviceSettings(
  device: SettingsContext,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  const rows = Object.entries(changes).map(([name, value]) => ({ name, json: JSON.stringify(value) }));
  return upsertRows(device.settingsDatabase, settings, rows);
}
