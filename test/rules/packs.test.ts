import { expect, test } from 'vitest';

import { createFormatter } from '@/lib/format';
import { formatStock } from '@/lib/pack-names';

import { STORE_SETUP } from '../support/records';

test.each([
  ['fr', 77, 'carton', 24, '3 cartons + 5'],
  ['fr', 24, 'carton', 24, '1 carton'],
  ['fr', 23, 'carton', 24, '23'],
  ['fr', -30, 'carton', 24, '−30'],
  ['fr', 102.5, 'sac de 50 kg', 50, '2 sacs de 50 kg + 2,5'],
  ['fr', 60, 'plateau', 30, '2 plateaux'],
  ['en', 100, '50 kg bag', 50, '2 50 kg bags'],
  ['en', 25, 'box of 12', 12, '2 boxes of 12 + 1'],
])('in %s, %d units with a %s of %d read "%s"', (language, unitCount, name, size, text) => {
  expect(
    formatStock(unitCount * 1000, [{ name, size: size * 1000 }], createFormatter(language, STORE_SETUP)),
  ).toBe(text);
});
