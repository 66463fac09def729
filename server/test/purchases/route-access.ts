import { randomUUID } from 'node:crypto';
import type { RouteAccessTable } from '../support/route-access';
import { configureAppStore, signJws } from './app-store';
import { buyProduct, PURCHASE_TIME_MS } from './requests';

export default {
  'GET /purchases': {
    kind: 'ownList',
    createRequest: async (owner) => {
      await buyProduct(owner, 'supporter_badge', { transactionId: randomUUID() });
      return { path: '/purchases' };
    },
  },
  'POST /purchases': {
    kind: 'anyUser',
    createRequest: async () => ({
      path: '/purchases',
      body: { kind: 'attempt', productId: 'supporter_badge', state: 'pending' },
    }),
  },
  'POST /purchases/apple-notifications': {
    kind: 'public',
    createRequest: async (_, server) => {
      configureAppStore(server);
      const signedPayload = signJws({ notificationType: 'TEST', signedDate: PURCHASE_TIME_MS });
      return { path: '/purchases/apple-notifications', body: { signedPayload } };
    },
  },
} satisfies RouteAccessTable;
