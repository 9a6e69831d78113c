import { and, sql } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import { ONE_UNIT } from '@/domain/quantity';
import { computeCostValue, type Cost } from '@/domain/records/product-cost';
import { isAnyOf } from '@/lib/database/bulk-write';
import { costEntries } from '@/lib/database/schema/stock';
import type { StoreContext } from '@/services/context';
import { getStore, mayReadGroup } from '@/services/store/workspace';

/** Excludes a cancelled delivery's cost, and the reversal itself. */
export const IS_COST_IN_EFFECT = `NOT EXISTS (
  SELECT 1 FROM cost_entries reversal WHERE reversal.productId = cost_entries.productId
    AND reversal.at = cost_entries.at AND reversal.refId = cost_entries.refId AND reversal.isReversal)`;

export const isCostInEffect = sql.raw(IS_COST_IN_EFFECT);

/** By product id. Empty if the member may not read costs. */
export async function getLatestCosts(
  context: StoreContext,
  productIds: string[],
): Promise<Map<string, Cost>> {
  if (!(await mayReadGroup(context, 'costs'))) return new Map();
  const { productId, amount, qty, currency, at, refId } = costEntries;
  // With max(), SQLite takes the other columns from the row that has the maximum.
  const rows = await context.database.orm
    .select({ productId, amount, qty, currency, position: sql`max(${at} || ${refId})` })
    .from(costEntries)
    .where(and(isAnyOf(productId, productIds), isCostInEffect))
    .groupBy(productId);
  return new Map(rows.map((row) => [row.productId, row]));
}

export async function findCostPrice(context: StoreContext, productId: string): Promise<Money | null> {
  const cost = (await getLatestCosts(context, [productId])).get(productId);
  return cost ? computeCostValue(cost, ONE_UNIT, (await getStore(context)).currency) : null;
}
