import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CurrencyCode } from '@/domain/currencies';
import type { Payment, PaymentMethod } from '@/domain/payments';
import type { Sale, SaleLine } from '@/domain/records/sale';
import type { ReturnFigures } from '@/domain/records/sale-return';
import type { PaidRecord, SetAsideDecision } from '@/domain/records/set-aside';
import type { ReturnLine } from '@/domain/returns';
import type { DailyMetric } from '@/domain/sync/effects';
import type { RefusalReason } from '@/domain/sync/refusal';
import type { BusinessDay } from '@/domain/time';
import {
  createBooleanColumn,
  createEditableRecordColumns,
  createJsonColumn,
  createRecordColumns,
} from '@/lib/database/schema/columns';

export const customers = sqliteTable('customers', {
  ...createEditableRecordColumns(),
  name: text().notNull(),
  phone: text(),
  note: text(),
  creditLimit: integer(),
  archived: createBooleanColumn(),
  searchText: text().notNull(),
});

export const sales = sqliteTable('sales', {
  ...createRecordColumns(),
  number: text().notNull(),
  businessDay: text().notNull(),
  currency: text().$type<CurrencyCode>().notNull(),
  customerId: text(),
  customerName: text(),
  cartDiscountType: text().$type<'pct' | 'amount'>(),
  cartDiscountValue: real().notNull(),
  subtotal: integer().notNull(),
  discountTotal: integer().notNull(),
  vatTotal: integer().notNull(),
  total: integer().notNull(),
  vatRatePct: real().notNull(),
  paymentMethod: text().$type<PaymentMethod>().notNull(),
  payments: text({ mode: 'json' }).$type<Payment[]>(),
  changeKept: integer().notNull(),
  tendered: integer().notNull(),
  change: integer().notNull(),
  loyaltyEarnPer: integer().notNull(),
  loyaltyPointValue: integer().notNull(),
  pointsEarned: integer().notNull(),
  pointsRedeemed: integer().notNull(),
  receiptCounter: integer(),
  lines: createJsonColumn<SaleLine[]>(),
});

export const saleVoids = sqliteTable('sale_voids', {
  ...createRecordColumns(),
  reason: text().notNull(),
  businessDay: text().notNull(),
  refunds: createJsonColumn<Payment[]>(),
  returns: createJsonColumn<ReturnFigures[]>(),
  backdatedProductIds: createJsonColumn<string[]>(),
  sale: createJsonColumn<Sale>(),
});

export const setAsideRecords = sqliteTable('set_aside_records', {
  ...createEditableRecordColumns(),
  reason: text().$type<RefusalReason>().notNull(),
  decision: text().$type<SetAsideDecision>(),
  record: createJsonColumn<PaidRecord>(),
});

export const dailyTotals = sqliteTable('daily_totals', {
  businessDay: text().notNull(),
  metric: text().$type<DailyMetric>().notNull(),
  dimension: text().notNull(),
  amount: integer().notNull(),
});

export const productTotals = sqliteTable('product_totals', {
  /** `day:YYYY-MM-DD` or `month:YYYY-MM`. Months keep a long period as quick to read as a short one. */
  period: text().notNull(),
  productId: text().notNull(),
  lineCount: integer().notNull(),
  qty: integer().notNull(),
  revenue: integer().notNull(),
  vat: integer().notNull(),
  cost: integer().notNull(),
  costFraction: integer().notNull(),
});

export function getDayPeriod(day: BusinessDay): string {
  return `day:${day}`;
}

export function getMonthPeriod(day: BusinessDay): string {
  return `month:${day.slice(0, 7)}`;
}

export const saleReturns = sqliteTable('sale_returns', {
  ...createRecordColumns(),
  saleId: text().notNull(),
  businessDay: text().notNull(),
  total: integer().notNull(),
  pointsDelta: integer().notNull(),
  note: text(),
  refunds: createJsonColumn<Payment[]>(),
  lines: createJsonColumn<ReturnLine[]>(),
  sale: createJsonColumn<Sale>(),
});

export const refundExcesses = sqliteTable('refund_excesses', {
  ...createEditableRecordColumns(),
  saleId: text().notNull(),
  number: text().notNull(),
  businessDay: text().notNull(),
  total: integer().notNull(),
  isReviewed: createBooleanColumn(),
  payments: createJsonColumn<Payment[]>(),
});
