import type { Membership, RequestBody } from '@/domain/account/protocol';
import { ApiError } from '@/domain/api-error';
import { getDefaultLoyaltyRules } from '@/domain/loyalty';
import { DEFAULT_WALLETS } from '@/domain/payments';
import { PRESET_PERMISSIONS, ROLE_PRESETS } from '@/domain/permissions';
import { createBaseRecord } from '@/domain/sync/record';
import { DAY_MS } from '@/domain/time';
import { countAttempt } from '@/server/auth/attempt-limits';
import type { Session } from '@/server/auth/sessions';
import { getUser } from '@/server/auth/users';
import type { ServerContext } from '@/server/context';
import { storeCounters } from '@/server/database/schema/sync';
import { listMemberships } from '@/server/stores/memberships';
import { loadRecord, writeToStore } from '@/server/sync/store-writer';
import { addMember } from '@/server/team/members';

const CREATION_LIMIT = { name: 'store_creation', maxCount: 30, windowMs: DAY_MS };

export async function createStore(
  context: ServerContext,
  { userId }: Session,
  request: RequestBody<'/stores'>,
): Promise<Membership> {
  const { id: storeId, ...setup } = request;
  const user = await getUser(context, userId);
  await countAttempt(context, CREATION_LIMIT, { contact: user.contact, scope: '' });
  await context.database.insert(storeCounters).values({ storeId }).onConflictDoNothing();

  await writeToStore(context, storeId, async (writer) => {
    if (await loadRecord(writer, { type: 'store', id: storeId })) return;

    const at = writer.issueTimestamp();
    writer.saveRecord('store', {
      ...createBaseRecord(storeId, storeId, userId, at),
      ...setup,
      ...getDefaultLoyaltyRules(setup.currency),
      phone: null,
      address: null,
      taxNumber: null,
      receiptFooter: null,
      wasRestored: false,
      wallets: DEFAULT_WALLETS,
      fieldStamps: {},
    });
    const ownerRoleId = crypto.randomUUID();
    for (const preset of ROLE_PRESETS) {
      writer.saveRecord('role', {
        ...createBaseRecord(preset === 'owner' ? ownerRoleId : crypto.randomUUID(), storeId, userId, at),
        name: preset,
        preset,
        permissions: PRESET_PERMISSIONS[preset],
        maxDiscountPct: null,
        fieldStamps: {},
      });
    }
    addMember(writer, user, ownerRoleId);
  });

  const memberships = await listMemberships(context, userId);
  const membership = memberships.find((candidate) => candidate.storeId === storeId);
  if (!membership) throw new ApiError('not_a_member', `id ${storeId} belongs to another store`);
  return membership;
}
