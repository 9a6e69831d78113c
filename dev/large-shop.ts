import { v7 as createUuidV7 } from 'uuid';

import { SAMPLE_GOODS } from '@/dev/sample-shop/goods';
import { createSeededRandom, type SeededRandom } from '@/dev/seeded-random';
import {
  addProduct,
  attachCustomer,
  buildSaleFields,
  EMPTY_CART,
  type Cart,
  type CartProduct,
} from '@/domain/cart';
import { LIMITS } from '@/domain/limits';
import { ONE_UNIT } from '@/domain/quantity';
import { formatReceiptNumber } from '@/domain/receipt-number';
import type { Store } from '@/domain/records/store';
import type { Change } from '@/domain/sync/change';
import { APPLIED_STATUS, pushResponseSchema } from '@/domain/sync/protocol';
import { DAY_MS, formatTimestamp } from '@/domain/time';
import type { StoreContext } from '@/services/context';
import type { ChangeDraft } from '@/services/records/commit-changes';
import { getStore } from '@/services/store/workspace';
import { callSyncRoute } from '@/services/sync/sync-api';

const LINES_PER_SALE = 3;

export type ShopSize = { productCount: number; customerCount: number; saleCount: number; dayCount: number };

export type GeneratedCatalogue = { products: CartProduct[]; customers: { id: string; name: string }[] };

export function drawCart(catalogue: GeneratedCatalogue, random: SeededRandom): Cart {
  const hasCustomer = catalogue.customers.length > 0 && random.drawBoolean(0.2);
  let cart = hasCustomer
    ? attachCustomer(EMPTY_CART, random.drawPopularItem(catalogue.customers))
    : EMPTY_CART;
  while (cart.lines.length < LINES_PER_SALE)
    cart = addProduct(cart, random.drawPopularItem(catalogue.products));
  return cart;
}

function* generateChanges(
  store: Store,
  size: ShopSize,
  catalogue: GeneratedCatalogue,
  random: SeededRandom,
  endMs: number,
): Generator<Change> {
  const startMs = endMs - size.dayCount * DAY_MS;
  const createChange = (draft: ChangeDraft, timeMs = startMs): Change => ({
    id: createUuidV7({ msecs: Math.floor(timeMs) }),
    authorId: store.createdBy,
    at: formatTimestamp(timeMs),
    ...draft,
  });

  for (let index = 0; index < size.productCount; index += 1) {
    const { costPrice, ...good } = random.drawItem(SAMPLE_GOODS);
    const data = {
      ...good,
      name: `${good.name} ${index}`,
      sku: `P${index}`,
      barcode: null,
      lowStockThreshold: null,
    };
    const creation = createChange({
      kind: 'create_product',
      data: { ...data, priceCurrency: store.currency, archived: false },
    });
    const productId = creation.id;
    catalogue.products.push({ ...data, id: productId });
    yield creation;
    yield createChange({
      kind: 'create_product_cost',
      data: { productId, amount: costPrice, qty: ONE_UNIT, currency: store.currency },
    });
    yield createChange({
      kind: 'create_stock_adjustment',
      data: { productId, delta: 100_000 * ONE_UNIT, cause: 'opening', note: null },
    });
  }
  for (let index = 0; index < size.customerCount; index += 1) {
    const data = { name: `Client ${index}`, phone: `+22177${String(index).padStart(7, '0')}`, note: null };
    const creation = createChange({ kind: 'create_customer', data });
    catalogue.customers.push({ id: creation.id, name: data.name });
    yield creation;
  }
  for (let counter = 1; counter <= size.saleCount; counter += 1) {
    const timeMs = startMs + ((endMs - startMs) * counter) / size.saleCount;
    const header = { number: formatReceiptNumber('GEN', counter), at: formatTimestamp(timeMs) };
    const data = buildSaleFields(
      drawCart(catalogue, random),
      { method: 'cash', tendered: null },
      store,
      header,
    );
    yield createChange({ kind: 'create_sale', data }, timeMs);
  }
}

/** Fills the owner's store on the server through `POST /sync/push`. The sending device stores none of it. */
export async function fillShop(context: StoreContext, size: ShopSize, seed = 1): Promise<GeneratedCatalogue> {
  const catalogue: GeneratedCatalogue = { products: [], customers: [] };
  const changes: Change[] = [];

  async function pushChanges(): Promise<void> {
    const request = {
      method: 'POST' as const,
      path: '/sync/push',
      body: { changes: changes.splice(0) },
      responseSchema: pushResponseSchema,
    };
    const { response } = await callSyncRoute(context, context.userId, request);
    const failure = response.outcomes.find((outcome) => outcome.status !== APPLIED_STATUS);
    if (failure) throw new Error(`A generated change was not applied: ${JSON.stringify(failure)}`);
  }

  for (const change of generateChanges(
    await getStore(context),
    size,
    catalogue,
    createSeededRandom(seed),
    context.clock.getTimeMs(),
  )) {
    if (changes.push(change) === LIMITS.pushChangeCount) await pushChanges();
  }
  await pushChanges();
  return catalogue;
}
