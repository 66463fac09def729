import { MINUTE_MS } from '@dinfa/core';
import { describe, expect } from 'vitest';
import { INTERMEDIATE_OID, RECEIPT_SIGNER_OID } from '../../src/purchases/apple/signed-data';
import { it as serverIt } from '../support/fixtures';
import type { TestServer, TestUser } from '../support/test-server';
import { configureAppStore, root, signJws } from './app-store';
import { AUTHORITY_EXTENSION, createJwsSigner, encodeExtension, issueRoot } from './certificates';
import { listStates, PURCHASE_TIME_MS, sendReceipt } from './requests';

const REFUND_TIME_MS = PURCHASE_TIME_MS + MINUTE_MS;
const INVALID_RECEIPT = { status: 422, body: { code: 'invalid_receipt' } };

const it = serverIt.extend<{ buyer: TestUser }>({
  buyer: async ({ server }, provideFixture) => {
    configureAppStore(server);
    await provideFixture(await server.signIn());
  },
});

function buildTransaction(buyer: TestUser, overrides = {}) {
  return {
    originalTransactionId: '1000',
    bundleId: 'app.dinfa',
    environment: 'Production',
    productId: 'supporter_badge',
    appAccountToken: buyer.user.id,
    purchaseDate: PURCHASE_TIME_MS,
    signedDate: PURCHASE_TIME_MS,
    ...overrides,
  };
}

function sendJws(buyer: TestUser, payload: string) {
  return sendReceipt(buyer, { store: 'apple', payload });
}

function sendTransaction(buyer: TestUser, overrides = {}) {
  return sendJws(buyer, signJws(buildTransaction(buyer, overrides)));
}

function sendNotification(
  server: TestServer,
  buyer: TestUser,
  { type = 'REFUND', signNotification = signJws } = {},
) {
  const isReversal = type === 'REFUND_REVERSED';
  const transaction = buildTransaction(buyer, isReversal ? {} : { revocationDate: REFUND_TIME_MS });
  const signedPayload = signNotification({
    notificationType: type,
    signedDate: isReversal ? REFUND_TIME_MS + MINUTE_MS : REFUND_TIME_MS,
    data: { signedTransactionInfo: signJws(transaction) },
  });
  return server.guest.post('/purchases/apple-notifications', { signedPayload });
}

describe('receipts', () => {
  it('activates a signed transaction', async ({ buyer }) => {
    const { body } = await sendTransaction(buyer);

    expect(body).toMatchObject({
      userId: buyer.user.id,
      productId: 'supporter_badge',
      state: 'active',
    });
  });

  it('refuses an altered payload', async ({ buyer }) => {
    const [header, , signature] = signJws(buildTransaction(buyer)).split('.');
    const [, payload] = signJws(
      buildTransaction(buyer, { productId: 'station_year_history' }),
    ).split('.');

    expect(await sendJws(buyer, `${header}.${payload}.${signature}`)).toMatchObject(
      INVALID_RECEIPT,
    );
  });

  it.for([
    ['another app', { bundleId: 'app.other' }, 'invalid_receipt'],
    ['an unknown product', { productId: 'other' }, 'invalid_receipt'],
    ['the sandbox', { environment: 'Sandbox' }, 'invalid_receipt'],
    ['no user', { appAccountToken: undefined }, 'foreign_receipt'],
    ['another user', { appAccountToken: crypto.randomUUID() }, 'foreign_receipt'],
  ])('refuses a transaction for %s', async ([, overrides, expectedCode], { buyer }) => {
    const { body } = await sendTransaction(buyer, overrides);

    expect(body.code).toBe(expectedCode);
    expect(await listStates(buyer)).toEqual([]);
  });

  it('activates a sandbox transaction when the operator allows it', async ({ server, buyer }) => {
    configureAppStore(server, true);

    expect((await sendTransaction(buyer, { environment: 'Sandbox' })).body.state).toBe('active');
  });

  const oidAsValue = encodeExtension('2a03', Buffer.from(`060a${RECEIPT_SIGNER_OID}`, 'hex'));
  it.for([
    ['another root', { intermediate: { issuer: issueRoot() } }],
    [
      'a leaf from another issuer',
      { leaf: { issuer: { ...issueRoot(), name: 'Test intermediate' } } },
    ],
    ['a leaf with the OID only as a value', { leaf: { extensions: [oidAsValue] } }],
    ['an expired leaf', { leaf: { validTo: '260101000000Z' } }],
    ['an intermediate without its OID', { intermediate: { extensions: [AUTHORITY_EXTENSION] } }],
    [
      'an intermediate that is no CA',
      { intermediate: { extensions: [encodeExtension(INTERMEDIATE_OID)] } },
    ],
  ])('refuses a chain with %s', async ([, overrides], { buyer }) => {
    const jws = createJwsSigner(root, overrides)(buildTransaction(buyer));

    expect((await sendJws(buyer, jws)).body.message).toMatch(/^x5c /);
  });

  const headerWithoutCertificates = btoa('{"alg":"ES256","x5c":["AAAA","AAAA","AAAA"]}');
  it.for(['', 'a.b.c', `${headerWithoutCertificates}.e30.AAAA`])(
    'refuses the malformed JWS "%s"',
    async (jws, { buyer }) => {
      expect(await sendJws(buyer, jws)).toMatchObject(INVALID_RECEIPT);
    },
  );

  it('refuses a truncated signature', async ({ buyer }) => {
    const jws = signJws(buildTransaction(buyer)).slice(0, -10);

    expect(await sendJws(buyer, jws)).toMatchObject(INVALID_RECEIPT);
  });

  it('records a revoked transaction as refunded', async ({ buyer }) => {
    await sendTransaction(buyer, { revocationDate: REFUND_TIME_MS });

    expect(await listStates(buyer)).toEqual(['refunded']);
  });
});

describe('notifications', () => {
  it.for(['REFUND', 'REVOKE'])('refunds on %s', async (type, { server, buyer }) => {
    await sendTransaction(buyer);

    await sendNotification(server, buyer, { type });

    expect(await listStates(buyer)).toEqual(['refunded']);
  });

  it('keeps a refund when the old receipt is replayed', async ({ server, buyer }) => {
    await sendTransaction(buyer);
    await sendNotification(server, buyer);

    await sendTransaction(buyer);

    expect(await listStates(buyer)).toEqual(['refunded']);
  });

  it('keeps a refund that arrived before the receipt', async ({ server, buyer }) => {
    await sendNotification(server, buyer);

    expect((await sendTransaction(buyer)).body.state).toBe('refunded');
  });

  it('keeps a refund after account deletion', async ({ server, buyer }) => {
    await sendTransaction(buyer);
    await sendNotification(server, buyer);
    await buyer.delete('/me');
    const newAccount = await server.signIn(buyer.user.email);

    await sendJws(newAccount, signJws(buildTransaction(buyer)));

    expect(await listStates(newAccount)).toEqual([]);
    expect(await server.queryRows('table store_transactions')).toMatchObject([
      { is_refunded: true },
    ]);
  });

  it.for([
    ['REFUND', 'REFUND_REVERSED'],
    ['REFUND_REVERSED', 'REFUND'],
  ])('applies the later reversal when %s arrives before %s', async (types, { server, buyer }) => {
    await sendTransaction(buyer);

    for (const type of types) await sendNotification(server, buyer, { type });

    expect(await listStates(buyer)).toEqual(['active']);
  });

  it('activates a product that is bought again after its refund', async ({ server, buyer }) => {
    await sendNotification(server, buyer);

    await sendTransaction(buyer, { purchaseDate: REFUND_TIME_MS + MINUTE_MS });

    expect(await listStates(buyer)).toEqual(['active']);
  });

  it('acknowledges and ignores another notification type', async ({ server, buyer }) => {
    await sendTransaction(buyer);

    const { status } = await sendNotification(server, buyer, { type: 'REFUND_DECLINED' });

    expect(status).toBe(200);
    expect(await listStates(buyer)).toEqual(['active']);
  });

  it('refuses a notification from another root', async ({ server, buyer }) => {
    const signNotification = createJwsSigner(issueRoot());

    expect(await sendNotification(server, buyer, { signNotification })).toMatchObject(
      INVALID_RECEIPT,
    );
  });
});
