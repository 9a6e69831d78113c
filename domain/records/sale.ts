import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { loyaltyRulesSchema } from '@/domain/loyalty';
import { packUnitSchema } from '@/domain/packs';
import { PAYMENT_METHODS, paymentsSchema } from '@/domain/payments';
import { deriveSaleEffects } from '@/domain/records/sale-effects';
import { computeSaleTotals, findTermsProblem } from '@/domain/sale-totals';
import {
  businessDaySchema,
  codeSchema,
  currencySchema,
  idSchema,
  moneySchema,
  nameSchema,
  positiveQuantitySchema,
  vatRateSchema,
} from '@/domain/schemas';
import { defineCreate } from '@/domain/sync/change-definition';
import type { BaseRecord, RecordDefinition } from '@/domain/sync/record';
import { isTenderValid } from '@/domain/tender';
import { getBusinessDay } from '@/domain/time';

const saleLineSchema = z.strictObject({
  /** Null on a free-amount line. */
  productId: idSchema.nullable(),
  nameSnapshot: nameSchema,
  unitPrice: moneySchema,
  qty: positiveQuantitySchema,
  lineDiscount: moneySchema,
  vatExempt: z.boolean(),
  /** If present, `qty` and `unitPrice` refer to this pack. */
  pack: packUnitSchema.optional(),
  /** The catalogue's price, if another `unitPrice` was agreed. */
  listPrice: moneySchema.optional(),
  /** The exact value that the customer asked for. `qty` is then derived from it. */
  amount: moneySchema.optional(),
});

const saleFieldsSchema = z.strictObject({
  number: codeSchema,
  businessDay: businessDaySchema,
  currency: currencySchema,
  customerId: idSchema.nullable(),
  customerName: nameSchema.nullable(),
  lines: z.array(saleLineSchema).min(1).max(LIMITS.saleLineCount),
  cartDiscountType: z.enum(['pct', 'amount']).nullable(),
  cartDiscountValue: z.number().min(0).max(LIMITS.amount),
  subtotal: moneySchema,
  discountTotal: moneySchema,
  vatTotal: moneySchema,
  total: moneySchema,
  vatRatePct: vatRateSchema,
  /** The method that brought the most money. */
  paymentMethod: z.enum(PAYMENT_METHODS),
  /** Null if `paymentMethod` says it all. Read it through `listSalePayments`. */
  payments: paymentsSchema.nullable().default(null),
  /** All the money handed over, by any method. */
  tendered: moneySchema,
  change: moneySchema,
  /** The part of `change` that was left on the customer's account. */
  changeKept: moneySchema.default(0),
  loyaltyEarnPer: loyaltyRulesSchema.shape.loyaltyEarnPer,
  loyaltyPointValue: loyaltyRulesSchema.shape.loyaltyPointValue,
  pointsEarned: z.int().min(0).max(LIMITS.amount),
  pointsRedeemed: z.int().min(0).max(LIMITS.amount),
});

export type SaleLine = z.infer<typeof saleLineSchema>;
export type SaleFields = z.infer<typeof saleFieldsSchema>;

/** Never edited. `status` and `voidReason` come from its `SaleVoid`. */
export type Sale = BaseRecord & SaleFields;

/** True if the sale's amounts are those that its frozen values produce. */
export function hasConsistentTotals(sale: SaleFields): boolean {
  if (findTermsProblem(sale)) return false;
  const totals = computeSaleTotals(sale);
  const amountNames = [
    'subtotal',
    'discountTotal',
    'vatTotal',
    'total',
    'pointsEarned',
    'pointsRedeemed',
  ] as const;
  return amountNames.every((name) => sale[name] === totals[name]) && isTenderValid(sale);
}

export const saleRecord: RecordDefinition<Sale> = { group: 'history', deriveEffects: deriveSaleEffects };

/** It describes no activity: the log reads the sale itself as its entry, which halves an owner's history. */
export const createSaleChange = defineCreate({
  recordType: 'sale',
  schema: saleFieldsSchema,
  permissions: ['sell'],
  isPayment: true,
  buildFields: ({ change, store }) => ({
    ...change.data,
    businessDay: getBusinessDay(change.at, store.timeZone),
  }),
});
