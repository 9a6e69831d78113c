import { EventEmitter } from 'node:events';

import { Client, type Pool } from 'pg';

const CHANNEL = 'store_changed';
const RECONNECT_DELAY_MS = 1000;

/** Wakes held pulls in every server process, through PostgreSQL's LISTEN and NOTIFY. */
export type StoreEvents = {
  publishChange: (storeId: string) => void;
  addListener: (storeId: string, listener: () => void) => () => void;
  close: () => Promise<void>;
};

export async function connectStoreEvents(
  pool: Pool,
  databaseUrl: string,
  onError: (error: Error) => void,
): Promise<StoreEvents> {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: Client;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (!isClosed)
      reconnectTimer = setTimeout(() => void startListening().catch(onError), RECONNECT_DELAY_MS);
  }

  async function startListening(): Promise<void> {
    client = new Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('notification', ({ payload }) => emitter.emit(payload ?? ''));
    client.on('error', onError);
    client.on('end', scheduleReconnect);
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    // Notifications sent while disconnected are lost, so every held pull checks again.
    for (const storeId of emitter.eventNames()) emitter.emit(storeId);
  }

  await startListening();
  return {
    // Sent after the commit: NOTIFY inside a transaction takes a lock that serializes the commits of all stores.
    publishChange(storeId) {
      pool.query('SELECT pg_notify($1, $2)', [CHANNEL, storeId]).catch(onError);
    },
    addListener(storeId, listener) {
      emitter.on(storeId, listener);
      return () => void emitter.off(storeId, listener);
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
