import { eq, sql } from 'drizzle-orm';

import type { PullQuery, PullResponse } from '@/domain/sync/protocol';
import { canReadGroup, RECORD_GROUPS } from '@/domain/sync/record-groups';
import { formatTimestamp } from '@/domain/time';
import type { Session } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import { runTransaction, type Transaction } from '@/server/database/connection';
import { storeCounters } from '@/server/database/schema/sync';
import { assertActive, getDeviceAccess } from '@/server/stores/memberships';
import { assertCheckpointsKnown, formatCheckpoint } from '@/server/sync/checkpoints';
import { decodeCursor, encodeCursor } from '@/server/sync/cursor';
import { listPullSources, type PageContent, type PullSource } from '@/server/sync/pull-sources';

/** A row counts once toward the page's limit for each of these that it takes, so large rows make short pages. */
const ROW_UNIT_BYTES = 1280;

type Slice = { lastVersion: number | null; usedRowCount: number; hasMore: boolean };

/** Finds how many of the sources' rows, in version order, fit in `rowBudget`. */
async function measureSlice(
  transaction: Transaction,
  sources: PullSource[],
  rowBudget: number,
): Promise<Slice> {
  const slice: Slice = { lastVersion: null, usedRowCount: 0, hasMore: false };
  if (sources.length === 0) return slice;

  const rowLimit = Math.max(rowBudget, 0) + 1;
  const queries = sources.map((source) => source.buildSizeQuery(rowLimit));
  const { rows } = await transaction.execute<{ version: string; byte_count: number }>(
    sql`SELECT * FROM (${sql.join(queries, sql` UNION ALL `)}) sizes ORDER BY version LIMIT ${rowLimit}`,
  );
  for (const row of rows) {
    if (slice.usedRowCount >= rowBudget) return { ...slice, hasMore: true };
    slice.lastVersion = Number(row.version);
    slice.usedRowCount += Math.ceil(row.byte_count / ROW_UNIT_BYTES);
  }
  return slice;
}

async function readPage(
  transaction: Transaction,
  session: Session,
  query: PullQuery,
): Promise<Omit<PullResponse, 'serverTime'>> {
  const access = await getDeviceAccess(transaction, session, query);
  assertActive(access);
  const [counter] = await transaction
    .select()
    .from(storeCounters)
    .where(eq(storeCounters.storeId, query.storeId));
  if (!counter) throw new Error(`Store ${query.storeId} has no counter`);
  await assertCheckpointsKnown(transaction, counter, query.seen);

  const cursor = decodeCursor(query.since);
  for (const group of RECORD_GROUPS.filter((name) => query.dropped.split(',').includes(name)))
    delete cursor[group];
  const content: PageContent = { records: {}, balances: [], acknowledgements: [] };
  let rowBudget = query.limit;
  let hasMore = false;

  for (const group of RECORD_GROUPS.filter((candidate) => canReadGroup(access.permissions, candidate))) {
    const position = cursor[group] ?? 0;
    if (position >= counter.version) continue;

    const sources = listPullSources(query, group, position, counter.typeVersions);
    const slice = await measureSlice(transaction, sources, rowBudget);
    if (slice.lastVersion !== null) {
      for (const source of sources) await source.addRows(transaction, slice.lastVersion, content);
    }
    rowBudget -= slice.usedRowCount;
    hasMore = slice.hasMore;
    cursor[group] = hasMore ? (slice.lastVersion ?? position) : counter.version;
    if (hasMore) break;
  }

  return {
    ...content,
    checkpoint: formatCheckpoint(counter),
    cursor: encodeCursor(cursor),
    catalogueVersion: cursor.catalogue === counter.version ? counter.version : null,
    hasMore,
    historyPct: hasMore ? Math.min(99, Math.floor((100 * (cursor.history ?? 0)) / counter.version)) : 100,
  };
}

export async function pullPage(
  context: ServerContext,
  session: Session,
  query: PullQuery,
): Promise<PullResponse> {
  // One snapshot: a row rewritten between two of the page's queries would otherwise be missing from it.
  const config = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;
  const page = await context.queues.acquire(`read ${session.userId}`, () =>
    runTransaction(context.database, (transaction) => readPage(transaction, session, query), config),
  );
  return { ...page, serverTime: formatTimestamp(context.clock.getTimeMs()) };
}
