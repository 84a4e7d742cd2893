import type { AxiosAdapter } from 'axios';
import { FakeAppLifecycle, FakeNetwork } from './fake-device-state';
import { createFakeFileServices } from './fake-file-services';
import { FakeLiveSocket, FakeNotifications } from './fake-live-services';
import { MemoryKeyValueStore } from './memory-stores';

/** The stand-ins that a `Workspace` needs. None of them imports React Native. */
export function createFakeWorkspaceServices(adapter?: AxiosAdapter) {
  return {
    ...createFakeFileServices(adapter),
    appLifecycle: new FakeAppLifecycle(),
    generateId: (): string => crypto.randomUUID(),
    keyValueStore: new MemoryKeyValueStore(),
    liveSocket: new FakeLiveSocket(),
    network: new FakeNetwork(),
    notifications: new FakeNotifications(),
  };
}
