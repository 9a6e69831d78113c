import { desc, eq, sql, type SQL } from 'drizzle-orm';

import { indexById } from '@/domain/collections';
import { sumValues, type Money } from '@/domain/money';
import type { Quantity } from '@/domain/quantity';
import { computeCostValue } from '@/domain/records/product-cost';
import type { CountLine } from '@/domain/records/stock-count';
import type { Timestamp } from '@/domain/time';
import { stockCounts } from '@/lib/database/schema/stock';
import { FIRST_ROW, type Page } from '@/lib/database/search';
import { runInTransaction, type StoreContext } from '@/services/context';
import { getLatestCosts } from '@/services/products/costs';
import { listProductLabels } from '@/services/products/product-queries';
import { commitDocument } from '@/services/stock/commit-document';
import { discardLineDraft, listDraftLines } from '@/services/stock/draft-lines';
import { listExpectedStock } from '@/services/stock/stock-history';
import { selectMemberName } from '@/services/store/members';
import { getStore, mayReadGroup } from '@/services/store/workspace';

/** `value` is null if the product has no cost or the member may not read costs. */
export type CountDifference = CountLine & { name: string; difference: Quantity; value: Money | null };

export type CountReview = { lines: CountDifference[]; differenceCount: number; totalValue: Money | null };

export type CountSummary = {
  id: string;
  category: string | null;
  validatedAt: Timestamp;
  authorName: string;
  lineCount: number;
};

async function addExpectedStock(
  context: StoreContext,
  lines: Omit<CountLine, 'expected'>[],
): Promise<CountLine[]> {
  const expected = await listExpectedStock(
    context,
    lines.map((line) => ({ productId: line.productId, at: line.countedAt })),
  );
  return lines.map((line, index) => ({ ...line, expected: expected[index] ?? 0 }));
}

async function listOpenCountLines(context: StoreContext): Promise<CountLine[]> {
  const lines = await listDraftLines(context, 'count');
  return addExpectedStock(
    context,
    lines.map(({ productId, qty, enteredAt }) => ({ productId, counted: qty, countedAt: enteredAt })),
  );
}

/** Lists the largest differences first. */
async function reviewLines(context: StoreContext, countLines: CountLine[]): Promise<CountReview> {
  const productIds = countLines.map((line) => line.productId);
  const { currency } = await getStore(context);
  const labels = indexById(await listProductLabels(context, productIds));
  const costs = await getLatestCosts(context, productIds);
  const lines = countLines.map((line) => {
    const difference = line.counted - line.expected;
    const cost = costs.get(line.productId);
    const value = cost ? computeCostValue(cost, difference, currency) : null;
    return { ...line, name: labels.get(line.productId)?.name ?? '', difference, value };
  });
  lines.sort(
    (left, right) =>
      Math.abs(right.value ?? 0) - Math.abs(left.value ?? 0) ||
      Math.abs(right.difference) - Math.abs(left.difference),
  );
  return {
    lines,
    differenceCount: lines.filter((line) => line.difference !== 0).length,
    totalValue: (await mayReadGroup(context, 'costs'))
      ? sumValues(lines.map((line) => line.value ?? 0))
      : null,
  };
}

export async function reviewOpenCount(context: StoreContext): Promise<CountReview> {
  return reviewLines(context, await listOpenCountLines(context));
}

export function validateCount(outerContext: StoreContext, category: string | null): Promise<string> {
  return runInTransaction(outerContext, async (context) => {
    const lines = await listOpenCountLines(context);
    await discardLineDraft(context, 'count');
    return commitDocument(context, lines, (part) => ({
      kind: 'validate_count',
      data: { ...part, category },
    }));
  });
}

function selectSummaries(context: StoreContext, condition: SQL, page: Page): Promise<CountSummary[]> {
  const { id, category, validatedAt, createdBy } = stockCounts;
  const lineCount = sql<number>`(SELECT sum(json_array_length(lines)) FROM stock_counts part WHERE part.documentId = stock_counts.id)`;
  return context.database.orm
    .select({ id, category, validatedAt, authorName: selectMemberName(createdBy), lineCount })
    .from(stockCounts)
    .where(condition)
    .orderBy(desc(validatedAt))
    .limit(page.limit)
    .offset(page.offset);
}

export function listCounts(context: StoreContext, _filter: null, page: Page): Promise<CountSummary[]> {
  return selectSummaries(context, eq(stockCounts.id, stockCounts.documentId), page);
}

/** Takes the id of any part. The differences include the earlier movements that arrived after validation. */
export async function findCount(
  context: StoreContext,
  partId: string,
): Promise<(CountSummary & CountReview) | null> {
  const documentId = sql`(SELECT documentId FROM stock_counts WHERE id = ${partId})`;
  const [summary] = await selectSummaries(context, eq(stockCounts.id, documentId), FIRST_ROW);
  if (!summary) return null;
  const parts = await context.database.orm
    .select()
    .from(stockCounts)
    .where(eq(stockCounts.documentId, summary.id));
  const lines = await addExpectedStock(
    context,
    parts.flatMap((part) => part.lines),
  );
  return { ...summary, ...(await reviewLines(context, lines)) };
}
