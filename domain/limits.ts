/** Bounds that both the forms and the server enforce. Each is above real use. */
export const LIMITS = {
  /** In minor units. Keeps sums over years of sales below 2^53. */
  amount: 999_999_999_999,
  /** A total of many amounts. */
  sum: 10 ** 13,
  /** In thousandths: one million units. */
  quantity: 1_000_000_000,
  wholeUnitCount: 1_000_000,
  vatRatePct: 30,
  saleLineCount: 1000,
  paymentCount: 10,
  packCount: 5,
  walletCount: 20,
  parkedCartCount: 20,
  /** A longer delivery or count is split into parts of this many lines. */
  partLineCount: 250,
  nameLength: 120,
  codeLength: 64,
  noteLength: 500,
  minPasswordLength: 8,
  passwordLength: 200,
  importRowCount: 20_000,
  importFileBytes: 20 * 1024 * 1024,
  pushChangeCount: 500,
  pushBodyBytes: 4 * 1024 * 1024,
  pullRecordCount: 2000,
  pullWaitSeconds: 55,
} as const;
