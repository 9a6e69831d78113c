import { and, eq, notInArray, sql } from 'drizzle-orm';

import { isAlertRecipient, type AlertPush } from '@/domain/records/stock-alert';
import { insertMissingRows, isAnyOf } from '@/lib/database/bulk-write';
import { announcedAlerts, localAlerts, stockAlerts } from '@/lib/database/schema/alerts';
import { products } from '@/lib/database/schema/stock';
import { runInTransaction, type StoreContext } from '@/services/context';
import { listProductLabels } from '@/services/products/product-queries';
import { getWorkspace } from '@/services/store/workspace';
import { getPullState } from '@/services/sync/device-state';

/** Returns the names of the products that this device has just seen run low, once each. */
export async function claimLocalAlerts(context: StoreContext): Promise<string[]> {
  const isUnannounced = and(eq(localAlerts.isOpen, true), eq(localAlerts.isAnnounced, false));
  const { orm } = context.database;
  const [firstAlert] = await orm.select().from(localAlerts).where(isUnannounced).limit(1);
  if (!firstAlert) return [];
  const alerts = await orm.update(localAlerts).set({ isAnnounced: true }).where(isUnannounced).returning();
  const labels = await listProductLabels(
    context,
    alerts.map((alert) => alert.productId),
  );
  return labels.map((label) => label.name);
}

/** Returns the product names of those `alerts` that the user has not heard of by push, by pull or locally. */
export function claimServerAlerts(
  outerContext: StoreContext,
  alerts: AlertPush['alerts'],
): Promise<string[]> {
  return runInTransaction(outerContext, async ({ database }) => {
    const announced = await database.orm
      .select()
      .from(announcedAlerts)
      .where(
        isAnyOf(
          announcedAlerts.id,
          alerts.map((alert) => alert.id),
        ),
      );
    const raisedLocally = await database.orm.select().from(localAlerts).where(eq(localAlerts.isOpen, true));
    const knownIds = new Set([
      ...announced.map((row) => row.id),
      ...raisedLocally.map((row) => row.productId),
    ]);
    await insertMissingRows(database, announcedAlerts, alerts);
    return alerts
      .filter(({ id, productId }) => !knownIds.has(id) && !knownIds.has(productId))
      .map((alert) => alert.productName);
  });
}

/** The server's decision has arrived for every product that has no pending movement. */
async function deleteSettledLocalAlerts({ database }: StoreContext): Promise<void> {
  const isSettled = sql`(isAnnounced OR NOT isOpen) AND NOT EXISTS (SELECT 1 FROM pending_entries WHERE subjectId = productId)`;
  const [settledAlert] = await database.orm.select().from(localAlerts).where(isSettled).limit(1);
  if (settledAlert) await database.orm.delete(localAlerts).where(isSettled);
}

/** Claims the open alerts that pulls have brought. Those from before the device's first sync are not news. */
export function claimPulledAlerts(outerContext: StoreContext): Promise<string[]> {
  return runInTransaction(outerContext, async (context) => {
    const { orm } = context.database;
    const { historyPct, firstSyncedAt } = await getPullState(context.database);
    if (historyPct < 100 || firstSyncedAt === null) return [];

    const { id, productId, isOpen, createdAt } = stockAlerts;
    const alerts = await orm
      .select({ id, productId, productName: products.name })
      .from(stockAlerts)
      .innerJoin(products, eq(products.id, productId))
      .where(
        and(
          eq(isOpen, true),
          sql`+${createdAt} > ${firstSyncedAt}`,
          notInArray(id, orm.select().from(announcedAlerts)),
        ),
      );
    const productNames = alerts.length > 0 ? await claimServerAlerts(context, alerts) : [];
    await deleteSettledLocalAlerts(context);
    return productNames.length > 0 && isAlertRecipient((await getWorkspace(context)).role)
      ? productNames
      : [];
  });
}
