import type { FastifyRequest } from 'fastify';

import { authenticateRequest, type Session } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import type { App } from '@/server/http/app-type';

/** In a route's schema, it makes the route require a session and says so in the OpenAPI description. */
export const BEARER_SECURITY = [{ session: [] }];

/** Authenticates before the body is read, so that a request without a session costs no parsing. */
export function addSessionHook(app: App, context: ServerContext): void {
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.schema?.security)
      request.setDecorator('session', await authenticateRequest(context, request));
  });
}

export function getSession(request: FastifyRequest): Session {
  return request.getDecorator<Session>('session');
}
