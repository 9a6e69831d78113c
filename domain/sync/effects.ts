import type { CurrencyCode } from '@/domain/currencies';
import type { Money } from '@/domain/money';
import type { Quantity } from '@/domain/quantity';
import type { LedgerEntry } from '@/domain/sync/balances';
import type { BusinessDay, Timestamp } from '@/domain/time';

export type MovementReason = 'sale' | 'void' | 'delivery' | 'count' | 'manual';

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

/**
 * | Metric | Dimension |
 * |---|---|
 * | `sale_count`, `revenue`, `discount`, `void_count`, `void_total` | the user id of the sale's cashier |
 * | `vat`, `taxed_revenue` | the VAT rate, which is 0 for exempt lines |
 * | `payment` | the payment method |
 * | `expense` | the category |
 * | `cost`, `cost_fraction` | none |
 */
export type DailyMetric =
  | 'sale_count'
  | 'revenue'
  | 'discount'
  | 'void_count'
  | 'void_total'
  | 'vat'
  | 'taxed_revenue'
  | 'payment'
  | 'expense'
  | 'cost'
  | 'cost_fraction';

export type DailyTotal = { businessDay: BusinessDay; metric: DailyMetric; dimension: string; amount: number };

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
  dailyTotals: DailyTotal[];
  productTotals: ProductTotal[];
};

export function combineEffects(effectsList: Partial<Effects>[]): Effects {
  return {
    movements: effectsList.flatMap((effects) => effects.movements ?? []),
    costs: effectsList.flatMap((effects) => effects.costs ?? []),
    customerEntries: effectsList.flatMap((effects) => effects.customerEntries ?? []),
    dailyTotals: effectsList.flatMap((effects) => effects.dailyTotals ?? []),
    productTotals: effectsList.flatMap((effects) => effects.productTotals ?? []),
  };
}

export function negateEffects(effects: Effects): Effects {
  return {
    movements: effects.movements.map((movement) => ({ ...movement, delta: -movement.delta })),
    costs: effects.costs.map((cost) => ({ ...cost, isReversal: !cost.isReversal })),
    customerEntries: effects.customerEntries.map((entry) => ({ ...entry, delta: -entry.delta })),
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

/** Sums `lines` into one quantity a product, because a record has at most one movement a product. */
export function sumQuantitiesByProduct(lines: { productId: string; qty: Quantity }[]): [string, Quantity][] {
  const quantities = new Map<string, Quantity>();
  for (const line of lines) quantities.set(line.productId, (quantities.get(line.productId) ?? 0) + line.qty);
  return [...quantities];
}
