import type { TestServer, TestUser } from './test-server';

/** Creates a row for `owner` and returns a request that addresses that row. */
export type OwnedRequestFactory = (
  owner: TestUser,
  server: TestServer,
) => Promise<{ path: string; body?: unknown }>;

export type RouteAccess =
  /** Guests can call the route. */
  | { kind: 'public' }
  /** The route acts on the caller's own account or on public content, for any signed-in user. */
  | { kind: 'anyUser'; createRequest: OwnedRequestFactory }
  /** The route lists the caller's rows, so another user gets an empty list. */
  | { kind: 'ownList'; createRequest: OwnedRequestFactory }
  /** The route addresses one user's row, so another user gets 404. */
  | { kind: 'ownRow'; createRequest: OwnedRequestFactory };

/** The default export of each `<feature>/route-access.ts`. A key is "METHOD /openapi/{path}". */
export type RouteAccessTable = Record<string, RouteAccess>;

export const ROUTE_ACCESS: RouteAccessTable = Object.assign(
  {},
  ...Object.values(
    import.meta.glob(['../*/route-access.ts', '!../support/*'], { eager: true, import: 'default' }),
  ),
);

export function listRoutes(...kinds: RouteAccess['kind'][]) {
  return Object.entries(ROUTE_ACCESS)
    .filter(([, access]) => kinds.includes(access.kind))
    .map(([route, access]) => ({ route, method: route.split(' ')[0], ...access }));
}
