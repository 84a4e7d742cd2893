import { TextInput } from 'react-native';
import type { ApiConnection } from '@/services/api/api-client';
import type { AppServices } from '@/services/app-services';
import { FakeBiometrics } from './services/fake-biometrics';
import { FakeDialogs } from './services/fake-dialogs';
import { fakeHaptics } from './services/fake-haptics';
import { FakeLinks } from './services/fake-links';
import { FakeLocation } from './services/fake-location';
import { FakePdfExporter } from './services/fake-pdf-exporter';
import { FakePhoneContacts } from './services/fake-phone-contacts';
import { IRISH_REGION } from './services/fake-region';
import { FakeScreenWakeLock } from './services/fake-screen-wake-lock';
import { createFakeWorkspaceServices } from './services/fake-workspace-services';
import { FakeDateTimePicker } from './services/FakeDateTimePicker';
import { FakePinMap } from './services/FakePinMap';
import { MemorySecureStore } from './services/memory-stores';

/** A stand-in for every device service. Tests use them all; the preview replaces some. */
export function createFakeServices(api: ApiConnection) {
  const dialogs = new FakeDialogs();
  return {
    ...createFakeWorkspaceServices(api.adapter),
    api,
    appearance: { setThemePreference: () => undefined },
    biometrics: new FakeBiometrics(dialogs),
    DateTimePicker: FakeDateTimePicker,
    dialogs,
    getRegion: () => IRISH_REGION,
    haptics: fakeHaptics,
    links: new FakeLinks(),
    location: new FakeLocation(),
    pdfExporter: new FakePdfExporter(),
    phoneContacts: new FakePhoneContacts(),
    PinMap: FakePinMap,
    screenWakeLock: new FakeScreenWakeLock(),
    secureStore: new MemorySecureStore(),
    SheetTextInput: TextInput,
  } satisfies AppServices;
}
