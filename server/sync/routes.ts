import type { FastifyRequest } from 'fastify';

import { ApiError } from '@/domain/api-error';
import { LIMITS } from '@/domain/limits';
import {
  PROTOCOL_VERSION,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  syncQuerySchema,
} from '@/domain/sync/protocol';
import { authenticateRequest } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import type { App } from '@/server/http/app-type';
import { BEARER_SECURITY, getSession } from '@/server/http/session-hook';
import { pullOrWait } from '@/server/sync/held-pull';
import { pushChanges } from '@/server/sync/push';

function assertProtocolVersion(protocol: number): void {
  if (protocol !== PROTOCOL_VERSION) {
    throw new ApiError(
      'update_required',
      `protocol ${protocol} is not the server's version ${PROTOCOL_VERSION}`,
    );
  }
}

export function registerSyncRoutes(app: App, context: ServerContext): void {
  const config = {
    rateLimit: {
      max: context.config.SYNC_REQUESTS_PER_MINUTE,
      timeWindow: 60_000,
      keyGenerator: (request: FastifyRequest) => getSession(request).userId,
    },
  };
  // Headers meant for pages would double the data that a till uses.
  const sharedOptions = { config, helmet: false } as const;
  const heldPulls = new Set<AbortController>();
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
    heldPulls.forEach((controller) => controller.abort());
  });

  app.post(
    '/sync/push',
    {
      bodyLimit: LIMITS.pushBodyBytes,
      ...sharedOptions,
      schema: {
        querystring: syncQuerySchema,
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
        security: BEARER_SECURITY,
      },
    },
    async (request) => {
      assertProtocolVersion(request.query.protocol);

      return pushChanges(context, getSession(request), request.query, request.body);
    },
  );

  app.get(
    '/sync/pull',
    {
      ...sharedOptions,
      schema: {
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema },
        security: BEARER_SECURITY,
      },
    },
    async (request, reply) => {
      assertProtocolVersion(request.query.protocol);
      const controller = new AbortController();
      heldPulls.add(controller);
      reply.raw.on('close', () => controller.abort());
      // Either can have happened while the request was being authenticated.
      if (isClosing || reply.raw.destroyed) controller.abort();
      try {
        return await pullOrWait(
          context,
          getSession(request),
          () => authenticateRequest(context, request),
          request.query,
          controller.signal,
        );
      } finally {
        heldPulls.delete(controller);
        // A keep-alive connection that became idle after shutdown began would delay it until its timeout.
        if (controller.signal.aborted) reply.header('connection', 'close');
      }
    },
  );
}
