import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3-multiple-ciphers';

import { rootDirectory } from './expo-file-system';

export const defaultDatabaseDirectory = join(rootDirectory, 'SQLite');

export const nativeBuild = { hasSqlCipher: true };

/** The part of expo-sqlite that the app uses, over a real SQLCipher-format file. */
export async function openDatabaseAsync(name) {
  mkdirSync(defaultDatabaseDirectory, { recursive: true });
  const connection = new Sqlite(join(defaultDatabaseDirectory, name));
  connection.exec("PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4");
  return {
    execAsync: async (sql) => void connection.exec(sql),
    getFirstAsync: async () => (nativeBuild.hasSqlCipher ? { cipher_version: '4' } : null),
    closeAsync: async () => void connection.close(),
    async prepareAsync(sql) {
      const statement = connection.prepare(sql);
      return {
        async executeForRawResultAsync(parameters) {
          const rows = statement.reader ? statement.raw().all(...parameters) : [];
          if (!statement.reader) statement.run(...parameters);
          return { getAllAsync: async () => [...rows] };
        },
      };
    },
  };
}
