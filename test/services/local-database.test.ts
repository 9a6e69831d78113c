import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getTableColumns, getTableName, isTable } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { addProduct, getStock, sellProduct } from '../support/shop-actions';
import { createOwnerDevice } from '../support/test-device';

const schemaModules = import.meta.glob(['../../lib/database/schema/*.ts', '!**/device.ts'], { eager: true });
const STORE_TABLES = Object.values(schemaModules).flatMap(Object.values).filter(isTable);

test("a product's name is not in the stored bytes", async () => {
  const device = await createOwnerDevice();
  await sellProduct(device, await addProduct(device, { name: 'Savon de Marseille' }));

  const fileNames = await readdir(device.directory);
  const contents = await Promise.all(
    fileNames.map((name) => readFile(join(device.directory, name), 'latin1')),
  );

  expect(fileNames).toContain(`store-${device.context.storeId}.db`);
  expect(contents.join('')).not.toMatch(/Savon de Marseille|SQLite format/);
});

test('the migrations create the columns that the schema declares', async () => {
  const { context } = await createOwnerDevice();

  for (const table of STORE_TABLES) {
    const columns = await context.database.executeStatement(
      'SELECT name, lower(type), "notnull" FROM pragma_table_info(?)',
      [getTableName(table)],
    );
    const expected = Object.values(getTableColumns(table)).map((column) => [
      column.name,
      column.getSQLType(),
      Number(column.notNull),
    ]);
    expect(columns).toEqual(expected);
  }
});

test('a database whose key is missing is kept aside, and the member signs in and pulls again', async () => {
  const device = await createOwnerDevice();
  const productId = await addProduct(device, { stock: 10 });
  await device.sync();
  await device.capabilities.secrets.deleteSecret(`database-key.store-${device.context.storeId}.db`);

  await device.restart();

  expect(await device.getSettings()).toMatchObject({ activeUserId: null, signInNotice: 'storage_replaced' });
  expect(await readdir(device.directory)).toContainEqual(expect.stringMatching(/^unreadable-/));
  await device.signIn(device.contact);
  await device.sync();
  expect(await getStock(device, productId)).toBe(10);
});

test('an app older than its database refuses to open it', async () => {
  const device = await createOwnerDevice();
  await device.context.database.executeStatement('PRAGMA user_version = 99', []);

  await expect(device.restart()).rejects.toMatchObject({ name: 'NewerDatabaseError' });
});
