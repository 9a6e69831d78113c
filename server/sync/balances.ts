import { sql } from 'drizzle-orm';

import {
  addLedgerEntries,
  fillMissingBalances,
  LEDGERS,
  type Balance,
  type BalanceChange,
} from '@/domain/sync/balances';
import { listLedgerEntries, type Effects } from '@/domain/sync/effects';
import { defineRowWriter } from '@/server/database/bulk-write';
import type { Transaction } from '@/server/database/connection';
import { definePreparedQuery, matchStoreRows } from '@/server/database/prepared-query';
import { stockMovements } from '@/server/database/schema/stock';
import { balances } from '@/server/database/schema/sync';

export const balanceFields = {
  ledger: balances.ledger,
  subjectId: balances.subjectId,
  amount: balances.amount,
  countedAt: balances.countedAt,
};

export const selectBalances = definePreparedQuery((queryable) =>
  queryable
    .select(balanceFields)
    .from(balances)
    .where(matchStoreRows(balances, balances.subjectId, LEDGERS.length)),
);

const insertMovements = defineRowWriter(stockMovements);

const upsertBalances = defineRowWriter(balances, [balances.storeId, balances.subjectId, balances.ledger]);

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
    FROM unnest(${sql.param(productIds)}::uuid[]) counted_id, LATERAL (
      SELECT product_id, at, counted FROM stock_movements
      WHERE store_id = ${storeId} AND product_id = counted_id AND counted IS NOT NULL
      ORDER BY at DESC, ref_id DESC LIMIT 1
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

  await insertMovements(
    transaction,
    effects.movements.map((movement) => Object.assign({ storeId }, movement)),
  );
  const ids = [...new Set(entries.map((entry) => entry.subjectId))];
  const stored = await selectBalances(transaction, { storeId, ids });
  const updated = await addLedgerEntries(fillMissingBalances(entries, stored), entries, (productIds) =>
    recomputeStock(transaction, storeId, productIds),
  );
  const rows = updated.map((balance) => Object.assign({ storeId, version: issueVersion() }, balance));
  await upsertBalances(transaction, rows);
  return updated;
}
