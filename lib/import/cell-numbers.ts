import { CURRENCIES, type CurrencyCode } from '@/domain/currencies';
import { parseNumberInput, type NumberInputResult } from '@/domain/number-input';
import type { SheetCell } from '@/lib/import/sheet';

/** How to read a number such as `1.500` when nothing in the file decides it. */
export type AmbiguityChoice = 'thousands' | 'decimal';

export type NumberColumn = {
  decimalCount: number;
  /** Set for an amount of money, which may then carry this currency's name. */
  currency?: CurrencyCode;
  /** The decimal separator that the column's other cells show, and that the whole file's do. */
  columnSeparator?: string;
  fileSeparator?: string;
  choice?: AmbiguityChoice;
};

const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;
const NUMBER_WITH_AFFIXES = /^(-?)([^\d-]*?)(-?)([.,]?\d(?:[\d.,']*\d)?)(\D*)$/;
const SCIENTIFIC_NUMBER = /^-?\d([.,]\d+)?e[+-]\d+$/i;
const FRANC_NAMES = ['cfa', 'fcfa', 'fr', 'frs', 'franc', 'francs', 'francscfa'];
const CURRENCY_NAMES: Partial<Record<CurrencyCode, string[]>> = {
  XOF: FRANC_NAMES,
  XAF: FRANC_NAMES,
  NGN: ['n', 'naira'],
  GHS: ['₵', 'ghc', 'gh¢', 'cedis'],
};
const PARSED_DECIMAL_COUNT = 20;
const MAX_NUMBER_LENGTH = 40;

export function isScientificNotation(text: string): boolean {
  return SCIENTIFIC_NUMBER.test(text);
}

function splitNumber(text: string): { sign: number; digits: string; affix: string } | null {
  const match =
    text.length > MAX_NUMBER_LENGTH
      ? null
      : NUMBER_WITH_AFFIXES.exec(
          text
            .replace(/^'|\s/g, '')
            .replace('−', '-')
            .replace(/^\((.*)\)$/, '-$1'),
        );
  if (!match) return null;
  const [, outerSign, prefix = '', innerSign, digits = '', suffix = ''] = match;
  return {
    sign: outerSign || innerSign ? -1 : 1,
    digits,
    affix: (prefix + suffix).toLowerCase().replace(/\./g, ''),
  };
}

/** The decimal separator that `cells` show beyond doubt, if they show exactly one. */
export function inferDecimalSeparator(cells: SheetCell[]): string | undefined {
  const separators = new Set<string>();
  for (const cell of cells) {
    const digits = typeof cell === 'string' && /[.,]/.test(cell) ? (splitNumber(cell)?.digits ?? '') : '';
    const [last, secondLast] = digits.replace(/[^.,]/g, '').split('').reverse();
    if (!last || AMBIGUOUS_NUMBER.test(digits)) continue;
    const otherSeparator = last === '.' ? ',' : '.';
    separators.add(last === secondLast ? otherSeparator : last);
  }
  return separators.size === 1 ? [...separators][0] : undefined;
}

function resolveAmbiguity(
  separator: string,
  { decimalCount, columnSeparator, fileSeparator, choice }: NumberColumn,
): AmbiguityChoice | undefined {
  const decimalSeparator = columnSeparator ?? fileSeparator;
  if (decimalCount === 0) return separator === columnSeparator ? choice : 'thousands';
  if (decimalCount < 3) return separator === (decimalSeparator ?? '.') ? choice : 'thousands';
  if (!decimalSeparator) return choice;
  return separator === decimalSeparator ? 'decimal' : 'thousands';
}

/** Returns the number as it is written, not scaled. */
export function parseCellNumber(cell: SheetCell, column: NumberColumn): NumberInputResult {
  if (typeof cell === 'number') return { value: cell };
  const parts = splitNumber(cell);
  const { currency } = column;
  const affixes = currency
    ? [currency, CURRENCIES[currency].symbol, ...(CURRENCY_NAMES[currency] ?? [])]
    : [];
  if (!parts || !['', ...affixes].some((affix) => affix.toLowerCase() === parts.affix))
    return { problem: 'not_a_number' };

  const separator = AMBIGUOUS_NUMBER.exec(parts.digits)?.[1];
  const meaning = separator && resolveAmbiguity(separator, column);
  if (separator && !meaning) return { problem: 'ambiguous_separator' };
  if (separator)
    return { value: parts.sign * Number(parts.digits.replace(separator, meaning === 'decimal' ? '.' : '')) };

  const result = parseNumberInput(parts.digits, PARSED_DECIMAL_COUNT, 'en');
  return 'value' in result
    ? { value: parts.sign * Number((result.value / 10 ** PARSED_DECIMAL_COUNT).toPrecision(15)) }
    : result;
}
