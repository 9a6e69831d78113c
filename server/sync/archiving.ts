import { and } from 'drizzle-orm';

import type { RecordMap } from '@/domain/records/record-types';
import type { Ledger } from '@/domain/sync/balances';
import { requireRecord } from '@/domain/sync/change-definition';
import { definePreparedQuery, matchStoreRows, type PreparedQuery } from '@/server/database/prepared-query';
import { customers } from '@/server/database/schema/sales';
import { products } from '@/server/database/schema/stock';
import { selectBalances } from '@/server/sync/balances';
import type { StoreWriter } from '@/server/sync/store-writer';

type ArchivableType = 'product' | 'customer';

function defineDeletedIdQuery(table: typeof products | typeof customers): PreparedQuery<{ id: string }[]> {
  return definePreparedQuery((queryable) =>
    queryable
      .select({ id: table.id })
      .from(table)
      .where(and(table.deleted, matchStoreRows(table, table.id))),
  );
}

const DELETED_ID_QUERIES = {
  product: defineDeletedIdQuery(products),
  customer: defineDeletedIdQuery(customers),
};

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
  const balances = await selectBalances(writer.transaction, { storeId: writer.storeId, ids: [record.id] });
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
  const rows = await DELETED_ID_QUERIES[type](writer.transaction, { storeId: writer.storeId, ids });
  const keys = rows.map(({ id }) => ({ type, id }));
  await writer.preloadRecords(keys);
  return keys.map((key) => convertToArchived(requireRecord(writer, key)));
}
