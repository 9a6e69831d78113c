import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Unsubscribe } from '@/lib/capabilities';
import type { SqlDriver, SqlValue } from '@/lib/database/driver';
import { createEmitter } from '@/lib/emitter';
import { createSerialQueue } from '@/lib/serial-queue';

const WRITTEN_TABLE = /^\s*(?:insert(?: or \w+)? into|update|delete from) "?(\w+)/i;
const READ_TABLES = /\b(?:from|join) "?(\w+)/gi;
const MAX_IDLE_CHECK_COUNT = 100;

type ExecuteStatement = SqlDriver['executeStatement'];

/** The names of the tables that a commit wrote. */
export type WrittenTables = Set<string> | 'all';

/** One connection behind one queue: a transaction never sees another caller's statements. */
export type Database = {
  orm: SqliteRemoteDatabase;
  executeStatement: ExecuteStatement;
  /** `task` must use the database that it receives. Called on that one, this joins the open transaction. */
  runTransaction: <Result>(task: (database: Database) => Promise<Result>) => Promise<Result>;
  /** Returns a view of this database that reports each table that a statement reads. */
  observeReads: (onRead: (tableName: string) => void) => Database;
  /** Lets other callers finish their sequences of statements. A long background write calls it first. */
  waitUntilIdle: () => Promise<void>;
  addWriteListener: (listener: (tableNames: WrittenTables) => void) => Unsubscribe;
  /** Tells the write listeners that another connection may have written any table. */
  reportExternalWrite: () => void;
  close: () => Promise<void>;
};

export function createDatabase(driver: SqlDriver): Database {
  const enqueue = createSerialQueue();
  const writeEvents = createEmitter<WrittenTables>();
  let taskCount = 0;

  function createView(
    executeStatement: ExecuteStatement,
    runTransaction: Database['runTransaction'],
  ): Database {
    let orm: SqliteRemoteDatabase | undefined;
    return {
      get orm() {
        return (orm ??= drizzle(async (sql, parameters: SqlValue[]) => ({
          rows: await executeStatement(sql, parameters),
        })));
      },
      executeStatement,
      runTransaction,
      observeReads: (onRead) =>
        createView(
          (sql, parameters) => {
            for (const [, tableName = ''] of sql.matchAll(READ_TABLES)) onRead(tableName);
            return executeStatement(sql, parameters);
          },
          (task) => runTransaction((transaction) => task(transaction.observeReads(onRead))),
        ),
      waitUntilIdle,
      addWriteListener: writeEvents.addListener,
      reportExternalWrite: () => writeEvents.emit('all'),
      close: () => enqueue(driver.close),
    };
  }

  /** Gives `task` the connection, then reports the tables that it wrote. */
  async function runExclusively<Result>(
    task: (execute: ExecuteStatement) => Promise<Result>,
  ): Promise<Result> {
    taskCount += 1;
    const writtenTables = new Set<string>();
    const result = await enqueue(() =>
      task((sql, parameters) => {
        const tableName = WRITTEN_TABLE.exec(sql)?.[1];
        if (tableName) writtenTables.add(tableName);
        return driver.executeStatement(sql, parameters);
      }),
    );
    if (writtenTables.size > 0) writeEvents.emit(writtenTables);
    return result;
  }

  async function waitUntilIdle(): Promise<void> {
    for (let checkCount = 0; checkCount < MAX_IDLE_CHECK_COUNT; checkCount += 1) {
      const earlierTaskCount = taskCount;
      // While this statement makes its round trip, a caller whose last one has returned queues its next.
      await enqueue(() => driver.executeStatement('SELECT 1', []));
      if (taskCount === earlierTaskCount) return;
    }
  }

  function runTransaction<Result>(task: (database: Database) => Promise<Result>): Promise<Result> {
    return runExclusively(async (execute) => {
      const view: Database = createView(execute, (nestedTask) => nestedTask(view));
      await execute('BEGIN IMMEDIATE', []);
      try {
        const result = await task(view);
        await execute('COMMIT', []);
        return result;
      } catch (error) {
        // After errors such as a full disk SQLite has already rolled back, and ROLLBACK itself fails.
        await execute('ROLLBACK', []).catch(() => undefined);
        throw error;
      }
    });
  }

  return createView(
    (sql, parameters) => runExclusively((execute) => execute(sql, parameters)),
    runTransaction,
  );
}
