import { eq } from 'drizzle-orm';

import type { Challenge, Client, RequestBody, SessionResponse } from '@/domain/account/protocol';
import { ApiError } from '@/domain/api-error';
import { identifyRequester, limitGuesses } from '@/server/auth/attempt-limits';
import { consumeChallenge, startChallenge, type ChallengeSubject } from '@/server/auth/challenges';
import { authenticatePassword, hashNewPassword, PASSWORD_LIMIT } from '@/server/auth/passwords';
import { hashSecret } from '@/server/auth/secrets';
import { endUserSessions, startSession } from '@/server/auth/sessions';
import { createUser, findUserByContact, issueRecoveryCode, type UserRow } from '@/server/auth/users';
import type { ServerContext } from '@/server/context';
import { users } from '@/server/database/schema/accounts';
import { assertReachable } from '@/server/messaging/send-message';
import { listMemberships } from '@/server/stores/memberships';

export async function signInUser(
  context: ServerContext,
  user: UserRow,
  client: Client,
  recoveryCode: string | null = null,
): Promise<SessionResponse> {
  const { id, displayName, contact } = user;
  const tokens = await startSession(context, id, client);
  const memberships = await listMemberships(context, id);
  const member = memberships.at(-1) ?? null;
  return {
    ...tokens,
    user: { id, displayName, contact },
    member,
    permissions: member?.permissions ?? [],
    memberships,
    recoveryCode,
  };
}

/** The answer is the same whether or not `contact` has an account. Only the message differs. */
export async function signUp(
  context: ServerContext,
  request: RequestBody<'/auth/sign-up'>,
): Promise<Challenge> {
  const { contact, displayName, language } = request;
  const passwordHash = await hashNewPassword(request.password);
  const purpose = (await findUserByContact(context.database, contact)) ? 'duplicate_sign_up' : 'sign_up';
  return startChallenge(context, { purpose, contact, scope: 'unknown', language, displayName, passwordHash });
}

export async function logIn(
  context: ServerContext,
  request: RequestBody<'/auth/login'>,
): Promise<Challenge | SessionResponse> {
  const { contact, language } = request;
  const requester = await identifyRequester(context, contact, request.deviceKey);
  const user = await authenticatePassword(
    context,
    requester,
    await findUserByContact(context.database, contact),
    request.password,
  );
  const needsCode =
    user.isTwoFactorEnabled ||
    (await listMemberships(context, user.id)).some((membership) => membership.isOwner);
  if (!needsCode) return signInUser(context, user, request);
  return startChallenge(context, {
    ...requester,
    purpose: 'sign_in',
    language,
    displayName: '',
    passwordHash: user.passwordHash,
  });
}

/** A reset takes both the recovery code and the code sent to the contact, whose phone may lie on the counter. */
export async function startPasswordReset(
  context: ServerContext,
  request: RequestBody<'/auth/reset'>,
): Promise<Challenge> {
  const { contact, language } = request;
  assertReachable(context, contact);
  const passwordHash = await hashNewPassword(request.password);
  const requester = await identifyRequester(context, contact, request.deviceKey);
  const user = await findUserByContact(context.database, contact);
  const limit = { ...PASSWORD_LIMIT, name: 'recovery_code' };
  if (
    !(await limitGuesses(
      context,
      limit,
      requester,
      () => user?.recoveryCodeHash === hashSecret(request.recoveryCode),
    ))
  ) {
    throw new ApiError('invalid_recovery_code', 'contact and recoveryCode match no account');
  }
  return startChallenge(context, { ...requester, purpose: 'reset', language, displayName: '', passwordHash });
}

async function applyChallenge(context: ServerContext, challenge: ChallengeSubject): Promise<UserRow | null> {
  const { purpose, contact, passwordHash } = challenge;
  if (purpose === 'sign_up') return createUser(context, challenge);
  if (purpose === 'reset') {
    const [user] = await context.database
      .update(users)
      .set({ passwordHash })
      .where(eq(users.contact, contact))
      .returning();
    if (user) await endUserSessions(context, user.id);
    return user ?? null;
  }
  // Matching the salted hash invalidates a challenge that predates a change of password.
  const user = await findUserByContact(context.database, contact);
  return user?.passwordHash === passwordHash ? user : null;
}

export async function verifyCode(
  context: ServerContext,
  request: RequestBody<'/auth/verify'>,
): Promise<SessionResponse> {
  const challenge = await consumeChallenge(context, request);
  const user = await applyChallenge(context, challenge);
  if (!user) throw new ApiError('challenge_expired', 'The account changed after the challenge was issued');
  const recoveryCode =
    challenge.purpose === 'sign_in' ? null : await issueRecoveryCode(context.database, user.id);
  return signInUser(context, user, request, recoveryCode);
}
