import { truncateText } from '@dinfa/core';
import type { ReactNode } from 'react';
import { communityMessages } from '../../i18n/community';
import { useMessages } from '../../i18n/messages';
import { useUserId } from '../../state/accounts/useSession';
import { usePostDraft, useRejectedDraftIds } from '../../state/community/usePostDraft';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Layout';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { openComposer } from './navigation';

const EXCERPT_BOUNDS = { maxClusterCount: 80, maxLineCount: 2 };

function RejectedDraftCard({ userId, draftId }: { userId: string; draftId: string }): ReactNode {
  const messages = useMessages(communityMessages);
  const { text } = usePostDraft(userId, draftId).value;
  return (
    <Card>
      <Row>
        <StatusPill label={messages.notPosted} color="error" />
      </Row>
      {text !== '' && <Text>{truncateText(text, EXCERPT_BOUNDS)}</Text>}
      <Button
        label={messages.editDraft}
        variant="secondary"
        onPress={() => openComposer(draftId)}
      />
    </Card>
  );
}

export function RejectedDrafts(): ReactNode {
  const userId = useUserId();
  const draftIds = useRejectedDraftIds();
  if (!userId) return null;
  return draftIds.map((draftId) => (
    <RejectedDraftCard key={draftId} userId={userId} draftId={draftId} />
  ));
}
