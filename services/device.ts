import type { ServiceCapabilities } from '@/lib/capabilities';
import type { Database } from '@/lib/database/database';
import { DEVICE_MIGRATIONS } from '@/lib/database/migrations/device-migrations';
import { STORE_MIGRATIONS } from '@/lib/database/migrations/store-migrations';
import { openDatabase } from '@/lib/database/open-database';
import { createEmitter } from '@/lib/emitter';
import type { DeviceContext, StoreContext } from '@/services/context';
import { getDeviceSettings, updateDeviceSettings } from '@/services/device-settings';

const STORAGE_REPLACED = { signInNotice: 'storage_replaced', activeUser: null } as const;

export async function openDevice(capabilities: ServiceCapabilities): Promise<DeviceContext> {
  const { database, wasReplaced } = await openDatabase(capabilities, 'device.db', DEVICE_MIGRATIONS);
  const device: DeviceContext = {
    ...capabilities,
    serverUrl: capabilities.defaultServerUrl,
    settingsDatabase: database,
    storeDatabases: new Map(),
  };
  if (wasReplaced) await updateDeviceSettings(device, STORAGE_REPLACED);
  return device;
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

export function getStoreDatabase(device: DeviceContext, storeId: string): Promise<Database> {
  return device.locks.runExclusively('store-databases', async () => {
    const openedDatabase = device.storeDatabases.get(storeId);
    if (openedDatabase) return openedDatabase;

    const { storeIds } = await getDeviceSettings(device);
    if (!storeIds.includes(storeId)) await updateDeviceSettings(device, { storeIds: [...storeIds, storeId] });
    const { database, wasReplaced } = await openDatabase(device, `store-${storeId}.db`, STORE_MIGRATIONS);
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
  return { ...device, storeId, userId, database, outboxEvents: createEmitter() };
}
