import { assert, constantFrom, integer, property, record, uniqueArray } from 'fast-check';
import { expect, test } from 'vitest';

import { mergeFields } from '@/domain/sync/field-merge';
import { formatTimestamp } from '@/domain/time';

const PRODUCT = { name: 'Riz', salePrice: 100, updatedAt: formatTimestamp(0), fieldStamps: {} };

function mergeEdits(edits) {
  return edits.reduce(
    (product, { fields, timeMs, deviceId }) =>
      mergeFields(product, fields, formatTimestamp(timeMs), deviceId),
    PRODUCT,
  );
}

test('edits of different fields both stand', () => {
  const merged = mergeEdits([
    { fields: { name: 'Riz brisé' }, timeMs: 2, deviceId: 'a' },
    { fields: { salePrice: 500 }, timeMs: 1, deviceId: 'b' },
  ]);
  expect(merged).toMatchObject({ name: 'Riz brisé', salePrice: 500 });
});

test('a tie goes to the greater device id', () => {
  const merged = mergeEdits([
    { fields: { salePrice: 600 }, timeMs: 1, deviceId: 'b' },
    { fields: { salePrice: 500 }, timeMs: 1, deviceId: 'a' },
  ]);
  expect(merged.salePrice).toBe(600);
});

test('the order in which edits arrive does not change the result', () => {
  const editArbitrary = record({
    fields: record(
      { name: constantFrom('A', 'B'), salePrice: integer({ min: 0, max: 9 }) },
      { requiredKeys: [] },
    ),
    timeMs: integer({ min: 1, max: 4 }),
    deviceId: constantFrom('a', 'b', 'c'),
  });
  assert(
    property(uniqueArray(editArbitrary, { selector: (edit) => edit.timeMs + edit.deviceId }), (edits) => {
      expect(mergeEdits(edits.toReversed())).toEqual(mergeEdits(edits));
    }),
  );
});
