import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStorage } from '..';

// iOS may launch the app while the phone is locked. A backup must not move a session to another phone.
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: getItemAsync,
  setItem: (key, value) => setItemAsync(key, value, WRITE_OPTIONS),
  removeItem: deleteItemAsync,
};
