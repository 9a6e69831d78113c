import { ApiError } from '@/domain/api-error';
import { LIMITS } from '@/domain/limits';
import type { App } from '@/server/http/app-type';
import { getSession } from '@/server/http/session-hook';

const MAX_JSON_DEPTH = 12;
const MAX_OBJECT_KEY_COUNT = 64;
/** Held pulls count, and one account may be signed in on every till of a shop. */
const MAX_OPEN_REQUEST_COUNT = 60;

/** Validation reports every bad item of a list, so a huge one must be refused before it runs. */
function assertJsonWithinLimits(value: unknown, depth = 1): void {
  if (typeof value !== 'object' || value === null) return;
  const items: unknown[] = Array.isArray(value) ? value : Object.values(value);
  const maxItemCount = Array.isArray(value) ? LIMITS.saleLineCount : MAX_OBJECT_KEY_COUNT;
  if (depth > MAX_JSON_DEPTH)
    throw new ApiError('payload_too_large', `The body nests deeper than ${MAX_JSON_DEPTH}`);
  if (items.length > maxItemCount)
    throw new ApiError(
      'payload_too_large',
      `An array or object in the body has more than ${maxItemCount} items`,
    );
  for (const item of items) assertJsonWithinLimits(item, depth + 1);
}

/** Add it after the session hook. */
export function addRequestLimits(app: App): void {
  const openCountsByUser = new Map<string, number>();

  function addOpenRequests(userId: string, delta: number): number {
    const openCount = (openCountsByUser.get(userId) ?? 0) + delta;
    if (openCount === 0) openCountsByUser.delete(userId);
    else openCountsByUser.set(userId, openCount);
    return openCount;
  }

  app.addHook('onRequest', async (request, reply) => {
    if (!request.routeOptions.schema?.security || reply.raw.destroyed) return;
    const { userId } = getSession(request);
    reply.raw.once('close', () => addOpenRequests(userId, -1));
    if (addOpenRequests(userId, 1) > MAX_OPEN_REQUEST_COUNT)
      throw new ApiError('rate_limited', `The account has more than ${MAX_OPEN_REQUEST_COUNT} open requests`);
  });
  app.addHook('preValidation', async (request) => assertJsonWithinLimits(request.body));
}
