import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { parseConfig } from '../../src/config';
import { createProductionDependencies } from '../../src/production-dependencies';
import { it } from '../support/fixtures';
import { issueRoot } from './certificates';
import { buyProduct } from './requests';

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'dinfa-stores-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

function writeKeyFile(content: string | Buffer) {
  const path = join(createTemporaryDirectory(), 'key');
  writeFileSync(path, content);
  return path;
}

function createKeyVariables() {
  const serviceAccount = {
    client_email: 'server@dinfa.example',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: 'https://oauth.example/token',
  };
  return {
    APPLE_ROOT_CERTIFICATE_PATH: writeKeyFile(issueRoot().certificate.raw),
    GOOGLE_PLAY_PUBLIC_KEY: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
    GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: writeKeyFile(JSON.stringify(serviceAccount)),
  };
}

function createProductionStores(variables = {}) {
  const config = parseConfig({
    DATABASE_URL: 'postgres://database.example/dinfa',
    PUBLIC_URL: 'http://api.dinfa.example',
    SMTP_URL: 'smtp://mail.example',
    MAIL_FROM: 'mail@dinfa.example',
    OPEN_METEO_URL: 'https://weather.example',
    MEDIA_DIRECTORY: createTemporaryDirectory(),
    ...variables,
  });
  return createProductionDependencies(config).stores;
}

it('refuses a fake receipt when the store keys are set', async ({ server }) => {
  Object.assign(server.stores, createProductionStores(createKeyVariables()));

  const { body } = await buyProduct(await server.signIn(), 'supporter_badge');

  expect(body).toEqual({ code: 'invalid_receipt', message: 'signature does not match payload' });
});

it('refuses a fake receipt when no store keys are set', async ({ server }) => {
  Object.assign(server.stores, createProductionStores());

  const { body } = await buyProduct(await server.signIn(), 'supporter_badge');

  expect(body).toEqual({
    code: 'invalid_receipt',
    message: 'The server has no keys for store "google"',
  });
});

it.for([
  'APPLE_ROOT_CERTIFICATE_PATH',
  'GOOGLE_PLAY_PUBLIC_KEY',
  'GOOGLE_PLAY_SERVICE_ACCOUNT_PATH',
])('names %s when it does not hold a key', (name) => {
  const variables = { ...createKeyVariables(), [name]: writeKeyFile('not a key') };

  expect(() => createProductionStores(variables)).toThrow(name);
});
