import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createRecordColumns } from '@/lib/database/schema/columns';

export const memberContacts = sqliteTable('member_contacts', {
  ...createRecordColumns(),
  contact: text().notNull(),
});

export const invitations = sqliteTable('invitations', {
  ...createRecordColumns(),
  displayName: text().notNull(),
  contact: text().notNull(),
  roleId: text().notNull(),
  expiresAt: text().notNull(),
});
