import { Body, Controller, HttpCode, Post, Req } from '@nestjs/common';
import { ApiOkResponse, ApiUnauthorizedResponse } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { getBearerToken, Public } from '../accounts/auth.decorators';
import {
  ingestRequestSchema,
  ingestResponseSchema,
  type IngestRequest,
  type IngestResponse,
} from './ingest-schemas';
import { IngestService } from './ingest.service';

@Controller('station')
export class IngestController {
  constructor(private readonly ingest: IngestService) {}

  /** The bearer token is a station's secret, which the service checks, and not a session token. */
  @Post('ingest')
  @Public()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: ingestResponseSchema })
  @ApiUnauthorizedResponse({ description: "The bearer token is not the station's secret" })
  ingestBatch(
    @Req() request: FastifyRequest,
    @Body({ schema: ingestRequestSchema }) body: IngestRequest,
  ): Promise<IngestResponse> {
    return this.ingest.ingestBatch(getBearerToken(request), body);
  }
}
