import { sql } from 'drizzle-orm';

import { groupItems } from '@/domain/collections';
import { computeSoldCost, type ExactCost, type SoldLine } from '@/domain/cost-of-goods';
import type { CostEntry, DailyTotal, Effects, ProductTotal } from '@/domain/sync/effects';
import type { Timestamp } from '@/domain/time';
import { accumulateRows } from '@/lib/database/bulk-write';
import type { Database } from '@/lib/database/database';
import { dailyTotals, getDayPeriod, getMonthPeriod, productTotals } from '@/lib/database/schema/sales';
import { costEntries } from '@/lib/database/schema/stock';
import { isCostInEffect } from '@/services/products/costs';

export type SaleSpan = { productId: string; firstAt: Timestamp; lastAt: Timestamp };

/** For each span, the product's costs that apply to a sale within it, oldest first. */
export async function loadCostTimelines(
  database: Database,
  spans: SaleSpan[],
): Promise<Map<string, CostEntry[]>> {
  if (spans.length === 0) return new Map();
  const selectTimes = sql`SELECT at FROM cost_entries WHERE productId = span.value ->> 'productId' AND ${isCostInEffect}`;
  const rows = await database.orm
    .select({ entry: costEntries })
    .from(sql`json_each(${JSON.stringify(spans)}) span`)
    .crossJoin(costEntries)
    .where(
      sql`${costEntries.productId} = span.value ->> 'productId' AND ${isCostInEffect} AND ${costEntries.at}
        BETWEEN coalesce((${selectTimes} AND at <= span.value ->> 'firstAt' ORDER BY at DESC LIMIT 1), '')
        AND max(span.value ->> 'lastAt', (${selectTimes} ORDER BY at LIMIT 1))`,
    )
    .orderBy(costEntries.at, costEntries.refId);
  return groupItems(
    rows.map((row) => row.entry),
    (entry) => entry.productId,
  );
}

function listSaleSpans(lines: SoldLine[]): SaleSpan[] {
  return [...groupItems(lines, (line) => line.productId)].map(([productId, productLines]) => {
    const times = productLines.map((line) => line.at).sort();
    return { productId, firstAt: times[0] ?? '', lastAt: times.at(-1) ?? '' };
  });
}

export async function accumulateTotals(
  database: Database,
  totals: DailyTotal[],
  lines: (ProductTotal & ExactCost)[],
): Promise<void> {
  const costTotals = lines.flatMap(({ businessDay, cost, costFraction }): DailyTotal[] => [
    { businessDay, metric: 'cost', dimension: '', amount: cost },
    { businessDay, metric: 'cost_fraction', dimension: '', amount: costFraction },
  ]);
  await accumulateRows(
    database,
    dailyTotals,
    [...totals, ...costTotals],
    ['businessDay', 'metric', 'dimension'],
  );
  const periodRows = [getDayPeriod, getMonthPeriod].flatMap((getPeriod) =>
    lines.map((line) => ({ ...line, period: getPeriod(line.businessDay) })),
  );
  await accumulateRows(database, productTotals, periodRows, ['period', 'productId']);
}

/** Adds the effects' totals, with the cost of each sold line, to the stored ones. */
export async function addTotals(database: Database, effects: Effects): Promise<void> {
  const timelines = await loadCostTimelines(database, listSaleSpans(effects.productTotals));
  const lines = effects.productTotals.map((line) => ({
    ...line,
    ...computeSoldCost(line, timelines.get(line.productId) ?? []),
  }));
  await accumulateTotals(database, effects.dailyTotals, lines);
}
