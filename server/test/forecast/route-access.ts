import type { RouteAccessTable } from '../support/route-access';

export default {
  'GET /forecast': {
    kind: 'public',
    createRequest: async () => ({ path: '/forecast?lat=16&lon=103' }),
  },
} satisfies RouteAccessTable;
