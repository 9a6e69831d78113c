import { sql } from 'drizzle-orm';

import { RECORD_DEFINITIONS, RECORD_TYPES } from '@/domain/records/record-types';
import type { BalanceKey } from '@/domain/sync/balances';
import type { PullResponse } from '@/domain/sync/protocol';
import { upsertRows } from '@/lib/database/bulk-write';
import { pullState, serverBalances } from '@/lib/database/schema/sync';
import type { StoreContext } from '@/services/context';
import { deletePendingEntries, rebuildBalances } from '@/services/records/balances';
import { reapplyLocalEdits } from '@/services/records/local-edits';
import { storeRecords } from '@/services/records/store-records';
import { getPullState, type PullState } from '@/services/sync/device-state';
import { retryBlockedChanges } from '@/services/sync/outbox';
import { deleteExpiredChanges, recordAcknowledgements } from '@/services/sync/outcomes';

/** Where a page starts. */
export type PagePosition = Pick<PullState, 'cursor' | 'droppedGroups'>;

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

/** Resolves with false if another window of the app stored this page first. */
export async function applyPage(
  context: StoreContext,
  requested: PagePosition,
  page: PullResponse,
): Promise<boolean> {
  const { database } = context;
  const state = await getPullState(database);
  if (state.cursor !== requested.cursor || state.droppedGroups.length !== requested.droppedGroups.length) {
    database.reportExternalWrite();
    return false;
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
  return true;
}
