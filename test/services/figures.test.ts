import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';
import { expect, test } from 'vitest';

import { sumValues } from '@/domain/money';
import { ALL_ROWS } from '@/lib/database/search';
import { createExpense, deleteExpense, listExpenses, updateExpense } from '@/services/expenses/expenses';
import { updateProduct } from '@/services/products/product-commands';
import { cancelDelivery } from '@/services/purchasing/deliveries';
import { commitChanges } from '@/services/records/commit-changes';
import { getFigures } from '@/services/reports/figures';
import {
  countProductsWithoutCost,
  listProductFigures,
  listTopProducts,
} from '@/services/reports/product-figures';
import { getCurrentTime, getToday } from '@/services/store/store-time';

import {
  addProduct,
  deliverProduct,
  listAllSales,
  sellProduct,
  voidWithReason,
} from '../support/shop-actions';
import { addDevice, createOwnerDevice, syncDevices } from '../support/test-device';
import { advanceTime, HOUR_MS, MINUTE_MS, setTime } from '../support/test-server';

const ALL_DAYS = { firstDay: '2020-01-01', lastDay: '2099-12-31' };

async function getMargin(device) {
  return (await getFigures(device.context, ALL_DAYS)).margin;
}

async function createExemptProduct(costPrice) {
  const device = await createOwnerDevice();
  return { device, productId: await addProduct(device, { salePrice: 1000, costPrice, vatExempt: true }) };
}

test('a later cost rewrites no old margin', async () => {
  const { device, productId } = await createExemptProduct(700);
  await sellProduct(device, productId);

  await updateProduct(device.context, productId, { costPrice: 900 });

  expect(await getMargin(device)).toBe(300);
});

test("a sale made before any cost takes the product's first cost", async () => {
  const { device, productId } = await createExemptProduct(null);
  await sellProduct(device, productId);
  expect(await countProductsWithoutCost(device.context, ALL_DAYS)).toBe(1);

  await updateProduct(device.context, productId, { costPrice: 600 });
  await updateProduct(device.context, productId, { costPrice: 900 });

  expect(await getMargin(device)).toBe(400);
});

test('a delivery entered late corrects the margin, and its cancellation restores it', async () => {
  const { device, productId } = await createExemptProduct(700);
  advanceTime(MINUTE_MS);
  const receivedAt = await getCurrentTime(device.context);
  await sellProduct(device, productId);

  const deliveryId = await deliverProduct(device, productId, 10, { unitCost: 800, receivedAt });
  await device.sync();
  expect(await getMargin(device)).toBe(200);
  await cancelDelivery(device.context, deliveryId, { reason: 'Erreur', backdatedProductIds: [] });
  await device.sync();

  expect(await getMargin(device)).toBe(300);
});

test('24 pieces that cost 5,000 together cost 5,000 when sold one by one', async () => {
  const { device, productId } = await createExemptProduct(null);
  await commitChanges(device.context, [
    { kind: 'create_product_cost', data: { productId, amount: 5000, qty: 24_000, currency: 'XOF' } },
  ]);

  for (let index = 0; index < 24; index += 1) await sellProduct(device, productId);

  expect(await getFigures(device.context, ALL_DAYS)).toMatchObject({ cost: 5000 });
});

test('the margin leaves out VAT', async () => {
  const device = await createOwnerDevice();

  await sellProduct(device, await addProduct(device, { salePrice: 1180, costPrice: 700 }));

  expect(await getMargin(device)).toBe(300);
});

test('expenses follow edits and deletions from another device', async () => {
  const first = await createOwnerDevice();
  const date = await getToday(first.context);
  for (const amount of [1000, 2000])
    await createExpense(first.context, { category: 'Transport', amount, date, note: null });
  await first.sync();
  const second = await addDevice(first);
  const [edited, deleted] = await listExpenses(second.context, ALL_DAYS, ALL_ROWS);

  await updateExpense(second.context, edited.id, { amount: 2500 });
  await deleteExpense(second.context, deleted.id);
  await syncDevices(second, first);

  expect(await getFigures(first.context, ALL_DAYS)).toMatchObject({ expenses: 2500 });
});

test.each([
  ['revenue', ['Gaz', 'Pain']],
  ['qty', ['Pain', 'Gaz']],
])('top products rank by %s', async (ranking, expectedNames) => {
  const device = await createOwnerDevice();
  await sellProduct(device, await addProduct(device, { name: 'Gaz', salePrice: 3200 }), 1);
  await sellProduct(device, await addProduct(device, { name: 'Pain', salePrice: 150 }), 4);

  expect((await listTopProducts(device.context, ALL_DAYS, ranking)).map((product) => product.name)).toEqual(
    expectedNames,
  );
});

test('the stored totals equal a plain scan after any mix of sales, voids, costs and pulls', async () => {
  setTime('2027-01-20T08:00:00Z');
  const owner = await createOwnerDevice();
  const productId = await addProduct(owner, { salePrice: 1180 });
  await owner.sync();
  const devices = [owner, await addDevice(owner)];
  const costs = [];
  const actions = {
    sell: (device, size) =>
      sellProduct(device, productId, size, { cartDiscountType: 'pct', cartDiscountValue: size }),
    push: (device) => device.push(),
    pull: (device) => device.pull(),
    async void(device, size) {
      const sale = (await listAllSales(device))[size % 3];
      if (sale) await voidWithReason(device, sale.id);
    },
    async cost(device, size) {
      costs.push({ at: await getCurrentTime(device.context), amount: size * 100 });
      await updateProduct(device.context, productId, { costPrice: size * 100 });
    },
  };
  const stepArbitrary = record({
    deviceIndex: constantFrom(0, 1),
    action: constantFrom('sell', 'sell', 'sell', ...Object.keys(actions)),
    size: integer({ min: 1, max: 9 }),
  });
  const dayArbitrary = constantFrom(
    '2027-01-01',
    '2027-01-25',
    '2027-01-31',
    '2027-02-01',
    '2027-02-10',
    '2027-03-31',
  );

  await assert(
    asyncProperty(
      array(stepArbitrary, { minLength: 10, maxLength: 20 }),
      dayArbitrary,
      dayArbitrary,
      async (steps, ...days) => {
        for (const { deviceIndex, action, size } of steps) {
          advanceTime(5 * HOUR_MS);
          await actions[action](devices[deviceIndex], size);
        }
        await syncDevices(...devices);

        const [firstDay, lastDay] = days.sort();
        const range = { firstDay, lastDay };
        const sales = (await listAllSales(owner, { range })).filter((sale) => sale.status === 'completed');
        const getUnitCost = (sale) =>
          (costs.findLast((cost) => cost.at <= sale.createdAt) ?? costs[0])?.amount ?? 0;
        const expected = {
          revenue: sumValues(sales.map((sale) => sale.total)),
          vat: sumValues(sales.map((sale) => sale.vatTotal)),
          cost: sumValues(sales.map((sale) => (getUnitCost(sale) * sale.lines[0].qty) / 1000)),
        };
        for (const { context } of devices) {
          expect(await getFigures(context, range)).toMatchObject({ ...expected, saleCount: sales.length });
          expect(await listProductFigures(context, range)).toMatchObject(sales.length > 0 ? [expected] : []);
        }
      },
    ),
    { numRuns: 20 },
  );
});
