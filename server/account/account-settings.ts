import { and, desc, eq } from 'drizzle-orm';

import type { Account, RequestBody } from '@/domain/account/protocol';
import { ApiError } from '@/domain/api-error';
import { confirmPassword, hashNewPassword } from '@/server/auth/passwords';
import { endUserSessions, type Session } from '@/server/auth/sessions';
import { getUser, issueRecoveryCode } from '@/server/auth/users';
import type { ServerContext } from '@/server/context';
import { sessions, users } from '@/server/database/schema/accounts';
import { listMemberships, listStoreIds } from '@/server/stores/memberships';
import { removeMember } from '@/server/team/members';

async function assertOwnsNoStore(context: ServerContext, userId: string): Promise<void> {
  const ownedStore = (await listMemberships(context, userId)).find((membership) => membership.isOwner);
  if (ownedStore) throw new ApiError('owns_store', `The account owns store ${ownedStore.storeId}`);
}

export async function getAccount(context: ServerContext, session: Session): Promise<Account> {
  const user = await getUser(context, session.userId);
  const memberships = await listMemberships(context, user.id);
  const rows = await context.database
    .select()
    .from(sessions)
    .where(eq(sessions.userId, user.id))
    .orderBy(desc(sessions.lastSeenAt));
  return {
    isTwoFactorEnabled: user.isTwoFactorEnabled || memberships.some((membership) => membership.isOwner),
    memberships,
    sessions: rows.map(({ id, deviceName, lastSeenAt }) => ({
      id,
      deviceName,
      lastSeenAt,
      isCurrent: id === session.id,
    })),
  };
}

/** Signs out the account's other devices. */
export async function changePassword(
  context: ServerContext,
  session: Session,
  request: RequestBody<'/account/password'>,
): Promise<void> {
  await confirmPassword(context, session, request.password);
  const passwordHash = await hashNewPassword(request.newPassword);
  await context.database.update(users).set({ passwordHash }).where(eq(users.id, session.userId));
  await endUserSessions(context, session.userId, session.id);
}

export async function setTwoFactor(
  context: ServerContext,
  session: Session,
  request: RequestBody<'/account/two-factor'>,
): Promise<void> {
  await confirmPassword(context, session, request.password);
  if (!request.isEnabled) await assertOwnsNoStore(context, session.userId);
  await context.database
    .update(users)
    .set({ isTwoFactorEnabled: request.isEnabled })
    .where(eq(users.id, session.userId));
}

export async function renewRecoveryCode(
  context: ServerContext,
  session: Session,
  request: RequestBody<'/account/recovery-code'>,
): Promise<{ recoveryCode: string }> {
  await confirmPassword(context, session, request.password);
  return { recoveryCode: await issueRecoveryCode(context.database, session.userId) };
}

export async function revokeSession(
  context: ServerContext,
  session: Session,
  request: RequestBody<'/account/sessions/revoke'>,
): Promise<void> {
  await context.database
    .delete(sessions)
    .where(and(eq(sessions.id, request.sessionId), eq(sessions.userId, session.userId)));
}

export async function deleteAccount(
  context: ServerContext,
  session: Session,
  request: RequestBody<'/account/delete'>,
): Promise<void> {
  const { id } = await confirmPassword(context, session, request.password);
  await assertOwnsNoStore(context, id);
  for (const storeId of await listStoreIds(context.database, id)) await removeMember(context, storeId, id);
  await context.database.delete(users).where(eq(users.id, id));
}
