import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from '../common/logger';
import { createWorkerLogger } from '../jobs/worker-logger';
import { createPool } from './database';
import { createUnreachableError } from './errors';

const MIGRATION_LOCK_ID = 1;

/** Resolved through the package, because each entry point is bundled into its own directory. */
function getMigrationsDirectory(): string {
  const manifestPath = createRequire(import.meta.url).resolve('@dinfa/server/package.json');
  return join(dirname(manifestPath), 'migrations');
}

/** Applies pending migrations. An advisory lock serializes instances that start together. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl, logger);
  const client = await pool.connect().catch((error: unknown) => {
    throw createUnreachableError(error);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: getMigrationsDirectory() });
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  } finally {
    client.release();
    // Closing the connection releases the advisory lock.
    await pool.end();
  }
}
