import { groupItems } from '@/domain/collections';
import { computeSoldCost, type ExactCost, type SoldLine } from '@/domain/cost-of-goods';
import type { CurrencyCode } from '@/domain/currencies';
import { sumValues, type Money } from '@/domain/money';
import type { Quantity } from '@/domain/quantity';
import type { CostEntry, DailyTotal, Effects, ProductTotal } from '@/domain/sync/effects';
import type { BusinessDay, Timestamp } from '@/domain/time';
import { accumulateRows } from '@/lib/database/bulk-write';
import type { Database } from '@/lib/database/database';
import { dailyTotals, getDayPeriod, getMonthPeriod, productTotals } from '@/lib/database/schema/sales';
import { IS_COST_IN_EFFECT } from '@/services/products/costs';

export type SaleSpan = { productId: string; firstAt: Timestamp; lastAt: Timestamp };

const SELECT_COST_TIMES = `SELECT at FROM cost_entries WHERE productId = span.key AND ${IS_COST_IN_EFFECT}`;

const COST_TIMELINE_QUERY = `
  SELECT productId, at, refId, amount, qty, currency FROM json_each(?) span CROSS JOIN cost_entries
  WHERE productId = span.key AND ${IS_COST_IN_EFFECT} AND at
    BETWEEN coalesce((${SELECT_COST_TIMES} AND at <= span.value ->> 0 ORDER BY at DESC LIMIT 1), '')
    AND max(span.value ->> 1, (${SELECT_COST_TIMES} ORDER BY at LIMIT 1))
  ORDER BY at, refId`;

/** For each span, the product's costs that apply to a sale within it, oldest first. */
export async function loadCostTimelines(
  database: Database,
  spans: SaleSpan[],
): Promise<Map<string, CostEntry[]>> {
  if (spans.length === 0) return new Map();
  const spansByProduct = Object.fromEntries(
    spans.map((span) => [span.productId, [span.firstAt, span.lastAt]]),
  );
  const rows = (await database.executeStatement(COST_TIMELINE_QUERY, [JSON.stringify(spansByProduct)])) as [
    string,
    Timestamp,
    string,
    Money,
    Quantity,
    CurrencyCode,
  ][];
  const entries = rows.map(([productId, at, refId, amount, qty, currency]) => ({
    productId,
    at,
    refId,
    amount,
    qty,
    currency,
    isReversal: false,
  }));
  return groupItems(entries, (entry) => entry.productId);
}

function listSaleSpans(lines: SoldLine[]): SaleSpan[] {
  return [...groupItems(lines, (line) => line.productId)].map(([productId, productLines]) => {
    const times = productLines.map((line) => line.at).sort();
    return { productId, firstAt: times[0] ?? '', lastAt: times.at(-1) ?? '' };
  });
}

type CostedTotal = Omit<ProductTotal, 'at' | 'currency'> & ExactCost;

/** Groups by one key after the other, which is several times faster than by a key that joins them. */
function groupByKeys<Item>(items: Item[], getKeys: ((item: Item) => string)[]): [Item, ...Item[]][] {
  let groups = [items];
  for (const getKey of getKeys) groups = groups.flatMap((group) => [...groupItems(group, getKey).values()]);
  return groups as [Item, ...Item[]][];
}

function sumByPeriod(
  lines: CostedTotal[],
  getPeriod: (day: BusinessDay) => string,
): (CostedTotal & { period: string })[] {
  return groupByKeys(lines, [(line) => getPeriod(line.businessDay), (line) => line.productId]).map(
    (group) => {
      const { businessDay, productId } = group[0];
      const period = getPeriod(businessDay);
      const sum = {
        period,
        businessDay,
        productId,
        lineCount: 0,
        qty: 0,
        revenue: 0,
        vat: 0,
        cost: 0,
        costFraction: 0,
      };
      for (const line of group) {
        sum.lineCount += line.lineCount;
        sum.qty += line.qty;
        sum.revenue += line.revenue;
        sum.vat += line.vat;
        sum.cost += line.cost;
        sum.costFraction += line.costFraction;
      }
      return sum;
    },
  );
}

function sumDailyTotals(totals: DailyTotal[]): DailyTotal[] {
  const groups = groupByKeys(totals, [
    (total) => total.businessDay,
    (total) => total.metric,
    (total) => total.dimension,
  ]);
  return groups.map((group) => ({ ...group[0], amount: sumValues(group.map((total) => total.amount)) }));
}

/** Summing first spares SQLite one update for each line of a pulled page. */
export async function accumulateTotals(
  database: Database,
  totals: DailyTotal[],
  lines: CostedTotal[],
): Promise<void> {
  const dayRows = sumByPeriod(lines, getDayPeriod);
  const costTotals = dayRows.flatMap(({ businessDay, cost, costFraction }): DailyTotal[] => [
    { businessDay, metric: 'cost', dimension: '', amount: cost },
    { businessDay, metric: 'cost_fraction', dimension: '', amount: costFraction },
  ]);
  await accumulateRows(database, dailyTotals, sumDailyTotals([...totals, ...costTotals]));
  await accumulateRows(database, productTotals, [...dayRows, ...sumByPeriod(dayRows, getMonthPeriod)]);
}

/** Adds the effects' totals, with the cost of each sold line, to the stored ones. */
export async function addTotals(database: Database, effects: Effects): Promise<void> {
  const timelines = await loadCostTimelines(database, listSaleSpans(effects.productTotals));
  const lines = effects.productTotals.map((line) =>
    Object.assign(computeSoldCost(line, timelines.get(line.productId) ?? []), line),
  );
  await accumulateTotals(database, effects.dailyTotals, lines);
}
