import { sql } from 'drizzle-orm';

import { canRaiseAlert, evaluateCrossing } from '@/domain/records/stock-alert';
import type { Store } from '@/domain/records/store';
import { getLowStockThreshold } from '@/domain/stock-level';
import type { BalanceChange } from '@/domain/sync/balances';
import type { Timestamp } from '@/domain/time';
import { isAnyOf, upsertRows } from '@/lib/database/bulk-write';
import type { Database } from '@/lib/database/database';
import { localAlerts } from '@/lib/database/schema/alerts';
import { products } from '@/lib/database/schema/stock';

const hasOpenAlert = sql`coalesce(
  (SELECT isOpen FROM local_alerts WHERE productId = products.id),
  EXISTS (SELECT 1 FROM stock_alerts WHERE isOpen = 1 AND productId = products.id))`.mapWith(Boolean);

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
  const { id, lowStockThreshold, archived, deleted, tracksStock } = products;
  const movedProducts = await database.orm
    .select({ id, lowStockThreshold, archived, deleted, tracksStock, hasOpenAlert })
    .from(products)
    .where(isAnyOf(id, [...stocks.keys()]));

  const rows = movedProducts.filter(canRaiseAlert).flatMap((product) => {
    const stock = stocks.get(product.id);
    if (!stock) return [];
    const { shouldClose, shouldRaise } = evaluateCrossing(
      stock,
      getLowStockThreshold(product, store),
      product.hasOpenAlert,
    );
    if (!shouldClose && !shouldRaise) return [];
    return { productId: product.id, at, isOpen: shouldRaise, isAnnounced: false };
  });
  await upsertRows(database, localAlerts, rows);
}
