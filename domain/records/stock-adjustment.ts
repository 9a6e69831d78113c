import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { createProductActivity } from '@/domain/records/product';
import { idSchema, noteSchema } from '@/domain/schemas';
import { defineCreate, requireRecord } from '@/domain/sync/change-definition';
import type { BaseRecord, RecordDefinition } from '@/domain/sync/record';

export const ADJUSTMENT_CAUSES = [
  'opening',
  'breakage',
  'expired',
  'own_use',
  'loss',
  'found',
  'other',
] as const;

export type AdjustmentCause = (typeof ADJUSTMENT_CAUSES)[number];

const stockAdjustmentFieldsSchema = z.strictObject({
  productId: idSchema,
  delta: z.int().min(-LIMITS.quantity).max(LIMITS.quantity),
  cause: z.enum(ADJUSTMENT_CAUSES),
  note: noteSchema.nullable(),
});

export type StockAdjustmentFields = z.infer<typeof stockAdjustmentFieldsSchema>;

/** Opening stock or a correction: the source of a `manual` movement. */
export type StockAdjustment = BaseRecord & StockAdjustmentFields;

export const stockAdjustmentRecord: RecordDefinition<StockAdjustment> = {
  group: 'history',
  deriveEffects: ({ id, productId, createdAt, delta }) => ({
    movements: [{ productId, at: createdAt, refId: id, reason: 'manual', delta, counted: null }],
  }),
};

export const createStockAdjustmentChange = defineCreate({
  recordType: 'stockAdjustment',
  schema: stockAdjustmentFieldsSchema,
  permissions: ['manage_products'],
  getReference: (data) => ({ type: 'product', id: data.productId }),
  buildFields: ({ change }) => change.data,
  describeActivity(adjustment, input) {
    const product = requireRecord(input, { type: 'product', id: adjustment.productId });
    return createProductActivity('stock_adjusted', product, {
      newValue: adjustment.delta,
      note: adjustment.note,
    });
  },
});
