import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { StoreContext } from '@/services/context';

export type ArchiveCounts = { activeCount: number; archivedCount: number };

export async function countByArchiveState(context: StoreContext, table: SQLiteTable): Promise<ArchiveCounts> {
  const [counts] = await context.database.orm
    .select({
      activeCount: sql<number>`count(*) FILTER (WHERE NOT archived)`,
      archivedCount: sql<number>`count(*) FILTER (WHERE archived)`,
    })
    .from(table)
    .where(sql`deleted = 0`);
  return counts ?? { activeCount: 0, archivedCount: 0 };
}
