import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';
import { expect, test } from 'vitest';

import { ALL_ROWS } from '@/lib/database/search';
import { listProducts } from '@/services/products/product-queries';
import { cancelDelivery } from '@/services/purchasing/deliveries';
import { voidSale } from '@/services/sales/void-sale';
import { findCount, reviewOpenCount, validateCount } from '@/services/stock/counts';
import { saveDraftLines } from '@/services/stock/draft-lines';
import { listMovements } from '@/services/stock/movements';

import {
  addProduct,
  addProductsInBulk,
  countProduct,
  deliverProduct,
  enterCount,
  getStock,
  sellProduct,
} from '../support/shop-actions';
import { addDevice, createOwnerDevice, syncDevices } from '../support/test-device';
import { advanceTime, DAY_MS, MINUTE_MS } from '../support/test-server';

async function createTwoDevicesWithStock22() {
  const first = await createOwnerDevice();
  const productId = await addProduct(first, { stock: 22, costPrice: 900 });
  await first.sync();
  advanceTime(MINUTE_MS);
  return { first, second: await addDevice(first), productId };
}

test('sales between counting a line and validating leave its difference alone', async () => {
  const { first, productId } = await createTwoDevicesWithStock22();
  await enterCount(first, productId, 20);
  await sellProduct(first, productId, 3);

  const countId = await validateCount(first.context, null);
  await first.sync();

  expect((await findCount(first.context, countId)).lines).toMatchObject([
    { difference: -2000, value: -1800 },
  ]);
  expect(await getStock(first, productId)).toBe(17);
});

test('an open count survives a restart', async () => {
  const { first, productId } = await createTwoDevicesWithStock22();
  await enterCount(first, productId, 20);

  await first.restart();

  expect((await reviewOpenCount(first.context)).lines).toMatchObject([{ expected: 22_000, counted: 20_000 }]);
});

test.each([
  ['the count syncs first', false, false],
  ['the sale syncs first', true, false],
  ['both tills count', false, true],
])(
  "a count already includes another till's earlier sale when %s",
  async (_description, isSaleFirst, doBothCount) => {
    const { first, second, productId } = await createTwoDevicesWithStock22();
    await sellProduct(second, productId, 2);
    advanceTime(MINUTE_MS);
    const countId = await countProduct(first, productId, 20);
    if (doBothCount) await countProduct(second, productId, 20);

    await (isSaleFirst ? syncDevices(second, first) : syncDevices(first, second));

    expect([await getStock(first, productId), await getStock(second, productId)]).toEqual([20, 20]);
    expect((await findCount(first.context, countId)).differenceCount).toBe(0);
  },
);

test('cancelling a mistaken delivery that a count already corrected leaves the stock', async () => {
  const { first, second, productId } = await createTwoDevicesWithStock22();
  const deliveryId = await deliverProduct(first, productId, 200);
  await countProduct(first, productId, 22);

  await cancelDelivery(first.context, deliveryId, { reason: 'Erreur', backdatedProductIds: [productId] });
  await syncDevices(first, second);

  expect([await getStock(first, productId), await getStock(second, productId)]).toEqual([22, 22]);
});

test('goods of a voided sale that come back after a count add to it', async () => {
  const { first, productId } = await createTwoDevicesWithStock22();
  const sale = await sellProduct(first, productId, 2);
  await countProduct(first, productId, 20);

  await voidSale(first.context, { saleId: sale.id, reason: 'Retour', backdatedProductIds: [] });

  expect(await getStock(first, productId)).toBe(22);
});

test('a count and its surrounding sales keep their order when the server clamps their future stamps', async () => {
  const { first, second, productId } = await createTwoDevicesWithStock22();
  first.clockSkewMs = 365 * DAY_MS;
  await sellProduct(first, productId, 1);
  await enterCount(first, productId, 20);
  await sellProduct(first, productId, 3);
  await validateCount(first.context, null);

  await syncDevices(first, second);

  expect([await getStock(first, productId), await getStock(second, productId)]).toEqual([17, 17]);
});

test('each movement shows its source and the balance after it, across pages', async () => {
  const { first, productId } = await createTwoDevicesWithStock22();
  await sellProduct(first, productId, 2);
  await countProduct(first, productId, 18);
  await deliverProduct(first, productId, 10);

  const pages = await Promise.all(
    [0, 1, 2, 3].map((offset) => listMovements(first.context, productId, { offset, limit: 1 })),
  );

  expect(
    pages
      .flat()
      .map(({ source, delta, balanceAfter, authorName }) => [source.type, delta, balanceAfter, authorName]),
  ).toEqual([
    ['delivery', 10_000, 28_000, 'Awa Diop'],
    ['stockCount', -2000, 18_000, 'Awa Diop'],
    ['sale', -2000, 20_000, 'Awa Diop'],
    ['stockAdjustment', 22_000, 22_000, 'Awa Diop'],
  ]);
});

test('a count of 2,000 lines reaches another device whole', async () => {
  const first = await createOwnerDevice();
  await addProductsInBulk(first, 2000);
  const products = await listProducts(first.context, { search: '' }, ALL_ROWS);
  await saveDraftLines(
    first.context,
    'count',
    products.map(({ id }) => ({ productId: id, qty: 7000 })),
  );
  const countId = await validateCount(first.context, null);
  await first.sync();

  const second = await addDevice(first);

  expect(await findCount(second.context, countId)).toMatchObject({ lineCount: 2000, differenceCount: 2000 });
  expect(await getStock(second, products[1999].id)).toBe(7);
});

test('stock is the same in whatever order sales, deliveries and counts arrive', async () => {
  const owner = await createOwnerDevice();
  const devices = [owner, await addDevice(owner), await addDevice(owner)];
  const stepArbitrary = record({
    deviceIndex: integer({ min: 0, max: 2 }),
    action: constantFrom('sell', 'deliver', 'count', 'push', 'pull'),
    unitCount: integer({ min: 1, max: 30 }),
  });
  let runCount = 0;

  await assert(
    asyncProperty(array(stepArbitrary, { minLength: 8, maxLength: 20 }), async (steps) => {
      const productId = await addProduct(owner, { name: `Article ${runCount++}`, stock: 0 });
      await syncDevices(...devices);
      let expectedStock = 0;
      for (const { deviceIndex, action, unitCount } of steps) {
        const device = devices[deviceIndex];
        const performAction = {
          sell: sellProduct,
          deliver: deliverProduct,
          count: countProduct,
          push: device.push,
          pull: device.pull,
        }[action];
        advanceTime(MINUTE_MS);
        await performAction(device, productId, unitCount);
        expectedStock =
          { sell: expectedStock - unitCount, deliver: expectedStock + unitCount, count: unitCount }[action] ??
          expectedStock;
      }

      await syncDevices(...devices);

      for (const device of devices) expect(await getStock(device, productId)).toBe(expectedStock);
    }),
    { numRuns: 15 },
  );
});
