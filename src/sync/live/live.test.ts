import { createTestClient, TEST_ORG_ID } from '@test/factories';
import { createSyncedDevice, runPendingTasks } from '@test/sync-fixture';
import { checkForMissedNotification } from './background-notifications';

const payload = { sequence: 7, title: 'Léa Martin', body: 'Sam added this client', record: null };

let server;
let device;
let liveSocket;
let notifications;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  ({ server, device } = await createSyncedDevice());
  ({ liveSocket, notifications } = device.services);
  server.routes['GET /notifications/missed'] = ({ query }) => ({
    payload: Number(query.get('afterSequence')) < payload.sequence ? payload : null,
  });
});

afterEach(() => {
  jest.useRealTimers();
});

async function receiveMessage(message) {
  liveSocket.sendMessage(message);
  await runPendingTasks();
}

const receiveNotification = () => receiveMessage({ type: 'notification', payload });
const runBackgroundTask = () => checkForMissedNotification(device.services);

describe('live connection', () => {
  it('pulls when the server signals', async () => {
    const client = createTestClient();
    server.database.setRecord(TEST_ORG_ID, 'client', client.id, client);

    await receiveMessage({ type: 'pull' });

    expect(device.listRecords('client')).toEqual([client]);
  });

  it('reconnects after the socket closes', async () => {
    liveSocket.dropConnections();

    await jest.advanceTimersByTimeAsync(1_000);

    expect(liveSocket.connections.size).toBe(1);
  });

  it('replaces a socket that has missed two heartbeats', async () => {
    const [silentConnection] = liveSocket.connections;

    await jest.advanceTimersByTimeAsync(75_000);

    expect(liveSocket.connections.size).toBe(1);
    expect(liveSocket.connections.has(silentConnection)).toBe(false);
  });

  it('signs out when the server closes the socket of an ended session', async () => {
    server.database.accountsByToken.clear();

    liveSocket.dropConnections(4401);
    await runPendingTasks();

    expect(device.session.status).toBe('signedOut');
  });

  it('closes the socket at sign-out', async () => {
    await device.sessionManager.signOut();

    expect(liveSocket.connections.size).toBe(0);
  });
});

describe('notifications', () => {
  it('shows a payload once when the socket delivers it before the background task', async () => {
    await receiveNotification();
    await runBackgroundTask();

    expect(notifications.shownPayloads).toEqual([payload]);
  });

  it('shows a payload once when the background task finds it before the socket', async () => {
    await runBackgroundTask();
    await receiveNotification();

    expect(notifications.shownPayloads).toEqual([payload]);
  });

  it('shows a missed payload once over two background runs while the app is closed', async () => {
    device.stop();

    await runBackgroundTask();
    await runBackgroundTask();

    expect(notifications.shownPayloads).toEqual([payload]);
  });

  it('shows nothing when the permission is denied', async () => {
    notifications.permission = 'denied';

    await receiveNotification();

    expect(notifications.shownPayloads).toEqual([]);
  });

  it("registers the device once the permission is granted in the phone's settings", async () => {
    notifications.permission = 'denied';
    await device.restart();
    await runPendingTasks();
    expect(server.requestLog).not.toContain('POST /device-tokens');

    notifications.permission = 'granted';
    device.services.appLifecycle.isInForeground.setValue(true);
    await runPendingTasks();

    expect(server.requestLog).toContain('POST /device-tokens');
  });

  it('dismisses the notifications at sign-out', async () => {
    await receiveNotification();

    await device.sessionManager.signOut();

    expect(notifications.shownPayloads).toEqual([]);
  });
});
