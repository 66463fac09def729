import type { Page } from '@dinfa/core';
import {
  noop,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { AppQueryKey } from './queryKeys';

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
    refetchOnMount: 'always',
    initialData: () => findInitialData?.()?.data,
    initialDataUpdatedAt: () => findInitialData?.()?.updatedAt,
  });
  return {
    items: useMemo(() => listPageItems(query.data), [query.data]),
    query,
    loadNextPage: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    refreshList: () =>
      queryClient.infiniteQuery({ ...options, pages: 1, staleTime: 0 }).catch(noop),
  };
}
