import {
  calculateMeasurement,
  idSchema,
  measurementInputSchema,
  type Measurement,
} from '@dinfa/core';
import { z } from 'zod';
import { updateCachedQuery } from '../queries/queryClient';
import type { AppQueryKey } from '../queries/queryKeys';
import { removeItem, upsertItem } from '../writes/listUpdates';
import type { QueueEntry } from '../writes/QueueStorage';
import { ignoreNotFound, type WriteContext } from '../writes/writeContext';

const baseSchema = z.object({ entity: z.literal('measurement'), entityId: idSchema });
export const measurementWriteSchema = z.union([
  baseSchema.extend({ operation: z.literal('create'), input: measurementInputSchema }),
  baseSchema.extend({ operation: z.literal('delete') }),
]);
type MeasurementWrite = z.infer<typeof measurementWriteSchema>;

/** `isPending` marks a measurement that has not reached the server. */
export type ListedMeasurement = Measurement & { isPending?: boolean };

export function createMeasurementsKey(scope: string): AppQueryKey {
  return [scope, 'measurements'];
}

export async function sendMeasurementWrite(
  write: MeasurementWrite,
  { api, services: { queryClient }, userId }: WriteContext,
): Promise<void> {
  const { entityId: id } = write;
  const key = createMeasurementsKey(userId);
  if (write.operation === 'delete') {
    await api.measurements.deleteMeasurement(id).catch(ignoreNotFound);
    return updateCachedQuery<Measurement[]>(queryClient, key, (items) => removeItem(items, id));
  }
  const created = await api.measurements.createMeasurement({ ...write.input, id });
  return updateCachedQuery<Measurement[]>(queryClient, key, (items) => upsertItem(items, created));
}

/** Returns `measurements` as they will be once the server has applied the entry. */
export function applyMeasurementEntry(
  measurements: ListedMeasurement[],
  { write, userId, createdAt }: QueueEntry<MeasurementWrite>,
): ListedMeasurement[] {
  if (write.operation === 'delete') return removeItem(measurements, write.entityId);
  return upsertItem(measurements, {
    ...write.input,
    ...calculateMeasurement(write.input),
    id: write.entityId,
    ownerId: userId,
    createdAt,
    isPending: true,
  });
}
