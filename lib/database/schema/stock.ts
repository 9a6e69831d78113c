import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CurrencyCode } from '@/domain/currencies';
import type { AdjustmentCause } from '@/domain/records/stock-adjustment';
import type { MovementReason } from '@/domain/sync/effects';
import {
  createBooleanColumn,
  createEditableRecordColumns,
  createRecordColumns,
} from '@/lib/database/schema/columns';

export const products = sqliteTable('products', {
  ...createEditableRecordColumns(),
  name: text().notNull(),
  sku: text(),
  barcode: text(),
  category: text(),
  unit: text().notNull(),
  salePrice: integer().notNull(),
  priceCurrency: text().$type<CurrencyCode>().notNull(),
  lowStockThreshold: integer(),
  vatExempt: createBooleanColumn(),
  archived: createBooleanColumn(),
  foldedName: text().notNull(),
  searchText: text().notNull(),
});

export const productCosts = sqliteTable('product_costs', {
  ...createRecordColumns(),
  productId: text().notNull(),
  amount: integer().notNull(),
  qty: integer().notNull(),
  currency: text().$type<CurrencyCode>().notNull(),
});

export const stockAdjustments = sqliteTable('stock_adjustments', {
  ...createRecordColumns(),
  productId: text().notNull(),
  delta: integer().notNull(),
  cause: text().$type<AdjustmentCause>().notNull(),
  note: text(),
});

export const stockMovements = sqliteTable('stock_movements', {
  productId: text().notNull(),
  at: text().notNull(),
  refId: text().notNull(),
  reason: text().$type<MovementReason>().notNull(),
  delta: integer().notNull(),
  counted: integer(),
});
