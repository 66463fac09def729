import type { RouteAccessTable } from '../support/route-access';

export default {
  'GET /health': { kind: 'public', createRequest: async () => ({ path: '/health' }) },
} satisfies RouteAccessTable;
