import { indexById } from '@/domain/collections';
import type { RecordType } from '@/domain/records/record-types';
import type { PaidRecord } from '@/domain/records/set-aside';
import {
  applyChange,
  assertMayWrite,
  getChangeDefinition,
  getRecordKey,
  listInputKeys,
  parseChange,
  type Change,
} from '@/domain/sync/change';
import { requireRecord } from '@/domain/sync/change-definition';
import { createClamp } from '@/domain/sync/clamp';
import {
  APPLIED_STATUS,
  SET_ASIDE_STATUS,
  type Acknowledgement,
  type PushRequest,
  type PushResponse,
  type Refusal,
  type SyncQuery,
} from '@/domain/sync/protocol';
import { createBaseRecord } from '@/domain/sync/record';
import { REFUSAL_STATUSES, RefusalError } from '@/domain/sync/refusal';
import { formatTimestamp, type Timestamp } from '@/domain/time';
import type { Session } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import { defineRowWriter } from '@/server/database/bulk-write';
import { definePreparedQuery, matchStoreRows } from '@/server/database/prepared-query';
import { appliedChanges } from '@/server/database/schema/sync';
import { getDeviceAccess, type DeviceAccess } from '@/server/stores/memberships';
import { assertCheckpointsKnown, formatCheckpoint } from '@/server/sync/checkpoints';
import { createRuleSet, type RecordRules, type RuleSet } from '@/server/sync/record-rules';
import { writeToStore, type StoreWriter } from '@/server/sync/store-writer';

type Push = { writer: StoreWriter; sender: DeviceAccess; ruleSet: RuleSet; receivedAt: Timestamp };

export const acknowledgementFields = {
  id: appliedChanges.id,
  status: appliedChanges.status,
  version: appliedChanges.version,
};

const selectAcknowledgements = definePreparedQuery((queryable) =>
  queryable
    .select(acknowledgementFields)
    .from(appliedChanges)
    .where(matchStoreRows(appliedChanges, appliedChanges.id)),
);

const insertAppliedChanges = defineRowWriter(appliedChanges);

function convertToRefusal(id: string, error: unknown): Refusal {
  if (!(error instanceof RefusalError)) throw error;
  return { id, status: REFUSAL_STATUSES[error.reason], reason: error.reason, message: error.message };
}

function parseOrRefuse(value: { id: string }): Change | Refusal {
  try {
    return parseChange(value);
  } catch (error) {
    return convertToRefusal(value.id, error);
  }
}

function assertAuthorized(sender: DeviceAccess, change: Change): void {
  if (change.authorId !== sender.userId) {
    throw new RefusalError('author_mismatch', `authorId ${change.authorId} is not the session's user`);
  }
  if (!sender.active) throw new RefusalError('member_deactivated', `Member ${sender.userId} is deactivated`);
  assertMayWrite(sender, change.kind);
}

async function acceptChange(
  { writer, sender, ruleSet }: Push,
  change: Change,
  clampedChange: Change,
): Promise<Acknowledgement> {
  const { id } = change;
  const key = getRecordKey(change);
  const { operation, isPayment } = getChangeDefinition(change.kind);
  const previous = writer.findRecord(key);
  const rules: RecordRules<RecordType> | undefined = ruleSet[key.type];
  const store = requireRecord(writer, { type: 'store', id: writer.storeId });
  const changeContext = { store, deviceId: sender.deviceId, findRecord: writer.findRecord };
  try {
    assertAuthorized(sender, change);
    const { record, activityEntry } = applyChange(clampedChange, changeContext);
    const input = { change, record, previous, store };
    const isDuplicate = previous !== null && operation === 'create';
    if (isDuplicate) rules?.handleDuplicate?.(input);
    const version = isDuplicate
      ? writer.issueVersion()
      : writer.saveRecord(key.type, (await rules?.resolveRecord?.(input)) ?? record);
    if (activityEntry) writer.saveRecord('activity', activityEntry);
    return { id, status: APPLIED_STATUS, version };
  } catch (error) {
    if (!(error instanceof RefusalError) || !isPayment) throw error;
    const record = applyChange(clampedChange, changeContext).record as PaidRecord;
    const base = createBaseRecord(record.id, writer.storeId, sender.userId, writer.issueTimestamp());
    const version = writer.saveRecord('setAside', {
      ...base,
      record,
      reason: error.reason,
      decision: null,
      fieldStamps: {},
    });
    return { id, status: SET_ASIDE_STATUS, version };
  }
}

async function applyBatch(push: Push, request: PushRequest): Promise<PushResponse['outcomes']> {
  const { writer, sender, ruleSet } = push;
  const { storeId, transaction } = writer;
  const changeIds = request.changes.map((change) => change.id);
  const outcomes = indexById<Acknowledgement | Refusal>(
    await selectAcknowledgements(transaction, { storeId, ids: changeIds }),
  );

  const newChanges: Change[] = [];
  for (const value of indexById(request.changes).values()) {
    if (outcomes.has(value.id)) continue;
    const parsed = parseOrRefuse(value);
    if ('reason' in parsed) outcomes.set(value.id, parsed);
    else newChanges.push(parsed);
  }
  await writer.preloadRecords([{ type: 'store', id: storeId }, ...newChanges.flatMap(listInputKeys)]);

  const appliedRows: (typeof appliedChanges.$inferInsert)[] = [];
  const clampChange = createClamp(newChanges, push.receivedAt, writer.issueTimestamp);
  for (const change of newChanges) {
    const outcome = await acceptChange(push, change, clampChange(change)).catch((error: unknown) =>
      convertToRefusal(change.id, error),
    );
    outcomes.set(change.id, outcome);
    if ('version' in outcome) appliedRows.push({ storeId, deviceId: sender.deviceId, ...outcome });
  }
  await insertAppliedChanges(transaction, appliedRows);
  await writer.flushRecords();
  for (const rules of Object.values(ruleSet)) await rules.finishPush?.();

  return changeIds.flatMap((id) => outcomes.get(id) ?? []);
}

export async function pushChanges(
  context: ServerContext,
  session: Session,
  query: SyncQuery,
  request: PushRequest,
): Promise<PushResponse> {
  const { outcomes, counter } = await writeToStore(context, query.storeId, async (writer) => {
    // Read under the store's lock, so that a concurrent change of role applies wholly before or after.
    const sender = await getDeviceAccess(writer.transaction, session, query);
    await assertCheckpointsKnown(writer.transaction, writer.counter, query.seen);
    const receivedAt = formatTimestamp(context.clock.getTimeMs());
    const push = { writer, sender, ruleSet: createRuleSet(writer, sender), receivedAt };
    return { outcomes: await applyBatch(push, request), counter: writer.counter };
  });
  return {
    outcomes,
    checkpoint: formatCheckpoint(counter),
    serverTime: formatTimestamp(context.clock.getTimeMs()),
  };
}
