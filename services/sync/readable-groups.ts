import { and, eq, sql } from 'drizzle-orm';

import { splitIntoChunks } from '@/domain/collections';
import { RECORD_DEFINITIONS, RECORD_TYPES, type RecordType } from '@/domain/records/record-types';
import { canReadGroup, RECORD_GROUPS, type RecordGroup } from '@/domain/sync/record-groups';
import { isAnyOf } from '@/lib/database/bulk-write';
import type { Database } from '@/lib/database/database';
import { RECORD_TABLES, selectRecords } from '@/lib/database/record-tables';
import { members, roles } from '@/lib/database/schema/store';
import { pullState } from '@/lib/database/schema/sync';
import type { StoreContext } from '@/services/context';
import { getDeviceSettings } from '@/services/device-settings';
import { removeRecords, storeRecords } from '@/services/records/store-records';
import { getPullState } from '@/services/sync/device-state';

const CHUNK_SIZE = 200;

/** The ids, in chunks, of the records that no unsynced change refers to. */
async function listSyncedIdChunks(database: Database, type: RecordType): Promise<string[][]> {
  const rows = await database.orm.values<[string]>(sql`
    SELECT id FROM ${RECORD_TABLES[type].table}
    WHERE id NOT IN (SELECT recordId FROM outbox WHERE state IN ('pending', 'error') AND recordType = ${type})`);
  return splitIntoChunks(
    rows.map(([id]) => id),
    CHUNK_SIZE,
  );
}

async function removeGroups(database: Database, groups: RecordGroup[]): Promise<void> {
  for (const type of RECORD_TYPES.filter((candidate) =>
    groups.includes(RECORD_DEFINITIONS[candidate].group),
  )) {
    for (const ids of await listSyncedIdChunks(database, type)) await removeRecords(database, type, ids);
  }
  // Removing a delivery also removed the effects that it shares with its mirrors.
  for (const type of RECORD_TYPES.filter((candidate) => RECORD_DEFINITIONS[candidate].isMirror)) {
    for (const ids of await listSyncedIdChunks(database, type))
      await storeRecords(database, type, await selectRecords(database, type, ids));
  }
}

/** Removes the groups of records that no member signed in on this device may read any longer. */
export async function dropUnreadableGroups(context: StoreContext): Promise<void> {
  const userIds = (await getDeviceSettings(context)).accounts.map((account) => account.user.id);
  await context.database.runTransaction(async (database) => {
    const signedInRoles = await database.orm
      .select({ permissions: roles.permissions })
      .from(members)
      .innerJoin(roles, eq(roles.id, members.roleId))
      .where(and(isAnyOf(members.id, [...userIds, context.userId]), eq(members.active, true)));
    const permissions = signedInRoles.flatMap((role) => role.permissions);
    const { heldGroups, droppedGroups } = await getPullState(database);
    const unreadableGroups = heldGroups.filter((group) => !canReadGroup(permissions, group));
    if (unreadableGroups.length === 0) return;

    await removeGroups(database, unreadableGroups);
    await database.orm.update(pullState).set({
      heldGroups: heldGroups.filter((group) => !unreadableGroups.includes(group)),
      droppedGroups: RECORD_GROUPS.filter(
        (group) => droppedGroups.includes(group) || unreadableGroups.includes(group),
      ),
    });
  });
}
