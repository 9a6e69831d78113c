import { sql } from 'drizzle-orm';

import { indexById } from '@/domain/collections';
import type { Timestamp } from '@/domain/time';
import type { Page } from '@/lib/database/search';
import type { StoreContext } from '@/services/context';
import { listProductsByIds, type StockedProduct } from '@/services/products/product-queries';

export type AlertEntry = {
  id: string;
  at: Timestamp;

  isOpen: boolean;
  product: StockedProduct;
};

/** One entry a crossing, newest first. An open local alert stands in for the server's open alert on its product. */
export async function listAlerts(context: StoreContext, _filter: null, page: Page): Promise<AlertEntry[]> {
  const rows = await context.database.orm.values<[string, string, Timestamp, number]>(sql`
    SELECT productId, productId, at, 1 FROM local_alerts WHERE isOpen
    UNION ALL
    SELECT id, productId, createdAt, stock_alerts.isOpen AND local_alerts.isOpen IS NULL
    FROM stock_alerts LEFT JOIN local_alerts USING (productId)
    WHERE NOT (stock_alerts.isOpen AND local_alerts.isOpen IS 1)
    ORDER BY 3 DESC LIMIT ${page.limit} OFFSET ${page.offset}`);
  const productsById = indexById(
    await listProductsByIds(
      context,
      rows.map(([, productId]) => productId),
    ),
  );
  return rows.flatMap(([id, productId, at, isOpen]) => {
    const product = productsById.get(productId);
    return product ? { id, at, isOpen: isOpen === 1, product } : [];
  });
}
