import { File } from 'expo-file-system';
import {
  defaultDatabaseDirectory,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import { DatabaseKeyError, type DatabaseFiles, type SqlDriver, type SqlValue } from '@/lib/database/driver';
import { DURABILITY_PRAGMAS, WAL_FILE_SUFFIXES } from '@/platform/sqlcipher-settings';

function getFile(name: string): File {
  return new File(`file://${encodeURI(String(defaultDatabaseDirectory))}`, name);
}

/** expo-sqlite's transaction helpers are not used: one mixes in other callers, the other opens an unkeyed connection. */
function createDriver(connection: SQLiteDatabase): SqlDriver {
  const statements = new Map<string, SQLiteStatement>();
  return {
    async executeStatement(sql, parameters) {
      const statement = statements.get(sql) ?? (await connection.prepareAsync(sql));
      statements.set(sql, statement);
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return result.getAllAsync();
    },
    close: () => connection.closeAsync(),
  };
}

async function applyKey(connection: SQLiteDatabase, keyHex: string): Promise<void> {
  await connection.execAsync(`PRAGMA key = "x'${keyHex}'"`);
  // Plain SQLite, as in Expo Go, accepts the key silently and would store everything in clear.
  if ((await connection.getFirstAsync('PRAGMA cipher_version')) === null) {
    throw new Error('This build has no SQLCipher: the expo-sqlite plugin needs useSQLCipher');
  }
  await connection.execAsync(DURABILITY_PRAGMAS);
}

export function createDatabaseFiles(): DatabaseFiles {
  return {
    async openFile(name, keyHex) {
      const connection = await openDatabaseAsync(name, { useNewConnection: true });
      try {
        await applyKey(connection, keyHex);
      } catch (cause) {
        await connection.closeAsync();
        // expo-sqlite reports SQLITE_NOTADB only through its message.
        throw String(cause).includes('file is not a database')
          ? new DatabaseKeyError(name, { cause })
          : cause;
      }
      return createDriver(connection);
    },
    hasFile: async (name) => getFile(name).exists,
    async renameFile(name, newName) {
      for (const suffix of WAL_FILE_SUFFIXES) {
        const file = getFile(name + suffix);
        if (file.exists) file.rename(newName + suffix);
      }
    },
    async deleteFile(name) {
      for (const suffix of WAL_FILE_SUFFIXES) {
        const file = getFile(name + suffix);
        if (file.exists) file.delete();
      }
    },
  };
}
