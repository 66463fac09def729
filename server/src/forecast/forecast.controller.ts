import { forecastSchema, latLonQuerySchema, type LatLon } from '@dinfa/core';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Public } from '../accounts/auth.decorators';
import type { CacheHitHandler } from '../http/cache-hits';
import { sendEncodedJson } from '../http/encoded-json';
import { ForecastResponsesService } from './forecast-responses.service';

@Controller('forecast')
export class ForecastController implements CacheHitHandler {
  readonly cachedRoute = '/forecast';

  constructor(private readonly responses: ForecastResponsesService) {}

  @Get()
  @Public()
  @RouteConfig({ compress: false })
  @ApiOkResponse({ standardSchema: forecastSchema })
  async getForecast(
    @Query({ schema: latLonQuerySchema }) point: LatLon,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendEncodedJson(reply, await this.responses.createResponse(point, reply.request.ip));
  }

  sendCachedResponse(reply: FastifyReply): boolean {
    const point = latLonQuerySchema.safeParse(reply.request.query).data;
    const response = point && this.responses.findResponse(point);
    if (response) sendEncodedJson(reply, response);
    return response !== undefined;
  }
}
