import { eq } from 'drizzle-orm';

import type { RecordType } from '@/domain/records/record-types';
import { getChangeDefinition } from '@/domain/sync/change';
import { selectRecords } from '@/lib/database/record-tables';
import { pendingEntries } from '@/lib/database/schema/sync';
import type { StoreContext } from '@/services/context';
import { deletePendingEntries, rebuildBalances } from '@/services/records/balances';
import { reapplyLocalEdits, selectBaseRecords } from '@/services/records/local-edits';
import { removeRecords, storeRecords } from '@/services/records/store-records';
import type { OutboxRow } from '@/services/sync/outbox';

async function removeIfLocal(context: StoreContext, type: RecordType, id: string): Promise<void> {
  const [record] = await selectRecords(context.database, type, [id]);
  if (record && record.version <= 0) await removeRecords(context.database, type, [id]);
}

/** Undoes on this device a change that the server did not apply. An edit must already have left the outbox. */
export async function revertChange(
  context: StoreContext,
  change: Pick<OutboxRow, 'sequence' | 'id' | 'kind' | 'recordType' | 'recordId'>,
): Promise<void> {
  const { database } = context;
  const { recordType, recordId } = change;
  if (getChangeDefinition(change.kind).operation === 'create') {
    await removeIfLocal(context, recordType, recordId);
  } else {
    const records = await selectBaseRecords(context, recordType, [recordId]);
    await storeRecords(database, recordType, await reapplyLocalEdits(context, recordType, records));
  }
  await removeIfLocal(context, 'activity', change.id);
  await rebuildBalances(
    database,
    await deletePendingEntries(database, eq(pendingEntries.sequence, change.sequence)),
  );
}
