import type { KeyValueStorage } from '../dependencies/storage';

const FORMAT_VERSION = 'v1';

/** Holds data that belongs to no user. Every other scope is a user id. */
export const DEVICE_SCOPE = 'device';

type RecordKind = 'store' | 'draft' | 'query' | 'write';

/** Secure storage allows only letters, digits, ".", "-" and "_" in a key. */
export function createStorageKey(scope: string, kind: RecordKind, name: string): string {
  return [FORMAT_VERSION, scope, kind, name].join('.');
}

export async function listStorageKeys(
  storage: KeyValueStorage,
  kind: RecordKind,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => {
    const [version, , keyKind] = key.split('.');
    return version === FORMAT_VERSION && keyKind === kind;
  });
}
