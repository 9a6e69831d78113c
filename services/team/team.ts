import { desc, eq } from 'drizzle-orm';

import type { RequestBody } from '@/domain/account/protocol';
import type { Invitation, Member, Role, RoleFields } from '@/domain/records/team';
import { assertMayChangeMember } from '@/domain/team-rules';
import { members, roles } from '@/lib/database/schema/store';
import { invitations, memberContacts } from '@/lib/database/schema/team';
import { callSessionRoute } from '@/services/account/api';
import type { StoreContext } from '@/services/context';
import { commitChanges } from '@/services/records/commit-changes';
import { listMembers } from '@/services/store/members';
import { assertMayRead, getWorkspace } from '@/services/store/workspace';

export type TeamMember = { member: Member; role: Role; contact: string | null };

export type Team = {
  members: TeamMember[];
  roles: Role[];
  invitations: { invitation: Invitation; role: Role }[];
};

export function listRoles(context: StoreContext): Promise<Role[]> {
  return context.database.orm.select().from(roles).orderBy(roles.createdAt, desc(roles.preset));
}

export async function findRole(context: StoreContext, roleId: string): Promise<Role | null> {
  return (await listRoles(context)).find((role) => role.id === roleId) ?? null;
}

export async function getTeam(context: StoreContext): Promise<Team> {
  await assertMayRead(context, 'team');
  const { orm } = context.database;
  return {
    roles: await listRoles(context),
    members: await orm
      .select({ member: members, role: roles, contact: memberContacts.contact })
      .from(members)
      .innerJoin(roles, eq(roles.id, members.roleId))
      .leftJoin(memberContacts, eq(memberContacts.id, members.id))
      .orderBy(desc(members.active), members.displayName),
    invitations: await orm
      .select({ invitation: invitations, role: roles })
      .from(invitations)
      .innerJoin(roles, eq(roles.id, invitations.roleId))
      .where(eq(invitations.deleted, false))
      .orderBy(invitations.displayName),
  };
}

export async function findTeamMember(context: StoreContext, userId: string): Promise<TeamMember | null> {
  return (await getTeam(context)).members.find(({ member }) => member.id === userId) ?? null;
}

async function assertMayChange(
  context: StoreContext,
  userId: string,
  fields: Partial<Member>,
): Promise<void> {
  const team = { roles: await listRoles(context), members: await listMembers(context) };
  const member = team.members.find((candidate) => candidate.id === userId);
  if (member) assertMayChangeMember((await getWorkspace(context)).role, { ...member, ...fields }, team);
}

export async function assignRole(context: StoreContext, id: string, roleId: string): Promise<void> {
  await assertMayChange(context, id, { roleId });
  await commitChanges(context, [{ kind: 'assign_role', data: { id, fields: { roleId } } }]);
}

export async function setMemberActive(context: StoreContext, id: string, active: boolean): Promise<void> {
  await assertMayChange(context, id, { active });
  await commitChanges(context, [{ kind: 'set_member_active', data: { id, fields: { active } } }]);
}

export function createRole(context: StoreContext, data: RoleFields): Promise<void> {
  return commitChanges(context, [{ kind: 'create_role', data }]);
}

export function updateRole(context: StoreContext, id: string, fields: Partial<RoleFields>): Promise<void> {
  return commitChanges(context, [{ kind: 'update_role', data: { id, fields } }]);
}

export async function inviteMember(
  context: StoreContext,
  request: Omit<RequestBody<'/invitations'>, 'storeId'>,
): Promise<void> {
  const { displayName, contact, roleId, language } = request;
  await callSessionRoute(context, '/invitations', {
    storeId: context.storeId,
    displayName,
    contact,
    roleId,
    language,
  });
}

export async function withdrawInvitation(context: StoreContext, invitationId: string): Promise<void> {
  await callSessionRoute(context, '/invitations/withdraw', { storeId: context.storeId, invitationId });
}
