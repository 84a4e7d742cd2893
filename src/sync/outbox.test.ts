import { randomUUID } from 'node:crypto';
import { StorageError } from '@/services/error-message';
import {
  selectIsUnsynced,
  selectNotSavedCount,
  selectRefusedEntries,
} from '@/store/sync-selectors';
import { createTestClient, createTestEvent, TEST_ORG_ID } from '@test/factories';
import { createSyncedDevice, interceptRouteOnce, recordPushes } from '@test/sync-fixture';
import { draftCreate, draftDelete, draftUpdate } from './mutation-drafts';

const client = createTestClient({ name: 'Léa Martin' });
const event = createTestEvent({ clientId: client.id });
const draftRename = (name) => draftUpdate('client', client, { name });
const draftNewClient = (values) => draftCreate('client', randomUUID(), values);

let server;
let device;

beforeEach(async () => {
  ({ server, device } = await createSyncedDevice({ client: [client], event: [event] }));
});

const listClientNames = () => device.listRecords('client').map(({ name }) => name);

describe('an offline save', () => {
  beforeEach(() => {
    server.isReachable = false;
  });

  it('shows at once, marked as not yet synced', async () => {
    await device.save(draftRename('Léa Dubois'));

    expect(listClientNames()).toEqual(['Léa Dubois']);
    expect(selectIsUnsynced(device.state, client.id)).toBe(true);
  });

  it('hides a deleted record', async () => {
    await device.save(draftDelete('event', event.id));

    expect(device.listRecords('event')).toEqual([]);
  });

  it('is sent in order after a restart', async () => {
    const names = Array.from({ length: 12 }, (_, index) => `Name ${index}`);
    for (const name of names.slice(0, -1)) await device.save(draftRename(name));
    await device.restart();
    await device.save(draftRename(names.at(-1)));
    const pushes = recordPushes(server);

    server.isReachable = true;
    await device.sync();

    expect(pushes.flat().map((mutation) => mutation.values.name)).toEqual(names);
  });

  it('is skipped if it changes nothing', async () => {
    await device.save(draftRename('Léa Martin'));

    expect(device.state.outbox).toEqual([]);
  });

  it('survives a damaged neighbouring entry', async () => {
    await device.save(draftRename('Damaged'), draftRename('Léa Dubois'));
    const [damagedKey] = [...device.storage.values.keys()].filter((key) => key.includes('outbox'));
    device.storage.values.set(damagedKey, '{"sequence":');

    await device.restart();

    expect(listClientNames()).toEqual(['Léa Dubois']);
  });
});

describe('an unreadable entry', () => {
  async function restartWithEntryValue(value) {
    server.isReachable = false;
    await device.save(draftRename('Léa Dubois'));
    const key = [...device.storage.values.keys()].find((key) => key.includes('outbox'));
    device.storage.values.set(key, value);
    await device.restart();
  }

  it.each(['{"sequence":', 'null', '{}', undefined])(
    'counts as not saved when its value is %s',
    async (value) => {
      await restartWithEntryValue(value);

      expect(selectNotSavedCount(device.state)).toBe(1);
    },
  );

  it('stays discarded after a restart', async () => {
    await restartWithEntryValue('{"sequence":');

    await device.workspace.outbox.discardUnreadableEntries();
    await device.restart();

    expect(selectNotSavedCount(device.state)).toBe(0);
  });
});

describe('full storage', () => {
  it('rejects a save, and does not show it', async () => {
    device.storage.isFull = true;

    await expect(device.save(draftRename('Léa Dubois'))).rejects.toThrow(StorageError);

    expect(listClientNames()).toEqual(['Léa Martin']);
  });

  it('keeps no part of a save that fails after its first mutation', async () => {
    const write = device.storage.write.bind(device.storage);
    jest.spyOn(device.storage, 'write').mockImplementationOnce(async ([firstPair]) => {
      await write([firstPair]);
      throw new Error('Database or disk is full');
    });
    const drafts = [draftRename('Léa Dubois'), draftNewClient({ name: 'Zoé' })];

    await expect(device.save(...drafts)).rejects.toThrow(StorageError);

    await device.restart();
    expect(listClientNames()).toEqual(['Léa Martin']);
  });
});

describe('an acknowledged mutation', () => {
  it('still shows while the pull fails', async () => {
    server.routes['GET /sync/pull'] = () => Promise.reject(new Error('Pull failed'));

    await device.save(draftRename('Léa Dubois'));
    await device.sync();

    expect(device.state.outbox).toMatchObject([{ status: 'acknowledged' }]);
    expect(listClientNames()).toEqual(['Léa Dubois']);
  });

  it('leaves the outbox once the pull is on disk', async () => {
    await device.save(draftRename('Léa Dubois'));
    await device.sync();

    server.isReachable = false;
    await device.restart();

    expect(device.state.outbox).toEqual([]);
    expect(listClientNames()).toEqual(['Léa Dubois']);
  });
});

describe('a push', () => {
  it('is repeated with the same mutation id when its reply is lost', async () => {
    interceptRouteOnce(server, 'POST /sync/push', (request, handler) => {
      handler(request);
      throw new Error('Reply lost');
    });
    const applyPush = jest.spyOn(server.database, 'setRecord');

    await device.save(draftNewClient({ name: 'Zoé' }));
    await device.sync();
    await device.sync();

    expect(applyPush).toHaveBeenCalledTimes(1);
    expect(device.state.outbox).toEqual([]);
  });

  it.each([
    ['count', 501, '', [500, 1]],
    ['size', 20, 'n'.repeat(20_000), [14, 6]],
  ])('is split by %s', async (_limit, mutationCount, notes, expectedLengths) => {
    const pushes = recordPushes(server);

    await device.save(...Array.from({ length: mutationCount }, () => draftNewClient({ notes })));
    await device.sync();

    expect(pushes.map((mutations) => mutations.length)).toEqual(expectedLengths);
  });
});

describe('an edit of an event that a colleague deleted', () => {
  beforeEach(async () => {
    server.database.setRecord(TEST_ORG_ID, 'event', event.id, null);
    await device.save(draftUpdate('event', event, { title: 'Gala' }), draftRename('Léa Dubois'));
    await device.sync();
  });

  it("is listed with its values and the server's message, also after a restart", async () => {
    server.isReachable = false;
    await device.restart();

    expect(selectRefusedEntries(device.state)).toMatchObject([
      {
        mutation: { values: { title: 'Gala' } },
        refusalMessage: 'This was deleted before your change arrived.',
      },
    ]);
  });

  it('lets later mutations through', () => {
    expect(server.listRecords('client')).toMatchObject([{ name: 'Léa Dubois' }]);
  });
});

describe('a refused create', () => {
  const newClient = draftNewClient({ name: 'Zoé' });
  const newEvent = draftCreate('event', randomUUID(), { clientId: newClient.entityId });
  const eventUpdate = draftUpdate('event', { ...event, id: newEvent.entityId }, { title: 'Gala' });
  let refusedEntries;

  beforeEach(async () => {
    interceptRouteOnce(server, 'POST /sync/push', ({ body }) => ({
      results: body.mutations.map(({ id }) => ({ mutationId: id, statusCode: 400 })),
    }));
    await device.save(newClient, newEvent, eventUpdate, draftRename('Unrelated'));
    await device.sync();
    refusedEntries = selectRefusedEntries(device.state);
  });

  it('no longer shows among the records', () => {
    expect(listClientNames()).toEqual(['Léa Martin']);
  });

  it('is retried under a new id, followed by its dependent mutations', async () => {
    const pushes = recordPushes(server);

    await device.workspace.outbox.retryMutation(refusedEntries[0]);
    await device.sync();

    expect(pushes).toMatchObject([[newClient, newEvent, eventUpdate]]);
    expect(pushes[0][0].id).not.toBe(refusedEntries[0].mutation.id);
  });

  it('is replaced by its correction', async () => {
    const correction = { ...newClient, values: { name: 'Zoé Dubois' } };

    await device.workspace.outbox.retryMutation(refusedEntries[0], [correction]);
    await device.sync();

    expect(device.findRecord('client', newClient.entityId)).toMatchObject({ name: 'Zoé Dubois' });
  });

  it('is discarded with its dependent mutations only', async () => {
    await device.workspace.outbox.discardMutation(refusedEntries[0]);

    await device.restart();
    expect(device.state.outbox).toMatchObject([{ mutation: { values: { name: 'Unrelated' } } }]);
  });
});
