import { keepPreviousData, QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';

import { createQueryClient, QUERY_KEYS, refreshQueries } from '@/providers/query-client';

async function writeBehindHiddenScreen() {
  const client = createQueryClient();
  const options = {
    queryKey: [...QUERY_KEYS.storeData, 'points'],
    queryFn: async () => 5,
    placeholderData: keepPreviousData,
  };
  client.setQueryData(options.queryKey, 0);
  const hiddenObserver = new QueryObserver(client, { ...options, enabled: false });
  onTestFinished(hiddenObserver.subscribe(() => {}));
  await refreshQueries(client, 'all');
  return { client, options, hiddenObserver };
}

test('a new screen never gets the outdated result of a hidden one', async () => {
  const { client, options } = await writeBehindHiddenScreen();

  expect(new QueryObserver(client, options).getCurrentResult().data).toBeUndefined();
});

test('a hidden screen shows its previous result until the new one is read', async () => {
  const { options, hiddenObserver } = await writeBehindHiddenScreen();

  hiddenObserver.setOptions(options);

  expect(hiddenObserver.getCurrentResult().data).toBe(0);
  await expect.poll(() => hiddenObserver.getCurrentResult().data).toBe(5);
});

test('a screen that closes right after its write leaves no outdated result behind', async () => {
  const client = createQueryClient();
  const options = { queryKey: [...QUERY_KEYS.storeData, 'points'], queryFn: async () => 5 };
  client.setQueryData(options.queryKey, 0);
  const closeScreen = new QueryObserver(client, options).subscribe(() => {});

  const refresh = refreshQueries(client, 'all');
  closeScreen();
  await refresh;

  expect(new QueryObserver(client, options).getCurrentResult().data).toBeUndefined();
});
