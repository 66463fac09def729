import { createPrivateKey, sign } from 'node:crypto';
import { SECOND_MS } from '@dinfa/core';
import { z } from 'zod';
import type { Clock } from '../../common/clock';
import { ApiError } from '../../http/api-error';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const JWT_GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const ASSERTION_LIFETIME_S = 600;
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** The JSON key file of a Google Cloud service account. */
export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});

const accessTokenSchema = z.object({ access_token: z.string() });

interface PublisherClientOptions {
  origin: string;
  serviceAccount: z.infer<typeof serviceAccountSchema>;
  clock: Clock;
}

function encodeJwtPart(part: object): string {
  return Buffer.from(JSON.stringify(part)).toString('base64url');
}

/** The error names only the host, because a path can contain a purchase token. */
async function requestJson<Body>(
  schema: z.ZodType<Body>,
  url: string,
  init: RequestInit,
): Promise<Body> {
  try {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`The response has status ${response.status}`);
    return schema.parse(await response.json());
  } catch (cause) {
    throw new ApiError('service_unavailable', `The request to ${new URL(url).host} failed`, {
      cause,
    });
  }
}

/** Calls the Google Play Developer API as a service account. */
export class PublisherClient {
  constructor(private readonly options: PublisherClientOptions) {}

  /** `path` starts with the package name. Calls are rare, so each gets a new access token. */
  async fetchJson<Body>(schema: z.ZodType<Body>, path: string): Promise<Body> {
    const url = `${this.options.origin}/androidpublisher/v3/applications/${path}`;
    const headers = { authorization: `Bearer ${await this.fetchAccessToken()}` };
    return requestJson(schema, url, { headers });
  }

  private async fetchAccessToken(): Promise<string> {
    const response = await requestJson(accessTokenSchema, this.options.serviceAccount.token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: JWT_GRANT_TYPE, assertion: this.createAssertion() }),
    });
    return response.access_token;
  }

  private createAssertion(): string {
    const { serviceAccount, clock } = this.options;
    const nowS = Math.floor(clock.getNow().getTime() / SECOND_MS);
    const header = encodeJwtPart({ alg: 'RS256', typ: 'JWT' });
    const claims = encodeJwtPart({
      iss: serviceAccount.client_email,
      scope: OAUTH_SCOPE,
      aud: serviceAccount.token_uri,
      iat: nowS,
      exp: nowS + ASSERTION_LIFETIME_S,
    });
    const signature = sign(
      'sha256',
      Buffer.from(`${header}.${claims}`),
      serviceAccount.private_key,
    );
    return `${header}.${claims}.${signature.toString('base64url')}`;
  }
}
