import { sumValues } from '@/domain/money';
import { ALL_ROWS } from '@/lib/database/search';
import { buildTable, type ReportContent } from '@/lib/reports/report';
import type { StoreContext } from '@/services/context';
import { listCategoryTotals, listExpenses } from '@/services/expenses/expenses';
import type { ReportRequest } from '@/services/reports/reports';

export async function buildExpenseReport(
  context: StoreContext,
  { range, localizer: { t } }: ReportRequest,
): Promise<ReportContent> {
  const categories = await listCategoryTotals(context, range);
  const expenses = (await listExpenses(context, range, ALL_ROWS)).reverse();
  return {
    highlights: [
      {
        label: t('figures.expenses'),
        type: 'money',
        hue: 'orange',
        value: sumValues(categories.map((row) => row.amount)),
      },
    ],
    notes: [],
    tables: [
      buildTable(t('reports.byCategory'), categories, [
        { label: t('products.category'), type: 'text', getCell: (row) => row.category },
        { label: t('common.amount'), type: 'money', getCell: (row) => row.amount },
      ]),
      buildTable(t('reports.eachExpense'), expenses, [
        { label: t('common.date'), type: 'day', getCell: (expense) => expense.date },
        { label: t('common.amount'), type: 'money', getCell: (expense) => expense.amount },
        { label: t('products.category'), type: 'text', getCell: (expense) => expense.category },
        { label: t('common.note'), type: 'text', getCell: (expense) => expense.note },
      ]),
    ],
  };
}
