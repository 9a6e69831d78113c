import { sumValues } from '@/domain/money';
import { describeMeans } from '@/lib/payment-names';
import { buildTable, omitEmptyTables, type ReportContent, type ReportTable } from '@/lib/reports/report';
import type { StoreContext } from '@/services/context';
import { getCreditBook } from '@/services/credit/debtors';
import { listAccountEntries, type AccountEntryDetail } from '@/services/credit/statement';
import type { ReportRequest } from '@/services/reports/reports';

export async function buildCreditReport(
  context: StoreContext,
  { range, localizer: { t } }: ReportRequest,
): Promise<ReportContent> {
  const book = await getCreditBook(context);
  const entries = (await listAccountEntries(context, range)).filter(
    (entry) => entry.reversalReason === null && entry.debtDelta !== 0,
  );
  const repayments = entries.filter((entry) => entry.payment);
  const buildEntryTable = (title: string, rows: AccountEntryDetail[]): ReportTable =>
    buildTable(title, rows, [
      { label: t('customers.customer'), type: 'text', getCell: (entry) => entry.customerName },
      {
        label: t('common.amount'),
        type: 'money',
        getCell: (entry) => entry.payment?.amount ?? entry.debtDelta,
      },
      { label: t('common.date'), type: 'dateTime', getCell: (entry) => entry.createdAt },
      { label: t('sales.cashier'), type: 'text', getCell: (entry) => entry.authorName },
      {
        label: t('products.details'),
        type: 'text',
        getCell: (entry) => (entry.payment ? describeMeans(entry.payment, t) : entry.note),
      },
    ]);
  return {
    highlights: [
      { label: t('credit.totalOwed'), type: 'money', hue: 'orange', value: book.total },
      {
        label: t('cash.sources.repayment'),
        type: 'money',
        hue: 'green',
        value: sumValues(repayments.map((entry) => -entry.debtDelta)),
      },
    ],
    notes: [t('reports.creditNote')],
    tables: [
      buildTable(t('credit.title'), book.debtors, [
        { label: t('customers.customer'), type: 'text', getCell: (debtor) => debtor.name },
        { label: t('credit.owes'), type: 'money', getCell: (debtor) => debtor.debt },
        {
          label: t('reports.ageDays'),
          type: 'integer',
          getCell: (debtor) => debtor.ageDays,
          isSummed: false,
        },
        { label: t('common.phone'), type: 'text', getCell: (debtor) => debtor.phone },
      ]),
      ...omitEmptyTables([
        buildEntryTable(t('cash.sources.repayment'), repayments),
        buildEntryTable(
          t('reports.carriedOver'),
          entries.filter((entry) => !entry.payment),
        ),
      ]),
    ],
  };
}
