import { z } from 'zod';
import { profileWriteSchema, sendProfileWrite } from '../accounts/profileWrites';
import {
  alertEventWriteSchema,
  alertRuleWriteSchema,
  sendAlertEventWrite,
  sendAlertRuleWrite,
} from '../alerts/alertWrites';
import { communityWriteSchema, sendCommunityWrite } from '../community/communityWrites';
import { measurementWriteSchema, sendMeasurementWrite } from '../land/measurementWrites';
import { plotWriteSchema, sendPlotWrite } from '../plots/plotWrites';
import type { WriteContext } from './writeContext';

/** Every write that can be queued. Stored entries must keep parsing in later releases. */
export const writeSchema = z.union([
  communityWriteSchema,
  measurementWriteSchema,
  plotWriteSchema,
  profileWriteSchema,
  alertRuleWriteSchema,
  alertEventWriteSchema,
]);
export type Write = z.infer<typeof writeSchema>;

export function sendWrite(write: Write, context: WriteContext<Write>): Promise<void> {
  switch (write.entity) {
    case 'plot':
      return sendPlotWrite(write, context);
    case 'measurement':
      return sendMeasurementWrite(write, context);
    case 'post':
    case 'comment':
    case 'like':
    case 'follow':
    case 'block':
    case 'report':
      return sendCommunityWrite(write, context);
    case 'alertRule':
      return sendAlertRuleWrite(write, context);
    case 'alertEvent':
      return sendAlertEventWrite(write, context);
    case 'profile':
      return sendProfileWrite(write, context);
  }
}
