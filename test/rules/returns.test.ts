import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildSaleFields } from '@/domain/cart';
import { sumValues } from '@/domain/money';
import { computeRefunds, computeReturn, sumReturns } from '@/domain/returns';

import { STORE_SETUP } from '../support/records';

const STORE = { ...STORE_SETUP, loyaltyEarnPer: 100, loyaltyPointValue: 10 };

const lineArbitrary = fc.record({
  unitPrice: fc.nat(9999),
  qty: fc.integer({ min: 1, max: 7000 }),
  lineDiscount: fc.nat(50),
  vatExempt: fc.boolean(),
});

const saleArbitrary = fc
  .record({
    lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 4 }),
    cartDiscountValue: fc.nat(100),
    pointsRedeemed: fc.nat(200),
  })
  .map((cart) =>
    buildSaleFields(
      { ...cart, cartDiscountType: 'pct', customerId: 'fatou' },
      { method: 'cash', tendered: null },
      STORE,
      { number: 'A', at: '2026-03-02T10:00:00.000Z' },
    ),
  );

test('returning everything piece by piece takes back exactly the total, the VAT and the points', () => {
  fc.assert(
    fc.property(saleArbitrary, fc.integer({ min: 300, max: 2000 }), (sale, pieceQty) => {
      const returns = [];
      for (const [lineIndex, line] of sale.lines.entries()) {
        for (let qty = 0; qty < line.qty; qty += pieceQty)
          returns.push(computeReturn(sale, returns, [{ lineIndex, qty: pieceQty, isRestocked: true }]));
      }

      expect(sumReturns(returns)).toBe(sale.total);
      expect(sumValues(returns.map(({ lines }) => lines[0].vat))).toBe(sale.vatTotal);
      expect(sumValues(returns.map(({ pointsDelta }) => pointsDelta))).toBe(
        sale.pointsRedeemed - sale.pointsEarned,
      );
    }),
  );
});

test('a refund cancels credit before it pays money out', () => {
  const sale = {
    payments: [
      { method: 'cash', amount: 2000 },
      { method: 'account', amount: 3000 },
    ],
  };

  expect(computeRefunds(sale, [], 3500)).toEqual([
    { method: 'account', amount: 3000 },
    { method: 'cash', amount: 500 },
  ]);
});
