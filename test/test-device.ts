import { setMaxListeners } from 'node:events';
import { selectRecord, selectRecords } from '@/store/record-selectors';
import { SessionManager } from '@/sync/session-manager';
import { createFakeWorkspaceServices } from '@dev/services/fake-workspace-services';
import { MemoryKeyValueStore, MemorySecureStore } from '@dev/services/memory-stores';

// A session's parts and requests all listen to its abort signal, which passes Node's default of 10.
setMaxListeners(30);

/** Storage that writes one key at a time, so that the app can be killed between any two. */
class InterruptibleKeyValueStore extends MemoryKeyValueStore {
  /** The number of keys that can still be written or removed. */
  remainingWriteCount = Infinity;
  onInterruption = () => {};

  override async write(pairs) {
    for (const pair of pairs) {
      this.countWrite();
      await super.write([pair]);
    }
  }

  override async remove(keys) {
    for (const key of keys) {
      this.countWrite();
      await super.remove([key]);
    }
  }

  private countWrite() {
    if (this.remainingWriteCount-- > 0) return;
    this.onInterruption();
    throw new Error('The app was killed');
  }
}

/** The app's sync code without its screens, on storage that outlives a restart. */
export class TestDevice {
  readonly storage = new InterruptibleKeyValueStore();
  readonly services;
  sessionManager;

  constructor(api) {
    this.services = {
      ...createFakeWorkspaceServices(api.adapter),
      api,
      keyValueStore: this.storage,
      secureStore: new MemorySecureStore(),
    };
    this.sessionManager = new SessionManager(this.services);
    this.storage.onInterruption = () => this.stop();
  }

  get session() {
    return this.sessionManager.state.getValue();
  }

  get workspace() {
    return this.session.workspace;
  }

  get state() {
    return this.workspace.store.getState();
  }

  /** Starts `session`, and waits for its first sync cycle. */
  async signIn(session) {
    await this.sessionManager.startSession(session);
    await this.sync();
  }

  /** Discards everything that is not on disk, and launches the app. */
  async restart() {
    this.stop();
    this.storage.remainingWriteCount = Infinity;
    this.sessionManager = new SessionManager(this.services);
    await this.sessionManager.restoreSession();
  }

  stop() {
    this.sessionManager.stop();
  }

  save(...drafts) {
    return this.workspace.outbox.enqueueMutations(drafts);
  }

  /** Runs a sync cycle, and lets a 401 take effect. */
  async sync() {
    await this.workspace?.sync();
    await new Promise(process.nextTick);
  }

  listRecords(entityType) {
    return selectRecords(this.state, entityType);
  }

  findRecord(entityType, id) {
    return selectRecord(this.state, entityType, id);
  }
}

const devices: TestDevice[] = [];

afterEach(() => {
  for (const device of devices.splice(0)) device.stop();
});

/** Signs in on a new device, which stops after the test. */
export async function signInOnDevice(api, session) {
  const device = new TestDevice(api);
  devices.push(device);
  await device.signIn(session);
  return device;
}
