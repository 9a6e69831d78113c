import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CurrencyCode } from '@/domain/currencies';
import type { CashEntryKind } from '@/domain/records/cash-up';
import type { MoneyFlow } from '@/domain/sync/effects';
import { createJsonColumn, createRecordColumns } from '@/lib/database/schema/columns';

export const cashEntries = sqliteTable('cash_entries', {
  ...createRecordColumns(),
  shiftId: text().notNull(),
  kind: text().$type<CashEntryKind>().notNull(),
  amount: integer().notNull(),
  currency: text().$type<CurrencyCode>().notNull(),
  note: text(),
});

export const cashUps = sqliteTable('cash_ups', {
  ...createRecordColumns(),
  shiftId: text().notNull(),
  openedAt: text().notNull(),
  businessDay: text().notNull(),
  receiptPrefix: text().notNull(),
  currency: text().$type<CurrencyCode>().notNull(),
  counted: integer().notNull(),
  note: text(),
  flows: createJsonColumn<MoneyFlow[]>(),
});
