import { and, eq, sql } from 'drizzle-orm';

import { LIMITS } from '@/domain/limits';
import { RECORD_DEFINITIONS, RECORD_TYPES } from '@/domain/records/record-types';
import type { BalanceKey } from '@/domain/sync/balances';
import { DEFAULT_PAGE_SIZE, pullResponseSchema, type PullResponse } from '@/domain/sync/protocol';
import { upsertRows } from '@/lib/database/bulk-write';
import { outbox, pullState, serverBalances } from '@/lib/database/schema/sync';
import { DEFAULT_TIMEOUT_MS } from '@/lib/http/api-client';
import type { StoreContext } from '@/services/context';
import { deletePendingEntries, rebuildBalances } from '@/services/records/balances';
import { reapplyLocalEdits } from '@/services/records/local-edits';
import { storeRecords } from '@/services/records/store-records';
import { createAdaptiveLimit, isContentFailure, type AdaptiveLimit } from '@/services/sync/adaptive-limit';
import { getPullState, type PullState } from '@/services/sync/device-state';
import { retryBlockedChanges } from '@/services/sync/outbox';
import { deleteExpiredChanges, recordAcknowledgements } from '@/services/sync/outcomes';
import { dropUnreadableGroups } from '@/services/sync/readable-groups';
import { finishRecovery } from '@/services/sync/restore-recovery';
import { callSyncRoute } from '@/services/sync/sync-api';
import { reportTillSynced } from '@/services/sync/till-report';

const MIN_PAGE_SIZE = 10;
/** A sale waits while a page is being written, so a slow phone gets smaller pages. */
const MAX_APPLY_MS = 400;
/** Below this size a page's fixed cost dominates, so only a failing link makes it smaller. */
const MIN_EFFICIENT_PAGE_SIZE = 250;

export type PullOptions = { waitSeconds?: number; signal?: AbortSignal };

export function createPullLimit(): AdaptiveLimit {
  return createAdaptiveLimit(MIN_PAGE_SIZE, LIMITS.pullRecordCount, DEFAULT_PAGE_SIZE);
}

/**
 * Deletes the pending entries that the pulled balances include. A balance includes a change if its version is
 * at least the change's, or if the page brings the change's record, which another device may have created first.
 */
function deleteIncludedEntries(context: StoreContext, page: PullResponse): Promise<BalanceKey[]> {
  const pulledKeys = RECORD_TYPES.filter((type) => RECORD_DEFINITIONS[type].deriveEffects).flatMap(
    (type) => page.records[type]?.map((record) => [record.id, type]) ?? [],
  );
  return deletePendingEntries(
    context.database,
    sql`EXISTS (
      SELECT 1 FROM outbox
      LEFT JOIN server_balances balance
        ON balance.subjectId = pending_entries.subjectId AND balance.ledger = pending_entries.ledger
      WHERE outbox.sequence = pending_entries.sequence AND (
        outbox.acknowledgedVersion <= coalesce(${page.catalogueVersion}, balance.version)
        OR (outbox.recordId, outbox.recordType) IN (
          SELECT value ->> 0, value ->> 1 FROM json_each(${JSON.stringify(pulledKeys)}))))`,
  );
}

async function applyPage(context: StoreContext, requested: PullState, page: PullResponse): Promise<void> {
  const { database } = context;
  const state = await getPullState(database);
  if (state.cursor !== requested.cursor || state.droppedGroups.length !== requested.droppedGroups.length) {
    // Another window of the app applied this page first.
    database.reportExternalWrite();
    return;
  }

  if (page.cursor !== state.cursor || state.droppedGroups.length > 0) {
    await recordAcknowledgements(context, page.acknowledgements, page.serverTime);
    for (const type of RECORD_TYPES) {
      const records = page.records[type];
      if (records) await storeRecords(database, type, await reapplyLocalEdits(context, type, records));
    }
    await retryBlockedChanges(context, Object.values(page.records).flat());
    await upsertRows(database, serverBalances, page.balances);
    await rebuildBalances(database, [...page.balances, ...(await deleteIncludedEntries(context, page))]);
  }

  const pulledGroups = RECORD_TYPES.filter((type) => page.records[type]).map(
    (type) => RECORD_DEFINITIONS[type].group,
  );
  const isFirstSyncOfDay = !page.hasMore && state.lastSyncedAt?.slice(0, 10) !== page.serverTime.slice(0, 10);
  if (isFirstSyncOfDay) await deleteExpiredChanges(context, page.serverTime);
  await database.orm.update(pullState).set({
    cursor: page.cursor,
    isCatalogueReady: state.isCatalogueReady || page.catalogueVersion !== null,
    heldGroups: [...new Set([...state.heldGroups, ...pulledGroups])],
    droppedGroups: [],
    historyPct: page.historyPct,
    firstSyncedAt: state.firstSyncedAt ?? page.serverTime,
    lastSyncedAt: page.hasMore ? state.lastSyncedAt : page.serverTime,
  });
}

/** Pulls one page and applies it, with its cursor, in one transaction. */
export async function pullPage(
  context: StoreContext,
  limit: AdaptiveLimit,
  { waitSeconds = 0, signal }: PullOptions = {},
): Promise<{ hasMore: boolean }> {
  const state = await getPullState(context.database);
  const hasUnsentSales =
    state.isRecovering &&
    (await context.database.orm.$count(
      outbox,
      and(eq(outbox.state, 'pending'), eq(outbox.recordType, 'sale')),
    )) > 0;
  const request = {
    method: 'GET' as const,
    path: '/sync/pull',
    query: {
      since: state.cursor,
      limit: limit.getValue(),
      wait: state.isRecovering && !hasUnsentSales ? 0 : waitSeconds,
      ...(state.isRecovering && { echo: 'true' }),
      ...(state.droppedGroups.length > 0 && { dropped: state.droppedGroups.join() }),
    },
    responseSchema: pullResponseSchema,
    timeoutMs: DEFAULT_TIMEOUT_MS + waitSeconds * 1000,
    signal,
  };
  try {
    const result = await callSyncRoute(context, context.userId, request, async (transaction, page) => {
      const startMs = context.clock.getTimeMs();
      await applyPage(transaction, state, page);
      const applyMs = Math.max(1, context.clock.getTimeMs() - startMs);
      limit.recordSuccess(Math.max(MAX_APPLY_MS / applyMs, MIN_EFFICIENT_PAGE_SIZE / limit.getValue()));
      return { hasMore: page.hasMore };
    });
    if (!result.hasMore) {
      if (state.isRecovering && !hasUnsentSales) await finishRecovery(context);
      await dropUnreadableGroups(context);
      await reportTillSynced(context);
    }
    return result;
  } catch (error) {
    if (isContentFailure(error) && !signal?.aborted) limit.recordFailure(limit.getValue());
    throw error;
  }
}
