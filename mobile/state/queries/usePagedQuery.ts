import { MINUTE_MS, type Page } from '@dinfa/core';
import {
  focusManager,
  hashKey,
  noop,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { AppQueryKey } from './queryKeys';

/** Up to this age, a list of several pages keeps them when the app returns to the foreground. */
const MAX_RETAINED_PAGES_AGE_MS = 15 * MINUTE_MS;

type Cursor = string | null;
export type Pages<Item> = InfiniteData<Page<Item>, Cursor>;

/** Data from another query's cache that a query shows until its own first response. */
export interface CachedData<Data> {
  data: Data;
  updatedAt: number;
}

interface PagedQueryOptions<Item> {
  queryKey: AppQueryKey;
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>;
  isEnabled?: boolean;
  findInitialData?: () => CachedData<Pages<Item>> | undefined;
}

export interface PagedList<Item> {
  items: Item[];
  query: UseInfiniteQueryResult;
  loadNextPage: () => void;
  /** Replaces all pages with a new first page. A failure keeps them and sets `query.error`. */
  refreshList: () => Promise<unknown>;
}

export function listPageItems<Item>(pages: Pages<Item> | undefined): Item[] {
  return pages?.pages.flatMap((page) => page.items) ?? [];
}

export function mapPages<Item>(
  data: Pages<Item>,
  mapItems: (items: Item[], pageIndex: number) => Item[],
): Pages<Item> {
  return {
    ...data,
    pages: data.pages.map((page, index) => ({ ...page, items: mapItems(page.items, index) })),
  };
}

function hasSeveralPages(data: Pages<unknown> | undefined): boolean {
  return data !== undefined && data.pages.length > 1;
}

/**
 * An automatic refetch would download every loaded page again, so a list of several pages is reset
 * to its first page instead.
 */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  isEnabled,
  findInitialData,
}: PagedQueryOptions<Item>): PagedList<Item> {
  const queryClient = useQueryClient();
  const options = {
    queryKey,
    queryFn: ({ pageParam }: { pageParam: Cursor }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
  };
  const query = useInfiniteQuery<Page<Item>, Error, Pages<Item>, AppQueryKey, Cursor>({
    ...options,
    enabled: isEnabled,
    refetchOnMount: ({ state }) => (hasSeveralPages(state.data) ? false : 'always'),
    refetchOnWindowFocus: ({ state }) => !hasSeveralPages(state.data),
    refetchOnReconnect: ({ state }) => !hasSeveralPages(state.data),
    initialData: () => findInitialData?.()?.data,
    initialDataUpdatedAt: () => findInitialData?.()?.updatedAt,
  });
  const refreshList = (): Promise<unknown> =>
    queryClient.infiniteQuery({ ...options, pages: 1, staleTime: 0 }).catch(noop);

  const resetOldPages = useEffectEvent((minAgeMs: number) => {
    const isOld = Date.now() - query.dataUpdatedAt >= minAgeMs;
    if (hasSeveralPages(query.data) && isOld) void refreshList();
  });
  const queryHash = hashKey(queryKey);
  useEffect(() => {
    resetOldPages(0);
    return focusManager.subscribe((isForeground) => {
      if (isForeground) resetOldPages(MAX_RETAINED_PAGES_AGE_MS);
    });
  }, [queryHash]);

  return {
    items: useMemo(() => listPageItems(query.data), [query.data]),
    query,
    loadNextPage: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    refreshList,
  };
}
