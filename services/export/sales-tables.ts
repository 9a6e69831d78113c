import { listSalePayments, sumPayments } from '@/domain/payments';
import { listReturnedLines } from '@/domain/records/sale-return';
import { summarizePaidRecord } from '@/domain/records/set-aside';
import { listLineStates } from '@/domain/returns';
import { computeLineGross } from '@/domain/sale-totals';
import { createFormatter } from '@/lib/format';
import { getLineName } from '@/lib/pack-names';
import { describePayments } from '@/lib/payment-names';
import type { ReportTable } from '@/lib/reports/report';
import { buildRecordTable, type HistorySource, type RecordColumn } from '@/services/export/record-table';

export async function listSalesTables(
  { localizer, listRecords, timeColumn, authorColumn }: HistorySource,
  voidedIds: Set<string>,
): Promise<ReportTable[]> {
  const { t, formatPercentage } = localizer;
  const saleRows = await listRecords('sale');
  const saleLines = saleRows.flatMap((sale) =>
    listLineStates(sale, []).map((state) => ({
      ...state,
      id: sale.id,
      number: sale.number,
      createdAt: sale.createdAt,
    })),
  );
  const returnLines = (await listRecords('saleReturn')).flatMap((record) =>
    listReturnedLines(record.sale, record.lines).map((line) => ({ ...record, ...line })),
  );
  const statusColumn: RecordColumn<{ id: string }> = [
    'fullExport.status',
    'text',
    ({ id }) => (voidedIds.has(id) ? t('sales.voided') : null),
  ];
  return [
    buildRecordTable(t, 'tabs.sales', saleRows, [
      ['reports.number', 'text', (sale) => sale.number],
      timeColumn,
      authorColumn,
      ['customers.customer', 'text', (sale) => sale.customerName],
      ['sales.subtotal', 'money', (sale) => sale.subtotal],
      ['sales.discount', 'money', (sale) => sale.discountTotal],
      ['sales.total', 'money', (sale) => sale.total],
      ['figures.vat', 'money', (sale) => sale.vatTotal],
      ['settings.vatRate', 'text', (sale) => formatPercentage(sale.vatRatePct)],
      ['sales.payment', 'text', (sale) => describePayments(listSalePayments(sale), localizer)],
      ['sales.tendered', 'money', (sale) => sale.tendered],
      ['credit.lines.changeKept', 'money', (sale) => sale.changeKept || null],
      ['sales.pointsEarned', 'integer', (sale) => sale.pointsEarned || null],
      ['fullExport.pointsRedeemed', 'integer', (sale) => sale.pointsRedeemed || null],
      statusColumn,
    ]),
    buildRecordTable(t, 'fullExport.saleLines', saleLines, [
      ['reports.number', 'text', (row) => row.number],
      timeColumn,
      ['products.product', 'text', ({ line }) => getLineName(line)],
      ['common.quantity', 'quantity', ({ line }) => line.qty],
      ['fullExport.unitPrice', 'money', ({ line }) => line.unitPrice],
      ['fullExport.listPrice', 'money', ({ line }) => line.listPrice],
      ['sales.discount', 'money', ({ line, sold }) => computeLineGross(line) - sold.amount || null],
      ['common.amount', 'money', ({ sold }) => sold.amount],
      ['figures.vat', 'money', ({ sold }) => sold.vat],
      statusColumn,
    ]),
    buildRecordTable(t, 'reports.voids', await listRecords('saleVoid'), [
      ['reports.number', 'text', (row) => row.sale.number],
      timeColumn,
      authorColumn,
      ['common.amount', 'money', (row) => sumPayments(row.refunds)],
      ['sales.payment', 'text', (row) => describePayments(row.refunds, localizer)],
      ['common.reason', 'text', (row) => row.reason],
    ]),
    buildRecordTable(t, 'reports.returns', returnLines, [
      ['reports.number', 'text', (row) => row.sale.number],
      timeColumn,
      authorColumn,
      ['products.product', 'text', (row) => getLineName(row.line)],
      ['common.quantity', 'quantity', (row) => row.qty],
      ['common.amount', 'money', (row) => row.amount],
      ['figures.vat', 'money', (row) => row.vat],
      ['returns.restock', 'text', (row) => t(row.isRestocked ? 'common.yes' : 'common.no')],
      ['sales.payment', 'text', (row) => describePayments(row.refunds, localizer)],
      ['common.reason', 'text', (row) => row.note],
    ]),
    buildRecordTable(t, 'reports.excess', await listRecords('refundExcess'), [
      ['reports.number', 'text', (row) => row.number],
      timeColumn,
      authorColumn,
      ['common.amount', 'money', (row) => row.total],
    ]),
    buildRecordTable(
      t,
      'setAside.title',
      (await listRecords('setAside')).map((row) => ({
        ...row,
        createdAt: row.record.createdAt,
        createdBy: row.record.createdBy,
      })),
      [
        ['reports.number', 'text', ({ record }) => summarizePaidRecord(record).label],
        timeColumn,
        authorColumn,
        [
          'common.amount',
          'text',
          ({ record }) =>
            createFormatter(localizer.language, { currency: record.currency, timeZone: 'UTC' }).formatMoney(
              summarizePaidRecord(record).total,
            ),
        ],
        ['common.reason', 'text', (row) => t(`errors.refusal.${row.reason}`)],
        ['fullExport.status', 'text', (row) => row.decision && t(`activity.actions.sale_${row.decision}`)],
      ],
    ),
  ];
}
