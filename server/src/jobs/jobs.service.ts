import { HOUR_MS } from '@dinfa/core';
import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import {
  makeWorkerUtils,
  parseCronItems,
  run,
  runOnce,
  type AddJobsJobSpec,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import { Pool } from 'pg';
import { z } from 'zod';
import { Logger } from '../common/logger';
import { createWorkerLogger } from './worker-logger';

const WORKER_CONCURRENCY = 4;

/** The payload that graphile-worker gives to a scheduled job. */
const cronPayloadSchema = z.object({ _cron: z.object({ ts: z.coerce.date() }) });

/**
 * Scheduled and retried jobs. They are stored in PostgreSQL, so each runs on one instance.
 * A feature registers its jobs in `onModuleInit`.
 */
@Injectable()
export class JobsService implements BeforeApplicationShutdown {
  private readonly tasks: Record<string, Task> = {};
  private readonly cronPatterns = new Map<string, string>();
  private readonly workerOptions: RunnerOptions;
  private runner: Runner | undefined;

  constructor(
    pool: Pool,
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

  /** Registers a job that `enqueueJobs` starts. It is retried with backoff when `runJob` throws. */
  registerJob<Payload>(
    name: string,
    payloadSchema: z.ZodType<Payload>,
    runJob: (payload: Payload) => Promise<unknown>,
  ): void {
    this.tasks[name] = async (payload): Promise<void> => {
      try {
        await runJob(payloadSchema.parse(payload));
      } catch (error) {
        // graphile-worker stores and logs the thrown message, which must not hold user data.
        this.logger.error({ error, job: name }, 'job failed');
        throw new Error(`Job ${name} failed`, { cause: error });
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
    this.registerJob(name, cronPayloadSchema, (payload) => runJob(payload._cron.ts));
  }

  async enqueueJobs(jobs: AddJobsJobSpec[]): Promise<void> {
    const workerUtils = await makeWorkerUtils(this.workerOptions);
    try {
      await workerUtils.addJobs(jobs);
    } finally {
      await workerUtils.release();
    }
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
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
  }
}
