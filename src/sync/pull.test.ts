import { randomUUID } from 'node:crypto';
import { selectEventChildren } from '@/store/record-selectors';
import { createTestClient, createTestEvent, createTestRecord, TEST_ORG_ID } from '@test/factories';
import { createSyncedDevice, interceptRoute } from '@test/sync-fixture';
import { draftUpdate } from './mutation-drafts';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;

const lea = createTestClient({ id: `aa${randomUUID().slice(2)}`, name: 'Léa' });
const zoe = createTestClient({ id: `bb${randomUUID().slice(2)}`, name: 'Zoé' });

let server;
let device;

beforeEach(async () => {
  ({ server, device } = await createSyncedDevice({ client: [lea, zoe] }));
});

function storeOnServer(entityType, records) {
  for (const record of records)
    server.database.setRecord(TEST_ORG_ID, entityType, record.id, record);
}

const createClients = (count, values = {}) =>
  Array.from({ length: count }, () => createTestClient(values));

const listClientNames = () => new Set(device.listRecords('client').map(({ name }) => name));

const getCacheKey = (name) => `${server.owner.id}/${TEST_ORG_ID}/cache-v1/${name}`;

async function restartOffline() {
  server.isReachable = false;
  await device.restart();
  await device.sync();
  server.isReachable = true;
}

describe('the cache on disk', () => {
  it('holds 30 MB of records across a restart, in values that Android can read', async () => {
    storeOnServer('client', createClients(1_500, { notes: 'n'.repeat(20_000) }));
    await device.sync();

    await restartOffline();

    expect(device.listRecords('client')).toHaveLength(1_502);
    const valueSizes = [...device.storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...valueSizes)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  });

  it('receives only the changed shard, then the cursor', async () => {
    storeOnServer('client', [{ ...lea, name: 'Léa Martin' }]);
    const write = jest.spyOn(device.storage, 'write');

    await device.sync();

    const writtenKeys = write.mock.calls.flatMap(([pairs]) => pairs.map(([key]) => key));
    expect(writtenKeys.filter((key) => key.includes('/cache-v1/'))).toEqual([
      getCacheKey('client/aa'),
      getCacheKey('cursor'),
    ]);
  });

  it('loses a record that was deleted on the server', async () => {
    server.database.setRecord(TEST_ORG_ID, 'client', zoe.id, null);
    await device.sync();

    await restartOffline();

    expect(listClientNames()).toEqual(new Set(['Léa']));
  });

  it.each([0, 1, 2])('is completed after the app is killed at write %i', async (writeCount) => {
    storeOnServer('client', [
      { ...lea, name: 'Léa Martin' },
      { ...zoe, name: 'Zoé Dubois' },
    ]);
    device.storage.remainingWriteCount = writeCount;
    await device.sync();

    await device.restart();
    await device.sync();

    expect(listClientNames()).toEqual(new Set(['Léa Martin', 'Zoé Dubois']));
  });
});

describe('a pull of several pages', () => {
  it('resumes at the page that failed', async () => {
    storeOnServer('client', createClients(2_001));
    const cursors = [];
    interceptRoute(server, 'GET /sync/pull', (request, handler) => {
      if (cursors.push(request.query.get('cursor')) === 2) throw new Error('Connection lost');
      return handler(request);
    });

    await device.sync();
    await device.sync();

    expect(cursors).toEqual([cursors[0], cursors[1], cursors[1]]);
    expect(device.listRecords('client')).toHaveLength(2_003);
  });

  it('keeps a child record that arrives a page before its event', async () => {
    const event = createTestEvent({ clientId: lea.id });
    const runStep = createTestRecord({ eventId: event.id, label: 'Dinner' });
    storeOnServer('runStep', [runStep]);
    storeOnServer('client', createClients(2_000));
    storeOnServer('event', [event]);

    await device.sync();

    expect(selectEventChildren(device.state, 'runStep', event.id)).toEqual([runStep]);
  });
});

describe('an invalid cursor', () => {
  it('replaces the cache', async () => {
    const { database } = server;
    const listChanges = database.listChanges.bind(database);
    database.listChanges = (...parameters) =>
      listChanges(...parameters).filter((change) => change.entityId !== zoe.id);
    database.epoch = randomUUID();

    await device.sync();

    await restartOffline();
    expect(listClientNames()).toEqual(new Set(['Léa']));
  });

  it('keeps the outbox', async () => {
    server.routes['POST /sync/push'] = () => Promise.reject(new Error('Push failed'));
    await device.save(draftUpdate('client', lea, { name: 'Léa Martin' }));
    server.database.epoch = randomUUID();

    await device.sync();

    expect(device.state.cache.cursor).toContain(server.database.epoch);
    expect(listClientNames()).toEqual(new Set(['Léa Martin', 'Zoé']));
  });
});

describe('storage faults', () => {
  it('shows the intact shards offline when one is corrupt', async () => {
    device.storage.values.set(getCacheKey('client/aa'), '{"aa');

    await restartOffline();

    expect(listClientNames()).toEqual(new Set(['Zoé']));
  });

  it('restores a corrupt shard on disk at the next pull', async () => {
    device.storage.values.set(getCacheKey('client/aa'), '{"aa');
    await device.restart();

    await device.sync();

    await restartOffline();
    expect(listClientNames()).toEqual(new Set(['Léa', 'Zoé']));
  });

  it('pulls everything again when reading the cache fails', async () => {
    const read = device.storage.read.bind(device.storage);
    device.storage.read = (keys) =>
      keys.includes(getCacheKey('cursor')) ? Promise.reject(new Error('Row too big')) : read(keys);

    await device.restart();
    await device.sync();

    expect(listClientNames()).toEqual(new Set(['Léa', 'Zoé']));
  });

  it('tells the user that the storage is full', async () => {
    storeOnServer('client', [{ ...lea, name: 'Léa Martin' }]);
    device.storage.isFull = true;

    await device.sync();

    expect(device.state.syncStatus.failure.message).toContain('Free up some storage');
  });

  it('stores the pulled changes once there is room again', async () => {
    storeOnServer('client', [{ ...lea, name: 'Léa Martin' }]);
    device.storage.isFull = true;
    await device.sync();

    device.storage.isFull = false;
    await device.sync();

    await restartOffline();
    expect(listClientNames()).toEqual(new Set(['Léa Martin', 'Zoé']));
  });
});
