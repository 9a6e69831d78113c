import { z } from 'zod';

import type { ActivityDescription } from '@/domain/records/activity';
import type { EditableRecordType, RecordMap, RecordType } from '@/domain/records/record-types';
import { idSchema } from '@/domain/schemas';
import { mergeFields } from '@/domain/sync/field-merge';
import { createBaseRecord, type RecordFields } from '@/domain/sync/record';
import { RefusalError } from '@/domain/sync/refusal';
import type { AccessRequirement } from '@/domain/team-rules';
import type { Timestamp } from '@/domain/time';

export type RecordKey<Type extends RecordType = RecordType> = { type: Type; id: string };

export type ChangeInput<Data> = {
  change: { id: string; authorId: string; at: Timestamp; data: Data };
  store: RecordMap['store'];
  deviceId: string;
  /** Finds the change's own record or its reference. The caller loads both beforehand. */
  findRecord: <Type extends RecordType>(key: RecordKey<Type>) => RecordMap[Type] | null;
};

export type ChangeResult<Type extends RecordType> = {
  record: RecordMap[Type];
  activity: ActivityDescription | null;
};

/** One kind of change. The device and the server both run it, so they produce the same record. */
export type ChangeDefinition<Type extends RecordType = RecordType, Data = unknown> = {
  recordType: Type;
  operation: 'create' | 'update';
  schema: z.ZodType<Data>;
  permissions: AccessRequirement;
  /** Money changed hands: the change cannot be discarded, and any member's session may send it. */
  isPayment: boolean;
  getRecordId(change: { id: string; data: Data }): string;
  /** A record that must exist before the change applies. */
  getReference(data: Data): RecordKey | null;
  /** Rewrites the timestamps inside `data`, so that the server can clamp them with the change's own. */
  mapTimestamps(data: Data, mapTimestamp: (at: Timestamp) => Timestamp): Data;
  computeResult(input: ChangeInput<Data>): ChangeResult<Type>;
};

export function requireRecord<Type extends RecordType>(
  input: Pick<ChangeInput<unknown>, 'findRecord'>,
  key: RecordKey<Type>,
): RecordMap[Type] {
  const record = input.findRecord(key);
  if (!record) throw new RefusalError('record_not_found', `No ${key.type} has id ${key.id}`);
  return record;
}

export function defineCreate<Type extends RecordType, Data>(options: {
  recordType: Type;
  schema: z.ZodType<Data>;
  permissions: AccessRequirement;
  isPayment?: boolean;
  /** Defaults to the change's id. A derived id makes two devices' changes create one record. */
  getRecordId?: (data: Data) => string;
  getReference?: (data: Data) => RecordKey;
  mapTimestamps?: ChangeDefinition<Type, Data>['mapTimestamps'];
  buildFields: (input: ChangeInput<Data>) => RecordFields<RecordMap[Type]>;
  describeActivity?: (record: RecordMap[Type], input: ChangeInput<Data>) => ActivityDescription | null;
}): ChangeDefinition<Type, Data> {
  const getRecordId = (change: { id: string; data: Data }): string =>
    options.getRecordId?.(change.data) ?? change.id;
  return {
    recordType: options.recordType,
    operation: 'create',
    schema: options.schema,
    permissions: options.permissions,
    isPayment: options.isPayment ?? false,
    getRecordId,
    getReference: (data) => options.getReference?.(data) ?? null,
    mapTimestamps: options.mapTimestamps ?? ((data) => data),
    computeResult(input) {
      const { change, store } = input;
      const base = createBaseRecord(getRecordId(change), store.id, change.authorId, change.at);
      // In V8, adding fields after a spread takes several times as long as Object.assign.
      const record = Object.assign({}, options.buildFields(input), base) as RecordMap[Type];
      return { record, activity: options.describeActivity?.(record, input) ?? null };
    },
  };
}

export type UpdateData<Fields> = { id: string; fields: Fields };

export function defineUpdate<
  Type extends EditableRecordType,
  Fields extends Partial<RecordMap[Type]>,
>(options: {
  recordType: Type;
  fieldsSchema: z.ZodType<Fields>;
  getReference?: (fields: Fields) => RecordKey;
  permissions: AccessRequirement;
  describeActivity?: (record: RecordMap[Type], previous: RecordMap[Type]) => ActivityDescription | null;
}): ChangeDefinition<Type, UpdateData<Fields>> {
  return {
    recordType: options.recordType,
    operation: 'update',
    schema: z.object({ id: idSchema, fields: options.fieldsSchema }),
    permissions: options.permissions,
    isPayment: false,
    getRecordId: (change) => change.data.id,
    getReference: (data) => options.getReference?.(data.fields) ?? null,
    mapTimestamps: (data) => data,
    computeResult(input) {
      const { data, at } = input.change;
      const previous = requireRecord(input, { type: options.recordType, id: data.id });
      const record = mergeFields(previous, data.fields, at, input.deviceId);
      return { record, activity: options.describeActivity?.(record, previous) ?? null };
    },
  };
}

export const deletionFieldsSchema = z.strictObject({ deleted: z.literal(true) });
