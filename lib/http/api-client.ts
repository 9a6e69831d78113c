import type { z } from 'zod';

import { ApiError, apiErrorBodySchema } from '@/domain/api-error';
import type { HttpRequest, HttpResponse, ServiceCapabilities } from '@/lib/capabilities';

export const DEFAULT_TIMEOUT_MS = 30_000;
/** A request that fails sooner than this never reached the network. A later failure is a cut connection. */
const UNREACHABLE_WITHIN_MS = 2000;
const MIN_COMPRESSED_LENGTH = 400;

export type ApiRequest<Response> = {
  method: HttpRequest['method'];
  path: string;
  query?: Record<string, string | number>;
  body?: unknown;
  responseSchema: z.ZodType<Response>;
  bearerToken?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
};

export type ApiConnection = Pick<ServiceCapabilities, 'http' | 'timers' | 'clock'> & { serverUrl: string };

/** No answer from the API arrived. `foreign_response` is a reply of something else, such as a captive portal. */
export class TransportError extends Error {
  constructor(
    readonly kind: 'unreachable' | 'timeout' | 'foreign_response',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'TransportError';
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function buildHttpRequest(serverUrl: string, request: ApiRequest<unknown>, signal: AbortSignal): HttpRequest {
  const queryEntries = Object.entries(request.query ?? {}).map(([name, value]) => [name, String(value)]);
  const search = queryEntries.length > 0 ? `?${new URLSearchParams(queryEntries).toString()}` : '';
  const body = request.body === undefined ? undefined : JSON.stringify(request.body);
  return {
    method: request.method,
    url: serverUrl + request.path + search,
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(request.bearerToken && { authorization: `Bearer ${request.bearerToken}` }),
    },
    body,
    shouldCompressBody: body !== undefined && body.length >= MIN_COMPRESSED_LENGTH,
    signal,
  };
}

async function sendWithTimeout(
  connection: ApiConnection,
  request: ApiRequest<unknown>,
): Promise<HttpResponse> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const cancelTimeout = connection.timers.startTimer(abortRequest, request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  if (request.signal?.aborted) abortRequest();
  request.signal?.addEventListener('abort', abortRequest);
  const startedAtMs = connection.clock.getTimeMs();
  try {
    return await connection.http.sendRequest(
      buildHttpRequest(connection.serverUrl, request, controller.signal),
    );
  } catch (cause) {
    const elapsedMs = connection.clock.getTimeMs() - startedAtMs;
    const kind = controller.signal.aborted || elapsedMs > UNREACHABLE_WITHIN_MS ? 'timeout' : 'unreachable';
    throw new TransportError(kind, `${request.method} ${request.path} failed after ${elapsedMs} ms`, {
      cause,
    });
  } finally {
    cancelTimeout();
    request.signal?.removeEventListener('abort', abortRequest);
  }
}

/** Rejects with `ApiError` if the API answered with an error, and with `TransportError` if it did not answer. */
export async function callApi<Response>(
  connection: ApiConnection,
  request: ApiRequest<Response>,
): Promise<Response> {
  const response = await sendWithTimeout(connection, request);
  const json = parseJson(response.body);
  if (response.status === 200) {
    const result = request.responseSchema.safeParse(json);
    if (result.success) return result.data;
  } else {
    const result = apiErrorBodySchema.safeParse(json);
    if (result.success) throw new ApiError(result.data.code, result.data.message);
  }
  throw new TransportError(
    'foreign_response',
    `${request.path} returned status ${response.status} with an unknown body`,
  );
}
