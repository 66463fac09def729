import { SECOND_MS } from '@dinfa/core';
import { AwsClient } from 'aws4fetch';
import pRetry from 'p-retry';
import type { MediaStorage } from './media-storage';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 50;

interface S3Options {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** Covers one operation, including its retries and the response body. */
  timeoutMs?: number;
}

async function readBody(method: string, response: Response): Promise<Buffer | null> {
  const body = Buffer.from(await response.arrayBuffer());
  if (response.ok) return body;

  // A missing bucket is also a 404, so the error code decides.
  const errorCode = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1] ?? 'no error code';
  if (errorCode === 'NoSuchKey') return null;
  throw new Error(`S3 ${method} returned status ${response.status} (${errorCode})`);
}

/** Uses path-style addresses, which every S3-compatible store accepts. */
export class S3MediaStorage implements MediaStorage {
  private readonly client: AwsClient;
  private readonly bucketUrl: string;
  private readonly timeoutMs: number;

  constructor({ endpoint, bucket, timeoutMs = DEFAULT_TIMEOUT_MS, ...credentials }: S3Options) {
    this.client = new AwsClient({ ...credentials, service: 's3' });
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
  private sendRequest(method: string, fileName: string, body?: Buffer): Promise<Buffer | null> {
    const url = `${this.bucketUrl}/${fileName}`;
    const init = { method, body, headers: body && { 'content-type': 'image/jpeg' } };
    const signal = AbortSignal.timeout(this.timeoutMs);
    // `AwsClient.fetch` sets the signal on a temporary Request, and garbage collection detaches it.
    const sendAttempt = async (): Promise<Buffer | null> =>
      readBody(
        method,
        await fetch(await this.client.sign(url, init), { redirect: 'manual', signal }),
      );
    return pRetry(sendAttempt, { retries: RETRY_COUNT, minTimeout: FIRST_RETRY_DELAY_MS, signal });
  }
}
