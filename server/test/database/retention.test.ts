import { DAY_MS } from '@dinfa/core';
import { expect } from 'vitest';
import { createMeasurement } from '../measurements/requests';
import { createPlot } from '../plots/requests';
import { it } from '../support/fixtures';

it.for([
  ['plot', createPlot],
  ['measurement', createMeasurement],
])('removes a deleted %s after 90 days', async ([name, createRow], { server }) => {
  const owner = await server.signIn();
  const [activeRow, oldRow, recentRow] = [
    await createRow(owner),
    await createRow(owner),
    await createRow(owner),
  ];
  await owner.delete(`/${name}s/${oldRow.id}`);
  server.clock.advanceTime(2 * DAY_MS);
  await owner.delete(`/${name}s/${recentRow.id}`);
  server.clock.advanceTime(89 * DAY_MS);

  await server.runScheduledJob(`delete_${name}_tombstones`);

  const rows = await server.queryRows(`select id from ${name}s order by deleted_at`);
  expect(rows).toEqual([{ id: recentRow.id }, { id: activeRow.id }]);
});

it('deletes more rows than one batch holds', async ({ server }) => {
  await server.queryRows(
    `insert into forecasts (place_key, fetched_at, time_zone, source, hours)
     select n, '2020-01-01', 'GMT', '{}', '[]' from generate_series(1, 2500) n`,
  );

  await server.runScheduledJob('delete_old_forecasts');

  expect(await server.queryRows('select from forecasts')).toEqual([]);
});

it('indexes every foreign key that a deletion follows', async ({ server }) => {
  const unindexedKeys = await server.queryRows(
    `select conname from pg_constraint
     where contype = 'f' and connamespace = 'public'::regnamespace
     and (confdeltype <> 'a' or confrelid = 'accounts'::regclass) and not exists (
       select from pg_index where indrelid = conrelid and indkey[0] = conkey[1] and indpred is null)`,
  );

  expect(unindexedKeys).toEqual([]);
});
