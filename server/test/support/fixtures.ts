import { test } from 'vitest';
import { createTemporaryDatabase, runStatement } from '../../../dev/databases';
import { FakeClock } from '../fakes/fake-clock';
import { startTestServer } from './test-server';

/** DELETE is faster than TRUNCATE on small tables. One statement satisfies every foreign key. */
const DELETE_ALL_ROWS = `do $$ begin
  execute (
    select 'with ' || string_agg(format('%I as (delete from public.%I)', tablename, tablename), ', ')
      || ' delete from graphile_worker._private_jobs'
    from pg_tables where schemaname = 'public'
  );
end $$`;

interface Fixtures {
  databaseUrl: string;
  server: Awaited<ReturnType<typeof startTestServer<FakeClock>>>;
}

/** `it` with a `server` fixture: a new server on an empty database for each test. */
export const it = test.extend<Fixtures>({
  databaseUrl: [
    async ({}, provideFixture) => {
      const database = await createTemporaryDatabase();
      await provideFixture(database.url);
      await database.dropDatabase();
    },
    { scope: 'worker' },
  ],
  server: async ({ databaseUrl }, provideFixture) => {
    const server = await startTestServer(databaseUrl, new FakeClock());
    await provideFixture(server);
    await server.app.close();
    await runStatement(databaseUrl, DELETE_ALL_ROWS);
  },
});
