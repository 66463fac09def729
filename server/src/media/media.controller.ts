import { mediaUploadSchema, type MediaUpload } from '@dinfa/core';
import { Controller, Get, Header, Param, Post, Req } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiCreatedResponse, ApiProduces } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { OptionalSession, UserId } from '../accounts/auth.decorators';
import { MediaService } from './media.service';
import { readUpload } from './read-upload';

const fileParamsSchema = z.object({ fileName: z.string() });
type FileParams = z.infer<typeof fileParamsSchema>;

@Controller('media')
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Post()
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  })
  @ApiCreatedResponse({ standardSchema: mediaUploadSchema })
  uploadPhoto(@UserId() userId: string, @Req() request: FastifyRequest): Promise<MediaUpload> {
    return this.media.uploadPhoto(userId, () => readUpload(request));
  }

  @Get(':fileName')
  @OptionalSession()
  @Header('content-type', 'image/jpeg')
  // A shared cache would go on serving the photos of a hidden post.
  @Header('cache-control', 'private, max-age=86400')
  @ApiProduces('image/jpeg')
  readPhoto(
    @UserId() viewerId: string | null,
    @Param({ schema: fileParamsSchema }) { fileName }: FileParams,
  ): Promise<Buffer> {
    return this.media.readPhoto(viewerId, fileName);
  }
}
