import type { PushSender } from '../../server/src/alerts/push/push-sender';

export const printingPushSender: PushSender = {
  send: async (userId, title, body) => console.log(`\nPush to user ${userId}: ${title}\n${body}`),
};
