import { and, between, desc, eq } from 'drizzle-orm';

import type { Money } from '@/domain/money';
import type { DayRange } from '@/domain/periods';
import type { Expense, ExpenseFields } from '@/domain/records/expense';
import { findSpelling } from '@/domain/text';
import { expenses } from '@/lib/database/schema/expenses';
import type { Page } from '@/lib/database/search';
import type { StoreContext } from '@/services/context';
import { commitChanges } from '@/services/records/commit-changes';
import { listMetricSums } from '@/services/reports/figures';
import { assertMayRead, getStore } from '@/services/store/workspace';

const isNotDeleted = eq(expenses.deleted, false);

export async function listExpenses(context: StoreContext, range: DayRange, page: Page): Promise<Expense[]> {
  await assertMayRead(context, 'expenses');
  return context.database.orm
    .select()
    .from(expenses)
    .where(and(isNotDeleted, between(expenses.date, range.firstDay, range.lastDay)))
    .orderBy(desc(expenses.date), desc(expenses.createdAt))
    .limit(page.limit)
    .offset(page.offset);
}

export async function findExpense(context: StoreContext, id: string): Promise<Expense | null> {
  await assertMayRead(context, 'expenses');
  const [expense] = await context.database.orm
    .select()
    .from(expenses)
    .where(and(eq(expenses.id, id), isNotDeleted));
  return expense ?? null;
}

/** Largest first. */
export async function listCategoryTotals(
  context: StoreContext,
  range: DayRange,
): Promise<{ category: string; amount: Money }[]> {
  await assertMayRead(context, 'expenses');
  return (await listMetricSums(context, range))
    .filter(({ metric, amount }) => metric === 'expense' && amount > 0)
    .map(({ dimension, amount }) => ({ category: dimension, amount }))
    .sort((left, right) => right.amount - left.amount);
}

export async function listExpenseCategories(context: StoreContext): Promise<string[]> {
  await assertMayRead(context, 'expenses');
  const rows = await context.database.orm
    .selectDistinct({ category: expenses.category })
    .from(expenses)
    .where(isNotDeleted);
  return rows.map((row) => row.category);
}

export async function createExpense(context: StoreContext, fields: ExpenseFields): Promise<void> {
  const { currency } = await getStore(context);
  const category = findSpelling(fields.category, await listExpenseCategories(context));
  await commitChanges(context, [{ kind: 'create_expense', data: { ...fields, category, currency } }]);
}

export async function updateExpense(
  context: StoreContext,
  id: string,
  changes: Partial<ExpenseFields>,
): Promise<void> {
  const fields = { ...changes };
  if (fields.category) fields.category = findSpelling(fields.category, await listExpenseCategories(context));
  await commitChanges(context, [{ kind: 'update_expense', data: { id, fields } }]);
}

export function deleteExpense(context: StoreContext, id: string): Promise<void> {
  return commitChanges(context, [{ kind: 'delete_expense', data: { id, fields: { deleted: true } } }]);
}
