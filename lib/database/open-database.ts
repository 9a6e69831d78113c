import type { ServiceCapabilities } from '@/lib/capabilities';
import { createDatabase, type Database } from '@/lib/database/database';
import { DatabaseKeyError, type SqlDriver } from '@/lib/database/driver';
import { migrateDatabase, type Migration } from '@/lib/database/migrate';
import { generateId, generateKeyHex } from '@/lib/random';

export type OpenedDatabase = {
  database: Database;
  /** The existing file could not be decrypted. It was renamed, and `database` is new and empty. */
  wasReplaced: boolean;
};

function getKeyName(fileName: string): string {
  return `database-key.${fileName}`;
}

async function openExistingFile(
  capabilities: ServiceCapabilities,
  name: string,
  keyHex: string,
): Promise<SqlDriver | null> {
  try {
    return await capabilities.databaseFiles.openFile(name, keyHex);
  } catch (error) {
    if (error instanceof DatabaseKeyError) return null;
    throw error;
  }
}

async function openDriver(
  capabilities: ServiceCapabilities,
  name: string,
): Promise<{ driver: SqlDriver; wasReplaced: boolean }> {
  const { databaseFiles, secrets } = capabilities;
  const hasFile = await databaseFiles.hasFile(name);
  if (hasFile) {
    const storedKey = await secrets.getSecret(getKeyName(name));
    const driver = storedKey === null ? null : await openExistingFile(capabilities, name, storedKey);
    if (driver) return { driver, wasReplaced: false };

    // The file may hold unsynced sales, so it is kept, with its key, in case it can be recovered.
    const keptName = `unreadable-${generateId(capabilities)}-${name}`;
    if (storedKey !== null) await secrets.setSecret(getKeyName(keptName), storedKey);
    await databaseFiles.renameFile(name, keptName);
  }
  const keyHex = generateKeyHex(capabilities);
  await secrets.setSecret(getKeyName(name), keyHex);
  return { driver: await databaseFiles.openFile(name, keyHex), wasReplaced: hasFile };
}

/** Opens the encrypted file `name` with its key from secret storage, creating both if needed. */
export function openDatabase(
  capabilities: ServiceCapabilities,
  name: string,
  migrations: Migration[],
): Promise<OpenedDatabase> {
  return capabilities.locks.runExclusively(getKeyName(name), async () => {
    const { driver, wasReplaced } = await openDriver(capabilities, name);
    const database = createDatabase(driver);
    try {
      await migrateDatabase(database, migrations);
    } catch (error) {
      await database.close();
      throw error;
    }
    return { database, wasReplaced };
  });
}

export async function deleteDatabase(capabilities: ServiceCapabilities, name: string): Promise<void> {
  await capabilities.databaseFiles.deleteFile(name);
  await capabilities.secrets.deleteSecret(getKeyName(name));
}
