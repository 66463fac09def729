import { generateKeyPairSync, verify } from 'node:crypto';
import { text } from 'node:stream/consumers';
import type { Clock } from '../../src/common/clock';
import { PublisherClient } from '../../src/purchases/google/publisher-client';
import { startLoopbackServer } from '../support/loopback-server';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.dinfa/purchases';
const ACCESS_TOKEN = 'test-access-token';
export const PURCHASE_TOKEN = 'test-purchase-token';

const accountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

function hasValidAssertion(form: URLSearchParams) {
  const [header, claims, signature] = form.get('assertion').split('.');
  const signedBytes = Buffer.from(`${header}.${claims}`);
  return verify('sha256', signedBytes, accountKeys.publicKey, Buffer.from(signature, 'base64url'));
}

/** Stands in for Google's token endpoint and Play Developer API. Tests change `responses`. */
export async function startFakePublisherApi(clock: Clock) {
  const responses = { productPurchase: { purchaseState: 0 }, voidedPages: [{}] };

  async function findResponse(request) {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    if (pathname === '/token') {
      const form = new URLSearchParams(await text(request));
      return hasValidAssertion(form) ? { access_token: ACCESS_TOKEN } : undefined;
    }
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return undefined;
    return {
      [`${PURCHASES_PATH}/products/supporter_badge/tokens/${PURCHASE_TOKEN}`]:
        responses.productPurchase,
      [`${PURCHASES_PATH}/voidedpurchases`]: responses.voidedPages[searchParams.get('token') ?? 0],
    }[pathname];
  }

  const { origin } = await startLoopbackServer(async (request, response) => {
    const body = await findResponse(request);
    response.writeHead(body ? 200 : 500).end(JSON.stringify(body));
  });
  const serviceAccount = {
    client_email: 'server@dinfa.example',
    private_key: accountKeys.privateKey,
    token_uri: `${origin}/token`,
  };
  return { responses, client: new PublisherClient({ origin, serviceAccount, clock }) };
}
