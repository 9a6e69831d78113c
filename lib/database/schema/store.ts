import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CountryCode } from '@/domain/countries';
import type { CurrencyCode } from '@/domain/currencies';
import type { Permission, RolePreset } from '@/domain/permissions';
import type { ActivityAction, ActivityDescription } from '@/domain/records/activity';
import type { RecordType } from '@/domain/records/record-types';
import {
  createBooleanColumn,
  createEditableRecordColumns,
  createJsonColumn,
  createRecordColumns,
} from '@/lib/database/schema/columns';

export const stores = sqliteTable('stores', {
  ...createEditableRecordColumns(),
  name: text().notNull(),
  country: text().$type<CountryCode>().notNull(),
  currency: text().$type<CurrencyCode>().notNull(),
  vatRatePct: real().notNull(),
  timeZone: text().notNull(),
  phonePrefix: text().notNull(),
  defaultLowStock: integer().notNull(),
  loyaltyEarnPer: integer().notNull(),
  loyaltyPointValue: integer().notNull(),
  loyaltyMinRedeem: integer().notNull(),
  phone: text(),
  address: text(),
  taxNumber: text(),
  wasRestored: createBooleanColumn(),
  wallets: createJsonColumn<string[]>(),
  receiptFooter: text(),
});

export const roles = sqliteTable('roles', {
  ...createEditableRecordColumns(),
  name: text().notNull(),
  preset: text().$type<RolePreset>(),
  permissions: createJsonColumn<Permission[]>(),
  maxDiscountPct: real(),
});

export const members = sqliteTable('members', {
  ...createEditableRecordColumns(),
  userId: text().notNull(),
  displayName: text().notNull(),
  roleId: text().notNull(),
  active: createBooleanColumn(),
});

export const activityEntries = sqliteTable('activity_entries', {
  ...createRecordColumns(),
  userId: text().notNull(),
  action: text().$type<ActivityAction>().notNull(),
  entityType: text().$type<RecordType>().notNull(),
  entityId: text().notNull(),
  summary: text().notNull(),
  oldValue: real(),
  newValue: real(),
  note: text(),
  details: text({ mode: 'json' }).$type<ActivityDescription['details']>(),
  at: text().notNull(),
});

/** Unconfirmed work, such as the cart. It is never synced. */
export const drafts = sqliteTable('drafts', {
  userId: text().notNull(),
  name: text().notNull(),
  content: text({ mode: 'json' }),
});

export const tills = sqliteTable('tills', {
  ...createEditableRecordColumns(),
  name: text().notNull(),
  receiptPrefix: text().notNull(),
  userId: text().notNull(),
  lastSyncedDay: text().notNull(),
  retired: createBooleanColumn(),
});
