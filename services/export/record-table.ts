import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { ParseKeys, TFunction } from 'i18next';

import { indexById } from '@/domain/collections';
import { shiftDay } from '@/domain/periods';
import type { RecordMap, RecordType } from '@/domain/records/record-types';
import { convertLocalDateTime, type BusinessDay, type Timestamp } from '@/domain/time';
import { RECORD_TABLES } from '@/lib/database/record-tables';
import { products } from '@/lib/database/schema/stock';
import type { Localizer } from '@/lib/format';
import { buildTable, type Cell, type ColumnType, type ReportTable } from '@/lib/reports/report';
import type { StoreContext } from '@/services/context';
import { listMembers } from '@/services/store/members';
import { getStore } from '@/services/store/workspace';

export type RecordColumn<Item> = [
  labelKey: ParseKeys,
  type: ColumnType,
  getCell: (item: Item) => Cell | undefined,
];

/** A plain listing, without totals. */
export function buildRecordTable<Item>(
  t: TFunction,
  titleKey: ParseKeys,
  items: Item[],
  columns: RecordColumn<NoInfer<Item>>[],
): ReportTable {
  const translate = (key: ParseKeys): string => String(t(key));
  return buildTable(
    translate(titleKey),
    items,
    columns.map(([labelKey, type, getCell]) => ({
      label: translate(labelKey),
      type,
      isSummed: false,
      getCell: (item) => getCell(item) ?? null,
    })),
  );
}

/** Reads the records made in one period, and the names that their tables show. */
export type HistorySource = {
  localizer: Localizer;
  listRecords: <Type extends RecordType>(type: Type) => Promise<RecordMap[Type][]>;
  getProductName: (productId: string) => string | undefined;
  timeColumn: RecordColumn<{ createdAt: Timestamp }>;
  authorColumn: RecordColumn<{ createdBy: string }>;
};

/** A null bound leaves that end of the period open. */
export async function createHistorySource(
  context: StoreContext,
  period: { firstDay: BusinessDay | null; lastDay: BusinessDay | null },
  localizer: Localizer,
): Promise<HistorySource> {
  const { orm } = context.database;
  const { timeZone } = await getStore(context);
  const start = period.firstDay ? convertLocalDateTime(`${period.firstDay}T00:00`, timeZone) : '';
  const end = period.lastDay ? convertLocalDateTime(`${shiftDay(period.lastDay, 1)}T00:00`, timeZone) : 'Z';
  const membersById = indexById(await listMembers(context));
  const productsById = indexById(await orm.select({ id: products.id, name: products.name }).from(products));
  return {
    localizer,
    async listRecords<Type extends RecordType>(type: Type) {
      const table: SQLiteTable = RECORD_TABLES[type].table;
      return (await orm
        .select()
        .from(table)
        .where(sql`createdAt >= ${start} AND createdAt < ${end} AND NOT deleted`)
        .orderBy(sql`createdAt`)) as RecordMap[Type][];
    },
    getProductName: (productId) => productsById.get(productId)?.name,
    timeColumn: ['common.date', 'dateTime', (row) => row.createdAt],
    authorColumn: ['activity.person', 'text', (row) => membersById.get(row.createdBy)?.displayName],
  };
}
