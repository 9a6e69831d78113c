import { z } from 'zod';

import type { ActivityEntry } from '@/domain/records/activity';
import { CHANGE_DEFINITIONS, type ChangeKind } from '@/domain/records/change-kinds';
import type { RecordMap, RecordType } from '@/domain/records/record-types';
import { idSchema, timestampSchema } from '@/domain/schemas';
import type { ChangeDefinition, ChangeInput, RecordKey } from '@/domain/sync/change-definition';
import { createBaseRecord } from '@/domain/sync/record';
import { RefusalError } from '@/domain/sync/refusal';
import { meetsRequirement, type RoleAccess } from '@/domain/team-rules';

const changeSchema = z.object({
  id: idSchema,
  kind: z.enum(Object.keys(CHANGE_DEFINITIONS) as ChangeKind[]),
  authorId: idSchema,
  at: timestampSchema,
  data: z.unknown(),
});

/** The unit of writing and of sync. It applies wholly and once. */
export type Change = z.infer<typeof changeSchema>;

export type AppliedChange = { record: RecordMap[RecordType]; activityEntry: ActivityEntry | null };

export function getChangeDefinition(kind: ChangeKind): ChangeDefinition {
  return CHANGE_DEFINITIONS[kind];
}

function parseOrRefuse<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new RefusalError('invalid_change', `Invalid "${issue?.path.join('.')}": ${issue?.message}`);
}

/** Validates the envelope and the data of its kind. Throws `RefusalError`. */
export function parseChange(value: unknown): Change {
  const change = parseOrRefuse(changeSchema, value);
  return { ...change, data: parseOrRefuse(getChangeDefinition(change.kind).schema, change.data) };
}

export function assertMayWrite(role: RoleAccess, kind: ChangeKind): void {
  const requirement = getChangeDefinition(kind).permissions;
  if (!meetsRequirement(role, requirement)) {
    throw new RefusalError('permission_denied', `${kind} requires ${String(requirement)}`);
  }
}

export function getRecordKey(change: Change): RecordKey {
  const definition = getChangeDefinition(change.kind);
  return { type: definition.recordType, id: definition.getRecordId(change) };
}

export function getReferenceKey(change: Change): RecordKey | null {
  return getChangeDefinition(change.kind).getReference(change.data);
}

/** The records to load before calling `applyChange`. */
export function listInputKeys(change: Change): RecordKey[] {
  const reference = getReferenceKey(change);
  return reference ? [getRecordKey(change), reference] : [getRecordKey(change)];
}

export function applyChange(change: Change, context: Omit<ChangeInput<unknown>, 'change'>): AppliedChange {
  const definition = getChangeDefinition(change.kind);
  const { record, activity } = definition.computeResult({ ...context, change });
  if (!activity) return { record, activityEntry: null };
  const base = createBaseRecord(change.id, context.store.id, change.authorId, change.at);
  return { record, activityEntry: { ...base, ...activity, userId: change.authorId, at: change.at } };
}
