import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { expect, test } from 'vitest';

import { fillShop } from '@/dev/large-shop';
import { runTransaction } from '@/server/database/connection';
import { listPullSources } from '@/server/sync/pull-sources';
import { selectRecordsByIds } from '@/server/sync/record-tables';

import { createOwnerDevice } from '../support/test-device';
import { server } from '../support/test-server';

/** PostgreSQL has no statistics on it, as after a restore. */
async function createUnanalysedStore() {
  await server.pool.query('ALTER TABLE sales SET (autovacuum_enabled = false)');
  const { context } = await createOwnerDevice();
  await fillShop(context, { productCount: 5, customerCount: 0, saleCount: 2000, dayCount: 1 });
  return context.storeId;
}

function countReadSales(task) {
  return runTransaction(drizzle(server.pool), async (transaction) => {
    async function getReadCount() {
      const { rows } = await transaction.execute(
        sql`SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables WHERE relname = 'sales'`,
      );
      return Number(rows[0].count);
    }
    const initialCount = await getReadCount();
    await task(transaction);
    return (await getReadCount()) - initialCount;
  });
}

test("looking up a push's sales does not read the store's history", async () => {
  const storeId = await createUnanalysedStore();
  const ids = Array.from({ length: 50 }, () => crypto.randomUUID());

  const readCount = await countReadSales((transaction) =>
    selectRecordsByIds(transaction, storeId, 'sale', ids),
  );

  expect(readCount).toBeLessThanOrEqual(50);
});

test('sizing a page does not read the rest of the history', async () => {
  const query = { storeId: await createUnanalysedStore(), deviceId: crypto.randomUUID() };
  const [source] = listPullSources(query, 'history', 0, { sale: 1 });

  const readCount = await countReadSales((transaction) => transaction.execute(source.buildSizeQuery(100)));

  expect(readCount).toBe(100);
});
