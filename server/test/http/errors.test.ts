import { expect } from 'vitest';
import { runStatement } from '../../../dev/databases';
import { it } from '../support/fixtures';

it('reports health while the database is reachable', async ({ server }) => {
  expect(await server.guest.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('returns 503 from /health while the database refuses connections', async ({
  server,
  databaseUrl,
}) => {
  const name = new URL(databaseUrl).pathname.slice(1);
  const maintenanceUrl = databaseUrl.replace(name, 'postgres');
  await runStatement(maintenanceUrl, `alter database ${name} allow_connections false`);

  const response = await server.guest.get('/health');

  await runStatement(maintenanceUrl, `alter database ${name} allow_connections true`);
  expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
});

it('uses the error format for an unknown route', async ({ server }) => {
  expect(await server.guest.get('/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

it('returns 400 for malformed JSON', async ({ server }) => {
  const response = await fetch(`${server.url}/auth/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":',
  });

  expect([response.status, (await response.json()).code]).toEqual([400, 'invalid_input']);
});

it('names the limit for an oversized body', async ({ server }) => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/request',
    payload: { email: 'a'.repeat(1_100_000) },
  });

  expect([response.statusCode, response.json().message]).toEqual([
    413,
    'The request body must be at most 1 MB',
  ]);
});

it('logs the route without its query string', async ({ server }) => {
  await server.guest.get('/forecast?lat=13.7563&lon=east');

  await expect.poll(() => server.logLines.join()).toContain('"route":"/forecast"');
  expect(server.logLines.join()).not.toContain('13.7563');
});

it('logs a failed query without its parameters', async ({ server }) => {
  await server.queryRows('alter table sign_in_requests rename to renamed_requests');

  await server.guest.post('/auth/request', { email: 'private@example.com' });

  await server.queryRows('alter table renamed_requests rename to sign_in_requests');
  expect(server.logLines.join()).toContain('insert into');
  expect(server.logLines.join()).not.toContain('private@example.com');
});
