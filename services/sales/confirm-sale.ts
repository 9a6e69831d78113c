import {
  buildSaleFields,
  exceedsDiscountCeiling,
  findCartProblem,
  type Cart,
  type CartDraft,
} from '@/domain/cart';
import { formatReceiptNumber } from '@/domain/receipt-number';
import type { Store } from '@/domain/records/store';
import { canRedeemPoints } from '@/domain/sale-totals';
import { getCorrectedTimeMs } from '@/domain/sync/device-clock';
import { isTenderValid, type Tender } from '@/domain/tender';
import { formatTimestamp } from '@/domain/time';
import { selectRecords } from '@/lib/database/record-tables';
import { FieldError } from '@/lib/field-error';
import { runInTransaction, type StoreContext } from '@/services/context';
import { findCustomer } from '@/services/customers/customer-queries';
import { deleteDraft } from '@/services/drafts';
import { commitChanges } from '@/services/records/commit-changes';
import { getWorkspace } from '@/services/store/workspace';
import { getDeviceState, updateDeviceState } from '@/services/sync/device-state';

async function assertValidCart(context: StoreContext, cart: Cart, store: Store): Promise<void> {
  const problem = findCartProblem(cart, store);
  if (problem) throw new FieldError(problem, 'out_of_range');
  if (cart.pointsRedeemed === 0) return;
  const customer = cart.customerId === null ? null : await findCustomer(context, cart.customerId);
  if (!canRedeemPoints(cart.pointsRedeemed, customer?.points ?? 0, store.loyaltyMinRedeem)) {
    throw new FieldError('pointsRedeemed', 'out_of_range');
  }
}

/** Saves the sale durably and deletes the cart's draft. Confirming the same draft again does nothing. */
export function confirmSale(outerContext: StoreContext, draft: CartDraft, tender: Tender): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    const { database } = context;
    const [existingSale] = await selectRecords(database, 'sale', [draft.saleId]);
    if (existingSale) return;

    const workspace = await getWorkspace(context);
    const { store, role } = workspace;
    if (draft.currency !== store.currency) throw new FieldError('currency', 'out_of_range');
    await assertValidCart(context, draft.cart, store);
    if (exceedsDiscountCeiling(draft.cart, store, role.maxDiscountPct))
      throw new FieldError('cartDiscount', 'out_of_range');

    const state = await getDeviceState(database);
    if (state.receiptPrefix === null) throw new Error('The device has no receiptPrefix before it registers');
    const receiptCounter = state.receiptCounter + 1;
    const now = formatTimestamp(getCorrectedTimeMs(state, context.clock.getTimeMs()));
    const data = buildSaleFields(draft.cart, tender, store, {
      number: formatReceiptNumber(state.receiptPrefix, receiptCounter),
      at: now,
    });
    if (!isTenderValid(data)) throw new FieldError('tendered', 'out_of_range');

    await updateDeviceState(database, { receiptCounter });
    await commitChanges(context, [{ kind: 'create_sale', id: draft.saleId, data }], workspace);
    await deleteDraft(context, 'cart');
  });
}
