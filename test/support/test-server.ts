import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeAll } from 'vitest';

import { startLocalServer } from '@/dev/local-server';
import { createTemporaryDatabase } from '@/dev/postgres';
import { startInbox } from '@/dev/stand-ins/inbox';
import { startPushRelay } from '@/dev/stand-ins/push-relay';
import { createPool } from '@/server/database/connection';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const PASSWORD = 'mangue-verte-77';

/** The real server, a temporary database and an SMTP inbox, started once for each test file that imports this module. */
export const server = {
  url: '',
  databaseUrl: '',
  inbox: null,
  pushRelay: null,
  pool: null,
  /** Added to the server's clock and to every device's. */
  elapsedMs: 0,
  getTimeMs: () => Date.now() + server.elapsedMs,
};

let database;
let runningServer;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  const databaseUrl = database.url;
  server.databaseUrl = databaseUrl;
  server.inbox = await startInbox();
  server.pushRelay = await startPushRelay();
  server.pool = createPool(databaseUrl, () => {});
  runningServer = await startLocalServer({
    databaseUrl,
    inbox: server.inbox,
    clock: server,
    pushSender: server.pushRelay.sender,
  });
  server.url = runningServer.url;
});

afterEach(() => {
  server.elapsedMs = 0;
});

afterAll(async () => {
  await runningServer.close();
  await server.inbox.close();
  await server.pushRelay.close();
  await server.pool.end();
  await database.dropDatabase();
});

export function advanceTime(durationMs) {
  server.elapsedMs += durationMs;
}

export function setTime(timestamp) {
  server.elapsedMs = Date.parse(timestamp) - Date.now();
}

export function generateContact() {
  return `${randomUUID()}@example.test`;
}

export async function selectServerRows(tableName, storeId) {
  const { rows } = await server.pool.query(`SELECT * FROM ${tableName} WHERE store_id = $1`, [storeId]);
  return rows;
}
