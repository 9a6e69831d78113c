import { Factory, SQLITE_NOTADB, SQLITE_ROW, SQLiteError } from '@journeyapps/wa-sqlite';
import loadModule from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite.mjs';
import { OPFSCoopSyncVFS } from '@journeyapps/wa-sqlite/src/examples/OPFSCoopSyncVFS.js';
import { expose } from 'comlink';

import type { SqlValue } from '@/lib/database/driver';

const VFS_NAME = 'opfs';

type WasmModule = { ccall: (name: string, returnType: string, types: string[], values: unknown[]) => number };

async function loadSqlite(): Promise<SQLiteAPI> {
  const module = (await loadModule()) as WasmModule;
  const sqlite = Factory(module);
  sqlite.vfs_register(await OPFSCoopSyncVFS.create(VFS_NAME, module), true);
  // Wraps the VFS in the encrypting one and makes that the default.
  const resultCode = module.ccall('sqlite3mc_vfs_create', 'number', ['string', 'number'], [VFS_NAME, 1]);
  if (resultCode !== 0) throw new Error(`sqlite3mc_vfs_create returned ${resultCode}`);
  return sqlite;
}

const sqliteLoaded = loadSqlite();
const statements = new Map<string, number>();
let connection = 0;

async function prepareStatement(sqlite: SQLiteAPI, sql: string): Promise<number> {
  for await (const statement of sqlite.statements(connection, sql, { unscoped: true })) {
    statements.set(sql, statement);
    return statement;
  }
  throw new Error('sql holds no statement');
}

/** A worker serves one connection. */
const api = {
  /** Resolves with false if `keyHex` does not decrypt the file. */
  async openFile(name: string, keyHex: string): Promise<boolean> {
    const sqlite = await sqliteLoaded;
    connection = await sqlite.open_v2(name);
    try {
      await sqlite.exec(
        connection,
        `PRAGMA key = 'raw:${keyHex}'; SELECT count(*) FROM sqlite_schema;
         PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32000`,
      );
      return true;
    } catch (error) {
      if (error instanceof SQLiteError && error.code === SQLITE_NOTADB) return false;
      throw error;
    }
  },

  async executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const sqlite = await sqliteLoaded;
    const statement = statements.get(sql) ?? (await prepareStatement(sqlite, sql));
    try {
      sqlite.bind_collection(statement, parameters);
      const rows: SqlValue[][] = [];
      while ((await sqlite.step(statement)) === SQLITE_ROW) rows.push(sqlite.row(statement) as SqlValue[]);
      return rows;
    } finally {
      await sqlite.reset(statement);
    }
  },

  async closeFile(): Promise<void> {
    const sqlite = await sqliteLoaded;
    for (const statement of statements.values()) await sqlite.finalize(statement);
    await sqlite.close(connection);
  },
};

export type SqliteWorkerApi = typeof api;

expose(api);
