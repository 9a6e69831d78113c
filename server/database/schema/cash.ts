import { date, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { CurrencyCode } from '@/domain/currencies';
import type { CashEntryKind } from '@/domain/records/cash-up';
import type { MoneyFlow } from '@/domain/sync/effects';
import {
  createBigintColumn,
  createRecordColumns,
  createRecordIndexes,
  createTimestampColumn,
} from '@/server/database/columns';

export const cashEntries = pgTable(
  'cash_entries',
  {
    ...createRecordColumns(),
    shiftId: uuid('shift_id').notNull(),
    kind: text('kind').$type<CashEntryKind>().notNull(),
    amount: createBigintColumn('amount').notNull(),
    currency: text('currency').$type<CurrencyCode>().notNull(),
    note: text('note'),
  },
  (table) => createRecordIndexes('cash_entries', table),
);

export const cashUps = pgTable(
  'cash_ups',
  {
    ...createRecordColumns(),
    shiftId: uuid('shift_id').notNull(),
    openedAt: createTimestampColumn('opened_at').notNull(),
    businessDay: date('business_day').notNull(),
    receiptPrefix: text('receipt_prefix').notNull(),
    currency: text('currency').$type<CurrencyCode>().notNull(),
    counted: createBigintColumn('counted').notNull(),
    note: text('note'),
    flows: json('flows').$type<MoneyFlow[]>().notNull(),
  },
  (table) => createRecordIndexes('cash_ups', table),
);
