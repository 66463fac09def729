import { removeNulls } from '@dinfa/core';
import type { z } from 'zod';
import type { AppDependencies, CrashReporter } from '../dependencies';
import type { ValueStorage } from '../dependencies/storage';

export type StorageDependencies = Pick<AppDependencies, 'storage' | 'crashReporter'>;

export interface RecordSource {
  storage: ValueStorage;
  crashReporter: CrashReporter;
}

interface StoredRecord<Value> {
  key: string;
  json: string;
  value: Value;
}

/** Reads the records that exist. An unreadable one is reported, skipped and left in storage. */
export async function readRecords<Value>(
  { storage, crashReporter }: RecordSource,
  keys: readonly string[],
  schema: z.ZodType<Value>,
): Promise<StoredRecord<Value>[]> {
  const readRecord = async (key: string): Promise<StoredRecord<Value> | null> => {
    try {
      const json = await storage.getItem(key);
      return json === null ? null : { key, json, value: schema.parse(JSON.parse(json)) };
    } catch (error) {
      crashReporter.recordError(error);
      return null;
    }
  };
  return removeNulls(await Promise.all(keys.map(readRecord)));
}
