import type { KeyValueStorage } from '../../state/dependencies/storage';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isFull = false;

  getItem = async (key: string) => this.values.get(key) ?? null;
  getAllKeys = async () => [...this.values.keys()];
  removeItem = async (key: string) => void this.values.delete(key);

  setItem = async (key: string, value: string) => {
    if (this.isFull || Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES) {
      throw new Error(`FakeStorage refused the value of ${key}`);
    }
    this.values.set(key, value);
  };
}
