import { randomInt } from 'node:crypto';

import { and, eq, inArray, sql } from 'drizzle-orm';

import { ApiError } from '@/domain/api-error';
import type { Transaction } from '@/server/database/connection';
import { checkpoints, type storeCounters } from '@/server/database/schema/sync';

type Counter = typeof storeCounters.$inferSelect;

const NONCE_RANGE = 2 ** 47;

/**
 * A checkpoint names one commit of a store by its version and a random nonce. A restored backup lacks the later
 * ones, even once its counter has reached the same versions again.
 */
export function formatCheckpoint({ version, nonce }: Pick<Counter, 'version' | 'nonce'>): string {
  return `${version.toString(36)}-${nonce.toString(36)}`;
}

/** Gives `counter` a new nonce and stores both. */
export async function saveCheckpoint(transaction: Transaction, counter: Counter): Promise<void> {
  counter.nonce = randomInt(1, NONCE_RANGE);
  const { storeId, version, nonce, typeVersions, lastStampMs } = counter;
  await transaction.execute(sql`
    WITH checkpoint AS (INSERT INTO checkpoints (store_id, version, nonce) VALUES (${storeId}, ${version}, ${nonce}))
    UPDATE store_counters
    SET version = ${version}, nonce = ${nonce}, type_versions = ${JSON.stringify(typeVersions)}, last_stamp_ms = ${lastStampMs}
    WHERE store_id = ${storeId}`);
}

/** Throws `server_restored` if the device has seen a commit that the store does not have. */
export async function assertCheckpointsKnown(
  transaction: Transaction,
  counter: Counter,
  seen: string,
): Promise<void> {
  const earlierCheckpoints = seen
    .split('.')
    .filter((checkpoint) => checkpoint !== '' && checkpoint !== formatCheckpoint(counter));
  if (earlierCheckpoints.length === 0) return;
  const versions = earlierCheckpoints.map((checkpoint) => parseInt(checkpoint, 36));
  const rows = await transaction
    .select()
    .from(checkpoints)
    .where(and(eq(checkpoints.storeId, counter.storeId), inArray(checkpoints.version, versions)));
  const unknown = earlierCheckpoints.find((checkpoint) => !rows.map(formatCheckpoint).includes(checkpoint));
  if (unknown) throw new ApiError('server_restored', `The store has no checkpoint ${unknown}`);
}
