import { expect, test } from 'vitest';

import { confirmSale } from '@/services/sales/confirm-sale';
import { findSale } from '@/services/sales/sale-queries';
import { listBestSellerIds, listTillProducts } from '@/services/sales/till-products';

import {
  addProduct,
  buildCartDraft,
  EXACT_CASH,
  getStock,
  getSyncState,
  getTodayFigures,
  listAllSales,
  sellProduct,
} from '../support/shop-actions';
import { addDevice, createOwnerDevice, syncDevices } from '../support/test-device';

test('an offline sale survives a restart with its movement, still pending', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { stock: 10 });
  device.setOnline(false);
  const sale = await sellProduct(device, productId, 2);

  await device.restart();

  expect(await findSale(device.context, sale.id)).toMatchObject({
    total: 2360,
    vatTotal: 360,
    syncState: 'pending',
  });
  expect(await getStock(device, productId)).toBe(8);
});

test('a synced sale is identical on a second device', async () => {
  const first = await createOwnerDevice();
  const sale = await sellProduct(first, await addProduct(first), 2);
  await first.sync();

  const second = await addDevice(first);

  expect(await getSyncState(first, sale.id)).toBe('synced');
  expect(await listAllSales(second)).toEqual(await listAllSales(first));
});

test('confirming twice at once saves one sale', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { stock: 10 });
  const draft = await buildCartDraft(device, productId, 1);

  await Promise.all([
    confirmSale(device.context, draft, EXACT_CASH),
    confirmSale(device.context, draft, EXACT_CASH),
  ]);

  expect(await listAllSales(device)).toHaveLength(1);
  expect(await getStock(device, productId)).toBe(9);
});

test('two offline phones and a reinstall give three different numbers', async () => {
  const first = await createOwnerDevice();
  const productId = await addProduct(first, { salePrice: 100 });
  await first.sync();
  const second = await addDevice(first);
  await sellProduct(first, productId, 5);
  await sellProduct(second, productId, 7);
  await syncDevices(first, second);
  const reinstalled = await addDevice(first);
  await sellProduct(reinstalled, productId, 3);

  await syncDevices(reinstalled, first);

  expect(new Set((await listAllSales(first)).map((sale) => sale.number)).size).toBe(3);
  expect(await getTodayFigures(first)).toMatchObject({ revenue: 1500, saleCount: 3, averageBasket: 500 });
});

test('concurrent sales on two devices add up in the stock', async () => {
  const first = await createOwnerDevice();
  const productId = await addProduct(first, { stock: 10 });
  await first.sync();
  const second = await addDevice(first);
  await sellProduct(first, productId, 7);
  await sellProduct(second, productId, 6);

  await syncDevices(first, second);

  expect([await getStock(first, productId), await getStock(second, productId)]).toEqual([-3, -3]);
});

test('too little cash is refused and saves nothing', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device);

  const selling = sellProduct(device, productId, 1, { payment: { method: 'cash', tendered: 1000 } });

  await expect(selling).rejects.toMatchObject({ field: 'tendered' });
  expect(await listAllSales(device)).toEqual([]);
});

test('the till lists best sellers first, then the other products by name, across pages', async () => {
  const device = await createOwnerDevice();
  await addProduct(device, { name: 'Beurre' });
  await addProduct(device, { name: 'Allumettes' });
  await sellProduct(device, await addProduct(device, { name: 'Sucre' }));
  const search = { search: '', bestSellerIds: await listBestSellerIds(device.context) };

  const firstPage = await listTillProducts(device.context, search, { offset: 0, limit: 2 });
  const secondPage = await listTillProducts(device.context, search, { offset: 2, limit: 2 });

  expect([...firstPage, ...secondPage].map((product) => product.name)).toEqual([
    'Sucre',
    'Allumettes',
    'Beurre',
  ]);
});
