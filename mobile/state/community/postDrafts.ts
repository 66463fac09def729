import { postActivitySchema } from '@dinfa/core';
import { z } from 'zod';

/** Every other draft id is the id of a post that the server rejected. */
export const NEW_DRAFT_ID = 'new';

export const postDraftSchema = z.object({
  text: z.string(),
  activity: postActivitySchema,
  photoFileNames: z.array(z.string()),
  isLocationShared: z.boolean(),
  locationLabel: z.string(),
});
export type PostDraftValue = z.infer<typeof postDraftSchema>;

export function createPostDraftName(draftId: string): string {
  return `post-${draftId}`;
}
