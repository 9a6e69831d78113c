import { and, count, desc, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';

import { listEquivalentBarcodes } from '@/domain/barcode';
import { convertFaceValue, type Money } from '@/domain/money';
import { ONE_UNIT, type Quantity } from '@/domain/quantity';
import type { Product } from '@/domain/records/product';
import type { Store } from '@/domain/records/store';
import { getLowStockThreshold, getStockLevel, type StockLevel } from '@/domain/stock-level';
import { isAnyOf } from '@/lib/database/bulk-write';
import { products } from '@/lib/database/schema/stock';
import { balances } from '@/lib/database/schema/sync';
import { matchSearchText, type Page } from '@/lib/database/search';
import type { StoreContext } from '@/services/context';
import { findCostPrice } from '@/services/products/costs';
import { getStore } from '@/services/store/workspace';

/** Its prices are in the store's current currency. */
export type StockedProduct = Product & { stockQty: Quantity; threshold: Quantity; stockLevel: StockLevel };

export type ProductFilter = 'all' | 'low' | 'negative' | 'archived';

export type ProductSearch = { search: string; filter?: ProductFilter; category?: string | null };

const stockQty = sql<number>`coalesce(${balances.amount}, 0)`;
const isStockBalance = and(eq(balances.subjectId, products.id), eq(balances.ledger, 'stock'));

export const isNotDeleted = eq(products.deleted, false);
export const isStocked = eq(products.tracksStock, true);
const isOnSale = and(isNotDeleted, eq(products.archived, false));

function matchFilter(filter: ProductFilter, store: Store): SQL | undefined {
  const threshold = sql`coalesce(${products.lowStockThreshold}, ${store.defaultLowStock}) * ${ONE_UNIT}`;
  return {
    all: isOnSale,
    low: and(isOnSale, isStocked, sql`${stockQty} BETWEEN 0 AND ${threshold}`),
    negative: and(isOnSale, isStocked, sql`${stockQty} < 0`),
    archived: and(isNotDeleted, eq(products.archived, true)),
  }[filter];
}

export function matchProductSearch(
  { search, filter = 'all', category }: ProductSearch,
  store: Store,
): SQL | undefined {
  return and(
    matchFilter(filter, store),
    category ? eq(products.category, category) : undefined,
    matchSearchText(products.searchText, search),
  );
}

/** In name order. */
export async function selectProducts(
  context: StoreContext,
  condition: SQL | undefined,
  page?: Page,
  knownStore?: Store,
): Promise<StockedProduct[]> {
  const store = knownStore ?? (await getStore(context));
  const query = context.database.orm
    .select({ product: products, stockQty })
    .from(products)
    .leftJoin(balances, isStockBalance)
    .where(condition)
    .orderBy(products.foldedName);
  const rows = await (page ? query.limit(page.limit).offset(page.offset) : query);
  return rows.map((row) => {
    const threshold = getLowStockThreshold(row.product, store);
    return {
      ...row.product,
      salePrice: convertFaceValue(row.product.salePrice, row.product.priceCurrency, store.currency),
      priceCurrency: store.currency,
      packs: row.product.packs.map((pack) => ({
        ...pack,
        price: convertFaceValue(pack.price, pack.priceCurrency, store.currency),
        priceCurrency: store.currency,
      })),
      stockQty: row.stockQty,
      threshold,
      stockLevel: row.product.tracksStock ? getStockLevel(row.stockQty, threshold) : 'normal',
    };
  });
}

export async function listProducts(
  context: StoreContext,
  search: ProductSearch,
  page: Page,
): Promise<StockedProduct[]> {
  const store = await getStore(context);
  return selectProducts(context, matchProductSearch(search, store), page, store);
}

export function listProductsByIds(context: StoreContext, productIds: string[]): Promise<StockedProduct[]> {
  return selectProducts(context, isAnyOf(products.id, productIds));
}

export async function findProduct(context: StoreContext, productId: string): Promise<StockedProduct | null> {
  const [product] = await listProductsByIds(context, [productId]);
  return product && !product.deleted ? product : null;
}

/** Matches the barcode of a product or of one of its packs. */
export function matchBarcode(code: string): SQL | undefined {
  const codes = listEquivalentBarcodes(code);
  const hasPackCode = sql`${products.id} IN (
    SELECT packed.id FROM products packed, json_each(packed.packs) WHERE packed.packs != '[]' AND value ->> 'barcode' IN ${codes})`;
  return or(isAnyOf(products.barcode, codes), hasPackCode);
}

/** Prefers a product on sale to an archived one, and a barcode to a SKU. */
export async function findProductByCode(context: StoreContext, code: string): Promise<StockedProduct | null> {
  const matches = await selectProducts(context, or(matchBarcode(code), eq(products.sku, code)));
  const getRank = (product: StockedProduct): number =>
    (product.archived ? 2 : 0) + (product.sku === code ? 1 : 0);
  return (
    matches.filter((product) => !product.deleted).sort((left, right) => getRank(left) - getRank(right))[0] ??
    null
  );
}

export async function countProducts(context: StoreContext): Promise<Record<ProductFilter, number>> {
  const store = await getStore(context);
  const countMatches = (filter: ProductFilter): SQL<number> =>
    sql`count(*) FILTER (WHERE ${matchFilter(filter, store)})`;
  const [counts] = await context.database.orm
    .select({
      all: countMatches('all'),
      low: countMatches('low'),
      negative: countMatches('negative'),
      archived: countMatches('archived'),
    })
    .from(products)
    .leftJoin(balances, isStockBalance);
  return counts ?? { all: 0, low: 0, negative: 0, archived: 0 };
}

/** The values of `field` among the products on sale, most used first. */
export async function listValuesInUse(context: StoreContext, field: 'category' | 'unit'): Promise<string[]> {
  const column = products[field];
  const rows = await context.database.orm
    .select({ value: sql<string>`${column}` })
    .from(products)
    .where(and(isOnSale, isNotNull(column)))
    .groupBy(column)
    .orderBy(desc(count()), column);
  return rows.map((row) => row.value);
}

export type ProductDetail = StockedProduct & { costPrice: Money | null };

export async function findProductDetail(
  context: StoreContext,
  productId: string,
): Promise<ProductDetail | null> {
  const product = await findProduct(context, productId);
  return product && { ...product, costPrice: await findCostPrice(context, productId) };
}

export function listProductLabels(
  context: StoreContext,
  productIds: string[],
): Promise<Pick<Product, 'id' | 'name' | 'unit'>[]> {
  const { id, name, unit } = products;
  return context.database.orm.select({ id, name, unit }).from(products).where(isAnyOf(id, productIds));
}
