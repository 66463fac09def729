import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createStorageKey, DEVICE_SCOPE } from './keys';
import { readRecords, type RecordSource } from './records';

export interface StoreDefinition<State> {
  name: string;
  schema: z.ZodType<State>;
  initialState: State;
}

/** Loads a zustand store from storage, and writes it back on every change. */
export async function loadPersistedStore<State>(
  source: RecordSource,
  { name, schema, initialState }: StoreDefinition<State>,
): Promise<StoreApi<State>> {
  const key = createStorageKey(DEVICE_SCOPE, 'store', name);
  const [record] = await readRecords(source, [key], schema);
  const store = createStore<State>(() => record?.value ?? initialState);
  store.subscribe((state) => {
    source.storage.setItem(key, JSON.stringify(state)).catch(source.crashReporter.recordError);
  });
  return store;
}
