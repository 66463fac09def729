import { buildPlotInput } from '../../../core/test/builders';
import type { RouteAccessTable } from '../support/route-access';
import { createPlot } from './requests';

export default {
  'GET /plots': {
    kind: 'ownList',
    createRequest: async (owner) => {
      await createPlot(owner);
      return { path: '/plots' };
    },
  },
  'POST /plots': {
    kind: 'ownRow',
    createRequest: async (owner) => ({
      path: '/plots',
      body: { ...buildPlotInput(), id: (await createPlot(owner)).id },
    }),
  },
  'PUT /plots/{id}': {
    kind: 'ownRow',
    createRequest: async (owner) => ({
      path: `/plots/${(await createPlot(owner)).id}`,
      body: buildPlotInput(),
    }),
  },
  'DELETE /plots/{id}': {
    kind: 'ownRow',
    createRequest: async (owner) => ({ path: `/plots/${(await createPlot(owner)).id}` }),
  },
  'GET /plots/{id}/forecast': {
    kind: 'ownRow',
    createRequest: async (owner) => ({ path: `/plots/${(await createPlot(owner)).id}/forecast` }),
  },
} satisfies RouteAccessTable;
