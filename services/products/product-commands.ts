import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';

import type { CurrencyCode } from '@/domain/currencies';
import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import { ONE_UNIT, type Quantity } from '@/domain/quantity';
import type { ProductFields } from '@/domain/records/product';
import type { StockAdjustmentFields } from '@/domain/records/stock-adjustment';
import { findSpelling, foldText } from '@/domain/text';
import { products } from '@/lib/database/schema/stock';
import { FieldError } from '@/lib/field-error';
import { generateId } from '@/lib/random';
import { runInTransaction, type StoreContext } from '@/services/context';
import {
  findProduct,
  isNotDeleted,
  listValuesInUse,
  matchBarcode,
} from '@/services/products/product-queries';
import { hasHistory } from '@/services/records/balances';
import { commitChanges, type ChangeDraft } from '@/services/records/commit-changes';
import { getStore } from '@/services/store/workspace';

export type ProductInput = Omit<ProductFields, 'priceCurrency' | 'archived'> & { costPrice: Money | null };

async function findOtherName(
  context: StoreContext,
  productId: string,
  condition: SQL | undefined,
): Promise<string | undefined> {
  const [other] = await context.database.orm
    .select({ name: products.name })
    .from(products)
    .where(and(isNotDeleted, ne(products.id, productId), condition));
  return other?.name;
}

async function assertUnique(
  context: StoreContext,
  productId: string,
  { name, barcode, packs = [] }: Partial<ProductInput>,
): Promise<void> {
  if (name) {
    // Naming both values of `archived` lets SQLite use the index on names.
    const hasSameName = and(
      inArray(products.archived, [false, true]),
      eq(products.foldedName, foldText(name)),
    );
    const otherName = await findOtherName(context, productId, hasSameName);
    if (otherName) throw new FieldError('name', 'name_taken', otherName);
  }
  const codes = [
    { field: 'barcode', code: barcode },
    ...packs.map((pack) => ({ field: 'packs', code: pack.barcode })),
  ];
  for (const { field, code } of codes) {
    const otherName = code && (await findOtherName(context, productId, matchBarcode(code)));
    if (otherName) throw new FieldError(field, 'barcode_taken', otherName);
  }
}

async function resolveCategory(context: StoreContext, category: string): Promise<string> {
  return findSpelling(category, await listValuesInUse(context, 'category'));
}

function buildCostDrafts(productId: string, costPrice: Money | null, currency: CurrencyCode): ChangeDraft[] {
  if (costPrice === null) return [];
  return [{ kind: 'create_product_cost', data: { productId, amount: costPrice, qty: ONE_UNIT, currency } }];
}

export function createProduct(
  outerContext: StoreContext,
  input: ProductInput & { openingStock: Quantity },
): Promise<string> {
  return runInTransaction(outerContext, async (context) => {
    const { costPrice, openingStock, ...fields } = input;
    const productId = generateId(context);
    const { currency } = await getStore(context);
    await assertUnique(context, productId, fields);
    if (fields.category) fields.category = await resolveCategory(context, fields.category);

    const drafts: ChangeDraft[] = [
      {
        kind: 'create_product',
        id: productId,
        data: { ...fields, priceCurrency: currency, archived: false },
      },
      ...buildCostDrafts(productId, costPrice, currency),
    ];
    if (openingStock > 0) {
      drafts.push({
        kind: 'create_stock_adjustment',
        data: { productId, delta: openingStock, cause: 'opening', note: null },
      });
    }
    await commitChanges(context, drafts);
    return productId;
  });
}

/** `changes` holds only what the user edited, so that other devices' edits to other fields stand. */
export function updateProduct(
  outerContext: StoreContext,
  productId: string,
  changes: Partial<ProductInput>,
): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    const { costPrice = null, ...editedFields } = changes;
    const { currency } = await getStore(context);
    await assertUnique(context, productId, editedFields);

    const fields: Partial<ProductFields> = editedFields;
    if (fields.salePrice !== undefined) fields.priceCurrency = currency;
    if (fields.category) fields.category = await resolveCategory(context, fields.category);
    await commitChanges(context, [
      { kind: 'update_product', data: { id: productId, fields } },
      ...buildCostDrafts(productId, costPrice, currency),
    ]);
    // Sales made while no stock was kept would otherwise show as a negative stock.
    const stockQty = fields.tracksStock ? ((await findProduct(context, productId))?.stockQty ?? 0) : 0;
    if (stockQty < 0)
      await adjustStock(context, {
        productId,
        delta: Math.min(-stockQty, LIMITS.quantity),
        cause: 'opening',
        note: null,
      });
  });
}

export function setProductArchived(context: StoreContext, id: string, archived: boolean): Promise<void> {
  return commitChanges(context, [{ kind: 'update_product', data: { id, fields: { archived } } }]);
}

/** Archives a product that has movements. */
export async function deleteProduct(context: StoreContext, id: string): Promise<void> {
  if (await hasHistory(context, id)) await setProductArchived(context, id, true);
  else await commitChanges(context, [{ kind: 'delete_product', data: { id, fields: { deleted: true } } }]);
}

export function adjustStock(context: StoreContext, data: StockAdjustmentFields): Promise<void> {
  return commitChanges(context, [{ kind: 'create_stock_adjustment', data }]);
}
