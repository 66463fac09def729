import { DAY_MS } from '@dinfa/core';
import { hashKey, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { createStorageKey, listStorageKeys } from '../storage/keys';
import { readRecords, type StorageDependencies } from '../storage/records';
import { QUERY_STORAGE_BUDGETS, type AppQueryKey, type QueryName } from './queryKeys';

const MAX_AGE_MS = 7 * DAY_MS;

const queryNameSchema = z.enum(Object.keys(QUERY_STORAGE_BUDGETS) as QueryName[]);
const queryKeySchema = z.tuple([z.string(), queryNameSchema], z.unknown());

/** `data` passed its response schema when it was fetched. */
const storedQuerySchema = z.object({
  queryKey: queryKeySchema,
  updatedAt: z.number(),
  data: z.unknown(),
});
type StoredQuery = z.infer<typeof storedQuerySchema>;

interface StorageUse {
  name: QueryName;
  byteCount: number;
  updatedAt: number;
}

function toStorageKey(queryKey: AppQueryKey): string {
  return createStorageKey(queryKey[0], 'query', hashKey(queryKey));
}

function measureStorageUse({ queryKey, updatedAt }: StoredQuery, json: string): StorageUse {
  return { name: queryKey[1], byteCount: new TextEncoder().encode(json).length, updatedAt };
}

/** Stores each query that has data under its own key, within `QUERY_STORAGE_BUDGETS`. */
export class QueryPersister {
  private readonly storageUses = new Map<string, StorageUse>();

  constructor(
    private readonly dependencies: StorageDependencies,
    private readonly queryClient: QueryClient,
  ) {}

  async restoreQueries(): Promise<void> {
    const keys = await listStorageKeys(this.dependencies.storage, 'query');
    const records = await readRecords(this.dependencies, keys, storedQuerySchema);
    for (const { key, json, value: query } of records) {
      if (Date.now() - query.updatedAt > MAX_AGE_MS) {
        this.removeRecord(key);
      } else {
        this.storageUses.set(key, measureStorageUse(query, json));
        this.queryClient.setQueryData(query.queryKey, query.data, { updatedAt: query.updatedAt });
      }
    }
  }

  /** Mirrors cache changes to storage until the returned function is called. */
  subscribeToCache(): () => void {
    return this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'removed') {
        this.removeRecord(toStorageKey(queryKeySchema.parse(event.query.queryKey)));
      } else if (event.type === 'updated' && event.action.type === 'success') {
        const { state } = event.query;
        const queryKey = queryKeySchema.parse(event.query.queryKey);
        this.storeQuery({ queryKey, updatedAt: state.dataUpdatedAt, data: state.data });
      }
    });
  }

  private storeQuery(query: StoredQuery): void {
    const budgetBytes = QUERY_STORAGE_BUDGETS[query.queryKey[1]];
    if (budgetBytes === 0) return;
    const json = JSON.stringify(query);
    const storageUse = measureStorageUse(query, json);
    if (storageUse.byteCount > budgetBytes) return;

    const { storage, crashReporter } = this.dependencies;
    const key = toStorageKey(query.queryKey);
    this.storageUses.set(key, storageUse);
    storage.setItem(key, json).catch(crashReporter.recordError);
    this.evictOldestQueries(storageUse.name);
  }

  private evictOldestQueries(name: QueryName): void {
    const newestFirst = [...this.storageUses]
      .filter(([, storageUse]) => storageUse.name === name)
      .sort(([, first], [, second]) => second.updatedAt - first.updatedAt);
    let totalBytes = 0;
    for (const [key, { byteCount }] of newestFirst) {
      totalBytes += byteCount;
      if (totalBytes > QUERY_STORAGE_BUDGETS[name]) this.removeRecord(key);
    }
  }

  private removeRecord(key: string): void {
    this.storageUses.delete(key);
    this.dependencies.storage.removeItem(key).catch(this.dependencies.crashReporter.recordError);
  }
}
