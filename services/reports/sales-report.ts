import { and, between, or, sql } from 'drizzle-orm';

import { groupItems, indexById } from '@/domain/collections';
import { computeFigures, sumMetric } from '@/domain/figures';
import type { PaymentMethod } from '@/domain/records/sale';
import type { DailyMetric, DailyTotal } from '@/domain/sync/effects';
import { dailyTotals, sales, saleVoids } from '@/lib/database/schema/sales';
import { buildTable, type ColumnSource, type ReportContent, type ReportTable } from '@/lib/reports/report';
import type { StoreContext } from '@/services/context';
import type { ReportRequest } from '@/services/reports/reports';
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
  const byMethod = buildTable(t('reports.byMethod'), groupTotals(totals, ['payment'], getDimension), [
    {
      label: t('sales.payment'),
      type: 'text',
      getCell: ([method]) => t(`sales.paymentMethods.${method as PaymentMethod}`),
    },
    createSumColumn(t('common.amount'), 'payment'),
  ]);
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
  return [byDay, byMethod, ...(hasVat ? [byRate] : []), byCashier];
}

/** The voids made in the period, and the later voids of its sales. */
async function buildVoidTable(
  context: StoreContext,
  { range, localizer: { t } }: ReportRequest,
): Promise<ReportTable> {
  const { firstDay, lastDay } = range;
  const { businessDay, createdAt, createdBy, reason, sale } = saleVoids;
  const voids = await context.database.orm
    .select({ businessDay, reason, sale, authorName: selectMemberName(createdBy) })
    .from(saleVoids)
    .where(
      and(
        sql`${businessDay} >= ${firstDay}`,
        or(sql`${businessDay} <= ${lastDay}`, between(sql`${sale} ->> 'businessDay'`, firstDay, lastDay)),
      ),
    )
    .orderBy(createdAt);
  return buildTable(t('reports.voids'), voids, [
    { label: t('reports.number'), type: 'text', getCell: (row) => row.sale.number },
    { label: t('common.amount'), type: 'money', getCell: (row) => row.sale.total },
    { label: t('reports.soldOn'), type: 'day', getCell: (row) => row.sale.businessDay },
    { label: t('reports.voidedOn'), type: 'day', getCell: (row) => row.businessDay },
    { label: t('reports.voidedBy'), type: 'text', getCell: (row) => row.authorName },
    { label: t('common.reason'), type: 'text', getCell: (row) => row.reason },
  ]);
}

async function buildSaleTable(
  context: StoreContext,
  { range, localizer: { t } }: ReportRequest,
  hasVat: boolean,
): Promise<ReportTable> {
  const { number, createdAt, createdBy, customerName, paymentMethod, vatTotal, total, businessDay } = sales;
  const rows = await context.database.orm
    .select({
      number,
      createdAt,
      customerName,
      paymentMethod,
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
      getCell: (sale) => t(`sales.paymentMethods.${sale.paymentMethod}`),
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
  const voidTable = await buildVoidTable(context, request);
  const tables = await listSummaryTables(context, totals, request);
  if (voidTable.rows.length > 0) tables.push(voidTable);
  if (!isSummary) tables.push(await buildSaleTable(context, request, figures.vat !== 0));
  return {
    highlights: [
      { label: t('figures.revenue'), type: 'money', value: figures.revenue, hue: 'blue' },
      { label: t('figures.saleCount'), type: 'integer', value: figures.saleCount, hue: 'slate' },
      { label: t('figures.averageBasket'), type: 'money', value: figures.averageBasket, hue: 'violet' },
      { label: t('figures.discounts'), type: 'money', value: sumMetric(totals, 'discount'), hue: 'orange' },
    ],
    notes: voidTable.rows.length > 0 ? [t('reports.voidNote')] : [],
    tables,
  };
}
