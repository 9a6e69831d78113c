import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The only table of the device's own database, which is separate from each store's. */
export const settings = sqliteTable('settings', {
  name: text().primaryKey(),
  json: text().notNull(),
});
