import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { ApiError } from '@/domain/api-error';
import { PROTOCOL_VERSION } from '@/domain/sync/protocol';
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
  // Response schemas only describe the API. The handlers' types are what keeps replies in line with them.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and URL');
  });
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip'], threshold: 300 });
  await app.register(rateLimit, { global: false });
  if (config.CORS_ORIGINS.length > 0) await app.register(cors, { origin: config.CORS_ORIGINS, maxAge: 7200 });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bitiki', version: String(PROTOCOL_VERSION) },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  return app;
}
