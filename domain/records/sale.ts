import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { loyaltyRulesSchema } from '@/domain/loyalty';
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
import { getBusinessDay } from '@/domain/time';

export const PAYMENT_METHODS = ['cash', 'mobile_money', 'card'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

const saleLineSchema = z.strictObject({
  productId: idSchema,
  nameSnapshot: nameSchema,
  unitPrice: moneySchema,
  qty: positiveQuantitySchema,
  lineDiscount: moneySchema,
  vatExempt: z.boolean(),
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
  paymentMethod: z.enum(PAYMENT_METHODS),
  tendered: moneySchema,
  change: moneySchema,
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
  return (
    amountNames.every((name) => sale[name] === totals[name]) &&
    sale.change === sale.tendered - sale.total &&
    (sale.paymentMethod === 'cash' || sale.change === 0)
  );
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
