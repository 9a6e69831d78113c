import { boolean, date, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { CurrencyCode } from '@/domain/currencies';
import type { Delivery, DeliveryLine } from '@/domain/records/delivery';
import type { CostEntry, StockMovement } from '@/domain/sync/effects';
import {
  createBigintColumn,
  createEditableRecordColumns,
  createRecordColumns,
  createRecordIndexes,
  createTimestampColumn,
} from '@/server/database/columns';

export const suppliers = pgTable(
  'suppliers',
  {
    ...createEditableRecordColumns(),
    name: text('name').notNull(),
    contact: text('contact'),
    note: text('note'),
    archived: boolean('archived').notNull(),
  },
  (table) => createRecordIndexes('suppliers', table),
);

export const deliveries = pgTable(
  'deliveries',
  {
    ...createRecordColumns(),
    documentId: uuid('document_id').notNull(),
    supplierId: uuid('supplier_id').notNull(),
    supplierName: text('supplier_name').notNull(),
    receivedAt: createTimestampColumn('received_at').notNull(),
    businessDay: date('business_day').notNull(),
    currency: text('currency').$type<CurrencyCode>().notNull(),
    total: createBigintColumn('total').notNull(),
    lines: json('lines').$type<DeliveryLine[]>().notNull(),
  },
  (table) => [
    ...createRecordIndexes('deliveries', table),
    index('deliveries_by_supplier').on(table.storeId, table.supplierId),
  ],
);

export const deliveryCancellations = pgTable(
  'delivery_cancellations',
  {
    ...createRecordColumns(),
    reason: text('reason').notNull(),
    backdatedProductIds: uuid('backdated_product_ids').array().notNull(),
    delivery: json('delivery').$type<Delivery>().notNull(),
  },
  (table) => createRecordIndexes('delivery_cancellations', table),
);

export const movementMirrors = pgTable(
  'movement_mirrors',
  { ...createRecordColumns(), movements: json('movements').$type<StockMovement[]>().notNull() },
  (table) => createRecordIndexes('movement_mirrors', table),
);

export const costMirrors = pgTable(
  'cost_mirrors',
  { ...createRecordColumns(), costs: json('costs').$type<CostEntry[]>().notNull() },
  (table) => createRecordIndexes('cost_mirrors', table),
);
