import { LIMITS } from '@/domain/limits';
import { sanitizeText } from '@/domain/text';

/** What the digit keys 0 to 9 produce without Shift on a French keyboard. */
const AZERTY_DIGIT_ROW = 'à&é"\'(-è_ç';
const MIN_RETAIL_CODE_LENGTH = 6;

/** Scanners ship with a US layout. On a phone set to French, their digits arrive as the AZERTY symbols. */
export function normalizeScannedCode(text: string): string {
  const code = sanitizeText(text.slice(0, LIMITS.codeLength));
  const digits = [...code].map((character) => AZERTY_DIGIT_ROW.indexOf(character));
  return digits.length >= MIN_RETAIL_CODE_LENGTH && !digits.includes(-1) ? digits.join('') : code;
}

export function isRetailBarcode(code: string): boolean {
  return code.length >= MIN_RETAIL_CODE_LENGTH && /^\d+$/.test(code);
}

/** A UPC-A code is the EAN-13 code without its leading 0, and scanners report either form. */
export function listEquivalentBarcodes(code: string): string[] {
  return /^0?\d{12}$/.test(code) ? [code.slice(-12), `0${code.slice(-12)}`] : [code];
}
