import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, timeSchema } from '../common';
import { latLonSchema } from '../geometry';
import { ALERT_THRESHOLDS, ALERT_TYPES, MAX_TEMPERATURE_WINDOW_H } from './thresholds';

const MAX_PUSH_TOKEN_LENGTH = 512;

/** The `plotId` of a rule that follows the phone's position. */
export const CURRENT_LOCATION_ID = 'current';

/** The Android notification channel that the app creates and the server addresses. */
export const ALERT_CHANNEL_ID = 'alerts';

const alertTypeSchema = z.enum(ALERT_TYPES);
const alertPlotIdSchema = z.union([z.literal(CURRENT_LOCATION_ID), idSchema]);

export const alertRuleInputSchema = z
  .object({
    plotId: alertPlotIdSchema,
    type: alertTypeSchema,
    enabled: z.boolean(),
    threshold: z.number(),
    windowH: z.int().min(1).max(MAX_TEMPERATURE_WINDOW_H).nullish(),
  })
  .superRefine(({ type, threshold }, context) => {
    const { min, max } = ALERT_THRESHOLDS[type];
    if (threshold >= min && threshold <= max) return;
    const message = `must be from ${min} to ${max} when type is "${type}"`;
    context.addIssue({ code: 'custom', path: ['threshold'], message });
  });
export type AlertRuleInput = z.infer<typeof alertRuleInputSchema>;

export const newAlertRuleSchema = alertRuleInputSchema.safeExtend({ id: idSchema });
export type NewAlertRule = z.infer<typeof newAlertRuleSchema>;

export const alertRuleSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  plotId: alertPlotIdSchema,
  type: alertTypeSchema,
  enabled: z.boolean(),
  threshold: z.number(),
  windowH: z.int().nullable(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;
export const alertRulePageSchema = createPageSchema(alertRuleSchema);

export const alertEventSchema = z.object({
  id: idSchema,
  ruleId: idSchema,
  ownerId: idSchema,
  plotId: alertPlotIdSchema,
  /** Null for the current location. */
  plotName: z.string().nullable(),
  type: alertTypeSchema,
  firedAt: timeSchema,
  forecastTime: timeSchema,
  timeZone: z.string(),
  /** The weather code, mm/h, km/h or the signed change in °C, by `type`. */
  value: z.number(),
  read: z.boolean(),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;
export const alertEventPageSchema = createPageSchema(alertEventSchema);

export const alertEventUpdateSchema = z.object({ read: z.boolean() });
export type AlertEventUpdate = z.infer<typeof alertEventUpdateSchema>;

export const pushTokenSchema = z.object({
  token: createTextSchema(1, MAX_PUSH_TOKEN_LENGTH),
  platform: z.enum(['android', 'ios']),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

export const alertDeliverySchema = z.object({
  /** False when the server has no push gateway. */
  isPushAvailable: z.boolean(),
  /** The position that current-location rules are evaluated at. */
  location: latLonSchema.extend({ updatedAt: timeSchema }).nullable(),
});
export type AlertDelivery = z.infer<typeof alertDeliverySchema>;
