import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { loyaltyRulesSchema } from '@/domain/loyalty';
import { sumValues } from '@/domain/money';
import { allocateToLines, computeLineGross, computeSaleTotals, findTermsProblem } from '@/domain/sale-totals';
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
import type { LedgerEntry } from '@/domain/sync/balances';
import { defineCreate } from '@/domain/sync/change-definition';
import {
  sumQuantitiesByProduct,
  type DailyTotal,
  type Effects,
  type ProductTotal,
} from '@/domain/sync/effects';
import type { BaseRecord, RecordDefinition } from '@/domain/sync/record';
import type { RefusalReason } from '@/domain/sync/refusal';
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

/** A well-formed sale that the server may not book. Its id is the sale's id. */
export type SetAsideSale = BaseRecord & { sale: Sale; reason: RefusalReason };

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

function listCustomerEntries(sale: Sale): LedgerEntry[] {
  if (sale.customerId === null) return [];
  const entry = { subjectId: sale.customerId, at: sale.createdAt, counted: null };
  return [
    { ...entry, ledger: 'points', delta: sale.pointsEarned - sale.pointsRedeemed },
    { ...entry, ledger: 'spent', delta: sale.total },
  ];
}

function listDailyTotals(sale: Sale): DailyTotal[] {
  const { businessDay, createdBy } = sale;
  const lineAndCartDiscounts = sumValues(sale.lines.map(computeLineGross)) - sale.total;
  return [
    { businessDay, metric: 'sale_count', dimension: createdBy, amount: 1 },
    { businessDay, metric: 'revenue', dimension: createdBy, amount: sale.total },
    { businessDay, metric: 'discount', dimension: createdBy, amount: lineAndCartDiscounts },
    { businessDay, metric: 'vat', dimension: String(sale.vatRatePct), amount: sale.vatTotal },
    { businessDay, metric: 'payment', dimension: sale.paymentMethod, amount: sale.total },
  ];
}

function listProductTotals(sale: Sale): ProductTotal[] {
  const { lineTotals, lineVats } = allocateToLines(sale.lines, sale.discountTotal, sale.vatRatePct);
  return sale.lines.map((line, index) => ({
    businessDay: sale.businessDay,
    productId: line.productId,
    lineCount: 1,
    qty: line.qty,
    revenue: lineTotals[index] ?? 0,
    vat: lineVats[index] ?? 0,
  }));
}

export function deriveSaleEffects(sale: Sale): Partial<Effects> {
  return {
    movements: sumQuantitiesByProduct(sale.lines).map(([productId, qty]) => ({
      productId,
      at: sale.createdAt,
      refId: sale.id,
      reason: 'sale',
      delta: -qty,
      counted: null,
    })),
    customerEntries: listCustomerEntries(sale),
    dailyTotals: listDailyTotals(sale),
    productTotals: listProductTotals(sale),
  };
}

export const saleRecord: RecordDefinition<Sale> = { group: 'history', deriveEffects: deriveSaleEffects };

export const setAsideSaleRecord: RecordDefinition<SetAsideSale> = { group: 'history' };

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
