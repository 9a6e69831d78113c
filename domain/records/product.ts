import { z } from 'zod';

import { convertFaceValue } from '@/domain/money';
import { packsSchema } from '@/domain/packs';
import { createActivity, type ActivityAction, type ActivityDescription } from '@/domain/records/activity';
import { codeSchema, currencySchema, moneySchema, nameSchema, wholeUnitCountSchema } from '@/domain/schemas';
import { defineCreate, defineUpdate, deletionFieldsSchema } from '@/domain/sync/change-definition';
import type { EditableRecord, RecordDefinition } from '@/domain/sync/record';

export const productFieldsSchema = z.strictObject({
  name: nameSchema,
  sku: codeSchema.nullable(),
  barcode: codeSchema.nullable(),
  category: codeSchema.nullable(),
  unit: codeSchema,
  salePrice: moneySchema,
  /** The currency that `salePrice` was typed in, so that its face value survives a change of currency. */
  priceCurrency: currencySchema,
  lowStockThreshold: wholeUnitCountSchema.nullable(),
  vatExempt: z.boolean(),
  /** False for airtime or a service. Its movements are still recorded, but no stock is shown or watched. */
  tracksStock: z.boolean(),
  packs: packsSchema,
  archived: z.boolean(),
});

export type ProductFields = z.infer<typeof productFieldsSchema>;

/** `stockQty` is a balance and `costPrice` comes from the latest `ProductCost`; neither is a field. */
export type Product = EditableRecord & ProductFields;

export const productRecord: RecordDefinition<Product> = { group: 'catalogue' };

export function createProductActivity(
  action: ActivityAction,
  product: Product,
  details?: Parameters<typeof createActivity>[2],
): ActivityDescription {
  return createActivity(action, { type: 'product', id: product.id, summary: product.name }, details);
}

export const createProductChange = defineCreate({
  recordType: 'product',
  schema: productFieldsSchema.extend({
    tracksStock: z.boolean().default(true),
    packs: packsSchema.default([]),
  }),
  permissions: ['manage_products'],
  buildFields: ({ change }) => ({ ...change.data, fieldStamps: {} }),
  describeActivity: (product) =>
    createProductActivity('product_created', product, { newValue: product.salePrice }),
});

export const updateProductChange = defineUpdate({
  recordType: 'product',
  fieldsSchema: productFieldsSchema
    .partial()
    .refine(
      (fields) => (fields.salePrice === undefined) === (fields.priceCurrency === undefined),
      'Expected salePrice and priceCurrency together',
    ),
  permissions: ['manage_products'],
  describeActivity(product, previous) {
    if (product.archived && !previous.archived) return createProductActivity('product_archived', product);
    const oldValue = convertFaceValue(previous.salePrice, previous.priceCurrency, product.priceCurrency);
    if (product.salePrice === oldValue) return null;
    return createProductActivity('price_changed', product, { oldValue, newValue: product.salePrice });
  },
});

export const deleteProductChange = defineUpdate({
  recordType: 'product',
  fieldsSchema: deletionFieldsSchema,
  permissions: ['manage_products'],
  describeActivity: (product) => createProductActivity('product_deleted', product),
});
