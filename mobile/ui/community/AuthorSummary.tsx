import type { Author } from '@dinfa/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { communityMessages } from '../../i18n/community';
import { useMessages } from '../../i18n/messages';
import { spacing } from '../../theme';
import { Avatar } from '../accounts/Avatar';
import { Column, Row } from '../Layout';
import { SupporterBadge } from '../store/SupporterBadge';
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
        <Row isWrapping style={styles.nameRow}>
          <Text variant={size === 'large' ? 'subtitle' : 'bodyStrong'} color="heading">
            {displayName}
          </Text>
          {author.isSupporter && <SupporterBadge />}
        </Row>
        {caption !== undefined && (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ nameRow: { columnGap: spacing.sm } });
