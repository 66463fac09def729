import { KHON_KAEN } from '../../../core/test/builders';
import type { RouteAccessTable } from '../support/route-access';
import { createRule, listEvents, runEvaluator } from './requests';

async function createEvent(owner, server) {
  await createRule(owner, { type: 'wind', threshold: 1 });
  await runEvaluator(server);
  return (await listEvents(owner))[0];
}

function defineOwnSetting(path: string, body: object) {
  const createRequest = async (owner) => {
    await owner.put(path, body);
    return { path, body };
  };
  return { kind: 'anyUser', createRequest } as const;
}

export default {
  'GET /alert-rules': {
    kind: 'ownList',
    createRequest: async (owner) => {
      await createRule(owner);
      return { path: '/alert-rules' };
    },
  },
  'POST /alert-rules': {
    kind: 'ownRow',
    createRequest: async (owner) => ({ path: '/alert-rules', body: await createRule(owner) }),
  },
  'PUT /alert-rules/{id}': {
    kind: 'ownRow',
    createRequest: async (owner) => {
      const rule = await createRule(owner, { plotId: 'current' });
      return { path: `/alert-rules/${rule.id}`, body: rule };
    },
  },
  'DELETE /alert-rules/{id}': {
    kind: 'ownRow',
    createRequest: async (owner) => ({ path: `/alert-rules/${(await createRule(owner)).id}` }),
  },
  'GET /alert-events': {
    kind: 'ownList',
    createRequest: async (owner, server) => {
      await createEvent(owner, server);
      return { path: '/alert-events' };
    },
  },
  'PATCH /alert-events/{id}': {
    kind: 'ownRow',
    createRequest: async (owner, server) => ({
      path: `/alert-events/${(await createEvent(owner, server)).id}`,
      body: { read: true },
    }),
  },
  'GET /me/alert-delivery': {
    kind: 'anyUser',
    createRequest: async () => ({ path: '/me/alert-delivery' }),
  },
  'PUT /me/location': defineOwnSetting('/me/location', KHON_KAEN),
  'PUT /me/push-token': defineOwnSetting('/me/push-token', { token: 'token', platform: 'ios' }),
} satisfies RouteAccessTable;
