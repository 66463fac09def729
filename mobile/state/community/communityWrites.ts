import { idSchema, reportInputSchema } from '@dinfa/core';
import { z } from 'zod';
import { ignoreNotFound, type WriteContext } from '../writes/writeContext';
import { commentWriteSchema, sendCommentWrite } from './commentWrites';
import { invalidateCommunityQueries } from './communityCache';
import { postWriteSchema, sendPostWrite } from './postWrites';
import {
  relationWriteSchema,
  sendBlockWrite,
  sendFollowWrite,
  sendLikeWrite,
} from './relationWrites';

const reportWriteSchema = z.object({
  entity: z.literal('report'),
  operation: z.literal('create'),
  entityId: idSchema,
  input: reportInputSchema,
});

export const communityWriteSchema = z.union([
  postWriteSchema,
  commentWriteSchema,
  relationWriteSchema,
  reportWriteSchema,
]);
type CommunityWrite = z.infer<typeof communityWriteSchema>;

async function sendReportWrite(
  { entityId, input }: z.infer<typeof reportWriteSchema>,
  context: WriteContext,
): Promise<void> {
  await context.api.community.createReport({ ...input, id: entityId }).catch(ignoreNotFound);
  // Only the server knows whether this report hid its target.
  invalidateCommunityQueries(context);
}

export function sendCommunityWrite(
  write: CommunityWrite,
  context: WriteContext<CommunityWrite>,
): Promise<void> {
  switch (write.entity) {
    case 'post':
      return sendPostWrite(write, context);
    case 'comment':
      return sendCommentWrite(write, context);
    case 'like':
      return sendLikeWrite(write, context);
    case 'follow':
      return sendFollowWrite(write, context);
    case 'block':
      return sendBlockWrite(write, context);
    case 'report':
      return sendReportWrite(write, context);
  }
}
