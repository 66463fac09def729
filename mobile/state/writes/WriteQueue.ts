import { MINUTE_MS, SECOND_MS } from '@dinfa/core';
import { isRejection, isRequestError, type ApiError } from '../../api/errors';
import type { AppDependencies } from '../dependencies';
import type { EntityWrite, QueueEntry, QueueStorage } from './QueueStorage';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface WriteSender<Write> {
  userId: string;
  /** `saveProgress` replaces the stored write, so that a retry can skip finished steps. */
  sendWrite: (write: Write, saveProgress: (write: Write) => Promise<void>) => Promise<void>;
}

interface WriteQueueOptions<Write> extends Pick<AppDependencies, 'createId' | 'crashReporter'> {
  /** Returns the sender of the signed-in user, or null while nothing can be sent. */
  getSender: () => WriteSender<Write> | null;
}

function dependsOn(write: EntityWrite, entityId: string): boolean {
  return write.entityId === entityId || write.parentId === entityId;
}

/** Sends stored writes one at a time, in order per entity, until the server answers each. */
export class WriteQueue<Write extends EntityWrite> {
  private readonly rejectionListeners = new Set<(error: ApiError) => void>();
  private lastFlush: Promise<void> = Promise.resolve();
  private isFlushWaiting = false;
  private isStopped = false;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly storage: QueueStorage<Write>,
    private readonly options: WriteQueueOptions<Write>,
  ) {}

  /** Resolves once the write is stored. It is sent in the background. */
  async enqueueWrite(userId: string, write: Write): Promise<void> {
    const cancelledEntries =
      write.operation === 'delete'
        ? this.listEntries(userId).filter((entry) => dependsOn(entry.write, write.entityId))
        : [];
    const isUnknownToServer = cancelledEntries.some(
      (entry) =>
        entry.write.entityId === write.entityId &&
        entry.write.operation === 'create' &&
        !entry.isAttempted,
    );
    if (!isUnknownToServer) {
      await this.storage.appendEntry({ id: this.options.createId(), userId, write });
    }
    await this.storage.removeEntries(cancelledEntries);
    void this.flushEntries();
  }

  /** Tries each sendable entry once, after any flush that is in progress. Never rejects. */
  flushEntries(): Promise<void> {
    if (!this.isFlushWaiting) {
      this.isFlushWaiting = true;
      this.lastFlush = this.lastFlush.then(async () => {
        this.isFlushWaiting = false;
        await this.sendEntries().catch(this.options.crashReporter.recordError);
        this.scheduleRetry();
      });
    }
    return this.lastFlush;
  }

  discardEntries(userId: string): Promise<void> {
    return this.storage.removeEntries(this.listEntries(userId));
  }

  /** Calls `listener` for each write that the server refuses. Returns the unsubscriber. */
  subscribeToRejections(listener: (error: ApiError) => void): () => void {
    this.rejectionListeners.add(listener);
    return () => this.rejectionListeners.delete(listener);
  }

  stopSending(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private listEntries(userId: string): QueueEntry<Write>[] {
    return this.storage.entries.filter((entry) => entry.userId === userId);
  }

  private getSender(): WriteSender<Write> | null {
    return this.isStopped ? null : this.options.getSender();
  }

  /** Returns the oldest untried entry that no earlier entry for its entity or parent blocks. */
  private findSendableEntry(userId: string, triedIds: Set<string>): QueueEntry<Write> | undefined {
    const blockedEntityIds = new Set<string | undefined>();
    for (const entry of this.listEntries(userId)) {
      const { entityId, parentId } = entry.write;
      const isBlocked = blockedEntityIds.has(entityId) || blockedEntityIds.has(parentId);
      if (!isBlocked && !triedIds.has(entry.id)) return entry;
      blockedEntityIds.add(entityId);
    }
    return undefined;
  }

  private async sendEntries(): Promise<void> {
    const triedIds = new Set<string>();
    // The sender is read for each entry, because the user can change during a request.
    for (let sender = this.getSender(); sender; sender = this.getSender()) {
      const entry = this.findSendableEntry(sender.userId, triedIds);
      if (!entry) return;
      triedIds.add(entry.id);
      await this.sendEntry(sender, entry);
    }
  }

  private async sendEntry(sender: WriteSender<Write>, entry: QueueEntry<Write>): Promise<void> {
    try {
      await this.storage.updateEntry(entry.id, { isAttempted: true, hasFailed: false });
      await sender.sendWrite(entry.write, (write) => this.storage.updateEntry(entry.id, { write }));
    } catch (error) {
      if (!isRejection(error)) {
        if (!isRequestError(error)) this.options.crashReporter.recordError(error);
        await this.storage.updateEntry(entry.id, { hasFailed: true });
        return;
      }
      this.rejectionListeners.forEach((listener) => listener(error));
    }
    await this.storage.removeEntries([entry]);
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    const sender = this.getSender();
    if (!sender || this.listEntries(sender.userId).length === 0) {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      return;
    }
    this.retryTimer = setTimeout(() => void this.flushEntries(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
