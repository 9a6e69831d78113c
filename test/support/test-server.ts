import { randomUUID } from 'node:crypto';

import { Pool } from 'pg';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';

import { startLocalServer } from '@/dev/local-server';
import { startInbox } from '@/dev/stand-ins/inbox';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const PASSWORD = 'mangue-verte-77';

/** The real server and an SMTP inbox, started once for each test file that imports this module. */
export const server = {
  url: '',
  inbox: null,
  pool: null,
  /** Added to the server's clock and to every device's. */
  elapsedMs: 0,
  getTimeMs: () => Date.now() + server.elapsedMs,
};

let runningServer;

beforeAll(async () => {
  const databaseUrl = inject('databaseUrl');
  server.inbox = await startInbox();
  server.pool = new Pool({ connectionString: databaseUrl });
  runningServer = await startLocalServer({ databaseUrl, inbox: server.inbox, clock: server });
  server.url = runningServer.url;
});

afterEach(() => {
  server.elapsedMs = 0;
});

afterAll(async () => {
  await runningServer.close();
  await server.inbox.close();
  await server.pool.end();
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
