import { and, eq } from 'drizzle-orm';

import { RECORD_DEFINITIONS, RECORD_TYPES } from '@/domain/records/record-types';
import { canReadGroup, RECORD_GROUPS } from '@/domain/sync/record-groups';
import { isAnyOf } from '@/lib/database/bulk-write';
import { members, roles } from '@/lib/database/schema/store';
import { pullState } from '@/lib/database/schema/sync';
import type { StoreContext } from '@/services/context';
import { getDeviceSettings } from '@/services/device-settings';
import { removeSyncedRecords } from '@/services/records/remove-synced-records';
import { getPullState } from '@/services/sync/device-state';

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

    await removeSyncedRecords(
      database,
      RECORD_TYPES.filter((type) => unreadableGroups.includes(RECORD_DEFINITIONS[type].group)),
    );
    await database.orm.update(pullState).set({
      heldGroups: heldGroups.filter((group) => !unreadableGroups.includes(group)),
      droppedGroups: RECORD_GROUPS.filter(
        (group) => droppedGroups.includes(group) || unreadableGroups.includes(group),
      ),
    });
  });
}
