import type { RouteAccessTable } from '../support/route-access';
import { createMeasurement } from './requests';

const path = '/measurements';

export default {
  'GET /measurements': {
    kind: 'ownList',
    createRequest: (owner) => createMeasurement(owner).then(() => ({ path })),
  },
  'POST /measurements': {
    kind: 'ownRow',
    createRequest: async (owner) => ({ path, body: await createMeasurement(owner) }),
  },
  'DELETE /measurements/{id}': {
    kind: 'ownRow',
    createRequest: async (owner) => ({ path: `${path}/${(await createMeasurement(owner)).id}` }),
  },
} satisfies RouteAccessTable;
