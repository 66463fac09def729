import { createPublicKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Clock } from '../common/clock';
import type { Config } from '../config';
import { AppStore } from './apple/app-store';
import { PlayStore } from './google/play-store';
import { PublisherClient, serviceAccountSchema } from './google/publisher-client';
import type { Stores } from './stores';

const PUBLISHER_API_ORIGIN = 'https://androidpublisher.googleapis.com';

/** The original error is dropped, because a JSON syntax error quotes part of the key file. */
function loadKey<Key>(readKey: () => Key, problem: string): Key {
  try {
    return readKey();
  } catch {
    throw new Error(`Invalid configuration. ${problem}`);
  }
}

function createAppStore(config: Config): AppStore | null {
  const { APPLE_ROOT_CERTIFICATE_PATH: certificatePath } = config;
  if (!certificatePath) return null;
  return new AppStore({
    rootCertificate: loadKey(
      () => new X509Certificate(readFileSync(certificatePath)),
      `APPLE_ROOT_CERTIFICATE_PATH: ${certificatePath} is not a readable X.509 certificate`,
    ),
    bundleId: config.IOS_BUNDLE_ID,
    isSandboxAllowed: config.ALLOW_SANDBOX_PURCHASES,
  });
}

function createPlayStore(config: Config, clock: Clock): PlayStore | null {
  const { GOOGLE_PLAY_PUBLIC_KEY: base64Key, GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: keyPath } = config;
  if (!base64Key || !keyPath) return null;
  const publicKey = loadKey(
    () => createPublicKey({ key: Buffer.from(base64Key, 'base64'), format: 'der', type: 'spki' }),
    'GOOGLE_PLAY_PUBLIC_KEY: must be the Base64 RSA public key from the Play Console',
  );
  const serviceAccount = loadKey(
    () => serviceAccountSchema.parse(JSON.parse(readFileSync(keyPath, 'utf8'))),
    `GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: ${keyPath} is not a readable JSON key file`,
  );
  return new PlayStore({
    publicKey,
    packageName: config.ANDROID_PACKAGE_NAME,
    isSandboxAllowed: config.ALLOW_SANDBOX_PURCHASES,
    client: new PublisherClient({ origin: PUBLISHER_API_ORIGIN, serviceAccount, clock }),
  });
}

export function createStores(config: Config, clock: Clock): Stores {
  return { apple: createAppStore(config), google: createPlayStore(config, clock) };
}
