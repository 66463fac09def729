import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { accountMessages } from '../../i18n/accounts';
import { useMessages } from '../../i18n/messages';
import { useUser } from '../../state/accounts/useUser';
import { Card } from '../Card';
import { QueryFallback } from '../feedback/QueryStates';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { PendingPill } from '../StatusPill';
import { Text } from '../Text';

export function ProfileCard(): ReactNode {
  const messages = useMessages(accountMessages);
  const { user, isPending, query } = useUser();
  if (!user) return <QueryFallback query={query} skeletonHeights={[96]} />;
  return (
    <Card>
      <Row gap="md">
        <Column align="flex-start" isFlexible>
          <Text variant="subtitle" color="heading">
            {user.displayName}
          </Text>
          <Text variant="caption" color="secondary">
            {user.email}
          </Text>
          {isPending && <PendingPill />}
        </Column>
        <IconButton
          icon={PencilSimpleIcon}
          label={messages.editProfile}
          onPress={() => router.push('/edit-profile')}
        />
      </Row>
    </Card>
  );
}
