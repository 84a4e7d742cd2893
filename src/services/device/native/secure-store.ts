import AsyncStorage from '@react-native-async-storage/async-storage';
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecureStore } from '../secure-store';

// A background task reads the token while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

/**
 * The iOS keychain survives an uninstall, but the biometric lock's setting does not. A secret is
 * therefore read only while its marker exists, so that a reinstall starts signed out.
 */
function getMarkerKey(key: string): string {
  return `secure-store-marker/${key}`;
}

export const nativeSecureStore: SecureStore = {
  async read(key) {
    const isFromThisInstallation = (await AsyncStorage.getItem(getMarkerKey(key))) !== null;
    return isFromThisInstallation ? getItemAsync(key, OPTIONS) : null;
  },
  async write(key, value) {
    await setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },
  remove: (key) => deleteItemAsync(key, OPTIONS),
};
