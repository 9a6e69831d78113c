import { DECIMAL_SEPARATORS, type Language } from '@/domain/language';

export type NumberInputProblem = 'not_a_number' | 'too_many_decimals' | 'ambiguous_separator';

export type NumberInputResult = { value: number } | { problem: NumberInputProblem };

const PLAIN_NUMBER = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function scaleDigits(integerDigits: string, fractionDigits: string, decimalCount: number): NumberInputResult {
  const significantFraction = fractionDigits.replace(/0+$/, '');
  if (significantFraction.length > decimalCount) return { problem: 'too_many_decimals' };
  return { value: Number(integerDigits.replace(/\D/g, '') + significantFraction.padEnd(decimalCount, '0')) };
}

/**
 * Parses a typed non-negative number into an integer scaled by 10^`decimalCount`.
 * Spaces are ignored, and both `,` and `.` can mark decimals or thousands.
 */
export function parseNumberInput(text: string, decimalCount: number, language: Language): NumberInputResult {
  const compactText = text.replace(/[\s'’]/g, '');
  const plain = /\d/.test(compactText) ? PLAIN_NUMBER.exec(compactText) : null;
  const grouped = GROUPED_NUMBER.exec(compactText);

  // "1,180" matches both patterns. Without decimals it can only be a thousand; otherwise `language` decides.
  if (plain && grouped && decimalCount > 0) {
    const usesDecimalSeparator = plain[2] === DECIMAL_SEPARATORS[language];
    const fitsAsDecimal = decimalCount >= 3;
    if (usesDecimalSeparator !== fitsAsDecimal) return { problem: 'ambiguous_separator' };
    if (fitsAsDecimal) return scaleDigits(plain[1] ?? '', plain[3] ?? '', decimalCount);
  }
  if (grouped) return scaleDigits(grouped[1] ?? '', grouped[3] ?? '', decimalCount);
  if (plain) return scaleDigits(plain[1] ?? '', plain[3] ?? '', decimalCount);
  return { problem: 'not_a_number' };
}
