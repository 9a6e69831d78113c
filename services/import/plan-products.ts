import { listEquivalentBarcodes } from '@/domain/barcode';
import type { CurrencyCode } from '@/domain/currencies';
import { LIMITS } from '@/domain/limits';
import type { Money } from '@/domain/money';
import { ONE_UNIT, type Quantity } from '@/domain/quantity';
import type { ProductFields } from '@/domain/records/product';
import { pickChangedFields } from '@/domain/sync/field-merge';
import { foldText } from '@/domain/text';
import type { ImportedProduct } from '@/lib/import/product-rows';
import { mapRows, RowError, type RowProblem } from '@/lib/import/row-problem';
import type { PlannedRow } from '@/services/import/import-plan';
import type { ChangeDraft } from '@/services/records/commit-changes';

export type ExistingProduct = ProductFields & {
  id: string;
  costPrice: Money | null;
  stockQty: Quantity;
  hasHistory: boolean;
};

export type ProductPlanSetting = {
  existingProducts: ExistingProduct[];
  currency: CurrencyCode;
  defaultUnit: string;
  generateRecordId: () => string;
};

type Identifier = { field: 'sku' | 'barcode' | 'name'; key: string };

/** In the order in which a row is matched to a product. */
function listIdentifiers({ sku, barcode, name, packs = [] }: ImportedProduct['fields']): Identifier[] {
  const barcodes = [barcode, ...packs.map((pack) => pack.barcode)].flatMap((code) =>
    code ? listEquivalentBarcodes(code).slice(0, 1) : [],
  );
  return [
    ...(sku ? [{ field: 'sku' as const, key: `sku ${sku.toLowerCase()}` }] : []),
    ...barcodes.map((code) => ({ field: 'barcode' as const, key: `barcode ${code}` })),
    { field: 'name', key: `name ${foldText(name)}` },
  ];
}

export function planProducts(
  rows: ImportedProduct[],
  { existingProducts, currency, defaultUnit, generateRecordId }: ProductPlanSetting,
): { results: PlannedRow[]; problems: RowProblem[] } {
  const productsByKey = new Map(
    existingProducts.flatMap((product) => listIdentifiers(product).map(({ key }) => [key, product] as const)),
  );
  const categoriesByFoldedName = new Map(
    existingProducts.map(({ category }) => [foldText(category ?? ''), category]),
  );
  /** The earlier row that used an identifier or matched a product's id. */
  const rowsByKey = new Map<string, number>();

  /** Rows that share a name but have codes of their own are different products. */
  function resolveFields({ fields }: ImportedProduct): ImportedProduct['fields'] {
    const resolved = { ...fields };
    const code = fields.sku ?? fields.barcode;
    if (code && rowsByKey.has(`name ${foldText(fields.name)}`)) resolved.name = `${fields.name} (${code})`;
    if (resolved.name.length > LIMITS.nameLength) throw new RowError('too_long', 'name', LIMITS.nameLength);
    if (fields.category) {
      resolved.category = categoriesByFoldedName.get(foldText(fields.category)) ?? fields.category;
      categoriesByFoldedName.set(foldText(fields.category), resolved.category);
    }
    return resolved;
  }

  function claimProduct(row: number, fields: ImportedProduct['fields']): ExistingProduct | undefined {
    const identifiers = listIdentifiers(fields);
    const product = identifiers.map(({ key }) => productsByKey.get(key)).find(Boolean);
    for (const { field, key } of identifiers) {
      const other = productsByKey.get(key);
      const earlierRow = rowsByKey.get(key) ?? rowsByKey.get(other?.id ?? '');
      if (earlierRow !== undefined) throw new RowError('duplicate', field, earlierRow);
      if (other && other !== product) throw new RowError('conflict', field, other.name);
    }
    if (!product && fields.salePrice === undefined) throw new RowError('missing', 'salePrice');
    for (const { key } of identifiers) rowsByKey.set(key, row);
    if (product) rowsByKey.set(product.id, row);
    return product;
  }

  return mapRows(rows, (imported, addWarning): PlannedRow => {
    const { row, costPrice, stock } = imported;
    const fields = resolveFields(imported);
    const product = claimProduct(row, fields);
    const productId = product?.id ?? generateRecordId();
    const defaults = {
      sku: null,
      barcode: null,
      category: null,
      unit: defaultUnit,
      salePrice: 0,
      lowStockThreshold: null,
      vatExempt: false,
      tracksStock: true,
      packs: [],
      archived: false,
    };
    const drafts: ChangeDraft[] = [];

    if (product) {
      const changedFields = pickChangedFields<ProductFields>(product, fields);
      if (changedFields.salePrice !== undefined) changedFields.priceCurrency = currency;
      if (Object.keys(changedFields).length > 0)
        drafts.push({ kind: 'update_product', data: { id: productId, fields: changedFields } });
    } else {
      drafts.push({
        kind: 'create_product',
        id: productId,
        data: { ...defaults, ...fields, priceCurrency: currency },
      });
    }
    // Other apps export an unknown cost as 0.
    if (costPrice && costPrice !== product?.costPrice)
      drafts.push({
        kind: 'create_product_cost',
        data: { productId, amount: costPrice, qty: ONE_UNIT, currency },
      });
    // A file is older than the sales made since, so it sets only a stock that has never moved.
    if (stock && !product?.hasHistory)
      drafts.push({
        kind: 'create_stock_adjustment',
        data: { productId, delta: stock, cause: 'opening', note: null },
      });
    if (product?.hasHistory && stock !== undefined && stock !== product.stockQty)
      addWarning('balance_kept', 'stock');

    return {
      row,
      name: fields.name,
      isNew: !product,
      drafts,
      amount: fields.salePrice,
      stock: product?.hasHistory ? undefined : stock,
    };
  });
}
