import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CurrencyCode } from '@/domain/currencies';
import type { Payment } from '@/domain/payments';
import type { AccountEntry } from '@/domain/records/account-entry';
import type { DebtEntry } from '@/domain/sync/effects';
import { createJsonColumn, createRecordColumns } from '@/lib/database/schema/columns';

export const accountEntries = sqliteTable('account_entries', {
  ...createRecordColumns(),
  customerId: text().notNull(),
  customerName: text().notNull(),
  currency: text().$type<CurrencyCode>().notNull(),
  businessDay: text().notNull(),
  debtDelta: integer().notNull(),
  points: integer().notNull(),
  payment: text({ mode: 'json' }).$type<Payment>(),
  note: text(),
});

export const accountReversals = sqliteTable('account_reversals', {
  ...createRecordColumns(),
  reason: text().notNull(),
  businessDay: text().notNull(),
  entry: createJsonColumn<AccountEntry>(),
});

export const debtEntries = sqliteTable('debt_entries', {
  customerId: text().notNull(),
  at: text().notNull(),
  refId: text().notNull(),
  recordType: text().$type<DebtEntry['recordType']>().notNull(),
  delta: integer().notNull(),
});
