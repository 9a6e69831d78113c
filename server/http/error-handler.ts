import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '@/domain/api-error';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new ApiError('payload_too_large', error.message);
  if (status === 429) return new ApiError('rate_limited', error.message);
  if (status < 500) return new ApiError('invalid_request', error.message);
  return new ApiError('internal_error', 'The request failed; the server log has the cause');
}

export function logError(logger: FastifyBaseLogger, error: unknown): void {
  // A query error's own message lists the query's parameters, which hold shop data and hashes.
  logger.error(error instanceof DrizzleQueryError ? error.cause : error);
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message } = convertToApiError(error);
  if (status >= 500) logError(request.log, error);
  void reply.status(status).send({ code, message });
}
