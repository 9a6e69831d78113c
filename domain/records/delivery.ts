import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { multiplyByRatio, sumValues, type Money } from '@/domain/money';
import { getBaseQuantity, packUnitSchema } from '@/domain/packs';
import { ONE_UNIT } from '@/domain/quantity';
import { createActivity } from '@/domain/records/activity';
import { createPartLinesSchema, isFirstPart } from '@/domain/records/document-part';
import { assertStoreCurrency } from '@/domain/records/store';
import {
  currencySchema,
  idSchema,
  moneySchema,
  noteSchema,
  positiveQuantitySchema,
  timestampSchema,
} from '@/domain/schemas';
import { defineCreate, requireRecord } from '@/domain/sync/change-definition';
import type { Effects } from '@/domain/sync/effects';
import type { BaseRecord, RecordDefinition } from '@/domain/sync/record';
import { reverseEffects } from '@/domain/sync/reversal';
import { getBusinessDay, getEarlierTimestamp, type BusinessDay } from '@/domain/time';

const deliveryLineSchema = z.strictObject({
  productId: idSchema,
  qty: positiveQuantitySchema,
  unitCost: moneySchema,
  /** If present, `qty` and `unitCost` refer to this pack. */
  pack: packUnitSchema.optional(),
});

export type DeliveryLine = z.infer<typeof deliveryLineSchema>;

export function computeLineCost(line: Pick<DeliveryLine, 'qty' | 'unitCost'>): Money {
  return multiplyByRatio(line.unitCost, line.qty, ONE_UNIT);
}

export function isLineInRange(line: Omit<DeliveryLine, 'productId'>): boolean {
  return (
    computeLineCost(line) <= LIMITS.amount && positiveQuantitySchema.safeParse(getBaseQuantity(line)).success
  );
}

const deliveryDataSchema = z.strictObject({
  documentId: idSchema,
  supplierId: idSchema,
  receivedAt: timestampSchema,
  currency: currencySchema,
  lines: createPartLinesSchema(
    deliveryLineSchema.refine(isLineInRange, 'Expected the cost and the base quantity within their limits'),
  ),
});

/** One part of a delivery. `total` covers this part's lines. */
export type Delivery = BaseRecord &
  z.infer<typeof deliveryDataSchema> & { supplierName: string; businessDay: BusinessDay; total: Money };

/** Its id is the id of the part that it cancels. */
export type DeliveryCancellation = BaseRecord & {
  reason: string;
  backdatedProductIds: string[];
  delivery: Delivery;
};

function deriveDeliveryEffects({ id: refId, receivedAt: at, currency, lines }: Delivery): Partial<Effects> {
  return {
    movements: lines.map((line) => ({
      productId: line.productId,
      at,
      refId,
      reason: 'delivery',
      delta: getBaseQuantity(line),
      counted: null,
    })),
    // Free goods do not make the product's cost 0.
    costs: lines
      .filter((line) => line.unitCost > 0)
      .map(({ productId, unitCost, pack }) => ({
        productId,
        at,
        refId,
        isReversal: false,
        amount: unitCost,
        qty: pack?.size ?? ONE_UNIT,
        currency,
      })),
  };
}

export const deliveryRecord: RecordDefinition<Delivery> = {
  group: 'purchasing',
  deriveEffects: deriveDeliveryEffects,
};

export const deliveryCancellationRecord: RecordDefinition<DeliveryCancellation> = {
  group: 'purchasing',
  deriveEffects: (cancellation) => reverseEffects(deriveDeliveryEffects(cancellation.delivery), cancellation),
};

export const receiveDeliveryChange = defineCreate({
  recordType: 'delivery',
  schema: deliveryDataSchema,
  permissions: ['receive_delivery'],
  getReference: (data) => ({ type: 'supplier', id: data.supplierId }),
  mapTimestamps: (data, mapTimestamp) => ({ ...data, receivedAt: mapTimestamp(data.receivedAt) }),
  buildFields(input) {
    const { data, at } = input.change;
    assertStoreCurrency(data.currency, input.store);
    const receivedAt = getEarlierTimestamp(data.receivedAt, at);
    return {
      ...data,
      receivedAt,
      supplierName: requireRecord(input, { type: 'supplier', id: data.supplierId }).name,
      businessDay: getBusinessDay(receivedAt, input.store.timeZone),
      total: sumValues(data.lines.map(computeLineCost)),
    };
  },
  describeActivity: (delivery) =>
    isFirstPart(delivery)
      ? createActivity('delivery_received', {
          type: 'delivery',
          id: delivery.id,
          summary: delivery.supplierName,
        })
      : null,
});

export const cancelDeliveryChange = defineCreate({
  recordType: 'deliveryCancellation',
  schema: z.strictObject({
    deliveryId: idSchema,
    reason: noteSchema,
    backdatedProductIds: z.array(idSchema).max(LIMITS.partLineCount),
  }),
  permissions: ['receive_delivery'],
  getRecordId: (data) => data.deliveryId,
  getReference: (data) => ({ type: 'delivery', id: data.deliveryId }),
  buildFields(input) {
    const { deliveryId, ...fields } = input.change.data;
    return { ...fields, delivery: requireRecord(input, { type: 'delivery', id: deliveryId }) };
  },
  describeActivity({ delivery, reason }) {
    if (!isFirstPart(delivery)) return null;
    return createActivity(
      'delivery_cancelled',
      { type: 'delivery', id: delivery.id, summary: delivery.supplierName },
      { note: reason },
    );
  },
});
