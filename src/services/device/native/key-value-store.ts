import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValuePair, KeyValueStore } from '../key-value-store';

export const nativeKeyValueStore: KeyValueStore = {
  listKeys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    const pairs = await AsyncStorage.multiGet(keys);
    return pairs.flatMap(([key, value]): KeyValuePair[] => (value === null ? [] : [[key, value]]));
  },
  write: (pairs) => AsyncStorage.multiSet(pairs),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
