import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CurrencyCode } from '@/domain/currencies';
import type { Delivery, DeliveryLine } from '@/domain/records/delivery';
import type { CostEntry, StockMovement } from '@/domain/sync/effects';
import {
  createBooleanColumn,
  createEditableRecordColumns,
  createJsonColumn,
  createRecordColumns,
} from '@/lib/database/schema/columns';

export const suppliers = sqliteTable('suppliers', {
  ...createEditableRecordColumns(),
  name: text().notNull(),
  contact: text(),
  note: text(),
  archived: createBooleanColumn(),
  searchText: text().notNull(),
});

export const deliveries = sqliteTable('deliveries', {
  ...createRecordColumns(),
  documentId: text().notNull(),
  supplierId: text().notNull(),
  supplierName: text().notNull(),
  receivedAt: text().notNull(),
  businessDay: text().notNull(),
  currency: text().$type<CurrencyCode>().notNull(),
  total: integer().notNull(),
  lines: createJsonColumn<DeliveryLine[]>(),
});

export const deliveryCancellations = sqliteTable('delivery_cancellations', {
  ...createRecordColumns(),
  reason: text().notNull(),
  backdatedProductIds: createJsonColumn<string[]>(),
  delivery: createJsonColumn<Delivery>(),
});

export const movementMirrors = sqliteTable('movement_mirrors', {
  ...createRecordColumns(),
  movements: createJsonColumn<StockMovement[]>(),
});

export const costMirrors = sqliteTable('cost_mirrors', {
  ...createRecordColumns(),
  costs: createJsonColumn<CostEntry[]>(),
});
