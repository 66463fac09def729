import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import { Logger } from '../common/logger';
import { Settings } from '../common/settings';
import { createPool, Database } from './database';

@Global()
@Module({
  providers: [
    {
      provide: Pool,
      inject: [Settings, Logger],
      useFactory: (settings: Settings, logger: Logger): Pool =>
        createPool(settings.databaseUrl, logger),
    },
    {
      provide: Database,
      inject: [Pool],
      useFactory: (pool: Pool): Database => drizzle(pool, { casing: 'snake_case' }),
    },
  ],
  exports: [Pool, Database],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly pool: Pool) {}

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
