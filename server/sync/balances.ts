import { and, eq, sql } from 'drizzle-orm';

import {
  addLedgerEntries,
  fillMissingBalances,
  type Balance,
  type BalanceChange,
} from '@/domain/sync/balances';
import { listLedgerEntries, type Effects } from '@/domain/sync/effects';
import { isAnyOf, writeRows } from '@/server/database/bulk-write';
import type { Transaction } from '@/server/database/connection';
import { stockMovements } from '@/server/database/schema/stock';
import { balances } from '@/server/database/schema/sync';

export const balanceFields = {
  ledger: balances.ledger,
  subjectId: balances.subjectId,
  amount: balances.amount,
  countedAt: balances.countedAt,
};

export function selectBalances(
  transaction: Transaction,
  storeId: string,
  subjectIds: string[],
): Promise<Balance[]> {
  return transaction
    .select(balanceFields)
    .from(balances)
    .where(and(eq(balances.storeId, storeId), isAnyOf(balances.subjectId, subjectIds)));
}

async function recomputeStock(
  transaction: Transaction,
  storeId: string,
  productIds: string[],
): Promise<Balance[]> {
  const { rows } = await transaction.execute<{ product_id: string; amount: string; at: string }>(sql`
    SELECT product_id, at, counted + (
      SELECT coalesce(sum(later.delta), 0) FROM stock_movements later
      WHERE later.store_id = ${storeId} AND later.product_id = latest.product_id AND later.at > latest.at
    ) AS amount
    FROM (
      SELECT DISTINCT ON (product_id) product_id, at, counted FROM stock_movements
      WHERE store_id = ${storeId} AND ${isAnyOf(stockMovements.productId, productIds)} AND counted IS NOT NULL
      ORDER BY product_id, at DESC, ref_id DESC
    ) latest`);
  return rows.map((row) => ({
    ledger: 'stock',
    subjectId: row.product_id,
    amount: Number(row.amount),
    countedAt: new Date(row.at).toISOString(),
  }));
}

/** Stores the movements of `effects`, updates the balances that they touch, and returns those balances. */
export async function applyEffects(
  transaction: Transaction,
  storeId: string,
  effects: Effects,
  issueVersion: () => number,
): Promise<BalanceChange[]> {
  const entries = listLedgerEntries(effects);
  if (entries.length === 0) return [];

  await writeRows(
    transaction,
    stockMovements,
    effects.movements.map((movement) => ({ ...movement, storeId })),
  );
  const stored = await selectBalances(transaction, storeId, [
    ...new Set(entries.map((entry) => entry.subjectId)),
  ]);
  const updated = await addLedgerEntries(fillMissingBalances(entries, stored), entries, (productIds) =>
    recomputeStock(transaction, storeId, productIds),
  );
  const rows = updated.map((balance) => ({ ...balance, storeId, version: issueVersion() }));
  await writeRows(transaction, balances, rows, [balances.storeId, balances.subjectId, balances.ledger]);
  return updated;
}
