import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { Region } from '@/utils/formatter';
import type { ApiConnection } from './api/api-client';
import type { AppLifecycle } from './device/app-lifecycle';
import type { Appearance } from './device/appearance';
import type { Biometrics } from './device/biometrics';
import type { Clipboard } from './device/clipboard';
import type { DateTimePickerProps } from './device/date-time-picker';
import type { Dialogs } from './device/dialogs';
import type { FilePicker } from './device/file-picker';
import type { FileStore } from './device/file-store';
import type { FileTransfer } from './device/file-transfer';
import type { FileViewer } from './device/file-viewer';
import type { Haptics } from './device/haptics';
import type { KeyValueStore } from './device/key-value-store';
import type { Links } from './device/links';
import type { LiveSocket } from './device/live-socket';
import type { Location } from './device/location';
import type { Network } from './device/network';
import type { Notifications } from './device/notifications';
import type { PdfExporter } from './device/pdf-exporter';
import type { PhoneContacts } from './device/phone-contacts';
import type { PinMapProps } from './device/pin-map';
import type { ScreenWakeLock } from './device/screen-wake-lock';
import type { SecureStore } from './device/secure-store';
import type { ShareSheet } from './device/share-sheet';

/** Everything that the app needs from the phone. Each entry point supplies one implementation. */
export interface AppServices {
  api: ApiConnection;
  appearance: Appearance;
  appLifecycle: AppLifecycle;
  biometrics: Biometrics;
  clipboard: Clipboard;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  dialogs: Dialogs;
  filePicker: FilePicker;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  fileViewer: FileViewer;
  generateId: () => string;
  getRegion: () => Region;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  links: Links;
  location: Location;
  network: Network;
  pdfExporter: PdfExporter;
  /** Undefined in a build that cannot write contact groups. */
  phoneContacts: PhoneContacts | undefined;
  /** Undefined in a build without a map. */
  PinMap: ComponentType<PinMapProps> | undefined;
  liveSocket: LiveSocket;
  notifications: Notifications;
  screenWakeLock: ScreenWakeLock;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}
