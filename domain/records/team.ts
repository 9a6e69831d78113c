import type { Permission, RolePreset } from '@/domain/permissions';
import type { BaseRecord, EditableRecord, RecordDefinition } from '@/domain/sync/record';

export type Role = EditableRecord & {
  name: string;
  /** Set on the three roles that a store starts with, whose names the app translates. */
  preset: RolePreset | null;
  permissions: Permission[];
};

/** Its `id` equals its `userId`. */
export type Member = BaseRecord & { userId: string; displayName: string; roleId: string; active: boolean };

export const roleRecord: RecordDefinition<Role> = { group: 'catalogue' };

export const memberRecord: RecordDefinition<Member> = { group: 'catalogue' };
