import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { MINUTE_MS } from '@dinfa/core';
import { describe, expect } from 'vitest';
import { PlayStore } from '../../src/purchases/google/play-store';
import { it as serverIt } from '../support/fixtures';
import type { TestUser } from '../support/test-server';
import { PURCHASE_TOKEN, startFakePublisherApi } from './fake-publisher-api';
import { listStates, PURCHASE_TIME_MS, sendReceipt } from './requests';

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const VOIDED_PAGE = {
  voidedPurchases: [
    { purchaseToken: PURCHASE_TOKEN, voidedTimeMillis: String(PURCHASE_TIME_MS + MINUTE_MS) },
  ],
};

function createPlayStore({ client }, isSandboxAllowed = false) {
  return new PlayStore({ publicKey, packageName: 'app.dinfa', isSandboxAllowed, client });
}

const it = serverIt.extend({
  publisherApi: async ({ server }, provideFixture) =>
    provideFixture(await startFakePublisherApi(server.clock)),
  buyer: async ({ server, publisherApi }, provideFixture) => {
    server.stores.google = createPlayStore(publisherApi);
    await provideFixture(await server.signIn());
  },
});

function signReceipt(buyer: TestUser, overrides = {}) {
  const payload = JSON.stringify({
    packageName: 'app.dinfa',
    productId: 'supporter_badge',
    purchaseState: 0,
    purchaseTime: PURCHASE_TIME_MS,
    purchaseToken: PURCHASE_TOKEN,
    obfuscatedAccountId: buyer.user.id,
    ...overrides,
  });
  const signature = sign('sha1', Buffer.from(payload), privateKey).toString('base64');
  return { store: 'google', payload, signature };
}

function sendPurchase(buyer: TestUser, overrides = {}) {
  return sendReceipt(buyer, signReceipt(buyer, overrides));
}

describe('receipts', () => {
  it('activates a signed purchase', async ({ buyer }) => {
    expect((await sendPurchase(buyer)).body.state).toBe('active');
  });

  it('records a signed pending purchase as pending', async ({ buyer }) => {
    await sendPurchase(buyer, { purchaseState: 4 });

    expect(await listStates(buyer)).toEqual(['pending']);
  });

  it('refuses a pending receipt that was altered to purchased', async ({ buyer }) => {
    const { signature } = signReceipt(buyer, { purchaseState: 4 });

    const { body } = await sendReceipt(buyer, { ...signReceipt(buyer), signature });

    expect(body.code).toBe('invalid_receipt');
  });

  it.for([
    ['another app', { packageName: 'app.other' }, 'invalid_receipt'],
    ['no user', { obfuscatedAccountId: undefined }, 'foreign_receipt'],
    ['another user', { obfuscatedAccountId: randomUUID() }, 'foreign_receipt'],
  ])('refuses a purchase for %s', async ([, overrides, expectedCode], { buyer }) => {
    const { body } = await sendPurchase(buyer, overrides);

    expect(body.code).toBe(expectedCode);
    expect(await listStates(buyer)).toEqual([]);
  });

  it("refuses a licence tester's purchase", async ({ buyer, publisherApi }) => {
    publisherApi.responses.productPurchase.purchaseType = 0;

    expect((await sendPurchase(buyer)).body.message).toContain('ALLOW_SANDBOX_PURCHASES');
  });

  it('activates a test purchase when that is allowed', async ({ server, buyer, publisherApi }) => {
    publisherApi.responses.productPurchase.purchaseType = 0;
    server.stores.google = createPlayStore(publisherApi, true);

    expect((await sendPurchase(buyer)).body.state).toBe('active');
  });

  it.for([
    [1, 'refunded'],
    [2, 'pending'],
  ])(
    "records the API's purchaseState %i as %s",
    async ([purchaseState, expectedState], { buyer, publisherApi }) => {
      publisherApi.responses.productPurchase = { purchaseState };

      expect((await sendPurchase(buyer)).body.state).toBe(expectedState);
    },
  );

  it('returns 503 while the API fails, so that the phone retries', async ({
    buyer,
    publisherApi,
  }) => {
    publisherApi.responses.productPurchase = undefined;

    expect((await sendPurchase(buyer)).status).toBe(503);
  });
});

describe('voided purchases', () => {
  it('refunds a purchase on the second page', async ({ server, buyer, publisherApi }) => {
    await sendPurchase(buyer);
    publisherApi.responses.voidedPages = [{ tokenPagination: { nextPageToken: '1' } }, VOIDED_PAGE];

    await server.runScheduledJob('import_google_refunds');

    expect(await listStates(buyer)).toEqual(['refunded']);
  });

  it('keeps a refund when the old receipt is replayed', async ({ server, buyer, publisherApi }) => {
    publisherApi.responses.voidedPages = [VOIDED_PAGE];
    await server.runScheduledJob('import_google_refunds');

    await sendPurchase(buyer);

    expect(await listStates(buyer)).toEqual(['refunded']);
  });
});
