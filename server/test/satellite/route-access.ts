import type { RouteAccessTable } from '../support/route-access';

export default {
  'GET /satellite/frames': { kind: 'public' },
  'GET /satellite/tiles/{layer}/{timeMs}/{z}/{x}/{y}.png': { kind: 'public' },
} satisfies RouteAccessTable;
