import { and, eq, getTableName, lt, sql } from 'drizzle-orm';

import { groupItems, indexById } from '@/domain/collections';
import { SET_ASIDE_STATUS, type Acknowledgement, type Refusal } from '@/domain/sync/protocol';
import { DAY_MS, formatTimestamp, type Timestamp } from '@/domain/time';
import { isAnyOf } from '@/lib/database/bulk-write';
import { RECORD_TABLES } from '@/lib/database/record-tables';
import { activityEntries } from '@/lib/database/schema/store';
import { outbox } from '@/lib/database/schema/sync';
import type { StoreContext } from '@/services/context';
import { revertChange } from '@/services/records/revert-change';

const MAX_REFUSAL_COUNT = 5;
const RETENTION_MS = 30 * DAY_MS;

/** Idempotent: an acknowledgement arrives with the reply to the push, and again with a pull. */
export async function recordAcknowledgements(
  context: StoreContext,
  acknowledgements: Acknowledgement[],
  serverTime: Timestamp,
): Promise<void> {
  if (acknowledgements.length === 0) return;
  const { database } = context;
  const { sequence, id, kind, recordType, recordId, acknowledgedVersion } = outbox;
  const changes = await database.orm
    .update(outbox)
    .set({
      state: 'acknowledged',
      acknowledgedVersion: sql`received.value ->> 'version'`,
      acknowledgedAt: serverTime,
    })
    .from(sql`json_each(${JSON.stringify(acknowledgements)}) received`)
    .where(sql`${id} = received.value ->> 'id' AND ${acknowledgedVersion} IS NULL`)
    .returning({ sequence, id, kind, recordType, recordId, acknowledgedVersion });

  if (changes.length === 0) return;

  const acknowledgementsById = indexById(acknowledgements);
  for (const change of changes) {
    if (acknowledgementsById.get(change.id)?.status === SET_ASIDE_STATUS) await revertChange(context, change);
  }
  // The server's own entry, if it wrote one, arrives by pull.
  await database.orm.delete(activityEntries).where(
    and(
      isAnyOf(
        activityEntries.id,
        changes.map((change) => change.id),
      ),
      eq(activityEntries.version, 0),
    ),
  );
  // A pull does not send a device its own sales, so they get their version here.
  for (const [type, typeChanges] of groupItems(changes, (change) => change.recordType)) {
    const tableName = getTableName(RECORD_TABLES[type].table);
    await database.executeStatement(
      `UPDATE ${tableName} SET version = value ->> 1 FROM json_each(?)
       WHERE ${tableName}.id = value ->> 0 AND version = 0`,
      [JSON.stringify(typeChanges.map((change) => [change.recordId, change.acknowledgedVersion]))],
    );
  }
}

export async function recordRefusals(context: StoreContext, refusals: Refusal[]): Promise<void> {
  for (const refusal of refusals) {
    await context.database.orm
      .update(outbox)
      .set({
        refusalReason: refusal.reason,
        refusalCount: sql`${outbox.refusalCount} + 1`,
        state: sql`iif(${outbox.refusalCount} + 1 >= ${MAX_REFUSAL_COUNT}, 'error', 'pending')`,
      })
      .where(and(eq(outbox.id, refusal.id), eq(outbox.state, 'pending')));
  }
}

export async function deleteExpiredChanges(context: StoreContext, serverTime: Timestamp): Promise<void> {
  const expiry = formatTimestamp(Date.parse(serverTime) - RETENTION_MS);
  await context.database.orm.delete(outbox).where(lt(outbox.acknowledgedAt, expiry));
}
