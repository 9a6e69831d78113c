import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { Language } from '@/domain/language';
import { createTimestampColumn } from '@/server/database/columns';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  contact: text('contact').notNull().unique(),
  displayName: text('display_name').notNull(),
  passwordHash: text('password_hash').notNull(),
  recoveryCodeHash: text('recovery_code_hash'),
  isTwoFactorEnabled: boolean('is_two_factor_enabled').notNull().default(true),
  createdAt: createTimestampColumn('created_at').notNull(),
});

/** A pending code. For a sign-up it also holds the account that the code creates. */
export const challenges = pgTable(
  'challenges',
  {
    tokenHash: text('token_hash').primaryKey(),
    purpose: text('purpose').$type<'sign_in' | 'sign_up' | 'duplicate_sign_up' | 'reset'>().notNull(),
    contact: text('contact').notNull(),
    scope: text('scope').notNull(),
    language: text('language').$type<Language>().notNull(),
    displayName: text('display_name').notNull(),
    passwordHash: text('password_hash').notNull(),
    codeHash: text('code_hash').notNull(),
    attemptCount: integer('attempt_count').notNull().default(0),
    resendCount: integer('resend_count').notNull().default(0),
    expiresAt: createTimestampColumn('expires_at').notNull(),
  },
  (table) => [index('challenges_by_expiry').on(table.expiresAt)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    deviceName: text('device_name').notNull(),
    lastSeenAt: createTimestampColumn('last_seen_at').notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

/** One row for each token pair that a sign-in or a refresh issued. */
export const tokenPairs = pgTable(
  'token_pairs',
  {
    sessionTokenHash: text('session_token_hash').primaryKey(),
    refreshTokenHash: text('refresh_token_hash').notNull().unique(),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** 0 at sign-in. A refresh issues its parent's generation plus 1. */
    generation: integer('generation').notNull(),
    issuedAt: createTimestampColumn('issued_at').notNull(),
    firstUsedAt: createTimestampColumn('first_used_at'),
    supersededAt: createTimestampColumn('superseded_at'),
  },
  (table) => [index('token_pairs_by_session').on(table.sessionId)],
);

export const knownDevices = pgTable(
  'known_devices',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    keyHash: text('key_hash').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.keyHash] })],
);

export const attemptCounters = pgTable(
  'attempt_counters',
  {
    key: text('key').primaryKey(),
    count: integer('count').notNull(),
    expiresAt: createTimestampColumn('expires_at').notNull(),
  },
  (table) => [index('attempt_counters_by_expiry').on(table.expiresAt)],
);
