import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  THAILAND_REGION,
  type SatelliteFrames,
  type SatelliteFramesQuery,
} from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Logger } from '../common/logger';
import { Settings } from '../common/settings';
import { ApiError } from '../http/api-error';
import { findCoveringLayer, type SatelliteLayer } from './layers';
import { SatelliteSource } from './satellite-source';

const MAX_FRAME_AGE_MS = 5 * HOUR_MS;
/** The source lists a frame at about 40 minutes, but its tiles can be missing until about 50. */
const MIN_FRAME_AGE_MS = 55 * MINUTE_MS;
const ANIMATION_SPAN_MS = 3 * HOUR_MS;
const LIST_TTL_MS = 2 * MINUTE_MS;
/** Stops each tile request from calling a source that is down. */
const FAILED_LIST_TTL_MS = 5 * SECOND_MS;

/** Holds the promise, so that concurrent requests share one call to the source. */
interface CachedList {
  timesMs: Promise<number[]>;
  expiresAtMs: number;
}

@Injectable()
export class FramesService {
  private readonly lists = new Map<SatelliteLayer, CachedList>();

  constructor(
    private readonly source: SatelliteSource,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  async listFrames(query: SatelliteFramesQuery): Promise<SatelliteFrames> {
    const { lat = THAILAND_REGION.lat, lon = THAILAND_REGION.lon } = query;
    const layer = findCoveringLayer({ lat, lon });
    if (!layer) return { frames: [] };

    const timesMs = await this.listAvailableTimes(layer);
    const oldestMs = Math.max(...timesMs) - ANIMATION_SPAN_MS;
    const frames = timesMs
      .filter((timeMs) => timeMs >= oldestMs)
      .map((timeMs) => ({
        time: new Date(timeMs).toISOString(),
        tileUrlTemplate: `${this.settings.publicUrl}/satellite/tiles/${layer}/${timeMs}/{z}/{x}/{y}.png`,
      }));
    return { frames };
  }

  /** Returns the times whose tiles can be requested. Throws `service_unavailable` for none. */
  async listAvailableTimes(layer: SatelliteLayer): Promise<number[]> {
    const nowMs = this.clock.getNow().getTime();
    let list = this.lists.get(layer);
    if (!list || list.expiresAtMs <= nowMs) {
      list = this.refreshList(layer, nowMs, list);
      this.lists.set(layer, list);
    }
    const timesMs = (await list.timesMs).filter(
      (timeMs) => timeMs >= nowMs - MAX_FRAME_AGE_MS && timeMs <= nowMs - MIN_FRAME_AGE_MS,
    );
    if (timesMs.length === 0) {
      throw new ApiError(
        'service_unavailable',
        `No recent frames are available for layer ${layer}`,
      );
    }
    return timesMs;
  }

  /** A failure is logged, and the list keeps the times of `previousList`. */
  private refreshList(layer: SatelliteLayer, nowMs: number, previousList?: CachedList): CachedList {
    const range = { startMs: nowMs - MAX_FRAME_AGE_MS, endMs: nowMs };
    const list: CachedList = {
      expiresAtMs: nowMs + LIST_TTL_MS,
      timesMs: this.source.listFrameTimes(layer, range).catch((error: unknown) => {
        this.logger.warn({ error, layer }, 'satellite frame list refresh failed');
        list.expiresAtMs = this.clock.getNow().getTime() + FAILED_LIST_TTL_MS;
        return previousList?.timesMs ?? [];
      }),
    };
    return list;
  }
}
