import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeSecureStore } from './secure-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
  };
});

describe('nativeSecureStore', () => {
  it('reads a secret that this installation wrote', async () => {
    await nativeSecureStore.write('session', 'token');

    expect(await nativeSecureStore.read('session')).toBe('token');
  });

  it('ignores a secret that the keychain kept through a reinstall', async () => {
    await nativeSecureStore.write('session', 'token');

    await AsyncStorage.clear();

    expect(await nativeSecureStore.read('session')).toBeNull();
  });
});
