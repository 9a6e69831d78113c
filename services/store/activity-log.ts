import { and, desc, eq } from 'drizzle-orm';

import { createActivity, type ActivityAction, type ActivityDescription } from '@/domain/records/activity';
import type { Timestamp } from '@/domain/time';
import { sales } from '@/lib/database/schema/sales';
import { activityEntries } from '@/lib/database/schema/store';
import type { Page } from '@/lib/database/search';
import type { StoreContext } from '@/services/context';
import { selectMemberName } from '@/services/store/members';
import { assertMayRead } from '@/services/store/workspace';

export type LogEntry = ActivityDescription & { id: string; at: Timestamp; userName: string };

export type LogFilter = { userId: string | null; action: ActivityAction | null };

async function listStoredEntries(
  context: StoreContext,
  { userId, action }: LogFilter,
  limit: number,
): Promise<LogEntry[]> {
  const rows = await context.database.orm
    .select({ entry: activityEntries, userName: selectMemberName(activityEntries.userId) })
    .from(activityEntries)
    .where(
      and(
        userId ? eq(activityEntries.userId, userId) : undefined,
        action ? eq(activityEntries.action, action) : undefined,
      ),
    )
    .orderBy(desc(activityEntries.at))
    .limit(limit);
  return rows.map(({ entry, userName }) => ({ ...entry, userName }));
}

/** A sale is its own entry. */
async function listSaleEntries(
  context: StoreContext,
  { userId, action }: LogFilter,
  limit: number,
): Promise<LogEntry[]> {
  if (action !== null && action !== 'sale_completed') return [];
  const { id, number, total, createdAt, createdBy } = sales;
  const rows = await context.database.orm
    .select({ id, number, total, at: createdAt, userName: selectMemberName(createdBy) })
    .from(sales)
    .where(userId ? eq(createdBy, userId) : undefined)
    .orderBy(desc(sales.businessDay), desc(createdAt))
    .limit(limit);
  return rows.map((sale) => ({
    ...sale,
    ...createActivity(
      'sale_completed',
      { type: 'sale', id: sale.id, summary: sale.number },
      { newValue: sale.total },
    ),
  }));
}

/** Newest first. */
export async function listActivity(
  context: StoreContext,
  filter: LogFilter,
  page: Page,
): Promise<LogEntry[]> {
  await assertMayRead(context, 'team');
  const end = page.offset + page.limit;
  const entries = [
    ...(await listStoredEntries(context, filter, end)),
    ...(await listSaleEntries(context, filter, end)),
  ];
  return entries.sort((left, right) => Date.parse(right.at) - Date.parse(left.at)).slice(page.offset, end);
}
