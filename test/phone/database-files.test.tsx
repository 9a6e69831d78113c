import { readdirSync } from 'node:fs';

import { DatabaseKeyError } from '@/lib/database/driver';
import { createDatabaseFiles } from '@/platform/database-files';

import { defaultDatabaseDirectory, nativeBuild } from './native-modules/expo-sqlite';

const KEY = 'a'.repeat(64);
const files = createDatabaseFiles();

async function createFile(name) {
  const driver = await files.openFile(name, KEY);
  await driver.executeStatement('CREATE TABLE notes (text TEXT)', []);
  return driver;
}

afterEach(() => {
  nativeBuild.hasSqlCipher = true;
});

test('a build without SQLCipher refuses to store anything', async () => {
  nativeBuild.hasSqlCipher = false;

  await expect(files.openFile('plain.db', KEY)).rejects.toThrow('no SQLCipher');
});

test('a wrong key is reported as such', async () => {
  await (await createFile('keyed.db')).close();

  await expect(files.openFile('keyed.db', 'b'.repeat(64))).rejects.toThrow(DatabaseKeyError);
});

test('commits are synchronous', async () => {
  const driver = await createFile('durable.db');

  expect(await driver.executeStatement('PRAGMA synchronous', [])).toEqual([[2]]);
});

test('deleting a database deletes its journal files too', async () => {
  await createFile('deleted.db');

  await files.deleteFile('deleted.db');

  expect(readdirSync(defaultDatabaseDirectory).filter((name) => name.startsWith('deleted'))).toEqual([]);
});
