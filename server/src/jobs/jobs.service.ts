import { HOUR_MS, SECOND_MS } from '@dinfa/core';
import { Injectable, type BeforeApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import {
  makeWorkerUtils,
  parseCronItems,
  run,
  runOnce,
  type AddJobsJobSpec,
  type Runner,
  type RunnerOptions,
  type Task,
  type WorkerUtils,
} from 'graphile-worker';
import { Pool } from 'pg';
import { z } from 'zod';
import { exitWithError } from '../common/exit';
import { Logger } from '../common/logger';
import { JobsRepository } from './jobs.repository';
import { createWorkerLogger } from './worker-logger';

const WORKER_CONCURRENCY = 4;
const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;

/** The payload that graphile-worker gives to a scheduled job. */
const cronPayloadSchema = z.object({ _cron: z.object({ ts: z.coerce.date() }) });

/**
 * Scheduled and retried jobs. They are stored in PostgreSQL, so each runs on one instance.
 * A job that a crash interrupts runs again, so it must be idempotent.
 * A feature registers its jobs in `onModuleInit`.
 */
@Injectable()
export class JobsService implements OnModuleInit, BeforeApplicationShutdown {
  private readonly tasks: Record<string, Task> = {};
  private readonly cronPatterns = new Map<string, string>();
  private readonly workerOptions: RunnerOptions;
  /** The id of the worker that runs each current job, by job id. */
  private readonly activeWorkerIds = new Map<string, string>();
  private runner: Runner | undefined;
  private heartbeatTimer: NodeJS.Timeout | undefined;
  private isStopping = false;

  constructor(
    pool: Pool,
    private readonly repository: JobsRepository,
    private readonly logger: Logger,
  ) {
    this.workerOptions = {
      pgPool: pool,
      taskList: this.tasks,
      logger: createWorkerLogger(logger),
      concurrency: WORKER_CONCURRENCY,
      noHandleSignals: true,
    };
  }

  onModuleInit(): void {
    this.scheduleJob('delete_failed_jobs', '55 19 * * *', () =>
      this.runWithWorkerUtils((utils) => utils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] })),
    );
  }

  /** Registers a job that `enqueueJobs` starts. It is retried with backoff when `runJob` throws. */
  registerJob<Payload>(
    name: string,
    payloadSchema: z.ZodType<Payload>,
    runJob: (payload: Payload) => Promise<unknown>,
  ): void {
    this.tasks[name] = async (payload, { job }): Promise<void> => {
      this.activeWorkerIds.set(job.id, String(job.locked_by));
      try {
        await runJob(payloadSchema.parse(payload));
      } catch (error) {
        // graphile-worker stores and logs the thrown message, which must not hold user data.
        this.logger.error({ error, job: name }, 'job failed');
        throw new Error(`Job ${name} failed`, { cause: error });
      } finally {
        this.activeWorkerIds.delete(job.id);
      }
    };
  }

  /** Registers a job that runs at `cronPattern`, in UTC. */
  scheduleJob(
    name: string,
    cronPattern: string,
    runJob: (scheduledAt: Date) => Promise<unknown>,
  ): void {
    this.cronPatterns.set(name, cronPattern);
    this.registerJob(name, cronPayloadSchema, async ({ _cron: { ts: scheduledAt } }) => {
      await runJob(scheduledAt);
      this.logger.info({ job: name, scheduledAt }, 'scheduled job completed');
    });
  }

  enqueueJobs(jobs: AddJobsJobSpec[]): Promise<void> {
    return this.runWithWorkerUtils((utils) => utils.addJobs(jobs));
  }

  /** Runs the enqueued jobs that are due, then returns. */
  runDueJobs(): Promise<void> {
    return runOnce(this.workerOptions);
  }

  async startWorker(): Promise<void> {
    const cronItems = Array.from(this.cronPatterns, ([task, match]) => ({
      task,
      match,
      // A run that was missed during a restart is made up.
      options: { backfillPeriod: HOUR_MS, maxAttempts: 3 },
    }));
    this.runner = await run({ ...this.workerOptions, parsedCronItems: parseCronItems(cronItems) });
    this.heartbeatTimer = setInterval(() => void this.maintainJobLocks(), HEARTBEAT_INTERVAL_MS);
    // graphile-worker stops itself after an internal error, which would leave jobs waiting.
    void this.runner.promise.finally(() => {
      if (!this.isStopping) exitWithError('The job worker stopped; the instance must be restarted');
    });
  }

  /** Keeps the locks of this instance's running jobs, and requeues those of crashed instances. */
  async maintainJobLocks(): Promise<void> {
    try {
      for (const workerId of new Set(this.activeWorkerIds.values())) {
        await this.repository.upsertHeartbeat(workerId);
      }
      await this.repository.unlockAbandonedJobs();
    } catch (error) {
      this.logger.warn({ error }, 'job heartbeat failed');
    }
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isStopping = true;
    await this.runner?.stop();
    clearInterval(this.heartbeatTimer);
  }

  private async runWithWorkerUtils(
    runOperation: (utils: WorkerUtils) => Promise<unknown>,
  ): Promise<void> {
    const utils = await makeWorkerUtils(this.workerOptions);
    try {
      await runOperation(utils);
    } finally {
      await utils.release();
    }
  }
}
