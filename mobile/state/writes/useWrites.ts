import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUserId } from '../accounts/useSession';
import { useServices } from '../ServicesProvider';
import type { QueueEntry } from './QueueStorage';
import { writeSchema, type Write } from './writes';

type EntryOf<Entity> = QueueEntry<Extract<Write, { entity: Entity }>>;

/** Returns the signed-in user's unsent writes for `entity`, oldest first. */
export function usePendingEntries<Entity extends Write['entity']>(
  entity: Entity,
): EntryOf<Entity>[] {
  const { writeQueue } = useServices();
  const userId = useUserId();
  const isMatch = (entry: QueueEntry<Write>): entry is EntryOf<Entity> =>
    entry.userId === userId && entry.write.entity === entity;
  return useStore(
    writeQueue.storage.store,
    useShallow(({ entries }) => entries.filter(isMatch)),
  );
}

/** Returns a function that resolves once a write of the signed-in user is stored. */
export function useEnqueueWrite(): (write: Write) => Promise<void> {
  const { writeQueue } = useServices();
  const userId = useUserId();
  return useCallback(
    async (write) => {
      if (!userId) throw new Error(`A ${write.entity} write requires a signed-in user`);
      // An entry that fails its schema could be stored but never loaded again.
      await writeQueue.enqueueWrite(userId, writeSchema.parse(write));
    },
    [writeQueue, userId],
  );
}
