import type {TextStorage} from '@skyperch/app/platform/device';
import {AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync} from 'expo-secure-store';

// iOS can prewarm the app while the phone is locked, when the default WHEN_UNLOCKED makes the tokens unreadable.
const OPTIONS = {keychainAccessible: AFTER_FIRST_UNLOCK};

/** The iOS Keychain or the Android Keystore. */
export const secureStorage: TextStorage = {
  getItem: key => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
  removeItem: key => deleteItemAsync(key, OPTIONS),
};
