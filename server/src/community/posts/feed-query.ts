import {
  idSchema,
  latLonQuerySchema,
  MAX_FEED_RADIUS_KM,
  queryNumberSchema,
  getPostPoint,
} from '@dinfa/core';
import { z } from 'zod';
import { pageQuerySchema } from '../../http/paging';

export const feedQuerySchema = z
  .object({
    ...pageQuerySchema.shape,
    ...latLonQuerySchema.partial().shape,
    radiusKm: queryNumberSchema.pipe(z.number().positive().max(MAX_FEED_RADIUS_KM)).optional(),
    authorId: idSchema.optional(),
    following: z.stringbool({ truthy: ['true'], falsy: ['false'] }).optional(),
  })
  .refine((query) => query.radiusKm === undefined || getPostPoint(query), {
    path: ['radiusKm'],
    message: 'requires lat and lon',
  });
export type FeedQuery = z.infer<typeof feedQuerySchema>;
