import { SECOND_MS } from '@dinfa/core';
import { AwsClient } from 'aws4fetch';
import type { MediaStorage } from './media-storage';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_COUNT = 2;

interface S3Options {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** Covers one operation, including its retries and the response body. */
  timeoutMs?: number;
}

/** Uses path-style addresses, which every S3-compatible store accepts. */
export class S3MediaStorage implements MediaStorage {
  private readonly client: AwsClient;
  private readonly bucketUrl: string;
  private readonly timeoutMs: number;

  constructor({ endpoint, bucket, timeoutMs = DEFAULT_TIMEOUT_MS, ...credentials }: S3Options) {
    this.client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });
    this.bucketUrl = `${endpoint}/${bucket}`;
    this.timeoutMs = timeoutMs;
  }

  async writeFile(fileName: string, bytes: Buffer): Promise<void> {
    await this.sendRequest('PUT', fileName, bytes);
  }

  readFile(fileName: string): Promise<Buffer | null> {
    return this.sendRequest('GET', fileName);
  }

  async deleteFile(fileName: string): Promise<void> {
    await this.sendRequest('DELETE', fileName);
  }

  /** Returns the response body, or null when the bucket has no object called `fileName`. */
  private async sendRequest(
    method: string,
    fileName: string,
    body?: Buffer,
  ): Promise<Buffer | null> {
    const response = await this.client.fetch(`${this.bucketUrl}/${fileName}`, {
      method,
      body,
      headers: body && { 'content-type': 'image/jpeg' },
      redirect: 'manual',
      signal: AbortSignal.timeout(this.timeoutMs),
    });
    const responseBody = Buffer.from(await response.arrayBuffer());
    if (response.ok) return responseBody;

    // A missing bucket is also a 404, so the error code decides.
    const errorCode = /<Code>(\w+)<\/Code>/.exec(responseBody.toString())?.[1] ?? 'no error code';
    if (errorCode === 'NoSuchKey') return null;
    throw new Error(`S3 ${method} returned status ${response.status} (${errorCode})`);
  }
}
