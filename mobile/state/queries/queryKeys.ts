const KILOBYTE = 1024;

/**
 * The storage that the queries of each name may use, in bytes. 0 keeps them in memory only.
 * Android allows 2 MB per value and 6 MB in all, and the write queue and drafts need their share.
 */
export const QUERY_STORAGE_BUDGETS = {
  forecast: 1200 * KILOBYTE,
  plots: 1000 * KILOBYTE,
  position: 0,
  user: 10 * KILOBYTE,
  measurements: 500 * KILOBYTE,
  alertRules: 400 * KILOBYTE,
  alertEvents: 100 * KILOBYTE,
  alertDelivery: KILOBYTE,
  notificationPermission: 0,
  deviceReport: 0,
  satelliteFrames: 0,
  satelliteTile: 0,
  feed: 300 * KILOBYTE,
  post: 50 * KILOBYTE,
  comments: 100 * KILOBYTE,
  member: 20 * KILOBYTE,
  stations: 100 * KILOBYTE,
  readings: 400 * KILOBYTE,
  cameraPermission: 0,
  purchases: 10 * KILOBYTE,
  purchaseSync: 0,
  storeProducts: 0,
};

export type QueryName = keyof typeof QUERY_STORAGE_BUDGETS;

/** `scope` is the user id for private data and `DEVICE_SCOPE` for the rest. */
export type AppQueryKey = readonly [scope: string, name?: QueryName, ...parameters: unknown[]];

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: AppQueryKey;
  }
}
