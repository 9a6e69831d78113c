import { expect, test } from 'vitest';

import { createI18n } from '@/lib/i18n';
import { en } from '@/locales/en/translation';
import { fr } from '@/locales/fr/translation';

function mapToPlaceholders(translation) {
  if (typeof translation === 'string') return [...new Set(translation.match(/{{.+?}}/g))].sort();
  return Object.fromEntries(
    Object.entries(translation).map(([key, value]) => [key, mapToPlaceholders(value)]),
  );
}

test('French and English have the same keys and placeholders', () => {
  expect(mapToPlaceholders(fr)).toEqual(mapToPlaceholders(en));
});

test.each([
  ['en', '12,500 points'],
  ['fr', '12\u00a0500 points'],
])('a count in a sentence is grouped in %s', (language, text) => {
  expect(createI18n(language).t('customers.pointCount', { count: 12_500 })).toBe(text);
});
