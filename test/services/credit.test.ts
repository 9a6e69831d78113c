import { expect, test } from 'vitest';

import { ALL_ROWS } from '@/lib/database/search';
import { carryOverDebt, reverseAccountEntry, takeRepayment } from '@/services/credit/credit-commands';
import { getCreditBook } from '@/services/credit/debtors';
import { listStatement } from '@/services/credit/statement';
import { listUnreviewedExcesses } from '@/services/sales/returns';
import { decideRecords } from '@/services/sales/set-aside';
import { updateDeviceState } from '@/services/sync/device-state';

import {
  addCustomer,
  addProduct,
  EXACT_CASH,
  getDebt,
  getTodayFigures,
  ON_ACCOUNT,
  sellProduct,
  voidWithReason,
} from '../support/shop-actions';
import {
  addDevice,
  addMemberDevice,
  createOwnerDevice,
  deactivateMember,
  syncDevices,
} from '../support/test-device';
import { advanceTime, DAY_MS } from '../support/test-server';

async function createShop() {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { salePrice: 1000, stock: 100 });
  const customer = { id: await addCustomer(device), name: 'Fatou Sow' };
  const sellToCustomer = (unitCount, payment = ON_ACCOUNT) =>
    sellProduct(device, productId, unitCount, {
      customerId: customer.id,
      customerName: customer.name,
      payment,
    });
  return { device, customer, sellToCustomer };
}

function repay(device, customer, amount) {
  return takeRepayment(device.context, customer, { method: 'cash', amount });
}

test('two offline phones that each take 1,000 of a debt of 5,000 end at 3,000', async () => {
  const { device, customer, sellToCustomer } = await createShop();
  await sellToCustomer(5);
  await device.sync();
  const second = await addDevice(device);

  for (const phone of [device, second]) await repay(phone, customer, 1000);
  await syncDevices(device, second);

  expect([await getDebt(device, customer.id), await getDebt(second, customer.id)]).toEqual([3000, 3000]);
});

test('a credit sale is revenue, and its repayment and a debt carried over are not', async () => {
  const { device, customer, sellToCustomer } = await createShop();

  await sellToCustomer(5);
  await repay(device, customer, 2000);
  await carryOverDebt(device.context, customer, { amount: 7000, note: null });

  expect((await getTodayFigures(device)).revenue).toBe(5000);
  expect(await getDebt(device, customer.id)).toBe(10_000);
});

test('change left on the account pays part of a later sale', async () => {
  const { device, customer, sellToCustomer } = await createShop();

  await sellToCustomer(0.975, { method: 'cash', tendered: 2000, changeKept: 25 });
  expect(await getDebt(device, customer.id)).toBe(-25);

  await sellToCustomer(1, { ...EXACT_CASH, parts: [{ method: 'account', amount: 25 }] });
  await device.sync();
  expect(await getDebt(device, customer.id)).toBe(0);
});

test('an entry that two phones reverse is reversed once', async () => {
  const { device, customer, sellToCustomer } = await createShop();
  await sellToCustomer(5);
  const entryId = await repay(device, customer, 4000);
  await device.sync();
  const second = await addDevice(device);

  for (const phone of [device, second]) await reverseAccountEntry(phone.context, entryId, 'Erreur');
  await syncDevices(device, second);

  const statement = await listStatement(second.context, customer.id, ALL_ROWS);
  expect(statement.map(({ kind, debtAfter }) => [kind, debtAfter])).toEqual([
    ['accountReversal', 5000],
    ['repayment', 1000],
    ['sale', 5000],
  ]);
});

test('a credit sale that two phones void is cancelled once, with no excess', async () => {
  const { device, customer, sellToCustomer } = await createShop();
  const sale = await sellToCustomer(5);
  await device.sync();
  const second = await addDevice(device);

  for (const phone of [device, second]) await voidWithReason(phone, sale.id);
  await syncDevices(device, second);

  expect(await getDebt(second, customer.id)).toBe(0);
  expect(await listUnreviewedExcesses(second.context)).toEqual([]);
});

test('a repayment settles the oldest debt first, and a voided sale makes no debt younger', async () => {
  const { device, customer, sellToCustomer } = await createShop();
  await sellToCustomer(5);
  advanceTime(40 * DAY_MS);
  await sellToCustomer(2);
  await voidWithReason(device, (await sellToCustomer(9)).id);

  await repay(device, customer, 4000);

  expect(await getCreditBook(device.context)).toMatchObject({
    total: 3000,
    totalsByAge: { week: 2000, month: 0, quarter: 1000, older: 0 },
    debtors: [{ name: 'Fatou Sow', ageDays: 40 }],
  });
});

test("a deactivated cashier's repayment is set aside, and booked once accepted", async () => {
  const { device: owner, customer, sellToCustomer } = await createShop();
  await sellToCustomer(5);
  await owner.sync();
  const cashier = await addMemberDevice(owner, 'cashier');
  const entryId = await repay(cashier, customer, 1000);
  await deactivateMember(owner, cashier);
  await cashier.push();
  await owner.sync();
  expect(await getDebt(owner, customer.id)).toBe(5000);

  await decideRecords(owner.context, [entryId], 'accepted');
  await owner.sync();

  expect(await getDebt(owner, customer.id)).toBe(4000);
});

test('two tills that sell on credit in the same millisecond both count in the age of the debt', async () => {
  const { device, customer } = await createShop();
  await device.sync();
  const second = await addDevice(device);
  const stampMs = device.context.clock.getTimeMs() + 1000;
  for (const { context } of [device, second]) {
    await updateDeviceState(context.database, { clockOffsetMs: 0 });
    await carryOverDebt({ ...context, clock: { getTimeMs: () => stampMs } }, customer, {
      amount: 500,
      note: null,
    });
  }
  advanceTime(2000);
  await syncDevices(device, second);

  const { totalsByAge } = await getCreditBook(device.context);

  expect(totalsByAge.week).toBe(1000);
});
