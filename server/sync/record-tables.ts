import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { memoize } from '@/domain/collections';
import type { RecordMap, RecordType } from '@/domain/records/record-types';
import { foldText } from '@/domain/text';
import { defineRowWriter } from '@/server/database/bulk-write';
import type { Queryable } from '@/server/database/connection';
import { definePreparedQuery, matchStoreRows } from '@/server/database/prepared-query';
import { cashEntries, cashUps } from '@/server/database/schema/cash';
import { accountEntries, accountReversals } from '@/server/database/schema/credit';
import { expenses } from '@/server/database/schema/expenses';
import {
  costMirrors,
  deliveries,
  deliveryCancellations,
  movementMirrors,
  suppliers,
} from '@/server/database/schema/purchasing';
import {
  customers,
  refundExcesses,
  saleReturns,
  sales,
  saleVoids,
  setAsideRecords,
} from '@/server/database/schema/sales';
import {
  productCosts,
  products,
  stockAdjustments,
  stockAlerts,
  stockCounts,
} from '@/server/database/schema/stock';
import { activityEntries, members, roles, stores, tills } from '@/server/database/schema/stores';
import { invitations, memberContacts } from '@/server/database/schema/team';

type RecordTable<StoredRecord> = {
  table: PgTable &
    Record<'storeId' | 'id' | 'version' | 'byteCount', PgColumn> & {
      originDeviceId?: PgColumn;
      $inferSelect: StoredRecord;
    };
  deriveColumns?: (record: StoredRecord) => object;
};

export const RECORD_TABLES: { [Type in RecordType]: RecordTable<RecordMap[Type]> } = {
  store: { table: stores },
  role: { table: roles },
  member: { table: members },
  product: { table: products, deriveColumns: (product) => ({ foldedName: foldText(product.name) }) },
  productCost: { table: productCosts },
  stockAdjustment: { table: stockAdjustments },
  customer: { table: customers },
  sale: { table: sales },
  saleVoid: { table: saleVoids },
  setAside: { table: setAsideRecords },
  supplier: { table: suppliers },
  delivery: { table: deliveries },
  deliveryCancellation: { table: deliveryCancellations },
  movementMirror: { table: movementMirrors },
  costMirror: { table: costMirrors },
  stockCount: { table: stockCounts },
  stockAlert: { table: stockAlerts },
  expense: { table: expenses },
  till: { table: tills },
  memberContact: { table: memberContacts },
  invitation: { table: invitations },
  saleReturn: { table: saleReturns },
  refundExcess: { table: refundExcesses },
  accountEntry: { table: accountEntries },
  accountReversal: { table: accountReversals },
  cashEntry: { table: cashEntries },
  cashUp: { table: cashUps },
  activity: { table: activityEntries },
};

const SERVER_ONLY_COLUMNS = ['byteCount', 'foldedName', 'originDeviceId'];

const getTableAccess = memoize((table: RecordTable<unknown>['table']) => {
  const fields = Object.entries(getTableColumns(table)).filter(
    ([name]) => !SERVER_ONLY_COLUMNS.includes(name),
  );
  return {
    fields,
    selectByIds: definePreparedQuery((queryable) =>
      queryable.select(Object.fromEntries(fields)).from(table).where(matchStoreRows(table, table.id)),
    ),
    upsertRows: defineRowWriter(table, [table.storeId, table.id]),
  };
});

export async function selectRecordsByIds<Type extends RecordType>(
  queryable: Queryable,
  storeId: string,
  type: Type,
  ids: string[],
): Promise<RecordMap[Type][]> {
  const rows = await getTableAccess(RECORD_TABLES[type].table).selectByIds(queryable, { storeId, ids });
  return rows as RecordMap[Type][];
}

/** Plain SQL, because Drizzle takes longer to build a wide select and map its rows than PostgreSQL to run it. */
export async function selectRecords<Type extends RecordType>(
  queryable: Queryable,
  storeId: string,
  type: Type,
  condition: SQL | undefined,
): Promise<RecordMap[Type][]> {
  const { table }: Pick<RecordTable<unknown>, 'table'> = RECORD_TABLES[type];
  const { fields } = getTableAccess(table);
  const columnList = sql.raw(fields.map(([name, column]) => `"${column.name}" AS "${name}"`).join());
  const { rows } = await queryable.execute(
    sql`SELECT ${columnList} FROM ${table} WHERE store_id = ${storeId} AND ${condition ?? sql`true`}`,
  );
  for (const row of rows) {
    for (const [name, column] of fields)
      if (row[name] !== null) row[name] = column.mapFromDriverValue(row[name]);
  }
  return rows as RecordMap[Type][];
}

export async function upsertRecords<Type extends RecordType>(
  queryable: Queryable,
  type: Type,
  records: RecordMap[Type][],
): Promise<void> {
  const { table, deriveColumns } = RECORD_TABLES[type];
  const rows = records.map((record) =>
    Object.assign({}, record, deriveColumns?.(record), { byteCount: JSON.stringify(record).length }),
  );
  await getTableAccess(table).upsertRows(queryable, rows);
}
