import type { AppServices } from '@/services/app-services';
import { nativeAppLifecycle } from '@/services/device/native/app-lifecycle';
import { nativeLinks } from '@/services/device/native/links';
import { nativeLiveSocket } from '@/services/device/native/live-socket';
import { createFakeServices } from './fake-services';
import { browserFileServices } from './services/browser-file-services';
import { BrowserNotifications } from './services/browser-notifications';
import {
  browserKeyValueStore,
  browserNetwork,
  browserPdfExporter,
  browserSecureStore,
} from './services/browser-services';

// The end-to-end tests point each browser at their own server through localStorage.
const apiUrl = localStorage.getItem('apiUrl') ?? 'http://localhost:3000';

export const previewServices = {
  ...createFakeServices({ baseUrl: apiUrl }),
  ...browserFileServices,
  appLifecycle: nativeAppLifecycle,
  keyValueStore: browserKeyValueStore,
  links: nativeLinks,
  liveSocket: nativeLiveSocket,
  network: browserNetwork,
  pdfExporter: browserPdfExporter,
  notifications: new BrowserNotifications(),
  secureStore: browserSecureStore,
} satisfies AppServices;

previewServices.biometrics.enrolledMethod = 'faceId';

// The screenshots set this key to show the states of a phone that refuses permissions.
if (localStorage.getItem('deniesPermissions')) {
  previewServices.notifications.permission = 'denied';
  previewServices.phoneContacts.isPermitted = false;
  previewServices.filePicker.isCameraDenied = true;
}

// The screenshots set this key to show contacts sync in progress, or after a failure.
const contactsFault = localStorage.getItem('contactsFault');
if (contactsFault === 'hangs' || contactsFault === 'fails') {
  previewServices.phoneContacts.fault = contactsFault;
}
