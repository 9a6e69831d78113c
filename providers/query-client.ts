import { QueryClient, type Query, type QueryFunctionContext, type QueryKey } from '@tanstack/react-query';

import type { WrittenTables } from '@/lib/database/database';
import type { StoreContext } from '@/services/context';

export const QUERY_KEYS = {
  device: ['device'],
  deviceSettings: ['device-settings'],
  unsyncedOnDevice: ['unsynced-on-device'],
  account: ['account'],
  biometrics: ['biometrics'],
  importPreview: ['import-preview'],
  storeSession: ['store-session'],
  storeData: ['store-data'],
};

/** Function names do not survive minification, so each service is numbered on first use. */
const serviceNumbers = new Map<unknown, number>();
const tablesReadByQuery = new WeakMap<Query, Set<string>>();

export function createQueryClient(): QueryClient {
  // Queries read the local database, so they run without a network and go stale only through a write.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function buildStoreQueryKey(
  context: StoreContext,
  service: unknown,
  serviceArguments: unknown[],
): QueryKey {
  if (!serviceNumbers.has(service)) serviceNumbers.set(service, serviceNumbers.size);
  return [
    ...QUERY_KEYS.storeData,
    context.storeId,
    context.userId,
    serviceNumbers.get(service),
    ...serviceArguments,
  ];
}

/** Returns a context that records which tables the running query reads. */
export function trackQueryReads(
  context: StoreContext,
  { client, queryKey }: Pick<QueryFunctionContext, 'client' | 'queryKey'>,
): StoreContext {
  const query = client.getQueryCache().find({ queryKey, exact: true });
  if (!query) return context;
  const tableNames = tablesReadByQuery.get(query) ?? new Set();
  tablesReadByQuery.set(query, tableNames);
  return { ...context, database: context.database.observeReads((tableName) => tableNames.add(tableName)) };
}

/** A hidden list keeps its pages, and so its scroll position. Any other hidden screen has its placeholder data. */
function isQueryInUse(query: Query): boolean {
  return 'getNextPageParam' in query.options ? query.getObserversCount() > 0 : query.isActive();
}

/** Refreshes only the queries that read one of `writtenTables`. */
export async function refreshQueries(client: QueryClient, writtenTables: WrittenTables): Promise<void> {
  const filters = {
    queryKey: QUERY_KEYS.storeData,
    predicate: (query: Query) =>
      writtenTables === 'all' || [...writtenTables].some((name) => tablesReadByQuery.get(query)?.has(name)),
  };
  // A query that no screen shows is dropped, so that a form never opens with outdated values.
  const unusedFilters = {
    ...filters,
    predicate: (query: Query) => filters.predicate(query) && !isQueryInUse(query),
  };
  client.removeQueries(unusedFilters);
  // Invalidation alone would let a first fetch that started before the write finish with old rows.
  await client.cancelQueries(filters);
  // The screen that wrote may have closed meanwhile.
  client.removeQueries(unusedFilters);
  await client.invalidateQueries(filters);
}
