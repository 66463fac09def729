import { userUpdateSchema, type User, type UserUpdate } from '@dinfa/core';
import { z } from 'zod';
import { isRejection } from '../../api/errors';
import { invalidateCommunityQueries } from '../community/communityCache';
import { updateCachedQuery } from '../queries/queryClient';
import type { AppQueryKey } from '../queries/queryKeys';
import {
  createQueuedPhoto,
  queuedPhotoSchema,
  sendWithPhotos,
  type QueuedPhoto,
} from '../writes/photoUploads';
import type { WriteContext } from '../writes/writeContext';

export const profileWriteSchema = z.object({
  entity: z.literal('profile'),
  operation: z.literal('update'),
  entityId: z.literal('profile'),
  update: userUpdateSchema,
  /** A new avatar, which is uploaded before `update` is sent. */
  avatar: queuedPhotoSchema.optional(),
});
type ProfileWrite = z.infer<typeof profileWriteSchema>;

export function createUserKey(scope: string): AppQueryKey {
  return [scope, 'user'];
}

export function createProfileWrite(update: UserUpdate, avatarFileName?: string): ProfileWrite {
  const avatar = avatarFileName ? createQueuedPhoto(avatarFileName) : undefined;
  return { entity: 'profile', operation: 'update', entityId: 'profile', update, avatar };
}

async function sendWithAvatar(
  write: ProfileWrite,
  avatar: QueuedPhoto,
  context: WriteContext<ProfileWrite>,
): Promise<User> {
  const { api, services, userId, saveProgress } = context;
  try {
    const user = await sendWithPhotos(context, {
      photos: [avatar],
      savePhotos: ([uploadedAvatar]) => saveProgress({ ...write, avatar: uploadedAvatar }),
      attachPhotos: ([avatarUrl]) => api.accounts.updateUser({ ...write.update, avatarUrl }),
    });
    services.photos.deletePhotos(userId, [avatar.fileName]);
    return user;
  } catch (error) {
    if (isRejection(error)) services.photos.deletePhotos(userId, [avatar.fileName]);
    throw error;
  }
}

export async function sendProfileWrite(
  write: ProfileWrite,
  context: WriteContext<ProfileWrite>,
): Promise<void> {
  const { api, services, userId } = context;
  const user = write.avatar
    ? await sendWithAvatar(write, write.avatar, context)
    : await api.accounts.updateUser(write.update);
  await updateCachedQuery<User>(services.queryClient, createUserKey(userId), () => user);
  invalidateCommunityQueries(context);
}
