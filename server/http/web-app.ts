import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { ApiError } from '@/domain/api-error';

/** Serves the exported web app. */
export async function serveWebApp(scope: FastifyInstance, options: { webDirectory: string }): Promise<void> {
  await scope.register(staticFiles, { root: options.webDirectory, wildcard: false, preCompressed: true });

  scope.get('/*', { schema: { hide: true } }, (request, reply) => {
    const isNavigation = request.headers.accept?.includes('text/html');
    if (!isNavigation) throw new ApiError('not_found', 'No route or file matches the URL');
    return reply.sendFile('index.html');
  });
}
