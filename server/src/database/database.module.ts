import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { Pool } from 'pg';
import { Logger } from '../common/logger';
import { Settings } from '../common/settings';
import { createDatabase, createPool, Database, QUERY_TIMEOUTS } from './database';

@Global()
@Module({
  providers: [
    {
      provide: Pool,
      inject: [Settings, Logger],
      useFactory: (settings: Settings, logger: Logger): Pool =>
        createPool(settings.databaseUrl, logger, QUERY_TIMEOUTS),
    },
    { provide: Database, inject: [Pool], useFactory: createDatabase },
  ],
  exports: [Pool, Database],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly pool: Pool) {}

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
