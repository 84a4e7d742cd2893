import { randomUUID } from 'expo-crypto';
import { getApiUrl } from './api/api-url';
import type { AppServices } from './app-services';
import { nativeAppLifecycle } from './device/native/app-lifecycle';
import { NativeDateTimePicker } from './device/native/DateTimePicker';
import { nativeDialogs } from './device/native/dialogs';
import { nativeHaptics } from './device/native/haptics';
import { nativeKeyValueStore } from './device/native/key-value-store';
import { nativeLinks } from './device/native/links';
import { createNativeNetwork } from './device/native/network';
import { getNativeRegion } from './device/native/region';
import { nativeScreenWakeLock } from './device/native/screen-wake-lock';
import { nativeSecureStore } from './device/native/secure-store';
import { NativeSheetTextInput } from './device/native/SheetTextInput';

const apiUrl = getApiUrl();

export const nativeServices: AppServices = {
  api: { baseUrl: apiUrl },
  appLifecycle: nativeAppLifecycle,
  DateTimePicker: NativeDateTimePicker,
  dialogs: nativeDialogs,
  generateId: randomUUID,
  getRegion: getNativeRegion,
  haptics: nativeHaptics,
  keyValueStore: nativeKeyValueStore,
  links: nativeLinks,
  network: createNativeNetwork(apiUrl),
  screenWakeLock: nativeScreenWakeLock,
  secureStore: nativeSecureStore,
  SheetTextInput: NativeSheetTextInput,
};
