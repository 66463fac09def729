import {
  createTextSchema,
  deviceCommandSchema,
  idSchema,
  mapStationVariables,
  MAX_DEVICE_COUNT,
  MAX_INGEST_READING_COUNT,
  stationSerialSchema,
  timeSchema,
} from '@dinfa/core';
import { z } from 'zod';

const MAX_UNIT_LENGTH = 16;
const MAX_ACKNOWLEDGEMENT_COUNT = 100;

// A station resends a refused batch, so one faulty sensor or timestamp must not fail the request.
const sensorValueSchema = z.number().nullish().catch(null);
const readingTimeSchema = z.iso.datetime({ offset: true }).nullish().catch(null);

const readingSchema = z.object({
  time: readingTimeSchema,
  ...mapStationVariables(() => sensorValueSchema),
});

const deviceReadingSchema = z.object({
  slot: z.int().min(1).max(MAX_DEVICE_COUNT),
  time: readingTimeSchema,
  value: sensorValueSchema,
  unit: createTextSchema(0, MAX_UNIT_LENGTH).nullish(),
});

export const ingestRequestSchema = z.object({
  serial: stationSerialSchema,
  lat: sensorValueSchema,
  lon: sensorValueSchema,
  batteryPct: sensorValueSchema,
  solarW: sensorValueSchema,
  readings: z.array(readingSchema).max(MAX_INGEST_READING_COUNT),
  deviceReadings: z.array(deviceReadingSchema).max(MAX_INGEST_READING_COUNT).optional(),
  acknowledgedCommandIds: z.array(idSchema).max(MAX_ACKNOWLEDGEMENT_COUNT).optional(),
});
export type IngestRequest = z.infer<typeof ingestRequestSchema>;

export const ingestResponseSchema = z.object({
  serverTime: timeSchema,
  acceptedCount: z.int(),
  rejectedCount: z.int(),
  commands: z.array(
    deviceCommandSchema
      .pick({ id: true, action: true })
      .extend({ slot: z.int(), durationS: z.int().optional() }),
  ),
});
export type IngestResponse = z.infer<typeof ingestResponseSchema>;
