import { z } from 'zod';

import type { CurrencyCode } from '@/domain/currencies';
import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import { negatePayments, PAYMENT_METHODS, paymentSchema, type Payment } from '@/domain/payments';
import { createActivity, type ActivityAction, type ActivityDescription } from '@/domain/records/activity';
import { derivePaymentEffects } from '@/domain/records/payment-effects';
import { assertStoreCurrency } from '@/domain/records/store';
import { currencySchema, idSchema, moneySchema, nameSchema, noteSchema } from '@/domain/schemas';
import { defineCreate, requireRecord } from '@/domain/sync/change-definition';
import { combineEffects, negateEffects, type Effects } from '@/domain/sync/effects';
import type { BaseRecord, RecordDefinition } from '@/domain/sync/record';
import { getBusinessDay, type BusinessDay } from '@/domain/time';

/** A repayment, or, without a `payment`, a debt and points carried over from before the app. */
export type AccountEntry = BaseRecord & {
  customerId: string;
  customerName: string;
  currency: CurrencyCode;
  businessDay: BusinessDay;
  debtDelta: Money;
  points: number;
  payment: Payment | null;
  note: string | null;
};

/** Its id is the id of the entry that it reverses. */
export type AccountReversal = BaseRecord & { reason: string; businessDay: BusinessDay; entry: AccountEntry };

const signedAmountSchema = z.int().min(-LIMITS.amount).max(LIMITS.amount);

const entrySchema = z.strictObject({
  customerId: idSchema,
  customerName: nameSchema,
  currency: currencySchema,
  note: noteSchema.nullable(),
});

function listEntryPayments({ payment, debtDelta }: AccountEntry): Payment[] {
  return [{ method: 'account', amount: debtDelta }, ...(payment ? [payment] : [])];
}

function deriveCarryOverEffects(entry: AccountEntry, businessDay: BusinessDay): Effects {
  if (entry.payment) return combineEffects([]);
  return combineEffects([
    {
      dailyTotals: [{ businessDay, metric: 'carried_over', dimension: '', amount: entry.debtDelta }],
      customerEntries: [
        {
          ledger: 'points',
          subjectId: entry.customerId,
          at: entry.createdAt,
          delta: entry.points,
          counted: null,
        },
      ],
    },
  ]);
}

export const accountEntryRecord: RecordDefinition<AccountEntry> = {
  group: 'history',
  deriveEffects: (entry) =>
    combineEffects([
      derivePaymentEffects('accountEntry', entry, listEntryPayments(entry)),
      deriveCarryOverEffects(entry, entry.businessDay),
    ]),
};

export const accountReversalRecord: RecordDefinition<AccountReversal> = {
  group: 'history',
  deriveEffects: ({ entry, ...reversal }) =>
    combineEffects([
      derivePaymentEffects(
        'accountReversal',
        { ...reversal, customerId: entry.customerId },
        negatePayments(listEntryPayments(entry)),
      ),
      negateEffects(deriveCarryOverEffects(entry, reversal.businessDay)),
    ]),
};

function createEntryActivity(
  action: ActivityAction,
  entry: AccountEntry,
  note: string | null,
): ActivityDescription {
  const newValue = entry.payment?.amount ?? entry.debtDelta;
  return createActivity(
    action,
    { type: 'accountEntry', id: entry.id, summary: entry.customerName },
    { newValue, note },
  );
}

/** Like a sale, it waits for no other change, and the server sets it aside rather than refuse it. */
export const takeRepaymentChange = defineCreate({
  recordType: 'accountEntry',
  schema: entrySchema.extend({
    payment: paymentSchema.extend({ method: z.enum(PAYMENT_METHODS), amount: moneySchema.positive() }),
  }),
  permissions: ['sell'],
  isPayment: true,
  buildFields: ({ change: { data, at }, store }) => ({
    ...data,
    debtDelta: -data.payment.amount,
    points: 0,
    businessDay: getBusinessDay(at, store.timeZone),
  }),
  describeActivity: (entry) => createEntryActivity('repayment_taken', entry, entry.note),
});

export const carryOverBalanceChange = defineCreate({
  recordType: 'accountEntry',
  schema: entrySchema.extend({ debtDelta: signedAmountSchema, points: signedAmountSchema }),
  permissions: ['void_sale'],
  getReference: (data) => ({ type: 'customer', id: data.customerId }),
  buildFields({ change: { data, at }, store }) {
    assertStoreCurrency(data.currency, store);
    return { ...data, payment: null, businessDay: getBusinessDay(at, store.timeZone) };
  },
  describeActivity: (entry) => createEntryActivity('debt_carried_over', entry, entry.note),
});

export const reverseAccountEntryChange = defineCreate({
  recordType: 'accountReversal',
  schema: z.strictObject({ entryId: idSchema, reason: noteSchema }),
  permissions: ['void_sale'],
  getRecordId: (data) => data.entryId,
  getReference: (data) => ({ type: 'accountEntry', id: data.entryId }),
  buildFields: (input) => ({
    reason: input.change.data.reason,
    businessDay: getBusinessDay(input.change.at, input.store.timeZone),
    entry: requireRecord(input, { type: 'accountEntry', id: input.change.data.entryId }),
  }),
  describeActivity: ({ entry, reason }) => createEntryActivity('account_entry_reversed', entry, reason),
});
