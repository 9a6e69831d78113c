import { describe, expect, test } from 'vitest';

import { updateProduct } from '@/services/products/product-commands';
import { findProduct } from '@/services/products/product-queries';
import { discardChange, retryChange } from '@/services/sync/outbox';

import {
  addCustomer,
  addProduct,
  addProductsInBulk,
  countPending,
  getPoints,
  getPrice,
  getStock,
  getSyncState,
  listUnsynced,
  refuseUntilError,
  sellProduct,
} from '../support/shop-actions';
import { createOwnerDevice } from '../support/test-device';
import { selectServerRows } from '../support/test-server';

async function createStockedDevice() {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { stock: 10, salePrice: 1180 });
  await device.sync();
  return { device, productId };
}

async function sellRepeatedly(device, productId, saleCount) {
  const saleIds = [];
  for (let index = 0; index < saleCount; index += 1) saleIds.push((await sellProduct(device, productId)).id);
  return saleIds;
}

function listSyncStates(device, saleIds) {
  return Promise.all(saleIds.map((saleId) => getSyncState(device, saleId)));
}

describe('a lost reply', () => {
  test.each([
    ['pull', 'push'],
    ['push', 'pull'],
  ])('followed by a %s and a %s counts the sale once at every moment', async (firstStep, secondStep) => {
    const { device, productId } = await createStockedDevice();
    const customerId = await addCustomer(device);
    await sellProduct(device, productId, 2, { customerId });
    device.setFault({ mode: 'lose_reply' });
    await expect(device.push()).rejects.toThrow();
    device.setFault({ mode: 'none' });

    for (const step of [firstStep, secondStep, 'sync']) {
      await device[step]();
      expect([await getStock(device, productId), await getPoints(device, customerId)]).toEqual([8, 2]);
    }
    expect(await selectServerRows('sales', device.context.storeId)).toHaveLength(1);
  });
});

describe('a refusal', () => {
  test('of one sale blocks no other', async () => {
    const { device, productId } = await createStockedDevice();
    const saleIds = await sellRepeatedly(device, productId, 3);
    device.setFault({ mode: 'refuse', changeIds: [saleIds[1]] });

    await device.push();

    expect(await listSyncStates(device, saleIds)).toEqual(['synced', 'pending', 'synced']);
  });

  test('makes the change an error the fifth time', async () => {
    const { device, productId } = await createStockedDevice();
    const sale = await sellProduct(device, productId);
    device.setFault({ mode: 'refuse' });

    const states = [];
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await device.push();
      states.push(await getSyncState(device, sale.id));
    }

    expect(states).toEqual(['pending', 'pending', 'pending', 'pending', 'error']);
  });

  test('can be retried', async () => {
    const { device, productId } = await createStockedDevice();
    const sale = await sellProduct(device, productId);
    await refuseUntilError(device);

    await retryChange(device.context, sale.id);
    await device.push();

    expect(await getSyncState(device, sale.id)).toBe('synced');
  });

  test('of a sale cannot be discarded', async () => {
    const { device, productId } = await createStockedDevice();
    const sale = await sellProduct(device, productId);
    await refuseUntilError(device);

    await expect(discardChange(device.context, sale.id)).rejects.toThrow('cannot be discarded');
  });

  test("of an edit can be discarded, which restores the server's value", async () => {
    const { device, productId } = await createStockedDevice();
    await updateProduct(device.context, productId, { salePrice: 5 });
    await refuseUntilError(device);
    const [edit] = await listUnsynced(device);

    await discardChange(device.context, edit.id);

    expect(await getPrice(device, productId)).toBe(1180);
  });

  test('of a new product, once discarded, takes the changes that depend on it along', async () => {
    const device = await createOwnerDevice();
    const productId = await addProduct(device, { stock: 10, costPrice: 900 });
    await updateProduct(device.context, productId, { salePrice: 5 });
    await refuseUntilError(device);

    await discardChange(device.context, productId);

    expect(await findProduct(device.context, productId)).toBeNull();
    expect(await listUnsynced(device)).toEqual([]);
  });

  test('of a product does not hold back its sale', async () => {
    const device = await createOwnerDevice();
    const productId = await addProduct(device);
    const sale = await sellProduct(device, productId);
    device.setFault({ mode: 'refuse', changeIds: [productId] });

    await device.push();

    expect(await getSyncState(device, sale.id)).toBe('synced');
  });
});

test('ten 503s and a captive portal count no failure and sign no one out', async () => {
  const { device, productId } = await createStockedDevice();
  await sellProduct(device, productId);
  device.setFault({ mode: 'unavailable' });
  const loop = device.startLoop();

  for (let attempt = 0; attempt < 10; attempt += 1) await loop.syncNow();
  device.setFault({ mode: 'captive_portal' });
  await loop.syncNow();

  expect(await listUnsynced(device)).toMatchObject([{ state: 'pending', refusalReason: null }]);
  expect((await device.getSettings()).activeUserId).not.toBeNull();
});

test('a change that always gets a 500 stays pending and lets later sales pass', async () => {
  const { device, productId } = await createStockedDevice();
  const customerId = await addCustomer(device);
  const saleIds = await sellRepeatedly(device, productId, 3);
  device.setFault({ mode: 'crash', changeIds: [customerId] });

  await expect(device.push()).rejects.toMatchObject({ status: 500 });

  expect(await listSyncStates(device, saleIds)).toEqual(['synced', 'synced', 'synced']);
  expect(await listUnsynced(device)).toMatchObject([{ id: customerId, state: 'pending' }]);
});

test('a backlog drains over a link that cuts every request of more than three changes', async () => {
  const { device, productId } = await createStockedDevice();
  await sellRepeatedly(device, productId, 40);
  device.interceptRequest = (request, sendRequest) => {
    if (JSON.parse(request.body).changes.length <= 3) return sendRequest(request);
    device.clockSkewMs += 20_000;
    throw new TypeError('Network request failed');
  };

  for (let round = 0; round < 20; round += 1) await device.push().catch(() => {});

  expect(await countPending(device)).toBe(0);
});

test('a sale is sent before a large import that preceded it', async () => {
  const { device, productId } = await createStockedDevice();
  await addProductsInBulk(device, 1200);
  const sale = await sellProduct(device, productId);
  const sentIds = [];
  device.interceptRequest = (request, sendRequest) => {
    sentIds.push(...JSON.parse(request.body).changes.map((change) => change.id));
    return sendRequest(request);
  };

  await device.push();

  expect(sentIds).toHaveLength(1201);
  expect(sentIds[0]).toBe(sale.id);
});
