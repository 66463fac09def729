import { userInfo } from 'node:os';
import { SECOND_MS } from '@dinfa/core';
import { NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from '../common/logger';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

/** The injection token of the Drizzle client. Only repositories inject it. */
export abstract class Database extends NodePgDatabase {}

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  // `pg` reads its default user from USER, which a service manager may leave unset.
  if (!/^[^?]*@/.test(databaseUrl)) pg.defaults.user ||= userInfo().username;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. A client emits one when its connection
  // drops, and the pool repeats it if that client was idle.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'database connection lost'));
  });
  pool.on('error', (error) => logger.debug({ error }, 'idle database client removed'));
  return pool;
}
