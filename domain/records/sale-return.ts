import type { z } from 'zod';

import type { Money } from '@/domain/money';
import { getBaseQuantity } from '@/domain/packs';
import { getChannel, negatePayments, paymentsSchema, sumPayments, type Payment } from '@/domain/payments';
import { createActivity } from '@/domain/records/activity';
import { derivePaymentEffects } from '@/domain/records/payment-effects';
import type { Sale } from '@/domain/records/sale';
import { deriveRevenueEffects, listLineMovements, listLoyaltyEntries } from '@/domain/records/sale-effects';
import { returnAmountsSchema, sumReturns, type ReturnLine } from '@/domain/returns';
import { businessDaySchema, idSchema, noteSchema } from '@/domain/schemas';
import { defineCreate, requireRecord } from '@/domain/sync/change-definition';
import { combineEffects, type DailyTotal, type Effects } from '@/domain/sync/effects';
import type { BaseRecord, RecordDefinition } from '@/domain/sync/record';
import { RefusalError } from '@/domain/sync/refusal';
import { getBusinessDay } from '@/domain/time';

export const returnFiguresSchema = returnAmountsSchema.extend({
  refunds: paymentsSchema,
  businessDay: businessDaySchema,
});

export type ReturnFigures = z.infer<typeof returnFiguresSchema>;

/** The server trims one that takes back more than is left of its sale. `sale` is a copy. */
export type SaleReturn = BaseRecord &
  ReturnFigures & { saleId: string; total: Money; note: string | null; sale: Sale };

export function pickReturnFigures({ lines, pointsDelta, refunds, businessDay }: SaleReturn): ReturnFigures {
  return { lines, pointsDelta, refunds, businessDay };
}

/** Each line of the return with its sale line, whose `qty` is the returned quantity. */
export function listReturnedLines(
  sale: Sale,
  lines: ReturnLine[],
): (ReturnLine & { line: Sale['lines'][number] })[] {
  return lines.map((returnLine) => {
    const line = sale.lines[returnLine.lineIndex];
    if (!line)
      throw new RefusalError(
        'invalid_change',
        `Sale ${sale.id} has no line at lineIndex ${returnLine.lineIndex}`,
      );
    return { ...returnLine, line: { ...line, qty: returnLine.qty } };
  });
}

/** Goods that do not go back to stock keep their cost, so they stay in the sold quantity. */
export function deriveReturnFigures(sale: Sale, { lines, refunds, businessDay }: ReturnFigures): Effects {
  const figures = listReturnedLines(sale, lines).map(({ line, isRestocked, amount, vat }) => ({
    line,
    lineCount: 0,
    qty: isRestocked ? -getBaseQuantity(line) : 0,
    revenue: -amount,
    vat: -vat,
  }));
  const dailyTotals = refunds.map((refund): DailyTotal => ({
    businessDay,
    metric: 'payment',
    dimension: getChannel(refund),
    amount: -refund.amount,
  }));
  return combineEffects([deriveRevenueEffects(sale, businessDay, figures), { dailyTotals }]);
}

function assertRefundable(sale: Sale, refunds: Payment[]): void {
  if (
    sumPayments(refunds) > sale.total ||
    (sale.customerId === null && sumPayments(refunds, 'account') > 0)
  ) {
    throw new RefusalError(
      'invalid_change',
      `refunds exceed sale ${sale.id} or name an account that it does not have`,
    );
  }
}

export const saleReturnRecord: RecordDefinition<SaleReturn> = {
  group: 'history',
  deriveEffects(saleReturn) {
    const { id: refId, createdAt: at, businessDay, sale, total } = saleReturn;
    const restockedLines = listReturnedLines(sale, saleReturn.lines).flatMap(({ line, isRestocked }) =>
      isRestocked ? line : [],
    );
    return combineEffects([
      deriveReturnFigures(sale, saleReturn),
      derivePaymentEffects(
        'saleReturn',
        { ...saleReturn, customerId: sale.customerId },
        negatePayments(saleReturn.refunds),
      ),
      {
        movements: listLineMovements(restockedLines, 1, { at, refId, reason: 'return' }),
        customerEntries: listLoyaltyEntries(sale.customerId, at, {
          points: saleReturn.pointsDelta,
          spent: -total,
        }),
        dailyTotals: [{ businessDay, metric: 'return_total', dimension: sale.createdBy, amount: total }],
      },
    ]);
  },
};

export const returnGoodsChange = defineCreate({
  recordType: 'saleReturn',
  schema: returnAmountsSchema
    .extend({ saleId: idSchema, refunds: paymentsSchema, note: noteSchema.nullable() })
    .refine(
      (data) => sumPayments(data.refunds) === sumReturns([data]),
      "Expected refunds to add up to the lines' amounts",
    ),
  permissions: ['void_sale'],
  getReference: (data) => ({ type: 'sale', id: data.saleId }),
  buildFields(input) {
    const { data, at } = input.change;
    const sale = requireRecord(input, { type: 'sale', id: data.saleId });
    assertRefundable(sale, data.refunds);
    return {
      ...data,
      sale,
      total: sumReturns([data]),
      businessDay: getBusinessDay(at, input.store.timeZone),
    };
  },
  describeActivity: ({ sale, total, note }) =>
    createActivity(
      'goods_returned',
      { type: 'sale', id: sale.id, summary: sale.number },
      { newValue: total, note },
    ),
});
