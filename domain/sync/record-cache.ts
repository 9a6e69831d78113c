import { groupItems } from '@/domain/collections';
import type { RecordMap, RecordType } from '@/domain/records/record-types';
import type { RecordKey } from '@/domain/sync/change-definition';

type LoadRecords = (type: RecordType, ids: string[]) => Promise<RecordMap[RecordType][]>;

/** The records that a batch of changes reads and writes, so that each change sees the earlier ones. */
export type RecordCache = {
  /** Loads the records that are not cached yet, with one query per type. */
  preloadRecords: (keys: RecordKey[]) => Promise<void>;
  findRecord: <Type extends RecordType>(key: RecordKey<Type>) => RecordMap[Type] | null;
  putRecord: <Type extends RecordType>(type: Type, record: RecordMap[Type]) => void;
  /** Returns the records put since the last call, by type. */
  takeModifiedRecords: () => Map<RecordType, RecordMap[RecordType][]>;
};

function serializeKey(key: RecordKey): string {
  return `${key.type} ${key.id}`;
}

export function createRecordCache(loadRecords: LoadRecords): RecordCache {
  const records = new Map<string, RecordMap[RecordType]>();
  const modified = new Map<string, { type: RecordType; record: RecordMap[RecordType] }>();

  return {
    async preloadRecords(keys) {
      const missingKeys = keys.filter((key) => !records.has(serializeKey(key)));
      for (const [type, typeKeys] of groupItems(missingKeys, (key) => key.type)) {
        const ids = [...new Set(typeKeys.map((key) => key.id))];
        for (const record of await loadRecords(type, ids)) {
          records.set(serializeKey({ type, id: record.id }), record);
        }
      }
    },
    findRecord: <Type extends RecordType>(key: RecordKey<Type>) =>
      (records.get(serializeKey(key)) ?? null) as RecordMap[Type] | null,
    putRecord(type, record) {
      const key = serializeKey({ type, id: record.id });
      records.set(key, record);
      modified.set(key, { type, record });
    },
    takeModifiedRecords() {
      const groups = groupItems(modified.values(), (entry) => entry.type);
      modified.clear();
      return new Map([...groups].map(([type, entries]) => [type, entries.map((entry) => entry.record)]));
    },
  };
}
