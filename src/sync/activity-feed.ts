import type { ApiClient } from '@/services/api/api-client';
import { listActivities, markActivitiesRead } from '@/services/api/generated';
import { getErrorMessage } from '@/services/error-message';
import {
  feedLoaded,
  feedRead,
  firstPageReceived,
  olderPageReceived,
  readReceiptSent,
  refreshFailed,
  type ActivityFeedState,
} from '@/store/activity-feed-slice';
import type { AppStore } from '@/store/store';
import { RetryingTask } from './retrying-task';
import type { ScopedStorage } from './scoped-storage';
import { parseStoredJson } from './stored-json';

const STORAGE_KEY = 'activity-feed-v1';
const MAX_STORED_ENTRY_COUNT = 150;

interface ActivityFeedDependencies {
  client: ApiClient;
  store: AppStore;
  storage: ScopedStorage;
  signal: AbortSignal;
}

/** Keeps the newest Activity entries and the unread count in the store and on disk. */
export class ActivityFeed {
  private readonly refreshTask: RetryingTask;

  constructor(private readonly dependencies: ActivityFeedDependencies) {
    this.refreshTask = new RetryingTask(() => this.runRefresh(), dependencies.signal);
  }

  async load(): Promise<void> {
    const { store, storage } = this.dependencies;
    // An unreadable copy must not block the launch; the next refresh replaces it.
    const json = await storage.readValue(STORAGE_KEY).catch(() => undefined);
    const feed = json && parseStoredJson<ActivityFeedState>(json);
    if (feed) store.dispatch(feedLoaded(feed));
  }

  /** Never rejects: a failure shows in `errorMessage` and is retried. */
  refresh(): Promise<void> {
    return this.refreshTask.requestRun();
  }

  async fetchOlderPage(): Promise<void> {
    const { client, store } = this.dependencies;
    const lastEntry = this.getState().entries?.at(-1);
    if (!lastEntry) return;
    const { data } = await listActivities({ client, query: { cursor: `${lastEntry.sequence}` } });
    store.dispatch(olderPageReceived({ afterId: lastEntry.id, page: data }));
    await this.writeToDisk();
  }

  /** Marks the entries on this phone as read. The receipt waits on disk for a connection. */
  async markRead(): Promise<void> {
    this.dependencies.store.dispatch(feedRead());
    await this.writeToDisk();
    void this.refresh();
  }

  private async runRefresh(): Promise<void> {
    const { client, store } = this.dependencies;
    try {
      await this.sendReadReceipt();
      const { data } = await listActivities({ client });
      // The page predates a receipt made during the request, and `markRead` refreshes again.
      if (this.getState().unsentReadSequence !== null) return;
      store.dispatch(firstPageReceived(data));
    } catch (error) {
      store.dispatch(refreshFailed(getErrorMessage(error)));
      throw error;
    }
    await this.writeToDisk();
  }

  private async sendReadReceipt(): Promise<void> {
    const { client, store } = this.dependencies;
    const sequence = this.getState().unsentReadSequence;
    if (sequence === null) return;
    await markActivitiesRead({ client, body: { sequence } });
    store.dispatch(readReceiptSent(sequence));
  }

  private async writeToDisk(): Promise<void> {
    const state = this.getState();
    if (!state.entries) return;
    const storedState: ActivityFeedState = {
      ...state,
      entries: state.entries.slice(0, MAX_STORED_ENTRY_COUNT),
      hasMore: state.hasMore || state.entries.length > MAX_STORED_ENTRY_COUNT,
      errorMessage: null,
    };
    // The server holds every entry, so a failed write only leaves an older offline copy.
    await this.dependencies.storage
      .write([[STORAGE_KEY, JSON.stringify(storedState)]])
      .catch(() => undefined);
  }

  private getState(): ActivityFeedState {
    return this.dependencies.store.getState().activityFeed;
  }
}
