import { ApiError, hasApiErrorCode } from '@/domain/api-error';
import { LIMITS } from '@/domain/limits';
import type { Unsubscribe } from '@/lib/capabilities';
import { createEmitter } from '@/lib/emitter';
import { TransportError } from '@/lib/http/api-client';
import { hasSession } from '@/services/account/session';
import { pushAndSignOut } from '@/services/account/sign-out';
import type { StoreContext } from '@/services/context';
import { eraseStore } from '@/services/device';
import type { SignInNotice } from '@/services/device-settings';
import { createPullLimit, pullPages } from '@/services/sync/pull';
import { createPushLimit, pushOutbox } from '@/services/sync/push';

const SYNC_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 4000;

export type SyncProblem = 'offline' | 'server_unavailable' | 'update_required' | 'storage_failed';

export type SyncStatus = { isSyncing: boolean; problem: SyncProblem | null };

export type SyncLoop = {
  getStatus: () => SyncStatus;
  addStatusListener: (listener: () => void) => Unsubscribe;
  /** Wakes the loop and resolves with the outcome once it has pushed and caught up, or failed. */
  syncNow: () => Promise<SyncProblem | null>;
  stop: () => Promise<void>;
};

function classifyProblem(error: unknown): SyncProblem {
  if (error instanceof TransportError)
    return error.kind === 'foreign_response' ? 'server_unavailable' : 'offline';
  if (error instanceof ApiError)
    return error.code === 'update_required' ? 'update_required' : 'server_unavailable';
  return 'storage_failed';
}

async function findSignOutNotice(context: StoreContext, error: unknown): Promise<SignInNotice | null> {
  if (hasApiErrorCode(error, 'store_deleted')) return 'store_deleted';
  if (hasApiErrorCode(error, 'member_deactivated', 'not_a_member')) return 'member_deactivated';
  const hasSessionEnded =
    hasApiErrorCode(error, 'unauthenticated') && !(await hasSession(context, context.userId));
  return hasSessionEnded ? 'session_ended' : null;
}

/**
 * Does all syncing of one store: pushes when woken, then pulls until caught up, then holds a pull open.
 * A push does not abort the held pull, because a new TLS connection costs more data than a sale does.
 */
export function startSyncLoop(context: StoreContext): SyncLoop {
  const pushLimit = createPushLimit();
  const pullLimit = createPullLimit();
  const statusEvents = createEmitter();
  let status: SyncStatus = { isSyncing: true, problem: null };
  let pushProblem: SyncProblem | null = null;
  let pullProblem: SyncProblem | null = null;
  let isPushDue = true;
  let isPullDue = true;
  let isCaughtUp = false;
  let isForeground = true;
  let isStopped = false;
  let signOutNotice: SignInNotice | null = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let activePull: { controller: AbortController; settled: Promise<void> } | null = null;
  let cancelTimer = (): void => {};
  let resumeLoop = (): void => {};

  function publishStatus(isSyncing: boolean): void {
    const problem = pullProblem ?? pushProblem;
    if (status.isSyncing === isSyncing && status.problem === problem) return;
    status = { isSyncing, problem };
    statusEvents.emit();
  }

  function wakeLoop(): void {
    isPushDue = true;
    isPullDue = true;
    resumeLoop();
  }

  /** Also replaces the active pull, whose connection may be dead. */
  function reconnect(): void {
    activePull?.controller.abort();
    isCaughtUp = false;
    publishStatus(true);
    wakeLoop();
  }

  function scheduleWake(): void {
    const hasProblem = pushProblem !== null || pullProblem !== null;
    cancelTimer();
    cancelTimer = context.timers.startTimer(wakeLoop, hasProblem ? retryDelayMs : SYNC_INTERVAL_MS);
    retryDelayMs = hasProblem ? Math.min(SYNC_INTERVAL_MS, retryDelayMs * 1.5) : FIRST_RETRY_DELAY_MS;
  }

  async function runPush(): Promise<void> {
    pushProblem = await pushOutbox(context, pushLimit).then(() => null, classifyProblem);
    scheduleWake();
    publishStatus(status.isSyncing);
  }

  async function runPull(signal: AbortSignal): Promise<void> {
    try {
      const waitSeconds = isCaughtUp && isForeground ? LIMITS.pullWaitSeconds : 0;
      // A status that says anything but "syncing" must not wait for the end of a long download.
      const maxPageCount = status.isSyncing && pullProblem === null ? Infinity : 1;
      const { hasMore } = await pullPages(context, pullLimit, { waitSeconds, maxPageCount, signal });
      pullProblem = null;
      isCaughtUp = !hasMore && !signal.aborted;
      isPullDue ||= !isCaughtUp || isForeground;
      publishStatus(!isCaughtUp);
    } catch (error) {
      if (signal.aborted) return;
      pullProblem = classifyProblem(error);
      isCaughtUp = false;
      signOutNotice = await findSignOutNotice(context, error);
      scheduleWake();
      if (signOutNotice === null) publishStatus(false);
    } finally {
      activePull = null;
      resumeLoop();
    }
  }

  async function runLoop(): Promise<void> {
    while (!isStopped && signOutNotice === null) {
      if (isPushDue) {
        isPushDue = false;
        await runPush();
      } else if (isPullDue && !activePull) {
        isPullDue = false;
        const controller = new AbortController();
        activePull = { controller, settled: runPull(controller.signal) };
      } else {
        await new Promise<void>((resolve) => (resumeLoop = resolve));
      }
    }
    subscriptions.forEach((unsubscribe) => unsubscribe());
    activePull?.controller.abort();
    await activePull?.settled;
    cancelTimer();
    if (signOutNotice === 'store_deleted') await eraseStore(context, context.storeId);
    else if (signOutNotice && !isStopped) await pushAndSignOut(context, signOutNotice);
    publishStatus(false);
  }

  const subscriptions = [
    context.outboxEvents.addListener(wakeLoop),
    context.connectivity.addListener(reconnect),
    context.lifecycle.addListener((state) => {
      isForeground = state === 'foreground';
      if (isForeground) reconnect();
    }),
  ];
  const loopEnded = runLoop();

  return {
    getStatus: () => status,
    addStatusListener: statusEvents.addListener,
    syncNow: () =>
      new Promise((resolve) => {
        reconnect();
        const removeListener = statusEvents.addListener(() => {
          if (status.isSyncing) return;
          removeListener();
          resolve(status.problem);
        });
      }),
    stop() {
      isStopped = true;
      resumeLoop();
      return loopEnded;
    },
  };
}
