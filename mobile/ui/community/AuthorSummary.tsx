import type { Author } from '@dinfa/core';
import type { ReactNode } from 'react';
import { communityMessages } from '../../i18n/community';
import { useMessages } from '../../i18n/messages';
import { Avatar } from '../accounts/Avatar';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface Props {
  author: Author;
  caption?: string;
  size?: 'small' | 'large';
}

/** A member's avatar and name. Every screen shows a member through this component. */
export function AuthorSummary({ author, caption, size = 'small' }: Props): ReactNode {
  const messages = useMessages(communityMessages);
  const displayName = author.displayName || messages.you;
  return (
    <Row gap="md">
      <Avatar user={{ ...author, displayName }} size={size} />
      <Column isFlexible>
        <Text variant={size === 'large' ? 'subtitle' : 'bodyStrong'} color="heading">
          {displayName}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        )}
      </Column>
    </Row>
  );
}
