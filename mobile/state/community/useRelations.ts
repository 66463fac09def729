import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUserId } from '../accounts/useSession';
import { useServices } from '../ServicesProvider';
import type { QueueEntry } from '../writes/QueueStorage';
import type { Write } from '../writes/writes';
import type { Relation } from './relationWrites';

/** The latest queued value of one relation, by the id of the post or member. */
type PendingRelations = Record<string, boolean | undefined>;

function getPendingRelations(
  entries: QueueEntry<Write>[],
  userId: string | null,
  relation: Relation,
): PendingRelations {
  const values: PendingRelations = {};
  for (const { write, userId: writerId } of entries) {
    if (writerId === userId && write.entity === relation) values[write.parentId] = write.isActive;
  }
  return values;
}

/** Returns the queued value for one target, so a write for another target causes no render. */
export function usePendingRelation(relation: Relation, targetId: string): boolean | undefined {
  const { store } = useServices().writeQueue.storage;
  const userId = useUserId();
  return useStore(store, ({ entries }) => getPendingRelations(entries, userId, relation)[targetId]);
}

export function usePendingBlocks(): PendingRelations {
  const { store } = useServices().writeQueue.storage;
  const userId = useUserId();
  return useStore(
    store,
    useShallow(({ entries }) => getPendingRelations(entries, userId, 'block')),
  );
}
