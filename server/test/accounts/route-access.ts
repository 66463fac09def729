import type { RouteAccessTable } from '../support/route-access';

export default {
  'POST /auth/request': { kind: 'public' },
  'GET /auth/link': { kind: 'public' },
  'POST /auth/verify': { kind: 'public' },
  'POST /auth/sign-out': {
    kind: 'anyUser',
    createRequest: async () => ({ path: '/auth/sign-out' }),
  },
  'GET /me': { kind: 'anyUser', createRequest: async () => ({ path: '/me' }) },
  'PATCH /me': {
    kind: 'anyUser',
    createRequest: async () => ({ path: '/me', body: { displayName: 'Test grower' } }),
  },
  'DELETE /me': { kind: 'anyUser', createRequest: async () => ({ path: '/me' }) },
} satisfies RouteAccessTable;
