import * as SecureStore from 'expo-secure-store';
import type { ValueStorage } from '../state/dependencies/storage';

/** Readable when iOS starts the app on a locked phone, and never copied to another device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: ValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
