import { randomBytes } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createAccount, createOwnerClient, logIn, postJson } from '../support/http-client';
import { advanceTime, generateContact, MINUTE_MS, PASSWORD, server } from '../support/test-server';

const NEW_PASSWORD = 'papaye-mûre-42';

async function isSignedIn(session) {
  return (await postJson('/account', {}, session.sessionToken)).status === 200;
}

function getWrongCode(contact) {
  return server.inbox.getLatestCode(contact) === '000000' ? '000001' : '000000';
}

test.each(['password', '12345678', 'MotDePasse', 'abababab'])(
  'the password "%s" is refused as too common',
  async (password) => {
    const { body } = await postJson('/auth/sign-up', {
      displayName: 'Awa',
      contact: generateContact(),
      password,
    });

    expect(body.code).toBe('weak_password');
  },
);

describe('two-factor sign-in', () => {
  test('can be turned off by someone who owns no store, and login then returns the session', async () => {
    const { user, sessionToken } = await createAccount();

    await postJson('/account/two-factor', { password: PASSWORD, isEnabled: false }, sessionToken);

    expect(
      await isSignedIn((await postJson('/auth/login', { contact: user.contact, password: PASSWORD })).body),
    ).toBe(true);
  });

  test('cannot be turned off by an owner', async () => {
    const { session } = await createOwnerClient();

    const { body } = await postJson(
      '/account/two-factor',
      { password: PASSWORD, isEnabled: false },
      session.sessionToken,
    );

    expect(body.code).toBe('owns_store');
  });
});

describe('a password reset', () => {
  function requestReset({ user, recoveryCode }) {
    return postJson('/auth/reset', { contact: user.contact, recoveryCode, password: NEW_PASSWORD });
  }

  test('is refused without the recovery code', async () => {
    const { body } = await requestReset({ ...(await createAccount()), recoveryCode: 'AAAA-BBBB-CCCC-DDDD' });

    expect(body.code).toBe('invalid_recovery_code');
  });

  test('changes nothing until the sent code is entered', async () => {
    const account = await createAccount();

    await requestReset(account);

    expect(
      (await postJson('/auth/login', { contact: account.user.contact, password: NEW_PASSWORD })).status,
    ).toBe(401);
  });

  test('sets the password, ends the other sessions and uses up the recovery code', async () => {
    const account = await createAccount();
    const { contact } = account.user;

    await postJson('/auth/verify', {
      ...(await requestReset(account)).body,
      code: server.inbox.getLatestCode(contact),
    });

    expect((await postJson('/auth/login', { contact, password: NEW_PASSWORD })).status).toBe(200);
    expect(await isSignedIn(account)).toBe(false);
    expect((await requestReset(account)).status).toBe(401);
  });
});

test('changing the password signs out only the other devices', async () => {
  const first = await createAccount();
  const second = await logIn(first.user.contact);

  await postJson('/account/password', { password: PASSWORD, newPassword: NEW_PASSWORD }, first.sessionToken);

  expect([await isSignedIn(first), await isSignedIn(second)]).toEqual([true, false]);
});

test('a lost phone is signed out from the list of devices, by its own account only', async () => {
  const lost = await createAccount();
  const [{ id: sessionId }] = (await postJson('/account', {}, lost.sessionToken)).body.sessions;

  await postJson('/account/sessions/revoke', { sessionId }, (await createAccount()).sessionToken);
  expect(await isSignedIn(lost)).toBe(true);

  await postJson('/account/sessions/revoke', { sessionId }, (await logIn(lost.user.contact)).sessionToken);
  expect(await isSignedIn(lost)).toBe(false);
});

describe('deleting an account', () => {
  test('removes its contact', async () => {
    const { user, sessionToken } = await createAccount();

    await postJson('/account/delete', { password: PASSWORD }, sessionToken);

    expect((await server.pool.query('SELECT 1 FROM users WHERE contact = $1', [user.contact])).rowCount).toBe(
      0,
    );
  });

  test('is refused for an owner', async () => {
    const { session } = await createOwnerClient();

    expect((await postJson('/account/delete', { password: PASSWORD }, session.sessionToken)).body.code).toBe(
      'owns_store',
    );
  });
});

describe('after 10 wrong passwords from strangers', () => {
  async function guessPasswords(contact) {
    for (let attempt = 0; attempt < 10; attempt += 1)
      await postJson('/auth/login', { contact, password: 'wrong' });
  }

  test('known and unknown contacts are limited alike, for 15 minutes', async () => {
    const contacts = [(await createAccount()).user.contact, generateContact()];
    const listStatuses = () =>
      Promise.all(
        contacts.map(
          async (contact) => (await postJson('/auth/login', { contact, password: PASSWORD })).status,
        ),
      );
    for (const contact of contacts) await guessPasswords(contact);

    expect(await listStatuses()).toEqual([429, 429]);
    advanceTime(16 * MINUTE_MS);
    expect(await listStatuses()).toEqual([200, 401]);
  });

  test('a device that has signed in before still can', async () => {
    const { contact } = (await createAccount()).user;
    const credentials = { contact, password: PASSWORD, deviceKey: randomBytes(32).toString('hex') };
    const { body } = await postJson('/auth/login', credentials);
    await postJson('/auth/verify', { ...credentials, ...body, code: server.inbox.getLatestCode(contact) });

    await guessPasswords(contact);

    expect((await postJson('/auth/login', credentials)).status).toBe(200);
  });
});

test('new and resent codes give no more than 10 guesses an hour', async () => {
  const { contact } = (await createAccount()).user;
  const statuses = [];

  for (let round = 0; round < 3; round += 1) {
    const { body } = await postJson('/auth/login', { contact, password: PASSWORD });
    await postJson('/auth/resend', body);
    for (let guess = 0; guess < 4; guess += 1)
      statuses.push((await postJson('/auth/verify', { ...body, code: getWrongCode(contact) })).status);
  }

  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});
