import { z } from 'zod';
import type { WriteContext } from '../writes/writeContext';

export const measurementWriteSchema = z.object({
  entity: z.enum(['measurement']),
  operation: z.literal('create'),
  entityId: z.string(),
});

export const sendMeasurementWrite: (
  write: unknown,
  context: WriteContext,
) => Promise<void> = async () => {};
