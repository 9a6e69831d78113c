import { expect, test } from 'vitest';

import { ALL_ROWS } from '@/lib/database/search';
import { findCostPrice } from '@/services/products/costs';
import { deleteProduct } from '@/services/products/product-commands';
import { findProduct, listProducts } from '@/services/products/product-queries';
import { cancelDelivery, listDeliveries, receiveDelivery } from '@/services/purchasing/deliveries';
import { deleteSupplier, findSupplier } from '@/services/purchasing/suppliers';
import { saveDraftLines } from '@/services/stock/draft-lines';
import { listMovements } from '@/services/stock/movements';
import { getCurrentTime } from '@/services/store/store-time';

import {
  addProduct,
  addProductsInBulk,
  addSupplier,
  countProduct,
  deliverProduct,
  getStock,
  sellProduct,
} from '../support/shop-actions';
import { addDevice, addMemberDevice, createOwnerDevice, syncDevices } from '../support/test-device';
import { advanceTime, HOUR_MS } from '../support/test-server';

const CANCELLATION = { reason: 'Erreur', backdatedProductIds: [] };

test.each([
  ['becomes the cost price', 950, 950],
  ['of free goods leaves the cost price', 0, 700],
])("a delivery's unit cost %s", async (_description, unitCost, expected) => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { costPrice: 700 });

  await deliverProduct(device, productId, 20, { unitCost });

  expect(await findCostPrice(device.context, productId)).toBe(expected);
});

test('cancelling a delivery restores the stock and the cost price on every device', async () => {
  const first = await createOwnerDevice();
  const productId = await addProduct(first, { stock: 2, costPrice: 700 });
  await cancelDelivery(first.context, await deliverProduct(first, productId, 20), CANCELLATION);
  await first.sync();

  for (const device of [first, await addDevice(first)]) {
    expect([await getStock(device, productId), await findCostPrice(device.context, productId)]).toEqual([
      2, 700,
    ]);
  }
});

test('a delivery dated before a count does not add to that count', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { stock: 2 });
  const receivedAt = await getCurrentTime(device.context);
  advanceTime(HOUR_MS);
  await countProduct(device, productId, 22);

  await deliverProduct(device, productId, 20, { receivedAt });
  await device.sync();

  expect(await getStock(device, productId)).toBe(22);
});

test('a delivery of 2,000 lines is one document on another device', async () => {
  const first = await createOwnerDevice();
  await addProductsInBulk(first, 2000);
  const products = await listProducts(first.context, { search: '' }, ALL_ROWS);
  await saveDraftLines(
    first.context,
    'delivery',
    products.map(({ id }) => ({ productId: id, qty: 6000, unitCost: 100 })),
  );
  await receiveDelivery(first.context, { supplierId: await addSupplier(first), receivedAt: null });
  await first.sync();

  const second = await addDevice(first);

  expect(await listDeliveries(second.context, {}, ALL_ROWS)).toMatchObject([
    { lineCount: 2000, total: 1_200_000 },
  ]);
});

test("a cashier sees a delivery's movement without its supplier", async () => {
  const owner = await createOwnerDevice();
  const productId = await addProduct(owner, { stock: 2 });
  await deliverProduct(owner, productId, 20);
  await owner.sync();

  const cashier = await addMemberDevice(owner, 'cashier');

  const [movement] = await listMovements(cashier.context, productId, ALL_ROWS);
  expect(movement).toMatchObject({
    reason: 'delivery',
    balanceAfter: 22_000,
    authorName: 'Awa Diop',
    sourceLabel: null,
  });
});

test.each(['deletion', 'delivery'])(
  'a supplier deleted while another device receives from them is archived when the %s syncs first',
  async (first) => {
    const office = await createOwnerDevice();
    const supplierId = await addSupplier(office);
    const productId = await addProduct(office);
    await office.sync();
    const dock = await addDevice(office);
    await deleteSupplier(office.context, supplierId);
    await deliverProduct(dock, productId, 5, { supplierId });

    await (first === 'deletion' ? syncDevices(office, dock) : syncDevices(dock, office));

    expect(await findSupplier(office.context, supplierId)).toMatchObject({ archived: true });
  },
);

test('a deleted product whose sale arrives later returns archived, renamed if its name was reused', async () => {
  const office = await createOwnerDevice();
  const productId = await addProduct(office, { name: 'Riz', stock: 0 });
  await office.sync();
  const till = await addDevice(office);
  await deleteProduct(office.context, productId);
  await addProduct(office, { name: 'Riz' });
  await sellProduct(till, productId);

  await syncDevices(office, till);

  expect(await findProduct(office.context, productId)).toMatchObject({ name: 'Riz (2)', archived: true });
});
