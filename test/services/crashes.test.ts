import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { expect, onTestFinished, test } from 'vitest';

import { migrateDatabase } from '@/lib/database/migrate';
import { STORE_MIGRATIONS } from '@/lib/database/migrations/store-migrations';
import { openDatabase } from '@/lib/database/open-database';
import { closeDevice } from '@/services/device';
import { saveDrafts } from '@/services/drafts';
import { receiveDelivery } from '@/services/purchasing/deliveries';
import { confirmSale } from '@/services/sales/confirm-sale';
import { returnGoods } from '@/services/sales/returns';
import { validateCount } from '@/services/stock/counts';
import { saveDraftLines } from '@/services/stock/draft-lines';
import { createAdaptiveLimit } from '@/services/sync/adaptive-limit';
import { pullPages } from '@/services/sync/pull';

import {
  addProduct,
  addSupplier,
  buildCartDraft,
  countPending,
  enterCount,
  EXACT_CASH,
  getStock,
  listAllSales,
  sellProduct,
  voidWithReason,
} from '../support/shop-actions';
import { addDevice, createDevice, createOwnerDevice } from '../support/test-device';

async function dumpTables(database) {
  const names = await database.executeStatement("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  return Promise.all(names.map(([name]) => database.executeStatement(`SELECT * FROM ${name}`, [])));
}

/** Each prepares a device and returns the operation to interrupt. */
const OPERATIONS = {
  async 'a sale'(device, productId) {
    const draft = await buildCartDraft(device, productId, 2);
    await saveDrafts(device.context, { cart: draft });
    return () => confirmSale(device.context, draft, EXACT_CASH);
  },
  async 'a void'(device, productId) {
    const sale = await sellProduct(device, productId);
    return () => voidWithReason(device, sale.id);
  },
  async 'a return'(device, productId) {
    const request = {
      saleId: (await sellProduct(device, productId)).id,
      lines: [{ lineIndex: 0, qty: 1000, isRestocked: true }],
      means: null,
      note: null,
    };
    return () => returnGoods(device.context, request);
  },
  async 'a delivery'(device, productId) {
    const supplierId = await addSupplier(device);
    await saveDraftLines(device.context, 'delivery', [{ productId, qty: 5000, unitCost: 900 }]);
    return () => receiveDelivery(device.context, { supplierId, receivedAt: null });
  },
  async 'a count'(device, productId) {
    await enterCount(device, productId, 7);
    return () => validateCount(device.context, null);
  },
  async 'a pulled page'(device, productId) {
    const other = await addDevice(device);
    for (let count = 0; count < 12; count += 1) await sellProduct(other, productId);
    await other.sync();
    return () => pullPages(device.context, createAdaptiveLimit(10, 10), { maxPageCount: 1 });
  },
};

test.each(Object.keys(OPERATIONS))(
  '%s that fails at any statement leaves every table unchanged',
  async (name) => {
    const device = await createOwnerDevice();
    const productId = await addProduct(device);
    await device.sync();
    const runOperation = await OPERATIONS[name](device, productId);
    const tablesBefore = await dumpTables(device.context.database);

    for (let failingIndex = 0; ; failingIndex += 1) {
      let statementCount = 0;
      device.interceptStatement = () => {
        if (statementCount++ === failingIndex) throw new Error('database or disk is full');
      };
      const [{ status }] = await Promise.allSettled([runOperation()]);
      device.interceptStatement = () => {};
      if (statementCount <= failingIndex) break;
      expect(status).toBe('rejected');
      expect(await dumpTables(device.context.database)).toEqual(tablesBefore);
    }

    expect(await dumpTables(device.context.database)).not.toEqual(tablesBefore);
  },
);

test('a migration that fails at any statement leaves the database empty, and then succeeds', async () => {
  const { database } = await openDatabase((await createDevice()).capabilities, 'migrated.db', []);
  onTestFinished(database.close);
  const statements = STORE_MIGRATIONS.flat();

  for (const index of statements.keys()) {
    await expect(migrateDatabase(database, [statements.with(index, 'not SQL')])).rejects.toThrow(
      'syntax error',
    );
    expect(await dumpTables(database)).toEqual([]);
  }

  await migrateDatabase(database, STORE_MIGRATIONS);
  expect(await dumpTables(database)).not.toEqual([]);
});

test('a selling process that is killed outright keeps every sale that it confirmed', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { stock: 1000 });
  const keyNames = ['device.db', `store-${device.context.storeId}.db`].map((name) => `database-key.${name}`);
  const secrets = await Promise.all(
    keyNames.map(async (name) => [name, await device.capabilities.secrets.getSecret(name)]),
  );
  await closeDevice(device.deviceContext);
  const child = spawn(process.execPath, [
    '--import',
    'tsx',
    'test/support/sell-until-killed.ts',
    JSON.stringify({ directory: device.directory, secrets, productId }),
  ]);

  const confirmedIds = [];
  for await (const saleId of createInterface(child.stdout)) {
    if (confirmedIds.push(saleId) === 40) child.kill('SIGKILL');
  }
  await device.restart();

  const saleIds = (await listAllSales(device)).map(({ id }) => id);
  expect(confirmedIds.length).toBeGreaterThanOrEqual(40);
  expect(saleIds).toEqual(expect.arrayContaining(confirmedIds));
  expect([await getStock(device, productId), await countPending(device)]).toEqual([
    1000 - saleIds.length,
    saleIds.length + 2,
  ]);
});
