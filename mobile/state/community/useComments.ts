import type { PostComment } from '@dinfa/core';
import { useMemo } from 'react';
import { z } from 'zod';
import { useApi, useQueryScope } from '../accounts/useSession';
import { useDraft } from '../drafts/useDraft';
import { usePagedQuery, type PagedList } from '../queries/usePagedQuery';
import { useServices } from '../ServicesProvider';
import { removeItem, upsertItem } from '../writes/listUpdates';
import { useEnqueueWrite, usePendingEntries } from '../writes/useWrites';
import { createCommentsKey } from './communityCache';
import { useOwnAuthor } from './useOwnAuthor';
import { usePendingBlocks } from './useRelations';

const commentDraftSchema = z.object({ text: z.string() });
const EMPTY_DRAFT = { text: '' };

/** Returns a post's comments with the queued changes applied, newest first. */
export function useComments(postId: string): PagedList<PostComment> {
  const api = useApi();
  const list = usePagedQuery({
    queryKey: createCommentsKey(useQueryScope(), postId),
    fetchPage: (cursor) => api.community.listComments(postId, cursor),
  });
  const author = useOwnAuthor();
  const entries = usePendingEntries('comment');
  const pendingBlocks = usePendingBlocks();

  const items = useMemo(() => {
    let comments = list.items.filter((comment) => !pendingBlocks[comment.authorId]);
    for (const { write, createdAt } of entries.filter((entry) => entry.write.parentId === postId)) {
      const fields = { id: write.entityId, postId, authorId: author.id, author, createdAt };
      comments =
        write.operation === 'delete'
          ? removeItem(comments, write.entityId)
          : upsertItem(comments, {
              ...fields,
              text: write.text,
              status: 'pending',
              deleted: false,
            });
    }
    return comments;
  }, [list.items, entries, pendingBlocks, postId, author]);
  return { ...list, items };
}

interface CommentDraft {
  text: string;
  setText: (text: string) => void;
  sendComment: () => Promise<void>;
}

export function useCommentDraft(postId: string): CommentDraft {
  const { createId } = useServices();
  const enqueueWrite = useEnqueueWrite();
  const draft = useDraft(`comment-${postId}`, commentDraftSchema, EMPTY_DRAFT);
  const { text } = draft.value;
  return {
    text,
    setText: (newText) => (newText ? draft.updateDraft({ text: newText }) : draft.discardDraft()),
    sendComment: async () => {
      await enqueueWrite({
        entity: 'comment',
        operation: 'create',
        entityId: createId(),
        parentId: postId,
        text,
      });
      draft.discardDraft();
    },
  };
}
