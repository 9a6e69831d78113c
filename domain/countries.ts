import type { CurrencyCode } from '@/domain/currencies';

export type CountryPreset = {
  currency: CurrencyCode;
  /** The standard rate. It only presets an editable field. */
  vatRatePct: number;
  timeZone: string;
  phonePrefix: string;
};

export const COUNTRIES = {
  BF: { currency: 'XOF', vatRatePct: 18, timeZone: 'Africa/Ouagadougou', phonePrefix: '+226' },
  BJ: { currency: 'XOF', vatRatePct: 18, timeZone: 'Africa/Porto-Novo', phonePrefix: '+229' },
  CD: { currency: 'CDF', vatRatePct: 16, timeZone: 'Africa/Kinshasa', phonePrefix: '+243' },
  CI: { currency: 'XOF', vatRatePct: 18, timeZone: 'Africa/Abidjan', phonePrefix: '+225' },
  CM: { currency: 'XAF', vatRatePct: 19.25, timeZone: 'Africa/Douala', phonePrefix: '+237' },
  CV: { currency: 'CVE', vatRatePct: 15, timeZone: 'Atlantic/Cape_Verde', phonePrefix: '+238' },
  GA: { currency: 'XAF', vatRatePct: 18, timeZone: 'Africa/Libreville', phonePrefix: '+241' },
  GH: { currency: 'GHS', vatRatePct: 20, timeZone: 'Africa/Accra', phonePrefix: '+233' },
  GM: { currency: 'GMD', vatRatePct: 15, timeZone: 'Africa/Banjul', phonePrefix: '+220' },
  GN: { currency: 'GNF', vatRatePct: 18, timeZone: 'Africa/Conakry', phonePrefix: '+224' },
  GW: { currency: 'XOF', vatRatePct: 19, timeZone: 'Africa/Bissau', phonePrefix: '+245' },
  KE: { currency: 'KES', vatRatePct: 16, timeZone: 'Africa/Nairobi', phonePrefix: '+254' },
  MA: { currency: 'MAD', vatRatePct: 20, timeZone: 'Africa/Casablanca', phonePrefix: '+212' },
  ML: { currency: 'XOF', vatRatePct: 18, timeZone: 'Africa/Bamako', phonePrefix: '+223' },
  MR: { currency: 'MRU', vatRatePct: 16, timeZone: 'Africa/Nouakchott', phonePrefix: '+222' },
  NE: { currency: 'XOF', vatRatePct: 19, timeZone: 'Africa/Niamey', phonePrefix: '+227' },
  NG: { currency: 'NGN', vatRatePct: 7.5, timeZone: 'Africa/Lagos', phonePrefix: '+234' },
  RW: { currency: 'RWF', vatRatePct: 18, timeZone: 'Africa/Kigali', phonePrefix: '+250' },
  SL: { currency: 'SLE', vatRatePct: 15, timeZone: 'Africa/Freetown', phonePrefix: '+232' },
  SN: { currency: 'XOF', vatRatePct: 18, timeZone: 'Africa/Dakar', phonePrefix: '+221' },
  TG: { currency: 'XOF', vatRatePct: 18, timeZone: 'Africa/Lome', phonePrefix: '+228' },
  TN: { currency: 'TND', vatRatePct: 19, timeZone: 'Africa/Tunis', phonePrefix: '+216' },
  TZ: { currency: 'TZS', vatRatePct: 18, timeZone: 'Africa/Dar_es_Salaam', phonePrefix: '+255' },
  UG: { currency: 'UGX', vatRatePct: 18, timeZone: 'Africa/Kampala', phonePrefix: '+256' },
  ZA: { currency: 'ZAR', vatRatePct: 15, timeZone: 'Africa/Johannesburg', phonePrefix: '+27' },
  /** Any other country: ISO 3166 leaves ZZ unassigned. */
  ZZ: { currency: 'XOF', vatRatePct: 18, timeZone: 'Africa/Abidjan', phonePrefix: '' },
} satisfies Record<string, CountryPreset>;

export type CountryCode = keyof typeof COUNTRIES;

export const COUNTRY_CODES = Object.keys(COUNTRIES) as CountryCode[];

const DEFAULT_COUNTRY: CountryCode = 'CI';

export const OTHER_COUNTRY: CountryCode = 'ZZ';

/** The presets' zones, which cover every UTC offset of mainland Africa. */
export const TIME_ZONES = [...new Set(Object.values(COUNTRIES).map((country) => country.timeZone))].sort();

/** The time zone comes first, because many phones in the region are set to the French of France. */
export function guessCountry(timeZone: string | null, regionCode: string | null): CountryCode {
  return (
    COUNTRY_CODES.find((code) => COUNTRIES[code].timeZone === timeZone) ??
    COUNTRY_CODES.find((code) => code === regionCode) ??
    DEFAULT_COUNTRY
  );
}

export function findCountryOfContact(contact: string): CountryCode | undefined {
  return COUNTRY_CODES.find(
    (code) => code !== OTHER_COUNTRY && contact.startsWith(COUNTRIES[code].phonePrefix),
  );
}
