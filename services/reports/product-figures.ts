import { and, between, eq, max, sql, type SQL } from 'drizzle-orm';
import type { TFunction } from 'i18next';

import { roundCosts } from '@/domain/cost-of-goods';
import { computeMargin } from '@/domain/figures';
import type { Money } from '@/domain/money';
import { listDays, splitByMonth, type DayRange } from '@/domain/periods';
import type { Quantity } from '@/domain/quantity';
import { NO_PRODUCT_ID } from '@/domain/sync/effects';
import { dailyTotals, getDayPeriod, getMonthPeriod } from '@/lib/database/schema/sales';
import type { StoreContext } from '@/services/context';
import { isCostInEffect } from '@/services/products/costs';
import { assertPermission } from '@/services/store/workspace';

const TOP_PRODUCT_COUNT = 5;

export type ProductRanking = 'revenue' | 'qty';

/** `name` is null for a product that never reached the server. */
export type ProductFigures = {
  productId: string;
  name: string | null;
  qty: Quantity;
  revenue: Money;
  vat: Money;
  cost: Money;
  margin: Money;
  hasCost: boolean;
};

/** A month's row stands for its days when `range` covers every day of that month that has sales. */
async function listPeriods(context: StoreContext, range: DayRange): Promise<string[]> {
  const { businessDay, metric } = dailyTotals;
  const lastMonth = range.lastDay.slice(0, 7);
  const [latest] = await context.database.orm
    .select({ day: max(businessDay) })
    .from(dailyTotals)
    .where(and(between(businessDay, range.lastDay, `${lastMonth}-31`), eq(metric, 'revenue')));
  const isLastMonthCut = (latest?.day ?? '') > range.lastDay;
  return splitByMonth(range).flatMap((part) => {
    const isWhole = part.firstDay.endsWith('-01') && !(isLastMonthCut && part.lastDay === range.lastDay);
    return isWhole ? getMonthPeriod(part.firstDay) : listDays(part).map(getDayPeriod);
  });
}

async function selectProductSums(context: StoreContext, range: DayRange): Promise<SQL> {
  await assertPermission(context, 'view_reports');
  const periods = JSON.stringify(await listPeriods(context, range));
  return sql`
    SELECT productId, sum(qty) AS qty, sum(revenue) AS revenue, sum(vat) AS vat, sum(cost) AS cost,
      sum(costFraction) AS costFraction
    FROM product_totals WHERE period IN (SELECT value FROM json_each(${periods}))
    GROUP BY productId HAVING sum(qty) != 0 OR sum(revenue) != 0 OR sum(cost) != 0`;
}

const hasCostEntry = sql`EXISTS (SELECT 1 FROM cost_entries WHERE productId = sums.productId AND ${isCostInEffect})`;

/** Every product sold in `range`, highest first. */
export async function listProductFigures(
  context: StoreContext,
  range: DayRange,
  ranking: ProductRanking = 'revenue',
  limit = -1,
): Promise<ProductFigures[]> {
  const order = sql`${sql.identifier(ranking)} DESC, productId`;
  const rows = await context.database.orm.values<
    [string, string | null, number, number, number, number, number, number]
  >(sql`
    SELECT productId, name, ${hasCostEntry}, qty, revenue, vat, cost, costFraction
    FROM (${await selectProductSums(context, range)} ORDER BY ${order} LIMIT ${limit}) sums
    LEFT JOIN products ON products.id = productId ORDER BY ${order}`);
  const products = rows.map(([productId, name, hasCost, qty, revenue, vat, cost, costFraction]) => ({
    productId,
    name,
    hasCost: hasCost === 1,
    qty,
    revenue,
    vat,
    cost,
    costFraction,
  }));
  const costs = roundCosts(products);
  return products.map((product, index) => {
    const cost = costs[index] ?? 0;
    return { ...product, cost, margin: computeMargin({ ...product, cost }) };
  });
}

export function listTopProducts(
  context: StoreContext,
  range: DayRange,
  ranking: ProductRanking,
): Promise<ProductFigures[]> {
  return listProductFigures(context, range, ranking, TOP_PRODUCT_COUNT);
}

export async function countProductsWithoutCost(context: StoreContext, range: DayRange): Promise<number> {
  const [row] = await context.database.orm.values<[number]>(
    sql`SELECT count(*) FROM (${await selectProductSums(context, range)}) sums WHERE NOT ${hasCostEntry}`,
  );
  return row?.[0] ?? 0;
}

export function getFiguresName({ productId, name }: ProductFigures, t: TFunction): string {
  return name ?? t(productId === NO_PRODUCT_ID ? 'till.freeAmount' : 'reports.unknownProduct');
}
