import { userUpdateSchema, type User, type UserUpdate } from '@dinfa/core';
import { z } from 'zod';
import { updateCachedQuery } from '../queries/queryClient';
import type { AppQueryKey } from '../queries/queryKeys';
import type { WriteContext } from '../writes/writeContext';

export const profileWriteSchema = z.object({
  entity: z.literal('profile'),
  operation: z.literal('update'),
  entityId: z.literal('profile'),
  update: userUpdateSchema,
});
type ProfileWrite = z.infer<typeof profileWriteSchema>;

export function createUserKey(scope: string): AppQueryKey {
  return [scope, 'user'];
}

export function createProfileWrite(update: UserUpdate): ProfileWrite {
  return { entity: 'profile', operation: 'update', entityId: 'profile', update };
}

export async function sendProfileWrite(
  write: ProfileWrite,
  { api, services, userId }: WriteContext,
): Promise<void> {
  const user = await api.accounts.updateUser(write.update);
  await updateCachedQuery<User>(services.queryClient, createUserKey(userId), () => user);
}
