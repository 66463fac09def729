import { addMilliseconds, idSchema, MINUTE_MS } from '@dinfa/core';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import pRetry from 'p-retry';
import { z } from 'zod';
import { Clock } from '../../common/clock';
import { JobsService } from '../../jobs/jobs.service';
import { AlertPushesRepository } from './alert-pushes.repository';
import { createPushMessage } from './push-message';
import { PushSender } from './push-sender';

const JOB_NAME = 'send_alert_push';
/** With the worker's backoff these span 30 minutes. The next evaluator run starts a new job. */
const MAX_ATTEMPT_COUNT = 8;
const JOBS_PER_BATCH = 5000;
/** Longer than the gateway's timeout. */
const LEASE_MS = MINUTE_MS;
/** With the default backoff these span 31 s, within the lease. */
const RELEASE_RETRY_COUNT = 5;

@Injectable()
export class AlertPushesService implements OnModuleInit {
  constructor(
    private readonly repository: AlertPushesRepository,
    @Inject(PushSender) private readonly sender: PushSender | null,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(JOB_NAME, z.object({ userId: idSchema }), ({ userId }) =>
      this.sendDuePushes(userId),
    );
  }

  isPushAvailable(): boolean {
    return this.sender !== null;
  }

  /** Starts one job for each user with due pushes, including those that a crashed run left. */
  async enqueueDuePushes(): Promise<void> {
    if (!this.sender) return;
    const userIds = await this.repository.listUsersWithDuePushes(this.clock.getNow());
    for (let offset = 0; offset < userIds.length; offset += JOBS_PER_BATCH) {
      await this.jobs.enqueueJobs(
        userIds.slice(offset, offset + JOBS_PER_BATCH).map((userId) => ({
          identifier: JOB_NAME,
          payload: { userId },
          jobKey: `${JOB_NAME}/${userId}`,
          maxAttempts: MAX_ATTEMPT_COUNT,
        })),
      );
    }
  }

  private async sendDuePushes(userId: string): Promise<void> {
    const now = this.clock.getNow();
    // The lease may belong to a crashed attempt, so the job must be retried until it has ended.
    if (await this.repository.hasLeasedPushes(userId, now)) {
      throw new Error('The pushes of userId are leased by another attempt');
    }
    const leaseEnd = addMilliseconds(now, LEASE_MS);
    const alerts = await this.repository.leasePushes(userId, now, leaseEnd);
    try {
      const message = alerts[0] && createPushMessage(alerts, alerts[0].language, now);
      if (message) await this.sender?.send(userId, message.title, message.body);
    } catch (error) {
      await this.repository.releasePushes(userId, leaseEnd, now);
      throw error;
    }
    // If this failed, the next attempt would send the pushes again.
    await pRetry(() => this.repository.releasePushes(userId, leaseEnd, null), {
      retries: RELEASE_RETRY_COUNT,
    });
  }
}
