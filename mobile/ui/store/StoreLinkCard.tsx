import { router } from 'expo-router';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/messages';
import { storeMessages } from '../../i18n/store';
import { Card } from '../Card';
import { SettingsRow } from '../SettingsRow';

export function StoreLinkCard(): ReactNode {
  const messages = useMessages(storeMessages);
  return (
    <Card isUnpadded>
      <SettingsRow
        icon={StorefrontIcon}
        label={messages.store}
        hint={messages.storeHint}
        onPress={() => router.push('/store')}
      />
    </Card>
  );
}
