import type { RouteAccessTable } from '../support/route-access';

export default {
  'GET /satellite/frames': {
    kind: 'public',
    createRequest: async () => ({ path: '/satellite/frames?lat=16&lon=103' }),
  },
  'GET /satellite/tiles/{layer}/{timeMs}/{z}/{x}/{y}.png': {
    kind: 'public',
    createRequest: async (owner) => {
      const [frame] = (await owner.get('/satellite/frames')).body.frames;
      return { path: new URL(frame.tileUrlTemplate.replace('{z}/{x}/{y}', '6/49/29')).pathname };
    },
  },
} satisfies RouteAccessTable;
