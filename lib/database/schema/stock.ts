import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CurrencyCode } from '@/domain/currencies';
import type { Pack, PackUnit } from '@/domain/packs';
import type { AdjustmentCause } from '@/domain/records/stock-adjustment';
import type { CountLine } from '@/domain/records/stock-count';
import type { MovementReason } from '@/domain/sync/effects';
import {
  createBooleanColumn,
  createEditableRecordColumns,
  createJsonColumn,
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
  tracksStock: createBooleanColumn(),
  packs: createJsonColumn<Pack[]>(),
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

/** The periods that have movements. */
export const movementPeriods = sqliteTable('movement_periods', { period: text().primaryKey() });

export const stockMovements = sqliteTable('stock_movements', {
  period: text().notNull(),
  productId: text().notNull(),
  at: text().notNull(),
  refId: text().notNull(),
  reason: text().$type<MovementReason>().notNull(),
  delta: integer().notNull(),
  counted: integer(),
});

export const costEntries = sqliteTable('cost_entries', {
  productId: text().notNull(),
  at: text().notNull(),
  refId: text().notNull(),
  isReversal: createBooleanColumn(),
  amount: integer().notNull(),
  qty: integer().notNull(),
  currency: text().$type<CurrencyCode>().notNull(),
});

export const stockCounts = sqliteTable('stock_counts', {
  ...createRecordColumns(),
  documentId: text().notNull(),
  category: text(),
  validatedAt: text().notNull(),
  lines: createJsonColumn<CountLine[]>(),
});

/** The lines of a member's open delivery or count. One row each keeps an edit quick however many there are. */
export const draftLines = sqliteTable('draft_lines', {
  userId: text().notNull(),
  draftName: text().$type<'delivery' | 'count'>().notNull(),
  productId: text().notNull(),
  qty: integer().notNull(),
  pack: text({ mode: 'json' }).$type<PackUnit>(),
  unitCost: integer().notNull(),
  lineCost: integer().notNull(),
  enteredAt: text().notNull(),
});
