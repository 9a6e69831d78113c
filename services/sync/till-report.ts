import { sql } from 'drizzle-orm';

import { tills } from '@/lib/database/schema/store';
import type { StoreContext } from '@/services/context';
import { getToday } from '@/services/store/store-time';
import { countUnsyncedChanges } from '@/services/sync/outbox';
import { registerDevice } from '@/services/sync/sync-api';

export async function hasPendingChanges(context: StoreContext): Promise<boolean> {
  return (await countUnsyncedChanges(context)).pendingCount > 0;
}

/** Tells the other devices, at most once a day, that this till has sent everything from before today. */
export async function reportTillSynced(context: StoreContext): Promise<void> {
  const [till] = await context.database.orm
    .select()
    .from(tills)
    .where(sql`id = (SELECT deviceId FROM device_state)`);
  const isReportDue = till && (till.retired || till.lastSyncedDay < (await getToday(context)));
  if (isReportDue && !(await hasPendingChanges(context)))
    await registerDevice(context, context.userId, { state: 'synced' });
}
