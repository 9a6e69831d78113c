import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { CurrencyCode } from '@/domain/currencies';
import type { Pack } from '@/domain/packs';
import type { AdjustmentCause } from '@/domain/records/stock-adjustment';
import type { CountLine } from '@/domain/records/stock-count';
import type { MovementReason } from '@/domain/sync/effects';
import {
  createBigintColumn,
  createEditableRecordColumns,
  createRecordColumns,
  createRecordIndexes,
  createTimestampColumn,
} from '@/server/database/columns';

export const products = pgTable(
  'products',
  {
    ...createEditableRecordColumns(),
    name: text('name').notNull(),
    foldedName: text('folded_name').notNull(),
    sku: text('sku'),
    barcode: text('barcode'),
    category: text('category'),
    unit: text('unit').notNull(),
    salePrice: createBigintColumn('sale_price').notNull(),
    priceCurrency: text('price_currency').$type<CurrencyCode>().notNull(),
    lowStockThreshold: integer('low_stock_threshold'),
    vatExempt: boolean('vat_exempt').notNull(),
    tracksStock: boolean('tracks_stock').notNull(),
    packs: json('packs').$type<Pack[]>().notNull(),
    archived: boolean('archived').notNull(),
  },
  (table) => [
    ...createRecordIndexes('products', table),
    uniqueIndex('products_by_name')
      .on(table.storeId, table.foldedName)
      .where(sql`NOT ${table.deleted}`),
    check('products_sale_price_range', sql`${table.salePrice} >= 0`),
  ],
);

export const productCosts = pgTable(
  'product_costs',
  {
    ...createRecordColumns(),
    productId: uuid('product_id').notNull(),
    amount: createBigintColumn('amount').notNull(),
    qty: createBigintColumn('qty').notNull(),
    currency: text('currency').$type<CurrencyCode>().notNull(),
  },
  (table) => [
    ...createRecordIndexes('product_costs', table),
    check('product_costs_range', sql`${table.amount} >= 0 AND ${table.qty} > 0`),
  ],
);

export const stockAdjustments = pgTable(
  'stock_adjustments',
  {
    ...createRecordColumns(),
    productId: uuid('product_id').notNull(),
    delta: createBigintColumn('delta').notNull(),
    cause: text('cause').$type<AdjustmentCause>().notNull(),
    note: text('note'),
  },
  (table) => createRecordIndexes('stock_adjustments', table),
);

/** `product_id` has no foreign key, because a sale may arrive before its product. */
export const stockMovements = pgTable(
  'stock_movements',
  {
    storeId: uuid('store_id').notNull(),
    productId: uuid('product_id').notNull(),
    at: createTimestampColumn('at').notNull(),
    refId: uuid('ref_id').notNull(),
    reason: text('reason').$type<MovementReason>().notNull(),
    delta: createBigintColumn('delta').notNull(),
    counted: createBigintColumn('counted'),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.productId, table.at, table.refId, table.reason] })],
);

export const stockCounts = pgTable(
  'stock_counts',
  {
    ...createRecordColumns(),
    documentId: uuid('document_id').notNull(),
    category: text('category'),
    validatedAt: createTimestampColumn('validated_at').notNull(),
    lines: json('lines').$type<CountLine[]>().notNull(),
  },
  (table) => createRecordIndexes('stock_counts', table),
);

export const stockAlerts = pgTable(
  'stock_alerts',
  {
    ...createRecordColumns(),
    productId: uuid('product_id').notNull(),
    stockQty: createBigintColumn('stock_qty').notNull(),
    threshold: createBigintColumn('threshold').notNull(),
    isOpen: boolean('is_open').notNull(),
  },
  (table) => [
    ...createRecordIndexes('stock_alerts', table),
    index('stock_alerts_by_product').on(table.storeId, table.isOpen, table.productId),
  ],
);
