import type { Database } from '@/lib/database/database';
import { deviceState, pullState } from '@/lib/database/schema/sync';
import { selectRows, updateOnlyRow } from '@/lib/database/table-access';

export type DeviceState = typeof deviceState.$inferSelect;
export type PullState = typeof pullState.$inferSelect;

export async function getDeviceState(database: Database): Promise<DeviceState> {
  const [state] = await selectRows(database, deviceState);
  if (!state) throw new Error('Table device_state has no row');
  return state;
}

export async function updateDeviceState(database: Database, changes: Partial<DeviceState>): Promise<void> {
  await updateOnlyRow(database, deviceState, changes);
}

export async function getPullState(database: Database): Promise<PullState> {
  const [state] = await selectRows(database, pullState);
  if (!state) throw new Error('Table pull_state has no row');
  return state;
}

export async function getSyncProgress(context: {
  database: Database;
}): Promise<Pick<PullState, 'historyPct' | 'lastSyncedAt'>> {
  const { historyPct, lastSyncedAt } = await getPullState(context.database);
  return { historyPct, lastSyncedAt };
}
