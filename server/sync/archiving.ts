import type { RecordMap } from '@/domain/records/record-types';
import type { Ledger } from '@/domain/sync/balances';
import { selectBalances } from '@/server/sync/balances';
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
  const keys = writer
    .listChangedBalances()
    .filter((balance) => balance.ledger === ledger)
    .map((balance) => ({ type, id: balance.subjectId }));
  await writer.preloadRecords(keys);
  return keys.flatMap((key) => {
    const record = writer.findRecord(key);
    return record?.deleted ? [convertToArchived(record)] : [];
  });
}
