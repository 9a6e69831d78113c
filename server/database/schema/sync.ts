import { index, json, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';

import type { RecordType } from '@/domain/records/record-types';
import type { Ledger } from '@/domain/sync/balances';
import type { Acknowledgement } from '@/domain/sync/protocol';
import { createBigintColumn, createTimestampColumn } from '@/server/database/columns';

/** Every write to a store locks its row here, so versions commit in increasing order. */
export const storeCounters = pgTable('store_counters', {
  storeId: uuid('store_id').primaryKey(),
  version: createBigintColumn('version').notNull().default(0),
  /** Of the latest checkpoint. */
  nonce: createBigintColumn('nonce').notNull().default(0),
  /** The latest version of each record type. A pull skips the tables that have nothing new. */
  typeVersions: json('type_versions').$type<Partial<Record<RecordType, number>>>().notNull().default({}),
  /** The latest timestamp that the server issued for the store. */
  lastStampMs: createBigintColumn('last_stamp_ms').notNull().default(0),
});

export const appliedChanges = pgTable(
  'applied_changes',
  {
    storeId: uuid('store_id').notNull(),
    id: uuid('id').notNull(),
    deviceId: uuid('device_id').notNull(),
    version: createBigintColumn('version').notNull(),
    status: smallint('status').$type<Acknowledgement['status']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    index('applied_changes_by_device').on(table.storeId, table.deviceId, table.version),
  ],
);

export const balances = pgTable(
  'balances',
  {
    storeId: uuid('store_id').notNull(),
    subjectId: uuid('subject_id').notNull(),
    ledger: text('ledger').$type<Ledger>().notNull(),
    amount: createBigintColumn('amount').notNull(),
    countedAt: createTimestampColumn('counted_at'),
    version: createBigintColumn('version').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.subjectId, table.ledger] }),
    index('balances_by_version').on(table.storeId, table.version),
  ],
);

export const checkpoints = pgTable(
  'checkpoints',
  {
    storeId: uuid('store_id').notNull(),
    version: createBigintColumn('version').notNull(),
    nonce: createBigintColumn('nonce').notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.version] })],
);
