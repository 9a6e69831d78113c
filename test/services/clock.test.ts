import { describe, expect, test } from 'vitest';

import { shiftDay } from '@/domain/periods';
import { updateProduct } from '@/services/products/product-commands';
import { findSale } from '@/services/sales/sale-queries';
import { findAssumedTime, getToday, setCurrentTime } from '@/services/store/store-time';

import {
  addProduct,
  countProduct,
  getPrice,
  getStock,
  getTodayFigures,
  sellProduct,
} from '../support/shop-actions';
import { addDevice, createOwnerDevice, syncDevices } from '../support/test-device';
import { DAY_MS, MINUTE_MS, setTime } from '../support/test-server';

async function createDevicesWithOneYearOfSkew() {
  setTime('2027-03-10T12:00:00Z');
  const skewed = await createOwnerDevice();
  const productId = await addProduct(skewed, { salePrice: 500 });
  await skewed.sync();
  const other = await addDevice(skewed);
  skewed.clockSkewMs = 365 * DAY_MS;
  return { skewed, other, productId };
}

test('a price from a clock that is a year ahead does not beat a later edit', async () => {
  const { skewed, other, productId } = await createDevicesWithOneYearOfSkew();
  await updateProduct(skewed.context, productId, { salePrice: 550 });
  await syncDevices(skewed, other);

  await updateProduct(other.context, productId, { salePrice: 600 });
  await syncDevices(other, skewed);

  expect([await getPrice(skewed, productId), await getPrice(other, productId)]).toEqual([600, 600]);
});

test('a sale from a clock that is a year ahead counts today on every device', async () => {
  const { skewed, other, productId } = await createDevicesWithOneYearOfSkew();
  await sellProduct(skewed, productId);

  await syncDevices(skewed, other);

  expect(await getTodayFigures(skewed)).toMatchObject({ revenue: 500, saleCount: 1 });
  expect(await getTodayFigures(other)).toMatchObject({ revenue: 500, saleCount: 1 });
});

test('after one sync a skewed device stamps the right day offline', async () => {
  const { skewed, productId } = await createDevicesWithOneYearOfSkew();
  await skewed.sync();

  expect(await sellProduct(skewed, productId)).toMatchObject({ businessDay: '2027-03-10' });
});

test('after the clock resets offline, time runs on from the last stamp', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device);
  const earlierSale = await sellProduct(device, productId);
  device.clockSkewMs = -17 * 365 * DAY_MS;

  const laterSale = await sellProduct(device, productId);

  expect(Date.parse(laterSale.createdAt) - Date.parse(earlierSale.createdAt)).toBe(1);
});

test('a sale at 00:30 on 1 March in Lagos counts in March on every device', async () => {
  setTime('2027-02-28T23:30:00Z');
  const till = await createOwnerDevice({ timeZone: 'Africa/Lagos' });
  const sale = await sellProduct(till, await addProduct(till));
  await till.sync();

  const pulledSale = await findSale((await addDevice(till)).context, sale.id);

  expect([sale.businessDay, pulledSale.businessDay]).toEqual(['2027-03-01', '2027-03-01']);
});

describe('after an offline phone counts 22 and its clock resets to 2010', () => {
  async function resetClock() {
    const device = await createOwnerDevice();
    const productId = await addProduct(device);
    await countProduct(device, productId, 22);
    device.clockSkewMs = Date.parse('2010-01-01') - Date.now();
    await sellProduct(device, productId, 5);
    return { device, productId };
  }

  test('selling 5 leaves 17, and the app asks for the date until it syncs', async () => {
    const { device, productId } = await resetClock();
    expect([await getStock(device, productId), await findAssumedTime(device.context)]).toEqual([
      17,
      expect.any(String),
    ]);

    await device.sync();

    expect([await getStock(device, productId), await findAssumedTime(device.context)]).toEqual([17, null]);
  });

  test('sales count on the day that the user gives', async () => {
    const { device, productId } = await resetClock();
    const day = shiftDay(await getToday(device.context), 3);

    await setCurrentTime(device.context, `${day}T10:00:00.000Z`);

    expect([
      (await sellProduct(device, productId)).businessDay,
      await findAssumedTime(device.context),
    ]).toEqual([day, null]);
  });

  test("setting the phone's clock right does not move sales into the future", async () => {
    const { device, productId } = await resetClock();

    device.clockSkewMs = 0;

    expect(Date.parse((await sellProduct(device, productId)).createdAt) - Date.now()).toBeLessThan(MINUTE_MS);
  });
});
