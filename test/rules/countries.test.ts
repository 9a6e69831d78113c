import { expect, test } from 'vitest';

import { findCountryOfContact, guessCountry } from '@/domain/countries';

test.each([
  ['Africa/Dakar', 'FR', 'SN'],
  ['Africa/Bamako', 'CI', 'ML'],
  ['UTC', 'BF', 'BF'],
  ['Europe/Paris', 'FR', 'CI'],
  [null, null, 'CI'],
])('a phone in time zone %s with region %s is taken to be in %s', (timeZone, regionCode, country) => {
  expect(guessCountry(timeZone, regionCode)).toBe(country);
});

test.each([
  ['+221775550102', 'SN'],
  ['+33612345678', undefined],
  ['awa@example.test', undefined],
])('the country of contact %s is %s', (contact, country) => {
  expect(findCountryOfContact(contact)).toBe(country);
});
