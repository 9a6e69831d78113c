import { z } from 'zod';

import { PERMISSIONS, type RolePreset } from '@/domain/permissions';
import { createActivity, type ActivityAction, type ActivityDescription } from '@/domain/records/activity';
import { discountPercentageSchema } from '@/domain/sale-totals';
import { idSchema, nameSchema } from '@/domain/schemas';
import { defineCreate, defineUpdate } from '@/domain/sync/change-definition';
import type { BaseRecord, EditableRecord, RecordDefinition } from '@/domain/sync/record';
import type { Timestamp } from '@/domain/time';

export const roleFieldsSchema = z.strictObject({
  name: nameSchema,
  permissions: z.array(z.enum(PERMISSIONS)).max(PERMISSIONS.length),
  /** The largest discount that the till lets the role give on one sale. Null is no ceiling. */
  maxDiscountPct: discountPercentageSchema.nullable(),
});

export type RoleFields = z.infer<typeof roleFieldsSchema>;

/** `preset` is set on the three roles that a store starts with, whose names the app translates. */
export type Role = EditableRecord & RoleFields & { preset: RolePreset | null };

/** Its `id` equals its `userId`. */
export type Member = EditableRecord & {
  userId: string;
  displayName: string;
  roleId: string;
  active: boolean;
};

/** Apart from `Member`, because only `manage_team` may read it. Its `id` is the member's. */
export type MemberContact = BaseRecord & { contact: string };

/** It is deleted once accepted or withdrawn. Its code is not part of the record. */
export type Invitation = BaseRecord & {
  displayName: string;
  contact: string;
  roleId: string;
  expiresAt: Timestamp;
};

export const roleRecord: RecordDefinition<Role> = { group: 'catalogue' };
export const memberRecord: RecordDefinition<Member> = { group: 'catalogue' };
export const memberContactRecord: RecordDefinition<MemberContact> = { group: 'team' };
export const invitationRecord: RecordDefinition<Invitation> = { group: 'team' };

function createRoleActivity(
  action: ActivityAction,
  role: Role,
  previous: RoleFields | null,
): ActivityDescription {
  const previousPermissions = previous?.permissions ?? [];
  const previousCeiling = previous?.maxDiscountPct ?? null;
  const details = {
    roleId: role.id,
    granted: role.permissions.filter((permission) => !previousPermissions.includes(permission)),
    revoked: previousPermissions.filter((permission) => !role.permissions.includes(permission)),
  };
  const ceilings = previousCeiling !== role.maxDiscountPct && {
    oldValue: previousCeiling ?? 100,
    newValue: role.maxDiscountPct ?? 100,
  };
  return createActivity(action, { type: 'role', id: role.id, summary: '' }, { details, ...ceilings });
}

export function createMemberActivity(
  action: ActivityAction,
  member: Pick<Member, 'id' | 'displayName' | 'roleId'>,
): ActivityDescription {
  return createActivity(
    action,
    { type: 'member', id: member.id, summary: member.displayName },
    { details: { roleId: member.roleId } },
  );
}

export const createRoleChange = defineCreate({
  recordType: 'role',
  schema: roleFieldsSchema,
  permissions: 'owner',
  buildFields: ({ change }) => ({ ...change.data, preset: null, fieldStamps: {} }),
  describeActivity: (role) => createRoleActivity('role_created', role, null),
});

export const updateRoleChange = defineUpdate({
  recordType: 'role',
  fieldsSchema: roleFieldsSchema.partial(),
  permissions: 'owner',
  describeActivity: (role, previous) => createRoleActivity('role_changed', role, previous),
});

export const assignRoleChange = defineUpdate({
  recordType: 'member',
  fieldsSchema: z.strictObject({ roleId: idSchema }),
  permissions: ['manage_team'],
  getReference: (fields) => ({ type: 'role', id: fields.roleId }),
  describeActivity: (member) => createMemberActivity('member_role_changed', member),
});

export const setMemberActiveChange = defineUpdate({
  recordType: 'member',
  fieldsSchema: z.strictObject({ active: z.boolean() }),
  permissions: ['manage_team'],
  describeActivity: (member) =>
    createMemberActivity(member.active ? 'member_reactivated' : 'member_deactivated', member),
});
