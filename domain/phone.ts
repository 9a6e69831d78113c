import { getCountries, getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns the E.164 form of a typed number, or null. A national number gets `phonePrefix`, such as `+221`. */
export function normalizePhone(text: string, phonePrefix: string): string | null {
  const defaultCountry = getCountries().find(
    (country) => `+${getCountryCallingCode(country)}` === phonePrefix,
  );
  const phone = parsePhoneNumberFromString(text.trim().replace(/^00/, '+'), defaultCountry);
  return phone?.isPossible() ? phone.number : null;
}

/** Other text, such as an e-mail address, is returned as it is. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone, { extract: false })?.formatInternational() ?? phone;
}

/** True for digits with the punctuation that people put in phone numbers. */
export function isPhoneLike(text: string): boolean {
  return /^[\d\s+().-]+$/.test(text);
}

export function isNationalPhoneLike(text: string): boolean {
  return isPhoneLike(text) && !/^\W*(\+|00)/.test(text);
}
