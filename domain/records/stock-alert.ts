import { z } from 'zod';

import type { Quantity } from '@/domain/quantity';
import type { Product } from '@/domain/records/product';
import type { Role } from '@/domain/records/team';
import type { BalanceChange } from '@/domain/sync/balances';
import type { BaseRecord, RecordDefinition } from '@/domain/sync/record';

/** One crossing of a product's threshold. It is open until the stock is above the threshold again. */
export type StockAlert = BaseRecord & {
  productId: string;
  stockQty: Quantity;
  threshold: Quantity;
  isOpen: boolean;
};

export const stockAlertRecord: RecordDefinition<StockAlert> = { group: 'history' };

/** What the server sends through a push service. Several crossings at once make one message. */
export const alertPushSchema = z.object({
  storeId: z.string(),
  alerts: z.array(z.object({ id: z.string(), productId: z.string(), productName: z.string() })),
});

export type AlertPush = z.infer<typeof alertPushSchema>;

export function canRaiseAlert(product: Pick<Product, 'archived' | 'deleted' | 'tracksStock'>): boolean {
  return product.tracksStock && !product.archived && !product.deleted;
}

/** An alert fires when stock ends at or below `threshold`, unless one has fired since it was last above. */
export function evaluateCrossing(
  stock: Pick<BalanceChange, 'amount' | 'peakAmount'>,
  threshold: Quantity,
  hasOpenAlert: boolean,
): { shouldClose: boolean; shouldRaise: boolean } {
  const shouldClose = hasOpenAlert && Math.max(stock.amount, stock.peakAmount) > threshold;
  return { shouldClose, shouldRaise: stock.amount <= threshold && (shouldClose || !hasOpenAlert) };
}

export function isAlertRecipient(role: Pick<Role, 'preset' | 'permissions'>): boolean {
  return role.preset === 'manager' || role.permissions.includes('manage_products');
}
