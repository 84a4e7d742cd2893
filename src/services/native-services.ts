import { randomUUID } from 'expo-crypto';
import { getApiUrl } from './api/api-url';
import type { AppServices } from './app-services';
import { nativeAppLifecycle } from './device/native/app-lifecycle';
import { nativeAppearance } from './device/native/appearance';
import { nativeBiometrics } from './device/native/biometrics';
import { nativeClipboard } from './device/native/clipboard';
import { NativeDateTimePicker } from './device/native/DateTimePicker';
import { nativeDialogs } from './device/native/dialogs';
import { nativeFilePicker } from './device/native/file-picker';
import { nativeFileStore } from './device/native/file-store';
import { nativeFileTransfer } from './device/native/file-transfer';
import { nativeFileViewer } from './device/native/file-viewer';
import { nativeHaptics } from './device/native/haptics';
import { nativeKeyValueStore } from './device/native/key-value-store';
import { nativeLinks } from './device/native/links';
import { nativeLiveSocket } from './device/native/live-socket';
import { nativeLocation } from './device/native/location';
import { createNativeNetwork } from './device/native/network';
import { createNativeNotifications } from './device/native/notifications';
import { nativePdfExporter } from './device/native/pdf-exporter';
import { createNativePhoneContacts } from './device/native/phone-contacts';
import { NativePinMap } from './device/native/PinMap';
import { getNativeRegion } from './device/native/region';
import { nativeScreenWakeLock } from './device/native/screen-wake-lock';
import { nativeSecureStore } from './device/native/secure-store';
import { nativeShareSheet } from './device/native/share-sheet';
import { NativeSheetTextInput } from './device/native/SheetTextInput';

const apiUrl = getApiUrl();

export const nativeServices: AppServices = {
  api: { baseUrl: apiUrl },
  appearance: nativeAppearance,
  appLifecycle: nativeAppLifecycle,
  biometrics: nativeBiometrics,
  clipboard: nativeClipboard,
  DateTimePicker: NativeDateTimePicker,
  dialogs: nativeDialogs,
  filePicker: nativeFilePicker,
  fileStore: nativeFileStore,
  fileTransfer: nativeFileTransfer,
  fileViewer: nativeFileViewer,
  generateId: randomUUID,
  getRegion: getNativeRegion,
  haptics: nativeHaptics,
  keyValueStore: nativeKeyValueStore,
  links: nativeLinks,
  location: nativeLocation,
  network: createNativeNetwork(apiUrl),
  pdfExporter: nativePdfExporter,
  phoneContacts: createNativePhoneContacts(),
  PinMap: NativePinMap,
  liveSocket: nativeLiveSocket,
  notifications: createNativeNotifications(),
  screenWakeLock: nativeScreenWakeLock,
  secureStore: nativeSecureStore,
  shareSheet: nativeShareSheet,
  SheetTextInput: NativeSheetTextInput,
};
