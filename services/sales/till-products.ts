import { and, desc, not, sql } from 'drizzle-orm';

import { indexById } from '@/domain/collections';
import { shiftDay } from '@/domain/periods';
import { isAnyOf } from '@/lib/database/bulk-write';
import { getMonthPeriod, productTotals } from '@/lib/database/schema/sales';
import { products } from '@/lib/database/schema/stock';
import type { Page } from '@/lib/database/search';
import type { StoreContext } from '@/services/context';
import {
  matchProductSearch,
  selectProducts,
  type ProductSearch,
  type StockedProduct,
} from '@/services/products/product-queries';
import { getToday } from '@/services/store/store-time';
import { getStore } from '@/services/store/workspace';

const BEST_SELLER_COUNT = 24;
const BEST_SELLER_WINDOW_DAYS = 14;

export type TillSearch = ProductSearch & { bestSellerIds: string[] };

/** The products on the most sales in the months that the last two weeks touch. */
export async function listBestSellerIds(context: StoreContext): Promise<string[]> {
  const today = await getToday(context);
  const periods = [today, shiftDay(today, -BEST_SELLER_WINDOW_DAYS)].map(getMonthPeriod);
  const lineCount = sql`sum(${productTotals.lineCount})`;
  const rows = await context.database.orm
    .select({ productId: productTotals.productId })
    .from(productTotals)
    .where(isAnyOf(productTotals.period, periods))
    .groupBy(productTotals.productId)
    .having(sql`${lineCount} > 0`)
    .orderBy(desc(lineCount), productTotals.productId)
    .limit(BEST_SELLER_COUNT);
  return rows.map((row) => row.productId);
}

/** The matching products of `bestSellerIds` in that order, then the others by name. */
export async function listTillProducts(
  context: StoreContext,
  search: TillSearch,
  page: Page,
): Promise<StockedProduct[]> {
  const store = await getStore(context);
  const isMatch = matchProductSearch(search, store);
  const isBestSeller = isAnyOf(products.id, search.bestSellerIds);
  // The unary + keeps SQLite from scanning the name index instead of looking up the ids.
  const matchesById = indexById(
    await selectProducts(context, and(isBestSeller, sql`+(${isMatch})`), undefined, store),
  );
  const bestSellers = search.bestSellerIds.flatMap((id) => matchesById.get(id) ?? []);

  const leading = bestSellers.slice(page.offset, page.offset + page.limit);
  const otherPage = {
    offset: Math.max(0, page.offset - bestSellers.length),
    limit: page.limit - leading.length,
  };
  return [...leading, ...(await selectProducts(context, and(isMatch, not(isBestSeller)), otherPage, store))];
}
