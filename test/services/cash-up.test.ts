import { expect, test } from 'vitest';

import { computeCashDifference, computeExpectedCash } from '@/domain/records/cash-up';
import { ALL_ROWS } from '@/lib/database/search';
import { closeShift, findCashUp, listCashUps, openShift, recordCashMovement } from '@/services/cash/cash-up';
import { takeRepayment } from '@/services/credit/credit-commands';

import {
  addCustomer,
  addProduct,
  getTodayFigures,
  sellProduct,
  voidWithReason,
} from '../support/shop-actions';
import { addDevice, addMemberDevice, createOwnerDevice, syncDevices } from '../support/test-device';

async function closeWithCount(device, counted) {
  return findCashUp(device.context, await closeShift(device.context, { counted, note: null }));
}

test('the expected sum is the float plus all cash received less all cash paid out', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { salePrice: 1000 });
  const customer = { id: await addCustomer(device), name: 'Fatou Sow' };
  await sellProduct(device, productId);
  await openShift(device.context, 5000);

  await sellProduct(device, productId, 3, {
    payment: { method: 'cash', tendered: 2000, changeKept: 25, parts: [{ method: 'card', amount: 2000 }] },
    customerId: customer.id,
    customerName: customer.name,
  });
  await takeRepayment(device.context, customer, { method: 'cash', amount: 400 });
  await recordCashMovement(device.context, { kind: 'cash_in', amount: 2000, note: null });
  await recordCashMovement(device.context, { kind: 'cash_out', amount: 700, note: null });
  await recordCashMovement(device.context, {
    kind: 'expense',
    category: 'Transport',
    amount: 300,
    note: null,
  });
  const cashUp = await closeWithCount(device, 7400);

  expect([computeExpectedCash(cashUp), computeCashDifference(cashUp)]).toEqual([7425, -25]);
  expect((await getTodayFigures(device)).expenses).toBe(300);
});

test('a voided sale counts in where it was rung, and out where it was refunded', async () => {
  const device = await createOwnerDevice();
  const second = await addDevice(device);
  for (const till of [device, second]) await openShift(till.context, 5000);
  const sale = await sellProduct(device, await addProduct(device));
  await syncDevices(device, second);

  await voidWithReason(second, sale.id);
  await syncDevices(device, second);

  expect([await closeWithCount(device, 0), await closeWithCount(second, 0)].map(computeExpectedCash)).toEqual(
    [6180, 3820],
  );
});

test('only its author and view_reports can read a cash-up', async () => {
  const owner = await createOwnerDevice();
  const cashier = await addMemberDevice(owner, 'cashier');
  const manager = await addMemberDevice(owner, 'manager');
  await openShift(cashier.context, 5000);
  await closeWithCount(cashier, 5000);
  await syncDevices(cashier, manager, owner);
  const countCashUps = async (device) => (await listCashUps(device.context, null, ALL_ROWS)).length;

  expect([await countCashUps(cashier), await countCashUps(owner), await countCashUps(manager)]).toEqual([
    1, 1, 0,
  ]);
  expect(await countCashUps(await addMemberDevice(owner, 'cashier', cashier))).toBe(0);
});
