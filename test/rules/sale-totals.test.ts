import { array, assert, boolean, constantFrom, integer, property, record } from 'fast-check';
import { describe, expect, test } from 'vitest';

import { sumValues } from '@/domain/money';
import { parseNumberInput } from '@/domain/number-input';
import { canRedeemPoints, computeSaleTotals, findTermsProblem } from '@/domain/sale-totals';

import cases from '../fixtures/sale-totals.json';

function evaluateCase({ vatRatePct, lines, cartDiscount, loyalty }) {
  const terms = {
    vatRatePct,
    lines: lines.map((line) => ({ ...line, qty: parseNumberInput(line.qty, 3, 'en').value })),
    cartDiscountType: cartDiscount?.type ?? null,
    cartDiscountValue: cartDiscount?.value ?? 0,
    customerId: loyalty ? 'customer' : null,
    loyaltyEarnPer: loyalty?.earnPer ?? 1000,
    loyaltyPointValue: loyalty?.pointValue ?? 10,
    pointsRedeemed: loyalty?.offered ?? 0,
  };
  const problem = findTermsProblem(terms);
  if (problem) return { refused: problem };
  if (loyalty && !canRedeemPoints(loyalty.offered, loyalty.balance, loyalty.minRedeem))
    return { refused: 'loyalty' };
  return computeSaleTotals(terms);
}

test.each(cases)('$name', ({ sale, expected }) => {
  expect(evaluateCase(sale)).toMatchObject(expected);
});

describe('for any valid sale', () => {
  const lineArbitrary = record({
    unitPrice: integer({ min: 0, max: 10_000_000 }),
    qty: integer({ min: 1, max: 2_000_000 }),
    lineDiscount: integer({ min: 0, max: 5000 }),
    vatExempt: boolean(),
  });
  const termsArbitrary = record({
    lines: array(lineArbitrary, { minLength: 1, maxLength: 12 }),
    vatRatePct: constantFrom(0, 7.5, 18, 19.25, 30),
    cartDiscountType: constantFrom('pct'),
    cartDiscountValue: integer({ min: 0, max: 10_000 }).map((basisPoints) => basisPoints / 100),
    customerId: constantFrom(null, 'customer'),
    loyaltyEarnPer: integer({ min: 1, max: 5000 }),
    loyaltyPointValue: integer({ min: 1, max: 500 }),
    pointsRedeemed: integer({ min: 0, max: 1_000_000 }),
  });

  test('the line totals add up to the total', () => {
    assert(
      property(termsArbitrary, (terms) => {
        const totals = computeSaleTotals(terms);
        expect(sumValues(totals.lineTotals)).toBe(totals.total);
      }),
    );
  });

  test('the VAT of the lines adds up to the VAT total', () => {
    assert(
      property(termsArbitrary, (terms) => {
        const totals = computeSaleTotals(terms);
        expect(sumValues(totals.lineVats)).toBe(totals.vatTotal);
      }),
    );
  });

  test('no line total is negative', () => {
    assert(
      property(termsArbitrary, (terms) => {
        expect(Math.min(...computeSaleTotals(terms).lineTotals)).toBeGreaterThanOrEqual(0);
      }),
    );
  });

  test('recomputing from the points taken, as the server does, gives the same totals', () => {
    assert(
      property(termsArbitrary, (terms) => {
        const totals = computeSaleTotals(terms);
        expect(computeSaleTotals({ ...terms, pointsRedeemed: totals.pointsRedeemed })).toEqual(totals);
      }),
    );
  });
});
