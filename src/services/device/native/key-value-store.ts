import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { ChunkedKeyValueStore } from '../chunked-key-value-store';
import type { KeyValuePair, KeyValueStore } from '../key-value-store';

/** The time that `multiGet` takes to remove duplicates grows with the square of its key count. */
const MAX_KEYS_PER_READ = 250;

const asyncStorageStore: KeyValueStore = {
  listKeys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    const pairs: KeyValuePair[] = [];
    for (let index = 0; index < keys.length; index += MAX_KEYS_PER_READ) {
      const batch = await AsyncStorage.multiGet(keys.slice(index, index + MAX_KEYS_PER_READ));
      for (const [key, value] of batch) if (typeof value === 'string') pairs.push([key, value]);
    }
    return pairs;
  },
  write: (pairs) => AsyncStorage.multiSet(pairs),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};

export const nativeKeyValueStore =
  Platform.OS === 'android' ? new ChunkedKeyValueStore(asyncStorageStore) : asyncStorageStore;
