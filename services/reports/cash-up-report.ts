import { sumValues } from '@/domain/money';
import { computeCashDifference, computeExpectedCash } from '@/domain/records/cash-up';
import { ALL_ROWS } from '@/lib/database/search';
import { joinDetails } from '@/lib/format';
import { buildTable, type ReportContent } from '@/lib/reports/report';
import { listCashUps } from '@/services/cash/cash-up';
import type { StoreContext } from '@/services/context';
import type { ReportRequest } from '@/services/reports/reports';

export async function buildCashUpReport(
  context: StoreContext,
  { range, localizer: { t } }: ReportRequest,
): Promise<ReportContent> {
  const cashUps = (await listCashUps(context, range, ALL_ROWS)).reverse();
  const differences = cashUps.map(computeCashDifference);
  return {
    highlights: [
      {
        label: t('cash.short'),
        type: 'money',
        hue: 'red',
        value: sumValues(differences.map((difference) => Math.max(0, -difference))),
      },
      {
        label: t('cash.over'),
        type: 'money',
        hue: 'yellow',
        value: sumValues(differences.map((difference) => Math.max(0, difference))),
      },
    ],
    notes: [],
    tables: [
      buildTable(t('reports.kinds.cash'), cashUps, [
        { label: t('common.date'), type: 'dateTime', getCell: (cashUp) => cashUp.createdAt },
        { label: t('cash.counted'), type: 'money', getCell: (cashUp) => cashUp.counted },
        { label: t('cash.expected'), type: 'money', getCell: computeExpectedCash },
        { label: t('cash.difference'), type: 'money', getCell: computeCashDifference },
        {
          label: t('sales.cashier'),
          type: 'text',
          getCell: (cashUp) => joinDetails([cashUp.authorName, cashUp.receiptPrefix]),
        },
        { label: t('common.note'), type: 'text', getCell: (cashUp) => cashUp.note },
      ]),
    ],
  };
}
