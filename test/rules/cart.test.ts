import { expect, test } from 'vitest';

import { normalizeScannedCode } from '@/domain/barcode';
import {
  addProduct,
  attachCustomer,
  EMPTY_CART,
  findCartProblem,
  removeLine,
  restoreLine,
  stepQuantity,
  updateLine,
} from '@/domain/cart';

const STORE = { vatRatePct: 18, loyaltyEarnPer: 1000, loyaltyPointValue: 10 };

function fillCart(productIds) {
  return productIds.reduce(
    (cart, id) => addProduct(cart, { id, name: id, salePrice: 500, vatExempt: false }),
    EMPTY_CART,
  );
}

test('adding a product twice raises its quantity', () => {
  expect(fillCart(['rice', 'rice']).lines).toMatchObject([{ qty: 2000 }]);
});

test('stepping a fractional quantity below zero removes the line', () => {
  const cart = updateLine(fillCart(['rice']), 'rice', { qty: 250 });

  expect(stepQuantity(cart, 'rice', -1).lines).toEqual([]);
});

test('removing the last line also drops the customer', () => {
  const cart = attachCustomer(fillCart(['rice']), { id: 'fatou', name: 'Fatou' });

  expect(removeLine(cart, 'rice')).toEqual(EMPTY_CART);
});

test('restoring a removed line keeps its position and what was added since', () => {
  const previousCart = fillCart(['rice', 'oil']);

  const cart = restoreLine(fillCart(['oil', 'salt']), previousCart, 'rice');

  expect(cart.lines.map((line) => line.productId)).toEqual(['rice', 'oil', 'salt']);
});

test('a discount that the remaining lines no longer cover is a problem', () => {
  const cart = { ...fillCart(['rice', 'oil']), cartDiscountType: 'amount', cartDiscountValue: 700 };

  expect(findCartProblem(removeLine(cart, 'oil'), STORE)).toBe('cartDiscount');
});

test.each([
  [1000, null],
  [1001, 'lineCount'],
])('a cart of %i lines has problem %s', (lineCount, expected) => {
  const cart = fillCart(Array.from({ length: lineCount }, (_, index) => String(index)));

  expect(findCartProblem(cart, STORE)).toBe(expected);
});

test.each([
  ['-&_&&àà("àà&_', '6181100530018'],
  [' PA-01\n', 'PA-01'],
])('scanned text %j is code %s', (text, expected) => {
  expect(normalizeScannedCode(text)).toBe(expected);
});
