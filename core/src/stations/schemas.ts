import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, timeSchema } from '../common';
import { externalDeviceSchema } from './devices';
import { MAX_STATION_NAME_LENGTH } from './limits';
import { stationPairingSchema } from './pairing';
import { stationReadingSchema } from './readings';
import { stationStatusSchema } from './status';

export const stationUpdateSchema = z.object({ name: createTextSchema(1, MAX_STATION_NAME_LENGTH) });
export type StationUpdate = z.infer<typeof stationUpdateSchema>;

export const stationLinkSchema = stationPairingSchema.extend(stationUpdateSchema.shape);
export type StationLink = z.infer<typeof stationLinkSchema>;

/** Each nullable field is null until the station reports it. */
export const stationSchema = z.object({
  id: idSchema,
  serial: z.string(),
  ownerId: idSchema,
  name: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  lastSeenAt: timeSchema.nullable(),
  batteryPct: z.number().nullable(),
  solarW: z.number().nullable(),
  status: stationStatusSchema,
});
export type Station = z.infer<typeof stationSchema>;

export const stationPageSchema = createPageSchema(stationSchema);

export const stationDetailSchema = stationSchema.extend({
  latestReading: stationReadingSchema.nullable(),
  /** The sum of rain and the mean of PM2.5. */
  last24Hours: stationReadingSchema.pick({ rainMm: true, pm2_5: true }),
  devices: z.array(externalDeviceSchema),
});
export type StationDetail = z.infer<typeof stationDetailSchema>;
