import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** These tables are in the device's own database, which is separate from each store's. */
export const settings = sqliteTable('settings', {
  name: text().primaryKey(),
  json: text().notNull(),
});

/** One row. */
export const appActivity = sqliteTable('app_activity', { lastActiveMs: integer().notNull() });
