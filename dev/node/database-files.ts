import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3-multiple-ciphers';

import { DatabaseKeyError, type DatabaseFiles, type SqlDriver, type SqlValue } from '@/lib/database/driver';
import { DURABILITY_PRAGMAS, WAL_FILE_SUFFIXES } from '@/platform/sqlcipher-settings';

function createDriver(connection: Sqlite.Database): SqlDriver {
  const statements = new Map<string, Sqlite.Statement<SqlValue[], SqlValue[]>>();
  return {
    async executeStatement(sql, parameters) {
      const statement = statements.get(sql) ?? connection.prepare<SqlValue[], SqlValue[]>(sql);
      statements.set(sql, statement);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
    close: async () => void connection.close(),
  };
}

/** SQLCipher-format files in `directory`, configured as on a phone. */
export function createNodeDatabaseFiles(directory: string): DatabaseFiles {
  return {
    async openFile(name, keyHex) {
      const connection = new Sqlite(join(directory, name));
      connection.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = "x'${keyHex}'"`);
      try {
        connection.exec(DURABILITY_PRAGMAS);
      } catch (cause) {
        connection.close();
        const isWrongKey = cause instanceof Sqlite.SqliteError && cause.code === 'SQLITE_NOTADB';
        throw isWrongKey ? new DatabaseKeyError(name, { cause }) : cause;
      }
      return createDriver(connection);
    },
    hasFile: async (name) => existsSync(join(directory, name)),
    async renameFile(name, newName) {
      for (const suffix of WAL_FILE_SUFFIXES) {
        const path = join(directory, name + suffix);
        if (existsSync(path)) await rename(path, join(directory, newName + suffix));
      }
    },
    async deleteFile(name) {
      for (const suffix of WAL_FILE_SUFFIXES) await rm(join(directory, name + suffix), { force: true });
    },
  };
}
