import type { TestServer, TestUser } from './test-server';

interface ValidRequest {
  path: string;
  body?: unknown;
  /** A bearer token that is not a session's. */
  token?: string;
}

export interface RouteAccess {
  /**
   * - `public`: guests can call the route.
   * - `anyUser`: it acts on the caller's own account or on public content.
   * - `ownList`: it lists the caller's rows, so another user gets an empty list.
   * - `ownRow`: it addresses one user's row, so another user gets 404.
   */
  kind: 'public' | 'anyUser' | 'ownList' | 'ownRow';
  /** Creates the rows that the route needs for `owner`, and returns a request for them. */
  createRequest: (owner: TestUser, server: TestServer) => Promise<ValidRequest>;
}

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
