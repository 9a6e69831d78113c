import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { sumValues, type Money } from '@/domain/money';
import { codeSchema, moneySchema } from '@/domain/schemas';

export const PAYMENT_METHODS = ['cash', 'mobile_money', 'card'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** `account` moves no money: it changes what the customer owes. */
export const SETTLEMENT_METHODS = [...PAYMENT_METHODS, 'account'] as const;

export type SettlementMethod = (typeof SETTLEMENT_METHODS)[number];

/** The one wallet name that the app translates. */
export const BANK_TRANSFER = 'bank_transfer';

export const DEFAULT_WALLETS = ['Wave', 'Orange Money', 'MTN MoMo', 'Moov', BANK_TRANSFER];

export const paymentSchema = z.strictObject({
  method: z.enum(SETTLEMENT_METHODS),
  amount: moneySchema,
  wallet: codeSchema.optional(),
  reference: codeSchema.optional(),
});

export const paymentsSchema = z.array(paymentSchema).max(LIMITS.paymentCount);

export type Payment = z.infer<typeof paymentSchema>;

export type PaymentMeans = Omit<Payment, 'amount'>;

export function sumPayments(payments: Payment[], method?: SettlementMethod): Money {
  return sumValues(
    payments.map((payment) => (method === undefined || payment.method === method ? payment.amount : 0)),
  );
}

export function negatePayments(payments: Payment[]): Payment[] {
  return payments.map((payment) => ({ ...payment, amount: -payment.amount }));
}

/** A channel is a method, or `mobile_money:<wallet>`. Totals are kept by channel. */
export function getChannel({ method, wallet }: PaymentMeans): string {
  return method === 'mobile_money' && wallet ? `${method}:${wallet}` : method;
}

export function parseChannel(channel: string): PaymentMeans {
  const [method, ...walletParts] = channel.split(':');
  return { method: method as SettlementMethod, wallet: walletParts.join(':') || undefined };
}

/** They add up to the sale's total. */
export function listSalePayments(sale: {
  payments: Payment[] | null;
  paymentMethod: PaymentMethod;
  total: Money;
}): Payment[] {
  return sale.payments ?? [{ method: sale.paymentMethod, amount: sale.total }];
}

/** Splits `payments`, in their order, into the first `amount` and the rest. */
export function splitPayments(payments: Payment[], amount: Money): { taken: Payment[]; rest: Payment[] } {
  const taken: Payment[] = [];
  const rest: Payment[] = [];
  for (const payment of payments) {
    const takenAmount = Math.min(payment.amount, amount - sumPayments(taken));
    if (takenAmount > 0) taken.push({ ...payment, amount: takenAmount });
    if (takenAmount < payment.amount) rest.push({ ...payment, amount: payment.amount - takenAmount });
  }
  return { taken, rest };
}
