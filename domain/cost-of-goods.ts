import { convertFaceValue, type Money } from '@/domain/money';
import type { CostEntry, ProductTotal } from '@/domain/sync/effects';

const FRACTIONS_PER_MINOR_UNIT = 1_000_000;

/** Whole minor units plus millionths. Lines are not rounded, so a carton sold in pieces costs what it cost. */
export type ExactCost = { cost: Money; costFraction: number };

export type SoldLine = Pick<ProductTotal, 'businessDay' | 'productId' | 'at' | 'qty' | 'currency'>;

/** `timeline` is the product's costs, oldest first. A line before the first cost takes that one. */
export function computeSoldCost(line: SoldLine, timeline: CostEntry[]): ExactCost {
  const entry = timeline.findLast((candidate) => candidate.at <= line.at) ?? timeline[0];
  if (!entry) return { cost: 0, costFraction: 0 };
  const scale = BigInt(FRACTIONS_PER_MINOR_UNIT);
  const amount = BigInt(convertFaceValue(entry.amount, entry.currency, line.currency));
  // BigInt division truncates towards zero, so a negated line cancels the original exactly.
  const fractions = (BigInt(line.qty) * amount * scale) / BigInt(entry.qty);
  return { cost: Number(fractions / scale), costFraction: Number(fractions % scale) };
}

export function roundCost({ cost, costFraction }: ExactCost): Money {
  return cost + Math.round(costFraction / FRACTIONS_PER_MINOR_UNIT);
}

/** Rounds each cost so that the results add up to the rounded sum. */
export function roundCosts(costs: ExactCost[]): Money[] {
  const runningSum = { cost: 0, costFraction: 0 };
  return costs.map(({ cost, costFraction }) => {
    const previousSum = roundCost(runningSum);
    runningSum.cost += cost;
    runningSum.costFraction += costFraction;
    return roundCost(runningSum) - previousSum;
  });
}
