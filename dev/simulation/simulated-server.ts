import type { Pool } from 'pg';

import { startLocalServer } from '@/dev/local-server';
import { createTemporaryDatabase } from '@/dev/postgres';
import { startInbox, type Inbox } from '@/dev/stand-ins/inbox';
import { createPool } from '@/server/database/connection';
import type { RunningServer } from '@/server/start-server';

/** The real server on a temporary database, with a clock that the simulation moves. */
export type SimulatedServer = {
  pool: Pool;
  inbox: Inbox;
  timeMs: number;
  getUrl: () => string;
  restart: () => Promise<void>;
  /** Copies every table, and returns a function that puts the copy back. */
  takeBackup: () => Promise<() => Promise<void>>;
  close: () => Promise<void>;
};

export async function startSimulatedServer(): Promise<SimulatedServer> {
  const { url: databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const inbox = await startInbox();
  const pool = createPool(databaseUrl, () => {});
  const start = (): Promise<RunningServer> =>
    startLocalServer({ databaseUrl, inbox, clock: { getTimeMs: () => server.timeMs } });
  let runningServer = await start();
  const { rows: tables } = await pool.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );

  /** One statement for all tables, so that foreign keys are checked only at its end. */
  function buildStatement(buildPart: (name: string, index: number) => string): string {
    return `WITH ${tables.map(({ name }, index) => `part_${index} AS (${buildPart(name, index)})`).join()} SELECT`;
  }

  const server: SimulatedServer = {
    pool,
    inbox,
    timeMs: 0,
    getUrl: () => runningServer.url,
    async restart() {
      await runningServer.close();
      runningServer = await start();
    },
    async takeBackup() {
      const text = `SELECT ${tables.map(({ name }) => `(SELECT json_agg(source)::text FROM ${name} source)`).join()}`;
      const { rows } = await pool.query<string[]>({ text, rowMode: 'array' });
      return async () => {
        await pool.query(buildStatement((name) => `DELETE FROM ${name}`));
        await pool.query(
          buildStatement(
            (name, index) =>
              `INSERT INTO ${name} SELECT * FROM json_populate_recordset(null::${name}, $${index + 1})`,
          ),
          rows[0],
        );
      };
    },
    async close() {
      await Promise.all([runningServer.close(), inbox.close(), pool.end()]);
      await dropDatabase();
    },
  };
  return server;
}
