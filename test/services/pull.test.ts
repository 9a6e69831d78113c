import { expect, test } from 'vitest';

import { openDraftSession } from '@/services/draft-session';
import { countProducts } from '@/services/products/product-queries';
import { findSale } from '@/services/sales/sale-queries';
import { createAdaptiveLimit } from '@/services/sync/adaptive-limit';
import { getPullState } from '@/services/sync/device-state';
import { createPullLimit, pullPages } from '@/services/sync/pull';

import { addProduct, addProductsInBulk, getStock, listAllSales, sellProduct } from '../support/shop-actions';
import { addDevice, createDevice, createOwnerDevice } from '../support/test-device';
import { advanceTime, HOUR_MS, server } from '../support/test-server';

function pullPageOfSize(device, size) {
  return pullPages(device.context, createAdaptiveLimit(size, size), { maxPageCount: 1 });
}

test('250 records with one updatedAt all arrive in pages of 100, although the app dies in mid-page', async () => {
  const first = await createOwnerDevice();
  const second = await addDevice(first);
  await addProductsInBulk(first, 250);
  await first.sync();
  await server.pool.query('UPDATE products SET updated_at = now() WHERE store_id = $1', [
    first.context.storeId,
  ]);
  await pullPageOfSize(second, 100);
  second.interceptStatement = (sql) => {
    if (sql.startsWith('update "pull_state"')) throw new Error('Process killed');
  };
  await expect(pullPageOfSize(second, 100)).rejects.toThrow();
  second.interceptStatement = () => {};
  await second.restart();
  expect((await countProducts(second.context)).all).toBe(100);

  while ((await pullPageOfSize(second, 100)).hasMore);

  expect((await countProducts(second.context)).all).toBe(250);
});

test('a morning sale pushed in the evening reaches a phone that last pulled at noon', async () => {
  const till = await createOwnerDevice();
  const other = await addDevice(till);
  const sale = await sellProduct(till, await addProduct(till));
  advanceTime(3 * HOUR_MS);
  await addProduct(other, { name: 'Sucre' });
  await other.sync();
  advanceTime(5 * HOUR_MS);

  await till.sync();
  await other.sync();

  expect(await findSale(other.context, sale.id)).toMatchObject({ createdAt: sale.createdAt });
});

test('a sale confirmed while a 500-record page is being written leaves both whole', async () => {
  const first = await createOwnerDevice();
  const productId = await addProduct(first, { stock: 10 });
  await first.sync();
  const second = await addDevice(first);
  await addProductsInBulk(first, 500);
  await first.sync();
  let selling;
  second.interceptStatement = (sql) => {
    if (sql.startsWith('INSERT INTO products')) selling = sellProduct(second, productId, 2);
  };

  await pullPageOfSize(second, 500);

  expect(await selling).toMatchObject({ total: 2360, syncState: 'pending' });
  expect(await getStock(second, productId)).toBe(8);
  expect((await countProducts(second.context)).all).toBe(501);
});

test('a new device has the right stock before it has any history', async () => {
  const first = await createOwnerDevice();
  const productId = await addProduct(first, { stock: 50 });
  for (let index = 0; index < 30; index += 1) await sellProduct(first, productId);
  await first.sync();
  const second = await createDevice();
  await second.signIn(first.contact);

  while (!(await getPullState(second.context.database)).isCatalogueReady) await pullPageOfSize(second, 1);

  expect(await listAllSales(second)).toEqual([]);
  expect(await getStock(second, productId)).toBe(20);
});

test('stock is right after every one-row page that follows a lost reply', async () => {
  const device = await createOwnerDevice();
  const riceId = await addProduct(device, { name: 'Riz', stock: 10 });
  const oilId = await addProduct(device, { name: 'Huile', stock: 10 });
  await device.sync();
  device.setFault({ mode: 'lose_reply' });
  for (const productId of [riceId, oilId, riceId]) {
    await sellProduct(device, productId);
    await device.push().catch(() => {});
  }
  device.setFault({ mode: 'none' });

  let hasMore = true;
  while (hasMore) {
    ({ hasMore } = await pullPageOfSize(device, 1));
    expect([await getStock(device, riceId), await getStock(device, oilId)]).toEqual([8, 9]);
  }
});

test('a device does not download its own sales', async () => {
  const device = await createOwnerDevice();
  await sellProduct(device, await addProduct(device));
  await device.push();
  const pulledTypes = [];
  device.interceptRequest = async (request, sendRequest) => {
    const response = await sendRequest(request);
    pulledTypes.push(...Object.keys(JSON.parse(response.body).records));
    return response;
  };

  await device.pull();

  expect(pulledTypes).toContain('product');
  expect(pulledTypes).not.toContain('sale');
});

test('pages shrink after a 5xx', async () => {
  const device = await createOwnerDevice();
  const limit = createPullLimit();
  device.setFault({ mode: 'unavailable' });

  await expect(pullPages(device.context, limit)).rejects.toThrow();

  expect(limit.getValue()).toBe(125);
});

test('pages stop shrinking on a device that is slow whatever their size', async () => {
  const { context } = await createOwnerDevice();
  let timeMs = context.clock.getTimeMs();
  const slowContext = { ...context, clock: { ...context.clock, getTimeMs: () => (timeMs += 2000) } };
  const limit = createPullLimit();

  for (let pageIndex = 0; pageIndex < 3; pageIndex += 1) await pullPages(slowContext, limit);

  expect(limit.getValue()).toBe(100);
});

/** A synced device that has 250 products left to pull. */
async function createLaggingDevice() {
  const first = await createOwnerDevice();
  const second = await addDevice(first);
  await addProductsInBulk(first, 250);
  await first.sync();
  return second;
}

test('a page that fails to be stored also discards the one downloaded ahead of it', async () => {
  const device = await createLaggingDevice();
  let pageCount = 0;
  device.interceptStatement = (sql) => {
    if (sql.startsWith('update "pull_state"') && (pageCount += 1) === 2) throw new Error('Disk full');
  };
  await expect(pullPages(device.context, createAdaptiveLimit(50, 50))).rejects.toThrow();
  expect((await countProducts(device.context)).all).toBe(50);

  await pullPages(device.context, createAdaptiveLimit(50, 50));

  expect((await countProducts(device.context)).all).toBe(250);
});

test('a page is stored although the download of the next one fails', async () => {
  const device = await createLaggingDevice();
  let requestCount = 0;
  device.interceptRequest = (request, sendRequest) =>
    (requestCount += 1) === 2
      ? Promise.reject(new TypeError('Network request failed'))
      : sendRequest(request);

  await expect(pullPages(device.context, createAdaptiveLimit(50, 50))).rejects.toThrow();

  expect((await countProducts(device.context)).all).toBe(50);
});

test('pages shrink while a cart is being filled', async () => {
  const { context } = await createOwnerDevice();
  let timeMs = context.clock.getTimeMs();
  const timedContext = { ...context, clock: { getTimeMs: () => (timeMs += 300) } };
  const limit = createPullLimit();
  await pullPages(timedContext, limit);
  expect(limit.getValue()).toBe(750);

  await (await openDraftSession(timedContext)).setDrafts({ cart: null });
  await pullPages(timedContext, limit);

  expect(limit.getValue()).toBe(150);
});

test("a background write waits for a screen's whole sequence of reads", async () => {
  const { database } = (await createOwnerDevice()).context;
  let readCount = 0;
  void (async () => {
    for (; readCount < 20; readCount += 1) await database.executeStatement('SELECT count(*) FROM sales', []);
  })();

  await database.waitUntilIdle();

  expect(readCount).toBe(20);
});
