import { latLonSchema } from '@dinfa/core';
import { z } from 'zod';
import type { StoreDefinition } from '../storage/persistedStore';

const selectionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('current') }),
  z.object({ kind: z.literal('plot'), plotId: z.string() }),
  z.object({ kind: z.literal('point'), point: latLonSchema }),
]);
export type LocationSelection = z.infer<typeof selectionSchema>;

const locationStateSchema = z.object({
  selection: selectionSchema,
  /** Lets a cached forecast render before the first GPS fix. */
  lastPosition: latLonSchema.nullable(),
});
export type LocationState = z.infer<typeof locationStateSchema>;

export const locationStoreDefinition: StoreDefinition<LocationState> = {
  name: 'location',
  schema: locationStateSchema,
  initialState: { selection: { kind: 'current' }, lastPosition: null },
};
