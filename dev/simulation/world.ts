import { sql } from 'drizzle-orm';

import { openActiveStore, type Person } from '@/dev/node/sign-in';
import type { SeededRandom } from '@/dev/seeded-random';
import type { SimulatedServer } from '@/dev/simulation/simulated-server';
import { indexById } from '@/domain/collections';
import type { RecordMap, RecordType } from '@/domain/records/record-types';
import type { Change } from '@/domain/sync/change';
import type { ServiceCapabilities } from '@/lib/capabilities';
import { RECORD_TABLES, selectRecords } from '@/lib/database/record-tables';
import { outbox } from '@/lib/database/schema/sync';
import type { DeviceContext, StoreContext } from '@/services/context';
import { findActiveAccount, getDeviceSettings } from '@/services/device-settings';
import { findReadyWorkspace } from '@/services/store/workspace';
import { isUnsynced } from '@/services/sync/outbox';

export type Phone = {
  person: Person;
  capabilities: ServiceCapabilities;
  device: DeviceContext;
  isOnline: boolean;
  clockSkewMs: number;
};

/** The state of one run. Every choice is drawn from `random`, and one thing happens at a time. */
export type World = {
  server: SimulatedServer;
  random: SeededRandom;
  directory: string;
  storeId: string;
  /** The first is the owner's. */
  phones: Phone[];
  hasNetworkFaults: boolean;
  delayedRequests: (() => Promise<unknown>)[];
  restoreBackup: (() => Promise<void>) | null;
  /** Every change that a phone confirmed, as it was at that moment. */
  confirmedChanges: Map<string, Change>;
  countEvent: (name: string) => void;
};

export const OWNER: Person = {
  displayName: 'Owner',
  contact: 'owner@example.test',
  password: 'mangue-verte-77',
};

/** Null while nobody is signed in, or the catalogue has not arrived. */
export async function findUsableContext({ device }: Phone): Promise<StoreContext | null> {
  if (!findActiveAccount(await getDeviceSettings(device))?.activeStoreId) return null;
  const context = await openActiveStore(device);
  return (await findReadyWorkspace(context)) && context;
}

export async function recordConfirmedChanges(world: World, { database }: StoreContext): Promise<void> {
  const { id, kind, authorId, at, data } = outbox;
  for (const change of await database.orm
    .select({ id, kind, authorId, at, data })
    .from(outbox)
    .where(isUnsynced)) {
    if (world.confirmedChanges.has(change.id)) continue;
    world.confirmedChanges.set(change.id, change);
    world.countEvent(`change ${change.kind}`);
  }
}

/** Oldest first, in an order that does not depend on the ids that the server generates. */
export async function listLocalRecords<Type extends RecordType>(
  { database }: StoreContext,
  type: Type,
): Promise<RecordMap[Type][]> {
  const rows = await database.orm.values<[string]>(
    sql`SELECT id FROM ${RECORD_TABLES[type].table} ORDER BY createdAt, version, id`,
  );
  const recordsById = indexById(await selectRecords(database, type, rows.flat()));
  return rows.flatMap(([id]) => recordsById.get(id) ?? []);
}
