import { CURRENCIES, type CurrencyCode } from '@/domain/currencies';

/** A whole number of the currency's minor units. */
export type Money = number;

/** 100% in hundredths of a percent. */
export const FULL_BASIS_POINTS = 10_000;

export function convertToBasisPoints(percentage: number): number {
  return Math.round(percentage * 100);
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `value × numerator / denominator` for non-negative integers, exactly. */
function divideProduct(
  value: number,
  numerator: number,
  denominator: number,
): { quotient: number; remainder: number } {
  const product = value * numerator;
  if (Number.isSafeInteger(product)) {
    const remainder = product % denominator;
    return { quotient: (product - remainder) / denominator, remainder };
  }
  const largeProduct = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  return { quotient: Number(largeProduct / divisor), remainder: Number(largeProduct % divisor) };
}

/** `value × numerator / denominator` for non-negative integers, exact and rounded half up. */
export function multiplyByRatio(value: number, numerator: number, denominator: number): number {
  const { quotient, remainder } = divideProduct(value, numerator, denominator);
  return remainder * 2 >= denominator ? quotient + 1 : quotient;
}

/** Splits `amount` in proportion to `weights` by largest remainder. A tie goes to the lower index. */
export function allocateAmount(amount: Money, weights: number[]): Money[] {
  const weightSum = sumValues(weights);
  if (amount === 0 || weightSum === 0) return weights.map(() => 0);

  const shares = weights.map((weight, index) =>
    Object.assign(divideProduct(amount, weight, weightSum), { index }),
  );
  const leftover = amount - sumValues(shares.map((share) => share.quotient));
  const sharesByRemainder = [...shares].sort(
    (left, right) => right.remainder - left.remainder || left.index - right.index,
  );
  for (const share of sharesByRemainder.slice(0, leftover)) share.quotient += 1;
  return shares.map((share) => share.quotient);
}

/** Keeps the written number across currencies: 1,180 XOF becomes 1,180.00 NGN. */
export function convertFaceValue(amount: Money, source: CurrencyCode, target: CurrencyCode): Money {
  if (source === target) return amount;
  return multiplyByRatio(
    amount,
    10 ** CURRENCIES[target].decimalCount,
    10 ** CURRENCIES[source].decimalCount,
  );
}
