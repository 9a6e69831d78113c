import { expect, test } from 'vitest';

import { parseNumberInput } from '@/domain/number-input';
import { computeLineGross } from '@/domain/sale-totals';

test.each([
  ['1180', 0, 'fr', 1180],
  ['1,180', 0, 'fr', 1180],
  ['1.180', 0, 'en', 1180],
  ['2 000', 0, 'fr', 2000],
  ['2\u202f000', 0, 'fr', 2000],
  ['1.250.000', 0, 'fr', 1_250_000],
  ['1180,00', 0, 'fr', 1180],
  ['0', 0, 'fr', 0],
  ['1,5', 3, 'en', 1500],
  ['1.5', 3, 'fr', 1500],
  [',5', 3, 'fr', 500],
  ['2,', 3, 'fr', 2000],
  ['0.125', 3, 'fr', 125],
  ['1,005', 3, 'fr', 1005],
  ['1.005', 3, 'en', 1005],
  ['1,250.50', 2, 'en', 125_050],
  ['1.250,50', 2, 'fr', 125_050],
  ['1,250', 2, 'en', 125_000],
  ['12,5', 2, 'en', 1250],
])('"%s" with %i decimals in %s is %i', (text, decimalCount, language, value) => {
  expect(parseNumberInput(text, decimalCount, language)).toEqual({ value });
});

test.each([
  ['', 0, 'fr', 'not_a_number'],
  [',', 3, 'fr', 'not_a_number'],
  ['-5', 0, 'fr', 'not_a_number'],
  ['1e3', 0, 'fr', 'not_a_number'],
  ['1,2,3', 0, 'fr', 'not_a_number'],
  ['1,5', 0, 'fr', 'too_many_decimals'],
  ['0.0005', 3, 'en', 'too_many_decimals'],
  ['1.500', 3, 'fr', 'ambiguous_separator'],
  ['1,500', 3, 'en', 'ambiguous_separator'],
  ['1.250', 2, 'en', 'ambiguous_separator'],
])('"%s" with %i decimals in %s is refused as %s', (text, decimalCount, language, problem) => {
  expect(parseNumberInput(text, decimalCount, language)).toEqual({ problem });
});

test('in French, quantity "1,5" at price "2 000" comes to 3,000', () => {
  const qty = parseNumberInput('1,5', 3, 'fr').value;
  const unitPrice = parseNumberInput('2 000', 0, 'fr').value;
  expect(computeLineGross({ qty, unitPrice })).toBe(3000);
});
