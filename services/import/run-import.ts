import { sql, type SQL } from 'drizzle-orm';

import { splitIntoChunks } from '@/domain/collections';
import { ONE_UNIT } from '@/domain/quantity';
import { computeCostValue } from '@/domain/records/product-cost';
import type { ReportProgress } from '@/lib/chunks';
import { generateId } from '@/lib/random';
import { runInTransaction, type StoreContext } from '@/services/context';
import { listAllCustomers } from '@/services/customers/customer-queries';
import { mergeProblems, type ImportPlan, type ImportRows } from '@/services/import/import-plan';
import { planCustomers, type ExistingCustomer } from '@/services/import/plan-customers';
import { planProducts, type ExistingProduct } from '@/services/import/plan-products';
import { getLatestCosts } from '@/services/products/costs';
import { isNotDeleted, selectProducts } from '@/services/products/product-queries';
import { commitChanges } from '@/services/records/commit-changes';
import { assertPermission, getWorkspace } from '@/services/store/workspace';

const CHANGES_PER_STEP = 1000;

async function selectIds(context: StoreContext, query: SQL): Promise<Set<string>> {
  return new Set((await context.database.orm.values<[string]>(query)).flat());
}

export async function listExistingProducts(context: StoreContext): Promise<ExistingProduct[]> {
  const allProducts = await selectProducts(context, isNotDeleted);
  const costs = await getLatestCosts(
    context,
    allProducts.map(({ id }) => id),
  );
  const movedIds = await selectIds(context, sql`SELECT subjectId FROM balances WHERE ledger = 'stock'`);
  return allProducts.map((product) => {
    const cost = costs.get(product.id);
    return {
      ...product,
      costPrice: cost ? computeCostValue(cost, ONE_UNIT, product.priceCurrency) : null,
      hasHistory: movedIds.has(product.id),
    };
  });
}

async function listExistingCustomers(context: StoreContext): Promise<ExistingCustomer[]> {
  const debtorIds = await selectIds(context, sql`SELECT subjectId FROM balances WHERE ledger = 'debt'`);
  const buyerIds = await selectIds(context, sql`SELECT subjectId FROM balances WHERE ledger = 'spent'`);
  return (await listAllCustomers(context)).map((customer) => ({
    ...customer,
    hasDebtHistory: debtorIds.has(customer.id),
    hasPointsHistory: customer.points !== 0 || buyerIds.has(customer.id),
  }));
}

/** Works out what importing `rows` would do. It writes nothing. */
export async function planImport(
  context: StoreContext,
  rows: ImportRows,
  defaultUnit: string,
): Promise<ImportPlan> {
  await assertPermission(context, rows.kind === 'products' ? 'manage_products' : 'manage_customers');
  const { store, role } = await getWorkspace(context);
  const setting = { currency: store.currency, generateRecordId: () => generateId(context) };
  const { results, problems } =
    rows.kind === 'products'
      ? planProducts(rows.results, {
          ...setting,
          defaultUnit,
          existingProducts: await listExistingProducts(context),
        })
      : planCustomers(rows.results, {
          ...setting,
          mayChangeBalances: role.permissions.includes('void_sale'),
          existingCustomers: await listExistingCustomers(context),
        });
  return { results, problems: mergeProblems(rows.problems, problems) };
}

/** Writes all of the import or none. It plans again first, so that records that arrived since the preview are matched. */
export function runImport(
  outerContext: StoreContext,
  rows: ImportRows,
  defaultUnit: string,
  reportProgress: ReportProgress,
): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    const { results } = await planImport(context, rows, defaultUnit);
    const steps = splitIntoChunks(
      results.flatMap(({ drafts }) => drafts),
      CHANGES_PER_STEP,
    );
    for (const [index, drafts] of steps.entries()) {
      await commitChanges(context, drafts);
      await reportProgress((index + 1) / steps.length);
    }
  });
}
