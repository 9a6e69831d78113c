import { eq, sql } from 'drizzle-orm';

import { splitIntoChunks } from '@/domain/collections';
import { deriveEffects, RECORD_DEFINITIONS, RECORD_TYPES } from '@/domain/records/record-types';
import { listLedgerEntries } from '@/domain/sync/effects';
import { createRecordCache } from '@/domain/sync/record-cache';
import { upsertRows } from '@/lib/database/bulk-write';
import type { Database } from '@/lib/database/database';
import { RECORD_TABLES, selectRecords } from '@/lib/database/record-tables';
import { balances, outbox, pendingEntries, pullState, serverBalances } from '@/lib/database/schema/sync';
import { runInTransaction, type StoreContext } from '@/services/context';
import { rebuildBalances } from '@/services/records/balances';
import { commitChanges } from '@/services/records/commit-changes';
import { removeSyncedRecords } from '@/services/records/remove-synced-records';
import { findReadyWorkspace } from '@/services/store/workspace';
import { getDeviceState, getPullState, updateDeviceState } from '@/services/sync/device-state';
import type { OutboxRow } from '@/services/sync/outbox';

/** The version of a record that was pulled before a restore and not since. */
const STALE_VERSION = -1;
const CHUNK_SIZE = 500;

/** The balances that the device pulls next do not include these changes until they are acknowledged again. */
async function restorePendingEntries(
  database: Database,
  changes: Pick<OutboxRow, 'sequence' | 'recordType' | 'recordId'>[],
): Promise<void> {
  const cache = createRecordCache((type, ids) => selectRecords(database, type, ids));
  await cache.preloadRecords(changes.map((change) => ({ type: change.recordType, id: change.recordId })));
  const entries = changes.flatMap(({ sequence, recordType: type, recordId: id }) => {
    const record = cache.findRecord({ type, id });
    return record
      ? listLedgerEntries(deriveEffects(type, [record])).map((entry) => ({ ...entry, sequence }))
      : [];
  });
  await upsertRows(database, pendingEntries, entries);
}

/**
 * Runs when the server turns out to have been restored from a backup. Every retained change is sent again and
 * everything is pulled afresh. The records stay in place meanwhile, so the till keeps selling.
 */
export async function startRecovery(outerContext: StoreContext, recoveryCount: number): Promise<void> {
  await runInTransaction(outerContext, async (context) => {
    const { database, storeId } = context;
    // A concurrent request has already noticed this restore.
    if ((await getDeviceState(database)).recoveryCount !== recoveryCount) return;

    const { sequence, recordType, recordId } = outbox;
    const resentChanges = await database.orm
      .update(outbox)
      .set({
        state: 'pending',
        refusalCount: 0,
        isolatedFailureCount: 0,
        acknowledgedVersion: null,
        acknowledgedAt: null,
      })
      .where(eq(outbox.state, 'acknowledged'))
      .returning({ sequence, recordType, recordId });
    for (const changes of splitIntoChunks(resentChanges, CHUNK_SIZE))
      await restorePendingEntries(database, changes);

    const { heldGroups } = await getPullState(database);
    for (const type of RECORD_TYPES) {
      const { table } = RECORD_TABLES[type];
      // A group that is not pulled holds only this device's own records, which become local again.
      await database.orm.run(
        heldGroups.includes(RECORD_DEFINITIONS[type].group)
          ? sql`UPDATE ${table} SET version = ${STALE_VERSION} WHERE version > 0`
          : sql`UPDATE ${table} SET version = 0 WHERE id IN (SELECT recordId FROM outbox WHERE recordType = ${type})`,
      );
    }
    await database.orm.delete(serverBalances);
    await database.orm.update(pullState).set({ cursor: '', historyPct: 0, isRecovering: true });
    await updateDeviceState(database, {
      pushCheckpoint: '',
      pullCheckpoint: '',
      recoveryCount: recoveryCount + 1,
    });
    if (await findReadyWorkspace(context)) {
      await commitChanges(context, [
        { kind: 'report_restore', data: { id: storeId, fields: { wasRestored: true } } },
      ]);
    }
  });
  outerContext.outboxEvents.emit();
}

/** Removes what the server no longer has. If another device sends it again, a later pull brings it back. */
export function finishRecovery(context: StoreContext): Promise<void> {
  return context.database.runTransaction(async (database) => {
    // Another restore may have been noticed since the last page.
    if ((await getPullState(database)).historyPct < 100) return;
    await removeSyncedRecords(database, RECORD_TYPES, sql`version = ${STALE_VERSION}`);
    await rebuildBalances(database, await database.orm.select().from(balances));
    await database.orm.update(pullState).set({ isRecovering: false });
  });
}
