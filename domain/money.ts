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

/** `value × numerator / denominator` for non-negative integers, exact and rounded half up. */
export function multiplyByRatio(value: number, numerator: number, denominator: number): number {
  const dividend = value * numerator * 2 + denominator;
  if (Number.isSafeInteger(dividend)) return (dividend - (dividend % (denominator * 2))) / (denominator * 2);
  const divisor = BigInt(denominator);
  return Number((BigInt(value) * BigInt(numerator) * 2n + divisor) / (divisor * 2n));
}

/** Splits `amount` in proportion to `weights` by largest remainder. A tie goes to the lower index. */
export function allocateAmount(amount: Money, weights: number[]): Money[] {
  const weightSum = BigInt(sumValues(weights));
  if (amount === 0 || weightSum === 0n) return weights.map(() => 0);

  const shares = weights.map((weight, index) => {
    const product = BigInt(amount) * BigInt(weight);
    return { index, floor: Number(product / weightSum), remainder: Number(product % weightSum) };
  });
  const leftover = amount - sumValues(shares.map((share) => share.floor));
  const roundedUpIndexes = new Set(
    [...shares]
      .sort((left, right) => right.remainder - left.remainder || left.index - right.index)
      .slice(0, leftover)
      .map((share) => share.index),
  );
  return shares.map((share) => share.floor + (roundedUpIndexes.has(share.index) ? 1 : 0));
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
