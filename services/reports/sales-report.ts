import { and, between, sql } from 'drizzle-orm';

import { groupItems, indexById } from '@/domain/collections';
import { computeFigures, sumMetric } from '@/domain/figures';
import { sumValues } from '@/domain/money';
import { listSalePayments } from '@/domain/payments';
import type { DailyMetric, DailyTotal } from '@/domain/sync/effects';
import { dailyTotals, sales } from '@/lib/database/schema/sales';
import { describePayments, getChannelName } from '@/lib/payment-names';
import { buildTable, type ColumnSource, type ReportContent, type ReportTable } from '@/lib/reports/report';
import type { StoreContext } from '@/services/context';
import { listRefundTables } from '@/services/reports/refund-tables';
import type { ReportRequest } from '@/services/reports/reports';
import { listReturnsInRange } from '@/services/sales/returns';
import { listMembers, selectMemberName } from '@/services/store/members';

type Group = [key: string, totals: DailyTotal[]];

function groupTotals(
  totals: DailyTotal[],
  metrics: DailyMetric[],
  getKey: (total: DailyTotal) => string,
): Group[] {
  return [
    ...groupItems(
      totals.filter((total) => total.amount !== 0 && metrics.includes(total.metric)),
      getKey,
    ),
  ];
}

function createSumColumn(
  label: string,
  metric: DailyMetric,
  type: 'money' | 'integer' = 'money',
): ColumnSource<Group> {
  return { label, type, getCell: ([, totals]) => sumMetric(totals, metric) };
}

async function listSummaryTables(
  context: StoreContext,
  totals: DailyTotal[],
  { localizer }: ReportRequest,
): Promise<ReportTable[]> {
  const { t, formatPercentage } = localizer;
  const membersById = indexById(await listMembers(context));
  const getDimension = (total: DailyTotal): string => total.dimension;
  const count = createSumColumn(t('figures.saleCount'), 'sale_count', 'integer');
  const discounts = createSumColumn(t('figures.discounts'), 'discount');
  const revenue = createSumColumn(t('figures.revenue'), 'revenue');
  const vat = createSumColumn(t('figures.vat'), 'vat');
  const hasVat = sumMetric(totals, 'vat') !== 0;

  const byDay = buildTable(
    t('reports.byDay'),
    groupTotals(totals, ['sale_count', 'discount', 'vat', 'revenue'], (total) => total.businessDay),
    [
      { label: t('common.date'), type: 'day', getCell: ([day]) => day },
      revenue,
      count,
      discounts,
      ...(hasVat ? [vat] : []),
    ],
  );
  const buildChannelTable = (title: string, metric: DailyMetric): ReportTable =>
    buildTable(title, groupTotals(totals, [metric], getDimension), [
      { label: t('sales.payment'), type: 'text', getCell: ([channel]) => getChannelName(channel, t) },
      createSumColumn(t('common.amount'), metric),
    ]);
  const byMethod = buildChannelTable(t('reports.byMethod'), 'payment');
  const moneyTaken = buildChannelTable(t('reports.moneyTaken'), 'money');
  const differsFromRevenue = String([...moneyTaken.rows].sort()) !== String([...byMethod.rows].sort());
  const byRate = buildTable(
    t('reports.byVatRate'),
    groupTotals(totals, ['taxed_revenue', 'vat'], getDimension),
    [
      {
        label: t('settings.vatRate'),
        type: 'text',
        getCell: ([rate]) => (rate === '0' ? t('reports.noVat') : formatPercentage(Number(rate))),
      },
      vat,
      {
        label: t('reports.beforeVat'),
        type: 'money',
        getCell: ([, sums]) => sumMetric(sums, 'taxed_revenue') - sumMetric(sums, 'vat'),
      },
      createSumColumn(t('figures.revenue'), 'taxed_revenue'),
    ],
  );
  const byCashier = buildTable(
    t('reports.byCashier'),
    groupTotals(totals, ['sale_count', 'discount', 'revenue', 'void_count', 'void_total'], getDimension),
    [
      {
        label: t('sales.cashier'),
        type: 'text',
        getCell: ([userId]) => membersById.get(userId)?.displayName ?? '',
      },
      revenue,
      count,
      discounts,
      createSumColumn(t('reports.voids'), 'void_count', 'integer'),
      createSumColumn(t('reports.voidedAmount'), 'void_total'),
    ],
  );
  return [
    byDay,
    byMethod,
    ...(differsFromRevenue ? [moneyTaken] : []),
    ...(hasVat ? [byRate] : []),
    byCashier,
  ];
}

/** A return is a negative row, so that the table adds up to the period's revenue. */
async function buildSaleTable(
  context: StoreContext,
  { range, localizer }: ReportRequest,
  hasVat: boolean,
): Promise<ReportTable> {
  const { t } = localizer;
  const {
    number,
    createdAt,
    createdBy,
    customerName,
    paymentMethod,
    payments,
    vatTotal,
    total,
    businessDay,
  } = sales;
  const saleRows = await context.database.orm
    .select({
      number,
      createdAt,
      customerName,
      paymentMethod,
      payments,
      vatTotal,
      total,
      cashierName: selectMemberName(createdBy),
    })
    .from(sales)
    .where(
      and(
        between(businessDay, range.firstDay, range.lastDay),
        sql`sales.id NOT IN (SELECT id FROM sale_voids)`,
      ),
    )
    .orderBy(businessDay, createdAt);
  const returnRows = (await listReturnsInRange(context, range)).map((row) => ({
    ...row.sale,
    number: t('returns.numbered', { number: row.sale.number }),
    createdAt: row.createdAt,
    cashierName: row.authorName,
    payments: row.refunds,
    vatTotal: -sumValues(row.lines.map((line) => line.vat)),
    total: -row.total,
  }));
  const rows = [...saleRows, ...returnRows];
  const vat: ColumnSource<(typeof rows)[number]> = {
    label: t('figures.vat'),
    type: 'money',
    getCell: (sale) => sale.vatTotal,
  };
  return buildTable(t('reports.eachSale'), rows, [
    { label: t('reports.number'), type: 'text', getCell: (sale) => sale.number },
    { label: t('common.date'), type: 'dateTime', getCell: (sale) => sale.createdAt },
    { label: t('sales.cashier'), type: 'text', getCell: (sale) => sale.cashierName },
    { label: t('customers.customer'), type: 'text', getCell: (sale) => sale.customerName },
    {
      label: t('sales.payment'),
      type: 'text',
      getCell: (sale) => describePayments(listSalePayments(sale), localizer),
    },
    ...(hasVat ? [vat] : []),
    { label: t('common.amount'), type: 'money', getCell: (sale) => sale.total },
  ]);
}

export async function buildSalesReport(
  context: StoreContext,
  request: ReportRequest,
): Promise<ReportContent> {
  const { range, localizer, isSummary } = request;
  const { t } = localizer;
  const totals = await context.database.orm
    .select()
    .from(dailyTotals)
    .where(between(dailyTotals.businessDay, range.firstDay, range.lastDay))
    .orderBy(dailyTotals.businessDay);
  const figures = computeFigures(totals);
  const refundTables = await listRefundTables(context, request);
  const tables = await listSummaryTables(context, totals, request);
  tables.push(...refundTables);
  if (!isSummary) tables.push(await buildSaleTable(context, request, figures.vat !== 0));
  return {
    highlights: [
      { label: t('figures.revenue'), type: 'money', value: figures.revenue, hue: 'blue' },
      { label: t('figures.saleCount'), type: 'integer', value: figures.saleCount, hue: 'slate' },
      { label: t('figures.averageBasket'), type: 'money', value: figures.averageBasket, hue: 'violet' },
      { label: t('figures.discounts'), type: 'money', value: sumMetric(totals, 'discount'), hue: 'orange' },
    ],
    notes: refundTables.length > 0 ? [t('reports.voidNote')] : [],
    tables,
  };
}
