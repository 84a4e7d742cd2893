import { selectIsOffline } from '@/store/sync-selectors';
import { Refusal } from '@dev/api/route';
import { createTestClient, TEST_ORG_ID } from '@test/factories';
import {
  createSyncedDevice,
  interceptRoute,
  interceptRouteOnce,
  runPendingTasks,
} from '@test/sync-fixture';
import { draftUpdate } from './mutation-drafts';

const client = createTestClient({ name: 'Léa Martin' });

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  ({ server, device } = await createSyncedDevice({ client: [client] }));
});

afterEach(() => {
  jest.useRealTimers();
});

const saveEdit = () => device.save(draftUpdate('client', client, { name: 'Léa Dubois' }));
const listSyncRequests = () => server.requestLog.filter((request) => request.includes('/sync/'));

function toggleOffAndOn(observable) {
  observable.setValue(false);
  observable.setValue(true);
}

describe('a sync cycle', () => {
  it('pushes, then pulls, after an edit', async () => {
    await saveEdit();
    await runPendingTasks();

    expect(listSyncRequests()).toEqual(['POST /sync/push', 'GET /sync/pull']);
  });

  it.each([
    ['launch', () => device.restart()],
    ['reconnect', () => toggleOffAndOn(device.services.network.isOnline)],
    ['foreground', () => toggleOffAndOn(device.services.appLifecycle.isInForeground)],
  ])('runs on %s', async (_name, trigger) => {
    await trigger();
    await runPendingTasks();

    expect(listSyncRequests()).toEqual(['GET /sync/pull']);
  });

  it('pulls although the push failed', async () => {
    server.routes['POST /sync/push'] = () => Promise.reject(new Error('Push failed'));
    server.database.setRecord(TEST_ORG_ID, 'client', client.id, { ...client, notes: 'Call first' });

    await saveEdit();
    await runPendingTasks();

    expect(device.listRecords('client')).toMatchObject([
      { name: 'Léa Dubois', notes: 'Call first' },
    ]);
  });

  it('runs once more, afterwards, for any number of triggers during it', async () => {
    let overlappingRequests;
    interceptRouteOnce(server, 'GET /sync/pull', async (request, handler) => {
      for (let count = 0; count < 3; count++) void device.sync();
      await runPendingTasks();
      overlappingRequests = listSyncRequests().slice(1);
      return handler(request);
    });

    await device.sync();

    expect(overlappingRequests).toEqual([]);
    expect(listSyncRequests()).toHaveLength(2);
  });
});

describe('a failed cycle', () => {
  it.each([429, 500, 503])(
    'is retried for as long as the server answers %i',
    async (statusCode) => {
      const recoveryTimeMs = Date.now() + 30 * 60_000;
      interceptRoute(server, 'POST /sync/push', (request, handler) => {
        if (Date.now() < recoveryTimeMs) throw new Refusal(statusCode, 'FAILURE', 'Try again.');
        return handler(request);
      });

      await saveEdit();
      await jest.advanceTimersByTimeAsync(31 * 60_000);

      expect(server.listRecords('client')).toMatchObject([{ name: 'Léa Dubois' }]);
    },
  );

  it('waits twice as long before each retry, up to a minute', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(1);
    const startTimeMs = Date.now();
    const attemptSeconds = [];
    server.routes['GET /sync/pull'] = () => {
      attemptSeconds.push((Date.now() - startTimeMs) / 1000);
      throw new Error('Pull failed');
    };

    await device.sync();
    await jest.advanceTimersByTimeAsync(200_000);
    jest.restoreAllMocks();

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  it('is not retried after sign-out', async () => {
    server.isReachable = false;
    await saveEdit();
    await device.sync();

    await device.sessionManager.signOut();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('shows as offline until the server answers again', async () => {
    server.isReachable = false;
    await device.sync();
    expect(selectIsOffline(device.state)).toBe(true);

    server.isReachable = true;
    await jest.advanceTimersByTimeAsync(1_000);
    expect(selectIsOffline(device.state)).toBe(false);
  });
});
