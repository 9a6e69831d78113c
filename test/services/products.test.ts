import { expect, test } from 'vitest';

import { ALL_ROWS } from '@/lib/database/search';
import { findCostPrice } from '@/services/products/costs';
import { updateProduct } from '@/services/products/product-commands';
import { findProduct, findProductByCode, listProducts } from '@/services/products/product-queries';

import { addProduct, getPrice, getTodayFigures, sellProduct } from '../support/shop-actions';
import { addDevice, addMemberDevice, createOwnerDevice, syncDevices } from '../support/test-device';
import { advanceTime, MINUTE_MS } from '../support/test-server';

async function searchNames(device, search) {
  return (await listProducts(device.context, { search }, ALL_ROWS)).map((product) => product.name);
}

test.each(["pate d'arachide", 'ARACHIDE pâte', 'pa-01', '618110'])(
  'searching "%s" finds the product',
  async (search) => {
    const device = await createOwnerDevice();
    await addProduct(device, { name: 'Pâte d’arachide', sku: 'PA-01', barcode: '6181100530018' });
    await addProduct(device, { name: 'Riz' });

    expect(await searchNames(device, search)).toEqual(['Pâte d’arachide']);
  },
);

test('a percent sign in a search is plain text', async () => {
  const device = await createOwnerDevice();
  await addProduct(device, { name: 'Jus 100%' });
  await addProduct(device, { name: 'Riz' });

  expect(await searchNames(device, '%')).toEqual(['Jus 100%']);
});

test('a name that differs only in case, accents and spaces is taken', async () => {
  const device = await createOwnerDevice();
  await addProduct(device, { name: 'Café Touba' });

  await expect(addProduct(device, { name: 'cafe  TOUBA' })).rejects.toMatchObject({
    field: 'name',
    reason: 'name_taken',
  });
});

test('a barcode belongs to one product', async () => {
  const device = await createOwnerDevice();
  await addProduct(device, { name: 'Riz', barcode: '6181100530018' });

  const adding = addProduct(device, { name: 'Mil', barcode: '6181100530018' });

  await expect(adding).rejects.toMatchObject({ field: 'barcode', detail: 'Riz' });
});

test('a UPC code matches with or without its leading zero', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { barcode: '036000291452' });

  expect(await findProductByCode(device.context, '0036000291452')).toMatchObject({ id: productId });
});

test('a category takes the spelling already in use', async () => {
  const device = await createOwnerDevice();
  await addProduct(device, { name: 'Riz', category: 'Épicerie' });

  const productId = await addProduct(device, { name: 'Mil', category: 'epicerie' });

  expect(await findProduct(device.context, productId)).toMatchObject({ category: 'Épicerie' });
});

test('one name created on two offline devices loses neither product nor sale', async () => {
  const first = await createOwnerDevice();
  const second = await addDevice(first);
  await sellProduct(first, await addProduct(first, { name: 'Riz', salePrice: 500 }));
  await sellProduct(second, await addProduct(second, { name: 'riz', salePrice: 600 }));

  await syncDevices(first, second);

  for (const device of [first, second]) {
    expect(await searchNames(device, '')).toEqual(['Riz', 'riz (2)']);
    expect(await getTodayFigures(device)).toMatchObject({ revenue: 1100 });
  }
});

test('two products can swap names in one push', async () => {
  const device = await createOwnerDevice();
  const riceId = await addProduct(device, { name: 'Riz' });
  const milletId = await addProduct(device, { name: 'Mil' });
  await device.sync();
  await updateProduct(device.context, riceId, { name: 'Provisoire' });
  await updateProduct(device.context, milletId, { name: 'Riz' });
  await updateProduct(device.context, riceId, { name: 'Mil' });

  await device.sync();

  expect(await findProduct((await addDevice(device)).context, riceId)).toMatchObject({ name: 'Mil' });
});

test('edits of different fields on two devices both stand', async () => {
  const first = await createOwnerDevice();
  const productId = await addProduct(first);
  await first.sync();
  const second = await addDevice(first);
  await updateProduct(first.context, productId, { salePrice: 1250 });
  await updateProduct(second.context, productId, { name: 'Huile de palme' });

  await syncDevices(first, second);

  expect(await findProduct(first.context, productId)).toMatchObject({
    name: 'Huile de palme',
    salePrice: 1250,
  });
  expect(await findProduct(second.context, productId)).toEqual(await findProduct(first.context, productId));
});

test('a price set while the push of an earlier one hangs wins everywhere', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device);
  await device.sync();
  await updateProduct(device.context, productId, { salePrice: 500 });
  device.interceptRequest = async (request, sendRequest) => {
    if (request.body?.includes('"salePrice":500'))
      await updateProduct(device.context, productId, { salePrice: 550 });
    return sendRequest(request);
  };

  await device.sync();

  expect([await getPrice(device, productId), await getPrice(await addDevice(device), productId)]).toEqual([
    550, 550,
  ]);
});

test('a pull of an older price leaves the pending newer price', async () => {
  const first = await createOwnerDevice();
  const productId = await addProduct(first);
  await first.sync();
  const second = await addDevice(first);
  await updateProduct(second.context, productId, { salePrice: 500 });
  await second.sync();
  advanceTime(5 * MINUTE_MS);
  await updateProduct(first.context, productId, { salePrice: 600 });

  await first.pull();

  expect(await getPrice(first, productId)).toBe(600);
});

test('an older price pushed later loses everywhere', async () => {
  const first = await createOwnerDevice();
  const productId = await addProduct(first);
  await first.sync();
  const second = await addDevice(first);
  await updateProduct(second.context, productId, { salePrice: 500 });
  advanceTime(5 * MINUTE_MS);
  await updateProduct(first.context, productId, { salePrice: 600 });

  await syncDevices(first, second);

  expect([await getPrice(first, productId), await getPrice(second, productId)]).toEqual([600, 600]);
});

test('the cost price is the latest cost', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { costPrice: 700 });

  await updateProduct(device.context, productId, { costPrice: 900 });

  expect(await findCostPrice(device.context, productId)).toBe(900);
});

test('a cashier cannot add a product', async () => {
  const cashier = await addMemberDevice(await createOwnerDevice(), 'cashier');

  await expect(addProduct(cashier)).rejects.toMatchObject({ reason: 'permission_denied' });
});
