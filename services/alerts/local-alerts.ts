import { canRaiseAlert, evaluateCrossing } from '@/domain/records/stock-alert';
import type { Store } from '@/domain/records/store';
import { getLowStockThreshold } from '@/domain/stock-level';
import type { BalanceChange } from '@/domain/sync/balances';
import type { Timestamp } from '@/domain/time';
import { IN_JSON_ARRAY, upsertRows } from '@/lib/database/bulk-write';
import type { Database } from '@/lib/database/database';
import { localAlerts } from '@/lib/database/schema/alerts';

const WATCHED_PRODUCT_QUERY = `
  SELECT id, lowStockThreshold, archived, deleted, tracksStock, coalesce(
    (SELECT isOpen FROM local_alerts WHERE productId = products.id),
    EXISTS (SELECT 1 FROM stock_alerts WHERE isOpen = 1 AND productId = products.id))
  FROM products WHERE id ${IN_JSON_ARRAY}`;

type WatchedProductRow = [id: string, lowStockThreshold: number | null, ...flags: number[]];

/** Raises and closes alerts for this device's own movements, without waiting for the server. */
export async function updateLocalAlerts(
  database: Database,
  store: Store,
  balances: BalanceChange[],
  at: Timestamp,
): Promise<void> {
  const stocks = new Map(
    balances.filter(({ ledger }) => ledger === 'stock').map((stock) => [stock.subjectId, stock]),
  );
  if (stocks.size === 0) return;
  const productRows = await database.executeStatement(WATCHED_PRODUCT_QUERY, [
    JSON.stringify([...stocks.keys()]),
  ]);

  const rows = (productRows as WatchedProductRow[]).flatMap(([productId, lowStockThreshold, ...flags]) => {
    const [archived = false, deleted = false, tracksStock = false, hasOpenAlert = false] = flags.map(Boolean);
    const stock = stocks.get(productId);
    if (!stock || !canRaiseAlert({ archived, deleted, tracksStock })) return [];
    const threshold = getLowStockThreshold({ lowStockThreshold }, store);
    const { shouldClose, shouldRaise } = evaluateCrossing(stock, threshold, hasOpenAlert);
    return shouldClose || shouldRaise ? { productId, at, isOpen: shouldRaise, isAnnounced: false } : [];
  });
  await upsertRows(database, localAlerts, rows);
}
