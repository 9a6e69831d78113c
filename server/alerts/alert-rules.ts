import { and, eq } from 'drizzle-orm';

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
import { isAnyOf } from '@/server/database/bulk-write';
import { sessions } from '@/server/database/schema/accounts';
import { stockAlerts } from '@/server/database/schema/stock';
import { members, roles, sessionDevices } from '@/server/database/schema/stores';
import { isMemberRole } from '@/server/stores/memberships';
import type { RecordRules } from '@/server/sync/record-rules';
import { selectRecords } from '@/server/sync/record-tables';
import type { StoreWriter } from '@/server/sync/store-writer';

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
  const productIds = stocks.map((stock) => stock.subjectId);
  await writer.preloadRecords(productIds.map((id) => ({ type: 'product', id })));
  const isOpenAlert = and(eq(stockAlerts.isOpen, true), isAnyOf(stockAlerts.productId, productIds));
  const openAlerts = await selectRecords(writer.transaction, storeId, 'stockAlert', isOpenAlert);
  const openAlertsByProduct = new Map(openAlerts.map((alert) => [alert.productId, alert]));
  const alerts: AlertPush['alerts'] = [];

  for (const stock of stocks) {
    const productId = stock.subjectId;
    const product = writer.findRecord({ type: 'product', id: productId });
    if (!product || !canRaiseAlert(product)) continue;
    const threshold = getLowStockThreshold(product, store);
    const openAlert = openAlertsByProduct.get(productId);
    const { shouldClose, shouldRaise } = evaluateCrossing(stock, threshold, openAlert !== undefined);
    if (openAlert && shouldClose) writer.saveRecord('stockAlert', { ...openAlert, isOpen: false });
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
