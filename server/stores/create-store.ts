import type { CreateStoreRequest, Membership } from '@/domain/account/protocol';
import { ApiError } from '@/domain/api-error';
import { getDefaultLoyaltyRules } from '@/domain/loyalty';
import { PRESET_PERMISSIONS, ROLE_PRESETS } from '@/domain/permissions';
import { createBaseRecord } from '@/domain/sync/record';
import { getUser } from '@/server/auth/users';
import type { ServerContext } from '@/server/context';
import { storeCounters } from '@/server/database/schema/sync';
import { listMemberships } from '@/server/stores/memberships';
import { writeToStore } from '@/server/sync/store-writer';

export async function createStore(
  context: ServerContext,
  userId: string,
  request: CreateStoreRequest,
): Promise<Membership> {
  const { id: storeId, ...setup } = request;
  const { displayName } = await getUser(context, userId);
  await context.database.insert(storeCounters).values({ storeId }).onConflictDoNothing();

  await writeToStore(context, storeId, async (writer) => {
    await writer.preloadRecords([{ type: 'store', id: storeId }]);
    if (writer.findRecord({ type: 'store', id: storeId })) return;

    const at = writer.issueTimestamp();
    writer.saveRecord('store', {
      ...createBaseRecord(storeId, storeId, userId, at),
      ...setup,
      ...getDefaultLoyaltyRules(setup.currency),
      phone: null,
      address: null,
      taxNumber: null,
      receiptFooter: null,
      fieldStamps: {},
    });
    const ownerRoleId = crypto.randomUUID();
    for (const preset of ROLE_PRESETS) {
      writer.saveRecord('role', {
        ...createBaseRecord(preset === 'owner' ? ownerRoleId : crypto.randomUUID(), storeId, userId, at),
        name: preset,
        preset,
        permissions: PRESET_PERMISSIONS[preset],
        fieldStamps: {},
      });
    }
    writer.saveRecord('member', {
      ...createBaseRecord(userId, storeId, userId, at),
      userId,
      displayName,
      roleId: ownerRoleId,
      active: true,
    });
  });

  const memberships = await listMemberships(context, userId);
  const membership = memberships.find((candidate) => candidate.storeId === storeId);
  if (!membership) throw new ApiError('not_a_member', `id ${storeId} belongs to another store`);
  return membership;
}
