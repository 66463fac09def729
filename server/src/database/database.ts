import { userInfo } from 'node:os';
import { SECOND_MS } from '@dinfa/core';
import { drizzle, NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from '../common/logger';
import { isTransientDatabaseError } from './errors';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const STATEMENT_TIMEOUT_MS = 20 * SECOND_MS;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** For requests and jobs. Migrations run without these limits. */
export const QUERY_TIMEOUTS: pg.PoolConfig = {
  statement_timeout: STATEMENT_TIMEOUT_MS,
  // Frees the locks of an instance that became unreachable during a transaction.
  idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  // Enforced by the client, for a connection that stays open and never responds.
  query_timeout: STATEMENT_TIMEOUT_MS + 2 * SECOND_MS,
};

/** The injection token of the Drizzle client. Only repositories inject it. */
export abstract class Database extends NodePgDatabase {}

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function createPool(
  databaseUrl: string,
  logger: Logger,
  options: pg.PoolConfig = {},
): pg.Pool {
  // `pg` reads its default user from USER, which a service manager may leave unset.
  if (!/^[^?]*@/.test(databaseUrl)) pg.defaults.user ||= userInfo().username;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // An `error` event without a listener ends the process. A client emits one when its connection
  // drops, and the pool repeats it if that client was idle.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'database connection lost'));
  });
  pool.on('error', (error) => logger.debug({ error }, 'idle database client removed'));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  const database = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle 0.45 never releases a client whose BEGIN fails, and reuses one whose query timed out.
  database.transaction = async <Result>(
    runTransaction: (transaction: Transaction) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result> => {
    const client = await pool.connect();
    let shouldCloseConnection = false;
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(runTransaction, config);
    } catch (error) {
      shouldCloseConnection = isTransientDatabaseError(error);
      throw error;
    } finally {
      client.release(shouldCloseConnection);
    }
  };
  return database;
}
