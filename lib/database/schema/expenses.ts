import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CurrencyCode } from '@/domain/currencies';
import { createEditableRecordColumns } from '@/lib/database/schema/columns';

export const expenses = sqliteTable('expenses', {
  ...createEditableRecordColumns(),
  category: text().notNull(),
  amount: integer().notNull(),
  currency: text().$type<CurrencyCode>().notNull(),
  date: text().notNull(),
  note: text(),
});
