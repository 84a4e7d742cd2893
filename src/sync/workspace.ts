import type { ApiClient } from '@/services/api/api-client';
import { isConnectionError } from '@/services/api/api-errors';
import type { AppLifecycle } from '@/services/device/app-lifecycle';
import type { KeyValueStore } from '@/services/device/key-value-store';
import type { Network } from '@/services/device/network';
import { getErrorMessage } from '@/services/error-message';
import { cacheLoaded } from '@/store/cache-slice';
import {
  deviceSettingsChanged,
  deviceSettingsSchema,
  type DeviceSettings,
} from '@/store/device-settings-slice';
import { createStore, type AppStore, type Identity } from '@/store/store';
import { networkChanged, syncCycleEnded } from '@/store/sync-status-slice';
import { ActivityFeed } from './activity-feed';
import { readCache } from './cache-storage';
import { Outbox } from './outbox';
import { Puller } from './pull';
import { pushPendingMutations } from './push';
import { RetryingTask } from './retrying-task';
import { ScopedStorage } from './scoped-storage';

// The format versions are part of the keys. A new version needs a migration from the old keys.
export const CACHE_SCOPE = 'cache-v1';
const OUTBOX_SCOPE = 'outbox-v1';
const DEVICE_SETTINGS_KEY = 'device-settings-v1';

export interface WorkspaceServices {
  appLifecycle: AppLifecycle;
  generateId: () => string;
  keyValueStore: KeyValueStore;
  network: Network;
}

/** Everything that one user stores on this phone for one organisation. */
export function createWorkspaceStorage(
  keyValueStore: KeyValueStore,
  { userId, orgId }: Identity,
  signal?: AbortSignal,
): ScopedStorage {
  return new ScopedStorage(keyValueStore, `${userId}/${orgId}/`, signal);
}

/** A signed-in member's records and their sync. It stops when `signal` is aborted. */
export class Workspace {
  readonly store: AppStore;
  readonly storage: ScopedStorage;
  readonly outbox: Outbox;
  readonly activityFeed: ActivityFeed;
  private readonly puller: Puller;
  private readonly syncTask: RetryingTask;

  constructor(
    private readonly services: WorkspaceServices,
    identity: Identity,
    readonly client: ApiClient,
    readonly signal: AbortSignal,
  ) {
    const store = createStore(identity);
    const requestSync = () => void this.sync();
    this.store = store;
    this.storage = createWorkspaceStorage(services.keyValueStore, identity, signal);
    this.outbox = new Outbox({
      store,
      storage: this.storage.createScope(OUTBOX_SCOPE),
      generateId: services.generateId,
      onEnqueued: requestSync,
    });
    this.puller = new Puller({
      client,
      store,
      outbox: this.outbox,
      cacheStorage: this.storage.createScope(CACHE_SCOPE),
      requestSync,
    });
    this.activityFeed = new ActivityFeed({ client, store, storage: this.storage, signal });
    this.syncTask = new RetryingTask(() => this.runSyncCycle(), signal);
  }

  /** Loads what is on disk, then starts syncing without waiting for the network. */
  async open(): Promise<void> {
    // AsyncStorage merges concurrent reads, so an unreadable cache would fail the others too.
    const cache = await readCache(this.storage.createScope(CACHE_SCOPE));
    const [deviceSettings = '{}'] = await Promise.all([
      this.storage.readValue(DEVICE_SETTINGS_KEY),
      this.outbox.load(),
      this.activityFeed.load(),
    ]);
    if (this.signal.aborted) return;
    this.store.dispatch(cacheLoaded(cache));
    this.store.dispatch(
      deviceSettingsChanged(deviceSettingsSchema.parse(JSON.parse(deviceSettings))),
    );
    this.subscribeToSyncTriggers();
    void this.sync();
  }

  /** Runs a sync cycle. Never rejects: a failure shows in `syncStatus` and is retried. */
  sync(): Promise<void> {
    return this.syncTask.requestRun();
  }

  async updateDeviceSettings(changes: Partial<DeviceSettings>): Promise<void> {
    const deviceSettings = { ...this.store.getState().deviceSettings, ...changes };
    await this.storage.write([[DEVICE_SETTINGS_KEY, JSON.stringify(deviceSettings)]]);
    this.store.dispatch(deviceSettingsChanged(changes));
  }

  private subscribeToSyncTriggers(): void {
    const unsubscribeFromNetwork = this.services.network.subscribe((isOnline) => {
      const hasReconnected = isOnline && !this.store.getState().syncStatus.isOnline;
      this.store.dispatch(networkChanged(isOnline));
      if (hasReconnected) void this.sync();
    });
    const unsubscribeFromLifecycle = this.services.appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) void this.sync();
    });
    this.signal.addEventListener('abort', unsubscribeFromNetwork);
    this.signal.addEventListener('abort', unsubscribeFromLifecycle);
  }

  private async runSyncCycle(): Promise<void> {
    try {
      await pushPendingMutations(this.client, this.store, this.outbox).finally(() =>
        this.puller.pull(),
      );
      this.store.dispatch(syncCycleEnded(null));
      void this.activityFeed.refresh();
    } catch (error) {
      this.store.dispatch(
        syncCycleEnded({
          isConnectionError: isConnectionError(error),
          message: getErrorMessage(error),
        }),
      );
      throw error;
    }
  }
}
