import { expect, test } from 'vitest';

import { countUnsyncedOnDevice, pushAndSignOut } from '@/services/account/sign-out';

import { addProduct, countPending, getStock, listAllSales, sellProduct } from '../support/shop-actions';
import { addDevice, addMemberDevice, createOwnerDevice, deactivateMember } from '../support/test-device';
import { advanceTime, HOUR_MS, selectServerRows, server } from '../support/test-server';

async function isSignedIn(device) {
  return (await device.getSettings()).activeUserId !== null;
}

async function createDeviceWithTwoPendingSales() {
  const device = await createOwnerDevice();
  const productId = await addProduct(device);
  await device.sync();
  await sellProduct(device, productId);
  await sellProduct(device, productId);
  return device;
}

test('a sale shows on another running device without any action there', async () => {
  const first = await createOwnerDevice();
  const productId = await addProduct(first, { stock: 10 });
  await first.startLoop().syncNow();
  const second = await addDevice(first);
  await second.startLoop().syncNow();

  await sellProduct(first, productId, 2);

  await expect.poll(() => getStock(second, productId)).toBe(8);
});

test('the return of the network triggers a push without any timer', async () => {
  const device = await createDeviceWithTwoPendingSales();
  device.context.timers = { startTimer: () => () => {} };
  device.setOnline(false);
  expect(await device.startLoop().syncNow()).toBe('offline');

  device.setOnline(true);

  await expect.poll(() => countPending(device)).toBe(0);
});

test('after a failure the loop retries by itself within 60 s', async () => {
  const device = await createDeviceWithTwoPendingSales();
  const timers = new Set();
  device.context.timers = {
    startTimer(callback, delayMs) {
      const timer = { callback, delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };
  device.setFault({ mode: 'unavailable' });
  const loop = device.startLoop();
  for (let attempt = 0; attempt < 10; attempt += 1) await loop.syncNow();
  device.setFault({ mode: 'none' });

  for (const timer of [...timers].filter(({ delayMs }) => delayMs <= 60_000)) timer.callback();

  await expect.poll(() => countPending(device)).toBe(0);
});

test('an idle loop holds one request open, whatever other stores do', async () => {
  const device = await createOwnerDevice();
  const waits = [];
  device.interceptRequest = (request, sendRequest) => {
    waits.push(new URL(request.url).searchParams.get('wait'));
    return sendRequest(request);
  };

  device.startLoop();
  await expect.poll(() => waits.length).toBeGreaterThan(1);
  await createOwnerDevice();

  expect(waits).toEqual(['0', '55']);
});

test('an expired session token is refreshed', async () => {
  const device = await createDeviceWithTwoPendingSales();
  advanceTime(2 * HOUR_MS);

  await device.sync();

  expect(await countPending(device)).toBe(0);
});

test('a refresh whose reply is lost keeps the member signed in', async () => {
  const device = await createDeviceWithTwoPendingSales();
  advanceTime(2 * HOUR_MS);
  device.setFault({ mode: 'lose_reply', path: '/auth/refresh' });
  const loop = device.startLoop();
  expect(await loop.syncNow()).toBe('offline');

  device.setFault({ mode: 'none' });

  expect(await loop.syncNow()).toBeNull();
  expect(await isSignedIn(device)).toBe(true);
});

test('a refused refresh signs out, and the pending sales sync at the next sign-in', async () => {
  const device = await createDeviceWithTwoPendingSales();
  await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [device.context.userId]);
  device.startLoop();
  await expect
    .poll(() => device.getSettings())
    .toMatchObject({ activeUserId: null, signInNotice: 'session_ended' });

  await device.signIn(device.contact);
  await device.sync();

  expect(await selectServerRows('sales', device.context.storeId)).toHaveLength(2);
});

test('signing out hands in the outbox first', async () => {
  const device = await createDeviceWithTwoPendingSales();

  await pushAndSignOut(device.context);

  expect(await selectServerRows('sales', device.context.storeId)).toHaveLength(2);
});

test('signing out offline keeps the unsynced sales on the device', async () => {
  const device = await createDeviceWithTwoPendingSales();
  device.setOnline(false);

  await pushAndSignOut(device.context);
  await device.restart();

  expect(await isSignedIn(device)).toBe(false);
  expect(await countUnsyncedOnDevice(device.deviceContext)).toBe(2);
});

test("a deactivated member's last sale is set aside on the server before they are signed out", async () => {
  const owner = await createOwnerDevice();
  const productId = await addProduct(owner);
  await owner.sync();
  const cashier = await addMemberDevice(owner, 'cashier');
  const sale = await sellProduct(cashier, productId);
  await deactivateMember(owner, cashier);

  cashier.startLoop();

  await expect.poll(() => cashier.getSettings()).toMatchObject({ signInNotice: 'member_deactivated' });
  const rows = await selectServerRows('set_aside_records', owner.context.storeId);
  expect(rows).toMatchObject([{ id: sale.id, reason: 'member_deactivated' }]);
});

test("a signed-out member's sales go with the next member's session, and leave the figures once set aside", async () => {
  const device = await createDeviceWithTwoPendingSales();
  const cashier = await addMemberDevice(await addDevice(device), 'cashier');
  device.setOnline(false);
  await pushAndSignOut(device.context);
  device.setOnline(true);

  await device.signIn(cashier.contact);
  await device.sync();

  expect(await selectServerRows('set_aside_records', device.context.storeId)).toHaveLength(2);
  expect(await listAllSales(device)).toEqual([]);
});
