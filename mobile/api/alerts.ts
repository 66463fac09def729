import {
  alertDeliverySchema,
  alertEventPageSchema,
  alertEventSchema,
  alertRulePageSchema,
  alertRuleSchema,
  type AlertDelivery,
  type AlertEvent,
  type AlertRule,
  type AlertRuleInput,
  type LatLon,
  type NewAlertRule,
  type Page,
  type PushToken,
} from '@dinfa/core';
import type { HttpClient } from './httpClient';

export interface AlertsApi {
  listRules: () => Promise<AlertRule[]>;
  createRule: (rule: NewAlertRule) => Promise<AlertRule>;
  updateRule: (id: string, input: AlertRuleInput) => Promise<AlertRule>;
  listEvents: (cursor: string | null) => Promise<Page<AlertEvent>>;
  markEventRead: (id: string) => Promise<AlertEvent>;
  getDelivery: () => Promise<AlertDelivery>;
  saveLocation: (point: LatLon) => Promise<void>;
  savePushToken: (pushToken: PushToken) => Promise<void>;
}

export function createAlertsApi(http: HttpClient): AlertsApi {
  return {
    listRules: () => http.fetchAllPages(alertRulePageSchema, '/alert-rules'),
    createRule: (body) =>
      http.fetchJson(alertRuleSchema, { method: 'POST', path: '/alert-rules', body }),
    updateRule: (id, body) =>
      http.fetchJson(alertRuleSchema, { method: 'PUT', path: `/alert-rules/${id}`, body }),
    listEvents: (cursor) =>
      http.fetchJson(alertEventPageSchema, { path: '/alert-events', query: { cursor } }),
    markEventRead: (id) =>
      http.fetchJson(alertEventSchema, {
        method: 'PATCH',
        path: `/alert-events/${id}`,
        body: { read: true },
      }),
    getDelivery: () => http.fetchJson(alertDeliverySchema, { path: '/me/alert-delivery' }),
    saveLocation: (body) => http.sendRequest({ method: 'PUT', path: '/me/location', body }),
    savePushToken: (body) => http.sendRequest({ method: 'PUT', path: '/me/push-token', body }),
  };
}
