import { date, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { CurrencyCode } from '@/domain/currencies';
import type { Payment } from '@/domain/payments';
import type { AccountEntry } from '@/domain/records/account-entry';
import { createBigintColumn, createRecordColumns, createRecordIndexes } from '@/server/database/columns';

export const accountEntries = pgTable(
  'account_entries',
  {
    ...createRecordColumns(),
    customerId: uuid('customer_id').notNull(),
    customerName: text('customer_name').notNull(),
    currency: text('currency').$type<CurrencyCode>().notNull(),
    businessDay: date('business_day').notNull(),
    debtDelta: createBigintColumn('debt_delta').notNull(),
    points: createBigintColumn('points').notNull(),
    payment: json('payment').$type<Payment>(),
    note: text('note'),
  },
  (table) => createRecordIndexes('account_entries', table),
);

export const accountReversals = pgTable(
  'account_reversals',
  {
    ...createRecordColumns(),
    reason: text('reason').notNull(),
    businessDay: date('business_day').notNull(),
    entry: json('entry').$type<AccountEntry>().notNull(),
  },
  (table) => createRecordIndexes('account_reversals', table),
);
