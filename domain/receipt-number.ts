const MIN_DIGIT_COUNT = 4;

export function formatReceiptNumber(prefix: string, counter: number): string {
  return `${prefix}-${String(counter).padStart(MIN_DIGIT_COUNT, '0')}`;
}

/** Accepts a whole or partial number as people type it: `KBT-0042`, `kbt 42`, `#42`, `KBT`. */
export function parseReceiptNumber(text: string): { prefix: string; counter: number | null } {
  const digits = /\d{1,15}/.exec(text)?.[0];
  return {
    prefix: /[a-z]+(?!°)/i.exec(text)?.[0].toUpperCase() ?? '',
    counter: digits === undefined ? null : Number(digits),
  };
}
