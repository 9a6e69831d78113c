import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';

import type {
  Challenge,
  LoginRequest,
  SessionResponse,
  SignUpRequest,
  VerifyRequest,
} from '@/domain/account/protocol';
import { ApiError } from '@/domain/api-error';
import { formatTimestamp } from '@/domain/time';
import { consumeChallenge, startChallenge } from '@/server/auth/challenges';
import { startSession } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import { users } from '@/server/database/schema/accounts';
import { listMemberships } from '@/server/stores/memberships';

/** The answer is the same whether or not `contact` has an account. Only the mail differs. */
export async function signUp(context: ServerContext, request: SignUpRequest): Promise<Challenge> {
  const { password, ...subject } = request;
  const passwordHash = await hashPassword(password);
  const existingCount = await context.database.$count(users, eq(users.contact, request.contact));
  const purpose = existingCount === 0 ? 'sign_up' : 'duplicate_sign_up';
  return startChallenge(context, { ...subject, passwordHash, purpose });
}

export async function logIn(context: ServerContext, request: LoginRequest): Promise<Challenge> {
  const [user] = await context.database.select().from(users).where(eq(users.contact, request.contact));
  // Hashing for an unknown contact takes as long as verifying for a known one.
  if (!user) await hashPassword(request.password);
  if (!user || !(await verifyPassword(user.passwordHash, request.password))) {
    throw new ApiError('invalid_credentials', 'contact and password match no account');
  }
  const { contact, displayName, passwordHash } = user;
  return startChallenge(context, {
    purpose: 'sign_in',
    language: request.language,
    contact,
    displayName,
    passwordHash,
  });
}

export async function verifyCode(context: ServerContext, request: VerifyRequest): Promise<SessionResponse> {
  const { purpose, contact, displayName, passwordHash } = await consumeChallenge(context, request);
  if (purpose === 'sign_up') {
    const createdAt = formatTimestamp(context.clock.getTimeMs());
    await context.database
      .insert(users)
      .values({ contact, displayName, passwordHash, createdAt })
      .onConflictDoNothing();
  }
  // Matching the salted hash invalidates a challenge that predates the account or a change of password.
  const [user] = await context.database
    .select({ id: users.id, displayName: users.displayName, contact: users.contact })
    .from(users)
    .where(and(eq(users.contact, contact), eq(users.passwordHash, passwordHash)));
  if (!user) throw new ApiError('challenge_expired', 'The account changed after the challenge was issued');

  const tokens = await startSession(context, user.id);
  const memberships = await listMemberships(context, user.id);
  const member = memberships[0] ?? null;
  return { ...tokens, user, member, permissions: member?.permissions ?? [], memberships };
}
