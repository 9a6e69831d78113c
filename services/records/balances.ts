import { eq, sql, type SQL } from 'drizzle-orm';

import {
  addLedgerEntries,
  fillMissingBalances,
  type Balance,
  type BalanceChange,
  type BalanceKey,
  type LedgerEntry,
} from '@/domain/sync/balances';
import { IN_JSON_ARRAY, isAnyOf, upsertRows } from '@/lib/database/bulk-write';
import type { Database } from '@/lib/database/database';
import { matchMovements } from '@/lib/database/movement-rows';
import { balances, pendingEntries, serverBalances } from '@/lib/database/schema/sync';
import { selectRows } from '@/lib/database/table-access';

export type PendingEntry = LedgerEntry & { sequence: number };

async function recomputeStock(database: Database, productIds: string[]): Promise<Balance[]> {
  const rows = await database.orm.values<[string, string, number]>(sql`
    SELECT latest.productId, latest.at, latest.counted + (
      SELECT coalesce(sum(delta), 0) FROM stock_movements
      WHERE ${matchMovements(sql`latest.productId`, sql`latest.at`)} AND at != latest.at)
    FROM (
      SELECT *, row_number() OVER (PARTITION BY productId ORDER BY at DESC, refId DESC) AS recency
      FROM stock_movements INDEXED BY stock_movements_by_count
      WHERE counted IS NOT NULL AND productId IN (SELECT value FROM json_each(${JSON.stringify(productIds)}))
    ) latest WHERE recency = 1`);
  return rows.map(([subjectId, countedAt, amount]) => ({ ledger: 'stock', subjectId, countedAt, amount }));
}

async function writeBalances(
  database: Database,
  startingBalances: Balance[],
  entries: LedgerEntry[],
): Promise<BalanceChange[]> {
  const updated = await addLedgerEntries(startingBalances, entries, (ids) => recomputeStock(database, ids));
  await upsertRows(database, balances, updated);
  return updated;
}

function listSubjectIds(keys: BalanceKey[]): string[] {
  return [...new Set(keys.map((key) => key.subjectId))];
}

export async function addPendingEntries(
  database: Database,
  entries: PendingEntry[],
): Promise<BalanceChange[]> {
  if (entries.length === 0) return [];
  await upsertRows(database, pendingEntries, entries);
  const stored = await selectRows(database, balances, `WHERE subjectId ${IN_JSON_ARRAY}`, [
    JSON.stringify(listSubjectIds(entries)),
  ]);
  return writeBalances(database, fillMissingBalances(entries, stored), entries);
}

/** Returns the keys of the balances that now need `rebuildBalances`. */
export function deletePendingEntries(database: Database, condition: SQL): Promise<BalanceKey[]> {
  return database.orm
    .delete(pendingEntries)
    .where(condition)
    .returning({ ledger: pendingEntries.ledger, subjectId: pendingEntries.subjectId });
}

/** Sets each shown balance to the server's balance plus the pending entries. */
export async function rebuildBalances(database: Database, keys: BalanceKey[]): Promise<void> {
  if (keys.length === 0) return;
  const subjectIds = listSubjectIds(keys);
  const stored = await database.orm
    .select()
    .from(serverBalances)
    .where(isAnyOf(serverBalances.subjectId, subjectIds));
  const entries = await database.orm
    .select()
    .from(pendingEntries)
    .where(isAnyOf(pendingEntries.subjectId, subjectIds));
  await writeBalances(database, fillMissingBalances(keys, stored), entries);
}

/** A product or customer has a balance once a record refers to it, even before history is pulled. */
export async function hasHistory(context: { database: Database }, subjectId: string): Promise<boolean> {
  const rows = await context.database.orm.select().from(balances).where(eq(balances.subjectId, subjectId));
  return rows.length > 0;
}
