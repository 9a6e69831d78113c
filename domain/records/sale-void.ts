import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { createActivity } from '@/domain/records/activity';
import type { Sale } from '@/domain/records/sale';
import { deriveSaleEffects } from '@/domain/records/sale-effects';
import { idSchema, noteSchema } from '@/domain/schemas';
import { defineCreate, requireRecord } from '@/domain/sync/change-definition';
import type { BaseRecord, RecordDefinition } from '@/domain/sync/record';
import { reverseEffects } from '@/domain/sync/reversal';
import { getBusinessDay, type BusinessDay } from '@/domain/time';

/** Its id is the sale's id, so a sale has one void however many devices void it. */
export type SaleVoid = BaseRecord & {
  reason: string;
  businessDay: BusinessDay;
  backdatedProductIds: string[];
  /** A copy, which makes the void's effects independent of the order in which records arrive. */
  sale: Sale;
};

export const saleVoidRecord: RecordDefinition<SaleVoid> = {
  group: 'history',
  deriveEffects(saleVoid) {
    const { businessDay, createdBy: dimension, total } = saleVoid.sale;
    const effects = reverseEffects(deriveSaleEffects(saleVoid.sale), saleVoid);
    effects.dailyTotals.push(
      { businessDay, metric: 'void_count', dimension, amount: 1 },
      { businessDay, metric: 'void_total', dimension, amount: total },
    );
    return effects;
  },
};

export const voidSaleChange = defineCreate({
  recordType: 'saleVoid',
  schema: z.strictObject({
    saleId: idSchema,
    reason: noteSchema,
    backdatedProductIds: z.array(idSchema).max(LIMITS.saleLineCount),
  }),
  permissions: ['void_sale'],
  getRecordId: (data) => data.saleId,
  getReference: (data) => ({ type: 'sale', id: data.saleId }),
  buildFields(input) {
    const { data, at } = input.change;
    return {
      reason: data.reason,
      businessDay: getBusinessDay(at, input.store.timeZone),
      backdatedProductIds: data.backdatedProductIds,
      sale: requireRecord(input, { type: 'sale', id: data.saleId }),
    };
  },
  describeActivity: ({ sale, reason }) =>
    createActivity(
      'sale_voided',
      { type: 'sale', id: sale.id, summary: sale.number },
      { oldValue: sale.total, note: reason },
    ),
});
