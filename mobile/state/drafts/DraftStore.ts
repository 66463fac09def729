import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createStorageKey, DEVICE_SCOPE, listStorageKeys } from '../storage/keys';
import { readRecords, type StorageDependencies } from '../storage/records';

/** A guest's drafts belong to the device. */
export function createDraftKey(userId: string | null, name: string): string {
  return createStorageKey(userId ?? DEVICE_SCOPE, 'draft', name);
}

/** Unsaved input, stored on every change so that it survives a restart and a sign-in. */
export class DraftStore {
  private constructor(
    private readonly dependencies: StorageDependencies,
    /** Draft values by storage key. A reader validates a value with its own schema. */
    readonly store: StoreApi<Record<string, unknown>>,
  ) {}

  static async loadDrafts(dependencies: StorageDependencies): Promise<DraftStore> {
    const keys = await listStorageKeys(dependencies.storage, 'draft');
    const records = await readRecords(dependencies, keys, z.unknown());
    const values = Object.fromEntries(records.map(({ key, value }) => [key, value]));
    return new DraftStore(
      dependencies,
      createStore(() => values),
    );
  }

  saveDraft(key: string, value: unknown): Promise<void> {
    this.store.setState({ [key]: value });
    return this.dependencies.storage.setItem(key, JSON.stringify(value));
  }

  removeDraft(key: string): Promise<void> {
    this.store.setState({ [key]: undefined });
    return this.dependencies.storage.removeItem(key);
  }

  async copyGuestDrafts(userId: string): Promise<void> {
    for (const [name, value] of this.listDrafts(null)) {
      await this.saveDraft(createDraftKey(userId, name), value);
    }
  }

  async removeDrafts(userId: string | null): Promise<void> {
    for (const [name] of this.listDrafts(userId)) {
      await this.removeDraft(createDraftKey(userId, name));
    }
  }

  private listDrafts(userId: string | null): [name: string, value: unknown][] {
    const keyPrefix = createDraftKey(userId, '');
    return Object.entries(this.store.getState())
      .filter(([key, value]) => key.startsWith(keyPrefix) && value !== undefined)
      .map(([key, value]) => [key.slice(keyPrefix.length), value]);
  }
}
