import { DAY_MS, type Post, type PostComment, type ReportTargetType } from '@dinfa/core';
import { router } from 'expo-router';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { communityMessages } from '../../i18n/community';
import { useDateFormatter } from '../../i18n/dates';
import { useMessages } from '../../i18n/messages';
import { moderationMessages } from '../../i18n/moderation';
import { useUserId } from '../../state/accounts/useSession';
import { useNow } from '../../state/useNow';
import { useSignInGuard } from '../accounts/useSignInGuard';
import { useAction } from '../feedback/useAction';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { PendingPill, StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AuthorSummary } from './AuthorSummary';
import { openMember } from './navigation';

/** Older content shows its date instead of its age. */
const MAX_RELATIVE_AGE_MS = 7 * DAY_MS;

interface Props<Content> {
  content: Content;
  contentType: ReportTargetType;
  onDelete: (content: Content) => Promise<void>;
}

/** The author, time and status of a post or comment, with its delete or report button. */
export function ContentHeader<Content extends Post | PostComment>({
  content,
  contentType,
  onDelete,
}: Props<Content>): ReactNode {
  const messages = useMessages(communityMessages);
  const reportLabel = useMessages(moderationMessages).report[contentType];
  const { formatAge, formatDate } = useDateFormatter();
  const now = useNow();
  const isOwn = useUserId() === content.authorId;
  const runIfSignedIn = useSignInGuard();
  const deletion = useAction(onDelete, {
    title: messages.deleteTitle[contentType],
    message: messages.deleteMessage,
    confirmLabel: useMessages(commonMessages).delete,
  });

  const { id, author, status, createdAt } = content;
  const isRecent = now.getTime() - Date.parse(createdAt) < MAX_RELATIVE_AGE_MS;
  const openReport = (): void =>
    router.navigate({
      pathname: '/sheets/report',
      params: { targetType: contentType, targetId: id },
    });

  return (
    <>
      <Row gap="sm">
        <Column isFlexible>
          <Touchable onPress={() => openMember(author.id)}>
            <AuthorSummary
              author={author}
              caption={isRecent ? formatAge(createdAt, now) : formatDate(createdAt)}
            />
          </Touchable>
        </Column>
        {isOwn ? (
          <IconButton
            icon={TrashIcon}
            color="secondary"
            label={messages.delete[contentType]}
            onPress={() => deletion.startAction(content)}
          />
        ) : (
          <IconButton
            icon={FlagIcon}
            color="secondary"
            label={reportLabel}
            onPress={() => runIfSignedIn(openReport)}
          />
        )}
      </Row>
      {status === 'pending' && (
        <Row>
          <PendingPill />
        </Row>
      )}
      {status === 'hidden' && (
        <Row gap="sm">
          <StatusPill label={messages.hidden} color="error" />
          <Text variant="caption" color="secondary">
            {messages.hiddenHint}
          </Text>
        </Row>
      )}
    </>
  );
}
