import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createBooleanColumn, createRecordColumns } from '@/lib/database/schema/columns';

export const stockAlerts = sqliteTable('stock_alerts', {
  ...createRecordColumns(),
  productId: text().notNull(),
  stockQty: integer().notNull(),
  threshold: integer().notNull(),
  isOpen: createBooleanColumn(),
});

/** This device's view of a product's alert. It overrides the server's until the product's movements have synced. */
export const localAlerts = sqliteTable('local_alerts', {
  productId: text().primaryKey(),
  at: text().notNull(),
  isOpen: createBooleanColumn(),
  isAnnounced: createBooleanColumn(),
});

/** The server's alerts that the user has been told of, by push or by pull. */
export const announcedAlerts = sqliteTable('announced_alerts', { id: text().primaryKey() });
