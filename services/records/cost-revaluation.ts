import { sql } from 'drizzle-orm';

import { groupItems } from '@/domain/collections';
import { computeSoldCost, type SoldLine } from '@/domain/cost-of-goods';
import { deriveEffects } from '@/domain/records/record-types';
import type { CostEntry } from '@/domain/sync/effects';
import { END_OF_TIME, type Timestamp } from '@/domain/time';
import type { Database } from '@/lib/database/database';
import { matchMovements } from '@/lib/database/movement-rows';
import { saleReturns, saleVoids } from '@/lib/database/schema/sales';
import { isCostInEffect } from '@/services/products/costs';
import { accumulateTotals, loadCostTimelines, type SaleSpan } from '@/services/records/totals';

/** A cost reaches the sales after it, and the earlier ones too if it is the product's first. */
async function listAffectedSpans(
  database: Database,
  costs: CostEntry[],
): Promise<(SaleSpan & { hasMovements: boolean })[]> {
  const rows = await database.orm.values<[string, Timestamp, number]>(sql`
    SELECT *, EXISTS (
      SELECT 1 FROM stock_movements WHERE ${matchMovements(sql`span.productId`, sql`firstAt`)} AND reason = 'sale')
    FROM (
      SELECT productId,
        iif(EXISTS (
          SELECT 1 FROM cost_entries WHERE productId = changed.productId AND at < changed.at AND ${isCostInEffect}
        ), at, '') AS firstAt
      FROM (
        SELECT value ->> 'productId' AS productId, min(value ->> 'at') AS at
        FROM json_each(${JSON.stringify(costs)}) GROUP BY 1) changed
    ) span`);
  return rows.map(([productId, firstAt, hasMovements]) => ({
    productId,
    firstAt,
    lastAt: END_OF_TIME,
    hasMovements: hasMovements === 1,
  }));
}

async function listSoldLines(database: Database, { productId, firstAt }: SaleSpan): Promise<SoldLine[]> {
  const rows = await database.orm.values<[Timestamp, number, string, SoldLine['currency']]>(sql`
    SELECT at, -delta, businessDay, currency FROM stock_movements JOIN sales ON sales.id = refId
    WHERE ${matchMovements(productId, firstAt)} AND reason = 'sale'`);
  return rows.map(([at, qty, businessDay, currency]) => ({ productId, at, qty, businessDay, currency }));
}

/** What voids and returns have added to the totals, by product. Each line is valued at the time of its sale. */
async function listReversedLines(database: Database, spans: SaleSpan[]): Promise<Map<string, SoldLine[]>> {
  const isInSpans = sql`sale ->> 'createdAt' >= ${spans.map(({ firstAt }) => firstAt).sort()[0]}`;
  const lines = [
    ...deriveEffects('saleVoid', await database.orm.select().from(saleVoids).where(isInSpans)).productTotals,
    ...deriveEffects('saleReturn', await database.orm.select().from(saleReturns).where(isInSpans))
      .productTotals,
  ];
  return groupItems(lines, (line) => line.productId);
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
  const allSpans = await listAffectedSpans(database, costs);
  const reversedLines = await listReversedLines(database, allSpans);
  const spans = allSpans.filter((span) => span.hasMovements || reversedLines.has(span.productId));
  const oldTimelines = await loadCostTimelines(database, spans);
  await writeCosts();
  const newTimelines = await loadCostTimelines(database, spans);

  for (const span of spans) {
    const oldTimeline = oldTimelines.get(span.productId) ?? [];
    const newTimeline = newTimelines.get(span.productId) ?? [];
    if (describeCostSteps(oldTimeline) === describeCostSteps(newTimeline)) continue;
    const lines = [
      ...(await listSoldLines(database, span)),
      ...(reversedLines.get(span.productId) ?? []).filter(({ at }) => at >= span.firstAt),
    ];
    const corrections = lines.flatMap((line) =>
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
