import { sql } from 'drizzle-orm';
import { boolean, check, date, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { CurrencyCode } from '@/domain/currencies';
import type { Payment, PaymentMethod } from '@/domain/payments';
import type { Sale, SaleLine } from '@/domain/records/sale';
import type { ReturnFigures } from '@/domain/records/sale-return';
import type { PaidRecord, SetAsideDecision } from '@/domain/records/set-aside';
import type { ReturnLine } from '@/domain/returns';
import type { RefusalReason } from '@/domain/sync/refusal';
import {
  createBigintColumn,
  createDecimalColumn,
  createEditableRecordColumns,
  createRecordColumns,
  createRecordIndexes,
} from '@/server/database/columns';

export const customers = pgTable(
  'customers',
  {
    ...createEditableRecordColumns(),
    name: text('name').notNull(),
    phone: text('phone'),
    note: text('note'),
    creditLimit: createBigintColumn('credit_limit'),
    archived: boolean('archived').notNull(),
  },
  (table) => createRecordIndexes('customers', table),
);

export const sales = pgTable(
  'sales',
  {
    ...createRecordColumns(),
    /** The device that already holds this exact sale, which a pull therefore does not send it. */
    originDeviceId: uuid('origin_device_id'),
    number: text('number').notNull(),
    businessDay: date('business_day').notNull(),
    currency: text('currency').$type<CurrencyCode>().notNull(),
    customerId: uuid('customer_id'),
    customerName: text('customer_name'),
    lines: json('lines').$type<SaleLine[]>().notNull(),
    cartDiscountType: text('cart_discount_type').$type<'pct' | 'amount'>(),
    cartDiscountValue: createDecimalColumn('cart_discount_value').notNull(),
    subtotal: createBigintColumn('subtotal').notNull(),
    discountTotal: createBigintColumn('discount_total').notNull(),
    vatTotal: createBigintColumn('vat_total').notNull(),
    total: createBigintColumn('total').notNull(),
    vatRatePct: createDecimalColumn('vat_rate_pct').notNull(),
    paymentMethod: text('payment_method').$type<PaymentMethod>().notNull(),
    payments: json('payments').$type<Payment[]>(),
    changeKept: createBigintColumn('change_kept').notNull(),
    tendered: createBigintColumn('tendered').notNull(),
    change: createBigintColumn('change').notNull(),
    loyaltyEarnPer: createBigintColumn('loyalty_earn_per').notNull(),
    loyaltyPointValue: createBigintColumn('loyalty_point_value').notNull(),
    pointsEarned: createBigintColumn('points_earned').notNull(),
    pointsRedeemed: createBigintColumn('points_redeemed').notNull(),
  },
  (table) => [
    ...createRecordIndexes('sales', table),
    check('sales_total_adds_up', sql`${table.total} = ${table.subtotal} - ${table.discountTotal}`),
    check('sales_vat_range', sql`${table.vatTotal} BETWEEN 0 AND ${table.total}`),
  ],
);

export const saleVoids = pgTable(
  'sale_voids',
  {
    ...createRecordColumns(),
    reason: text('reason').notNull(),
    businessDay: date('business_day').notNull(),
    refunds: json('refunds').$type<Payment[]>().notNull(),
    returns: json('returns').$type<ReturnFigures[]>().notNull(),
    backdatedProductIds: uuid('backdated_product_ids').array().notNull(),
    sale: json('sale').$type<Sale>().notNull(),
  },
  (table) => createRecordIndexes('sale_voids', table),
);

export const setAsideRecords = pgTable(
  'set_aside_records',
  {
    ...createEditableRecordColumns(),
    reason: text('reason').$type<RefusalReason>().notNull(),
    decision: text('decision').$type<SetAsideDecision>(),
    record: json('record').$type<PaidRecord>().notNull(),
  },
  (table) => createRecordIndexes('set_aside_records', table),
);

export const saleReturns = pgTable(
  'sale_returns',
  {
    ...createRecordColumns(),
    saleId: uuid('sale_id').notNull(),
    businessDay: date('business_day').notNull(),
    total: createBigintColumn('total').notNull(),
    pointsDelta: createBigintColumn('points_delta').notNull(),
    note: text('note'),
    refunds: json('refunds').$type<Payment[]>().notNull(),
    lines: json('lines').$type<ReturnLine[]>().notNull(),
    sale: json('sale').$type<Sale>().notNull(),
  },
  (table) => [
    ...createRecordIndexes('sale_returns', table),
    index('sale_returns_by_sale').on(table.storeId, table.saleId),
  ],
);

export const refundExcesses = pgTable(
  'refund_excesses',
  {
    ...createEditableRecordColumns(),
    saleId: uuid('sale_id').notNull(),
    number: text('number').notNull(),
    businessDay: date('business_day').notNull(),
    total: createBigintColumn('total').notNull(),
    isReviewed: boolean('is_reviewed').notNull(),
    payments: json('payments').$type<Payment[]>().notNull(),
  },
  (table) => createRecordIndexes('refund_excesses', table),
);
