import { sql } from 'drizzle-orm';

import { computeSoldCost, type SoldLine } from '@/domain/cost-of-goods';
import type { CostEntry } from '@/domain/sync/effects';
import type { Timestamp } from '@/domain/time';
import type { Database } from '@/lib/database/database';
import { isCostInEffect } from '@/services/products/costs';
import { accumulateTotals, loadCostTimelines, type SaleSpan } from '@/services/records/totals';

/** A cost reaches the movements after it, and the earlier ones too if it is the product's first. */
async function listAffectedSpans(database: Database, costs: CostEntry[]): Promise<SaleSpan[]> {
  const rows = await database.orm.values<[string, Timestamp, Timestamp]>(sql`
    SELECT * FROM (
      SELECT productId,
        iif(EXISTS (
          SELECT 1 FROM cost_entries WHERE productId = changed.productId AND at < changed.at AND ${isCostInEffect}
        ), at, '') AS firstAt,
        (SELECT max(at) FROM stock_movements WHERE productId = changed.productId) AS lastAt
      FROM (
        SELECT value ->> 'productId' AS productId, min(value ->> 'at') AS at
        FROM json_each(${JSON.stringify(costs)}) GROUP BY 1) changed
    ) WHERE lastAt >= firstAt`);
  return rows.map(([productId, firstAt, lastAt]) => ({ productId, firstAt, lastAt }));
}

/** Goods returned to stock are negative lines, valued at the time of their sale. */
async function listSoldLines(
  database: Database,
  { productId, firstAt, lastAt }: SaleSpan,
): Promise<SoldLine[]> {
  const rows = await database.orm.values<[Timestamp, number, string, SoldLine['currency']]>(sql`
    SELECT sales.createdAt, -delta, coalesce(sale_returns.businessDay, sales.businessDay), sales.currency
    FROM stock_movements
    LEFT JOIN sale_returns ON reason = 'return' AND sale_returns.id = refId
    JOIN sales ON sales.id = coalesce(sale_returns.saleId, refId)
    WHERE productId = ${productId} AND at BETWEEN ${firstAt} AND ${lastAt} AND reason IN ('sale', 'return')
      AND sales.createdAt >= ${firstAt} AND NOT EXISTS (SELECT 1 FROM sale_voids WHERE sale_voids.id = sales.id)`);
  return rows.map(([at, qty, businessDay, currency]) => ({ productId, at, qty, businessDay, currency }));
}

/** Equal for two timelines that give every sale the same cost. */
function describeCostSteps(timeline: CostEntry[]): string {
  const prices = timeline.map(({ amount, qty, currency }) => `${amount} ${currency} per ${qty}`);
  const steps = timeline.flatMap(({ at }, index) =>
    index > 0 && prices[index] !== prices[index - 1] ? `${at} ${prices[index]}` : [],
  );
  return [prices[0], ...steps].join();
}

/** Runs `writeCosts`, which stores or deletes `costs`, and corrects the cost of the sales that this affects. */
export async function revalueSales(
  database: Database,
  costs: CostEntry[],
  writeCosts: () => Promise<void>,
): Promise<void> {
  if (costs.length === 0) return;
  const spans = await listAffectedSpans(database, costs);
  const oldTimelines = await loadCostTimelines(database, spans);
  await writeCosts();
  const newTimelines = await loadCostTimelines(database, spans);

  for (const span of spans) {
    const oldTimeline = oldTimelines.get(span.productId) ?? [];
    const newTimeline = newTimelines.get(span.productId) ?? [];
    if (describeCostSteps(oldTimeline) === describeCostSteps(newTimeline)) continue;
    const corrections = (await listSoldLines(database, span)).flatMap((line) =>
      [computeSoldCost({ ...line, qty: -line.qty }, oldTimeline), computeSoldCost(line, newTimeline)].map(
        (cost) => ({
          ...line,
          ...cost,
          lineCount: 0,
          qty: 0,
          revenue: 0,
          vat: 0,
        }),
      ),
    );
    await accumulateTotals(database, [], corrections);
  }
}
