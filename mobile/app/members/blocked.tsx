import type { Author } from '@dinfa/core';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactNode } from 'react';
import { memberMessages } from '../../i18n/members';
import { useMessages } from '../../i18n/messages';
import { useBlockedMembers } from '../../state/community/useMembers';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { AuthorSummary } from '../../ui/community/AuthorSummary';
import { useSetRelation } from '../../ui/community/useSetRelation';
import { CacheNotice, QueryFallback } from '../../ui/feedback/QueryStates';
import { StateMessage } from '../../ui/feedback/StateMessage';
import { DismissTo } from '../../ui/screen/DismissTo';
import { ListScreen } from '../../ui/screen/ListScreen';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

function BlockedMemberCard({ member }: { member: Author }): ReactNode {
  const messages = useMessages(memberMessages);
  const setBlock = useSetRelation('block', member.id);
  return (
    <Card>
      <AuthorSummary author={member} />
      <Button label={messages.unblock} variant="secondary" onPress={() => setBlock(false)} />
    </Card>
  );
}

export default function BlockedMembersScreen(): ReactNode {
  const messages = useMessages(memberMessages);
  const { members, query } = useBlockedMembers();
  if (!query.isEnabled) return <DismissTo path="/profile" />;
  return (
    <ListScreen
      header={<ScreenHeader title={messages.blockedMembers} />}
      data={members}
      renderItem={({ item }) => <BlockedMemberCard member={item} />}
      ListHeaderComponent={<CacheNotice query={query} />}
      ListEmptyComponent={
        query.data ? (
          <StateMessage
            icon={ProhibitIcon}
            title={messages.noBlockedMembers}
            message={messages.noBlockedMembersHint}
          />
        ) : (
          <QueryFallback query={query} skeletonHeights={[136]} />
        )
      }
      onRefresh={query.refetch}
    />
  );
}
