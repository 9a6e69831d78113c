import { sql } from 'drizzle-orm';
import { boolean, check, date, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { CurrencyCode } from '@/domain/currencies';
import type { PaymentMethod, Sale, SaleLine } from '@/domain/records/sale';
import type { SaleDecision } from '@/domain/records/set-aside-sale';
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
    backdatedProductIds: uuid('backdated_product_ids').array().notNull(),
    sale: json('sale').$type<Sale>().notNull(),
  },
  (table) => createRecordIndexes('sale_voids', table),
);

export const setAsideSales = pgTable(
  'set_aside_sales',
  {
    ...createEditableRecordColumns(),
    reason: text('reason').$type<RefusalReason>().notNull(),
    decision: text('decision').$type<SaleDecision>(),
    sale: json('sale').$type<Sale>().notNull(),
  },
  (table) => createRecordIndexes('set_aside_sales', table),
);
