import { and, between, or, sql } from 'drizzle-orm';

import { listReturnedLines } from '@/domain/records/sale-return';
import { refundExcesses, saleVoids } from '@/lib/database/schema/sales';
import { describePayments } from '@/lib/payment-names';
import { buildTable, omitEmptyTables, type ReportTable } from '@/lib/reports/report';
import { summarizeLines } from '@/lib/sale-rows';
import type { StoreContext } from '@/services/context';
import type { ReportRequest } from '@/services/reports/reports';
import { listReturnsInRange } from '@/services/sales/returns';
import { selectMemberName } from '@/services/store/members';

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

async function buildReturnTable(
  context: StoreContext,
  { range, localizer }: ReportRequest,
): Promise<ReportTable> {
  const { t } = localizer;
  const returns = await listReturnsInRange(context, range);
  return buildTable(t('reports.returns'), returns, [
    { label: t('reports.number'), type: 'text', getCell: (row) => row.sale.number },
    { label: t('common.amount'), type: 'money', getCell: (row) => row.total },
    { label: t('common.date'), type: 'dateTime', getCell: (row) => row.createdAt },
    { label: t('activity.person'), type: 'text', getCell: (row) => row.authorName },
    {
      label: t('products.title'),
      type: 'text',
      getCell: (row) =>
        summarizeLines(
          listReturnedLines(row.sale, row.lines).map(({ line }) => line),
          localizer,
        ),
    },
    { label: t('sales.payment'), type: 'text', getCell: (row) => describePayments(row.refunds, localizer) },
  ]);
}

async function buildExcessTable(
  context: StoreContext,
  { range, localizer: { t } }: ReportRequest,
): Promise<ReportTable> {
  const { number, total, createdAt, createdBy, businessDay } = refundExcesses;
  const rows = await context.database.orm
    .select({ number, total, createdAt, authorName: selectMemberName(createdBy) })
    .from(refundExcesses)
    .where(between(businessDay, range.firstDay, range.lastDay))
    .orderBy(createdAt);
  return buildTable(t('reports.excess'), rows, [
    { label: t('reports.number'), type: 'text', getCell: (row) => row.number },
    { label: t('common.amount'), type: 'money', getCell: (row) => row.total },
    { label: t('common.date'), type: 'dateTime', getCell: (row) => row.createdAt },
    { label: t('activity.person'), type: 'text', getCell: (row) => row.authorName },
  ]);
}

export async function listRefundTables(
  context: StoreContext,
  request: ReportRequest,
): Promise<ReportTable[]> {
  return omitEmptyTables([
    await buildVoidTable(context, request),
    await buildReturnTable(context, request),
    await buildExcessTable(context, request),
  ]);
}
