import { assert, property, string } from 'fast-check';
import { expect, test } from 'vitest';

import { normalizePhone } from '@/domain/phone';
import { parseReceiptNumber } from '@/domain/receipt-number';
import { foldText, isStorableText, sanitizeText } from '@/domain/text';

test.each([
  ['  Pâte   d’Arachide ', "pate d'arachide"],
  ['ŒUFS', 'oeufs'],
  ['Kpɔ̃', 'kpo'],
])('"%s" folds to "%s"', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each(['a\u0000b', 'a\ud83d'])('%j is not storable', (text) => {
  expect(isStorableText(text)).toBe(false);
});

test('sanitizing keeps emoji', () => {
  expect(sanitizeText(' Piment\t🌶️ ')).toBe('Piment 🌶️');
});

test('any sanitized text is storable', () => {
  assert(
    property(string({ unit: 'binary' }), (text) => {
      expect(isStorableText(sanitizeText(text.slice(1)))).toBe(true);
    }),
  );
});

test.each([
  ['77 123 45 67', '+221', '+221771234567'],
  ['00221 77-123-45-67', '+225', '+221771234567'],
  ['221771234567', '+221', '+221771234567'],
  ['07.07.12.34.56', '+225', '+2250707123456'],
  ['0803 123 4567', '+234', '+2348031234567'],
  ['(+233) 024 123 4567', '+221', '+233241234567'],
  ['123', '+221', null],
])('phone "%s" in a %s store is %s', (text, phonePrefix, expected) => {
  expect(normalizePhone(text, phonePrefix)).toBe(expected);
});

test.each([
  ['KBT-0042', { prefix: 'KBT', counter: 42 }],
  ['kbt 42', { prefix: 'KBT', counter: 42 }],
  ['n° 42', { prefix: '', counter: 42 }],
  ['kb', { prefix: 'KB', counter: null }],
])('receipt number "%s" is parsed', (text, expected) => {
  expect(parseReceiptNumber(text)).toEqual(expected);
});
