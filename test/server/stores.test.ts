import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { readServerConfig } from '@/server/config';

import { buildSaleData, createOwnerClient, createSyncClient, postJson } from '../support/http-client';
import { STORE_SETUP } from '../support/records';
import { selectServerRows } from '../support/test-server';

test('creating a store twice with one id makes one store', async () => {
  const { storeId, session } = await createOwnerClient();

  const response = await postJson('/stores', { ...STORE_SETUP, id: storeId }, session.sessionToken);

  expect(response.status).toBe(200);
  expect(await selectServerRows('roles', storeId)).toHaveLength(3);
});

test("another store's id cannot be taken over", async () => {
  const { storeId } = await createOwnerClient();
  const other = await createOwnerClient();

  expect(
    (await postJson('/stores', { ...STORE_SETUP, id: storeId }, other.session.sessionToken)).status,
  ).toBe(403);
});

test.each([{ vatRatePct: 31 }, { timeZone: 'Africa/Nowhere' }, { name: ' ' }])(
  'a store with %j is refused',
  async (fields) => {
    const { session } = await createOwnerClient();

    const response = await postJson(
      '/stores',
      { ...STORE_SETUP, ...fields, id: randomUUID() },
      session.sessionToken,
    );

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(Object.keys(fields)[0]) },
    });
  },
);

test("another store's owner can neither pull nor push", async () => {
  const { storeId } = await createOwnerClient();
  const outsider = await createSyncClient((await createOwnerClient()).session, storeId);

  const responses = [
    await outsider.pull(),
    await outsider.push([outsider.buildChange('create_sale', buildSaleData())]),
  ];

  expect(responses.map((response) => response.body.code)).toEqual(['not_a_member', 'not_a_member']);
});

test('a missing setting is named at start-up', () => {
  expect(() => readServerConfig({ DATABASE_URL: 'postgres://localhost/bitiki' })).toThrow(
    'SMTP_URL: not set',
  );
});
