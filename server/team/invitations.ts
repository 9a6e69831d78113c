import { and, eq, not } from 'drizzle-orm';

import {
  INVITATION_LIFETIME_DAYS,
  type RequestBody,
  type ResponseBody,
  type SessionResponse,
} from '@/domain/account/protocol';
import { ApiError } from '@/domain/api-error';
import type { ActivityAction } from '@/domain/records/activity';
import { createMemberActivity, type Invitation } from '@/domain/records/team';
import { requireRecord } from '@/domain/sync/change-definition';
import { createBaseRecord } from '@/domain/sync/record';
import { canManageRole } from '@/domain/team-rules';
import { DAY_MS, formatTimestamp } from '@/domain/time';
import { signInUser } from '@/server/auth/accounts';
import { countAttempt, identifyRequester } from '@/server/auth/attempt-limits';
import { authenticatePassword, hashNewPassword } from '@/server/auth/passwords';
import { generateTypedCode, hashSecret } from '@/server/auth/secrets';
import type { Session } from '@/server/auth/sessions';
import { createUser, findUserByContact, issueRecoveryCode } from '@/server/auth/users';
import type { ServerContext } from '@/server/context';
import { invitationCodes, invitations, memberContacts } from '@/server/database/schema/team';
import { sendMessage } from '@/server/messaging/send-message';
import { composeInvitationMessage } from '@/server/messaging/texts';
import { selectRecords } from '@/server/sync/record-tables';
import { loadRecord, writeToStore, type StoreWriter } from '@/server/sync/store-writer';
import { addMember, saveActivity } from '@/server/team/members';

const CODE_GROUP_COUNT = 3;
const INVITATION_LIMIT = { name: 'invitation', maxCount: 50, windowMs: DAY_MS };

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_invitation', 'code matches no open invitation');
}

async function mayInvite(writer: StoreWriter, userId: string, roleId: string): Promise<boolean> {
  const inviter = await loadRecord(writer, { type: 'member', id: userId });
  const inviterRole = inviter?.active ? await loadRecord(writer, { type: 'role', id: inviter.roleId }) : null;
  const role = await loadRecord(writer, { type: 'role', id: roleId });
  return inviterRole !== null && role !== null && canManageRole(inviterRole, role);
}

async function assertMayInvite(writer: StoreWriter, userId: string, roleId: string): Promise<void> {
  if (!(await mayInvite(writer, userId, roleId)))
    throw new ApiError('permission_denied', `The account may not manage role ${roleId}`);
}

function closeInvitation(writer: StoreWriter, invitation: Invitation): void {
  writer.saveRecord('invitation', { ...invitation, contact: '', deleted: true });
}

function logInvitation(
  writer: StoreWriter,
  userId: string,
  action: ActivityAction,
  invitation: Invitation,
): void {
  saveActivity(writer, userId, { ...createMemberActivity(action, invitation), entityType: 'invitation' });
}

/** Checks the request and returns the store's name. */
async function validateInvitation(
  writer: StoreWriter,
  userId: string,
  { contact, roleId }: RequestBody<'/invitations'>,
): Promise<string> {
  const { transaction, storeId } = writer;
  await assertMayInvite(writer, userId, roleId);
  const [member] = await selectRecords(
    transaction,
    storeId,
    'memberContact',
    eq(memberContacts.contact, contact),
  );
  if (member) throw new ApiError('already_member', `contact belongs to member ${member.id}`);
  await writer.preloadRecords([{ type: 'store', id: storeId }]);
  return requireRecord(writer, { type: 'store', id: storeId }).name;
}

export async function inviteMember(
  context: ServerContext,
  { userId }: Session,
  request: RequestBody<'/invitations'>,
): Promise<void> {
  const { storeId, displayName, contact, roleId, language } = request;
  const { code, codeHash } = generateTypedCode(CODE_GROUP_COUNT);
  // The message is sent between two transactions, so that a slow gateway does not hold the store's lock.
  const storeName = await writeToStore(context, storeId, (writer) =>
    validateInvitation(writer, userId, request),
  );
  await countAttempt(context, INVITATION_LIMIT, { contact: '', scope: userId });
  await sendMessage(
    context,
    { contact, scope: 'unknown' },
    composeInvitationMessage(storeName, code, language),
  );

  await writeToStore(context, storeId, async (writer) => {
    await validateInvitation(writer, userId, request);
    const isOpenForContact = and(eq(invitations.contact, contact), not(invitations.deleted));
    for (const previous of await selectRecords(writer.transaction, storeId, 'invitation', isOpenForContact))
      closeInvitation(writer, previous);

    const base = createBaseRecord(crypto.randomUUID(), storeId, userId, writer.issueTimestamp());
    const expiresAt = formatTimestamp(Date.parse(base.createdAt) + INVITATION_LIFETIME_DAYS * DAY_MS);
    const invitation = { ...base, displayName, contact, roleId, expiresAt };
    writer.saveRecord('invitation', invitation);
    logInvitation(writer, userId, 'member_invited', invitation);
    await writer.transaction.insert(invitationCodes).values({ storeId, invitationId: base.id, codeHash });
  });
}

export function withdrawInvitation(
  context: ServerContext,
  { userId }: Session,
  request: RequestBody<'/invitations/withdraw'>,
): Promise<void> {
  return writeToStore(context, request.storeId, async (writer) => {
    const invitation = await loadRecord(writer, { type: 'invitation', id: request.invitationId });
    if (!invitation) throw new ApiError('permission_denied', `No invitation has id ${request.invitationId}`);
    await assertMayInvite(writer, userId, invitation.roleId);
    if (invitation.deleted) return;
    closeInvitation(writer, invitation);
    logInvitation(writer, userId, 'invitation_withdrawn', invitation);
  });
}

/** An invitation is valid only for as long as its author could still send it. */
async function withOpenInvitation<Result>(
  context: ServerContext,
  code: string,
  task: (writer: StoreWriter, invitation: Invitation) => Promise<Result>,
): Promise<Result> {
  const [row] = await context.database
    .select()
    .from(invitationCodes)
    .where(eq(invitationCodes.codeHash, hashSecret(code)));
  if (!row) throw createInvalidCodeError();
  return writeToStore(context, row.storeId, async (writer) => {
    const invitation = await loadRecord(writer, { type: 'invitation', id: row.invitationId });
    const isOpen =
      invitation && !invitation.deleted && Date.parse(invitation.expiresAt) > context.clock.getTimeMs();
    if (!isOpen || !(await mayInvite(writer, invitation.createdBy, invitation.roleId)))
      throw createInvalidCodeError();
    return task(writer, invitation);
  });
}

export function previewInvitation(
  context: ServerContext,
  { code }: { code: string },
): Promise<ResponseBody<'/invitations/preview'>> {
  return withOpenInvitation(context, code, async (writer, { displayName, contact }) => {
    const store = await loadRecord(writer, { type: 'store', id: writer.storeId });
    const hasAccount = (await findUserByContact(writer.transaction, contact)) !== null;
    return { storeName: store?.name ?? '', displayName, contact, hasAccount };
  });
}

/** The code went to the contact, so it proves the contact and stands in for the second factor. */
export async function acceptInvitation(
  context: ServerContext,
  request: RequestBody<'/invitations/accept'>,
): Promise<SessionResponse> {
  const { contact, displayName, hasAccount } = await previewInvitation(context, request);
  const newUser = hasAccount
    ? null
    : await createUser(context, {
        contact,
        displayName,
        passwordHash: await hashNewPassword(request.password),
      });
  const requester = await identifyRequester(context, contact, request.deviceKey);
  const user =
    newUser ??
    (await authenticatePassword(
      context,
      requester,
      await findUserByContact(context.database, contact),
      request.password,
    ));

  await withOpenInvitation(context, request.code, async (writer, invitation) => {
    closeInvitation(writer, invitation);
    const member = addMember(writer, { id: user.id, displayName, contact }, invitation.roleId);
    saveActivity(writer, user.id, createMemberActivity('member_joined', member));
  });
  return signInUser(context, user, request, newUser && (await issueRecoveryCode(context.database, user.id)));
}
