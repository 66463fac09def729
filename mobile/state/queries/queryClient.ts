import { HOUR_MS, MINUTE_MS } from '@dinfa/core';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isRequestError } from '../../api/errors';
import type { CrashReporter } from '../dependencies';
import type { AppQueryKey } from './queryKeys';

/** For lists that only their owner changes. A write on this phone updates the cache itself. */
export const OWN_DATA_STALE_TIME_MS = HOUR_MS;

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  const onError = (error: Error): void => {
    if (!isRequestError(error)) crashReporter.recordError(error);
  };
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // 'always' makes an offline request fail, which a screen can explain, instead of pause.
      mutations: { networkMode: 'always', gcTime: 0 },
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: MINUTE_MS,
        // Collecting a query would also remove it from storage. Stored queries expire at start-up.
        gcTime: Infinity,
      },
    },
  });
}

/**
 * Applies a confirmed write to a cached query. A fetch in flight may predate the write, so it is
 * restarted.
 */
export async function updateCachedQuery<Data>(
  queryClient: QueryClient,
  queryKey: AppQueryKey,
  updateData: (data: Data) => Data,
): Promise<void> {
  const filters = { queryKey, exact: true };
  const state = queryClient.getQueryState(queryKey);
  await queryClient.cancelQueries(filters);
  queryClient.setQueryData<Data>(queryKey, (data) => data && updateData(data));
  if (state?.fetchStatus === 'fetching' || state?.status !== 'success') {
    void queryClient.invalidateQueries(filters);
  }
}
