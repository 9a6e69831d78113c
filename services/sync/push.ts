import { eq, sql } from 'drizzle-orm';

import { hasApiErrorCode } from '@/domain/api-error';
import { LIMITS } from '@/domain/limits';
import { pushResponseSchema } from '@/domain/sync/protocol';
import { outbox } from '@/lib/database/schema/sync';
import type { StoreContext } from '@/services/context';
import { createAdaptiveLimit, isContentFailure, type AdaptiveLimit } from '@/services/sync/adaptive-limit';
import { recordAcknowledgements, recordRefusals } from '@/services/sync/outcomes';
import { selectPushBatch, type PushBatch } from '@/services/sync/push-batch';
import { callSyncRoute } from '@/services/sync/sync-api';

/** Enough to narrow a full batch down to the one change that the server cannot process. */
const MAX_CONSECUTIVE_FAILURES = 6;

export function createPushLimit(): AdaptiveLimit {
  return createAdaptiveLimit(1, LIMITS.pushChangeCount);
}

/** Returns the ids of the changes that the server did not acknowledge. */
async function sendBatch(context: StoreContext, batch: PushBatch): Promise<string[]> {
  const reply = await callSyncRoute(context, batch.senderId, {
    method: 'POST',
    path: '/sync/push',
    body: { changes: batch.changes },
    responseSchema: pushResponseSchema,
  });
  return reply.commit(async (transaction, { outcomes, serverTime }) => {
    const acknowledgements = outcomes.filter((outcome) => 'version' in outcome);
    const refusals = outcomes.filter((outcome) => 'reason' in outcome);
    await recordAcknowledgements(transaction, acknowledgements, serverTime);
    await recordRefusals(transaction, refusals);
    const acknowledgedIds = new Set(acknowledgements.map((acknowledgement) => acknowledgement.id));
    return batch.changes.map((change) => change.id).filter((id) => !acknowledgedIds.has(id));
  });
}

async function recordIsolatedFailure(context: StoreContext, changeId: string): Promise<void> {
  await context.database.orm
    .update(outbox)
    .set({ isolatedFailureCount: sql`${outbox.isolatedFailureCount} + 1` })
    .where(eq(outbox.id, changeId));
}

/** Sends each pending change at most once. Rejects with the last failure if any request failed for good. */
export async function pushOutbox(context: StoreContext, limit: AdaptiveLimit): Promise<void> {
  const attemptedIds: string[] = [];
  const refusedSenderIds: string[] = [];
  let deferredIds: string[] = [];
  let failureCount = 0;
  let isolatedFailure: { error: unknown } | null = null;

  for (;;) {
    const batch = await selectPushBatch(
      context,
      limit.getValue(),
      [...attemptedIds, ...deferredIds],
      refusedSenderIds,
    );
    if (!batch) break;
    deferredIds.push(...batch.deferredIds);
    const [firstChange] = batch.changes;
    if (!firstChange) continue;

    try {
      attemptedIds.push(...(await sendBatch(context, batch)));
      limit.recordSuccess();
      failureCount = 0;
      // The batch may have held the prerequisite of a deferred change.
      deferredIds = [];
    } catch (error) {
      // On a shared phone, another member's dead session must not hold up the outbox.
      if (
        batch.senderId !== context.userId &&
        hasApiErrorCode(error, 'unauthenticated', 'member_deactivated', 'not_a_member')
      ) {
        refusedSenderIds.push(batch.senderId);
        continue;
      }
      if (!isContentFailure(error)) throw error;
      limit.recordFailure(batch.size);
      if (batch.changes.length === 1) {
        await recordIsolatedFailure(context, firstChange.id);
        attemptedIds.push(firstChange.id);
        isolatedFailure = { error };
      }
      // Only the API's own 500 is retried at once. A timeout or an outage waits for the next round.
      failureCount += 1;
      if (!hasApiErrorCode(error, 'internal_error') || failureCount >= MAX_CONSECUTIVE_FAILURES) throw error;
    }
  }
  if (isolatedFailure) throw isolatedFailure.error;
}
