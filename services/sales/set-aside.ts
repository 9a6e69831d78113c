import { desc, isNull } from 'drizzle-orm';

import { indexById } from '@/domain/collections';
import type { SetAsideDecision, SetAsideRecord } from '@/domain/records/set-aside';
import { setAsideRecords } from '@/lib/database/schema/sales';
import type { Page } from '@/lib/database/search';
import type { StoreContext } from '@/services/context';
import { commitChanges } from '@/services/records/commit-changes';
import { listMembers } from '@/services/store/members';

export type UndecidedRecord = SetAsideRecord & { cashierName: string | null };

const isUndecided = isNull(setAsideRecords.decision);

export async function countUndecidedRecords(context: StoreContext): Promise<number> {
  const rows = await context.database.orm
    .select({ id: setAsideRecords.id })
    .from(setAsideRecords)
    .where(isUndecided);
  return rows.length;
}

export async function listUndecidedRecords(
  context: StoreContext,
  _filter: null,
  page: Page,
): Promise<UndecidedRecord[]> {
  const membersById = indexById(await listMembers(context));
  const rows = await context.database.orm
    .select()
    .from(setAsideRecords)
    .where(isUndecided)
    .orderBy(desc(setAsideRecords.createdAt))
    .limit(page.limit)
    .offset(page.offset);
  return rows.map((row) => ({
    ...row,
    cashierName: membersById.get(row.record.createdBy)?.displayName ?? null,
  }));
}

export function decideRecords(
  context: StoreContext,
  saleIds: string[],
  decision: SetAsideDecision,
): Promise<void> {
  return commitChanges(
    context,
    saleIds.map((id) => ({ kind: 'decide_set_aside', data: { id, fields: { decision } } })),
  );
}
