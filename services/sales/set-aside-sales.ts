import { desc, isNull } from 'drizzle-orm';

import { indexById } from '@/domain/collections';
import type { SaleDecision, SetAsideSale } from '@/domain/records/set-aside-sale';
import { setAsideSales } from '@/lib/database/schema/sales';
import type { Page } from '@/lib/database/search';
import type { StoreContext } from '@/services/context';
import { commitChanges } from '@/services/records/commit-changes';
import { listMembers } from '@/services/store/members';

export type UndecidedSale = SetAsideSale & { cashierName: string | null };

const isUndecided = isNull(setAsideSales.decision);

export async function countUndecidedSales(context: StoreContext): Promise<number> {
  const rows = await context.database.orm
    .select({ id: setAsideSales.id })
    .from(setAsideSales)
    .where(isUndecided);
  return rows.length;
}

export async function listUndecidedSales(
  context: StoreContext,
  _filter: null,
  page: Page,
): Promise<UndecidedSale[]> {
  const membersById = indexById(await listMembers(context));
  const rows = await context.database.orm
    .select()
    .from(setAsideSales)
    .where(isUndecided)
    .orderBy(desc(setAsideSales.createdAt))
    .limit(page.limit)
    .offset(page.offset);
  return rows.map((row) => ({
    ...row,
    cashierName: membersById.get(row.sale.createdBy)?.displayName ?? null,
  }));
}

export function decideSales(context: StoreContext, saleIds: string[], decision: SaleDecision): Promise<void> {
  return commitChanges(
    context,
    saleIds.map((id) => ({ kind: 'decide_set_aside_sale', data: { id, fields: { decision } } })),
  );
}
