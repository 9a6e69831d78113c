import { setTimeout as delay } from 'node:timers/promises';

import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { z } from 'zod';

import { indexById } from '@/domain/collections';
import { LIMITS } from '@/domain/limits';
import { pushRequestSchema, pushResponseSchema, type Refusal } from '@/domain/sync/protocol';

export const faultSchema = z.object({
  mode: z.enum(['none', 'delay', 'unavailable', 'crash', 'refuse', 'lose_reply', 'captive_portal']),
  /** The fault applies to requests whose URL starts with this. */
  path: z.string().default('/sync/'),
  /** `crash` and `refuse` apply to these changes, or to all if it is absent. */
  changeIds: z.array(z.string()).optional(),
  delayMs: z.number().default(5000),
});

export type Fault = z.infer<typeof faultSchema>;

export type FaultProxy = {
  url: string;
  getFault: () => Fault;
  setFault: (fault: z.input<typeof faultSchema>) => void;
  close: () => Promise<void>;
};

type Answer = { status: number; body: unknown };

/** A front to the real server that can be set to delay, fail or refuse. */
export async function startFaultProxy(
  serverUrl: string,
  address = { host: '127.0.0.1', port: 0 },
): Promise<FaultProxy> {
  let fault = faultSchema.parse({ mode: 'none' });

  async function forwardRequest(
    request: FastifyRequest,
    reply: FastifyReply,
    body = request.body,
  ): Promise<Answer> {
    const controller = new AbortController();
    reply.raw.on('close', () => controller.abort());
    const response = await fetch(serverUrl + request.url, {
      method: request.method,
      headers: {
        authorization: request.headers.authorization ?? '',
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    return { status: response.status, body: await response.json() };
  }

  function splitChanges(request: FastifyRequest): Record<'all' | 'affected' | 'passing', { id: string }[]> {
    const all = pushRequestSchema.safeParse(request.body).data?.changes ?? [];
    const affected = all.filter((change) => fault.changeIds?.includes(change.id) ?? true);
    return { all, affected, passing: all.filter((change) => !affected.includes(change)) };
  }

  async function refuseChanges(request: FastifyRequest, reply: FastifyReply): Promise<Answer> {
    const { all, affected, passing } = splitChanges(request);
    if (affected.length === 0) return forwardRequest(request, reply);
    const answer = await forwardRequest(request, reply, { changes: passing });
    if (answer.status !== 200) return answer;

    const response = pushResponseSchema.parse(answer.body);
    const outcomesById = indexById(response.outcomes);
    const refusal: Omit<Refusal, 'id'> = {
      status: 422,
      reason: 'invalid_change',
      message: 'Refused by the fault proxy',
    };
    const outcomes = all.map(({ id }) => outcomesById.get(id) ?? { id, ...refusal });
    return { status: 200, body: { ...response, outcomes } };
  }

  async function answerRequest(request: FastifyRequest, reply: FastifyReply): Promise<Answer> {
    const mode = request.url.startsWith(fault.path) ? fault.mode : 'none';
    if (mode === 'unavailable') return { status: 503, body: 'Service Unavailable' };
    if (mode === 'captive_portal') return { status: 200, body: '<html><body>Wi-Fi sign-in</body></html>' };
    if (mode === 'refuse') return refuseChanges(request, reply);
    if (mode === 'crash' && splitChanges(request).affected.length > 0) {
      return { status: 500, body: { code: 'internal_error', message: 'Failed by the fault proxy' } };
    }
    if (mode === 'delay') await delay(fault.delayMs);
    const answer = await forwardRequest(request, reply);
    if (mode === 'lose_reply') request.socket.destroy();
    return answer;
  }

  const app = Fastify({ bodyLimit: LIMITS.pushBodyBytes, forceCloseConnections: true });
  await app.register(compress, { encodings: ['gzip'] });
  await app.register(cors, { maxAge: 7200 });
  app.route({
    method: ['GET', 'POST'],
    url: '/*',
    async handler(request, reply) {
      const answer = await answerRequest(request, reply);
      return reply.status(answer.status).header('cache-control', 'no-store').send(answer.body);
    },
  });

  return {
    url: await app.listen(address),
    getFault: () => fault,
    setFault(input) {
      fault = faultSchema.parse(input);
    },
    close: () => app.close(),
  };
}
