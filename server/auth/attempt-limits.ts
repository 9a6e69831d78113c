import { and, eq, lte, sql } from 'drizzle-orm';

import { ApiError } from '@/domain/api-error';
import { formatTimestamp } from '@/domain/time';
import { hashSecret } from '@/server/auth/secrets';
import type { ServerContext } from '@/server/context';
import { attemptCounters, knownDevices, users } from '@/server/database/schema/accounts';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export type AttemptLimit = { name: string; maxCount: number; windowMs: number };

/** `scope` names a device or session that has signed in to the account. All strangers share `unknown`. */
export type Requester = { contact: string; scope: string };

function getCounterKey(limit: AttemptLimit, { contact, scope }: Requester): string {
  return hashSecret(JSON.stringify([limit.name, contact, scope]));
}

export async function identifyRequester(
  context: ServerContext,
  contact: string,
  deviceKey = '',
): Promise<Requester> {
  const [device] = await context.database
    .select({ keyHash: knownDevices.keyHash })
    .from(knownDevices)
    .innerJoin(users, eq(users.id, knownDevices.userId))
    .where(and(eq(users.contact, contact), eq(knownDevices.keyHash, hashSecret(deviceKey))));
  return { contact, scope: device?.keyHash ?? 'unknown' };
}

/** Counts one attempt and throws `rate_limited` if it exceeds the limit. */
export async function countAttempt(
  context: ServerContext,
  limit: AttemptLimit,
  requester: Requester,
): Promise<void> {
  const nowMs = context.clock.getTimeMs();
  await context.database
    .delete(attemptCounters)
    .where(lte(attemptCounters.expiresAt, formatTimestamp(nowMs)));
  const [counter] = await context.database
    .insert(attemptCounters)
    .values({
      key: getCounterKey(limit, requester),
      count: 1,
      expiresAt: formatTimestamp(nowMs + limit.windowMs),
    })
    .onConflictDoUpdate({ target: attemptCounters.key, set: { count: sql`${attemptCounters.count} + 1` } })
    .returning();
  if (counter && counter.count > limit.maxCount) {
    throw new ApiError('rate_limited', `More than ${limit.maxCount} attempts of kind "${limit.name}"`);
  }
}

/** Runs `checkSecret` as one attempt. It is counted first, against concurrent guesses, and refunded if right. */
export async function limitGuesses(
  context: ServerContext,
  limit: AttemptLimit,
  requester: Requester,
  checkSecret: () => Promise<boolean> | boolean,
): Promise<boolean> {
  await countAttempt(context, limit, requester);
  if (!(await checkSecret())) return false;
  await context.database
    .update(attemptCounters)
    .set({ count: sql`${attemptCounters.count} - 1` })
    .where(eq(attemptCounters.key, getCounterKey(limit, requester)));
  return true;
}
