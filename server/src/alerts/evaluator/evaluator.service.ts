import { HOUR_MS, MINUTE_MS, type LatLon } from '@dinfa/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import pLimit from 'p-limit';
import { Clock } from '../../common/clock';
import { Logger } from '../../common/logger';
import { Settings } from '../../common/settings';
import { ForecastService } from '../../forecast/forecast.service';
import type { ForecastRow } from '../../forecast/forecast.tables';
import { JobsService } from '../../jobs/jobs.service';
import { AlertPushesService } from '../push/alert-pushes.service';
import { EvaluatorRepository, type GroupFiring, type RuleGroup } from './evaluator.repository';
import { evaluateCondition } from './firing';

const MAX_FORECAST_AGE_MS = 3 * HOUR_MS;
/** Leaves upstream capacity for users' own requests. */
const REFRESH_CONCURRENCY = 2;
/** After this time a run uses stored forecasts only, so that it ends before the next one starts. */
const REFRESH_PERIOD_MS = 40 * MINUTE_MS;

export interface EvaluationSummary {
  eventCount: number;
  /** Locations that have no forecast at all. */
  failedLocationCount: number;
}

@Injectable()
export class EvaluatorService implements OnModuleInit {
  constructor(
    private readonly repository: EvaluatorRepository,
    private readonly forecasts: ForecastService,
    private readonly pushes: AlertPushesService,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly logger: Logger,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    // With the scheduled time, a rule can fire again after exactly six runs despite start jitter.
    this.jobs.scheduleJob('evaluate_alert_rules', '0 * * * *', (scheduledAt) =>
      this.evaluateRules(scheduledAt),
    );
  }

  async evaluateRules(now = this.clock.getNow()): Promise<EvaluationSummary> {
    const summary = { eventCount: 0, failedLocationCount: 0 };
    const refreshDeadlineMs = this.clock.getNow().getTime() + REFRESH_PERIOD_MS;
    let firings: GroupFiring[] = [];
    for await (const groups of this.repository.readRuleGroups(this.settings.forecastGridDeg, now)) {
      const points = new Map(groups.map((group) => [this.forecasts.getPlaceKey(group), group]));
      // PostgreSQL stores the previous batch's events while this process parses forecasts.
      const [forecasts, eventCount] = await Promise.all([
        this.loadForecasts(points, refreshDeadlineMs),
        this.repository.recordFirings(firings, now),
      ]);
      summary.failedLocationCount += points.size - forecasts.size;
      summary.eventCount += eventCount;
      firings = this.findFirings(groups, forecasts, now);
    }
    summary.eventCount += await this.repository.recordFirings(firings, now);
    await this.pushes.enqueueDuePushes();
    this.logger.info(summary, 'alert rules evaluated');
    return summary;
  }

  private findFirings(
    groups: RuleGroup[],
    forecasts: Map<string, ForecastRow>,
    now: Date,
  ): GroupFiring[] {
    return groups.flatMap((group) => {
      const forecast = forecasts.get(this.forecasts.getPlaceKey(group));
      const firing = forecast && evaluateCondition(group, forecast, now);
      return firing ? [{ ...firing, ruleIds: group.ruleIds }] : [];
    });
  }

  /** Returns forecasts by place key. A point whose refresh fails keeps its last good forecast. */
  private async loadForecasts(
    points: Map<string, LatLon>,
    refreshDeadlineMs: number,
  ): Promise<Map<string, ForecastRow>> {
    const forecasts = await this.forecasts.findStoredForecasts([...points.keys()]);
    await pLimit(REFRESH_CONCURRENCY).map(points, async ([placeKey, point]) => {
      const nowMs = this.clock.getNow().getTime();
      const fetchedAtMs = forecasts.get(placeKey)?.fetchedAt.getTime() ?? 0;
      if (nowMs - fetchedAtMs <= MAX_FORECAST_AGE_MS || nowMs > refreshDeadlineMs) return;
      const forecast = await this.forecasts.refreshForecast(point);
      if (forecast) forecasts.set(placeKey, forecast);
    });
    return forecasts;
  }
}
