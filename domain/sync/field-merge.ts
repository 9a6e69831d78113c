import type { EditableRecord } from '@/domain/sync/record';
import type { Timestamp } from '@/domain/time';

/**
 * Last writer wins, field by field. At equal times the greater `deviceId` wins, and between two edits of
 * one device the one merged last.
 */
export function mergeFields<StoredRecord extends EditableRecord>(
  record: StoredRecord,
  fields: Partial<StoredRecord>,
  at: Timestamp,
  deviceId: string,
): StoredRecord {
  const stamp = `${at} ${deviceId}`;
  const winningEntries = Object.entries(fields).filter(([name]) => stamp >= (record.fieldStamps[name] ?? ''));
  return {
    ...record,
    ...Object.fromEntries(winningEntries),
    fieldStamps: {
      ...record.fieldStamps,
      ...Object.fromEntries(winningEntries.map(([name]) => [name, stamp])),
    },
    updatedAt: at > record.updatedAt ? at : record.updatedAt,
  };
}

/** The fields of `edited` whose value differs from `original`. An edit carries only these. */
export function pickChangedFields<Fields extends object>(
  original: Fields,
  edited: Partial<Fields>,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name of Object.keys(edited) as (keyof Fields)[]) {
    if (JSON.stringify(edited[name]) !== JSON.stringify(original[name])) changedFields[name] = edited[name];
  }
  return changedFields;
}
