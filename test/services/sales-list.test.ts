import { expect, test } from 'vitest';

import { addProduct, getTodayFigures, listAllSales, sellProduct } from '../support/shop-actions';
import { addMemberDevice, createOwnerDevice, syncDevices } from '../support/test-device';
import { setTime } from '../support/test-server';

/** The owner sells 100 on 1 March. On 2 March a cashier sells 200, then the owner 300, which stays pending. */
async function createThreeSales() {
  setTime('2027-03-01T10:00:00Z');
  const owner = await createOwnerDevice();
  const productId = await addProduct(owner, { salePrice: 100 });
  await sellProduct(owner, productId, 1);
  await owner.sync();
  setTime('2027-03-02T10:00:00Z');
  const cashier = await addMemberDevice(owner, 'cashier');
  const cashierSale = await sellProduct(cashier, productId, 2);
  await syncDevices(cashier, owner);
  await sellProduct(owner, productId, 3);
  const listTotals = async (filter) => (await listAllSales(owner, filter)).map((sale) => sale.total);
  return { cashier, cashierSale, listTotals };
}

test.each([
  ['no filter, newest first', {}, [300, 200, 100]],
  ['a day', { range: { firstDay: '2027-03-01', lastDay: '2027-03-01' } }, [100]],
  ['synced only', { isSyncedOnly: true }, [200, 100]],
  ['a number without its prefix', { search: '1' }, [200, 100]],
])('sales are listed with %s', async (_description, filter, expectedTotals) => {
  const { listTotals } = await createThreeSales();

  expect(await listTotals(filter)).toEqual(expectedTotals);
});

test('sales are filtered by cashier', async () => {
  const { cashier, listTotals } = await createThreeSales();

  expect(await listTotals({ cashierId: cashier.context.userId })).toEqual([200]);
});

test('a whole number in lower case finds its sale', async () => {
  const { cashierSale, listTotals } = await createThreeSales();

  expect(await listTotals({ search: cashierSale.number.toLowerCase() })).toEqual([200]);
});

test("a cashier's figures hold only their own sales", async () => {
  const owner = await createOwnerDevice();
  const productId = await addProduct(owner, { salePrice: 100 });
  await sellProduct(owner, productId, 5);
  await owner.sync();
  const cashier = await addMemberDevice(owner, 'cashier');

  await sellProduct(cashier, productId, 2);

  expect(await getTodayFigures(cashier)).toMatchObject({ revenue: 200, saleCount: 1 });
});
