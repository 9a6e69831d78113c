import { CURRENCIES, convertToMinorUnits, type CurrencyCode } from '@/domain/currencies';
import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import {
  listSalePayments,
  PAYMENT_METHODS,
  sumPayments,
  type Payment,
  type PaymentMeans,
} from '@/domain/payments';
import type { SaleFields } from '@/domain/records/sale';

const MAX_SUGGESTED_AMOUNT_COUNT = 5;

/** What the cashier enters at checkout. Its own method pays whatever `parts` leave due. */
export type Tender = PaymentMeans & {
  parts?: Payment[];
  /** The cash handed over. Null is the exact amount. */
  tendered: Money | null;
  /** The part of the change that stays on the customer's account. */
  changeKept?: Money;
};

type TenderFields = Pick<SaleFields, 'paymentMethod' | 'payments' | 'tendered' | 'change' | 'changeKept'>;

export function computeTender(tender: Tender, total: Money): TenderFields {
  const { parts = [], tendered, changeKept = 0, ...means } = tender;
  const due = Math.max(0, total - sumPayments(parts));
  const payments = due > 0 || parts.length === 0 ? [...parts, { ...means, amount: due }] : parts;
  const change = means.method === 'cash' && tendered !== null ? tendered - due : 0;
  const [paymentMethod = 'cash'] = [...PAYMENT_METHODS].sort(
    (left, right) => sumPayments(payments, right) - sumPayments(payments, left),
  );
  const isPlain = parts.length === 0 && means.method === paymentMethod && !means.wallet && !means.reference;
  return {
    paymentMethod,
    payments: isPlain ? null : payments,
    tendered: total - sumPayments(payments, 'account') + change,
    change,
    changeKept,
  };
}

/** Change comes only from cash, and only a named customer has an account. */
export function isTenderValid(sale: TenderFields & Pick<SaleFields, 'total' | 'customerId'>): boolean {
  const payments = listSalePayments(sale);
  const credit = sumPayments(payments, 'account');
  return (
    sumPayments(payments) === sale.total &&
    sale.change === sale.tendered - (sale.total - credit) &&
    sale.changeKept <= sale.change &&
    (sale.change === 0 || payments.some((payment) => payment.method === 'cash')) &&
    (sale.customerId !== null || credit + sale.changeKept === 0)
  );
}

/** The amounts above `total` that a customer is likely to hand over, ascending. */
export function suggestTenderedAmounts(total: Money, currency: CurrencyCode): Money[] {
  const roundedUpAmounts = CURRENCIES[currency].denominations.map((denomination) => {
    const step = convertToMinorUnits(denomination, currency);
    return Math.ceil(total / step) * step;
  });
  const amounts = [...new Set(roundedUpAmounts)].filter(
    (amount) => amount > total && amount <= LIMITS.amount,
  );
  return amounts.sort((left, right) => left - right).slice(-MAX_SUGGESTED_AMOUNT_COUNT);
}
