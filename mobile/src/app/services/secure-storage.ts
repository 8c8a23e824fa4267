import type { SecureStorage } from '@pinecap/mobile/shared/platform';
import * as SecureStore from 'expo-secure-store';

// iOS can launch the app before the phone is unlocked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
