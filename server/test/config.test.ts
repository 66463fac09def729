import { expect, it } from 'vitest';
import { parseConfig } from '../src/config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/dinfa',
  PUBLIC_URL: 'http://localhost:3000/',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Dinfa <mail@dinfa.example>',
  OPEN_METEO_URL: 'https://weather.example',
};

it('removes the trailing slash from an address', () => {
  expect(parseConfig(ENVIRONMENT).PUBLIC_URL).toBe('http://localhost:3000');
});

it('uses the default for an empty variable', () => {
  expect(parseConfig({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

it.each(Object.keys(ENVIRONMENT))('names a missing %s', (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name}: is required`);
});

it.each([
  ['PORT', 'eighty'],
  ['OPEN_METEO_URL', 'weather.example'],
  ['FORECAST_GRID_DEG', '0'],
  ['TRUST_PROXY', 'true'],
  ['ALLOW_SANDBOX_PURCHASES', 'sometimes'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

it('requires TRUST_PROXY when PUBLIC_URL is https', () => {
  const environment = { ...ENVIRONMENT, PUBLIC_URL: 'https://api.dinfa.example' };

  expect(() => parseConfig(environment)).toThrow('TRUST_PROXY');
});

it('disallows sandbox purchases by default', () => {
  expect(parseConfig(ENVIRONMENT).ALLOW_SANDBOX_PURCHASES).toBe(false);
});

it.each([
  ['GOOGLE_PLAY_PUBLIC_KEY', 'GOOGLE_PLAY_SERVICE_ACCOUNT_PATH'],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT_PATH', 'GOOGLE_PLAY_PUBLIC_KEY'],
])('requires %s with %s', (missingName, setName) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [setName]: 'value' })).toThrow(
    `${missingName}: is required`,
  );
});

const S3_ENVIRONMENT = {
  S3_ENDPOINT: 'https://storage.example',
  S3_BUCKET: 'photos',
  S3_ACCESS_KEY_ID: 'test-key',
  S3_SECRET_ACCESS_KEY: 'test-secret',
};

it.each(Object.keys(S3_ENVIRONMENT))('requires %s with the other S3 variables', (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, ...S3_ENVIRONMENT, [name]: undefined })).toThrow(
    `${name}: is required`,
  );
});

it('refuses MEDIA_DIRECTORY together with the S3 variables', () => {
  const environment = { ...ENVIRONMENT, ...S3_ENVIRONMENT, MEDIA_DIRECTORY: 'photos' };

  expect(() => parseConfig(environment)).toThrow('MEDIA_DIRECTORY: must be unset');
});
