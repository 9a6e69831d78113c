import type { CurrencyCode } from '@/domain/currencies';
import type { Money } from '@/domain/money';
import type { Quantity } from '@/domain/quantity';
import type { LedgerEntry } from '@/domain/sync/balances';
import type { BusinessDay, Timestamp } from '@/domain/time';

export type MovementReason = 'sale' | 'void' | 'return' | 'delivery' | 'count' | 'manual';

/** Identified by `productId`, `at`, `refId` and `reason`, which all come from its source record. */
export type StockMovement = {
  productId: string;
  at: Timestamp;
  refId: string;
  reason: MovementReason;
  /** 0 for a count, whose delta is derived from the stock just before `at`. */
  delta: Quantity;
  /** The counted quantity of a count, otherwise null. */
  counted: Quantity | null;
};

/** `qty` of the product costs `amount` from `at` on, unless a reversal with the same `refId` exists. */
export type CostEntry = {
  productId: string;
  at: Timestamp;
  refId: string;
  isReversal: boolean;
  amount: Money;
  qty: Quantity;
  currency: CurrencyCode;
};

/** A line of a customer's statement. A positive `delta` raises what they owe. */
export type DebtEntry = {
  customerId: string;
  at: Timestamp;
  refId: string;
  recordType: 'sale' | 'saleVoid' | 'saleReturn' | 'accountEntry' | 'accountReversal';
  delta: Money;
};

export const MONEY_SOURCES = [
  'float',
  'sale',
  'repayment',
  'cash_in',
  'refund',
  'cash_out',
  'expense',
] as const;

export type MoneySource = (typeof MONEY_SOURCES)[number];

/** Money that a till received, or paid out if negative. Only the device that makes the record counts it. */
export type MoneyFlow = { source: MoneySource; channel: string; amount: Money };

/**
 * `payment` divides revenue by channel. `money` is what was received less what was paid out, on the day that it moved.
 *
 * | Metric | Dimension |
 * |---|---|
 * | `sale_count`, `revenue`, `discount`, `void_count`, `void_total`, `return_total` | the user id of the sale's cashier |
 * | `vat`, `taxed_revenue` | the VAT rate, which is 0 for exempt lines |
 * | `payment`, `money` | the channel |
 * | `expense` | the category |
 * | `cost`, `cost_fraction`, `debt_change`, `carried_over`, `refund_excess` | none |
 */
export type DailyMetric =
  | 'sale_count'
  | 'revenue'
  | 'discount'
  | 'void_count'
  | 'void_total'
  | 'vat'
  | 'taxed_revenue'
  | 'return_total'
  | 'payment'
  | 'money'
  | 'debt_change'
  | 'carried_over'
  | 'refund_excess'
  | 'expense'
  | 'cost'
  | 'cost_fraction';

export type DailyTotal = { businessDay: BusinessDay; metric: DailyMetric; dimension: string; amount: number };

/** The `productId` under which free-amount lines are totalled. */
export const NO_PRODUCT_ID = '';

export type ProductTotal = {
  businessDay: BusinessDay;
  productId: string;
  /** The time of the sale, which decides the line's cost. */
  at: Timestamp;
  currency: CurrencyCode;
  lineCount: number;
  qty: Quantity;
  revenue: Money;
  vat: Money;
};

/** What a record adds to the derived tables. Effects are never sent: each side derives them. */
export type Effects = {
  movements: StockMovement[];
  costs: CostEntry[];
  customerEntries: LedgerEntry[];
  debtEntries: DebtEntry[];
  moneyFlows: MoneyFlow[];
  dailyTotals: DailyTotal[];
  productTotals: ProductTotal[];
};

export function combineEffects(effectsList: Partial<Effects>[]): Effects {
  const combined: Effects = {
    movements: [],
    costs: [],
    customerEntries: [],
    debtEntries: [],
    moneyFlows: [],
    dailyTotals: [],
    productTotals: [],
  };
  for (const effects of effectsList) {
    for (const name of Object.keys(effects) as (keyof Effects)[]) {
      const items: unknown[] = combined[name];
      for (const item of effects[name] ?? []) items.push(item);
    }
  }
  return combined;
}

export function negateEffects(effects: Effects): Effects {
  return {
    movements: effects.movements.map((movement) => ({ ...movement, delta: -movement.delta })),
    costs: effects.costs.map((cost) => ({ ...cost, isReversal: !cost.isReversal })),
    customerEntries: effects.customerEntries.map((entry) => ({ ...entry, delta: -entry.delta })),
    debtEntries: effects.debtEntries.map((entry) => ({ ...entry, delta: -entry.delta })),
    moneyFlows: effects.moneyFlows.map((flow) => ({ ...flow, amount: -flow.amount })),
    dailyTotals: effects.dailyTotals.map((total) => ({ ...total, amount: -total.amount })),
    productTotals: effects.productTotals.map((total) => ({
      ...total,
      lineCount: -total.lineCount,
      qty: -total.qty,
      revenue: -total.revenue,
      vat: -total.vat,
    })),
  };
}

export function listLedgerEntries(effects: Effects): LedgerEntry[] {
  const stockEntries = effects.movements.map(({ productId, at, delta, counted }): LedgerEntry => ({
    ledger: 'stock',
    subjectId: productId,
    at,
    delta,
    counted,
  }));
  return [...stockEntries, ...effects.customerEntries];
}
