import { z } from 'zod';
import { profileWriteSchema, sendProfileWrite } from '../accounts/profileWrites';
import { plotWriteSchema, sendPlotWrite } from '../plots/plotWrites';
import type { WriteContext } from './writeContext';

/** Every write that can be queued. Stored entries must keep parsing in later releases. */
export const writeSchema = z.union([plotWriteSchema, profileWriteSchema]);
export type Write = z.infer<typeof writeSchema>;

export function sendWrite(write: Write, context: WriteContext<Write>): Promise<void> {
  switch (write.entity) {
    case 'plot':
      return sendPlotWrite(write, context);
    case 'profile':
      return sendProfileWrite(write, context);
  }
}
