import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { setItemAsync } from 'expo-secure-store';
import { createTestEvent } from './factories';
import { fillField, pressButton } from './render-app';
import { createTestServer, TEST_LOGIN } from './test-server';

// The app runs on its real adapters. Only the libraries' native halves and the socket are mocked.

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: true }),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Only Metro implements `require.context`.
jest.mock('@/route-context', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./src/app'),
}));

it('boots the production entry, signs in and caches the records on the phone', async () => {
  jest.useFakeTimers({ now: new Date('2027-06-09T12:00') });
  process.env.EXPO_PUBLIC_API_URL = 'https://cuebook.example.com';
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  const server = createTestServer({ event: [createTestEvent({ title: 'Martin wedding' })] });
  jest.requireActual('axios').defaults.adapter = server.adapter;

  jest.requireActual('../index');
  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);
  await fillField('E-mail', TEST_LOGIN.email);
  await fillField('Password', TEST_LOGIN.password);
  await pressButton('Sign in');

  expect(await screen.findByText('Martin wedding')).toBeOnTheScreen();
  expect(setItemAsync).toHaveBeenCalledWith('session-v1', expect.any(String), expect.anything());
  expect(await AsyncStorage.getAllKeys()).toContainEqual(
    expect.stringContaining('cache-v1/event/'),
  );
});
