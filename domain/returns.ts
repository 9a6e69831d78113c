import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { multiplyByRatio, sumValues, type Money } from '@/domain/money';
import { getChannel, listSalePayments, splitPayments, sumPayments, type Payment } from '@/domain/payments';
import type { Quantity } from '@/domain/quantity';
import type { Sale, SaleLine } from '@/domain/records/sale';
import { allocateToLines, computeLineNet } from '@/domain/sale-totals';
import { moneySchema, positiveQuantitySchema } from '@/domain/schemas';

const returnLineSchema = z.strictObject({
  lineIndex: z.int().min(0).lt(LIMITS.saleLineCount),
  qty: positiveQuantitySchema,
  amount: moneySchema,
  vat: moneySchema,
  isRestocked: z.boolean(),
});

export const returnAmountsSchema = z.strictObject({
  lines: z
    .array(returnLineSchema)
    .max(LIMITS.saleLineCount)
    .refine(
      (lines) => new Set(lines.map((line) => line.lineIndex)).size === lines.length,
      'Expected one line a lineIndex',
    ),
  pointsDelta: z.int().min(-LIMITS.amount).max(LIMITS.amount),
});

export type ReturnLine = z.infer<typeof returnLineSchema>;
export type ReturnAmounts = z.infer<typeof returnAmountsSchema>;

/** `amount` is given when the refund has already been paid. */
export type RequestedLine = Pick<ReturnLine, 'lineIndex' | 'qty' | 'isRestocked'> & { amount?: Money };

type LineAmounts = { qty: Quantity; amount: Money; vat: Money };

/** `sold.amount` is what was really paid for the line, after every discount. */
export type LineState = { line: SaleLine; sold: LineAmounts; returned: LineAmounts };

export function listLineStates(sale: Sale, returns: Pick<ReturnAmounts, 'lines'>[]): LineState[] {
  const { lineTotals, lineVats } = allocateToLines(sale.lines, sale.discountTotal, sale.vatRatePct);
  const states = sale.lines.map((line, index) => ({
    line,
    sold: { qty: line.qty, amount: lineTotals[index] ?? 0, vat: lineVats[index] ?? 0 },
    returned: { qty: 0, amount: 0, vat: 0 },
  }));
  for (const { lineIndex, qty, amount, vat } of returns.flatMap(({ lines }) => lines)) {
    const returned = states[lineIndex]?.returned;
    if (!returned) continue;
    returned.qty += qty;
    returned.amount += amount;
    returned.vat += vat;
  }
  return states;
}

export function sumReturns(returns: Pick<ReturnAmounts, 'lines'>[]): Money {
  return sumValues(returns.flatMap(({ lines }) => lines.map((line) => line.amount)));
}

/** Rounds the running total, so that returning everything piece by piece refunds exactly what was paid. */
function computeReturnLine({ sold, returned }: LineState, request: RequestedLine): ReturnLine {
  const qty = Math.min(request.qty, sold.qty - returned.qty);
  const due = Math.max(0, multiplyByRatio(sold.amount, returned.qty + qty, sold.qty) - returned.amount);
  // Two offline devices round independently, so either may have paid one minor unit more than is due.
  const amount =
    request.amount === undefined ? due : Math.min(request.amount, due + 1, sold.amount - returned.amount);
  const vat =
    amount === 0 ? 0 : multiplyByRatio(sold.vat, returned.amount + amount, sold.amount) - returned.vat;
  return { lineIndex: request.lineIndex, isRestocked: request.isRestocked, qty, amount, vat };
}

/** Works out a return that follows `previousReturns`. It takes back no more than they left. */
export function computeReturn(
  sale: Sale,
  previousReturns: ReturnAmounts[],
  requests: RequestedLine[],
): ReturnAmounts {
  const states = listLineStates(sale, previousReturns);
  const lines = requests
    .flatMap((request) => {
      const state = states[request.lineIndex];
      return state ? computeReturnLine(state, request) : [];
    })
    .filter((line) => line.qty > 0);

  const returnedNet = sumValues(
    listLineStates(sale, [...previousReturns, { lines }]).map(({ line, returned }) =>
      multiplyByRatio(computeLineNet(line), returned.qty, line.qty),
    ),
  );
  const getShare = (pointCount: number): number =>
    sale.subtotal === 0 ? 0 : multiplyByRatio(pointCount, returnedNet, sale.subtotal);
  const previousDelta = sumValues(previousReturns.map(({ pointsDelta }) => pointsDelta));
  return { lines, pointsDelta: getShare(sale.pointsRedeemed) - getShare(sale.pointsEarned) - previousDelta };
}

function isOnAccount(payment: Payment): boolean {
  return payment.method === 'account';
}

/** Refunds `amount` the way that the sale was paid. Credit is cancelled before any money is paid out. */
export function computeRefunds(
  sale: Sale,
  previousReturns: { refunds: Payment[] }[],
  amount: Money,
): Payment[] {
  let payments = listSalePayments(sale);
  for (const refund of previousReturns.flatMap(({ refunds }) => refunds)) {
    const isSameChannel = (payment: Payment): boolean => getChannel(payment) === getChannel(refund);
    payments = [
      ...payments.filter((payment) => !isSameChannel(payment)),
      ...splitPayments(payments.filter(isSameChannel), refund.amount).rest,
    ];
  }
  const { taken } = splitPayments(
    [...payments.filter(isOnAccount), ...payments.filter((payment) => !isOnAccount(payment))],
    amount,
  );
  return taken.map((payment) => ({ ...payment, reference: undefined }));
}

/** Limits `paid` to `due`. Money beyond that is the excess. Credit beyond it is dropped, as nothing was paid out. */
export function separateExcess(paid: Payment[], due: Money): { refunds: Payment[]; excess: Payment[] } {
  const { taken, rest } = splitPayments(
    paid.filter((payment) => !isOnAccount(payment)),
    due,
  );
  return {
    refunds: [...taken, ...splitPayments(paid.filter(isOnAccount), due - sumPayments(taken)).taken],
    excess: rest,
  };
}
