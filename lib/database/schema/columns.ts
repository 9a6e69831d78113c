import { integer, text } from 'drizzle-orm/sqlite-core';

import type { FieldStamps } from '@/domain/sync/record';

export const createBooleanColumn = () => integer({ mode: 'boolean' }).notNull();

export const createJsonColumn = <Value>() => text({ mode: 'json' }).$type<Value>().notNull();

export const createRecordColumns = () => ({
  id: text().primaryKey(),
  storeId: text().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  createdBy: text().notNull(),
  deleted: createBooleanColumn(),
  version: integer().notNull(),
});

export const createEditableRecordColumns = () => ({
  ...createRecordColumns(),
  fieldStamps: createJsonColumn<FieldStamps>(),
});
