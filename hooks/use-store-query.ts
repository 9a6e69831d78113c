import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { Page } from '@/lib/database/search';
import { buildStoreQueryKey, trackQueryReads } from '@/providers/query-client';
import { useStoreSession } from '@/providers/store-provider';
import type { StoreContext } from '@/services/context';

const PAGE_SIZE = 30;

/** `data` is undefined while the first result loads. It keeps the previous result while the arguments change. */
export type QueryState<Data> = { data: Data | undefined; error: Error | null; retry: () => void };

export type PagedQueryState<Item> = QueryState<Item[]> & { loadMore: () => void };

/** Runs a read service, and again after each write to a table that it read. A hidden screen waits for its focus. */
export function useStoreQuery<Arguments extends unknown[], Data>(
  service: (context: StoreContext, ...serviceArguments: Arguments) => Promise<Data>,
  ...serviceArguments: Arguments
): QueryState<Data> {
  const { context } = useStoreSession();
  const { data, error, refetch } = useQuery({
    queryKey: buildStoreQueryKey(context, service, serviceArguments),
    queryFn: (query) => service(trackQueryReads(context, query), ...serviceArguments),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
  return { data, error, retry: () => void refetch() };
}

/** Runs a read service once for the lifetime of the calling component. */
export function useStoreSnapshot<Data>(service: (context: StoreContext) => Promise<Data>): QueryState<Data> {
  const { context } = useStoreSession();
  const { data, error, refetch } = useQuery({
    queryKey: buildStoreQueryKey(context, service, ['snapshot']),
    queryFn: () => service(context),
    gcTime: 0,
  });
  return { data, error, retry: () => void refetch() };
}

export function usePagedQuery<Filter, Item>(
  service: (context: StoreContext, filter: Filter, page: Page) => Promise<Item[]>,
  filter: NoInfer<Filter>,
): PagedQueryState<Item> {
  const { context } = useStoreSession();
  const { data, error, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({
    queryKey: buildStoreQueryKey(context, service, ['pages', filter]),
    queryFn: (query) =>
      service(trackQueryReads(context, query), filter, { offset: query.pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
  return {
    data: data?.pages.flat(),
    error,
    retry: () => void refetch(),
    loadMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
