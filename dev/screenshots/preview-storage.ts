import { getItem, type Language } from '@dinfa/core';
import { createStorageKey, DEVICE_SCOPE } from '../../mobile/state/storage/keys';
import { createSecret, hashSecret } from '../../server/src/common/secrets';
import { runStatement } from '../databases';
import { DEMO_USERS } from '../demo';
import type { PhoneState } from './scene';

const EMAILS = { grower: DEMO_USERS[0].email, newMember: DEMO_USERS[3].email };

interface StorageItem {
  name: string;
  value: string;
}

function createStoreItem(storeName: string, state: object): StorageItem {
  return { name: createStorageKey(DEVICE_SCOPE, 'store', storeName), value: JSON.stringify(state) };
}

async function createSessionItem(databaseUrl: string, email: string): Promise<StorageItem> {
  const token = createSecret();
  const rows = await runStatement<{ user_id: string }>(
    databaseUrl,
    `insert into sessions (user_id, token_hash, created_at)
     select user_id, $1, now() from accounts where email = $2 returning user_id`,
    [hashSecret(token), email],
  );
  return createStoreItem('session', {
    session: { token, userId: getItem(rows, 0).user_id },
    endedTokens: [],
  });
}

/** Returns the browser storage of a phone in the given state. */
export async function createPreviewStorage(
  { user, isLocationDenied }: PhoneState,
  language: Language,
  databaseUrl: string,
): Promise<StorageItem[]> {
  if (user === 'freshInstall') return [];
  const items = [createStoreItem('preferences', { language, theme: 'system', isOnboarded: true })];
  if (!isLocationDenied) items.push({ name: 'preview.locationPermission', value: 'granted' });
  if (user !== 'guest') items.push(await createSessionItem(databaseUrl, EMAILS[user]));
  return items;
}
