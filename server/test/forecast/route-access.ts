import type { RouteAccessTable } from '../support/route-access';

export default { 'GET /forecast': { kind: 'public' } } satisfies RouteAccessTable;
