import { and, eq } from 'drizzle-orm';

import { groupItems } from '@/domain/collections';
import type { RecordMap, RecordType } from '@/domain/records/record-types';
import { applyChange, getChangeDefinition } from '@/domain/sync/change';
import { createRecordCache } from '@/domain/sync/record-cache';
import { isAnyOf, upsertRows } from '@/lib/database/bulk-write';
import { baseRecords, outbox } from '@/lib/database/schema/sync';
import type { StoreContext } from '@/services/context';
import { getStore } from '@/services/store/workspace';
import { getDeviceState } from '@/services/sync/device-state';

type StoredRecord = RecordMap[RecordType];

export async function selectBaseRecords(
  context: StoreContext,
  type: RecordType,
  ids: string[],
): Promise<StoredRecord[]> {
  const rows = await context.database.orm
    .select()
    .from(baseRecords)
    .where(and(eq(baseRecords.type, type), isAnyOf(baseRecords.id, ids)));
  return rows.map((row) => row.record);
}

/**
 * Returns the server's `records` with this device's edits that they do not include yet applied on top.
 * A record keeps a base row for as long as it has such edits.
 */
export async function reapplyLocalEdits(
  context: StoreContext,
  type: RecordType,
  records: StoredRecord[],
): Promise<StoredRecord[]> {
  const { database } = context;
  const editedRecords = await selectBaseRecords(
    context,
    type,
    records.map((record) => record.id),
  );
  if (editedRecords.length === 0) return records;

  const editedIds = editedRecords.map((record) => record.id);
  const changes = await database.orm
    .select()
    .from(outbox)
    .where(and(eq(outbox.recordType, type), isAnyOf(outbox.recordId, editedIds)))
    .orderBy(outbox.sequence);
  const edits = changes.filter((change) => getChangeDefinition(change.kind).operation === 'update');
  const editsByRecordId = groupItems(edits, (edit) => edit.recordId);
  const store = await getStore(context);
  const deviceId = (await getDeviceState(database)).deviceId ?? '';
  const cache = createRecordCache(async () => []);
  const baseRows: (typeof baseRecords.$inferInsert)[] = [];

  for (const record of records) {
    cache.putRecord(type, record);
    const missingEdits = (editsByRecordId.get(record.id) ?? []).filter(
      (edit) => edit.acknowledgedVersion === null || edit.acknowledgedVersion > record.version,
    );
    if (missingEdits.length > 0) baseRows.push({ type, id: record.id, record });
    for (const edit of missingEdits) {
      cache.putRecord(type, applyChange(edit, { store, deviceId, findRecord: cache.findRecord }).record);
    }
  }

  await database.orm
    .delete(baseRecords)
    .where(and(eq(baseRecords.type, type), isAnyOf(baseRecords.id, editedIds)));
  await upsertRows(database, baseRecords, baseRows);
  return cache.takeModifiedRecords().get(type) ?? [];
}
