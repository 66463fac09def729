import { commentTextSchema, idSchema } from '@dinfa/core';
import { z } from 'zod';
import { isRequestError } from '../../api/errors';
import { ignoreNotFound, type WriteContext } from '../writes/writeContext';
import { addCachedComment, removeCachedComment, updateCachedPost } from './communityCache';

const baseSchema = z.object({
  entity: z.literal('comment'),
  entityId: idSchema,
  parentId: idSchema,
});
export const commentWriteSchema = z.union([
  baseSchema.extend({ operation: z.literal('create'), text: commentTextSchema }),
  baseSchema.extend({ operation: z.literal('delete') }),
]);
type CommentWrite = z.infer<typeof commentWriteSchema>;

/** A cached count may already include a replayed write, so it is fetched and not incremented. */
async function refreshCommentCount(context: WriteContext, postId: string): Promise<void> {
  try {
    const { commentCount } = await context.api.community.getPost(postId);
    await updateCachedPost(context, postId, (post) => ({ ...post, commentCount }));
  } catch (error) {
    // The comment itself is saved, and the next refresh corrects the count.
    if (!isRequestError(error)) throw error;
  }
}

export async function sendCommentWrite(write: CommentWrite, context: WriteContext): Promise<void> {
  const { entityId: id, parentId: postId } = write;
  if (write.operation === 'create') {
    const comment = await context.api.community.createComment(postId, { id, text: write.text });
    if (!comment.deleted) await addCachedComment(context, comment);
  } else {
    await context.api.community.deleteComment(id).catch(ignoreNotFound);
    await removeCachedComment(context, postId, id);
  }
  await refreshCommentCount(context, postId);
}
