import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';
import { createLogger } from '../server/src/common/logger';
import { createPool } from '../server/src/database/database';
import { createUnreachableError } from '../server/src/database/errors';

// Every dev tool and test imports this module, so all of them read .env.
if (existsSync('.env')) process.loadEnvFile();

/** Tests and tools create their temporary databases on the server at this address. */
export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/dinfa_dev';

export interface TemporaryDatabase {
  url: string;
  dropDatabase: () => Promise<void>;
}

function createDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on its own connection and returns the rows. */
export async function runStatement<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const pool = createPool(databaseUrl, createLogger('silent'));
  const client = await pool.connect().catch((error: unknown) => {
    throw createUnreachableError(error);
  });
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    client.release();
    await pool.end();
  }
}

function runMaintenanceStatement(statement: string, values?: unknown[]): Promise<unknown[]> {
  return runStatement(createDatabaseUrl('postgres'), statement, values);
}

export async function ensureDevDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  const rows = await runMaintenanceStatement('select from pg_database where datname = $1', [name]);
  if (rows.length > 0) return;
  await runMaintenanceStatement(`create database ${pg.escapeIdentifier(name)}`);
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `dinfa_temporary_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceStatement(`create database ${name}`);
  return {
    url: createDatabaseUrl(name),
    dropDatabase: async (): Promise<void> => {
      await runMaintenanceStatement(`drop database ${name} with (force)`);
    },
  };
}
