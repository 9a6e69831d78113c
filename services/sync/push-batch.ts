import { and, eq, not, sql } from 'drizzle-orm';

import { indexById } from '@/domain/collections';
import { getChangeDefinition, type Change } from '@/domain/sync/change';
import { isAnyOf } from '@/lib/database/bulk-write';
import { outbox } from '@/lib/database/schema/sync';
import { hasSession } from '@/services/account/session';
import type { StoreContext } from '@/services/context';
import type { OutboxRow } from '@/services/sync/outbox';

/** A change counts once toward the batch's limit for each of these that it takes. */
const CHANGE_UNIT_BYTES = 2048;

export type PushBatch = {
  senderId: string;
  changes: Change[];
  /** The batch's share of the limit. */
  size: number;
  /** The changes that were passed over because they cannot be sent yet. */
  deferredIds: string[];
};

type Candidate = Pick<OutboxRow, 'id' | 'kind' | 'authorId' | 'isolatedFailureCount'> & {
  byteCount: number;
  prerequisiteId: string | null;
};

/** A change waits for earlier pending changes to its record, and for the creation of the records that it needs. */
const prerequisiteId = sql<string | null>`(
  SELECT earlier.id FROM outbox earlier INDEXED BY outbox_by_record
  WHERE earlier.recordId IN (outbox.recordId, outbox.referenceId) AND earlier.sequence < outbox.sequence
    AND iif(earlier.id = earlier.recordId,
      earlier.state != 'acknowledged',
      earlier.state = 'pending' AND earlier.recordId = outbox.recordId)
  ORDER BY earlier.sequence DESC LIMIT 1)`;

function listCandidates(context: StoreContext, limit: number, excludedIds: string[]): Promise<Candidate[]> {
  const { id, kind, authorId, isolatedFailureCount } = outbox;
  return context.database.orm
    .select({
      id,
      kind,
      authorId,
      isolatedFailureCount,
      prerequisiteId,
      byteCount: sql<number>`octet_length(data)`,
    })
    .from(outbox)
    .where(and(eq(outbox.state, 'pending'), not(isAnyOf(id, excludedIds))))
    .orderBy(isolatedFailureCount, outbox.isBulk, outbox.sequence)
    .limit(limit);
}

async function listSignedInAuthors(context: StoreContext, candidates: Candidate[]): Promise<Set<string>> {
  const authorIds = new Set(candidates.map((candidate) => candidate.authorId));
  for (const authorId of authorIds) {
    if (authorId !== context.userId && !(await hasSession(context, authorId))) authorIds.delete(authorId);
  }
  return authorIds;
}

async function readChanges(context: StoreContext, changeIds: string[]): Promise<Change[]> {
  const { id, kind, authorId, at, data } = outbox;
  const changes = indexById(
    await context.database.orm
      .select({ id, kind, authorId, at, data })
      .from(outbox)
      .where(isAnyOf(id, changeIds)),
  );
  return changeIds.flatMap((changeId) => changes.get(changeId) ?? []);
}

/** The next changes that one session can send, in order. Null if no pending change is left. */
export async function selectPushBatch(
  context: StoreContext,
  limit: number,
  excludedIds: string[],
  refusedSenderIds: string[],
): Promise<PushBatch | null> {
  const candidates = await listCandidates(context, limit, excludedIds);
  if (candidates.length === 0) return null;

  const signedInAuthors = await listSignedInAuthors(context, candidates);
  const selectedIds = new Set<string>();
  const deferredIds: string[] = [];
  let senderId: string | null = null;
  let size = 0;
  for (const candidate of candidates) {
    if (size >= limit || candidate.isolatedFailureCount !== candidates[0]?.isolatedFailureCount) break;
    const isAuthorSignedIn =
      signedInAuthors.has(candidate.authorId) && !refusedSenderIds.includes(candidate.authorId);
    const hasSender = isAuthorSignedIn || getChangeDefinition(candidate.kind).isPayment;
    if (!hasSender || (candidate.prerequisiteId !== null && !selectedIds.has(candidate.prerequisiteId))) {
      deferredIds.push(candidate.id);
      continue;
    }
    const candidateSenderId = isAuthorSignedIn ? candidate.authorId : context.userId;
    senderId ??= candidateSenderId;
    if (candidateSenderId !== senderId) break;
    selectedIds.add(candidate.id);
    size += Math.ceil(candidate.byteCount / CHANGE_UNIT_BYTES);
  }
  return {
    senderId: senderId ?? context.userId,
    changes: await readChanges(context, [...selectedIds]),
    size,
    deferredIds,
  };
}
