import { z } from 'zod';
import { timeSchema } from '../common';
import { latLonQuerySchema } from '../geometry';

export const satelliteFramesQuerySchema = latLonQuerySchema
  .partial()
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lat'],
    message: 'must be given together with lon',
  });
export type SatelliteFramesQuery = z.infer<typeof satelliteFramesQuerySchema>;

const satelliteFrameSchema = z.object({
  time: timeSchema,
  /** An absolute URL with the placeholders {z}, {x} and {y}. */
  tileUrlTemplate: z.string(),
});
export type SatelliteFrame = z.infer<typeof satelliteFrameSchema>;

/** Oldest first. `frames` is empty only when no satellite covers the position. */
export const satelliteFramesSchema = z.object({ frames: z.array(satelliteFrameSchema) });
export type SatelliteFrames = z.infer<typeof satelliteFramesSchema>;
