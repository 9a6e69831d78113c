import { format as formatDate } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import { CURRENCIES, type CurrencyCode } from '@/domain/currencies';
import { DECIMAL_SEPARATORS, type Language } from '@/domain/language';
import { convertToBasisPoints, type Money } from '@/domain/money';
import type { DayRange } from '@/domain/periods';
import { QUANTITY_DECIMAL_COUNT, type Quantity } from '@/domain/quantity';
import type { Role } from '@/domain/records/team';
import { getLocalDateTime, type BusinessDay, type Timestamp } from '@/domain/time';

const MAX_LISTED_NAME_COUNT = 3;
const NO_BREAK_SPACE = '\u00a0';
const GROUP_SEPARATORS = { fr: NO_BREAK_SPACE, en: ',' };
const DATE_LOCALES = { fr, en: enGB };

export type Formatter = {
  language: Language;
  formatMoney: (amount: Money) => string;
  formatQuantity: (qty: Quantity) => string;
  /** With its sign: `+2`, `−0.5`. */
  formatDelta: (qty: Quantity) => string;
  formatInteger: (value: number) => string;
  formatPercentage: (percentage: number) => string;
  formatDay: (day: BusinessDay, pattern?: string) => string;
  formatRange: (range: DayRange) => string;
  formatDateTime: (at: Timestamp) => string;
  /** Without the year, for list rows. */
  formatShortDateTime: (at: Timestamp) => string;
};

/** All that code outside React needs to write text for the user. */
export type Localizer = Formatter & { t: TFunction };

/** Writes `value / 10^decimalCount` as a number field shows it: no grouping and no trailing zeros. */
export function formatNumberInput(value: number | null, decimalCount: number, language: Language): string {
  return value === null ? '' : String(value / 10 ** decimalCount).replace('.', DECIMAL_SEPARATORS[language]);
}

function formatMagnitude(digits: string, language: Language): string {
  const [integerDigits = '', fractionDigits] = digits.split('.');
  const grouped = integerDigits.replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATORS[language]);
  return fractionDigits ? grouped + DECIMAL_SEPARATORS[language] + fractionDigits : grouped;
}

/** Numbers do not go through Intl, whose output differs between Android versions and which is slow there. */
export function formatNumber(value: number, language: Language): string {
  return (value < 0 ? '−' : '') + formatMagnitude(String(Math.abs(value)), language);
}

export function createFormatter(
  language: Language,
  store: { currency: CurrencyCode; timeZone: string },
): Formatter {
  const { decimalCount, symbol } = CURRENCIES[store.currency];
  const hasLeadingSymbol = language === 'en' && decimalCount > 0;

  function formatLocalTime(localTime: string, pattern: string): string {
    return formatDate(parseISO(localTime), pattern, { locale: DATE_LOCALES[language] });
  }

  const formatDay = (day: BusinessDay, pattern = 'd MMM yyyy'): string => formatLocalTime(day, pattern);
  const formatQuantity = (qty: Quantity): string =>
    formatNumber(qty / 10 ** QUANTITY_DECIMAL_COUNT, language);

  return {
    language,
    formatMoney(amount) {
      const sign = amount < 0 ? '−' : '';
      const magnitude = formatMagnitude(
        (Math.abs(amount) / 10 ** decimalCount).toFixed(decimalCount),
        language,
      );
      return hasLeadingSymbol ? sign + symbol + magnitude : sign + magnitude + NO_BREAK_SPACE + symbol;
    },
    formatQuantity,
    formatDelta: (qty) => (qty > 0 ? '+' : '') + formatQuantity(qty),
    formatInteger: (value) => formatNumber(value, language),
    formatPercentage: (percentage) =>
      `${formatNumber(convertToBasisPoints(percentage) / 100, language)}${language === 'fr' ? NO_BREAK_SPACE : ''}%`,
    formatDay,
    formatRange: ({ firstDay, lastDay }) =>
      firstDay === lastDay ? formatDay(firstDay) : `${formatDay(firstDay)} – ${formatDay(lastDay)}`,
    formatDateTime: (at) => formatLocalTime(getLocalDateTime(at, store.timeZone), 'd MMM yyyy, HH:mm'),
    formatShortDateTime: (at) => formatLocalTime(getLocalDateTime(at, store.timeZone), 'd MMM, HH:mm'),
  };
}

export function joinDetails(details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function joinLines(lines: (string | null | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

export function getRoleName(role: Pick<Role, 'name' | 'preset'>, t: TFunction): string {
  return role.preset ? t(`team.presets.${role.preset}`) : role.name;
}

export function summarizeNames(names: string[]): string {
  return names.slice(0, MAX_LISTED_NAME_COUNT).join(', ') + (names.length > MAX_LISTED_NAME_COUNT ? '…' : '');
}

export function describeTill(till: { receiptPrefix: string; name: string; userName: string }): string {
  return `${till.receiptPrefix} (${till.userName}, ${till.name})`;
}
