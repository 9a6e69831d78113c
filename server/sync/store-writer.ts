import { eq } from 'drizzle-orm';

import { ApiError } from '@/domain/api-error';
import { deriveEffects, type RecordMap, type RecordType } from '@/domain/records/record-types';
import { serializeBalanceKey, type Balance } from '@/domain/sync/balances';
import { combineEffects } from '@/domain/sync/effects';
import { createRecordCache, type RecordCache } from '@/domain/sync/record-cache';
import { formatTimestamp, type Timestamp } from '@/domain/time';
import type { ServerContext } from '@/server/context';
import { isAnyOf } from '@/server/database/bulk-write';
import type { Transaction } from '@/server/database/connection';
import { storeCounters } from '@/server/database/schema/sync';
import { applyEffects } from '@/server/sync/balances';
import { RECORD_TABLES, selectRecords, upsertRecords } from '@/server/sync/record-tables';

/** The only way to write a store's records. It buffers them and writes each table with one statement. */
export type StoreWriter = Pick<RecordCache, 'preloadRecords' | 'findRecord'> & {
  transaction: Transaction;
  storeId: string;
  issueVersion: () => number;
  /** The server's time, later than every timestamp issued before for this store. */
  issueTimestamp: () => Timestamp;
  /** Returns the record's new version. A record that has effects must be saved only once. */
  saveRecord: <Type extends RecordType>(type: Type, record: RecordMap[Type]) => number;
  hasAnyRecord: (type: RecordType) => boolean;
  /** Writes the buffered records and their effects. Call it before querying `transaction` directly. */
  flushRecords: () => Promise<void>;
  /** The balances that flushed records have changed. */
  listChangedBalances: () => Balance[];
};

type Counter = typeof storeCounters.$inferSelect;

function createStoreWriter(context: ServerContext, transaction: Transaction, counter: Counter): StoreWriter {
  const { storeId } = counter;
  const changedBalances = new Map<string, Balance>();
  const cache = createRecordCache((type, ids) =>
    selectRecords(transaction, storeId, type, isAnyOf(RECORD_TABLES[type].table.id, ids)),
  );

  function issueVersion(): number {
    counter.version += 1;
    return counter.version;
  }

  return {
    transaction,
    storeId,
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
      const effects = combineEffects(recordsByType.map(([type, records]) => deriveEffects(type, records)));
      for (const balance of await applyEffects(transaction, storeId, effects, issueVersion)) {
        changedBalances.set(serializeBalanceKey(balance), balance);
      }
    },
    listChangedBalances: () => [...changedBalances.values()],
  };
}

/** Runs `write` in a transaction that holds the store's counter lock, then wakes the store's held pulls. */
export async function writeToStore<Result>(
  context: ServerContext,
  storeId: string,
  write: (writer: StoreWriter) => Promise<Result>,
): Promise<Result> {
  const isStoreCounter = eq(storeCounters.storeId, storeId);
  const outcome = await context.database.transaction(async (transaction) => {
    const [counter] = await transaction.select().from(storeCounters).where(isStoreCounter).for('update');
    if (!counter) throw new ApiError('not_a_member', `The account is not a member of store ${storeId}`);

    const initialVersion = counter.version;
    const writer = createStoreWriter(context, transaction, counter);
    const result = await write(writer);
    await writer.flushRecords();
    const hasChanged = counter.version > initialVersion;
    if (hasChanged) await transaction.update(storeCounters).set(counter).where(isStoreCounter);
    return { result, hasChanged };
  });
  if (outcome.hasChanged) context.storeEvents.publishChange(storeId);
  return outcome.result;
}
