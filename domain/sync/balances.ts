import { groupItems } from '@/domain/collections';
import { sumValues } from '@/domain/money';
import type { Timestamp } from '@/domain/time';

/** The subject of `stock` is a product. The subject of the others is a customer. */
export const LEDGERS = ['stock', 'points', 'spent'] as const;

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

/**
 * Adds `entries` to `balances`. The result does not depend on the order in which entries arrive.
 * The entries' stock movements must already be stored, because `recomputeStock` reads them.
 */
export async function addLedgerEntries(
  balances: Balance[],
  entries: LedgerEntry[],
  recomputeStock: RecomputeStock,
): Promise<Balance[]> {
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
  if (countedProductIds.length === 0) return summedBalances;
  return [...summedBalances, ...(await recomputeStock(countedProductIds))];
}
