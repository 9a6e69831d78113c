import { describe, expect, test } from 'vitest';

import { PERMISSIONS } from '@/domain/permissions';

import { createAccount, createOwnerClient, logIn, postJson, startSignUp } from '../support/http-client';
import { advanceTime, generateContact, HOUR_MS, MINUTE_MS, PASSWORD, server } from '../support/test-server';

function submitWrongCode({ challenge, code }) {
  return postJson('/auth/verify', { challenge, code: code === '000000' ? '000001' : '000000' });
}

function refreshTokens({ refreshToken }) {
  return postJson('/auth/refresh', { refreshToken });
}

describe('a code', () => {
  test('creates the account only once it is verified', async () => {
    const contact = generateContact();
    await startSignUp(contact);

    expect((await postJson('/auth/login', { contact, password: PASSWORD })).status).toBe(401);
  });

  test('is refused if wrong', async () => {
    expect((await submitWrongCode(await startSignUp())).body.code).toBe('invalid_code');
  });

  test('works once', async () => {
    const attempt = await startSignUp();

    const responses = await Promise.all([
      postJson('/auth/verify', attempt),
      postJson('/auth/verify', attempt),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 410]);
  });

  test('expires after 10 minutes', async () => {
    const attempt = await startSignUp();
    advanceTime(10 * MINUTE_MS);

    expect((await postJson('/auth/verify', attempt)).body.code).toBe('challenge_expired');
  });

  test.each([
    [4, 200],
    [5, 410],
  ])('after %i wrong tries answers %i', async (wrongCount, expectedStatus) => {
    const attempt = await startSignUp();
    await Promise.all(Array.from({ length: wrongCount }, () => submitWrongCode(attempt)));

    expect((await postJson('/auth/verify', attempt)).status).toBe(expectedStatus);
  });

  test('can be sent again', async () => {
    const contact = generateContact();
    const { challenge } = await startSignUp(contact);

    await postJson('/auth/resend', { challenge });

    expect(server.inbox.listMessages(contact)).toHaveLength(2);
    expect(
      (await postJson('/auth/verify', { challenge, code: server.inbox.getLatestCode(contact) })).status,
    ).toBe(200);
  });
});

describe('signing in', () => {
  test('returns the tokens, the member and the permissions', async () => {
    const owner = await createOwnerClient();

    expect(await logIn(owner.session.user.contact)).toMatchObject({
      sessionToken: expect.any(String),
      refreshToken: expect.any(String),
      member: { storeId: owner.storeId, displayName: 'Awa' },
      permissions: [...PERMISSIONS],
    });
  });

  test('ignores the case of the e-mail address and spaces around it', async () => {
    const { user } = await createAccount();

    const response = await postJson('/auth/login', {
      contact: ` ${user.contact.toUpperCase()} `,
      password: PASSWORD,
    });

    expect(response.status).toBe(200);
  });

  test('answers a wrong password and an unknown contact alike', async () => {
    const { user } = await createAccount();

    const wrongPassword = await postJson('/auth/login', { contact: user.contact, password: 'incorrect' });
    const unknownContact = await postJson('/auth/login', { contact: generateContact(), password: PASSWORD });

    expect(wrongPassword.status).toBe(401);
    expect(unknownContact).toEqual(wrongPassword);
  });
});

test('signing up with a known contact answers as usual but mails no code', async () => {
  const { user } = await createAccount();

  const response = await postJson('/auth/sign-up', {
    displayName: 'Other',
    contact: user.contact,
    password: PASSWORD,
  });

  expect(response).toEqual({ status: 200, body: { challenge: expect.any(String) } });
  expect(server.inbox.listMessages(user.contact)[0].code).toBeNull();
});

describe('the database', () => {
  test('holds the password as an Argon2id hash', async () => {
    const { user } = await createAccount();

    const { rows } = await server.pool.query('SELECT password_hash FROM users WHERE id = $1', [user.id]);

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  test('holds no code or token in clear', async () => {
    const session = await createAccount();
    const { challenge, code } = await startSignUp();

    const challengeRows = await server.pool.query('SELECT * FROM challenges');
    const tokenRows = await server.pool.query('SELECT * FROM token_pairs');

    const storedValues = [...challengeRows.rows, ...tokenRows.rows].flatMap(Object.values);
    for (const secret of [challenge, code, session.sessionToken, session.refreshToken]) {
      expect(storedValues).not.toContain(secret);
    }
  });
});

describe('a refresh token', () => {
  test('stays valid until its successor is used', async () => {
    const session = await createAccount();
    await refreshTokens(session);
    advanceTime(5 * HOUR_MS);

    expect((await refreshTokens(session)).status).toBe(200);
  });

  test('that is replayed within an hour of being superseded leaves the session alone', async () => {
    const session = await createAccount();
    const latest = (await refreshTokens((await refreshTokens(session)).body)).body;

    expect((await refreshTokens(session)).body.code).toBe('token_superseded');
    expect((await refreshTokens(latest)).status).toBe(200);
  });

  test('that is replayed later revokes the session', async () => {
    const session = await createAccount();
    const latest = (await refreshTokens((await refreshTokens(session)).body)).body;
    advanceTime(HOUR_MS + MINUTE_MS);

    await refreshTokens(session);

    expect((await refreshTokens(latest)).status).toBe(401);
  });

  test('is revoked by signing out', async () => {
    const session = await createAccount();

    await postJson('/auth/sign-out', {}, session.sessionToken);

    expect((await refreshTokens(session)).status).toBe(401);
  });
});
