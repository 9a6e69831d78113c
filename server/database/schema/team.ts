import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { createRecordColumns, createRecordIndexes, createTimestampColumn } from '@/server/database/columns';

export const memberContacts = pgTable(
  'member_contacts',
  { ...createRecordColumns(), contact: text('contact').notNull() },
  (table) => createRecordIndexes('member_contacts', table),
);

export const invitations = pgTable(
  'invitations',
  {
    ...createRecordColumns(),
    displayName: text('display_name').notNull(),
    contact: text('contact').notNull(),
    roleId: uuid('role_id').notNull(),
    expiresAt: createTimestampColumn('expires_at').notNull(),
  },
  (table) => createRecordIndexes('invitations', table),
);

export const invitationCodes = pgTable(
  'invitation_codes',
  {
    storeId: uuid('store_id').notNull(),
    invitationId: uuid('invitation_id').notNull(),
    codeHash: text('code_hash').notNull().unique(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.invitationId] })],
);
