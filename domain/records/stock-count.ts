import { z } from 'zod';

import { createActivity } from '@/domain/records/activity';
import { createPartLinesSchema, isFirstPart } from '@/domain/records/document-part';
import { codeSchema, idSchema, quantitySchema, timestampSchema } from '@/domain/schemas';
import { defineCreate } from '@/domain/sync/change-definition';
import type { BaseRecord, RecordDefinition } from '@/domain/sync/record';
import { getEarlierTimestamp, type Timestamp } from '@/domain/time';

const countLineSchema = z.strictObject({
  productId: idSchema,
  /** What the counting device knew. Differences are derived from the movements, not from this. */
  expected: z.int(),
  counted: quantitySchema,
  countedAt: timestampSchema,
});

const countDataSchema = z.strictObject({
  documentId: idSchema,
  /** Null for the whole shop. */
  category: codeSchema.nullable(),
  lines: createPartLinesSchema(countLineSchema),
});

export type CountLine = z.infer<typeof countLineSchema>;

type CountData = z.infer<typeof countDataSchema>;

/** One part of a validated count. An open count is a draft on its device. */
export type StockCount = BaseRecord & CountData & { validatedAt: Timestamp };

function mapCountTimestamps(data: CountData, mapTimestamp: (at: Timestamp) => Timestamp): CountData {
  return { ...data, lines: data.lines.map((line) => ({ ...line, countedAt: mapTimestamp(line.countedAt) })) };
}

export const stockCountRecord: RecordDefinition<StockCount> = {
  group: 'history',
  deriveEffects: ({ id: refId, lines }) => ({
    movements: lines.map(({ productId, counted, countedAt }) => ({
      productId,
      at: countedAt,
      refId,
      reason: 'count',
      delta: 0,
      counted,
    })),
  }),
};

export const validateCountChange = defineCreate({
  recordType: 'stockCount',
  schema: countDataSchema,
  permissions: ['stock_count'],
  mapTimestamps: mapCountTimestamps,
  buildFields: ({ change }) => ({
    ...mapCountTimestamps(change.data, (countedAt) => getEarlierTimestamp(countedAt, change.at)),
    validatedAt: change.at,
  }),
  describeActivity: (count) =>
    isFirstPart(count)
      ? createActivity('count_validated', { type: 'stockCount', id: count.id, summary: count.category ?? '' })
      : null,
});
