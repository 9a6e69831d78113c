import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { memoize } from '@/domain/collections';
import { parseReceiptNumber } from '@/domain/receipt-number';
import type { RecordMap, RecordType } from '@/domain/records/record-types';
import { foldText } from '@/domain/text';
import { IN_JSON_ARRAY, upsertRows } from '@/lib/database/bulk-write';
import type { Database } from '@/lib/database/database';
import { stockAlerts } from '@/lib/database/schema/alerts';
import { cashEntries, cashUps } from '@/lib/database/schema/cash';
import { accountEntries, accountReversals } from '@/lib/database/schema/credit';
import { expenses } from '@/lib/database/schema/expenses';
import {
  costMirrors,
  deliveries,
  deliveryCancellations,
  movementMirrors,
  suppliers,
} from '@/lib/database/schema/purchasing';
import {
  customers,
  refundExcesses,
  saleReturns,
  sales,
  saleVoids,
  setAsideRecords,
} from '@/lib/database/schema/sales';
import { productCosts, products, stockAdjustments, stockCounts } from '@/lib/database/schema/stock';
import { activityEntries, members, roles, stores, tills } from '@/lib/database/schema/store';
import { invitations, memberContacts } from '@/lib/database/schema/team';
import { buildSearchText } from '@/lib/database/search';
import { listColumns, selectRows } from '@/lib/database/table-access';

const DERIVED_COLUMNS = ['foldedName', 'searchText', 'receiptCounter'] as const;

type RecordTable<StoredRecord> = {
  table: SQLiteTable & { id: SQLiteColumn; $inferSelect: StoredRecord };
  deriveColumns?: (record: StoredRecord) => Partial<Record<(typeof DERIVED_COLUMNS)[number], unknown>>;
};

export const RECORD_TABLES: { [Type in RecordType]: RecordTable<RecordMap[Type]> } = {
  store: { table: stores },
  role: { table: roles },
  member: { table: members },
  product: {
    table: products,
    deriveColumns: ({ name, sku, barcode, packs }) => ({
      foldedName: foldText(name),
      searchText: buildSearchText([name, sku, barcode, ...packs.map((pack) => pack.barcode)]),
    }),
  },
  productCost: { table: productCosts },
  stockAdjustment: { table: stockAdjustments },
  customer: {
    table: customers,
    deriveColumns: ({ name, phone }) => ({ searchText: buildSearchText([name, phone]) }),
  },
  sale: {
    table: sales,
    deriveColumns: (sale) => ({ receiptCounter: parseReceiptNumber(sale.number).counter }),
  },
  saleVoid: { table: saleVoids },
  setAside: { table: setAsideRecords },
  supplier: {
    table: suppliers,
    deriveColumns: ({ name, contact }) => ({ searchText: buildSearchText([name, contact]) }),
  },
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

const listRecordColumns = memoize((table: SQLiteTable) =>
  listColumns(table).filter(([name]) => !DERIVED_COLUMNS.some((derived) => derived === name)),
);

export async function selectRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  ids: string[],
): Promise<RecordMap[Type][]> {
  const { table }: Pick<RecordTable<unknown>, 'table'> = RECORD_TABLES[type];
  const columns = listRecordColumns(table);
  const rows = await (ids.length === 1
    ? selectRows(database, table, 'WHERE id = ?', ids, columns)
    : selectRows(database, table, `WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(ids)], columns));
  return rows as RecordMap[Type][];
}

export function upsertRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  records: RecordMap[Type][],
): Promise<void> {
  const { table, deriveColumns } = RECORD_TABLES[type];
  const rows = records.map((record) => Object.assign({}, record, deriveColumns?.(record)));
  return upsertRows(database, table, rows);
}
