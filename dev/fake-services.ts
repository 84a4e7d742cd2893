import { TextInput } from 'react-native';
import type { ApiConnection } from '@/services/api/api-client';
import type { AppServices } from '@/services/app-services';
import { FakeAppLifecycle, FakeNetwork } from './services/fake-device-state';
import { FakeDialogs } from './services/fake-dialogs';
import { FakeLinks } from './services/fake-links';
import { IRISH_REGION } from './services/fake-region';
import { FakeDateTimePicker } from './services/FakeDateTimePicker';
import { MemoryKeyValueStore, MemorySecureStore } from './services/memory-stores';

/** A stand-in for every device service. Tests use them all; the preview replaces some. */
export function createFakeServices(api: ApiConnection) {
  return {
    api,
    appLifecycle: new FakeAppLifecycle(),
    DateTimePicker: FakeDateTimePicker,
    dialogs: new FakeDialogs(),
    generateId: () => crypto.randomUUID(),
    getRegion: () => IRISH_REGION,
    keyValueStore: new MemoryKeyValueStore(),
    links: new FakeLinks(),
    network: new FakeNetwork(),
    secureStore: new MemorySecureStore(),
    SheetTextInput: TextInput,
  } satisfies AppServices;
}
