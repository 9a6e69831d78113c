import { z } from 'zod';

import type { CurrencyCode } from '@/domain/currencies';
import { convertFaceValue, multiplyByRatio, type Money } from '@/domain/money';
import { ONE_UNIT } from '@/domain/quantity';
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

export const productCostRecord: RecordDefinition<ProductCost> = { group: 'costs' };

export function computeUnitCost(
  cost: Pick<ProductCost, 'amount' | 'qty' | 'currency'>,
  currency: CurrencyCode,
): Money {
  return multiplyByRatio(convertFaceValue(cost.amount, cost.currency, currency), ONE_UNIT, cost.qty);
}

export const createProductCostChange = defineCreate({
  recordType: 'productCost',
  schema: productCostFieldsSchema,
  permissions: ['manage_products'],
  getReference: (data) => ({ type: 'product', id: data.productId }),
  buildFields: ({ change }) => change.data,
});
