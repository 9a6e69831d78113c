import { execFileSync } from 'node:child_process';

import { expect, test } from 'vitest';

import { getStore } from '@/services/store/workspace';

import { addProduct, countPending, getStock, listAllSales, sellProduct } from '../support/shop-actions';
import { addDevice, createOwnerDevice, syncDevices } from '../support/test-device';
import { selectServerRows, server } from '../support/test-server';

/** Returns a function that restores the backup under the running server. */
function takeBackup() {
  const input = execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);
  return () =>
    execFileSync('pg_restore', ['--clean', '--single-transaction', '--dbname', server.databaseUrl], {
      input,
    });
}

async function createShop() {
  const first = await createOwnerDevice();
  const productId = await addProduct(first, { stock: 100 });
  await sellProduct(first, productId);
  await first.sync();
  return { first, second: await addDevice(first), productId };
}

async function getState(device, productId) {
  return {
    saleCount: (await listAllSales(device)).length,
    stock: await getStock(device, productId),
    pendingCount: await countPending(device),
  };
}

test('devices notice a restored backup by themselves, and nothing is missing or doubled', async () => {
  const { first, second, productId } = await createShop();
  const restoreBackup = takeBackup();
  for (const device of [first, second]) await sellProduct(device, productId, 2);
  await syncDevices(first, second);
  restoreBackup();

  for (const device of [first, second]) device.startLoop();

  await expect.poll(() => selectServerRows('sales', first.context.storeId)).toHaveLength(3);
  for (const device of [first, second, await addDevice(first)]) {
    await expect
      .poll(() => getState(device, productId))
      .toEqual({ saleCount: 3, stock: 95, pendingCount: 0 });
    expect((await getStore(device.context)).wasRestored).toBe(true);
  }
});

test("a restore is noticed even after the server's counter has caught up", async () => {
  const { first, second, productId } = await createShop();
  const restoreBackup = takeBackup();
  await sellProduct(first, productId);
  await first.push();
  restoreBackup();
  for (let count = 0; count < 10; count += 1) await sellProduct(second, productId);
  await second.sync();

  await expect(first.sync()).rejects.toMatchObject({ code: 'server_restored' });
  await syncDevices(first, second);

  for (const device of [first, second])
    expect(await getState(device, productId)).toEqual({ saleCount: 12, stock: 88, pendingCount: 0 });
});

test('a device whose session was rolled back sends its sales again after signing in', async () => {
  const { first, productId } = await createShop();
  const restoreBackup = takeBackup();
  const late = await addDevice(first);
  await sellProduct(late, productId);
  await late.sync();
  restoreBackup();
  await expect(late.sync()).rejects.toMatchObject({ code: 'unauthenticated' });

  await late.signIn(first.contact);
  late.startLoop();

  await expect.poll(() => selectServerRows('sales', first.context.storeId)).toHaveLength(2);
});
