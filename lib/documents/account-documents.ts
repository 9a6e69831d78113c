import type { TFunction } from 'i18next';

import type { Money } from '@/domain/money';
import type { AccountEntry } from '@/domain/records/account-entry';
import type { Store } from '@/domain/records/store';
import { getBusinessDay, type Timestamp } from '@/domain/time';
import type { DocumentBlock } from '@/lib/documents/print-document';
import {
  createRow,
  createTitle,
  listCenteredTexts,
  listHeaderBlocks,
  RULE,
} from '@/lib/documents/slip-blocks';
import { joinDetails, type Localizer } from '@/lib/format';
import { describeMeans } from '@/lib/payment-names';
import type { LabelledValue } from '@/lib/sale-rows';

export type StatementLine = {
  at: Timestamp;
  kind: 'sale' | 'changeKept' | 'repayment' | 'carriedOver' | 'accountReversal' | 'saleVoid' | 'saleReturn';
  /** A receipt number, a note or a reason. */
  label: string | null;
  delta: Money;
  debtAfter: Money;
};

export function describeBalance(debt: Money, { t, formatMoney }: Localizer): LabelledValue {
  return {
    label: t(debt < 0 ? 'credit.inCredit' : 'credit.owes'),
    value: formatMoney(Math.abs(debt)),
    isTotal: true,
  };
}

export function getEntryTitle(entry: AccountEntry, t: TFunction): string {
  return t(entry.payment ? 'credit.lines.repayment' : 'credit.lines.carriedOver');
}

export function listAccountEntryBlocks(
  entry: AccountEntry & { authorName: string; reversalReason: string | null; debtAfter: Money },
  store: Store,
  localizer: Localizer,
): DocumentBlock[] {
  const { t, formatDateTime, formatMoney, formatInteger } = localizer;
  const { payment, reversalReason } = entry;
  const details = [
    formatDateTime(entry.createdAt),
    t('receipt.cashier', { name: entry.authorName }),
    t('receipt.customer', { name: entry.customerName }),
    entry.note,
  ];
  return [
    ...listHeaderBlocks(store, getEntryTitle(entry, t), details, t),
    createRow(
      payment
        ? { label: describeMeans(payment, t), value: formatMoney(payment.amount) }
        : { label: t('common.amount'), value: formatMoney(entry.debtDelta) },
    ),
    ...(entry.points === 0
      ? []
      : [createRow({ label: t('customers.points'), value: formatInteger(entry.points) })]),
    RULE,
    ...(reversalReason === null
      ? [createRow(describeBalance(entry.debtAfter, localizer))]
      : [createTitle(t('credit.reversed')), ...listCenteredTexts([reversalReason])]),
  ];
}

/** `lines` are newest first. The statement starts where the account was last settled. */
export function listStatementBlocks(
  customer: { name: string; debt: Money },
  lines: StatementLine[],
  store: Store,
  localizer: Localizer,
): DocumentBlock[] {
  const { t, formatDay, formatMoney } = localizer;
  const settledIndex = lines.findIndex((line, index) => index > 0 && line.debtAfter === 0);
  const openLines = lines.slice(0, settledIndex < 0 ? undefined : settledIndex).reverse();
  const openingDebt = openLines[0] ? openLines[0].debtAfter - openLines[0].delta : 0;
  const rows = openLines.map((line) => ({
    label: joinDetails([
      formatDay(getBusinessDay(line.at, store.timeZone)),
      t(`credit.lines.${line.kind}`),
      line.label,
    ]),
    value: formatMoney(line.delta),
  }));
  if (openingDebt !== 0) rows.unshift({ label: t('credit.earlierBalance'), value: formatMoney(openingDebt) });
  return [
    ...listHeaderBlocks(store, t('credit.statement'), [t('receipt.customer', { name: customer.name })], t),
    ...rows.map(createRow),
    RULE,
    createRow(describeBalance(customer.debt, localizer)),
  ];
}
