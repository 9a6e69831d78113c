import { getTableName, sql, type Column, type SQL } from 'drizzle-orm';

import type { Member } from '@/domain/records/team';
import { members } from '@/lib/database/schema/store';
import type { StoreContext } from '@/services/context';

export function listMembers(context: StoreContext): Promise<Member[]> {
  return context.database.orm.select().from(members).orderBy(members.displayName);
}

/** The display name of the member whose user id is in `column`, or an empty string. */
export function selectMemberName(column: Column): SQL<string> {
  const userId = sql.raw(`${getTableName(column.table)}.${column.name}`);
  return sql`coalesce((SELECT displayName FROM members WHERE members.id = ${userId}), '')`;
}
