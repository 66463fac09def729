import { MAX_JSON_BODY_BYTES } from '@dinfa/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { it } from '../support/fixtures';
import { listRoutes } from '../support/route-access';
import { createMutationArbitrary } from './request-mutations';

const SEED = 20270107;
const REQUESTS_PER_ROUTE = Number(process.env.BAD_INPUT_REQUEST_COUNT ?? 40);
const ROUTES = listRoutes('public', 'anyUser', 'ownList', 'ownRow');

/** Returns a digest of every table except the rate limit counters, which count refusals too. */
async function digestTables(server) {
  const [{ digest }] = await server.queryRows(
    `select md5(string_agg(query_to_xml(format('table %I', tablename), false, false, '')::text, '' order by tablename)) as digest
     from pg_tables where schemaname = 'public' and tablename <> 'rate_limit_counters'`,
  );
  return digest;
}

it.for(ROUTES)(
  '$route answers bad input without a 5xx or a partial write',
  async ({ route, method, createRequest }, { server }) => {
    const owner = await server.signIn();
    const { token = owner.token, ...validRequest } = await createRequest(owner, server);
    const client = server.guest.withHeaders({ authorization: `Bearer ${token}` });
    const pathTemplate = route.split(' ')[1];
    const operation = (await client.get('/openapi.json')).body.paths[pathTemplate][
      method.toLowerCase()
    ];
    const requests = fc.sample(createMutationArbitrary(validRequest, { pathTemplate, operation }), {
      seed: SEED,
      numRuns: REQUESTS_PER_ROUTE,
    });

    const faults = [];
    let digestBefore = await digestTables(server);
    for (const { path, body } of new Map(
      requests.map((request) => [JSON.stringify(request), request]),
    ).values()) {
      const { status } = await client.sendRequest(method, path, body);
      const digest = await digestTables(server);
      if (status >= 500 || (status >= 400 && digest !== digestBefore))
        faults.push({ status, path, body });
      if (status === 429) await server.queryRows('delete from rate_limit_counters');
      digestBefore = digest;
    }

    expect(faults).toEqual([]);
  },
);

it.for([
  ['an oversized body', JSON.stringify('x'.repeat(MAX_JSON_BODY_BYTES)), 413],
  ['truncated JSON', '{"id":', 400],
  ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000), 400],
])(
  'refuses %s on every route that takes a body',
  async ([, payload, expectedStatus], { server }) => {
    const owner = await server.signIn();
    const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' };

    const unexpectedStatuses = {};
    for (const { route, method, createRequest } of ROUTES) {
      const { path, body } = await createRequest(owner, server);
      if (!body) continue;
      const { statusCode } = await server.app.inject({ method, url: path, headers, payload });
      if (statusCode !== expectedStatus) unexpectedStatuses[route] = statusCode;
    }

    expect(unexpectedStatuses).toEqual({});
  },
);
