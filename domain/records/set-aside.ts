import { z } from 'zod';

import {
  buildSaleFields,
  findCartProblem,
  NO_CART_DISCOUNT,
  applyLineAmount,
  type Cart,
} from '@/domain/cart';
import { convertFaceValue, type Money } from '@/domain/money';
import { listSalePayments, splitPayments } from '@/domain/payments';
import type { AccountEntry } from '@/domain/records/account-entry';
import { createActivity } from '@/domain/records/activity';
import { hasConsistentTotals, type Sale } from '@/domain/records/sale';
import type { Store } from '@/domain/records/store';
import { defineUpdate } from '@/domain/sync/change-definition';
import type { EditableRecord, RecordDefinition } from '@/domain/sync/record';
import type { RefusalReason } from '@/domain/sync/refusal';
import { computeTender } from '@/domain/tender';

const decisionSchema = z.enum(['accepted', 'dismissed']);

export type SetAsideDecision = z.infer<typeof decisionSchema>;

/** A sale or a repayment. */
export type PaidRecord = Sale | AccountEntry;

/** A well-formed record that the server may not book. Its id is that record's id. */
export type SetAsideRecord = EditableRecord & {
  record: PaidRecord;
  reason: RefusalReason;
  decision: SetAsideDecision | null;
};

export const setAsideRecord: RecordDefinition<SetAsideRecord> = { group: 'history' };

export function isSale(record: PaidRecord): record is Sale {
  return 'lines' in record;
}

export function summarizePaidRecord(record: PaidRecord): {
  type: 'sale' | 'accountEntry';
  label: string;
  total: Money;
} {
  return isSale(record)
    ? { type: 'sale', label: record.number, total: record.total }
    : { type: 'accountEntry', label: record.customerName, total: -record.debtDelta };
}

function recomputeSale(sale: Sale, store: Store, convertAmount: (amount: Money) => Money): Sale | null {
  const cart: Cart = {
    ...sale,
    lines: sale.lines.map((line) =>
      applyLineAmount({
        ...line,
        key: '',
        unitPrice: convertAmount(line.unitPrice),
        listPrice: line.listPrice && convertAmount(line.listPrice),
        amount: line.amount && convertAmount(line.amount),
        lineDiscount: convertAmount(line.lineDiscount),
      }),
    ),
    cartDiscountValue:
      sale.cartDiscountType === 'amount' ? convertAmount(sale.cartDiscountValue) : sale.cartDiscountValue,
  };
  const validCart = [cart, { ...cart, ...NO_CART_DISCOUNT }].find(
    (candidate) => findCartProblem(candidate, store) === null,
  );
  if (!validCart) return null;

  const tender = { method: sale.paymentMethod, tendered: null };
  const { vatRatePct, loyaltyEarnPer, loyaltyPointValue } = sale;
  const frozenTerms =
    sale.currency === store.currency ? { vatRatePct, loyaltyEarnPer, loyaltyPointValue } : { vatRatePct };
  const fields = buildSaleFields(
    validCart,
    tender,
    { ...store, ...frozenTerms },
    { number: sale.number, at: sale.createdAt },
  );
  const payments = listSalePayments(sale)
    .filter((payment) => payment.method !== 'account' || sale.customerId !== null)
    .map((payment) => ({ ...payment, amount: convertAmount(payment.amount) }));
  const parts = sale.payments ? splitPayments(payments, fields.total).taken : [];
  return { ...sale, ...fields, ...computeTender({ ...tender, parts }, fields.total) };
}

/**
 * The record as accepting books it. It is unchanged if its amounts are right; otherwise they keep their face value
 * and a sale is recomputed from its lines. Null if the lines themselves are out of range.
 */
export function prepareAcceptedRecord(record: PaidRecord, store: Store): PaidRecord | null {
  const { currency } = store;
  if (record.currency === currency && (!isSale(record) || hasConsistentTotals(record))) return record;
  const convertAmount = (amount: Money): Money =>
    convertFaceValue(Math.round(amount), record.currency, currency);
  if (isSale(record)) return recomputeSale(record, store, convertAmount);
  const amount = convertAmount(-record.debtDelta);
  return {
    ...record,
    currency,
    debtDelta: -amount,
    payment: record.payment && { ...record.payment, amount },
  };
}

export const decideSetAsideChange = defineUpdate({
  recordType: 'setAside',
  fieldsSchema: z.strictObject({ decision: decisionSchema }),
  permissions: 'owner',
  describeActivity({ id, record, decision }, previous) {
    if (previous.decision !== null) return null;
    const { type, label: summary, total } = summarizePaidRecord(record);
    return decision === 'accepted'
      ? createActivity('sale_accepted', { type, id, summary }, { newValue: total })
      : createActivity('sale_dismissed', { type: 'setAside', id, summary }, { newValue: total });
  },
});
