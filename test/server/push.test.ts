import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { buildProductData, buildSaleData, createOwnerClient } from '../support/http-client';
import { selectServerRows } from '../support/test-server';

function listStatuses(response) {
  return response.body.outcomes.map((outcome) => outcome.status);
}

test('a sale pushed by several concurrent requests is booked once, and each is acknowledged alike', async () => {
  const client = await createOwnerClient();
  const change = client.buildChange('create_sale', buildSaleData());

  const responses = await Promise.all([
    client.push([change]),
    client.push([change, change]),
    client.push([change]),
  ]);

  const outcomes = responses.flatMap((response) => response.body.outcomes);
  expect(outcomes).toEqual(Array(4).fill({ id: change.id, status: 200, version: outcomes[0].version }));
  expect((await client.pull()).body.balances).toMatchObject([{ amount: -2000 }]);
});

test.each([
  ['a negative price', { data: buildProductData({ salePrice: -1 }) }],
  ['a NUL character', { data: buildProductData({ name: 'a\u0000b' }) }],
  ['a field that the kind lacks', { data: buildProductData({ stockQty: 5 }) }],
  ['an unknown kind', { kind: 'create_stock_movement' }],
  ['a malformed time', { at: 'yesterday' }],
])('a change with %s is refused and the rest of its batch applies', async (_description, fields) => {
  const client = await createOwnerClient();
  const invalidChange = { ...client.buildChange('create_product', buildProductData()), ...fields };

  const response = await client.push([invalidChange, client.buildChange('create_sale', buildSaleData())]);

  expect(listStatuses(response)).toEqual([422, 200]);
});

test.each([
  ['totals_mismatch', { data: buildSaleData({ total: 2000 }) }],
  ['totals_mismatch', { data: buildSaleData({ pointsEarned: 500 }) }],
  ['currency_mismatch', { data: buildSaleData({ currency: 'NGN' }) }],
  ['author_mismatch', { authorId: randomUUID() }],
])('a sale is set aside, outside every balance, for %s', async (reason, fields) => {
  const client = await createOwnerClient();

  const response = await client.push([{ ...client.buildChange('create_sale', buildSaleData()), ...fields }]);

  const { records, balances } = (await client.pull()).body;
  expect(listStatuses(response)).toEqual([202]);
  expect(records.setAside).toMatchObject([{ reason }]);
  expect(balances).toEqual([]);
});

test("an edit cannot reach another store's record", async () => {
  const victim = await createOwnerClient();
  const creation = victim.buildChange('create_product', buildProductData());
  await victim.push([creation]);
  const other = await createOwnerClient();

  const response = await other.push([
    other.buildChange('update_product', { id: creation.id, fields: { name: 'X' } }),
  ]);

  expect(listStatuses(response)).toEqual([404]);
});

test('a price change writes an activity entry with the old and new price', async () => {
  const client = await createOwnerClient();
  const creation = client.buildChange('create_product', buildProductData());
  const fields = { salePrice: 1250, priceCurrency: 'XOF' };

  await client.push([creation, client.buildChange('update_product', { id: creation.id, fields })]);

  expect(await selectServerRows('activity_entries', client.storeId)).toContainEqual(
    expect.objectContaining({ action: 'price_changed', old_value: '1180', new_value: '1250' }),
  );
});

test('a batch above the limit is refused whole', async () => {
  const client = await createOwnerClient();

  const response = await client.push(Array.from({ length: 501 }, () => ({ id: randomUUID() })));

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});
