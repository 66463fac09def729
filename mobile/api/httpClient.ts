import { errorBodySchema, SECOND_MS, type Page } from '@dinfa/core';
import type { z } from 'zod';
import { ApiError, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 25 * SECOND_MS;

export interface Credentials {
  token: string;
  /** Called when the server rejects `token`. */
  onRejected: () => void;
}

interface RequestOptions {
  method?: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | null | undefined>;
  /** Sent as multipart when it is a `FormData`, otherwise as JSON. */
  body?: unknown;
  timeoutMs?: number;
}

function createQueryString(query: RequestOptions['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === null || value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

export class HttpClient {
  constructor(
    readonly origin: string,
    private readonly credentials: Credentials | null,
  ) {}

  /** Sends a request whose response has no body. */
  async sendRequest(options: RequestOptions): Promise<void> {
    await this.fetchBody(options);
  }

  async fetchJson<Body>(schema: z.ZodType<Body>, options: RequestOptions): Promise<Body> {
    return schema.parse(await this.fetchBody(options));
  }

  async fetchAllPages<Item>(pageSchema: z.ZodType<Page<Item>>, path: string): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
      const page: Page<Item> = await this.fetchJson(pageSchema, { path, query: { cursor } });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  private async fetchBody(options: RequestOptions): Promise<unknown> {
    const { status, body } = await this.fetchResponse(options);
    if (status < 400) return body;

    const error = errorBodySchema.safeParse(body).data;
    // A proxy or captive portal answered, so the status says nothing about the request itself.
    if (!error) throw new NetworkError(`The status ${status} response is not from the API`);
    if (error.code === 'unauthorized') this.credentials?.onRejected();
    throw new ApiError(status, error.code, error.message);
  }

  private async fetchResponse(options: RequestOptions): Promise<{ status: number; body: unknown }> {
    const { method = 'GET', path, query, body, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const isForm = body instanceof FormData;
    const headers: Record<string, string> = {};
    if (this.credentials) headers.authorization = `Bearer ${this.credentials.token}`;
    if (body !== undefined && !isForm) headers['content-type'] = 'application/json';

    const abortController = new AbortController();
    const timeout = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const response = await fetch(this.origin + path + createQueryString(query), {
        method,
        headers,
        body: isForm ? body : JSON.stringify(body),
        signal: abortController.signal,
      });
      const { status } = response;
      const hasBody = status !== 204 && method !== 'HEAD';
      return { status, body: hasBody ? await response.json() : undefined };
    } catch (cause) {
      throw new NetworkError(`${method} ${path} got no JSON response`, { cause });
    } finally {
      clearTimeout(timeout);
    }
  }
}
