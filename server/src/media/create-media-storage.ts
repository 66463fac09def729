import type { Config } from '../config';
import { DirectoryMediaStorage } from './directory-media-storage';
import type { MediaStorage } from './media-storage';
import { S3MediaStorage } from './s3-media-storage';

const DEFAULT_MEDIA_DIRECTORY = 'data/media';

export function createMediaStorage(config: Config): MediaStorage {
  const {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_REGION: region,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = config;
  if (endpoint && bucket && accessKeyId && secretAccessKey) {
    return new S3MediaStorage({ endpoint, bucket, region, accessKeyId, secretAccessKey });
  }
  return new DirectoryMediaStorage(config.MEDIA_DIRECTORY ?? DEFAULT_MEDIA_DIRECTORY);
}
