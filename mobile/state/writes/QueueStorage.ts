import { z } from 'zod';
import { createStore } from 'zustand';
import { createStorageKey, listStorageKeys } from '../storage/keys';
import { readRecords, type StorageDependencies } from '../storage/records';

/** What the queue needs to know about a write in order to keep it in sequence. */
export interface EntityWrite {
  operation: 'create' | 'update' | 'delete';
  entityId: string;
  /** The entity that must exist on the server first, such as the post of a comment. */
  parentId?: string;
}

export interface QueueEntry<Write> {
  id: string;
  userId: string;
  sequence: number;
  createdAt: string;
  /** Stored before the first request, because the server may have the write from then on. */
  isAttempted: boolean;
  /** Whether the last attempt failed and the entry waits for a retry. */
  hasFailed: boolean;
  write: Write;
}

function toStorageKey(entry: QueueEntry<unknown>): string {
  return createStorageKey(entry.userId, 'write', entry.id);
}

/** The entries of every user, in memory for rendering and in storage under one key each. */
export class QueueStorage<Write> {
  readonly store = createStore<{ entries: QueueEntry<Write>[] }>(() => ({ entries: [] }));
  private lastSequence = 0;

  constructor(private readonly dependencies: StorageDependencies) {}

  get entries(): QueueEntry<Write>[] {
    return this.store.getState().entries;
  }

  async loadEntries(writeSchema: z.ZodType<Write>): Promise<void> {
    const entrySchema = z.object({
      id: z.string(),
      userId: z.string(),
      sequence: z.number(),
      createdAt: z.string(),
      isAttempted: z.boolean(),
      hasFailed: z.boolean(),
      write: writeSchema,
    });
    const keys = await listStorageKeys(this.dependencies.storage, 'write');
    const records = await readRecords(this.dependencies, keys, entrySchema);
    const entries = records.map(({ value }) => value).sort((a, b) => a.sequence - b.sequence);
    this.lastSequence = entries.at(-1)?.sequence ?? 0;
    this.store.setState({ entries });
  }

  /** The entry becomes visible only once it is stored. */
  async appendEntry(fields: Pick<QueueEntry<Write>, 'id' | 'userId' | 'write'>): Promise<void> {
    const entry = {
      ...fields,
      sequence: ++this.lastSequence,
      createdAt: new Date().toISOString(),
      isAttempted: false,
      hasFailed: false,
    };
    await this.dependencies.storage.setItem(toStorageKey(entry), JSON.stringify(entry));
    this.store.setState({ entries: [...this.entries, entry] });
  }

  /** Does nothing for an entry that has been removed. */
  async updateEntry(id: string, changes: Partial<QueueEntry<Write>>): Promise<void> {
    const currentEntry = this.entries.find((entry) => entry.id === id);
    if (!currentEntry) return;
    const updatedEntry = { ...currentEntry, ...changes };
    const entries = this.entries.map((entry) => (entry.id === id ? updatedEntry : entry));
    this.store.setState({ entries });
    await this.dependencies.storage.setItem(
      toStorageKey(updatedEntry),
      JSON.stringify(updatedEntry),
    );
  }

  /** Removes the newest first, so that a crash cannot leave an update without its create. */
  async removeEntries(removedEntries: readonly QueueEntry<Write>[]): Promise<void> {
    const removedIds = new Set(removedEntries.map((entry) => entry.id));
    this.store.setState({ entries: this.entries.filter((entry) => !removedIds.has(entry.id)) });
    const keys = removedEntries.map(toStorageKey).reverse();
    await Promise.all(keys.map((key) => this.dependencies.storage.removeItem(key)));
  }
}
