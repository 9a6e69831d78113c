import { and, eq, getTableColumns, isNull, lt, lte, ne, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Client, TokenPair } from '@/domain/account/protocol';
import { ApiError } from '@/domain/api-error';
import { HOUR_MS, formatTimestamp, type Timestamp } from '@/domain/time';
import { generateToken, hashSecret } from '@/server/auth/secrets';
import type { ServerContext } from '@/server/context';
import { definePreparedQuery, type PreparedQuery } from '@/server/database/prepared-query';
import { knownDevices, sessions, tokenPairs } from '@/server/database/schema/accounts';

const LAST_SEEN_PRECISION_MS = 120_000;
const SESSION_TOKEN_LIFETIME_MS = HOUR_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * 24 * HOUR_MS;
/** A superseded refresh token that arrives within this time is a delayed request, not a stolen token. */
const SUPERSEDED_GRACE_MS = HOUR_MS;

export type Session = { id: string; userId: string };

type IssuedPair = typeof tokenPairs.$inferSelect & { userId: string; lastSeenAt: Timestamp };

function createAuthenticationError(tokenName: string): ApiError {
  return new ApiError('unauthenticated', `${tokenName} is missing, expired or revoked`);
}

function isOlderThan(context: ServerContext, at: Timestamp, ageMs: number): boolean {
  return context.clock.getTimeMs() - Date.parse(at) > ageMs;
}

async function issueTokenPair(
  context: ServerContext,
  sessionId: string,
  generation: number,
): Promise<TokenPair> {
  const pair = { sessionToken: generateToken(), refreshToken: generateToken() };
  await context.database.insert(tokenPairs).values({
    sessionTokenHash: hashSecret(pair.sessionToken),
    refreshTokenHash: hashSecret(pair.refreshToken),
    sessionId,
    generation,
    issuedAt: formatTimestamp(context.clock.getTimeMs()),
  });
  return pair;
}

function definePairQuery(hashColumn: PgColumn): PreparedQuery<IssuedPair[]> {
  return definePreparedQuery((queryable) =>
    queryable
      .select({ ...getTableColumns(tokenPairs), userId: sessions.userId, lastSeenAt: sessions.lastSeenAt })
      .from(tokenPairs)
      .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
      .where(eq(hashColumn, sql.placeholder('hash'))),
  );
}

const selectBySessionToken = definePairQuery(tokenPairs.sessionTokenHash);
const selectByRefreshToken = definePairQuery(tokenPairs.refreshTokenHash);

/** Earlier pairs stay valid until `pair` is first used, because the reply that carried it may have been lost. */
async function recordFirstUse(context: ServerContext, pair: IssuedPair): Promise<void> {
  if (pair.firstUsedAt !== null) return;
  const nowMs = context.clock.getTimeMs();
  const now = formatTimestamp(nowMs);
  const isSameSession = eq(tokenPairs.sessionId, pair.sessionId);
  await context.database
    .update(tokenPairs)
    .set({ supersededAt: now })
    .where(
      and(
        isSameSession,
        lte(tokenPairs.generation, pair.generation),
        ne(tokenPairs.sessionTokenHash, pair.sessionTokenHash),
        isNull(tokenPairs.supersededAt),
      ),
    );
  await context.database
    .update(tokenPairs)
    .set({ firstUsedAt: now })
    .where(eq(tokenPairs.sessionTokenHash, pair.sessionTokenHash));
  await context.database
    .delete(tokenPairs)
    .where(and(isSameSession, lt(tokenPairs.issuedAt, formatTimestamp(nowMs - REFRESH_TOKEN_LIFETIME_MS))));
}

export async function startSession(
  context: ServerContext,
  userId: string,
  { deviceName, deviceKey }: Client,
): Promise<TokenPair> {
  const id = crypto.randomUUID();
  const lastSeenAt = formatTimestamp(context.clock.getTimeMs());
  await context.database.insert(sessions).values({ id, userId, deviceName, lastSeenAt });
  if (deviceKey)
    await context.database
      .insert(knownDevices)
      .values({ userId, keyHash: hashSecret(deviceKey) })
      .onConflictDoNothing();
  return issueTokenPair(context, id, 0);
}

export async function endUserSessions(
  context: ServerContext,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await context.database
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined));
}

export async function endSession(context: ServerContext, sessionId: string): Promise<void> {
  await context.database.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function authenticateRequest(
  context: ServerContext,
  request: { headers: { authorization?: string } },
): Promise<Session> {
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const [pair] = await selectBySessionToken(context.database, { hash: hashSecret(token) });
  if (!pair || pair.supersededAt !== null || isOlderThan(context, pair.issuedAt, SESSION_TOKEN_LIFETIME_MS)) {
    throw createAuthenticationError('The bearer token');
  }
  await recordFirstUse(context, pair);
  if (isOlderThan(context, pair.lastSeenAt, LAST_SEEN_PRECISION_MS)) {
    const lastSeenAt = formatTimestamp(context.clock.getTimeMs());
    await context.database.update(sessions).set({ lastSeenAt }).where(eq(sessions.id, pair.sessionId));
  }
  return { id: pair.sessionId, userId: pair.userId };
}

export async function refreshSession(context: ServerContext, refreshToken: string): Promise<TokenPair> {
  const [pair] = await selectByRefreshToken(context.database, { hash: hashSecret(refreshToken) });
  if (!pair || isOlderThan(context, pair.issuedAt, REFRESH_TOKEN_LIFETIME_MS)) {
    throw createAuthenticationError('refreshToken');
  }
  if (pair.supersededAt === null) {
    await recordFirstUse(context, pair);
    return issueTokenPair(context, pair.sessionId, pair.generation + 1);
  }
  if (!isOlderThan(context, pair.supersededAt, SUPERSEDED_GRACE_MS)) {
    throw new ApiError('token_superseded', 'refreshToken has a successor that is already in use');
  }
  await endSession(context, pair.sessionId);
  throw createAuthenticationError('refreshToken');
}
