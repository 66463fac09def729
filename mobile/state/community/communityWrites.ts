import { z } from 'zod';
import type { WriteContext } from '../writes/writeContext';

export const communityWriteSchema = z.object({
  entity: z.enum(['post', 'comment', 'like', 'follow', 'block', 'report']),
  operation: z.literal('create'),
  entityId: z.string(),
});

export const sendCommunityWrite: (
  write: unknown,
  context: WriteContext,
) => Promise<void> = async () => {};
