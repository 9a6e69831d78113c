import { CURRENCIES, convertToMinorUnits, type CurrencyCode } from '@/domain/currencies';
import { LIMITS } from '@/domain/limits';
import {
  convertToBasisPoints,
  FULL_BASIS_POINTS,
  multiplyByRatio,
  sumValues,
  type Money,
} from '@/domain/money';
import { ONE_UNIT } from '@/domain/quantity';
import type { Product } from '@/domain/records/product';
import type { PaymentMethod, SaleFields, SaleLine } from '@/domain/records/sale';
import type { Store } from '@/domain/records/store';
import {
  computeLineGross,
  computeSaleTotals,
  findTermsProblem,
  type SaleTerms,
  type SaleTermsProblem,
  type SaleTotals,
} from '@/domain/sale-totals';
import { getBusinessDay, type Timestamp } from '@/domain/time';

export type Cart = Pick<
  SaleFields,
  'lines' | 'cartDiscountType' | 'cartDiscountValue' | 'customerId' | 'customerName' | 'pointsRedeemed'
>;

/** `saleId` is regenerated on every edit, so one id always means one content and confirming twice is harmless. */
export type CartDraft = { saleId: string; currency: CurrencyCode; cart: Cart };

/** `tendered` is null for the exact amount. */
export type Payment = { paymentMethod: PaymentMethod; tendered: Money | null };

export type CartProduct = Pick<Product, 'id' | 'name' | 'salePrice' | 'vatExempt'>;

export type CartProblem = SaleTermsProblem | 'lineCount';

const MAX_SUGGESTED_AMOUNT_COUNT = 5;

export const NO_CART_DISCOUNT = { cartDiscountType: null, cartDiscountValue: 0 };

export const EMPTY_CART: Cart = {
  lines: [],
  ...NO_CART_DISCOUNT,
  customerId: null,
  customerName: null,
  pointsRedeemed: 0,
};

export function findLine(cart: Cart, productId: string): SaleLine | undefined {
  return cart.lines.find((line) => line.productId === productId);
}

function snapshotProduct(product: CartProduct): Omit<SaleLine, 'qty' | 'lineDiscount'> {
  return {
    productId: product.id,
    nameSnapshot: product.name,
    unitPrice: product.salePrice,
    vatExempt: product.vatExempt,
  };
}

export function updateLine(cart: Cart, productId: string, changes: Partial<SaleLine>): Cart {
  return {
    ...cart,
    lines: cart.lines.map((line) => (line.productId === productId ? { ...line, ...changes } : line)),
  };
}

/** Removing the last line also drops the discount and the customer, so that neither leaks into the next sale. */
export function removeLine(cart: Cart, productId: string): Cart {
  const lines = cart.lines.filter((line) => line.productId !== productId);
  return lines.length === 0 ? EMPTY_CART : { ...cart, lines };
}

/** Puts back the line that `previousCart` had for `productId`, keeping what was added since. */
export function restoreLine(cart: Cart, previousCart: Cart, productId: string): Cart {
  if (cart.lines.length === 0)
    return { ...previousCart, lines: previousCart.lines.filter((line) => line.productId === productId) };
  const line = findLine(previousCart, productId);
  if (!line || findLine(cart, productId)) return cart;
  const index = previousCart.lines.indexOf(line);
  return { ...cart, lines: [...cart.lines.slice(0, index), line, ...cart.lines.slice(index)] };
}

/** Changes a line's quantity by whole units, and removes the line if nothing is left. */
export function stepQuantity(cart: Cart, productId: string, unitCount: number): Cart {
  const qty = (findLine(cart, productId)?.qty ?? 0) + unitCount * ONE_UNIT;
  return qty > 0 ? updateLine(cart, productId, { qty }) : removeLine(cart, productId);
}

export function addProduct(cart: Cart, product: CartProduct): Cart {
  if (findLine(cart, product.id)) return stepQuantity(cart, product.id, 1);
  return { ...cart, lines: [...cart.lines, { ...snapshotProduct(product), qty: ONE_UNIT, lineDiscount: 0 }] };
}

/** Gives each line its product's current name, price and VAT exemption. */
export function refreshLines(cart: Cart, productsById: Map<string, CartProduct>): Cart {
  const lines = cart.lines.map((line) => {
    const product = productsById.get(line.productId);
    return product ? { ...line, ...snapshotProduct(product) } : line;
  });
  return { ...cart, lines };
}

export function attachCustomer(cart: Cart, customer: { id: string; name: string } | null): Cart {
  return {
    ...cart,
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? null,
    pointsRedeemed: 0,
  };
}

export function buildSaleTerms(cart: Cart, store: Store): Cart & SaleTerms {
  const { vatRatePct, loyaltyEarnPer, loyaltyPointValue } = store;
  return { ...cart, vatRatePct, loyaltyEarnPer, loyaltyPointValue };
}

export function findCartProblem(cart: Cart, store: Store): CartProblem | null {
  if (cart.lines.length > LIMITS.saleLineCount) return 'lineCount';
  return findTermsProblem(buildSaleTerms(cart, store));
}

/** Leaves out a cart discount that the lines no longer cover. Such a cart cannot be confirmed. */
export function computeCartTotals(cart: Cart, store: Store): SaleTotals {
  const isDiscountInvalid = cart.cartDiscountType !== null && findCartProblem(cart, store) === 'cartDiscount';
  return computeSaleTotals(
    buildSaleTerms(isDiscountInvalid ? { ...cart, ...NO_CART_DISCOUNT } : cart, store),
  );
}

/** Line and cart discounts count together against the ceiling. Redeemed points are the customer's own. */
export function exceedsDiscountCeiling(cart: Cart, store: Store, maxDiscountPct: number | null): boolean {
  if (maxDiscountPct === null) return false;
  const gross = sumValues(cart.lines.map(computeLineGross));
  const { subtotal, cartDiscount } = computeCartTotals(cart, store);
  return (
    gross - subtotal + cartDiscount >
    multiplyByRatio(gross, convertToBasisPoints(maxDiscountPct), FULL_BASIS_POINTS)
  );
}

/** Change comes only from cash. It is negative if too little was tendered. */
export function computeTender(payment: Payment, total: Money): Pick<SaleFields, 'tendered' | 'change'> {
  const tendered = payment.paymentMethod === 'cash' ? (payment.tendered ?? total) : total;
  return { tendered, change: tendered - total };
}

/** Requires a cart for which `findCartProblem` returns null. */
export function buildSaleFields(
  cart: Cart,
  payment: Payment,
  store: Store,
  header: { number: string; at: Timestamp },
): SaleFields {
  const terms = buildSaleTerms(cart, store);
  const { subtotal, discountTotal, vatTotal, total, pointsEarned, pointsRedeemed } = computeSaleTotals(terms);
  return {
    ...terms,
    ...computeTender(payment, total),
    number: header.number,
    businessDay: getBusinessDay(header.at, store.timeZone),
    currency: store.currency,
    paymentMethod: payment.paymentMethod,
    subtotal,
    discountTotal,
    vatTotal,
    total,
    pointsEarned,
    pointsRedeemed,
  };
}

/** The amounts above `total` that a customer is likely to hand over, ascending. */
export function suggestTenderedAmounts(total: Money, currency: CurrencyCode): Money[] {
  const roundedUpAmounts = CURRENCIES[currency].denominations.map((denomination) => {
    const step = convertToMinorUnits(denomination, currency);
    return Math.ceil(total / step) * step;
  });
  const amounts = [...new Set(roundedUpAmounts)].filter(
    (amount) => amount > total && amount <= LIMITS.amount,
  );
  return amounts.sort((left, right) => left - right).slice(-MAX_SUGGESTED_AMOUNT_COUNT);
}
