import { hasAnyPermission, type Permission } from '@/domain/permissions';
import type { Member, Role } from '@/domain/records/team';
import { RefusalError } from '@/domain/sync/refusal';

export type RoleAccess = Pick<Role, 'preset' | 'permissions'>;

export function isOwner(role: Pick<Role, 'preset'>): boolean {
  return role.preset === 'owner';
}

/** Any one of a list of permissions is enough. */
export type AccessRequirement = Permission[] | 'owner' | 'every_member';

export function meetsRequirement(role: RoleAccess, requirement: AccessRequirement): boolean {
  if (requirement === 'every_member') return true;
  return requirement === 'owner' ? isOwner(role) : hasAnyPermission(role.permissions, requirement);
}

/** An owner manages every role. Anyone else needs `manage_team` and every permission of `role`. */
export function canManageRole(actor: RoleAccess, role: RoleAccess): boolean {
  if (isOwner(actor) || isOwner(role)) return isOwner(actor);
  return [...role.permissions, 'manage_team' as const].every((permission) =>
    actor.permissions.includes(permission),
  );
}

/** `team` is the store's roles and members before the change. Throws `RefusalError`. */
export function assertMayChangeMember(
  actor: RoleAccess,
  changed: Member,
  team: { roles: Role[]; members: Member[] },
): void {
  const previous = team.members.find((member) => member.id === changed.id);
  for (const roleId of [previous?.roleId, changed.roleId]) {
    const role = team.roles.find((candidate) => candidate.id === roleId);
    if (!role) throw new RefusalError('record_not_found', `No role has id ${roleId}`);
    if (!canManageRole(actor, role))
      throw new RefusalError('permission_denied', `The author may not manage role ${roleId}`);
  }
  const ownerRoleId = team.roles.find(isOwner)?.id;
  const members = team.members.map((member) => (member.id === changed.id ? changed : member));
  if (!members.some((member) => member.active && member.roleId === ownerRoleId)) {
    throw new RefusalError('last_owner', `Member ${changed.id} is the store's last active owner`);
  }
}
