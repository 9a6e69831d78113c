import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { ApiError } from '@/domain/api-error';
import type { ServerConfig } from '@/server/config';
import type { App } from '@/server/http/app-type';
import { handleError } from '@/server/http/error-handler';

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

/** A Fastify instance with the plugins that every route shares, and no routes. */
export async function buildApp(config: ServerConfig): Promise<App> {
  const app = Fastify({
    logger: { level: config.LOG_LEVEL },
    trustProxy: config.TRUST_PROXY ?? false,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and URL');
  });
  await app.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip'], threshold: 300 });
  await app.register(rateLimit, { global: false });
  if (config.CORS_ORIGINS.length > 0) await app.register(cors, { origin: config.CORS_ORIGINS, maxAge: 7200 });
  return app;
}
