import type { Effects } from '@/domain/sync/effects';
import type { RecordGroup } from '@/domain/sync/record-groups';
import type { Timestamp } from '@/domain/time';

export type BaseRecord = {
  id: string;
  storeId: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  createdBy: string;
  deleted: boolean;
  /** The store's counter when the server last wrote the record. 0 until the server has it. */
  version: number;
};

/** For each edited field, `<timestamp> <deviceId>` of the edit that set it. */
export type FieldStamps = Record<string, string>;

export type EditableRecord = BaseRecord & { fieldStamps: FieldStamps };

export type RecordFields<StoredRecord extends BaseRecord> = Omit<StoredRecord, keyof BaseRecord>;

export type RecordDefinition<StoredRecord extends BaseRecord> = {
  group: RecordGroup;
  /** A record that can be edited must not have movements or ledger entries. */
  deriveEffects?: (record: StoredRecord) => Partial<Effects>;
  /** The record repeats another's effects for members who may not read that one. Balances ignore it. */
  isMirror?: boolean;
};

export function createBaseRecord(id: string, storeId: string, authorId: string, at: Timestamp): BaseRecord {
  return { id, storeId, createdAt: at, updatedAt: at, createdBy: authorId, deleted: false, version: 0 };
}
