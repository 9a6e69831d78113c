import type { CurrencyCode } from '@/domain/currencies';
import { LIMITS } from '@/domain/limits';
import { convertToBasisPoints, FULL_BASIS_POINTS, multiplyByRatio, sumValues } from '@/domain/money';
import { getBaseQuantity, snapshotPack, type Pack, type PackUnit } from '@/domain/packs';
import { ONE_UNIT, type Quantity } from '@/domain/quantity';
import type { Product } from '@/domain/records/product';
import type { SaleFields, SaleLine } from '@/domain/records/sale';
import type { Store } from '@/domain/records/store';
import {
  computeListValue,
  deriveQuantity,
  computeSaleTotals,
  findTermsProblem,
  type SaleTerms,
  type SaleTermsProblem,
  type SaleTotals,
} from '@/domain/sale-totals';
import { computeTender, type Tender } from '@/domain/tender';
import { getBusinessDay, type Timestamp } from '@/domain/time';

/** `key` identifies the line within its cart. For a product in its base unit it is the product's id. */
export type CartLine = SaleLine & { key: string };

export type Cart = Pick<
  SaleFields,
  'cartDiscountType' | 'cartDiscountValue' | 'customerId' | 'customerName' | 'pointsRedeemed'
> & { lines: CartLine[] };

/** `saleId` is regenerated on every edit, so one id always means one content and confirming twice is harmless. */
export type CartDraft = { saleId: string; currency: CurrencyCode; cart: Cart };

export type CartProduct = Pick<Product, 'id' | 'name' | 'salePrice' | 'vatExempt' | 'packs'>;

export type CartProblem = SaleTermsProblem | 'lineCount';

export const NO_CART_DISCOUNT = { cartDiscountType: null, cartDiscountValue: 0 };

export const EMPTY_CART: Cart = {
  lines: [],
  ...NO_CART_DISCOUNT,
  customerId: null,
  customerName: null,
  pointsRedeemed: 0,
};

export function findLine(cart: Cart, key: string): CartLine | undefined {
  return cart.lines.find((line) => line.key === key);
}

export function getLineKey(productId: string, pack?: PackUnit): string {
  return pack ? `${productId} ${pack.name}` : productId;
}

function snapshotProduct(product: CartProduct, pack?: Pack): Omit<CartLine, 'qty' | 'lineDiscount'> {
  return {
    key: getLineKey(product.id, pack),
    productId: product.id,
    nameSnapshot: product.name,
    unitPrice: pack?.price ?? product.salePrice,
    vatExempt: product.vatExempt,
    ...(pack && { pack: snapshotPack(pack) }),
  };
}

/** Derives the quantity of a line that is sold by amount. */
export function applyLineAmount(line: CartLine): CartLine {
  return line.amount === undefined ? line : { ...line, qty: deriveQuantity(line.amount, line.unitPrice) };
}

export function updateLine(cart: Cart, key: string, changes: Partial<SaleLine>): Cart {
  return {
    ...cart,
    lines: cart.lines.map((line) => (line.key === key ? applyLineAmount({ ...line, ...changes }) : line)),
  };
}

/** Removing the last line also drops the discount and the customer, so that neither leaks into the next sale. */
export function removeLine(cart: Cart, key: string): Cart {
  const lines = cart.lines.filter((line) => line.key !== key);
  return lines.length === 0 ? EMPTY_CART : { ...cart, lines };
}

/** Puts back the line that `previousCart` had for `key`, keeping what was added since. */
export function restoreLine(cart: Cart, previousCart: Cart, key: string): Cart {
  if (cart.lines.length === 0)
    return { ...previousCart, lines: previousCart.lines.filter((line) => line.key === key) };
  const line = findLine(previousCart, key);
  if (!line || findLine(cart, key)) return cart;
  const index = previousCart.lines.indexOf(line);
  return { ...cart, lines: [...cart.lines.slice(0, index), line, ...cart.lines.slice(index)] };
}

/** Changes a line's quantity by whole units, and removes the line if nothing is left. */
export function stepQuantity(cart: Cart, key: string, unitCount: number): Cart {
  const qty = (findLine(cart, key)?.qty ?? 0) + unitCount * ONE_UNIT;
  return qty > 0 ? updateLine(cart, key, { qty, amount: undefined }) : removeLine(cart, key);
}

export function addLine(cart: Cart, line: Omit<CartLine, 'qty' | 'lineDiscount'>): Cart {
  if (findLine(cart, line.key)) return stepQuantity(cart, line.key, 1);
  return { ...cart, lines: [...cart.lines, { ...line, qty: ONE_UNIT, lineDiscount: 0 }] };
}

export function addProduct(cart: Cart, product: CartProduct, pack?: Pack): Cart {
  return addLine(cart, snapshotProduct(product, pack));
}

/** In the base unit, over all of the product's lines. */
export function sumProductQuantity(cart: Cart, productId: string): Quantity {
  return sumValues(cart.lines.filter((line) => line.productId === productId).map(getBaseQuantity));
}

function refreshLine(line: CartLine, product: CartProduct | undefined): CartLine {
  const pack = line.pack && product?.packs.find(({ name }) => name === line.pack?.name);
  if (!product || (line.pack && !pack)) return line;
  const current = snapshotProduct(product, pack);
  if (line.listPrice !== undefined)
    return { ...line, ...current, unitPrice: line.unitPrice, listPrice: current.unitPrice };
  return applyLineAmount({ ...line, ...current });
}

/** Gives each line its product's current name, price and VAT exemption. An agreed price stands. */
export function refreshLines(cart: Cart, productsById: Map<string, CartProduct>): Cart {
  return {
    ...cart,
    lines: cart.lines.map((line) => refreshLine(line, productsById.get(line.productId ?? ''))),
  };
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

/** Lowered prices, line and cart discounts count together against the ceiling. Redeemed points are the customer's own. */
export function exceedsDiscountCeiling(cart: Cart, store: Store, maxDiscountPct: number | null): boolean {
  if (maxDiscountPct === null) return false;
  const gross = sumValues(cart.lines.map(computeListValue));
  const { subtotal, cartDiscount } = computeCartTotals(cart, store);
  return (
    gross - subtotal + cartDiscount >
    multiplyByRatio(gross, convertToBasisPoints(maxDiscountPct), FULL_BASIS_POINTS)
  );
}

/** Requires a cart for which `findCartProblem` returns null. */
export function buildSaleFields(
  cart: Cart,
  tender: Tender,
  store: Store,
  header: { number: string; at: Timestamp },
): SaleFields {
  const terms = buildSaleTerms(cart, store);
  const { subtotal, discountTotal, vatTotal, total, pointsEarned, pointsRedeemed } = computeSaleTotals(terms);
  return {
    ...terms,
    ...computeTender(tender, total),
    lines: cart.lines.map(({ key: _key, ...line }) => line),
    number: header.number,
    businessDay: getBusinessDay(header.at, store.timeZone),
    currency: store.currency,

    subtotal,
    discountTotal,
    vatTotal,
    total,
    pointsEarned,
    pointsRedeemed,
  };
}
