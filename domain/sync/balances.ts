import { groupItems } from '@/domain/collections';
import { sumValues } from '@/domain/money';
import type { Timestamp } from '@/domain/time';

/** The subject of `stock` is a product. The subject of the others is a customer. */
export const LEDGERS = ['stock', 'points', 'spent', 'debt'] as const;

export type Ledger = (typeof LEDGERS)[number];

export type BalanceKey = { ledger: Ledger; subjectId: string };

export type LedgerEntry = BalanceKey & { at: Timestamp; delta: number; counted: number | null };

export type Balance = BalanceKey & {
  amount: number;
  /** The time of the latest stock count. Entries stamped at or before it do not change `amount`. */
  countedAt: Timestamp | null;
};

/** For each product, returns its latest count plus the stored movements stamped after that count. */
export type RecomputeStock = (productIds: string[]) => Promise<Balance[]>;

export function serializeBalanceKey(key: BalanceKey): string {
  return `${key.ledger} ${key.subjectId}`;
}

/** Returns one balance per distinct key: the one in `stored`, or zero. */
export function fillMissingBalances(keys: BalanceKey[], stored: Balance[]): Balance[] {
  const balances = new Map<string, Balance>();
  for (const key of keys) {
    const { ledger, subjectId } = key;
    balances.set(serializeBalanceKey(key), { ledger, subjectId, amount: 0, countedAt: null });
  }
  for (const balance of stored) balances.set(serializeBalanceKey(balance), balance);
  return [...balances.values()];
}

/** A balance after some entries, with the highest amount that it had before or between them. */
export type BalanceChange = Balance & { peakAmount: number };

function describeBalanceChanges(
  before: Balance[],
  entries: LedgerEntry[],
  after: Balance[],
): BalanceChange[] {
  const entriesByKey = groupItems(entries, serializeBalanceKey);
  const beforeByKey = new Map(before.map((balance) => [serializeBalanceKey(balance), balance]));
  return after.map((balance) => {
    const key = serializeBalanceKey(balance);
    const { amount: startingAmount = 0, countedAt } = beforeByKey.get(key) ?? {};
    let amount = startingAmount;
    let peakAmount = startingAmount;
    for (const entry of entriesByKey.get(key) ?? []) {
      if (entry.at > (countedAt ?? '')) amount = entry.counted ?? amount + entry.delta;
      peakAmount = Math.max(peakAmount, amount);
    }
    return { ...balance, peakAmount };
  });
}

/**
 * Adds `entries` to `balances`. The result does not depend on the order in which entries arrive.
 * The entries' stock movements must already be stored, because `recomputeStock` reads them.
 */
export async function addLedgerEntries(
  balances: Balance[],
  entries: LedgerEntry[],
  recomputeStock: RecomputeStock,
): Promise<BalanceChange[]> {
  const entriesByKey = groupItems(entries, serializeBalanceKey);
  const summedBalances: Balance[] = [];
  const countedProductIds: string[] = [];

  for (const balance of balances) {
    const ownEntries = entriesByKey.get(serializeBalanceKey(balance)) ?? [];
    const countedAt = balance.countedAt ?? '';
    if (ownEntries.some((entry) => entry.counted !== null && entry.at >= countedAt)) {
      countedProductIds.push(balance.subjectId);
    } else {
      const deltas = ownEntries.filter((entry) => entry.at > countedAt).map((entry) => entry.delta);
      summedBalances.push({ ...balance, amount: balance.amount + sumValues(deltas) });
    }
  }
  const recomputed = countedProductIds.length > 0 ? await recomputeStock(countedProductIds) : [];
  return describeBalanceChanges(balances, entries, [...summedBalances, ...recomputed]);
}
