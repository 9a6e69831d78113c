import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { OpenShift } from '@/domain/records/cash-up';
import type { ChangeKind } from '@/domain/records/change-kinds';
import type { RecordMap, RecordType } from '@/domain/records/record-types';
import type { Ledger } from '@/domain/sync/balances';
import type { ClockState } from '@/domain/sync/device-clock';
import type { RecordGroup } from '@/domain/sync/record-groups';
import type { RefusalReason } from '@/domain/sync/refusal';
import { createBooleanColumn, createJsonColumn } from '@/lib/database/schema/columns';

/** One row. */
export const deviceState = sqliteTable('device_state', {
  installationKey: text(),
  deviceId: text(),
  receiptPrefix: text(),
  receiptCounter: integer().notNull(),
  /** Added to the device's clock to get the server's time. */
  clockOffsetMs: integer().notNull(),
  lastStampMs: integer().notNull(),
  clockSource: text().$type<ClockState['clockSource']>().notNull(),
  /** One for each route, because a push and a held pull can be answered before and after a restore. */
  pushCheckpoint: text().notNull(),
  pullCheckpoint: text().notNull(),
  /** A reply to a request that was sent before this last rose is dropped. */
  recoveryCount: integer().notNull(),
  shift: text({ mode: 'json' }).$type<OpenShift>(),
  lastSequence: integer().notNull(),
});

/** One row. */
export const pullState = sqliteTable('pull_state', {
  cursor: text().notNull(),
  isCatalogueReady: createBooleanColumn(),
  historyPct: integer().notNull(),
  /** The groups of which a record has been pulled. */
  heldGroups: createJsonColumn<RecordGroup[]>(),
  /** The groups removed since the last pull, which the next pull takes out of the cursor. */
  droppedGroups: createJsonColumn<RecordGroup[]>(),
  /** The server was restored, and the device has not finished pulling afresh. */
  isRecovering: createBooleanColumn(),
  firstSyncedAt: text(),
  lastSyncedAt: text(),
});

export const outbox = sqliteTable('outbox', {
  sequence: integer().primaryKey(),
  id: text().notNull(),
  kind: text().$type<ChangeKind>().notNull(),
  authorId: text().notNull(),
  at: text().notNull(),
  recordType: text().$type<RecordType>().notNull(),
  recordId: text().notNull(),
  referenceId: text(),
  /** Part of a large commit, such as an import. Other changes are sent first. */
  isBulk: createBooleanColumn(),
  state: text().$type<'pending' | 'error' | 'acknowledged'>().notNull(),
  refusalCount: integer().notNull(),
  refusalReason: text().$type<RefusalReason>(),
  /** How often a request that held only this change timed out or got a 5xx. It is then sent after the others. */
  isolatedFailureCount: integer().notNull(),
  acknowledgedVersion: integer(),
  acknowledgedAt: text(),
  data: createJsonColumn<unknown>(),
});

export const balances = sqliteTable('balances', {
  subjectId: text().notNull(),
  ledger: text().$type<Ledger>().notNull(),
  /** What screens show: the server's balance plus `pendingEntries`. */
  amount: integer().notNull(),
  countedAt: text(),
});

/** The balances as last pulled. */
export const serverBalances = sqliteTable('server_balances', {
  subjectId: text().notNull(),
  ledger: text().$type<Ledger>().notNull(),
  amount: integer().notNull(),
  countedAt: text(),
  version: integer().notNull(),
});

/** The ledger entries of this device's changes that `serverBalances` does not include yet. */
export const pendingEntries = sqliteTable('pending_entries', {
  subjectId: text().notNull(),
  ledger: text().$type<Ledger>().notNull(),
  sequence: integer().notNull(),
  at: text().notNull(),
  delta: integer().notNull(),
  counted: integer(),
});

/** Each record that has local edits, as it is without them. */
export const baseRecords = sqliteTable('base_records', {
  type: text().$type<RecordType>().notNull(),
  id: text().notNull(),
  record: createJsonColumn<RecordMap[RecordType]>(),
});
