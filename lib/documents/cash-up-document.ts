import type { Hue } from '@/constants/colors';
import { groupItems } from '@/domain/collections';
import { sumValues } from '@/domain/money';
import {
  computeCashDifference,
  computeExpectedCash,
  getSignedAmount,
  type CashEntry,
  type CashUp,
} from '@/domain/records/cash-up';
import type { Store } from '@/domain/records/store';
import { MONEY_SOURCES, type MoneyFlow } from '@/domain/sync/effects';
import type { DocumentBlock } from '@/lib/documents/print-document';
import { createRow, listHeaderBlocks, RULE } from '@/lib/documents/slip-blocks';
import { joinDetails, type Localizer } from '@/lib/format';
import { getChannelName } from '@/lib/payment-names';
import type { LabelledValue } from '@/lib/sale-rows';

export function describeCashDifference(
  cashUp: CashUp,
  { t, formatMoney }: Localizer,
): LabelledValue & { hue: Hue } {
  const difference = computeCashDifference(cashUp);
  const value = formatMoney(Math.abs(difference));
  if (difference === 0) return { label: t('cash.difference'), value, hue: 'green' };
  return difference < 0
    ? { label: t('cash.short'), value, hue: 'red' }
    : { label: t('cash.over'), value, hue: 'yellow' };
}

export function listCashUpBlocks(
  cashUp: CashUp & { authorName: string; entries: CashEntry[] },
  store: Store,
  localizer: Localizer,
): DocumentBlock[] {
  const { t, formatDateTime, formatMoney } = localizer;
  const formatSum = (flows: MoneyFlow[]): string => formatMoney(sumValues(flows.map(({ amount }) => amount)));
  const cashRows = MONEY_SOURCES.flatMap((source) => {
    const flows = cashUp.flows.filter((flow) => flow.channel === 'cash' && flow.source === source);
    return flows.length > 0 ? { label: t(`cash.sources.${source}`), value: formatSum(flows) } : [];
  });
  const resultRows = [
    { label: t('cash.expected'), value: formatMoney(computeExpectedCash(cashUp)) },
    { label: t('cash.counted'), value: formatMoney(cashUp.counted) },
    { ...describeCashDifference(cashUp, localizer), isTotal: true },
  ];
  const channelRows = [
    ...groupItems(
      cashUp.flows.filter(({ channel }) => channel !== 'cash'),
      ({ channel }) => channel,
    ),
  ].map(([channel, flows]) => ({ label: getChannelName(channel, t), value: formatSum(flows) }));
  const entryRows = cashUp.entries.flatMap((entry) =>
    entry.note ? { label: entry.note, value: formatMoney(getSignedAmount(entry)) } : [],
  );
  const details = [
    joinDetails([cashUp.authorName, cashUp.receiptPrefix]),
    `${formatDateTime(cashUp.openedAt)} – ${formatDateTime(cashUp.createdAt)}`,
    cashUp.note,
  ];
  return [
    ...listHeaderBlocks(store, t('cash.summary'), details, t),
    ...cashRows.map(createRow),
    ...[resultRows, channelRows, entryRows].flatMap((rows) =>
      rows.length > 0 ? [RULE, ...rows.map(createRow)] : [],
    ),
  ];
}
