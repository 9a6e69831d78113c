import { randomInt } from 'node:crypto';

import { eq, sql, type SQL } from 'drizzle-orm';

import { ApiError } from '@/domain/api-error';
import type { Transaction } from '@/server/database/connection';
import { definePreparedQuery, matchStoreRows } from '@/server/database/prepared-query';
import { checkpoints, storeCounters } from '@/server/database/schema/sync';

type Counter = typeof storeCounters.$inferSelect;

const NONCE_RANGE = 2 ** 47;

const storeCheckpoint = definePreparedQuery((queryable) => {
  const bindField = (name: keyof Counter): SQL => sql`${sql.placeholder(name)}`;
  const storeId = bindField('storeId');
  const checkpoint = { version: bindField('version'), nonce: bindField('nonce') };
  return queryable
    .with(queryable.$with('checkpoint').as(queryable.insert(checkpoints).values({ storeId, ...checkpoint })))
    .update(storeCounters)
    .set({ ...checkpoint, typeVersions: bindField('typeVersions'), lastStampMs: bindField('lastStampMs') })
    .where(eq(storeCounters.storeId, storeId));
});

const selectCheckpoints = definePreparedQuery((queryable) =>
  queryable.select().from(checkpoints).where(matchStoreRows(checkpoints, checkpoints.version)),
);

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
  await storeCheckpoint(transaction, { ...counter, typeVersions: JSON.stringify(counter.typeVersions) });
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
  const rows = await selectCheckpoints(transaction, { storeId: counter.storeId, ids: versions });
  const unknown = earlierCheckpoints.find((checkpoint) => !rows.map(formatCheckpoint).includes(checkpoint));
  if (unknown) throw new ApiError('server_restored', `The store has no checkpoint ${unknown}`);
}
