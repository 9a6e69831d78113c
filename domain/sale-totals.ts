import { LIMITS } from '@/domain/limits';
import {
  allocateAmount,
  convertToBasisPoints,
  FULL_BASIS_POINTS,
  multiplyByRatio,
  sumValues,
  type Money,
} from '@/domain/money';
import { getBaseQuantity } from '@/domain/packs';
import { ONE_UNIT, type Quantity } from '@/domain/quantity';
import type { SaleLine } from '@/domain/records/sale';
import { createPercentageSchema, moneySchema, vatRateSchema } from '@/domain/schemas';

export type PricedLine = Omit<SaleLine, 'productId' | 'nameSnapshot'>;

/** The frozen values that a sale's amounts are a function of. */
export type SaleTerms = {
  lines: PricedLine[];
  vatRatePct: number;
  cartDiscountType: 'pct' | 'amount' | null;
  cartDiscountValue: number;
  customerId: string | null;
  loyaltyEarnPer: Money;
  loyaltyPointValue: Money;
  /** The points offered. Only those needed to cover the amount due are taken. */
  pointsRedeemed: number;
};

export type SaleTotals = {
  subtotal: Money;
  cartDiscount: Money;
  redeemedValue: Money;
  discountTotal: Money;
  total: Money;
  vatTotal: Money;
  /** Each line's net value less its share of `discountTotal`. */
  lineTotals: Money[];
  /** `vatTotal` allocated over the taxable lines. */
  lineVats: Money[];
  pointsRedeemed: number;
  pointsEarned: number;
};

export type SaleTermsProblem = 'vatRatePct' | 'qty' | 'subtotal' | 'cartDiscount';

export const discountPercentageSchema = createPercentageSchema(100);

export function computeLineGross(line: PricedLine): Money {
  return line.amount ?? multiplyByRatio(line.unitPrice, line.qty, ONE_UNIT);
}

/** The line's value before any discount. A price below the catalogue's counts as one. */
export function computeListValue(line: PricedLine): Money {
  const { listPrice = 0, unitPrice, qty } = line;
  return Math.max(
    computeLineGross(line),
    listPrice > unitPrice ? multiplyByRatio(listPrice, qty, ONE_UNIT) : 0,
  );
}

/** The quantity that `amount` buys. It is 0, which no line may have, if the price is 0. */
export function deriveQuantity(amount: Money, unitPrice: Money): Quantity {
  return unitPrice === 0 ? 0 : multiplyByRatio(amount, ONE_UNIT, unitPrice);
}

export function hasValidQuantity(line: PricedLine): boolean {
  const isInRange = (qty: Quantity): boolean => Number.isInteger(qty) && qty > 0 && qty <= LIMITS.quantity;
  return (
    isInRange(line.qty) &&
    isInRange(getBaseQuantity(line)) &&
    (line.amount === undefined || line.qty === deriveQuantity(line.amount, line.unitPrice))
  );
}

export function computeLineNet(line: PricedLine): Money {
  return Math.max(0, computeLineGross(line) - line.lineDiscount);
}

function computeCartDiscount(terms: SaleTerms, subtotal: Money): Money {
  if (terms.cartDiscountType === null) return 0;
  if (terms.cartDiscountType === 'amount') return terms.cartDiscountValue;
  return multiplyByRatio(subtotal, convertToBasisPoints(terms.cartDiscountValue), FULL_BASIS_POINTS);
}

/** Names the first value that makes `terms` invalid, or returns null. */
export function findTermsProblem(terms: SaleTerms): SaleTermsProblem | null {
  if (!vatRateSchema.safeParse(terms.vatRatePct).success) return 'vatRatePct';
  if (!terms.lines.every(hasValidQuantity)) return 'qty';
  if (!moneySchema.safeParse(sumValues(terms.lines.map(computeLineGross))).success) return 'subtotal';

  const value = terms.cartDiscountValue;
  if (terms.cartDiscountType === 'pct' && !discountPercentageSchema.safeParse(value).success) {
    return 'cartDiscount';
  }
  if (terms.cartDiscountType === 'amount') {
    const subtotal = sumValues(terms.lines.map(computeLineNet));
    if (!moneySchema.safeParse(value).success || value > subtotal) return 'cartDiscount';
  }
  return null;
}

/** Only the till checks this. The server books a sale even if its points were also spent elsewhere. */
export function canRedeemPoints(offered: number, balance: number, minRedeem: number): boolean {
  return offered === 0 || (offered >= minRedeem && offered <= balance);
}

/** Allocates `discountTotal` and `vatTotal` over `lines`. */
export function allocateToLines(
  lines: PricedLine[],
  discountTotal: Money,
  vatRatePct: number,
): Pick<SaleTotals, 'lineTotals' | 'lineVats' | 'vatTotal'> {
  const lineNets = lines.map(computeLineNet);
  const discountShares = allocateAmount(discountTotal, lineNets);
  const lineTotals = lineNets.map((net, index) => net - (discountShares[index] ?? 0));
  const taxableTotals = lineTotals.map((total, index) => (lines[index]?.vatExempt ? 0 : total));
  const rate = convertToBasisPoints(vatRatePct);
  const vatTotal = multiplyByRatio(sumValues(taxableTotals), rate, FULL_BASIS_POINTS + rate);
  return { lineTotals, vatTotal, lineVats: allocateAmount(vatTotal, taxableTotals) };
}

/** Requires terms for which `findTermsProblem` returns null. */
export function computeSaleTotals(terms: SaleTerms): SaleTotals {
  const subtotal = sumValues(terms.lines.map(computeLineNet));
  const cartDiscount = computeCartDiscount(terms, subtotal);
  const hasCustomer = terms.customerId !== null;
  const offeredValue = hasCustomer ? terms.pointsRedeemed * terms.loyaltyPointValue : 0;
  const redeemedValue = Math.min(offeredValue, subtotal - cartDiscount);
  const discountTotal = cartDiscount + redeemedValue;
  const total = subtotal - discountTotal;
  return {
    subtotal,
    cartDiscount,
    redeemedValue,
    discountTotal,
    total,
    ...allocateToLines(terms.lines, discountTotal, terms.vatRatePct),
    pointsRedeemed: Math.ceil(redeemedValue / terms.loyaltyPointValue),
    pointsEarned: hasCustomer ? Math.floor(total / terms.loyaltyEarnPer) : 0,
  };
}
