import { expect, test } from 'vitest';

import { updateProduct } from '@/services/products/product-commands';
import { buildReport } from '@/services/reports/reports';
import { listUnreviewedExcesses } from '@/services/sales/returns';
import { updateStore } from '@/services/store/store-settings';

import { createLocalizer } from '../support/localizer';
import { STORE_SETUP } from '../support/records';
import {
  addProduct,
  deliverProduct,
  getDayFigures,
  getStock,
  getTodayFigures,
  returnUnits,
  sellProduct,
  voidWithReason,
} from '../support/shop-actions';
import { addDevice, createOwnerDevice, syncDevices } from '../support/test-device';
import { advanceTime, DAY_MS } from '../support/test-server';

async function createSale(unitCount, cartFields) {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { costPrice: 700 });
  const sale = await sellProduct(device, productId, unitCount, cartFields);
  await device.sync();
  return { device, productId, sale };
}

test('a refund is what was paid after the discount', async () => {
  const { device, productId, sale } = await createSale(4, { cartDiscountType: 'pct', cartDiscountValue: 10 });

  expect((await returnUnits(device, sale.id, 1)).total).toBe(1062);
  expect(await getStock(device, productId)).toBe(7);
});

test("a return counts on its own day, at the sale's VAT rate and cost", async () => {
  const { device, productId, sale } = await createSale(2);
  advanceTime(DAY_MS);
  await updateStore(device.context, sale.storeId, { vatRatePct: 10 });
  await updateProduct(device.context, productId, { costPrice: 900 });

  await returnUnits(device, sale.id, 1);

  expect(await getDayFigures(device, sale.businessDay)).toMatchObject({ revenue: 2360, margin: 600 });
  expect(await getTodayFigures(device)).toMatchObject({ revenue: -1180, vat: -180, margin: -300 });
});

test('goods that do not go back to stock keep their cost', async () => {
  const { device, productId, sale } = await createSale(1);

  await returnUnits(device, sale.id, 1, { isRestocked: false });

  expect([await getStock(device, productId), (await getTodayFigures(device)).margin]).toEqual([9, -700]);
});

test('a late delivery corrects the cost of a return too', async () => {
  const { device, productId, sale } = await createSale(2);
  await returnUnits(device, sale.id, 1);

  await deliverProduct(device, productId, 5, { unitCost: 800, receivedAt: sale.createdAt });

  expect((await getTodayFigures(device)).cost).toBe(800);
});

test('more than is left cannot be returned', async () => {
  const { device, sale } = await createSale(2);
  await returnUnits(device, sale.id, 1);

  await expect(returnUnits(device, sale.id, 2)).rejects.toMatchObject({ reason: 'already_returned' });
});

test('a void after a return reverses only the rest', async () => {
  const { device, productId, sale } = await createSale(3);
  await returnUnits(device, sale.id, 1);

  await voidWithReason(device, sale.id);
  await device.sync();

  expect(await getTodayFigures(device)).toMatchObject({ revenue: 0, vat: 0, cost: 0 });
  expect([await getStock(device, productId), await listUnreviewedExcesses(device.context)]).toEqual([10, []]);
});

const returnTwo = (device, saleId) => returnUnits(device, saleId, 2);

test.each([
  ['two returns', returnTwo, returnTwo, 1180],
  ['a return, then a void,', returnTwo, voidWithReason, 2360],
  ['a void, then a return,', voidWithReason, returnTwo, 2360],
  ['two voids', voidWithReason, voidWithReason, 3540],
])(
  '%s on offline phones reverse a sale once and flag the excess',
  async (_name, reverseFirst, reverseSecond, excess) => {
    const { device, productId, sale } = await createSale(3);
    const second = await addDevice(device);

    await reverseFirst(device, sale.id);
    await reverseSecond(second, sale.id);
    await syncDevices(device, second);

    for (const phone of [device, second]) {
      expect(await getStock(phone, productId)).toBe(10);
      expect(await getTodayFigures(phone)).toMatchObject({ revenue: 0, vat: 0, cost: 0 });
      expect(await listUnreviewedExcesses(phone.context)).toMatchObject([
        { number: sale.number, total: excess },
      ]);
    }
  },
);

test("the sales report's list adds up to its revenue after a return", async () => {
  const { device, sale } = await createSale(3, {
    payment: { method: 'mobile_money', wallet: 'Wave', tendered: null },
  });
  await returnUnits(device, sale.id, 1, { means: { method: 'cash' } });
  const range = { firstDay: sale.businessDay, lastDay: sale.businessDay };

  const { tables, highlights } = await buildReport(device.context, 'sales', {
    range,
    localizer: createLocalizer('en', STORE_SETUP),
    isSummary: false,
  });

  expect([highlights[0].value, tables.at(-1).totals.at(-1)]).toEqual([2360, 2360]);
  expect(tables[1].rows).toEqual([
    ['Cash', -1180],
    ['Wave', 3540],
  ]);
});
