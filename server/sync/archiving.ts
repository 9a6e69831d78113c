import { sql } from 'drizzle-orm';

import type { RecordMap } from '@/domain/records/record-types';
import type { Ledger } from '@/domain/sync/balances';
import { isAnyOf } from '@/server/database/bulk-write';
import { selectBalances } from '@/server/sync/balances';
import { RECORD_TABLES, selectRecords } from '@/server/sync/record-tables';
import type { StoreWriter } from '@/server/sync/store-writer';

type ArchivableType = 'product' | 'customer';

export function convertToArchived<Subject extends { deleted: boolean; archived: boolean }>(
  record: Subject,
): Subject {
  return { ...record, deleted: false, archived: true };
}

/** Turns the deletion of a record that has a balance, and therefore history, into archiving. */
export async function archiveIfReferenced<Subject extends RecordMap[ArchivableType]>(
  writer: StoreWriter,
  record: Subject,
): Promise<Subject> {
  if (!record.deleted) return record;
  const balances = await selectBalances(writer.transaction, writer.storeId, [record.id]);
  return balances.length > 0 ? convertToArchived(record) : record;
}

/** Returns, undeleted and archived, the deleted records whose history arrived in this push. */
export async function restoreReferencedRecords<Type extends ArchivableType>(
  writer: StoreWriter,
  type: Type,
  ledger: Ledger,
): Promise<RecordMap[Type][]> {
  const ids = writer
    .listChangedBalances()
    .flatMap((balance) => (balance.ledger === ledger ? balance.subjectId : []));
  if (ids.length === 0) return [];
  const deletedRecords = await selectRecords(
    writer.transaction,
    writer.storeId,
    type,
    sql`deleted AND ${isAnyOf(RECORD_TABLES[type].table.id, ids)}`,
  );
  return deletedRecords.map(convertToArchived);
}
