import { eq } from 'drizzle-orm';

import type { RequestBody, User } from '@/domain/account/protocol';
import { ApiError } from '@/domain/api-error';
import type { ActivityDescription } from '@/domain/records/activity';
import { createMemberActivity, type Member } from '@/domain/records/team';
import { requireRecord } from '@/domain/sync/change-definition';
import { createBaseRecord } from '@/domain/sync/record';
import { RefusalError } from '@/domain/sync/refusal';
import { assertMayChangeMember, isOwner } from '@/domain/team-rules';
import { confirmPassword } from '@/server/auth/passwords';
import type { Session } from '@/server/auth/sessions';
import { issueRecoveryCode } from '@/server/auth/users';
import type { ServerContext } from '@/server/context';
import { users } from '@/server/database/schema/accounts';
import { assertOwner, getStoreAccess, listStoreIds, type StoreAccess } from '@/server/stores/memberships';
import type { RecordRules } from '@/server/sync/record-rules';
import { selectRecords } from '@/server/sync/record-tables';
import { writeToStore, type StoreWriter } from '@/server/sync/store-writer';

export function saveActivity(writer: StoreWriter, userId: string, activity: ActivityDescription): void {
  const at = writer.issueTimestamp();
  writer.saveRecord('activity', {
    ...createBaseRecord(crypto.randomUUID(), writer.storeId, userId, at),
    ...activity,
    userId,
    at,
  });
}

export function addMember(writer: StoreWriter, { id, displayName, contact }: User, roleId: string): Member {
  const base = createBaseRecord(id, writer.storeId, id, writer.issueTimestamp());
  const member = { ...base, userId: id, displayName, roleId, active: true, fieldStamps: {} };
  writer.saveRecord('member', member);
  writer.saveRecord('memberContact', { ...base, contact });
  return member;
}

/** The member's name stays, because their sales and log entries show it. */
export function removeMember(context: ServerContext, storeId: string, userId: string): Promise<void> {
  return writeToStore(context, storeId, async (writer) => {
    await writer.preloadRecords([{ type: 'member', id: userId }]);
    const member = requireRecord(writer, { type: 'member', id: userId });
    writer.saveRecord('member', { ...member, active: false });
    writer.saveRecord('memberContact', { ...member, contact: '', deleted: true });
    saveActivity(writer, userId, createMemberActivity('member_left', member));
  });
}

export async function issueMemberRecoveryCode(
  context: ServerContext,
  session: Session,
  request: RequestBody<'/members/recovery-code'>,
): Promise<{ recoveryCode: string }> {
  const { storeId, userId } = request;
  await confirmPassword(context, session, request.password);
  return writeToStore(context, storeId, async (writer) => {
    const { transaction } = writer;
    assertOwner(await getStoreAccess(transaction, session, storeId));
    const storeIds = await listStoreIds(transaction, userId);
    if (!storeIds.includes(storeId)) throw new ApiError('not_found', `No member has id ${userId}`);
    if (storeIds.length > 1)
      throw new ApiError('member_of_other_store', `Member ${userId} also belongs to another store`);

    await writer.preloadRecords([{ type: 'member', id: userId }]);
    saveActivity(
      writer,
      session.userId,
      createMemberActivity('recovery_code_issued', requireRecord(writer, { type: 'member', id: userId })),
    );
    return { recoveryCode: await issueRecoveryCode(transaction, userId) };
  });
}

export function createMemberRules(writer: StoreWriter, sender: StoreAccess): RecordRules<'member'> {
  const { transaction, storeId } = writer;
  return {
    async resolveRecord({ record: member }) {
      await writer.flushRecords();
      const roles = await selectRecords(transaction, storeId, 'role', undefined);
      const members = await selectRecords(transaction, storeId, 'member', undefined);
      assertMayChangeMember(sender, member, { roles, members });
      if (member.active && (await transaction.$count(users, eq(users.id, member.userId))) === 0) {
        throw new RefusalError('record_not_found', `The account of member ${member.id} was deleted`);
      }
      return member;
    },
  };
}

export const ROLE_RULES: RecordRules<'role'> = {
  resolveRecord({ record: role }) {
    if (isOwner(role)) throw new RefusalError('permission_denied', 'The owner role cannot be edited');
    return role;
  },
};
