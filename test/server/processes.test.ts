import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDatabase } from '@/dev/postgres';

import { buildSaleData, createOwnerClient, sendRequest } from '../support/http-client';
import { spawnServer } from '../support/server-process';
import { generateContact, selectServerRows, server } from '../support/test-server';

function pushSale(client, serverUrl, change = client.buildChange('create_sale', buildSaleData())) {
  return client.push([change], serverUrl);
}

test('a server that is killed outright keeps every sale that it acknowledged', async () => {
  const client = await createOwnerClient();
  const { url, stop } = await spawnServer();
  const acknowledgedIds = [];

  async function pushUntilKilled() {
    for (;;) {
      const { body } = await pushSale(client, url);
      if (acknowledgedIds.push(body.outcomes[0].id) === 30) await stop('SIGKILL');
    }
  }
  await Promise.allSettled([pushUntilKilled(), pushUntilKilled(), pushUntilKilled()]);

  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(30);
  expect((await selectServerRows('sales', client.storeId)).map(({ id }) => id)).toEqual(
    expect.arrayContaining(acknowledgedIds),
  );
});

test('two processes that start together on an empty database both migrate and serve', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.dropDatabase);

  const servers = await Promise.all([1, 2].map(() => spawnServer({ DATABASE_URL: database.url })));

  for (const { url } of servers)
    expect((await sendRequest('GET', '/health', { serverUrl: url })).status).toBe(200);
});

test('two processes share the limit on wrong passwords', async () => {
  const serverUrls = [server.url, (await spawnServer()).url];
  const body = { contact: generateContact(), password: 'wrong' };
  const statuses = [];

  for (let attempt = 0; attempt < 12; attempt += 1)
    statuses.push(
      (await sendRequest('POST', '/auth/login', { body, serverUrl: serverUrls[attempt % 2] })).status,
    );

  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});

test('two processes ride out PostgreSQL dropping their connections, and wake each other again', async () => {
  const client = await createOwnerClient();
  const { url } = await spawnServer();
  const heldPull = client.pull({ since: (await client.pull()).body.cursor, wait: 50 });
  const change = client.buildChange('create_sale', buildSaleData());
  await client.pull({ serverUrl: url });

  await server.pool.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid != pg_backend_pid() AND usename = current_user',
  );

  await expect.poll(async () => (await pushSale(client, url, change)).status).toBe(200);
  expect((await heldPull).body.acknowledgements).toMatchObject([{ id: change.id }]);
}, 40_000);
