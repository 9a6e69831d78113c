import { and, eq } from 'drizzle-orm';

import { LIMITS } from '@/domain/limits';
import { DEFAULT_PAGE_SIZE, pullResponseSchema, type PullResponse } from '@/domain/sync/protocol';
import { outbox } from '@/lib/database/schema/sync';
import { DEFAULT_TIMEOUT_MS } from '@/lib/http/api-client';
import type { StoreContext } from '@/services/context';
import { createAdaptiveLimit, isContentFailure, type AdaptiveLimit } from '@/services/sync/adaptive-limit';
import { applyPage, type PagePosition } from '@/services/sync/apply-page';
import { getPullState } from '@/services/sync/device-state';
import { dropUnreadableGroups } from '@/services/sync/readable-groups';
import { finishRecovery } from '@/services/sync/restore-recovery';
import { callSyncRoute, type SyncReply } from '@/services/sync/sync-api';
import { reportTillSynced } from '@/services/sync/till-report';

const MIN_PAGE_SIZE = 10;
/** A tap waits while a page is being written, so a slow phone gets smaller pages, and a busy till the smallest. */
const WRITE_BUDGETS_MS = { idle: 600, selling: 60 };
/** A till is busy for this long after its cart has changed. */
const SELLING_WINDOW_MS = 20_000;
/** Below this size a page's fixed cost dominates, so only a failing link makes it smaller. */
const MIN_EFFICIENT_PAGE_SIZE = 100;

export type PullOptions = { waitSeconds?: number; maxPageCount?: number; signal?: AbortSignal };

/** `checkpoint` is set while the page before it is not stored yet. */
type Position = PagePosition & { checkpoint?: string };

type FetchedPage = SyncReply<PullResponse> & { position: Position; size: number };

export function createPullLimit(): AdaptiveLimit {
  return createAdaptiveLimit(MIN_PAGE_SIZE, LIMITS.pullRecordCount, DEFAULT_PAGE_SIZE);
}

async function storePage(context: StoreContext, limit: AdaptiveLimit, page: FetchedPage): Promise<boolean> {
  const { clock, database, tillActivity } = context;
  if (page.response.hasMore) await database.waitUntilIdle();
  const startMs = clock.getTimeMs();
  const wasApplied = await page.commit((transaction, response) =>
    applyPage(transaction, page.position, response),
  );
  const writeMs = Math.max(1, clock.getTimeMs() - startMs);
  const isSelling = Math.abs(startMs - tillActivity.lastEditMs) < SELLING_WINDOW_MS;
  const budgetMs = isSelling ? WRITE_BUDGETS_MS.selling : WRITE_BUDGETS_MS.idle;
  limit.recordSuccess(Math.max(MIN_EFFICIENT_PAGE_SIZE, (page.size * budgetMs) / writeMs));
  return wasApplied;
}

/** Pulls until caught up. Each page is stored with its cursor in one transaction, while the next one downloads. */
export async function pullPages(
  context: StoreContext,
  limit: AdaptiveLimit,
  { waitSeconds = 0, maxPageCount = Infinity, signal }: PullOptions = {},
): Promise<{ hasMore: boolean }> {
  const state = await getPullState(context.database);
  const isPendingSale = and(eq(outbox.state, 'pending'), eq(outbox.recordType, 'sale'));
  const canFinishRecovery =
    state.isRecovering && (await context.database.orm.$count(outbox, isPendingSale)) === 0;

  async function fetchPage(position: Position, wait = 0): Promise<FetchedPage> {
    const size = limit.getValue();
    const request = {
      method: 'GET' as const,
      path: '/sync/pull',
      query: {
        since: position.cursor,
        limit: size,
        wait,
        ...(state.isRecovering && { echo: 'true' }),
        ...(position.droppedGroups.length > 0 && { dropped: position.droppedGroups.join() }),
      },
      responseSchema: pullResponseSchema,
      timeoutMs: DEFAULT_TIMEOUT_MS + wait * 1000,
      signal,
    };
    try {
      return {
        ...(await callSyncRoute(context, context.userId, request, position.checkpoint)),
        position,
        size,
      };
    } catch (error) {
      if (isContentFailure(error) && !signal?.aborted) limit.recordFailure(size);
      throw error;
    }
  }

  let page = await fetchPage(state, canFinishRecovery ? 0 : waitSeconds);
  for (let pageCount = 1; page.response.hasMore && pageCount < maxPageCount; pageCount += 1) {
    const { cursor, checkpoint } = page.response;
    const nextPage = fetchPage({ cursor, checkpoint, droppedGroups: [] });
    const wasStored = storePage(context, limit, page);
    await Promise.allSettled([nextPage, wasStored]);
    if (!(await wasStored)) return { hasMore: true };
    page = await nextPage;
  }
  await storePage(context, limit, page);
  if (page.response.hasMore) return { hasMore: true };

  if (canFinishRecovery) await finishRecovery(context);
  await dropUnreadableGroups(context);
  await reportTillSynced(context);
  return { hasMore: false };
}
