import { shiftDay, type DayRange } from '@/domain/periods';
import type { Documents } from '@/lib/capabilities';
import type { ReportProgress } from '@/lib/chunks';
import { describeTill, type Localizer } from '@/lib/format';
import type { Report } from '@/lib/reports/report';
import { convertToPrintDocument } from '@/lib/reports/report-document';
import { runInTransaction, type StoreContext } from '@/services/context';
import { findTotalDebt } from '@/services/credit/debtors';
import { buildCashUpReport } from '@/services/reports/cash-up-report';
import { buildCreditReport } from '@/services/reports/credit-report';
import { buildExpenseReport } from '@/services/reports/expense-report';
import { buildProductReport } from '@/services/reports/product-report';
import { buildSalesReport } from '@/services/reports/sales-report';
import { buildStockReport } from '@/services/reports/stock-report';
import { hasAnyRecord } from '@/services/store/store-settings';
import { getToday } from '@/services/store/store-time';
import { listTillsUnsyncedSince } from '@/services/store/tills';
import { assertPermission, getStore } from '@/services/store/workspace';
import { getSyncProgress } from '@/services/sync/device-state';

/** Above this, the sales report exports as a summary, without its list of sales. */
export const MAX_EXPORTED_SALE_COUNT = 15_000;

const REPORT_BUILDERS = {
  sales: buildSalesReport,
  products: buildProductReport,
  expenses: buildExpenseReport,
  stock: buildStockReport,
  credit: buildCreditReport,
  cash: buildCashUpReport,
};

export type ReportKind = keyof typeof REPORT_BUILDERS;

export const REPORT_KINDS = Object.keys(REPORT_BUILDERS) as ReportKind[];

export type ReportRequest = { range: DayRange; localizer: Localizer; isSummary: boolean };

export type ExportFormat = 'excel' | 'pdf';

/** Leaves out the reports of features that the store has not used. */
export async function listReportKinds(context: StoreContext): Promise<ReportKind[]> {
  const isUsed: Partial<Record<ReportKind, boolean>> = {
    credit: (await findTotalDebt(context)) !== null,
    cash: await hasAnyRecord(context, 'cashUp'),
  };
  return REPORT_KINDS.filter((kind) => isUsed[kind] !== false);
}

export async function listCompletenessNotes(
  context: StoreContext,
  { range, localizer }: Pick<ReportRequest, 'range' | 'localizer'>,
): Promise<string[]> {
  const { t, formatDay, formatPercentage } = localizer;
  // A period that includes today has not ended, so a till is behind only if it has not synced today.
  const today = await getToday(context);
  const tills = await listTillsUnsyncedSince(
    context,
    range.lastDay < today ? range.lastDay : shiftDay(today, -1),
  );
  const notes = tills.map((till) =>
    t('reports.unsyncedTill', { till: describeTill(till), day: formatDay(till.lastSyncedDay) }),
  );
  const { historyPct } = await getSyncProgress(context);
  return historyPct < 100
    ? [t('sync.historyProgress', { progress: formatPercentage(historyPct) }), ...notes]
    : notes;
}

/** Reads in one transaction, so that a pull cannot land between two of its tables. */
export function buildReport(
  outerContext: StoreContext,
  kind: ReportKind,
  request: ReportRequest,
): Promise<Report> {
  return runInTransaction(outerContext, async (context) => {
    await assertPermission(context, 'view_reports');
    const { range, localizer } = request;
    const { name: storeName, currency, timeZone } = await getStore(context);
    const content = await REPORT_BUILDERS[kind](context, request);
    const title = localizer.t(`reports.titles.${kind}`);
    return {
      ...content,
      notes: [...(await listCompletenessNotes(context, request)), ...content.notes],
      title,
      storeName,
      period: localizer.formatRange(range),
      fileTitle: [title, range.firstDay, range.lastDay, storeName].join(' '),
      currency,
      timeZone,
      totalLabel: localizer.t('sales.total'),
    };
  });
}

export async function exportReport(
  context: StoreContext,
  kind: ReportKind,
  request: ReportRequest & { format: ExportFormat; documents: Documents; reportProgress: ReportProgress },
): Promise<void> {
  const { format, documents, localizer, reportProgress } = request;
  await assertPermission(context, 'export');
  const report = await buildReport(context, kind, request);
  if (format === 'excel') await documents.shareWorkbook(report, reportProgress);
  else await documents.sharePdf(await convertToPrintDocument(report, localizer, reportProgress));
}
