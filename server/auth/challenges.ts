import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';

import {
  CODE_DIGIT_COUNT,
  CODE_LIFETIME_MINUTES,
  type Challenge,
  type RequestBody,
} from '@/domain/account/protocol';
import { ApiError } from '@/domain/api-error';
import { HOUR_MS, formatTimestamp, type Timestamp } from '@/domain/time';
import { limitGuesses } from '@/server/auth/attempt-limits';
import { generateCode, generateToken, hashSecret } from '@/server/auth/secrets';
import type { ServerContext } from '@/server/context';
import { challenges } from '@/server/database/schema/accounts';
import { sendMessage } from '@/server/messaging/send-message';
import { composeCodeMessage, composeExistingAccountMessage } from '@/server/messaging/texts';

const MAX_ATTEMPT_COUNT = 5;
const MAX_RESEND_COUNT = 3;
/** Across all of a contact's challenges, so that asking for a new code gives no further guesses. */
const CODE_LIMIT = { name: 'code', maxCount: 10, windowMs: HOUR_MS };

type ChallengeRow = typeof challenges.$inferSelect;

export type ChallengeSubject = Pick<
  ChallengeRow,
  'purpose' | 'contact' | 'scope' | 'language' | 'displayName' | 'passwordHash'
>;

/** The token is stored only as a hash, so a copy of the database is not enough to brute-force the code. */
function hashCode(token: string, code: string): string {
  return hashSecret(`${token}:${code}`);
}

function issueCode(
  context: ServerContext,
  token: string,
): { code: string; codeHash: string; expiresAt: Timestamp } {
  const code = generateCode('0123456789', CODE_DIGIT_COUNT);
  const expiresAt = formatTimestamp(context.clock.getTimeMs() + CODE_LIFETIME_MINUTES * 60_000);
  return { code, codeHash: hashCode(token, code), expiresAt };
}

function matchUsableChallenge(context: ServerContext, token: string): SQL | undefined {
  return and(
    eq(challenges.tokenHash, hashSecret(token)),
    gt(challenges.expiresAt, formatTimestamp(context.clock.getTimeMs())),
    lt(challenges.attemptCount, MAX_ATTEMPT_COUNT),
  );
}

function createExpiryError(): ApiError {
  return new ApiError('challenge_expired', 'The challenge is unknown, used, expired or out of attempts');
}

async function deliverCode(context: ServerContext, subject: ChallengeSubject, code: string): Promise<void> {
  const content =
    subject.purpose === 'duplicate_sign_up'
      ? composeExistingAccountMessage(subject.language)
      : composeCodeMessage(code, subject.language);
  await sendMessage(context, subject, content);
}

export async function startChallenge(context: ServerContext, subject: ChallengeSubject): Promise<Challenge> {
  const token = generateToken();
  const { code, ...codeColumns } = issueCode(context, token);
  const now = formatTimestamp(context.clock.getTimeMs());
  await context.database.delete(challenges).where(lt(challenges.expiresAt, now));
  await context.database
    .insert(challenges)
    .values({ ...subject, ...codeColumns, tokenHash: hashSecret(token) });
  await deliverCode(context, subject, code);
  return { challenge: token };
}

/** Replaces the code. The attempts already made still count. */
export async function resendCode(context: ServerContext, token: string): Promise<void> {
  const { code, ...codeColumns } = issueCode(context, token);
  const [challenge] = await context.database
    .update(challenges)
    .set({ ...codeColumns, resendCount: sql`${challenges.resendCount} + 1` })
    .where(and(matchUsableChallenge(context, token), lt(challenges.resendCount, MAX_RESEND_COUNT)))
    .returning();
  if (!challenge) throw createExpiryError();
  await deliverCode(context, challenge, code);
}

export async function consumeChallenge(
  context: ServerContext,
  request: RequestBody<'/auth/verify'>,
): Promise<ChallengeSubject> {
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const [challenge] = await context.database
    .update(challenges)
    .set({ attemptCount: sql`${challenges.attemptCount} + 1` })
    .where(matchUsableChallenge(context, request.challenge))
    .returning();
  if (!challenge) throw createExpiryError();
  const checkCode = (): boolean => challenge.codeHash === hashCode(request.challenge, request.code);
  if (!(await limitGuesses(context, CODE_LIMIT, challenge, checkCode))) {
    throw new ApiError('invalid_code', 'code does not match the challenge');
  }

  const [consumed] = await context.database
    .delete(challenges)
    .where(eq(challenges.tokenHash, challenge.tokenHash))
    .returning();
  if (!consumed) throw createExpiryError();
  return consumed;
}
