import type { PostComment } from '@dinfa/core';
import { memo, type ReactNode } from 'react';
import { useEnqueueWrite } from '../../state/writes/useWrites';
import { Card } from '../Card';
import { Text } from '../Text';
import { ContentHeader } from './ContentHeader';

export const CommentCard = memo(function CommentCard({
  comment,
}: {
  comment: PostComment;
}): ReactNode {
  const enqueueWrite = useEnqueueWrite();
  const deleteComment = ({ id, postId }: PostComment): Promise<void> =>
    enqueueWrite({ entity: 'comment', operation: 'delete', entityId: id, parentId: postId });
  return (
    <Card>
      <ContentHeader content={comment} contentType="comment" onDelete={deleteComment} />
      <Text selectable>{comment.text}</Text>
    </Card>
  );
});
