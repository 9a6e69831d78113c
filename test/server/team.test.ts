import { describe, expect, test } from 'vitest';

import {
  addMemberClient,
  createOwnerClient,
  findRoleId,
  postJson,
  pullRecords,
  pushChange,
  sendInvitation,
} from '../support/http-client';
import { advanceTime, DAY_MS, generateContact, PASSWORD } from '../support/test-server';

function acceptInvitation(code, password = PASSWORD) {
  return postJson('/invitations/accept', { code, password });
}

async function inviteCashier(contact) {
  const owner = await createOwnerClient();
  const roleId = await findRoleId(owner, 'cashier');
  return { owner, roleId, code: await sendInvitation(owner, roleId, contact) };
}

describe('an invitation', () => {
  test('is accepted however its code is typed', async () => {
    const { code } = await inviteCashier();

    const { body } = await acceptInvitation(` ${code.toLowerCase().replaceAll('-', ' ')}`);

    expect(body.permissions).toEqual(['sell', 'manage_customers']);
  });

  test('works once', async () => {
    const { code } = await inviteCashier();
    await acceptInvitation(code);

    expect((await acceptInvitation(code)).body.code).toBe('invalid_invitation');
  });

  test('expires after 7 days', async () => {
    const { code } = await inviteCashier();
    advanceTime(7 * DAY_MS + 1000);

    expect((await acceptInvitation(code)).body.code).toBe('invalid_invitation');
  });

  test('is replaced when it is sent again', async () => {
    const contact = generateContact();
    const { owner, roleId, code } = await inviteCashier(contact);

    const newCode = await sendInvitation(owner, roleId, contact);

    expect((await acceptInvitation(code)).status).toBe(404);
    expect((await acceptInvitation(newCode)).status).toBe(200);
  });

  test('can be withdrawn', async () => {
    const { owner, code } = await inviteCashier();
    const [{ id }] = (await pullRecords(owner)).invitation;

    await postJson(
      '/invitations/withdraw',
      { storeId: owner.storeId, invitationId: id },
      owner.session.sessionToken,
    );

    expect((await acceptInvitation(code)).body.code).toBe('invalid_invitation');
  });

  test("to an existing account takes that account's password and adds a second store", async () => {
    const { code } = await inviteCashier((await createOwnerClient()).session.user.contact);

    expect((await acceptInvitation(code, 'another-password')).body.code).toBe('invalid_credentials');
    expect((await acceptInvitation(code)).body.memberships).toHaveLength(2);
  });
});

describe('the last owner', () => {
  test('cannot be deactivated', async () => {
    const owner = await createOwnerClient();

    const outcome = await pushChange(owner, 'set_member_active', {
      id: owner.session.user.id,
      fields: { active: false },
    });

    expect(outcome.reason).toBe('last_owner');
  });

  test('cannot be demoted', async () => {
    const owner = await createOwnerClient();

    const outcome = await pushChange(owner, 'assign_role', {
      id: owner.session.user.id,
      fields: { roleId: await findRoleId(owner, 'manager') },
    });

    expect(outcome.reason).toBe('last_owner');
  });

  test('cannot lose a permission', async () => {
    const owner = await createOwnerClient();

    const outcome = await pushChange(owner, 'update_role', {
      id: await findRoleId(owner, 'owner'),
      fields: { permissions: ['sell'] },
    });

    expect(outcome.reason).toBe('permission_denied');
  });
});

describe('a member with manage_team who is no owner', () => {
  async function createSupervisor() {
    const owner = await createOwnerClient();
    const role = await pushChange(owner, 'create_role', {
      name: 'Chef de caisse',
      permissions: ['sell', 'manage_customers', 'manage_team'],
      maxDiscountPct: null,
    });
    return { owner, roleId: role.id, supervisor: await addMemberClient(owner, role.id) };
  }

  test.each([
    ['cashier', 200],
    ['manager', 403],
    ['owner', 403],
  ])('inviting a %s gets %i', async (preset, expectedStatus) => {
    const { owner, supervisor } = await createSupervisor();
    const body = {
      storeId: owner.storeId,
      displayName: 'Binta',
      contact: generateContact(),
      roleId: await findRoleId(owner, preset),
    };

    expect((await postJson('/invitations', body, supervisor.session.sessionToken)).status).toBe(
      expectedStatus,
    );
  });

  test('cannot promote themselves', async () => {
    const { owner, supervisor } = await createSupervisor();

    const outcome = await pushChange(supervisor, 'assign_role', {
      id: supervisor.session.user.id,
      fields: { roleId: await findRoleId(owner, 'manager') },
    });

    expect(outcome.reason).toBe('permission_denied');
  });

  test('cannot deactivate a manager', async () => {
    const { owner, supervisor } = await createSupervisor();
    const manager = await addMemberClient(owner, await findRoleId(owner, 'manager'));

    const outcome = await pushChange(supervisor, 'set_member_active', {
      id: manager.session.user.id,
      fields: { active: false },
    });

    expect(outcome.reason).toBe('permission_denied');
  });

  test('cannot edit a role', async () => {
    const { roleId, supervisor } = await createSupervisor();

    const outcome = await pushChange(supervisor, 'update_role', {
      id: roleId,
      fields: { permissions: ['view_reports'] },
    });

    expect(outcome.reason).toBe('permission_denied');
  });
});

test('an owner cannot issue a recovery code for a member who also belongs to another store', async () => {
  const { user } = (await createOwnerClient()).session;
  const { owner, code } = await inviteCashier(user.contact);
  await acceptInvitation(code);

  const { body } = await postJson(
    '/members/recovery-code',
    { storeId: owner.storeId, userId: user.id, password: PASSWORD },
    owner.session.sessionToken,
  );

  expect(body.code).toBe('member_of_other_store');
});
