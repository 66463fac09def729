import {
  addMilliseconds,
  DAY_MS,
  REPORT_RATE_LIMIT,
  reportTargetTypeSchema,
  type ContentReport,
  type NewReport,
  type ReportTarget,
  type ReportTargetType,
} from '@dinfa/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { ApiError, createNotFoundError } from '../../http/api-error';
import { JobsService } from '../../jobs/jobs.service';
import { RateLimitsService } from '../../rate-limits/rate-limits.service';
import type { ReportRow } from '../community.tables';
import { ReportsRepository, type ReviewItem } from './reports.repository';

/** A closed report is kept so that a replay of its request does not count a second time. */
const CLOSED_REPORT_RETENTION_MS = 90 * DAY_MS;

export interface Review {
  targetId: string;
  /** Needed only when a post and a comment have the same id, which clients can choose. */
  targetType: ReportTargetType | undefined;
  status: 'published' | 'deleted';
}

function toReport(row: ReportRow): ContentReport {
  return {
    id: row.id,
    targetType: row.targetType,
    targetId: row.targetId,
    reporterId: row.reporterId,
    reason: row.reason,
    createdAt: row.createdAt.toISOString(),
  };
}

@Injectable()
export class ReportsService implements OnModuleInit {
  constructor(
    private readonly repository: ReportsRepository,
    private readonly rateLimits: RateLimitsService,
    private readonly jobs: JobsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.scheduleJob('delete_closed_reports', '40 19 * * *', (scheduledAt) =>
      this.repository.deleteClosedReports(
        addMilliseconds(scheduledAt, -CLOSED_REPORT_RETENTION_MS),
      ),
    );
  }

  async createReport(reporterId: string, report: NewReport): Promise<ContentReport> {
    await this.rateLimits.consumeQuota(REPORT_RATE_LIMIT, reporterId);
    const result = await this.repository.insertReport({
      ...report,
      reporterId,
      createdAt: this.clock.getNow(),
    });
    if (result === 'unknownTarget') throw createNotFoundError('Target', report.targetId);
    if (result === 'foreignId') throw createNotFoundError('Report', report.id);
    if (result === 'ownContent') {
      throw new ApiError(
        'own_content',
        `targetId must not be the caller's own ${report.targetType}`,
      );
    }
    return toReport(result);
  }

  /** Lists hidden content first. */
  async listReviewItems(): Promise<ReviewItem[]> {
    const items = [
      ...(await this.repository.listReviewItems('post')),
      ...(await this.repository.listReviewItems('comment')),
    ];
    return items.sort((a, b) => Number(b.status === 'hidden') - Number(a.status === 'hidden'));
  }

  async applyReview(review: Review): Promise<Review> {
    const target = await this.findTarget(review);
    const isApplied = await this.repository.applyReview(target, review.status);
    if (!isApplied)
      throw new Error(`The ${target.targetType} ${target.targetId} is already deleted`);
    return { ...target, status: review.status };
  }

  private async findTarget({ targetId, targetType }: Review): Promise<ReportTarget> {
    const targets: ReportTarget[] = [];
    for (const candidateType of targetType ? [targetType] : reportTargetTypeSchema.options) {
      const candidate = { targetType: candidateType, targetId };
      if (await this.repository.hasTarget(candidate)) targets.push(candidate);
    }
    const [target, otherTarget] = targets;
    if (!target) throw createNotFoundError('Target', targetId);
    if (otherTarget) throw new Error(`A post and a comment have the id ${targetId}; pass --type`);
    return target;
  }
}
