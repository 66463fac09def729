import { randomUUID } from 'node:crypto';
import type { AlertDelivery, AlertEvent, AlertRule, PushToken } from '@dinfa/core';
import type { AlertsApi } from '../../../api/alerts';

const RAIN_RULE = { plotId: 'current', type: 'rain', enabled: true, threshold: 10, windowH: null };

/** Holds the alerts of one user. */
export class FakeAlerts {
  readonly rules = new Map<string, AlertRule>();
  readonly events: AlertEvent[] = [];
  readonly delivery: AlertDelivery = { isPushAvailable: true, location: null };
  pushToken: PushToken | null = null;

  addRule({ id = randomUUID(), ...overrides }: Partial<AlertRule> = {}) {
    return this.rules.set(id, { ...RAIN_RULE, ...overrides, id }).get(id);
  }

  addEvent(overrides: Partial<AlertEvent> = {}) {
    this.events.unshift({
      id: randomUUID(),
      ruleId: 'rule',
      plotId: randomUUID(),
      plotName: 'North field',
      type: 'rain',
      firedAt: '2027-01-07T03:00:00Z',
      forecastTime: '2027-01-07T08:00:00Z',
      timeZone: 'Asia/Bangkok',
      value: 15,
      read: false,
      ...overrides,
    });
  }

  createApi(): AlertsApi {
    return {
      listRules: async () => [...this.rules.values()],
      createRule: async (rule) => this.addRule(rule),
      updateRule: async (id, input) => this.addRule({ ...input, id }),
      listEvents: async () => ({ items: this.events, nextCursor: null }),
      markEventRead: async (id) =>
        Object.assign(
          this.events.find((event) => event.id === id),
          { read: true },
        ),
      getDelivery: async () => this.delivery,
      saveLocation: async (point) => {
        this.delivery.location = { ...point, updatedAt: new Date().toISOString() };
      },
      savePushToken: async (pushToken) => {
        this.pushToken = pushToken;
      },
    };
  }
}
