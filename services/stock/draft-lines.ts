import { and, count, eq, sql, type SQL } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import type { PackUnit } from '@/domain/packs';
import type { Quantity } from '@/domain/quantity';
import { computeLineCost } from '@/domain/records/delivery';
import type { Cost } from '@/domain/records/product-cost';
import { isAnyOf, upsertRows } from '@/lib/database/bulk-write';
import { draftLines, products } from '@/lib/database/schema/stock';
import { matchSearchText, type Page } from '@/lib/database/search';
import { runInTransaction, type StoreContext } from '@/services/context';
import { deleteDraft } from '@/services/drafts';
import { getLatestCosts } from '@/services/products/costs';
import {
  isStocked,
  listProductsByIds,
  matchProductSearch,
  selectProducts,
  type StockedProduct,
} from '@/services/products/product-queries';
import { issueTimestamp } from '@/services/store/store-time';
import { getStore } from '@/services/store/workspace';

export type DraftLine = typeof draftLines.$inferSelect;

export type LineDraftName = DraftLine['draftName'];

export type DraftProduct = StockedProduct & { line: DraftLine | null };

export type DraftProductDetail = DraftProduct & { cost: Cost | null };

export type DraftScope = 'all' | 'entered' | 'missing';

export type DraftSearch = {
  draftName: LineDraftName;
  scope: DraftScope;
  search: string;
  category: string | null;
};

function matchDraft(context: StoreContext, draftName: LineDraftName): SQL | undefined {
  return and(eq(draftLines.userId, context.userId), eq(draftLines.draftName, draftName));
}

/** In the order of entry. */
export function listDraftLines(
  context: StoreContext,
  draftName: LineDraftName,
  productIds?: string[],
): Promise<DraftLine[]> {
  const condition = and(
    matchDraft(context, draftName),
    productIds && isAnyOf(draftLines.productId, productIds),
  );
  return context.database.orm.select().from(draftLines).where(condition).orderBy(draftLines.enteredAt);
}

export async function listDraftProducts(
  context: StoreContext,
  search: DraftSearch,
  page: Page,
): Promise<DraftProduct[]> {
  const isEntered = sql`${products.id} IN (SELECT productId FROM draft_lines WHERE ${matchDraft(context, search.draftName)})`;
  const isMatch = and(matchProductSearch(search, await getStore(context)), isStocked);
  const conditions = {
    all: isMatch,
    entered: and(isEntered, matchSearchText(products.searchText, search.search)),
    missing: and(isMatch, sql`NOT ${isEntered}`),
  };
  const matches = await selectProducts(context, conditions[search.scope], page);
  const lines = await listDraftLines(
    context,
    search.draftName,
    matches.map((product) => product.id),
  );
  return matches.map((product) => ({
    ...product,
    line: lines.find((line) => line.productId === product.id) ?? null,
  }));
}

export async function findDraftProduct(
  context: StoreContext,
  draftName: LineDraftName,
  productId: string,
): Promise<DraftProductDetail | null> {
  const [product] = await listProductsByIds(context, [productId]);
  const [line = null] = await listDraftLines(context, draftName, [productId]);
  return product
    ? { ...product, line, cost: (await getLatestCosts(context, [productId])).get(productId) ?? null }
    : null;
}

export async function summarizeDraft(
  context: StoreContext,
  draftName: LineDraftName,
): Promise<{ lineCount: number; total: Money }> {
  const [summary] = await context.database.orm
    .select({ lineCount: count(), total: sql<number>`coalesce(sum(${draftLines.lineCost}), 0)` })
    .from(draftLines)
    .where(matchDraft(context, draftName));
  return summary ?? { lineCount: 0, total: 0 };
}

/** Stamps the lines now. For a count, that is the moment at which they are true. */
export function saveDraftLines(
  outerContext: StoreContext,
  draftName: LineDraftName,
  lines: { productId: string; qty: Quantity; unitCost?: Money; pack?: PackUnit }[],
): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    const shared = { userId: context.userId, draftName, enteredAt: await issueTimestamp(context) };
    const rows = lines.map(({ productId, qty, unitCost = 0, pack = null }) => ({
      ...shared,
      pack,
      productId,
      qty,
      unitCost,
      lineCost: computeLineCost({ qty, unitCost }),
    }));
    await upsertRows(context.database, draftLines, rows);
  });
}

/** Puts a removed line back with its original stamp. */
export function restoreDraftLine(context: StoreContext, line: DraftLine): Promise<void> {
  return upsertRows(context.database, draftLines, [line]);
}

export async function deleteDraftLine(
  context: StoreContext,
  { draftName, productId }: DraftLine,
): Promise<void> {
  await context.database.orm
    .delete(draftLines)
    .where(and(matchDraft(context, draftName), eq(draftLines.productId, productId)));
}

export function discardLineDraft(outerContext: StoreContext, draftName: LineDraftName): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    await context.database.orm.delete(draftLines).where(matchDraft(context, draftName));
    await deleteDraft(context, draftName);
  });
}
