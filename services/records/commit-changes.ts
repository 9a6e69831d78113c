import { sumFlows } from '@/domain/records/cash-up';
import type { ChangeData, ChangeKind } from '@/domain/records/change-kinds';
import { deriveEffects } from '@/domain/records/record-types';
import {
  applyChange,
  assertMayWrite,
  getRecordKey,
  listInputKeys,
  parseChange,
  getChangeDefinition,
} from '@/domain/sync/change';
import { advanceClock, type ClockState } from '@/domain/sync/device-clock';
import { listLedgerEntries } from '@/domain/sync/effects';
import { createRecordCache } from '@/domain/sync/record-cache';
import { canReadGroup } from '@/domain/sync/record-groups';
import { formatTimestamp } from '@/domain/time';
import { insertMissingRows } from '@/lib/database/bulk-write';
import { selectRecords } from '@/lib/database/record-tables';
import { baseRecords, outbox } from '@/lib/database/schema/sync';
import { generateId } from '@/lib/random';
import { updateLocalAlerts } from '@/services/alerts/local-alerts';
import { runInTransaction, type StoreContext } from '@/services/context';
import { addPendingEntries, type PendingEntry } from '@/services/records/balances';
import { storeRecords } from '@/services/records/store-records';
import { getWorkspace, type Workspace } from '@/services/store/workspace';
import { getDeviceState, updateDeviceState } from '@/services/sync/device-state';
import { buildOutboxRow, type OutboxRow } from '@/services/sync/outbox';

const MAX_INTERACTIVE_CHANGE_COUNT = 20;

export type ChangeDraft = {
  [Kind in ChangeKind]: { kind: Kind; id?: string; data: ChangeData<Kind> };
}[ChangeKind];

function isEmptyEdit({ data }: ChangeDraft): boolean {
  return 'fields' in data && Object.keys(data.fields).length === 0;
}

async function writeChanges(
  context: StoreContext,
  drafts: ChangeDraft[],
  workspace?: Workspace,
): Promise<void> {
  const { database, userId } = context;
  const { store, role } = workspace ?? (await getWorkspace(context));
  const state = await getDeviceState(database);
  let clock: ClockState = state;

  const changes = drafts.map((draft) => {
    assertMayWrite(role, draft.kind);
    clock = advanceClock(clock, context.clock.getTimeMs());
    const id = draft.id ?? generateId(context);
    return parseChange({ ...draft, id, authorId: userId, at: formatTimestamp(clock.lastStampMs) });
  });
  const cache = createRecordCache((type, ids) => selectRecords(database, type, ids));
  await cache.preloadRecords(changes.flatMap(listInputKeys));

  const outboxRows: OutboxRow[] = [];
  const baseRows: (typeof baseRecords.$inferInsert)[] = [];
  const entries: PendingEntry[] = [];
  let { shift } = state;
  for (const change of changes) {
    const key = getRecordKey(change);
    const previous = cache.findRecord(key);
    if (previous && getChangeDefinition(change.kind).operation === 'create') continue;
    if (previous) {
      baseRows.push({ ...key, record: previous });
      if (change.at <= previous.updatedAt) change.at = formatTimestamp(Date.parse(previous.updatedAt) + 1);
    }

    const deviceId = state.deviceId ?? '';
    const { record, activityEntry } = applyChange(change, { store, deviceId, findRecord: cache.findRecord });
    cache.putRecord(key.type, record);
    if (activityEntry && canReadGroup(role.permissions, 'team')) cache.putRecord('activity', activityEntry);

    const sequence = state.lastSequence + outboxRows.length + 1;
    outboxRows.push(buildOutboxRow(change, sequence, drafts.length > MAX_INTERACTIVE_CHANGE_COUNT));
    const effects = deriveEffects(key.type, [record]);
    for (const entry of listLedgerEntries(effects)) entries.push({ ...entry, sequence });
    shift &&= { ...shift, flows: sumFlows([...shift.flows, ...effects.moneyFlows]) };
  }

  for (const [type, records] of cache.takeModifiedRecords()) {
    const replacedIds = baseRows.flatMap((row) => (row.type === type ? row.id : []));
    await storeRecords(database, type, records, replacedIds);
  }
  await updateLocalAlerts(
    database,
    store,
    await addPendingEntries(database, entries),
    formatTimestamp(clock.lastStampMs),
  );
  await insertMissingRows(database, baseRecords, baseRows);
  await insertMissingRows(database, outbox, outboxRows);
  await updateDeviceState(database, {
    ...clock,
    shift,
    lastSequence: state.lastSequence + outboxRows.length,
  });
}

/**
 * The one write path: stores the changes' records, effects and outbox rows in one transaction.
 * Creating a record that exists does nothing. Throws `RefusalError` for what the server would refuse.
 * `workspace` spares reading it again, if the caller has read it in the same transaction.
 */
export async function commitChanges(
  context: StoreContext,
  drafts: ChangeDraft[],
  workspace?: Workspace,
): Promise<void> {
  const effectiveDrafts = drafts.filter((draft) => !isEmptyEdit(draft));
  if (effectiveDrafts.length === 0) return;
  await runInTransaction(context, (transaction) => writeChanges(transaction, effectiveDrafts, workspace));
  context.outboxEvents.emit();
}
