import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { CountryCode } from '@/domain/countries';
import type { CurrencyCode } from '@/domain/currencies';
import type { Permission, RolePreset } from '@/domain/permissions';
import type { ActivityAction, ActivityDescription } from '@/domain/records/activity';
import type { RecordType } from '@/domain/records/record-types';
import {
  createBigintColumn,
  createDecimalColumn,
  createEditableRecordColumns,
  createRecordColumns,
  createRecordIndexes,
  createTimestampColumn,
} from '@/server/database/columns';
import { sessions } from '@/server/database/schema/accounts';

export const stores = pgTable(
  'stores',
  {
    ...createEditableRecordColumns(),
    name: text('name').notNull(),
    country: text('country').$type<CountryCode>().notNull(),
    currency: text('currency').$type<CurrencyCode>().notNull(),
    vatRatePct: createDecimalColumn('vat_rate_pct').notNull(),
    timeZone: text('time_zone').notNull(),
    phonePrefix: text('phone_prefix').notNull(),
    defaultLowStock: integer('default_low_stock').notNull(),
    loyaltyEarnPer: createBigintColumn('loyalty_earn_per').notNull(),
    loyaltyPointValue: createBigintColumn('loyalty_point_value').notNull(),
    loyaltyMinRedeem: integer('loyalty_min_redeem').notNull(),
    phone: text('phone'),
    address: text('address'),
    taxNumber: text('tax_number'),
    wasRestored: boolean('was_restored').notNull(),
    wallets: json('wallets').$type<string[]>().notNull(),
    receiptFooter: text('receipt_footer'),
  },
  (table) => [
    ...createRecordIndexes('stores', table),
    check('stores_vat_rate_range', sql`${table.vatRatePct} BETWEEN 0 AND 30`),
  ],
);

export const roles = pgTable(
  'roles',
  {
    ...createEditableRecordColumns(),
    name: text('name').notNull(),
    preset: text('preset').$type<RolePreset>(),
    permissions: text('permissions').array().$type<Permission[]>().notNull(),
    maxDiscountPct: createDecimalColumn('max_discount_pct'),
  },
  (table) => createRecordIndexes('roles', table),
);

export const members = pgTable(
  'members',
  {
    ...createEditableRecordColumns(),
    userId: uuid('user_id').notNull(),
    displayName: text('display_name').notNull(),
    roleId: uuid('role_id').notNull(),
    active: boolean('active').notNull(),
  },
  (table) => [
    ...createRecordIndexes('members', table),
    index('members_by_user').on(table.userId),
    foreignKey({ columns: [table.storeId, table.roleId], foreignColumns: [roles.storeId, roles.id] }),
  ],
);

export const activityEntries = pgTable(
  'activity_entries',
  {
    ...createRecordColumns(),
    userId: uuid('user_id').notNull(),
    action: text('action').$type<ActivityAction>().notNull(),
    entityType: text('entity_type').$type<RecordType>().notNull(),
    entityId: uuid('entity_id').notNull(),
    summary: text('summary').notNull(),
    oldValue: createDecimalColumn('old_value'),
    newValue: createDecimalColumn('new_value'),
    note: text('note'),
    details: json('details').$type<ActivityDescription['details']>(),
    at: createTimestampColumn('at').notNull(),
  },
  (table) => createRecordIndexes('activity_entries', table),
);

export const tills = pgTable(
  'tills',
  {
    ...createEditableRecordColumns(),
    name: text('name').notNull(),
    receiptPrefix: text('receipt_prefix').notNull(),
    userId: uuid('user_id').notNull(),
    lastSyncedDay: date('last_synced_day').notNull(),
    retired: boolean('retired').notNull(),
  },
  (table) => [...createRecordIndexes('tills', table), unique().on(table.storeId, table.receiptPrefix)],
);

/** The device that a session syncs a store from. */
export const sessionDevices = pgTable(
  'session_devices',
  {
    storeId: uuid('store_id').notNull(),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    deviceId: uuid('device_id').notNull(),
    pushToken: text('push_token'),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.sessionId] }),
    index('session_devices_by_session').on(table.sessionId),
  ],
);

/** All that is kept of a deleted store, so that its devices can be told. */
export const deletedStores = pgTable('deleted_stores', { storeId: uuid('store_id').primaryKey() });
