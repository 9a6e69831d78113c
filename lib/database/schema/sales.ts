import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CurrencyCode } from '@/domain/currencies';
import type { PaymentMethod, Sale, SaleLine } from '@/domain/records/sale';
import type { SaleDecision } from '@/domain/records/set-aside-sale';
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
  backdatedProductIds: createJsonColumn<string[]>(),
  sale: createJsonColumn<Sale>(),
});

export const setAsideSales = sqliteTable('set_aside_sales', {
  ...createEditableRecordColumns(),
  reason: text().$type<RefusalReason>().notNull(),
  decision: text().$type<SaleDecision>(),
  sale: createJsonColumn<Sale>(),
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
