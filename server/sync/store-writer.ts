import { eq, sql } from 'drizzle-orm';

import {
  deriveEffects,
  RECORD_DEFINITIONS,
  type RecordMap,
  type RecordType,
} from '@/domain/records/record-types';
import { serializeBalanceKey, type BalanceChange } from '@/domain/sync/balances';
import type { RecordKey } from '@/domain/sync/change-definition';
import { combineEffects } from '@/domain/sync/effects';
import { createRecordCache, type RecordCache } from '@/domain/sync/record-cache';
import { formatTimestamp, type Timestamp } from '@/domain/time';
import type { ServerContext } from '@/server/context';
import { runTransaction, type Transaction } from '@/server/database/connection';
import { definePreparedQuery } from '@/server/database/prepared-query';
import { storeCounters } from '@/server/database/schema/sync';
import { explainMissingAccess } from '@/server/stores/memberships';
import { applyEffects } from '@/server/sync/balances';
import { saveCheckpoint } from '@/server/sync/checkpoints';
import { selectRecordsByIds, upsertRecords } from '@/server/sync/record-tables';

type AfterCommitTask = (context: ServerContext) => Promise<void>;

/** The only way to write a store's records. It buffers them and writes each table with one statement. */
export type StoreWriter = Pick<RecordCache, 'preloadRecords' | 'findRecord'> & {
  transaction: Transaction;
  storeId: string;
  /** It holds the new checkpoint once the transaction has committed. */
  counter: Readonly<Counter>;
  issueVersion: () => number;
  /** The server's time, later than every timestamp issued before for this store. */
  issueTimestamp: () => Timestamp;
  /** Returns the record's new version. A record that has ledger entries must be saved only once. */
  saveRecord: <Type extends RecordType>(type: Type, record: RecordMap[Type]) => number;
  hasAnyRecord: (type: RecordType) => boolean;
  /** Writes the buffered records and their effects. Call it before querying `transaction` directly. */
  flushRecords: () => Promise<void>;
  /** The balances that flushed records have changed. */
  listChangedBalances: () => BalanceChange[];
  /** `task` runs once the transaction has committed. Its failure is logged and fails nothing. */
  runAfterCommit: (task: AfterCommitTask) => void;
};

type Counter = typeof storeCounters.$inferSelect;

const lockCounter = definePreparedQuery((queryable) =>
  queryable
    .select()
    .from(storeCounters)
    .where(eq(storeCounters.storeId, sql.placeholder('storeId')))
    .for('update'),
);

function createStoreWriter(
  context: ServerContext,
  transaction: Transaction,
  counter: Counter,
  afterCommitTasks: AfterCommitTask[],
): StoreWriter {
  const { storeId } = counter;
  const changedBalances = new Map<string, BalanceChange>();
  const cache = createRecordCache((type, ids) => selectRecordsByIds(transaction, storeId, type, ids));

  function issueVersion(): number {
    counter.version += 1;
    return counter.version;
  }

  return {
    transaction,
    storeId,
    counter,
    preloadRecords: cache.preloadRecords,
    findRecord: cache.findRecord,
    issueVersion,
    issueTimestamp() {
      counter.lastStampMs = Math.max(context.clock.getTimeMs(), counter.lastStampMs + 1);
      return formatTimestamp(counter.lastStampMs);
    },
    saveRecord(type, record) {
      const version = issueVersion();
      counter.typeVersions[type] = version;
      cache.putRecord(type, { ...record, version });
      return version;
    },
    hasAnyRecord: (type) => counter.typeVersions[type] !== undefined,
    async flushRecords() {
      const recordsByType = [...cache.takeModifiedRecords()];
      for (const [type, records] of recordsByType) await upsertRecords(transaction, type, records);
      const sources = recordsByType.filter(([type]) => !RECORD_DEFINITIONS[type].isMirror);
      const effects = combineEffects(sources.map(([type, records]) => deriveEffects(type, records)));
      for (const balance of await applyEffects(transaction, storeId, effects, issueVersion)) {
        const key = serializeBalanceKey(balance);
        const peakAmount = Math.max(balance.peakAmount, changedBalances.get(key)?.peakAmount ?? -Infinity);
        changedBalances.set(key, { ...balance, peakAmount });
      }
    },
    listChangedBalances: () => [...changedBalances.values()],
    runAfterCommit: (task) => void afterCommitTasks.push(task),
  };
}

export async function loadRecord<Type extends RecordType>(
  writer: StoreWriter,
  key: RecordKey<Type>,
): Promise<RecordMap[Type] | null> {
  await writer.preloadRecords([key]);
  return writer.findRecord(key);
}

/** Runs `write` in a transaction that holds the store's counter lock, then wakes the store's held pulls. */
export async function writeToStore<Result>(
  context: ServerContext,
  storeId: string,
  write: (writer: StoreWriter) => Promise<Result>,
): Promise<Result> {
  const afterCommitTasks: AfterCommitTask[] = [];

  async function writeInTransaction(
    transaction: Transaction,
  ): Promise<{ result: Result; hasChanged: boolean }> {
    const [counter] = await lockCounter(transaction, { storeId });
    if (!counter) throw await explainMissingAccess(transaction, storeId);

    const initialVersion = counter.version;
    const writer = createStoreWriter(context, transaction, counter, afterCommitTasks);
    const result = await write(writer);
    await writer.flushRecords();
    const hasChanged = counter.version > initialVersion;
    if (hasChanged) await saveCheckpoint(transaction, counter);
    return { result, hasChanged };
  }

  // A store's writes wait here rather than on its row lock, where each would hold a connection of the pool.
  const outcome = await context.queues.acquire(`write ${storeId}`, () =>
    runTransaction(context.database, writeInTransaction),
  );
  if (outcome.hasChanged) context.storeEvents.publishChange(storeId);
  for (const task of afterCommitTasks) task(context).catch(context.logError);
  return outcome.result;
}
