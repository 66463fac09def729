import type { Member } from '@dinfa/core';
import type { ReactNode } from 'react';
import { communityMessages } from '../../i18n/community';
import { useDateFormatter } from '../../i18n/dates';
import { memberMessages } from '../../i18n/members';
import { useMessages } from '../../i18n/messages';
import { formatNumber } from '../../i18n/numbers';
import { useUserId } from '../../state/accounts/useSession';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { AuthorSummary } from './AuthorSummary';
import { openComposer } from './navigation';
import { useSetRelation } from './useSetRelation';

const COUNT_FIELDS = ['postCount', 'followerCount', 'followingCount'] as const;

function RelationButtons({ member }: { member: Member }): ReactNode {
  const messages = useMessages(memberMessages);
  const setFollow = useSetRelation('follow', member.id);
  const blockConfirmation = {
    title: messages.blockTitle(member.displayName),
    message: messages.blockMessage,
    confirmLabel: messages.block,
  };
  const setBlock = useSetRelation(
    'block',
    member.id,
    member.isBlocked ? undefined : blockConfirmation,
  );

  if (member.isBlocked) {
    return (
      <>
        <Text color="secondary">{messages.blockedHint}</Text>
        <Button label={messages.unblock} variant="secondary" onPress={() => setBlock(false)} />
      </>
    );
  }
  return (
    <Row gap="sm">
      <Column isFlexible>
        <Button
          label={member.isFollowed ? messages.unfollow : messages.follow}
          variant={member.isFollowed ? 'secondary' : 'primary'}
          onPress={() => setFollow(!member.isFollowed)}
        />
      </Column>
      <Button label={messages.block} variant="danger" onPress={() => setBlock(true)} />
    </Row>
  );
}

export function MemberCard({ member }: { member: Member }): ReactNode {
  const messages = useMessages(memberMessages);
  const { newPost } = useMessages(communityMessages);
  const { formatDate } = useDateFormatter();
  const isOwn = useUserId() === member.id;
  return (
    <Card>
      <AuthorSummary
        author={member}
        caption={messages.memberSince(formatDate(member.createdAt))}
        size="large"
      />
      <Row justify="space-around" gap="sm" isWrapping>
        {COUNT_FIELDS.map((field) => (
          <Column
            key={field}
            accessible
            aria-label={`${messages[field]}: ${member[field]}`}
            align="center"
          >
            <Text variant="largeValue" color="heading">
              {formatNumber(member[field])}
            </Text>
            <Text variant="caption" color="secondary">
              {messages[field]}
            </Text>
          </Column>
        ))}
      </Row>
      {isOwn ? (
        <Button label={newPost} onPress={openComposer} />
      ) : (
        <RelationButtons member={member} />
      )}
    </Card>
  );
}
