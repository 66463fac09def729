import {
  satelliteFramesQuerySchema,
  satelliteFramesSchema,
  type SatelliteFrames,
  type SatelliteFramesQuery,
} from '@dinfa/core';
import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Public } from '../accounts/auth.decorators';
import type { CacheHitHandler } from '../http/cache-hits';
import { FramesService } from './frames.service';
import { tileAddressSchema, type TileAddress, type TileParams } from './tile-address';
import { TilesService } from './tiles.service';

const TILE_PATH = 'tiles/:layer/:timeMs/:z/:x/:y.png';

function sendTile(reply: FastifyReply, png: Buffer): void {
  reply.type('image/png').header('cache-control', 'public, max-age=86400, immutable').send(png);
}

@Controller('satellite')
export class SatelliteController implements CacheHitHandler {
  readonly cachedRoute = `/satellite/${TILE_PATH}`;

  constructor(
    private readonly frames: FramesService,
    private readonly tiles: TilesService,
  ) {}

  @Get('frames')
  @Public()
  @ApiOkResponse({ standardSchema: satelliteFramesSchema })
  listFrames(
    @Query({ schema: satelliteFramesQuerySchema }) query: SatelliteFramesQuery,
  ): Promise<SatelliteFrames> {
    return this.frames.listFrames(query);
  }

  @Get(TILE_PATH)
  @Public()
  @RouteConfig({ compress: false })
  @ApiOkResponse({ content: { 'image/png': {} } })
  async getTile(
    @Param({ schema: tileAddressSchema }) tile: TileAddress,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendTile(reply, await this.tiles.getTilePng(tile, reply.request.ip));
  }

  /** The parameters need no validation here, because only a valid address can be in the cache. */
  sendCachedResponse(reply: FastifyReply): boolean {
    const png = this.tiles.findCachedPng(reply.request.params as TileParams);
    if (png) sendTile(reply, png);
    return png !== null;
  }
}
