import { expect } from 'vitest';
import { it } from '../support/fixtures';
import { listRoutes, ROUTE_ACCESS } from '../support/route-access';

it('lists every route in a route-access table, with the same guest access', async ({ server }) => {
  const { body: document } = await server.guest.get('/openapi.json');

  const servedRoutes = Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      { isPublic: operation.security?.length === 0 },
    ]),
  );
  const listedRoutes = Object.entries(ROUTE_ACCESS).map(([route, { kind }]) => [
    route,
    { isPublic: kind === 'public' },
  ]);
  expect(Object.fromEntries(listedRoutes)).toEqual(Object.fromEntries(servedRoutes));
});

it.for(listRoutes('anyUser', 'ownList', 'ownRow'))(
  '$route returns 401 without a token',
  async ({ method, createRequest }, { server }) => {
    const { path, body } = await createRequest(await server.signIn(), server);

    const response = await server.guest.sendRequest(method, path, body);

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  },
);

it.for(listRoutes('ownRow'))(
  '$route returns 404 to everyone but the owner',
  async ({ method, createRequest }, { server }) => {
    const [owner, otherUser] = [await server.signIn(), await server.signIn()];
    const { path, body } = await createRequest(owner, server);

    expect((await otherUser.sendRequest(method, path, body)).status).toBe(404);
    expect((await owner.sendRequest(method, path, body)).status).toBeLessThan(300);
  },
);

it.for(listRoutes('ownList'))(
  "$route lists only the caller's rows",
  async ({ createRequest }, { server }) => {
    const [owner, otherUser] = [await server.signIn(), await server.signIn()];
    const { path } = await createRequest(owner, server);

    expect((await otherUser.get(path)).body.items).toEqual([]);
    expect((await owner.get(path)).body.items).not.toEqual([]);
  },
);

it.for(listRoutes('anyUser'))(
  "$route serves another user and leaves the owner's account unchanged",
  async ({ method, createRequest }, { server }) => {
    const [owner, otherUser] = [await server.signIn(), await server.signIn()];
    const { path, body } = await createRequest(owner, server);
    const { body: accountBefore } = await owner.get('/me');

    expect((await otherUser.sendRequest(method, path, body)).status).toBeLessThan(300);
    expect((await owner.get('/me')).body).toEqual(accountBefore);
  },
);

it.for(listRoutes('public'))(
  '$route needs no session',
  async ({ method, createRequest }, { server }) => {
    const { path, body, token } = await createRequest(await server.signIn(), server);
    const client = server.guest.withHeaders(token ? { authorization: `Bearer ${token}` } : {});

    expect((await client.sendRequest(method, path, body)).status).toBe(200);
  },
);
