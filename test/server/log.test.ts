import { expect, test } from 'vitest';

import { sendRequest } from '../support/http-client';
import { spawnServer } from '../support/server-process';
import { generateContact, PASSWORD, server } from '../support/test-server';

test('the most detailed log holds no password, code or token', async () => {
  const { url: serverUrl, stop } = await spawnServer({ LOG_LEVEL: 'debug' });
  const post = async (path, body, token) =>
    (await sendRequest('POST', path, { serverUrl, body, token })).body;
  const contact = generateContact();
  const { challenge } = await post('/auth/sign-up', { displayName: 'Awa', contact, password: PASSWORD });
  const code = server.inbox.getLatestCode(contact);
  const { sessionToken, refreshToken, recoveryCode } = await post('/auth/verify', { challenge, code });
  await post('/account/password', { password: PASSWORD, newPassword: 7 }, sessionToken);
  await post('/auth/refresh', { refreshToken });

  const log = await stop();

  expect(log).toContain('/auth/refresh');
  for (const secret of [PASSWORD, challenge, `"${code}"`, sessionToken, refreshToken, recoveryCode])
    expect(log).not.toContain(secret);
});
