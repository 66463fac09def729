import { hash } from 'node:crypto';
import { addMilliseconds, SECOND_MS, type RateLimit } from '@dinfa/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ApiError } from '../http/api-error';
import { JobsService } from '../jobs/jobs.service';
import { RateLimitsRepository } from './rate-limits.repository';

/** Hashed, because `subject` can be an e-mail address or an IP address. */
function createCounterKey(limit: RateLimit, subject: string): string {
  return hash('sha256', `${limit.name}/${subject}`, 'base64url');
}

/** Counters are in PostgreSQL, so a limit holds across instances and restarts. */
@Injectable()
export class RateLimitsService implements OnModuleInit {
  constructor(
    private readonly repository: RateLimitsRepository,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.scheduleJob('delete_expired_rate_limit_counters', '20 * * * *', (scheduledAt) =>
      this.repository.deleteExpiredCounters(scheduledAt),
    );
  }

  /** Counts one event for `subject`, and throws `rate_limited` when that exceeds `limit`. */
  async consumeQuota(limit: RateLimit, subject: string): Promise<void> {
    const now = this.clock.getNow();
    const { count, expiresAt } = await this.repository.incrementCounter(
      createCounterKey(limit, subject),
      now,
      addMilliseconds(now, limit.windowMs),
    );
    if (count > limit.maxCount) {
      throw new ApiError('rate_limited', `The limit is ${limit.maxCount} ${limit.name}`, {
        retryAfterS: Math.ceil((expiresAt.getTime() - now.getTime()) / SECOND_MS),
      });
    }
  }

  /** Reverses one `consumeQuota` call, for an event that turned out not to count. */
  refundQuota(limit: RateLimit, subject: string): Promise<void> {
    return this.repository.decrementCounter(createCounterKey(limit, subject));
  }
}
