import { randomUUID } from 'node:crypto';
import { FakeAppLifecycle, FakeNetwork } from '@dev/services/fake-device-state';
import { MemoryKeyValueStore, MemorySecureStore } from '@dev/services/memory-stores';
import { createTestServer } from '@test/test-server';
import { selectRecords } from '@/store/record-selectors';
import { draftCreate } from './mutation-drafts';
import { SessionManager } from './session-manager';

describe('SessionManager', () => {
  it('sends an offline edit after a restart', async () => {
    const server = createTestServer();
    const services = {
      api: { baseUrl: 'http://localhost', adapter: server.adapter },
      appLifecycle: new FakeAppLifecycle(),
      generateId: randomUUID,
      keyValueStore: new MemoryKeyValueStore(),
      network: new FakeNetwork(),
      secureStore: new MemorySecureStore(),
    };
    server.isReachable = false;
    const firstRun = new SessionManager(services);
    await firstRun.startSession(server.database.createSession(server.owner));
    await firstRun.state
      .getValue()
      .workspace.outbox.enqueueMutations([
        draftCreate('client', randomUUID(), { name: 'Léa Martin' }),
      ]);
    firstRun.stop();

    server.isReachable = true;
    const secondRun = new SessionManager(services);
    await secondRun.restoreSession();
    const { workspace } = secondRun.state.getValue();
    await workspace.sync();

    expect(server.listRecords('client')).toMatchObject([{ name: 'Léa Martin' }]);
    expect(selectRecords(workspace.store.getState(), 'client')).toHaveLength(1);
    expect(workspace.store.getState().outbox).toEqual([]);
  });
});
