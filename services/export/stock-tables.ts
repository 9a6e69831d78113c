import type { CurrencyCode } from '@/domain/currencies';
import { ONE_UNIT } from '@/domain/quantity';
import { computeLineCost } from '@/domain/records/delivery';
import { computeCostValue } from '@/domain/records/product-cost';
import { joinDetails } from '@/lib/format';
import type { ReportTable } from '@/lib/reports/report';
import { buildRecordTable, type HistorySource, type RecordColumn } from '@/services/export/record-table';

export async function listStockTables(
  { localizer: { t }, listRecords, getProductName, timeColumn, authorColumn }: HistorySource,
  currency: CurrencyCode,
): Promise<ReportTable[]> {
  const productColumn: RecordColumn<{ productId: string }> = [
    'products.product',
    'text',
    (row) => getProductName(row.productId),
  ];
  const deliveryLines = (await listRecords('delivery')).flatMap((delivery) =>
    delivery.lines.map((line) => ({ ...delivery, ...line, sign: 1, reason: '' })),
  );
  const cancelledLines = (await listRecords('deliveryCancellation')).flatMap(
    ({ delivery, ...cancellation }) =>
      delivery.lines.map((line) => ({
        ...delivery,
        ...cancellation,
        ...line,
        receivedAt: cancellation.createdAt,
        sign: -1,
      })),
  );
  const countLines = (await listRecords('stockCount')).flatMap(({ createdBy, lines }) =>
    lines.map((line) => ({ ...line, createdBy, createdAt: line.countedAt })),
  );
  return [
    buildRecordTable(
      t,
      'deliveries.title',
      [...deliveryLines, ...cancelledLines],
      [
        ['common.date', 'dateTime', (row) => row.receivedAt],
        authorColumn,
        ['suppliers.supplier', 'text', (row) => row.supplierName],
        productColumn,
        ['packs.pack', 'text', (row) => row.pack?.name],
        ['common.quantity', 'quantity', (row) => row.sign * row.qty],
        ['deliveries.unitCost', 'money', (row) => row.unitCost],
        ['common.amount', 'money', (row) => row.sign * computeLineCost(row)],
        [
          'fullExport.status',
          'text',
          (row) => (row.sign < 0 ? joinDetails([t('deliveries.cancelled'), row.reason]) : null),
        ],
      ],
    ),
    buildRecordTable(t, 'counts.title', countLines, [
      timeColumn,
      authorColumn,
      productColumn,
      ['cash.expected', 'quantity', (row) => row.expected],
      ['counts.countedQuantity', 'quantity', (row) => row.counted],
    ]),
    buildRecordTable(t, 'fullExport.adjustments', await listRecords('stockAdjustment'), [
      timeColumn,
      authorColumn,
      productColumn,
      ['common.quantity', 'quantity', (row) => row.delta],
      ['common.reason', 'text', (row) => joinDetails([t(`stock.causes.${row.cause}`), row.note])],
    ]),
    buildRecordTable(t, 'fullExport.costs', await listRecords('productCost'), [
      timeColumn,
      authorColumn,
      productColumn,
      ['products.costPrice', 'money', (row) => computeCostValue(row, ONE_UNIT, currency)],
    ]),
  ];
}
