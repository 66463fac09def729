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
import { FramesService } from './frames.service';
import { tileAddressSchema, type TileAddress } from './tile-address';
import { TilesService } from './tiles.service';

const TILE_CACHE_CONTROL = 'public, max-age=86400, immutable';

@Controller('satellite')
export class SatelliteController {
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

  @Get('tiles/:layer/:timeMs/:z/:x/:y.png')
  @Public()
  @RouteConfig({ compress: false })
  @ApiOkResponse({ content: { 'image/png': {} } })
  async getTile(
    @Param({ schema: tileAddressSchema }) tile: TileAddress,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const png = await this.tiles.getTilePng(tile, () => reply.request.ip);
    reply.type('image/png').header('cache-control', TILE_CACHE_CONTROL).send(png);
  }
}
