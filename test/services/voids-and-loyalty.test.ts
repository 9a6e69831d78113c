import { expect, test } from 'vitest';

import { findCustomer } from '@/services/customers/customer-queries';
import { findProduct } from '@/services/products/product-queries';
import { findSale } from '@/services/sales/sale-queries';

import {
  addCustomer,
  addProduct,
  getPoints,
  getStock,
  getTodayFigures,
  sellProduct,
  voidWithReason,
} from '../support/shop-actions';
import { addDevice, addMemberDevice, createOwnerDevice, syncDevices } from '../support/test-device';

/** A product at 500 and a synced customer with 100 points. */
async function createLoyalCustomer() {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { salePrice: 500, stock: 500 });
  const customerId = await addCustomer(device);
  await sellProduct(device, productId, 200, { customerId });
  await device.sync();
  const redeemAll = (till) => sellProduct(till, productId, 11, { customerId, pointsRedeemed: 100 });
  return { device, customerId, redeemAll };
}

test('redeeming 100 points on 5,500 leaves 4,500 to pay and a balance of 4', async () => {
  const { device, customerId, redeemAll } = await createLoyalCustomer();

  expect(await redeemAll(device)).toMatchObject({ total: 4500 });
  expect(await getPoints(device, customerId)).toBe(4);
});

test('points that were redeemed offline cannot be redeemed again on that device', async () => {
  const { device, redeemAll } = await createLoyalCustomer();
  await redeemAll(device);

  await expect(redeemAll(device)).rejects.toMatchObject({ field: 'pointsRedeemed' });
});

test('a void restores the points', async () => {
  const { device, customerId, redeemAll } = await createLoyalCustomer();
  const sale = await redeemAll(device);

  await voidWithReason(device, sale.id);

  expect(await getPoints(device, customerId)).toBe(100);
});

test('points spent on two offline phones leave both sales and a negative balance', async () => {
  const { device, customerId, redeemAll } = await createLoyalCustomer();
  const second = await addDevice(device);
  await redeemAll(device);
  await redeemAll(second);

  await syncDevices(device, second);

  expect([await getPoints(device, customerId), await getPoints(second, customerId)]).toEqual([-92, -92]);
  expect(await getTodayFigures(second)).toMatchObject({ saleCount: 3 });
});

test('spending and points follow the total, not the cash tendered', async () => {
  const device = await createOwnerDevice();
  const customerId = await addCustomer(device);
  const payment = { method: 'cash', tendered: 10_000 };

  const sale = await sellProduct(device, await addProduct(device, { salePrice: 5500 }), 1, {
    customerId,
    payment,
  });

  expect(sale.change).toBe(4500);
  expect(await findCustomer(device.context, customerId)).toMatchObject({ totalSpent: 5500, points: 5 });
});

test('selling 0.1 three times from 0.3 leaves exactly 0', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { stock: 0.3 });

  for (let index = 0; index < 3; index += 1) await sellProduct(device, productId, 0.1);

  expect(await findProduct(device.context, productId)).toMatchObject({ stockQty: 0, stockLevel: 'low' });
});

test('a voided sale stays listed with its reason and counts in no figure on another device', async () => {
  const device = await createOwnerDevice();
  const sale = await sellProduct(device, await addProduct(device));
  await voidWithReason(device, sale.id, 'Retour');
  await device.sync();

  const second = await addDevice(device);

  expect(await findSale(second.context, sale.id)).toMatchObject({
    status: 'voided',
    voidReason: 'Retour',
    total: 1180,
  });
  expect(await getTodayFigures(second)).toMatchObject({ revenue: 0, saleCount: 0 });
});

test.each([
  ['pull', 'push'],
  ['push', 'pull'],
])(
  'a sale voided on two devices is reversed once at every moment of a %s and a %s',
  async (firstStep, secondStep) => {
    const first = await createOwnerDevice();
    const productId = await addProduct(first, { stock: 10 });
    const sale = await sellProduct(first, productId, 4);
    await first.sync();
    const second = await addDevice(first);
    await voidWithReason(first, sale.id);
    await voidWithReason(second, sale.id);
    await first.sync();

    for (const step of [firstStep, secondStep, 'sync']) {
      await second[step]();
      expect(await getStock(second, productId)).toBe(10);
      expect(await getTodayFigures(second)).toMatchObject({ revenue: 0 });
    }
  },
);

test('a cashier cannot void', async () => {
  const owner = await createOwnerDevice();
  const sale = await sellProduct(owner, await addProduct(owner));
  await owner.sync();
  const cashier = await addMemberDevice(owner, 'cashier');

  await expect(voidWithReason(cashier, sale.id)).rejects.toMatchObject({ reason: 'permission_denied' });
});
