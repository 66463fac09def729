import { SATELLITE_MISS_RATE_LIMIT } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { CACHE_BYTES } from '../common/cache-sizes';
import { Clock } from '../common/clock';
import { ApiError, createNotFoundError } from '../http/api-error';
import { RateLimitsService } from '../rate-limits/rate-limits.service';
import { FramesService } from './frames.service';
import { SatelliteSource } from './satellite-source';
import { createTileKey, findSourceTile, type TileAddress, type TileParams } from './tile-address';
import { TileCache } from './tile-cache';
import { decodeSourceTile, encodeTile } from './tile-image';

@Injectable()
export class TilesService {
  private readonly sourcePixels: TileCache;
  private readonly pngs: TileCache;

  constructor(
    private readonly source: SatelliteSource,
    private readonly frames: FramesService,
    private readonly rateLimits: RateLimitsService,
    clock: Clock,
  ) {
    this.sourcePixels = new TileCache(CACHE_BYTES.satellitePixels, clock);
    this.pngs = new TileCache(CACHE_BYTES.satellitePngs, clock);
  }

  findCachedPng(params: TileParams): Buffer | null {
    return this.pngs.findTile(createTileKey(params));
  }

  async getTilePng(tile: TileAddress, clientIp: string): Promise<Buffer> {
    const png = await this.pngs.getTile(tile, () => this.renderTile(tile, clientIp));
    if (!png) throw createNotFoundError('Tile', createTileKey(tile));
    return png;
  }

  private async renderTile(tile: TileAddress, clientIp: string): Promise<Buffer | null> {
    const timesMs = await this.frames.listAvailableTimes(tile.layer);
    if (!timesMs.includes(tile.timeMs)) throw createNotFoundError('Frame', String(tile.timeMs));
    const sourceTile = findSourceTile(tile);
    const pixels = await this.sourcePixels.getTile(sourceTile, () =>
      this.downloadPixels(sourceTile, clientIp),
    );
    return pixels && encodeTile(pixels, tile);
  }

  private async downloadPixels(sourceTile: TileAddress, clientIp: string): Promise<Buffer | null> {
    await this.rateLimits.consumeQuota(SATELLITE_MISS_RATE_LIMIT, clientIp);
    try {
      const image = await this.source.fetchTile(sourceTile);
      return image && (await decodeSourceTile(image));
    } catch (cause) {
      const message = `The satellite source failed for tile ${createTileKey(sourceTile)}`;
      throw new ApiError('service_unavailable', message, { cause });
    }
  }
}
