import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/messages';
import { storeMessages } from '../../i18n/store';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Text } from '../Text';

/** Stands in for a one-year chart that the user has not bought. */
export function YearRangeOffer(): ReactNode {
  const messages = useMessages(storeMessages);
  return (
    <Column gap="md">
      <Text color="secondary" isCentered>
        {messages.yearRangeOffer}
      </Text>
      <Button
        variant="secondary"
        label={messages.openStore}
        onPress={() => router.push('/store')}
      />
    </Column>
  );
}
