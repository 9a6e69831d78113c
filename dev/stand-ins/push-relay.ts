import { EventEmitter, once } from 'node:events';

import cors from '@fastify/cors';
import Fastify from 'fastify';

import type { AlertPush } from '@/domain/records/stock-alert';
import type { PushSender } from '@/server/alerts/push-sender';

const HOLD_MS = 25_000;
const MAX_QUEUED_PUSH_COUNT = 50;

export type PushRelay = { url: string; sender: PushSender; close: () => Promise<void> };

/** Stands in for a push service: it queues each token's messages until that token's gateway fetches them. */
export async function startPushRelay(host = '127.0.0.1'): Promise<PushRelay> {
  const queues = new Map<string, AlertPush[]>();
  const arrivals = new EventEmitter();
  const app = Fastify({ forceCloseConnections: true });
  await app.register(cors);
  app.get<{ Params: { token: string } }>('/:token', async ({ params: { token } }) => {
    if (!queues.has(token))
      await once(arrivals, token, { signal: AbortSignal.timeout(HOLD_MS) }).catch(() => undefined);
    const pushes = queues.get(token) ?? [];
    queues.delete(token);
    return pushes;
  });

  const sender: PushSender = {
    async sendPush(tokens, push) {
      for (const token of tokens) {
        queues.set(token, [...(queues.get(token) ?? []), push].slice(-MAX_QUEUED_PUSH_COUNT));
        arrivals.emit(token);
      }
    },
  };
  return { url: await app.listen({ host, port: 0 }), sender, close: () => app.close() };
}
