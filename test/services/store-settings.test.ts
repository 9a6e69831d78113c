import { expect, test } from 'vitest';

import { updateStore } from '@/services/store/store-settings';

import { addProduct, getPrice, listUnsynced, sellProduct } from '../support/shop-actions';
import { addDevice, createOwnerDevice, syncDevices } from '../support/test-device';

function switchToNaira({ context }) {
  return updateStore(context, context.storeId, { currency: 'NGN' });
}

test('prices keep their face value when the currency changes', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { salePrice: 1180 });

  await switchToNaira(device);

  expect(await getPrice(device, productId)).toBe(118_000);
});

test('a price typed offline in the old currency keeps its face value too', async () => {
  const first = await createOwnerDevice();
  const second = await addDevice(first);
  await switchToNaira(first);
  const productId = await addProduct(second, { salePrice: 1180 });

  await syncDevices(first, second);

  expect([await getPrice(first, productId), await getPrice(second, productId)]).toEqual([118_000, 118_000]);
});

test('the currency is fixed after the first sale', async () => {
  const device = await createOwnerDevice();
  await sellProduct(device, await addProduct(device));

  await expect(switchToNaira(device)).rejects.toMatchObject({ reason: 'currency_locked' });
});

test('the server refuses a currency from a device that had not heard of the first sale', async () => {
  const till = await createOwnerDevice();
  const office = await addDevice(till);
  await sellProduct(till, await addProduct(till));
  await switchToNaira(office);

  await syncDevices(till, office);

  expect(await listUnsynced(office)).toMatchObject([{ refusalReason: 'currency_locked' }]);
});
