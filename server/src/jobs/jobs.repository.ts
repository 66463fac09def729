import { Injectable } from '@nestjs/common';
import { lt, sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { workerHeartbeats } from './jobs.tables';

/** On the database's clock, which graphile-worker uses for `locked_at`. */
const HEARTBEAT_CUTOFF = sql`now() - interval '30 seconds'`;

@Injectable()
export class JobsRepository {
  constructor(private readonly database: Database) {}

  async upsertHeartbeat(workerId: string): Promise<void> {
    await this.database
      .insert(workerHeartbeats)
      .values({ workerId })
      .onConflictDoUpdate({ target: workerHeartbeats.workerId, set: { sentAt: sql`now()` } });
  }

  /** Requeues the jobs of workers without a heartbeat. graphile-worker would wait 4 hours. */
  async unlockAbandonedJobs(): Promise<void> {
    await this.database
      .delete(workerHeartbeats)
      .where(lt(workerHeartbeats.sentAt, HEARTBEAT_CUTOFF));
    await this.database.execute(sql`
      select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
      from graphile_worker.jobs
      where locked_at < ${HEARTBEAT_CUTOFF}
        and locked_by not in (select ${workerHeartbeats.workerId} from ${workerHeartbeats})`);
  }
}
