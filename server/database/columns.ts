import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  json,
  numeric,
  primaryKey,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';

import type { FieldStamps } from '@/domain/sync/record';
import type { Timestamp } from '@/domain/time';

export const createTimestampColumn = customType<{ data: Timestamp; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const createBigintColumn = (name: string) => bigint(name, { mode: 'number' });

export const createDecimalColumn = (name: string) => numeric(name, { mode: 'number' });

export const createRecordColumns = () => ({
  storeId: uuid('store_id').notNull(),
  id: uuid('id').notNull(),
  createdAt: createTimestampColumn('created_at').notNull(),
  updatedAt: createTimestampColumn('updated_at').notNull(),
  createdBy: uuid('created_by').notNull(),
  deleted: boolean('deleted').notNull(),
  version: createBigintColumn('version').notNull(),
  /** The length of the record's JSON. It bounds the size of a pull page. */
  byteCount: integer('byte_count').notNull(),
});

export const createEditableRecordColumns = () => ({
  ...createRecordColumns(),
  fieldStamps: json('field_stamps').$type<FieldStamps>().notNull(),
});

export function createRecordIndexes(
  tableName: string,
  table: Record<'storeId' | 'id' | 'version', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.storeId, table.id] }),
    index(`${tableName}_by_version`).on(table.storeId, table.version),
  ];
}
