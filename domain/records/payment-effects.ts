import { getChannel, sumPayments, type Payment } from '@/domain/payments';
import type { DailyTotal, DebtEntry, Effects, MoneySource } from '@/domain/sync/effects';
import type { BaseRecord } from '@/domain/sync/record';
import type { BusinessDay } from '@/domain/time';

const SOURCES_BY_RECORD_TYPE: Record<DebtEntry['recordType'], MoneySource> = {
  sale: 'sale',
  saleVoid: 'refund',
  saleReturn: 'refund',
  accountEntry: 'repayment',
  accountReversal: 'repayment',
};

type PaymentRecord = Pick<BaseRecord, 'id' | 'createdAt'> & {
  businessDay: BusinessDay;
  customerId: string | null;
};

/** A positive payment is money received or, on account, a larger debt. Each counts on the record's own day. */
export function derivePaymentEffects(
  recordType: DebtEntry['recordType'],
  record: PaymentRecord,
  payments: Payment[],
): Partial<Effects> {
  const { id: refId, createdAt: at, businessDay, customerId } = record;
  const moneyFlows = payments
    .filter((payment) => payment.method !== 'account' && payment.amount !== 0)
    .map((payment) => ({
      source: SOURCES_BY_RECORD_TYPE[recordType],
      channel: getChannel(payment),
      amount: payment.amount,
    }));
  const dailyTotals = moneyFlows.map(({ channel, amount }): DailyTotal => ({
    businessDay,
    metric: 'money',
    dimension: channel,
    amount,
  }));
  const delta = sumPayments(payments, 'account');
  if (delta === 0 || customerId === null) return { moneyFlows, dailyTotals };
  return {
    moneyFlows,
    dailyTotals: [...dailyTotals, { businessDay, metric: 'debt_change', dimension: '', amount: delta }],
    customerEntries: [{ ledger: 'debt', subjectId: customerId, at, delta, counted: null }],
    debtEntries: [{ customerId, at, refId, recordType, delta }],
  };
}
