import { computeCashDifference, computeExpectedCash, getSignedAmount } from '@/domain/records/cash-up';
import { getEntryTitle } from '@/lib/documents/account-documents';
import { joinDetails } from '@/lib/format';
import { describeMeans, getChannelName } from '@/lib/payment-names';
import type { ReportTable } from '@/lib/reports/report';
import { buildRecordTable, type HistorySource, type RecordColumn } from '@/services/export/record-table';

export async function listMoneyTables({
  localizer: { t, formatMoney },
  listRecords,
  timeColumn,
  authorColumn,
}: HistorySource): Promise<ReportTable[]> {
  const reversals = (await listRecords('accountReversal')).map(({ entry, createdAt, createdBy, reason }) => ({
    ...entry,
    createdAt,
    createdBy,
    note: reason,
    debtDelta: -entry.debtDelta,
    points: -entry.points,
    title: t('credit.lines.accountReversal'),
  }));
  const entries = (await listRecords('accountEntry')).map((entry) => ({
    ...entry,
    title: getEntryTitle(entry, t),
  }));
  const noteColumn: RecordColumn<{ note: string | null }> = ['common.note', 'text', (row) => row.note];
  return [
    buildRecordTable(
      t,
      'credit.account',
      [...entries, ...reversals],
      [
        timeColumn,
        authorColumn,
        ['customers.customer', 'text', (row) => row.customerName],
        ['activity.action', 'text', (row) => row.title],
        ['fullExport.debtChange', 'money', (row) => row.debtDelta],
        ['customers.points', 'integer', (row) => row.points || null],
        ['sales.payment', 'text', (row) => row.payment && describeMeans(row.payment, t)],
        noteColumn,
      ],
    ),
    buildRecordTable(t, 'figures.expenses', await listRecords('expense'), [
      ['common.date', 'day', (row) => row.date],
      authorColumn,
      ['products.category', 'text', (row) => row.category],
      ['common.amount', 'money', (row) => row.amount],
      noteColumn,
    ]),
    buildRecordTable(t, 'fullExport.cashEntries', await listRecords('cashEntry'), [
      timeColumn,
      authorColumn,
      ['activity.action', 'text', (row) => t(`cash.sources.${row.kind}`)],
      ['common.amount', 'money', getSignedAmount],
      noteColumn,
    ]),
    buildRecordTable(t, 'cash.title', await listRecords('cashUp'), [
      timeColumn,
      authorColumn,
      ['fullExport.openedAt', 'dateTime', (row) => row.openedAt],
      ['cash.expected', 'money', computeExpectedCash],
      ['cash.counted', 'money', (row) => row.counted],
      ['cash.difference', 'money', computeCashDifference],
      [
        'products.details',
        'text',
        (row) =>
          joinDetails([
            row.receiptPrefix,
            ...row.flows.map(
              (flow) =>
                `${flow.channel === 'cash' ? t(`cash.sources.${flow.source}`) : getChannelName(flow.channel, t)} ${formatMoney(flow.amount)}`,
            ),
          ]),
      ],
      noteColumn,
    ]),
  ];
}
