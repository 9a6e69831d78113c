import type { PullQuery, PullResponse } from '@/domain/sync/protocol';
import type { Session } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import { pullPage } from '@/server/sync/pull';

/**
 * Returns a page at once if the store changed after `query.since`. Otherwise waits for a change, for
 * `query.wait` seconds or for `signal`, whichever comes first.
 */
export async function pullOrWait(
  context: ServerContext,
  session: Session,
  reauthenticate: () => Promise<Session>,
  query: PullQuery,
  signal: AbortSignal,
): Promise<PullResponse> {
  let endWait = (): void => {};
  const waitEnded = new Promise<void>((resolve) => (endWait = resolve));
  // The listener is added before the first read, so that a change between the two is not missed.
  const removeListener = context.storeEvents.addListener(query.storeId, endWait);
  const timer = setTimeout(endWait, query.wait * 1000);
  signal.addEventListener('abort', endWait);
  try {
    const page = await pullPage(context, session, query);
    if (query.wait === 0 || page.cursor !== query.since || signal.aborted) return page;
    await waitEnded;
    // The session may have been revoked during the wait.
    return signal.aborted ? page : await pullPage(context, await reauthenticate(), query);
  } finally {
    removeListener();
    clearTimeout(timer);
    signal.removeEventListener('abort', endWait);
  }
}
