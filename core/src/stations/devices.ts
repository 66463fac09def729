import { z } from 'zod';
import { createTextSchema, idSchema, timeSchema } from '../common';
import {
  MAX_COMMAND_DURATION_MINUTES,
  MAX_DEVICE_COUNT,
  MAX_DEVICE_NAME_LENGTH,
  MAX_DEVICE_TYPE_LENGTH,
} from './limits';

export const DEVICE_SLOTS = Array.from({ length: MAX_DEVICE_COUNT }, (_, index) => index + 1);

/** The direction is the device's own: `send` reports values and `receive` takes commands. */
export const deviceDirectionSchema = z.enum(['send', 'receive', 'both']);
export type DeviceDirection = z.infer<typeof deviceDirectionSchema>;

export const deviceInputSchema = z.object({
  name: createTextSchema(1, MAX_DEVICE_NAME_LENGTH),
  type: createTextSchema(1, MAX_DEVICE_TYPE_LENGTH),
  direction: deviceDirectionSchema,
});
export type DeviceInput = z.infer<typeof deviceInputSchema>;

export const deviceParamsSchema = z.object({ id: idSchema, deviceId: idSchema });
export type DeviceParams = z.infer<typeof deviceParamsSchema>;

const MAX_COMMAND_DURATION_S = MAX_COMMAND_DURATION_MINUTES * 60;

export const deviceCommandInputSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('on'), durationS: z.int().min(1).max(MAX_COMMAND_DURATION_S) }),
  z.object({ action: z.literal('off') }),
]);
export type DeviceCommandInput = z.infer<typeof deviceCommandInputSchema>;

export const deviceCommandSchema = z.object({
  id: idSchema,
  action: z.enum(['on', 'off']),
  durationS: z.number().nullable(),
  /** `expired` was never sent to the station. `unconfirmed` was sent but not acknowledged in time. */
  state: z.enum(['pending', 'done', 'expired', 'unconfirmed']),
  createdAt: timeSchema,
});
export type DeviceCommand = z.infer<typeof deviceCommandSchema>;

export const externalDeviceSchema = z.object({
  id: idSchema,
  stationId: idSchema,
  slot: z.number(),
  name: z.string(),
  type: z.string(),
  direction: deviceDirectionSchema,
  latestReading: z
    .object({ time: timeSchema, value: z.number(), unit: z.string().nullable() })
    .nullable(),
  latestCommand: deviceCommandSchema.nullable(),
  /** When the last acknowledged "on" command ends. An acknowledged "off" command clears it. */
  runningUntil: timeSchema.nullable(),
});
export type ExternalDevice = z.infer<typeof externalDeviceSchema>;

/** Returns the lowest slot that none of `devices` uses. */
export function findFreeSlot(devices: readonly { slot: number }[]): number | undefined {
  return DEVICE_SLOTS.find((slot) => devices.every((device) => device.slot !== slot));
}
