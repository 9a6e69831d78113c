type Currency = {
  decimalCount: number;
  symbol: string;
  /** A round amount in major units of the order of 1,000 XOF. It scales the default loyalty rules. */
  smallPurchase: number;
  /** Banknotes and large coins in circulation, in major units, ascending. */
  denominations: number[];
};

export const CURRENCIES = {
  XOF: {
    decimalCount: 0,
    symbol: 'F',
    smallPurchase: 1000,
    denominations: [100, 500, 1000, 2000, 5000, 10000],
  },
  XAF: {
    decimalCount: 0,
    symbol: 'F',
    smallPurchase: 1000,
    denominations: [100, 500, 1000, 2000, 5000, 10000],
  },
  GNF: {
    decimalCount: 0,
    symbol: 'FG',
    smallPurchase: 10000,
    denominations: [1000, 2000, 5000, 10000, 20000],
  },
  NGN: { decimalCount: 2, symbol: '₦', smallPurchase: 1000, denominations: [50, 100, 200, 500, 1000] },
  GHS: { decimalCount: 2, symbol: 'GH₵', smallPurchase: 20, denominations: [5, 10, 20, 50, 100, 200] },
  MRU: { decimalCount: 2, symbol: 'UM', smallPurchase: 50, denominations: [20, 50, 100, 200, 500, 1000] },
  SLE: { decimalCount: 2, symbol: 'Le', smallPurchase: 50, denominations: [1, 2, 5, 10, 20] },
  GMD: { decimalCount: 2, symbol: 'D', smallPurchase: 100, denominations: [10, 20, 50, 100, 200] },
  LRD: { decimalCount: 2, symbol: 'L$', smallPurchase: 200, denominations: [20, 50, 100, 500, 1000] },
  CVE: { decimalCount: 2, symbol: 'Esc', smallPurchase: 200, denominations: [200, 500, 1000, 2000, 5000] },
  CDF: { decimalCount: 2, symbol: 'FC', smallPurchase: 5000, denominations: [500, 1000, 5000, 10000, 20000] },
  KES: { decimalCount: 2, symbol: 'KSh', smallPurchase: 200, denominations: [50, 100, 200, 500, 1000] },
  RWF: { decimalCount: 0, symbol: 'FRw', smallPurchase: 2000, denominations: [100, 500, 1000, 2000, 5000] },
  UGX: {
    decimalCount: 0,
    symbol: 'USh',
    smallPurchase: 5000,
    denominations: [1000, 2000, 5000, 10000, 20000, 50000],
  },
  TZS: { decimalCount: 2, symbol: 'TSh', smallPurchase: 5000, denominations: [500, 1000, 2000, 5000, 10000] },
  MAD: { decimalCount: 2, symbol: 'DH', smallPurchase: 20, denominations: [10, 20, 50, 100, 200] },
  TND: { decimalCount: 3, symbol: 'DT', smallPurchase: 5, denominations: [5, 10, 20, 50] },
  ZAR: { decimalCount: 2, symbol: 'R', smallPurchase: 20, denominations: [10, 20, 50, 100, 200] },
  EUR: { decimalCount: 2, symbol: '€', smallPurchase: 2, denominations: [5, 10, 20, 50, 100] },
  USD: { decimalCount: 2, symbol: '$', smallPurchase: 2, denominations: [1, 5, 10, 20, 50, 100] },
} satisfies Record<string, Currency>;

export type CurrencyCode = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES) as CurrencyCode[];

/** Converts a whole number of major units (naira) to minor units (kobo). */
export function convertToMinorUnits(majorUnits: number, currency: CurrencyCode): number {
  return majorUnits * 10 ** CURRENCIES[currency].decimalCount;
}
