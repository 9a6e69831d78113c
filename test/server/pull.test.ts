import { setTimeout as delay } from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import { startLocalServer } from '@/dev/local-server';

import {
  buildProductData,
  buildSaleData,
  createOwnerClient,
  createSyncClient,
  logIn,
} from '../support/http-client';
import { server } from '../support/test-server';

const HOLD_SETTLE_MS = 200;

function startSecondServer() {
  return startLocalServer({ databaseUrl: server.databaseUrl, inbox: server.inbox });
}

async function addSecondClient(client) {
  return createSyncClient(await logIn(client.session.user.contact), client.storeId);
}

test('a reader misses no sale while 20 writers push concurrently', async () => {
  const writer = await createOwnerClient();
  const reader = await addSecondClient(writer);
  let isWriting = true;
  const pushSales = async () => {
    for (let index = 0; index < 5; index += 1)
      await writer.push([writer.buildChange('create_sale', buildSaleData())]);
  };
  void Promise.all(Array.from({ length: 20 }, pushSales)).finally(() => (isWriting = false));

  const saleIds = [];
  let since = '';
  for (let isLastPull = false; !isLastPull;) {
    const wasWriting = isWriting;
    const { body } = await reader.pull({ since, limit: 7 });
    saleIds.push(...(body.records.sale ?? []).map((sale) => sale.id));
    since = body.cursor;
    isLastPull = !wasWriting && !body.hasMore;
  }

  expect([saleIds.length, new Set(saleIds).size]).toEqual([100, 100]);
});

test('a push to one server process wakes a pull held by another', async () => {
  const client = await createOwnerClient();
  const secondServer = await startSecondServer();
  onTestFinished(secondServer.close);
  const { cursor } = (await client.pull()).body;
  const heldPull = client.pull({ since: cursor, wait: 55, serverUrl: secondServer.url });
  await delay(HOLD_SETTLE_MS);

  await client.push([client.buildChange('create_product', buildProductData())]);

  expect((await heldPull).body.records.product).toHaveLength(1);
}, 20_000);

test('shutting down answers the held pulls', async () => {
  const client = await createOwnerClient();
  const secondServer = await startSecondServer();
  const { cursor } = (await client.pull({ serverUrl: secondServer.url })).body;
  const heldPull = client.pull({ since: cursor, wait: 55, serverUrl: secondServer.url });
  await delay(HOLD_SETTLE_MS);

  await secondServer.close();

  expect(await heldPull).toMatchObject({ status: 200, body: { cursor } });
}, 20_000);

test('large sales make short pages', async () => {
  const writer = await createOwnerClient();
  const reader = await addSecondClient(writer);
  const { cursor } = (await reader.pull()).body;
  const [line] = buildSaleData().lines;
  const largeSale = buildSaleData({ lines: [line, ...Array(999).fill({ ...line, unitPrice: 0 })] });
  await writer.push(Array.from({ length: 20 }, () => writer.buildChange('create_sale', largeSale)));

  const { body } = await reader.pull({ since: cursor });

  expect(body.hasMore).toBe(true);
  expect(JSON.stringify(body).length).toBeLessThan(1_300_000);
});

test('a malformed cursor is refused', async () => {
  const client = await createOwnerClient();

  expect(await client.pull({ since: 'abc' })).toMatchObject({
    status: 400,
    body: { code: 'invalid_request' },
  });
});

test('an app with another protocol version is told to update', async () => {
  const client = await createOwnerClient();

  expect(await client.pull({ protocol: 0 })).toMatchObject({
    status: 426,
    body: { code: 'update_required' },
  });
});
