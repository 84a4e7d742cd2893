import { TextInput } from 'react-native';
import type { ApiConnection } from '@/services/api/api-client';
import type { AppServices } from '@/services/app-services';
import { FakeBiometrics } from './services/fake-biometrics';
import { FakeAppLifecycle, FakeNetwork } from './services/fake-device-state';
import { FakeDialogs } from './services/fake-dialogs';
import { fakeHaptics } from './services/fake-haptics';
import { createFakeFileServices } from './services/fake-file-services';
import { FakeLinks } from './services/fake-links';
import { FakePdfExporter } from './services/fake-pdf-exporter';
import { FakeLocation } from './services/fake-location';
import { FakePhoneContacts } from './services/fake-phone-contacts';
import { IRISH_REGION } from './services/fake-region';
import { FakeScreenWakeLock } from './services/fake-screen-wake-lock';
import { FakeDateTimePicker } from './services/FakeDateTimePicker';
import { FakePinMap } from './services/FakePinMap';
import { MemoryKeyValueStore, MemorySecureStore } from './services/memory-stores';

/** A stand-in for every device service. Tests use them all; the preview replaces some. */
export function createFakeServices(api: ApiConnection) {
  const dialogs = new FakeDialogs();
  return {
    ...createFakeFileServices(api.adapter),
    api,
    appearance: { setThemePreference: () => undefined },
    appLifecycle: new FakeAppLifecycle(),
    biometrics: new FakeBiometrics(dialogs),
    DateTimePicker: FakeDateTimePicker,
    dialogs,
    generateId: () => crypto.randomUUID(),
    getRegion: () => IRISH_REGION,
    haptics: fakeHaptics,
    keyValueStore: new MemoryKeyValueStore(),
    links: new FakeLinks(),
    location: new FakeLocation(),
    network: new FakeNetwork(),
    pdfExporter: new FakePdfExporter(),
    phoneContacts: new FakePhoneContacts(),
    PinMap: FakePinMap,
    screenWakeLock: new FakeScreenWakeLock(),
    secureStore: new MemorySecureStore(),
    SheetTextInput: TextInput,
  } satisfies AppServices;
}
