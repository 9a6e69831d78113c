import { and, eq, sql } from 'drizzle-orm';

import { indexById } from '@/domain/collections';
import {
  canRaiseAlert,
  evaluateCrossing,
  isAlertRecipient,
  type AlertPush,
} from '@/domain/records/stock-alert';
import { getLowStockThreshold } from '@/domain/stock-level';
import { requireRecord } from '@/domain/sync/change-definition';
import { createBaseRecord } from '@/domain/sync/record';
import type { ServerContext } from '@/server/context';
import { definePreparedQuery, matchStoreRows } from '@/server/database/prepared-query';
import { sessions } from '@/server/database/schema/accounts';
import { products } from '@/server/database/schema/stock';
import { members, roles, sessionDevices } from '@/server/database/schema/stores';
import { isMemberRole } from '@/server/stores/memberships';
import type { RecordRules } from '@/server/sync/record-rules';
import { loadRecord, type StoreWriter } from '@/server/sync/store-writer';

const selectWatchedProducts = definePreparedQuery((queryable) => {
  const { id, name, archived, deleted, tracksStock, lowStockThreshold } = products;
  const openAlertId = sql<string | null>`(
    SELECT id FROM stock_alerts WHERE store_id = products.store_id AND product_id = products.id AND is_open LIMIT 1)`;
  return queryable
    .select({ id, name, archived, deleted, tracksStock, lowStockThreshold, openAlertId })
    .from(products)
    .where(matchStoreRows(products, id));
});

async function pushAlerts(context: ServerContext, push: AlertPush): Promise<void> {
  if (!context.pushSender) return;
  const rows = await context.database
    .select({ token: sessionDevices.pushToken, preset: roles.preset, permissions: roles.permissions })
    .from(sessionDevices)
    .innerJoin(sessions, eq(sessions.id, sessionDevices.sessionId))
    .innerJoin(members, and(eq(members.storeId, sessionDevices.storeId), eq(members.id, sessions.userId)))
    .innerJoin(roles, isMemberRole)
    .where(and(eq(sessionDevices.storeId, push.storeId), eq(members.active, true)));
  const tokens = new Set(rows.filter(isAlertRecipient).flatMap((row) => row.token ?? []));
  if (tokens.size > 0) await context.pushSender.sendPush([...tokens], push);
}

async function updateAlerts(writer: StoreWriter, authorId: string): Promise<void> {
  const { storeId } = writer;
  const stocks = writer.listChangedBalances().filter((balance) => balance.ledger === 'stock');
  if (stocks.length === 0) return;

  const store = requireRecord(writer, { type: 'store', id: storeId });
  const ids = stocks.map((stock) => stock.subjectId);
  const productsById = indexById(await selectWatchedProducts(writer.transaction, { storeId, ids }));
  const alerts: AlertPush['alerts'] = [];

  for (const stock of stocks) {
    const productId = stock.subjectId;
    const product = productsById.get(productId);
    if (!product || !canRaiseAlert(product)) continue;
    const threshold = getLowStockThreshold(product, store);

    const { shouldClose, shouldRaise } = evaluateCrossing(stock, threshold, product.openAlertId !== null);
    const openAlert =
      shouldClose && (await loadRecord(writer, { type: 'stockAlert', id: product.openAlertId ?? '' }));
    if (openAlert) writer.saveRecord('stockAlert', { ...openAlert, isOpen: false });
    if (!shouldRaise) continue;

    const base = createBaseRecord(crypto.randomUUID(), storeId, authorId, writer.issueTimestamp());
    writer.saveRecord('stockAlert', { ...base, productId, stockQty: stock.amount, threshold, isOpen: true });
    alerts.push({ id: base.id, productId, productName: product.name });
  }
  if (alerts.length > 0) writer.runAfterCommit((context) => pushAlerts(context, { storeId, alerts }));
}

/** Decides alerts for the whole store, since two tills may cross a threshold only together. */
export function createAlertRules(writer: StoreWriter, authorId: string): RecordRules<'stockAlert'> {
  return { finishPush: () => updateAlerts(writer, authorId) };
}
