import { and, eq, gte, sql } from 'drizzle-orm';

import type { Quantity } from '@/domain/quantity';
import { formatTimestamp, type Timestamp } from '@/domain/time';
import { isAnyOf } from '@/lib/database/bulk-write';
import { matchMovements } from '@/lib/database/movement-rows';
import { balances } from '@/lib/database/schema/sync';
import type { StoreContext } from '@/services/context';
import { listProductsByIds, type StockedProduct } from '@/services/products/product-queries';

type Moment = { productId: string; at: Timestamp };

/** The stock after the movements up to `movedUntil` and the counts before `at`, for each moment in order. */
async function selectPastStock(
  context: StoreContext,
  moments: (Moment & { movedUntil: Timestamp })[],
): Promise<Quantity[]> {
  // Going back from the current stock reads only recent movements, but cannot pass a count.
  const rows = await context.database.orm.values<[Quantity]>(sql`
    WITH moments AS MATERIALIZED (
      SELECT key, value ->> 'productId' AS productId, value ->> 'at' AS at, value ->> 'movedUntil' AS movedUntil
      FROM json_each(${JSON.stringify(moments)}) ORDER BY productId)
    SELECT iif(coalesce(balances.countedAt, '') < moments.at,
      coalesce(balances.amount, 0) - (
        SELECT coalesce(sum(delta), 0) FROM stock_movements
        WHERE ${matchMovements(sql`moments.productId`, sql`movedUntil`)} AND at != movedUntil),
      coalesce(earlier.counted, 0) + (
        SELECT coalesce(sum(delta), 0) FROM stock_movements
        WHERE ${matchMovements(sql`moments.productId`, sql`coalesce(earlier.at, '')`, sql`movedUntil`)}
          AND at IS NOT earlier.at))
    FROM moments
    LEFT JOIN balances ON balances.subjectId = moments.productId AND balances.ledger = 'stock'
    LEFT JOIN stock_movements earlier INDEXED BY stock_movements_by_count
      ON earlier.productId = moments.productId AND earlier.counted IS NOT NULL AND (earlier.at, earlier.refId) = (
      SELECT at, refId FROM stock_movements INDEXED BY stock_movements_by_count
      WHERE productId = moments.productId AND counted IS NOT NULL AND at < moments.at
      ORDER BY at DESC, refId DESC LIMIT 1)
    ORDER BY moments.key`);
  return rows.map(([stockQty]) => stockQty);
}

/** The stock that a count at each moment replaces. A movement stamped at the same time comes before the count. */
export function listExpectedStock(context: StoreContext, moments: Moment[]): Promise<Quantity[]> {
  return selectPastStock(
    context,
    moments.map(({ productId, at }) => ({ productId, at, movedUntil: at })),
  );
}

/** The stock before anything stamped at `at`. */
export function listStockBefore(
  context: StoreContext,
  productIds: string[],
  at: Timestamp,
): Promise<Quantity[]> {
  const movedUntil = formatTimestamp(Date.parse(at) - 1);
  return selectPastStock(
    context,
    productIds.map((productId) => ({ productId, at, movedUntil })),
  );
}

export async function listProductsCountedSince(
  context: StoreContext,
  productIds: string[],
  at: Timestamp,
): Promise<StockedProduct[]> {
  const rows = await context.database.orm
    .select({ productId: balances.subjectId })
    .from(balances)
    .where(
      and(isAnyOf(balances.subjectId, productIds), eq(balances.ledger, 'stock'), gte(balances.countedAt, at)),
    );
  return listProductsByIds(
    context,
    rows.map((row) => row.productId),
  );
}
