import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { accountMessages } from '../../i18n/accounts';
import { useMessages } from '../../i18n/messages';
import { useUser } from '../../state/accounts/useUser';
import { useIsProductOwned } from '../../state/purchases/usePurchases';
import { Card } from '../Card';
import { AuthorSummary } from '../community/AuthorSummary';
import { QueryFallback } from '../feedback/QueryStates';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { PendingPill } from '../StatusPill';
import { Text } from '../Text';

export function ProfileCard(): ReactNode {
  const messages = useMessages(accountMessages);
  const { user, isPending, query } = useUser();
  const isSupporter = useIsProductOwned('supporter_badge');
  if (!user) return <QueryFallback query={query} skeletonHeights={[96]} />;
  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <AuthorSummary author={{ ...user, isSupporter }} size="large" />
        </Column>
        <IconButton
          icon={PencilSimpleIcon}
          label={messages.editProfile}
          onPress={() => router.push('/edit-profile')}
        />
      </Row>
      <Text color="secondary">{user.email}</Text>
      {isPending && (
        <Row>
          <PendingPill />
        </Row>
      )}
    </Card>
  );
}
