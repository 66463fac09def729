import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { QueueStorage } from '../../state/writes/QueueStorage';
import { WriteQueue } from '../../state/writes/WriteQueue';

/** Loads a queue from `storage`, as the app does at start-up. */
export async function loadQueue(storage, getSender) {
  const crashReporter = { recordError: jest.fn() };
  const queueStorage = new QueueStorage({ storage, crashReporter });
  await queueStorage.loadEntries(z.any());
  return new WriteQueue(queueStorage, { createId: randomUUID, crashReporter, getSender });
}
