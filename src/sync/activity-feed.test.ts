import { createApiClient } from '@/services/api/api-client';
import { createStore } from '@/store/store';
import { MemoryKeyValueStore } from '@dev/services/memory-stores';
import { addTestActivity } from '@test/activity-factories';
import { TEST_ORG_ID } from '@test/factories';
import { createTestServer } from '@test/test-server';
import { ActivityFeed } from './activity-feed';
import { ScopedStorage } from './scoped-storage';

let server;
let storage;
let abortController;

beforeEach(() => {
  server = createTestServer();
  storage = new ScopedStorage(new MemoryKeyValueStore(), '');
  abortController = new AbortController();
});

afterEach(() => abortController.abort());

function addEntries(entryCount) {
  for (let index = 0; index < entryCount; index++) addTestActivity(server);
}

/** Loads and refreshes a feed, as a launch does. */
async function launchFeed() {
  const { signal } = abortController;
  const { token } = server.database.createSession(server.owner);
  const connection = { baseUrl: 'http://localhost', adapter: server.adapter };
  const client = createApiClient(connection, { token, signal, onUnauthenticated: jest.fn() });
  const store = createStore({ userId: server.owner.id, orgId: TEST_ORG_ID });
  const feed = new ActivityFeed({ client, store, storage, signal });
  await feed.load();
  await feed.refresh();
  return { feed, getState: () => store.getState().activityFeed };
}

describe('ActivityFeed', () => {
  it('shows the stored entries and unread count after an offline launch', async () => {
    addEntries(2);
    await launchFeed();
    server.isReachable = false;

    const { getState } = await launchFeed();

    expect(getState()).toMatchObject({
      entries: [{ sequence: 2 }, { sequence: 1 }],
      unreadCount: 2,
    });
  });

  it('appends the older page', async () => {
    addEntries(35);
    const { feed, getState } = await launchFeed();

    await feed.fetchOlderPage();

    expect(getState()).toMatchObject({ entries: { length: 35 }, hasMore: false });
  });

  it('appends a page once when it is requested twice', async () => {
    addEntries(35);
    const { feed, getState } = await launchFeed();

    await Promise.all([feed.fetchOlderPage(), feed.fetchOlderPage()]);

    expect(getState().entries).toHaveLength(35);
  });

  it('keeps the older pages when a few entries arrive', async () => {
    addEntries(35);
    const { feed, getState } = await launchFeed();
    await feed.fetchOlderPage();
    addEntries(2);

    await feed.refresh();

    expect(getState()).toMatchObject({ entries: { length: 37 }, hasMore: false });
  });

  it('drops the older entries when more than a page arrives, which would leave a gap', async () => {
    addEntries(2);
    const { feed, getState } = await launchFeed();
    addEntries(31);

    await feed.refresh();

    expect(getState()).toMatchObject({ entries: { length: 30 }, hasMore: true });
  });

  it('sends an offline read receipt after a restart, for only the entries that were seen', async () => {
    addEntries(2);
    const { feed } = await launchFeed();
    server.isReachable = false;
    await feed.markRead();
    await feed.refresh();
    addEntries(1);
    server.isReachable = true;

    const { getState } = await launchFeed();

    expect(getState().unreadCount).toBe(1);
  });

  it('replaces an unreadable stored copy', async () => {
    addEntries(1);
    await storage.write([['activity-feed-v1', '{"entries":[']]);

    const { getState } = await launchFeed();

    expect(getState().entries).toHaveLength(1);
  });
});
