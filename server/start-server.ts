import AsyncLock from 'async-lock';
import { drizzle } from 'drizzle-orm/node-postgres';

import type { ServerContext, ServerDependencies } from '@/server/context';
import { createPool, migrateDatabase } from '@/server/database/connection';
import { registerAccountRoutes } from '@/server/http/account-routes';
import type { App } from '@/server/http/app-type';
import { buildApp } from '@/server/http/build-app';
import { logError } from '@/server/http/error-handler';
import { addRequestLimits } from '@/server/http/request-limits';
import { addSessionHook } from '@/server/http/session-hook';
import { serveWebApp } from '@/server/http/web-app';
import { registerSyncRoutes } from '@/server/sync/routes';
import { connectStoreEvents } from '@/server/sync/store-events';

/** Requests get this long to finish. A connection that sends nothing would otherwise keep the process alive. */
const SHUTDOWN_GRACE_MS = 5000;

export type ServerOptions = ServerDependencies & {
  /** The exported web app. Without it, only the API is served. */
  webDirectory?: string;
};

export type RunningServer = { url: string; close: () => Promise<void> };

export async function startServer({ webDirectory, ...dependencies }: ServerOptions): Promise<RunningServer> {
  const { config } = dependencies;
  await migrateDatabase(config.DATABASE_URL);
  const app = await buildApp(config);
  const logConnectionError = (error: Error): void => app.log.warn(`PostgreSQL connection: ${error.message}`);
  const pool = createPool(config.DATABASE_URL, logConnectionError);
  const storeEvents = await connectStoreEvents(pool, config.DATABASE_URL, logConnectionError);
  const context: ServerContext = {
    ...dependencies,
    database: drizzle(pool),
    storeEvents,
    queues: new AsyncLock(),
    logError: (error) => logError(app.log, error),
  };
  app.addHook('onClose', async () => {
    await storeEvents.close();
    await pool.end();
  });

  await app.register(async (api: App) => {
    // Keeps shop data out of HTTP caches, which are not encrypted.
    api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
    api.get('/health', async () => {
      await pool.query('SELECT 1');
      return { ok: true };
    });
    api.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
    addSessionHook(api, context);
    addRequestLimits(api);
    registerAccountRoutes(api, context);
    registerSyncRoutes(api, context);
  });
  if (webDirectory) await app.register(serveWebApp, { webDirectory });

  async function close(): Promise<void> {
    const timer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close();
    clearTimeout(timer);
  }

  try {
    return { url: await app.listen({ host: config.HOST, port: config.PORT }), close };
  } catch (error) {
    await app.close();
    throw error;
  }
}
