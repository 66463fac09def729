import { randomBytes } from 'node:crypto';
import { basename } from 'node:path/posix';
import {
  addMilliseconds,
  DAY_MS,
  getThumbnailPath,
  UPLOAD_RATE_LIMIT,
  type MediaUpload,
} from '@dinfa/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { z } from 'zod';
import { AccountsService } from '../accounts/accounts.service';
import { Clock } from '../common/clock';
import { ApiError } from '../http/api-error';
import { JobsService } from '../jobs/jobs.service';
import { RateLimitsService } from '../rate-limits/rate-limits.service';
import { encodePhoto } from './encode-photo';
import { MediaStorage } from './media-storage';
import { DELETE_DISCARDED_MEDIA_JOB, discardUserMedia, MediaRepository } from './media.repository';
import { UploadSpool, type UploadBytes } from './upload-spool';

const UPLOAD_LIFETIME_MS = DAY_MS;
const DELETION_BATCH_SIZE = 20;
const KEY_BYTE_COUNT = 16;
const FILE_NAME_PATTERN = /^(?<key>[0-9a-f]+)(\.thumbnail)?\.jpg$/;

function createMediaPath(key: string): string {
  return `/media/${key}.jpg`;
}

function rejectStorageFailure(cause: unknown): never {
  throw new ApiError('service_unavailable', 'The photo storage is unavailable', { cause });
}

@Injectable()
export class MediaService implements OnModuleInit {
  private readonly spool = new UploadSpool();

  constructor(
    private readonly repository: MediaRepository,
    private readonly storage: MediaStorage,
    private readonly accounts: AccountsService,
    private readonly rateLimits: RateLimitsService,
    private readonly jobs: JobsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accounts.registerDeletionStep(discardUserMedia);
    this.jobs.registerJob(DELETE_DISCARDED_MEDIA_JOB, z.unknown(), () =>
      this.deleteDiscardedMedia(),
    );
    this.jobs.scheduleJob('delete_unattached_uploads', '35 * * * *', async (scheduledAt) => {
      await this.repository.discardUploadsUntil(addMilliseconds(scheduledAt, -UPLOAD_LIFETIME_MS));
      await this.deleteDiscardedMedia();
    });
  }

  /** `readBytes` is called after the rate limit check, so a refused body is never stored. */
  async uploadPhoto(
    userId: string,
    readBytes: () => UploadBytes | Promise<UploadBytes>,
  ): Promise<MediaUpload> {
    await this.rateLimits.consumeQuota(UPLOAD_RATE_LIMIT, userId);
    const { photo, thumbnail } = await this.spool.runWithFile(await readBytes(), encodePhoto);
    const path = createMediaPath(randomBytes(KEY_BYTE_COUNT).toString('hex'));
    // The row comes first, so the retention job also finds the files of a failed upload.
    await this.repository.insertUpload(path, userId, this.clock.getNow());
    await Promise.all([
      this.storage.writeFile(basename(path), photo),
      this.storage.writeFile(basename(getThumbnailPath(path)), thumbnail),
    ]).catch(rejectStorageFailure);
    return { path };
  }

  async readPhoto(viewerId: string | null, fileName: string): Promise<Buffer> {
    const key = FILE_NAME_PATTERN.exec(fileName)?.groups?.key;
    if (key && (await this.repository.isVisible(createMediaPath(key), viewerId))) {
      const bytes = await this.storage.readFile(fileName).catch(rejectStorageFailure);
      if (bytes) return bytes;
    }
    throw new ApiError('not_found', 'fileName does not name a visible photo');
  }

  private async deleteDiscardedMedia(): Promise<void> {
    let paths: string[];
    do {
      paths = await this.repository.listDiscardedPaths(DELETION_BATCH_SIZE);
      const filePaths = [...paths, ...paths.map(getThumbnailPath)];
      await Promise.all(filePaths.map((path) => this.storage.deleteFile(basename(path))));
      await this.repository.deleteRows(paths);
    } while (paths.length === DELETION_BATCH_SIZE);
  }
}
