import { expect, test } from 'vitest';

import { en } from '@/locales/en/translation';
import { fr } from '@/locales/fr/translation';

function mapToPlaceholders(translation) {
  if (typeof translation === 'string') return [...new Set(translation.match(/{{\w+}}/g))].sort();
  return Object.fromEntries(
    Object.entries(translation).map(([key, value]) => [key, mapToPlaceholders(value)]),
  );
}

test('French and English have the same keys and placeholders', () => {
  expect(mapToPlaceholders(fr)).toEqual(mapToPlaceholders(en));
});
