import { z } from 'zod';

import type { CurrencyCode } from '@/domain/currencies';
import { convertFaceValue, multiplyByRatio, type Money } from '@/domain/money';
import type { Quantity } from '@/domain/quantity';
import { currencySchema, idSchema, moneySchema, positiveQuantitySchema } from '@/domain/schemas';
import { defineCreate } from '@/domain/sync/change-definition';
import type { BaseRecord, RecordDefinition } from '@/domain/sync/record';

const productCostFieldsSchema = z.strictObject({
  productId: idSchema,
  amount: moneySchema,
  qty: positiveQuantitySchema,
  currency: currencySchema,
});

/** `qty` of the product costs `amount` from `createdAt` on. */
export type ProductCost = BaseRecord & z.infer<typeof productCostFieldsSchema>;

export const productCostRecord: RecordDefinition<ProductCost> = {
  group: 'costs',
  deriveEffects: ({ id, createdAt, productId, amount, qty, currency }) => ({
    costs: [{ productId, at: createdAt, refId: id, isReversal: false, amount, qty, currency }],
  }),
};

export type Cost = Pick<ProductCost, 'amount' | 'qty' | 'currency'>;

/** The value of `qty` at `cost`, rounded once. It has the sign of `qty`. */
export function computeCostValue(cost: Cost, qty: Quantity, currency: CurrencyCode): Money {
  const magnitude = multiplyByRatio(
    convertFaceValue(cost.amount, cost.currency, currency),
    Math.abs(qty),
    cost.qty,
  );
  return qty < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export const createProductCostChange = defineCreate({
  recordType: 'productCost',
  schema: productCostFieldsSchema,
  permissions: ['manage_products'],
  getReference: (data) => ({ type: 'product', id: data.productId }),
  buildFields: ({ change }) => change.data,
});
