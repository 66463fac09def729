import { getPostPoint, idSchema, postDetailsSchema } from '@dinfa/core';
import { z } from 'zod';
import { isRejection } from '../../api/errors';
import { createDraftKey } from '../drafts/DraftStore';
import { queuedPhotoSchema, sendWithPhotos } from '../writes/photoUploads';
import { ignoreNotFound, type WriteContext } from '../writes/writeContext';
import { addCachedPost, createMemberKey, removeCachedPosts } from './communityCache';
import { createPostDraftName, type PostDraftValue } from './postDrafts';

const baseSchema = z.object({ entity: z.literal('post'), entityId: idSchema });
const postCreateSchema = baseSchema.extend({
  operation: z.literal('create'),
  details: postDetailsSchema,
  photos: z.array(queuedPhotoSchema),
});
export type PostCreate = z.infer<typeof postCreateSchema>;

export const postWriteSchema = z.union([
  postCreateSchema,
  baseSchema.extend({ operation: z.literal('delete') }),
]);
type PostWrite = z.infer<typeof postWriteSchema>;

export function listPhotoFileNames(write: PostCreate): string[] {
  return write.photos.map((photo) => photo.fileName);
}

function saveAsDraft(write: PostCreate, { services, userId }: WriteContext): Promise<void> {
  const { details } = write;
  const draft: PostDraftValue = {
    text: details.text,
    activity: details.activity,
    photoFileNames: listPhotoFileNames(write),
    isLocationShared: getPostPoint(details) !== null,
    locationLabel: details.locationLabel ?? '',
  };
  return services.drafts.saveDraft(
    createDraftKey(userId, createPostDraftName(write.entityId)),
    draft,
  );
}

async function sendPostCreate(write: PostCreate, context: WriteContext<PostWrite>): Promise<void> {
  const { api, services, userId, saveProgress } = context;
  const { entityId: id } = write;
  // Uploads are slow, so the user can delete the post while this function runs.
  const isCancelled = (): boolean =>
    !services.writeQueue.storage.entries.some(
      (entry) => entry.write.entityId === id && entry.write.operation === 'create',
    );

  try {
    const post = await sendWithPhotos(context, {
      photos: write.photos,
      savePhotos: (photos) => saveProgress({ ...write, photos }),
      attachPhotos: async (photoPaths) =>
        isCancelled() ? null : api.community.createPost({ ...write.details, id, photoPaths }),
    });
    if (post?.status === 'published') await addCachedPost(context, post);
    services.photos.deletePhotos(userId, listPhotoFileNames(write));
  } catch (error) {
    if (isCancelled()) return;
    if (isRejection(error)) await saveAsDraft(write, context);
    throw error;
  }
}

export async function sendPostWrite(
  write: PostWrite,
  context: WriteContext<PostWrite>,
): Promise<void> {
  const { api, services, userId } = context;
  if (write.operation === 'create') {
    await sendPostCreate(write, context);
  } else {
    await api.community.deletePost(write.entityId).catch(ignoreNotFound);
    await removeCachedPosts(context, (post) => post.id === write.entityId);
  }
  void services.queryClient.invalidateQueries({ queryKey: createMemberKey(userId, userId) });
}
