import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { PUBLIC_ROUTES, SESSION_ROUTES } from '@/domain/account/protocol';
import { buildSaleFields, EMPTY_CART } from '@/domain/cart';
import { LIMITS } from '@/domain/limits';

import { buildSaleData, createOwnerClient, postJson, pullRecords, pushChange } from '../support/http-client';
import { STORE_SETUP } from '../support/records';
import { SAMPLE_CHANGES } from '../support/sample-changes';
import { spawnServer } from '../support/server-process';
import { generateContact, server } from '../support/test-server';

test('oversized bodies are refused by a server with a small heap, which goes on serving', async () => {
  const client = await createOwnerClient();
  const { url } = await spawnServer({ NODE_OPTIONS: '--max-old-space-size=256' });
  const bodies = {
    unzippedSize: Buffer.alloc(100 * 1024 * 1024, ' '),
    nesting: `{"changes":${'['.repeat(500_000)}${']'.repeat(500_000)}}`,
    itemCount: `{"changes":[${'0,'.repeat(1_500_000)}0]}`,
    keyCount: JSON.stringify({ changes: [{ ...Array(100_000).fill(0) }] }),
  };
  const headers = {
    authorization: `Bearer ${client.session.sessionToken}`,
    'content-type': 'application/json',
    'content-encoding': 'gzip',
  };

  for (const [name, body] of Object.entries(bodies)) {
    const { status } = await fetch(url + client.pushPath, { method: 'POST', headers, body: gzipSync(body) });
    expect([name, status]).toEqual([name, 413]);
  }
  expect((await client.pull({ serverUrl: url })).status).toBe(200);
});

test('the largest sale that the app allows is accepted', async () => {
  const client = await createOwnerClient();
  const line = {
    nameSnapshot: '€'.repeat(LIMITS.nameLength),
    unitPrice: 999_999_999,
    qty: 1000,
    lineDiscount: 0,
    vatExempt: false,
    pack: { name: '€'.repeat(LIMITS.codeLength), size: LIMITS.quantity },
  };
  const lines = Array.from({ length: LIMITS.saleLineCount }, () => ({ ...line, productId: randomUUID() }));
  const [store] = (await pullRecords(client)).store;

  const data = buildSaleFields({ ...EMPTY_CART, lines }, { method: 'cash', tendered: null }, store, {
    number: 'TST-0001',
    at: store.createdAt,
  });

  expect((await pushChange(client, 'create_sale', data)).status).toBe(200);
});

describe('a generated malformed request never gives a 500', () => {
  const valueArbitrary = fc.oneof(
    fc.constantFrom(
      null,
      '',
      ' ',
      '\0',
      '\ud800',
      -1,
      0,
      1,
      999,
      0.5,
      2 ** 31,
      LIMITS.amount,
      2 ** 53,
      1e308,
      true,
      [],
      {},
      '9999-12-31',
      '2000-01-01T00:00:00.000Z',
      '9999-12-31T23:59:59.999Z',
    ),
    fc.uuid(),
    fc.jsonValue({ maxDepth: 2 }),
  );

  /** Replaces the value that `steps` lead to. */
  function replaceValue(value, [step, ...laterSteps], replacement) {
    const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
    if (step === undefined || keys.length === 0) return replacement;
    const key = keys[step % keys.length];
    return Object.assign(structuredClone(value), {
      [key]: replaceValue(value[key], laterSteps, replacement),
    });
  }

  function sampleMutations(value, numRuns) {
    return fc
      .sample(fc.tuple(fc.array(fc.nat(30), { minLength: 1, maxLength: 4 }), valueArbitrary), { numRuns })
      .map(([steps, replacement]) => replaceValue(value, steps, replacement));
  }

  test('as a change of any kind', async () => {
    const client = await createOwnerClient();
    for (const [kind, { buildData }] of Object.entries(SAMPLE_CHANGES)) {
      const data = await buildData(client);
      const changes = [
        ...sampleMutations(data, 150).map((mutation) => client.buildChange(kind, mutation)),
        ...sampleMutations(client.buildChange(kind, data), 60).map((change) => ({
          ...change,
          id: randomUUID(),
        })),
      ];

      expect([kind, (await client.push(changes)).status]).toEqual([kind, 200]);
    }
  });

  test('as a pull', async () => {
    const client = await createOwnerClient();

    for (const query of sampleMutations(
      { since: 'A1', limit: 1, seen: '1-1.', dropped: 'team', echo: true, storeId: client.storeId },
      100,
    )) {
      expect((await client.pull(query)).status).toBeLessThan(500);
    }
  });

  test('to any other route', async () => {
    const { session, storeId } = await createOwnerClient();
    const values = {
      ...STORE_SETUP,
      storeId,
      storeIds: [storeId],
      contact: generateContact(),
      language: 'fr',
      code: '123456',
      isEnabled: true,
      state: 'synced',
    };
    const buildValue = (name) =>
      values[name] ?? (/^id$|Id$/.test(name) ? randomUUID() : 'a1b'.repeat(21) + 'c');

    for (const [path, { body }] of Object.entries({ ...PUBLIC_ROUTES, ...SESSION_ROUTES }).filter(
      ([name]) => name !== '/auth/sign-out',
    )) {
      for (const mutation of sampleMutations(
        Object.fromEntries(Object.keys(body.shape).map((name) => [name, buildValue(name)])),
        25,
      )) {
        expect(
          (await postJson(path, mutation, session.sessionToken)).status,
          `${path} ${JSON.stringify(mutation)}`,
        ).not.toBe(500);
      }
    }
  });
});

test("one store's flood does not starve another", async () => {
  const [flooder, neighbour] = [await createOwnerClient(), await createOwnerClient()];
  const lockHolder = await server.pool.connect();
  await lockHolder.query('BEGIN');
  await lockHolder.query('SELECT 1 FROM store_counters WHERE store_id = $1 FOR UPDATE', [flooder.storeId]);
  const flood = Array.from({ length: 100 }, () => pushChange(flooder, 'create_sale', buildSaleData()));
  expect((await Promise.race(flood)).status).toBe(429);

  const outcome = await pushChange(neighbour, 'create_sale', buildSaleData());

  lockHolder.release(true);
  await Promise.all(flood);
  expect(outcome.status).toBe(200);
});
