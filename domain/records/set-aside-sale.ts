import { z } from 'zod';

import { buildSaleFields, findCartProblem, NO_CART_DISCOUNT, type Cart } from '@/domain/cart';
import { convertFaceValue, type Money } from '@/domain/money';
import { createActivity } from '@/domain/records/activity';
import { hasConsistentTotals, type Sale } from '@/domain/records/sale';
import type { Store } from '@/domain/records/store';
import { defineUpdate } from '@/domain/sync/change-definition';
import type { EditableRecord, RecordDefinition } from '@/domain/sync/record';
import type { RefusalReason } from '@/domain/sync/refusal';

const decisionSchema = z.enum(['accepted', 'dismissed']);

export type SaleDecision = z.infer<typeof decisionSchema>;

/** A well-formed sale that the server may not book. Its id is the sale's id. */
export type SetAsideSale = EditableRecord & {
  sale: Sale;
  reason: RefusalReason;
  decision: SaleDecision | null;
};

export const setAsideSaleRecord: RecordDefinition<SetAsideSale> = { group: 'history' };

/**
 * The sale as accepting books it. It is unchanged if its amounts are right; otherwise it is recomputed from its
 * lines at their face value. Null if the lines themselves are out of range.
 */
export function prepareAcceptedSale(sale: Sale, store: Store): Sale | null {
  if (sale.currency === store.currency && hasConsistentTotals(sale)) return sale;
  const convertAmount = (amount: Money): Money =>
    convertFaceValue(Math.round(amount), sale.currency, store.currency);
  const cart: Cart = {
    ...sale,
    lines: sale.lines.map((line) => ({
      ...line,
      unitPrice: convertAmount(line.unitPrice),
      lineDiscount: convertAmount(line.lineDiscount),
    })),
    cartDiscountValue:
      sale.cartDiscountType === 'amount' ? convertAmount(sale.cartDiscountValue) : sale.cartDiscountValue,
  };
  const validCart = [cart, { ...cart, ...NO_CART_DISCOUNT }].find(
    (candidate) => findCartProblem(candidate, store) === null,
  );
  if (!validCart) return null;
  const payment = { paymentMethod: sale.paymentMethod, tendered: null };
  return {
    ...sale,
    ...buildSaleFields(validCart, payment, store, { number: sale.number, at: sale.createdAt }),
  };
}

export const decideSetAsideSaleChange = defineUpdate({
  recordType: 'setAsideSale',
  fieldsSchema: z.strictObject({ decision: decisionSchema }),
  permissions: 'owner',
  describeActivity({ id, sale, decision }, previous) {
    if (previous.decision !== null) return null;
    const [action, type] =
      decision === 'accepted'
        ? (['sale_accepted', 'sale'] as const)
        : (['sale_dismissed', 'setAsideSale'] as const);
    return createActivity(action, { type, id, summary: sale.number }, { newValue: sale.total });
  },
});
