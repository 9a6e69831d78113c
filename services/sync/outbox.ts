import { and, count, desc, eq, gt, inArray, or } from 'drizzle-orm';

import { getChangeDefinition, getRecordKey, getReferenceKey, type Change } from '@/domain/sync/change';
import { outbox } from '@/lib/database/schema/sync';
import { runInTransaction, type StoreContext } from '@/services/context';
import { revertChange } from '@/services/records/revert-change';

export type OutboxRow = typeof outbox.$inferSelect;

export type SyncState = 'pending' | 'synced' | 'error';

export type UnsyncedCounts = { pendingCount: number; errorCount: number };

export const isUnsynced = inArray(outbox.state, ['pending', 'error']);

export function buildOutboxRow(change: Change, sequence: number, isBulk: boolean): OutboxRow {
  const key = getRecordKey(change);
  return {
    ...change,
    sequence,
    recordType: key.type,
    recordId: key.id,
    referenceId: getReferenceKey(change)?.id ?? null,
    isBulk,
    state: 'pending',
    refusalCount: 0,
    refusalReason: null,
    isolatedFailureCount: 0,
    acknowledgedVersion: null,
    acknowledgedAt: null,
  };
}

export async function countUnsyncedChanges(context: Pick<StoreContext, 'database'>): Promise<UnsyncedCounts> {
  const rows = await context.database.orm
    .select({ state: outbox.state, changeCount: count() })
    .from(outbox)
    .where(isUnsynced)
    .groupBy(outbox.state);
  const getCount = (state: OutboxRow['state']): number =>
    rows.find((row) => row.state === state)?.changeCount ?? 0;
  return { pendingCount: getCount('pending'), errorCount: getCount('error') };
}

/** Sends a refused change once more. One further refusal makes it an error again. */
export async function retryChange(context: StoreContext, changeId: string): Promise<void> {
  await context.database.orm
    .update(outbox)
    .set({ state: 'pending' })
    .where(and(eq(outbox.id, changeId), eq(outbox.state, 'error')));
  context.outboxEvents.emit();
}

export function canDiscardChange(change: Pick<OutboxRow, 'kind' | 'state'>): boolean {
  return change.state === 'error' && !getChangeDefinition(change.kind).isPayment;
}

/** The later changes that need the record that `change` creates, newest first. */
async function listDependentChanges(context: StoreContext, change: OutboxRow): Promise<OutboxRow[]> {
  if (getChangeDefinition(change.kind).operation !== 'create') return [];
  const needsRecord = or(eq(outbox.recordId, change.recordId), eq(outbox.referenceId, change.recordId));
  return context.database.orm
    .select()
    .from(outbox)
    .where(and(isUnsynced, gt(outbox.sequence, change.sequence), needsRecord))
    .orderBy(desc(outbox.sequence));
}

/** Drops a refused change, with the changes that depend on it, and restores the server's values. */
export function discardChange(outerContext: StoreContext, changeId: string): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    const [change] = await context.database.orm.select().from(outbox).where(eq(outbox.id, changeId));
    if (!change || !canDiscardChange(change)) throw new Error(`Change ${changeId} cannot be discarded`);

    for (const discarded of [...(await listDependentChanges(context, change)), change]) {
      await context.database.orm.delete(outbox).where(eq(outbox.sequence, discarded.sequence));
      await revertChange(context, discarded);
    }
  });
}

/** After a restore, a change is refused until another device has sent the record that it refers to. */
export async function retryBlockedChanges(
  context: StoreContext,
  pulledRecords: { id: string }[],
): Promise<void> {
  if (pulledRecords.length === 0) return;
  const { id, recordId, referenceId } = outbox;
  const changes = await context.database.orm
    .select({ id, recordId, referenceId })
    .from(outbox)
    .where(and(eq(outbox.state, 'error'), eq(outbox.refusalReason, 'record_not_found')));
  for (const change of changes) {
    if (pulledRecords.some((record) => record.id === change.recordId || record.id === change.referenceId))
      await retryChange(context, change.id);
  }
}
