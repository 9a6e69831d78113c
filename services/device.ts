import type { ServiceCapabilities } from '@/lib/capabilities';
import type { Database } from '@/lib/database/database';
import { DEVICE_MIGRATIONS } from '@/lib/database/migrations/device-migrations';
import { STORE_MIGRATIONS } from '@/lib/database/migrations/store-migrations';
import { deleteDatabase, openDatabase } from '@/lib/database/open-database';
import { createEmitter } from '@/lib/emitter';
import type { DeviceContext, StoreContext } from '@/services/context';
import { getDeviceSettings, updateDeviceSettings } from '@/services/device-settings';

const STORAGE_REPLACED = { signInNotice: 'storage_replaced', activeUserId: null } as const;
const STORE_FILES_LOCK = 'store-files';

function getFileName(storeId: string): string {
  return `store-${storeId}.db`;
}

export async function openDevice(capabilities: ServiceCapabilities): Promise<DeviceContext> {
  const { database: settingsDatabase, wasReplaced } = await openDatabase(
    capabilities,
    'device.db',
    DEVICE_MIGRATIONS,
  );
  if (wasReplaced) await updateDeviceSettings({ settingsDatabase }, STORAGE_REPLACED);
  const serverUrl =
    (await getDeviceSettings({ settingsDatabase })).serverUrl ?? capabilities.defaultServerUrl;
  return { ...capabilities, serverUrl, settingsDatabase, storeDatabases: new Map() };
}

/** Shares one set of connections between the app and its background task. A failed opening is tried again. */
export function createDeviceOpener(capabilities: ServiceCapabilities): () => Promise<DeviceContext> {
  let device: DeviceContext | undefined;
  return () =>
    capabilities.locks.runExclusively('device', async () => (device ??= await openDevice(capabilities)));
}

export async function closeDevice(device: DeviceContext): Promise<void> {
  for (const database of [device.settingsDatabase, ...device.storeDatabases.values()]) await database.close();
}

/** Allowed only while nobody is signed in, so that no token ever goes to another server. */
export async function setServerUrl(device: DeviceContext, url: string): Promise<void> {
  await updateDeviceSettings(device, ({ accounts }) => {
    if (accounts.length > 0) throw new Error('serverUrl cannot change while an account is signed in');
    return { serverUrl: url === device.defaultServerUrl ? null : url };
  });
  device.serverUrl = url;
}

export async function listLocalStoreIds(device: DeviceContext): Promise<string[]> {
  const { storeFiles, serverUrl } = await getDeviceSettings(device);
  return storeFiles.filter((file) => file.serverUrl === serverUrl).map((file) => file.storeId);
}

/** Another server must not be able to open a store's file by claiming to have a member of that store. */
async function claimStoreFile(device: DeviceContext, storeId: string): Promise<void> {
  const { storeFiles, serverUrl } = await getDeviceSettings(device);
  const file = storeFiles.find((candidate) => candidate.storeId === storeId);
  if (!file) await updateDeviceSettings(device, { storeFiles: [...storeFiles, { storeId, serverUrl }] });
  else if (file.serverUrl !== serverUrl) throw new Error(`Store ${storeId} came from another server`);
}

export function getStoreDatabase(device: DeviceContext, storeId: string): Promise<Database> {
  return device.locks.runExclusively(STORE_FILES_LOCK, async () => {
    const openedDatabase = device.storeDatabases.get(storeId);
    await claimStoreFile(device, storeId);
    if (openedDatabase) return openedDatabase;

    const { database, wasReplaced } = await openDatabase(device, getFileName(storeId), STORE_MIGRATIONS);
    device.storeDatabases.set(storeId, database);
    if (wasReplaced) await updateDeviceSettings(device, STORAGE_REPLACED);
    return database;
  });
}

export async function openStore(
  device: DeviceContext,
  storeId: string,
  userId: string,
): Promise<StoreContext> {
  const database = await getStoreDatabase(device, storeId);
  return {
    ...device,
    storeId,
    userId,
    database,
    outboxEvents: createEmitter(),
    tillActivity: { lastEditMs: 0 },
  };
}

/** Call it only on the server's explicit answer that the store was deleted. */
export function eraseStore(device: DeviceContext, storeId: string): Promise<void> {
  return device.locks.runExclusively(STORE_FILES_LOCK, async () => {
    await updateDeviceSettings(device, ({ accounts }) => ({
      signInNotice: 'store_deleted',
      accounts: accounts.map((account) => ({
        ...account,
        stores: account.stores.filter((store) => store.storeId !== storeId),
        activeStoreId: account.activeStoreId === storeId ? null : account.activeStoreId,
      })),
    }));
    await device.storeDatabases.get(storeId)?.close();
    device.storeDatabases.delete(storeId);
    await deleteDatabase(device, getFileName(storeId));
    // Last, so that an interrupted erasure is repeated at the next start.
    await updateDeviceSettings(device, ({ storeFiles }) => ({
      storeFiles: storeFiles.filter((file) => file.storeId !== storeId),
    }));
  });
}
