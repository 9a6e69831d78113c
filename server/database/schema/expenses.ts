import { sql } from 'drizzle-orm';
import { check, date, pgTable, text } from 'drizzle-orm/pg-core';

import type { CurrencyCode } from '@/domain/currencies';
import {
  createBigintColumn,
  createEditableRecordColumns,
  createRecordIndexes,
} from '@/server/database/columns';

export const expenses = pgTable(
  'expenses',
  {
    ...createEditableRecordColumns(),
    category: text('category').notNull(),
    amount: createBigintColumn('amount').notNull(),
    currency: text('currency').$type<CurrencyCode>().notNull(),
    date: date('date').notNull(),
    note: text('note'),
  },
  (table) => [
    ...createRecordIndexes('expenses', table),
    check('expenses_amount_range', sql`${table.amount} > 0`),
  ],
);
