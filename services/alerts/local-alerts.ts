import { canRaiseAlert, evaluateCrossing } from '@/domain/records/stock-alert';
import type { Store } from '@/domain/records/store';
import { getLowStockThreshold } from '@/domain/stock-level';
import type { BalanceChange } from '@/domain/sync/balances';
import type { Timestamp } from '@/domain/time';
import { IN_JSON_ARRAY, upsertRows } from '@/lib/database/bulk-write';
import type { Database } from '@/lib/database/database';
import { localAlerts } from '@/lib/database/schema/alerts';
import { products } from '@/lib/database/schema/stock';
import { selectRows } from '@/lib/database/table-access';

const OPEN_ALERT_QUERY = `SELECT value FROM json_each(?) WHERE coalesce(
  (SELECT isOpen FROM local_alerts WHERE productId = value),
  EXISTS (SELECT 1 FROM stock_alerts WHERE isOpen = 1 AND productId = value))`;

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
  const productIds = JSON.stringify([...stocks.keys()]);
  const movedProducts = await selectRows(database, products, `WHERE id ${IN_JSON_ARRAY}`, [productIds]);
  const alertedIds = new Set((await database.executeStatement(OPEN_ALERT_QUERY, [productIds])).flat());

  const rows = movedProducts.filter(canRaiseAlert).flatMap((product) => {
    const stock = stocks.get(product.id);
    if (!stock) return [];
    const { shouldClose, shouldRaise } = evaluateCrossing(
      stock,
      getLowStockThreshold(product, store),
      alertedIds.has(product.id),
    );
    if (!shouldClose && !shouldRaise) return [];
    return { productId: product.id, at, isOpen: shouldRaise, isAnnounced: false };
  });
  await upsertRows(database, localAlerts, rows);
}
