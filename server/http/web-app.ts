import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { ApiError } from '@/domain/api-error';

/** Serves the exported web app. Its security headers stay in this scope, so that sync replies stay small. */
export async function serveWebApp(scope: FastifyInstance, options: { webDirectory: string }): Promise<void> {
  await scope.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await scope.register(staticFiles, { root: options.webDirectory, wildcard: false, preCompressed: true });

  scope.get('/*', { schema: { hide: true } }, (request, reply) => {
    const isNavigation = request.headers.accept?.includes('text/html');
    if (!isNavigation) throw new ApiError('not_found', 'No route or file matches the URL');
    return reply.sendFile('index.html');
  });
}
