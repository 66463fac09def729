import type { RouteAccessTable } from '../support/route-access';

const EMAIL = 'guest@example.com';

export default {
  'POST /auth/request': {
    kind: 'public',
    createRequest: async () => ({ path: '/auth/request', body: { email: EMAIL } }),
  },
  'GET /auth/link': {
    kind: 'public',
    createRequest: async (_, server) => ({
      path: `/auth/link?code=${(await server.requestSignIn(EMAIL)).code}`,
    }),
  },
  'POST /auth/verify': {
    kind: 'public',
    createRequest: async (_, server) => ({
      path: '/auth/verify',
      body: await server.requestSignIn(EMAIL),
    }),
  },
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
