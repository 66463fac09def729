import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, timeSchema } from '../common';
import { latLonSchema, MAX_POLYGON_POINT_COUNT, radiusSchema } from '../geometry';

export const MAX_PLOT_COUNT = 500;
export const MAX_PLOT_NAME_LENGTH = 60;
export const MAX_CROP_NOTE_LENGTH = 200;

export const plotKindSchema = z.enum(['point', 'polygon', 'circle']);
export type PlotKind = z.infer<typeof plotKindSchema>;

export const plotDetailsSchema = z.object({
  name: createTextSchema(1, MAX_PLOT_NAME_LENGTH),
  cropNote: createTextSchema(0, MAX_CROP_NOTE_LENGTH).nullish(),
});

/** A pin or a circle has its centre as the only point. */
export const plotShapeSchema = z.object({
  kind: plotKindSchema,
  points: z.array(latLonSchema).max(MAX_POLYGON_POINT_COUNT),
  radiusM: radiusSchema.nullish(),
});
export type PlotShape = z.infer<typeof plotShapeSchema>;

export const plotInputSchema = z
  .object({ ...plotDetailsSchema.shape, ...plotShapeSchema.shape })
  .refine((plot) => plot.kind === 'polygon' || plot.points.length === 1, {
    path: ['points'],
    message: 'must hold exactly 1 point when kind is "point" or "circle"',
  })
  .refine((plot) => plot.kind !== 'circle' || typeof plot.radiusM === 'number', {
    path: ['radiusM'],
    message: 'is required when kind is "circle"',
  });
export type PlotInput = z.infer<typeof plotInputSchema>;

export const newPlotSchema = plotInputSchema.safeExtend({ id: idSchema });
export type NewPlot = z.infer<typeof newPlotSchema>;

export const plotSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  kind: plotKindSchema,
  points: z.array(latLonSchema),
  centerLat: z.number(),
  centerLon: z.number(),
  radiusM: z.number().nullable(),
  areaM2: z.number(),
  cropNote: z.string().nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});
export type Plot = z.infer<typeof plotSchema>;

export const plotPageSchema = createPageSchema(plotSchema);
