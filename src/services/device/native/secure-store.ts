import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecureStore } from '../secure-store';

// A background task reads the token while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const nativeSecureStore: SecureStore = {
  read: (key) => getItemAsync(key, OPTIONS),
  write: (key, value) => setItemAsync(key, value, OPTIONS),
  remove: (key) => deleteItemAsync(key, OPTIONS),
};
