import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { sumValues } from '@/domain/money';
import { negatePayments, type Payment } from '@/domain/payments';
import { createActivity } from '@/domain/records/activity';
import { derivePaymentEffects } from '@/domain/records/payment-effects';
import type { Sale } from '@/domain/records/sale';
import { deriveSaleFigures, listLineMovements, listLoyaltyEntries } from '@/domain/records/sale-effects';
import { deriveReturnFigures, returnFiguresSchema, type ReturnFigures } from '@/domain/records/sale-return';
import { computeRefunds, listLineStates, sumReturns } from '@/domain/returns';
import { idSchema, noteSchema } from '@/domain/schemas';
import { defineCreate, requireRecord } from '@/domain/sync/change-definition';
import { combineEffects, type Effects } from '@/domain/sync/effects';
import type { BaseRecord, RecordDefinition } from '@/domain/sync/record';
import { reverseEffects } from '@/domain/sync/reversal';
import { getBusinessDay, type BusinessDay } from '@/domain/time';

/**
 * Its id is the sale's id, so a sale has one void however many devices void it. It holds copies of the sale and
 * of its earlier returns, which makes its effects independent of the order in which records arrive.
 */
export type SaleVoid = BaseRecord & {
  reason: string;
  businessDay: BusinessDay;
  backdatedProductIds: string[];
  refunds: Payment[];
  returns: ReturnFigures[];
  sale: Sale;
};

/** What the returns left of the sale, in the way that it was paid. */
export function computeVoidRefunds(sale: Sale, returns: ReturnFigures[]): Payment[] {
  return computeRefunds(sale, returns, sale.total - sumReturns(returns));
}

function deriveRemainingEffects(sale: Sale, returns: ReturnFigures[]): Effects {
  const { id: refId, createdAt: at } = sale;
  const remainingLines = listLineStates(sale, returns).map(({ line, returned }) => ({
    ...line,
    qty: line.qty - returned.qty,
  }));
  const points =
    sale.pointsEarned - sale.pointsRedeemed + sumValues(returns.map(({ pointsDelta }) => pointsDelta));
  return combineEffects([
    deriveSaleFigures(sale),
    ...returns.map((figures) => deriveReturnFigures(sale, figures)),
    {
      movements: listLineMovements(remainingLines, -1, { at, refId, reason: 'sale' }),
      customerEntries: listLoyaltyEntries(sale.customerId, at, {
        points,
        spent: sale.total - sumReturns(returns),
      }),
    },
  ]);
}

export const saleVoidRecord: RecordDefinition<SaleVoid> = {
  group: 'history',
  deriveEffects(saleVoid) {
    const { businessDay, createdBy: dimension, total, customerId } = saleVoid.sale;
    return combineEffects([
      reverseEffects(deriveRemainingEffects(saleVoid.sale, saleVoid.returns), saleVoid),
      derivePaymentEffects('saleVoid', { ...saleVoid, customerId }, negatePayments(saleVoid.refunds)),
      {
        dailyTotals: [
          { businessDay, metric: 'void_count', dimension, amount: 1 },
          { businessDay, metric: 'void_total', dimension, amount: total },
        ],
      },
    ]);
  },
};

export const voidSaleChange = defineCreate({
  recordType: 'saleVoid',
  schema: z.strictObject({
    saleId: idSchema,
    reason: noteSchema,
    backdatedProductIds: z.array(idSchema).max(LIMITS.saleLineCount),
    /** The returns that the device knew of, which decide what it refunded. */
    returns: z.array(returnFiguresSchema).max(LIMITS.saleLineCount).default([]),
  }),
  permissions: ['void_sale'],
  getRecordId: (data) => data.saleId,
  getReference: (data) => ({ type: 'sale', id: data.saleId }),
  buildFields(input) {
    const { saleId, ...fields } = input.change.data;
    const sale = requireRecord(input, { type: 'sale', id: saleId });
    return {
      ...fields,
      sale,
      refunds: computeVoidRefunds(sale, fields.returns),
      businessDay: getBusinessDay(input.change.at, input.store.timeZone),
    };
  },
  describeActivity: ({ sale, reason }) =>
    createActivity(
      'sale_voided',
      { type: 'sale', id: sale.id, summary: sale.number },
      { oldValue: sale.total, note: reason },
    ),
});
