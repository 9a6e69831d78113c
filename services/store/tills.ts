import { and, eq, lte, sql } from 'drizzle-orm';

import type { Till } from '@/domain/records/till';
import type { BusinessDay } from '@/domain/time';
import { tills } from '@/lib/database/schema/store';
import type { StoreContext } from '@/services/context';
import { commitChanges } from '@/services/records/commit-changes';
import { selectMemberName } from '@/services/store/members';

export type NamedTill = Till & { userName: string };

/** The other tills that may still hold records of `day` or before. */
export async function listTillsUnsyncedSince(context: StoreContext, day: BusinessDay): Promise<NamedTill[]> {
  const isOtherDevice = sql`${tills.id} IS NOT (SELECT deviceId FROM device_state)`;
  const rows = await context.database.orm
    .select({ till: tills, userName: selectMemberName(tills.userId) })
    .from(tills)
    .where(and(eq(tills.retired, false), lte(tills.lastSyncedDay, day), isOtherDevice))
    .orderBy(tills.lastSyncedDay);
  return rows.map(({ till, userName }) => ({ ...till, userName }));
}

export function retireTill(context: StoreContext, id: string): Promise<void> {
  return commitChanges(context, [{ kind: 'retire_till', data: { id, fields: { retired: true } } }]);
}
