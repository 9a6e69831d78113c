import fc from 'fast-check';
import { expect, test } from 'vitest';

import { listSalePayments, sumPayments } from '@/domain/payments';
import { computeTender, isTenderValid, suggestTenderedAmounts } from '@/domain/tender';

const meansArbitrary = fc.constantFrom(
  { method: 'cash' },
  { method: 'card' },
  { method: 'account' },
  { method: 'mobile_money', wallet: 'Wave' },
);

test("a sale's payments add up to its total", () => {
  const partsArbitrary = fc.array(
    fc
      .tuple(meansArbitrary, fc.integer({ min: 1, max: 9999 }))
      .map(([means, amount]) => ({ ...means, amount })),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(
      partsArbitrary,
      meansArbitrary,
      fc.integer({ min: 1, max: 9999 }),
      fc.nat(5000),
      (parts, means, due, surplus) => {
        const total = sumPayments(parts) + due;

        const sale = {
          ...computeTender({ ...means, parts, tendered: due + surplus }, total),
          total,
          customerId: 'fatou',
        };

        expect(sumPayments(listSalePayments(sale))).toBe(total);
        expect(sale.change).toBe(means.method === 'cash' ? surplus : 0);
        expect(isTenderValid(sale)).toBe(true);
      },
    ),
  );
});

test('a split sale keeps paymentMethod, tendered and change', () => {
  const parts = [{ method: 'mobile_money', wallet: 'Wave', amount: 3000 }];

  expect(computeTender({ method: 'cash', tendered: 2000, parts }, 4500)).toMatchObject({
    paymentMethod: 'mobile_money',
    tendered: 5000,
    change: 500,
  });
});

test.each([
  ['credit without a customer', { method: 'account', tendered: null }, null],
  ['change kept without a customer', { method: 'cash', tendered: 2000, changeKept: 25 }, null],
  ['more change kept than is due', { method: 'cash', tendered: 1025, changeKept: 50 }, 'fatou'],
  [
    'parts above the total',
    { method: 'cash', tendered: null, parts: [{ method: 'card', amount: 1001 }] },
    null,
  ],
])('%s is not a valid tender', (_name, tender, customerId) => {
  expect(isTenderValid({ ...computeTender(tender, 1000), total: 1000, customerId })).toBe(false);
});

test.each([
  [650, 'XOF', [700, 1000, 2000, 5000, 10_000]],
  [5000, 'XOF', [6000, 10_000]],
  [125_050, 'NGN', [130_000, 140_000, 150_000, 200_000]],
])('a total of %i %s suggests %j', (total, currency, expected) => {
  expect(suggestTenderedAmounts(total, currency)).toEqual(expected);
});
