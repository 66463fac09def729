import type { Measurement, MeasurementInput } from '@dinfa/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi, useQueryScope, useUserId } from '../accounts/useSession';
import { OWN_DATA_STALE_TIME_MS } from '../queries/queryClient';
import { useServices } from '../ServicesProvider';
import { useEnqueueWrite, usePendingEntries } from '../writes/useWrites';
import {
  applyMeasurementEntry,
  createMeasurementsKey,
  type ListedMeasurement,
} from './measurementWrites';

interface MeasurementsState {
  /** The server's measurements with the queued changes applied, newest first. */
  measurements: ListedMeasurement[];
  query: UseQueryResult<Measurement[]>;
}

export function useMeasurements(): MeasurementsState {
  const query = useQuery({
    queryKey: createMeasurementsKey(useQueryScope()),
    queryFn: useApi().measurements.listMeasurements,
    enabled: useUserId() !== null,
    staleTime: OWN_DATA_STALE_TIME_MS,
  });
  const entries = usePendingEntries('measurement');
  const measurements = useMemo(
    () => entries.reduce(applyMeasurementEntry, query.data ?? []),
    [entries, query.data],
  );
  return { measurements, query };
}

export function useSaveMeasurement(): (input: MeasurementInput) => Promise<void> {
  const { createId } = useServices();
  const enqueueWrite = useEnqueueWrite();
  return (input) =>
    enqueueWrite({ entity: 'measurement', operation: 'create', entityId: createId(), input });
}

export function useDeleteMeasurement(): (id: string) => Promise<void> {
  const enqueueWrite = useEnqueueWrite();
  return (id) => enqueueWrite({ entity: 'measurement', operation: 'delete', entityId: id });
}
