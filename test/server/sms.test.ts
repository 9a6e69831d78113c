import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { startLocalServer } from '@/dev/local-server';
import { createHttpSmsSender } from '@/server/messaging/sms-sender';

import { postJson, sendRequest, startSignUp } from '../support/http-client';
import { advanceTime, DAY_MS, PASSWORD, server } from '../support/test-server';

/** Starts a second server with `environment`, and returns a function that signs a contact up there. */
async function startSignUpServer(environment) {
  const { url: serverUrl, close } = await startLocalServer({ ...server, clock: server, environment });
  onTestFinished(close);
  return async (contact) => {
    const { body } = await sendRequest('POST', '/auth/sign-up', {
      serverUrl,
      body: { displayName: 'Awa', contact, password: PASSWORD },
    });
    return body.code ?? 'sent';
  };
}

test('an account made by SMS signs in however its number is typed', async () => {
  await postJson('/auth/verify', await startSignUp('+221771234567'));

  for (const contact of ['+221 77 123 45 67', '00221-77.123.45.67', '(+221) 771234567']) {
    expect([contact, (await postJson('/auth/login', { contact, password: PASSWORD })).status]).toEqual([
      contact,
      200,
    ]);
  }
});

test('a server without an SMS sender says so', async () => {
  const signUp = await startSignUpServer({ SMS_URL: undefined });

  expect(await signUp('+221771230001')).toBe('sms_unavailable');
});

test('no SMS goes to a country that is not allowed', async () => {
  const signUp = await startSignUpServer({ SMS_COUNTRIES: 'ci, ml' });

  expect([await signUp('+221771230002'), await signUp('+2250701020304')]).toEqual([
    'sms_unavailable',
    'sent',
  ]);
});

test('one number gets at most its daily cap', async () => {
  const signUp = await startSignUpServer({ SMS_PER_NUMBER_PER_DAY: '1' });

  expect([await signUp('+221771230003'), await signUp('+221771230003')]).toEqual(['sent', 'rate_limited']);
});

test('all numbers together get at most the daily cap', async () => {
  advanceTime(2 * DAY_MS);
  const signUp = await startSignUpServer({ SMS_PER_DAY: '1' });

  expect([await signUp('+221771230004'), await signUp('+221771230005')]).toEqual(['sent', 'rate_limited']);
});

test("a store's name stays text in the gateway's URL and JSON body", async () => {
  const requests = [];
  const gateway = Fastify().post('/', async ({ query, body, headers }) =>
    requests.push({ query, body, key: headers['x-key'] }),
  );
  const url = await gateway.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => gateway.close());
  const sender = createHttpSmsSender({
    SMS_URL: `${url}/?text={text}`,
    SMS_BODY: '{"to": "{digits}", "text": "{text}"}',
    SMS_HEADERS: [['X-Key', 'secret']],
  });
  const text = 'Chez "Awa" &to=1 {to}';

  await sender.sendSms({ to: '+221771234567', text });

  expect(requests).toEqual([{ query: { text }, body: { to: '221771234567', text }, key: 'secret' }]);
});
