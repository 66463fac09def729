import { sql } from 'drizzle-orm';
import { expect, onTestFinished, vi } from 'vitest';
import { AuthService } from '../../src/accounts/auth.service';
import { createLogger } from '../../src/common/logger';
import { createDatabase, createPool } from '../../src/database/database';
import { isTransientDatabaseError } from '../../src/database/errors';
import { buildNewPlot } from '../plots/requests';
import { it } from '../support/fixtures';

function connectDatabase(databaseUrl: string, options = {}) {
  const pool = createPool(databaseUrl, createLogger('silent'), options);
  onTestFinished(() => pool.end());
  return { pool, database: createDatabase(pool) };
}

function runSlowQuery(transaction) {
  return transaction.execute(sql`select pg_sleep(5)`);
}

it('releases the client when BEGIN fails', async ({ databaseUrl }) => {
  const { pool, database } = connectDatabase(databaseUrl);
  pool.once('acquire', (client) => client.end());

  await expect(database.transaction(runSlowQuery)).rejects.toThrow('begin');

  expect(pool.totalCount).toBe(0);
});

it('does not reuse a client whose transaction timed out', async ({ databaseUrl }) => {
  const { pool, database } = connectDatabase(databaseUrl, { query_timeout: 100 });

  await expect(database.transaction(runSlowQuery)).rejects.toThrow();

  expect(pool.totalCount).toBe(0);
});

it('treats a statement timeout as transient', async ({ databaseUrl }) => {
  const { database } = connectDatabase(databaseUrl, { statement_timeout: 50 });

  await expect(runSlowQuery(database)).rejects.toSatisfy(isTransientDatabaseError);
});

it("limits the duration of the server's statements", async ({ server }) => {
  expect(await server.queryRows('show statement_timeout')).toEqual([{ statement_timeout: '20s' }]);
});

it('returns 401 when the account is deleted after authentication', async ({ server }) => {
  const owner = await server.signIn();
  const auth = server.app.get(AuthService);
  const session = await auth.authenticateToken(owner.token);
  await owner.delete('/me');
  vi.spyOn(auth, 'authenticateToken').mockResolvedValue(session);

  expect((await owner.post('/plots', buildNewPlot())).status).toBe(401);
});
