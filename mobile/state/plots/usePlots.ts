import type { Plot } from '@dinfa/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi, useQueryScope, useUserId } from '../accounts/useSession';
import { OWN_DATA_STALE_TIME_MS } from '../queries/queryClient';
import { usePendingEntries } from '../writes/useWrites';
import { applyPlotEntry, createPlotsKey, type ListedPlot } from './plotWrites';

interface PlotsState {
  /** The server's plots with the queued changes applied, newest first. Empty for a guest. */
  plots: ListedPlot[];
  query: UseQueryResult<Plot[]>;
}

export function usePlots(): PlotsState {
  const api = useApi();
  const query = useQuery({
    queryKey: createPlotsKey(useQueryScope()),
    queryFn: api.plots.listPlots,
    enabled: useUserId() !== null,
    staleTime: OWN_DATA_STALE_TIME_MS,
  });
  const entries = usePendingEntries('plot');
  const plots = useMemo(
    () => entries.reduce(applyPlotEntry, query.data ?? []),
    [entries, query.data],
  );
  return { plots, query };
}
