import { addMilliseconds, HOUR_MS, type AlertCondition, type LatLon } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { Pool } from 'pg';
import { Logger } from '../../common/logger';
import { Settings } from '../../common/settings';
import { createPool } from '../../database/database';
import type { Firing } from './firing';

const MIN_FIRING_INTERVAL_MS = 6 * HOUR_MS;
/** Bounds the number of forecasts in memory. */
const GROUPS_PER_BATCH = 400;

/** The rules that share a grid point and a condition, and therefore a result. */
export interface RuleGroup extends AlertCondition, LatLon {
  /** A PostgreSQL array literal. It is passed back unparsed, and only for a group that fires. */
  ruleIds: string;
}

export type GroupFiring = Firing & Pick<RuleGroup, 'ruleIds'>;

// WITH HOLD keeps the cursor without an open transaction. floor(x + 0.5) is Math.round(x).
const DECLARE_GROUP_CURSOR = `
  declare rule_groups no scroll cursor with hold for
  select floor(coalesce(plot.center_lat, location.lat) / $1 + 0.5) * $1 as lat,
    floor(coalesce(plot.center_lon, location.lon) / $1 + 0.5) * $1 as lon,
    rule.type, rule.threshold, rule.window_h as "windowH", array_agg(rule.id)::text as "ruleIds"
  from alert_rules rule
  left join plots plot on plot.id = rule.plot_id and plot.deleted_at is null
  left join alert_locations location on location.user_id = rule.owner_id and rule.plot_id is null
  where rule.enabled and rule.deleted_at is null
    and (rule.last_fired_at is null or rule.last_fired_at <= $2)
    and (plot.id is not null or location.user_id is not null)
  group by 1, 2, 3, 4, 5
  order by 1, 2`;

// One statement, so a crash cannot separate an event from its push. The row lock makes a second
// evaluator re-check last_fired_at, and locking in id order prevents a deadlock between the two.
const RECORD_FIRINGS = `
  with firing as (
    select unnest("ruleIds") as rule_id, time, value, "timeZone" as time_zone, push
    from jsonb_to_recordset($1)
      as firing("ruleIds" uuid[], time timestamptz, value float8, "timeZone" text, push jsonb)
  ), claim as (
    select firing.*, rule.owner_id
    from firing join alert_rules rule on rule.id = firing.rule_id
    where rule.last_fired_at is null or rule.last_fired_at <= $2
    order by rule.id
    for no key update of rule
  ), fired_rule as (
    update alert_rules set last_fired_at = $3 where id = any(array(select rule_id from claim))
  ), due_push as (
    insert into alert_pushes
      (rule_id, owner_id, time_zone, due_at, forecast_date, forecast_time, value, is_imminent)
    select rule_id, owner_id, time_zone, $3, (push->>'date')::date, (push->>'time')::timestamptz,
      (push->'value')::float8, (push->'isImminent')::boolean
    from claim where push is not null
    on conflict (rule_id, forecast_date) do update
      set forecast_time = excluded.forecast_time, value = excluded.value, is_imminent = true, due_at = $3
      where excluded.is_imminent and not alert_pushes.is_imminent
  )
  insert into alert_events (rule_id, owner_id, created_at, forecast_time, time_zone, value)
  select rule_id, owner_id, $3, time, time_zone, value from claim`;

/** Plain SQL, because Drizzle has neither cursors nor this kind of statement. */
@Injectable()
export class EvaluatorRepository {
  constructor(
    private readonly pool: Pool,
    private readonly settings: Settings,
    private readonly logger: Logger,
  ) {}

  /** Yields the enabled rules that may fire at `now`, in batches ordered by grid point. */
  async *readRuleGroups(gridDeg: number, now: Date): AsyncGenerator<RuleGroup[]> {
    // A connection without the shared pool's timeouts, because the query reads every rule.
    const client = await createPool(this.settings.databaseUrl, this.logger).connect();
    try {
      await client.query(DECLARE_GROUP_CURSOR, [
        gridDeg,
        addMilliseconds(now, -MIN_FIRING_INTERVAL_MS),
      ]);
      while (true) {
        const { rows } = await client.query<RuleGroup>(
          `fetch ${GROUPS_PER_BATCH} from rule_groups`,
        );
        if (rows.length === 0) return;
        yield rows;
      }
    } finally {
      // `true` closes the connection, and the cursor with it.
      client.release(true);
    }
  }

  /** Stores an event and its push for each rule that has not fired in 6 hours. Returns the count. */
  async recordFirings(firings: GroupFiring[], now: Date): Promise<number> {
    if (firings.length === 0) return 0;
    const values = [JSON.stringify(firings), addMilliseconds(now, -MIN_FIRING_INTERVAL_MS), now];
    return (await this.pool.query(RECORD_FIRINGS, values)).rowCount ?? 0;
  }
}
