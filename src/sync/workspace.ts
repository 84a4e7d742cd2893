import type { ApiClient } from '@/services/api/api-client';
import { isConnectionError } from '@/services/api/api-errors';
import type { AppLifecycle } from '@/services/device/app-lifecycle';
import type { KeyValueStore } from '@/services/device/key-value-store';
import type { LiveSocket } from '@/services/device/live-socket';
import type { Network } from '@/services/device/network';
import { getErrorMessage } from '@/services/error-message';
import { cacheLoaded } from '@/store/cache-slice';
import {
  deviceSettingsChanged,
  deviceSettingsSchema,
  type DeviceSettings,
} from '@/store/device-settings-slice';
import { createStore, type AppStore, type Identity } from '@/store/store';
import { eventDetailsLoaded, networkChanged, syncCycleEnded } from '@/store/sync-status-slice';
import { ActivityFeed } from './activity-feed';
import { completeCache, readLaunchCache } from './cache-storage';
import { AttachmentCache } from './files/attachment-cache';
import { getWorkspaceDirectory, type FileServices } from './files/file-dependencies';
import { UploadQueue } from './files/upload-queue';
import { LiveConnection } from './live/live-connection';
import { Notifier, type NotifierServices } from './live/notifier';
import { Outbox } from './outbox';
import { Puller } from './pull';
import { pushPendingMutations } from './push';
import { RetryingTask } from './retrying-task';
import { ScopedStorage } from './scoped-storage';
import { parseStoredJson } from './stored-json';

// The format versions are part of the keys. A new version needs a migration from the old keys.
export const CACHE_SCOPE = 'cache-v1';
const OUTBOX_SCOPE = 'outbox-v1';
const UPLOADS_SCOPE = 'uploads-v1';
const DEVICE_SETTINGS_KEY = 'device-settings-v1';

export interface WorkspaceServices extends FileServices, NotifierServices {
  appLifecycle: AppLifecycle;
  keyValueStore: KeyValueStore;
  liveSocket: LiveSocket;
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

/** Removes a user's records, files and notifications from this phone. */
export async function clearWorkspaceData(
  { fileStore, keyValueStore, notifications }: WorkspaceServices,
  identity: Identity,
): Promise<void> {
  await Promise.all([
    createWorkspaceStorage(keyValueStore, identity).clear(),
    fileStore.removeDirectory(getWorkspaceDirectory(identity)),
    fileStore.clearTemporaryFiles(),
    notifications.dismissAll(),
  ]);
}

/** Corrupt settings turn the lock on, because it may have been on. */
function parseDeviceSettings(json: string): Partial<DeviceSettings> {
  return deviceSettingsSchema.safeParse(parseStoredJson(json)).data ?? { biometricsEnabled: true };
}

/** A signed-in member's records and their sync. It stops when `signal` is aborted. */
export class Workspace {
  readonly store: AppStore;
  readonly storage: ScopedStorage;
  readonly outbox: Outbox;
  readonly activityFeed: ActivityFeed;
  readonly attachmentCache: AttachmentCache;
  readonly uploadQueue: UploadQueue;
  readonly notifier: Notifier;
  private readonly liveConnection: LiveConnection;
  private readonly puller: Puller;
  private readonly syncTask: RetryingTask;
  private cacheCompletion: Promise<void> | undefined;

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
    this.attachmentCache = new AttachmentCache({ services, client, store, signal });
    this.uploadQueue = new UploadQueue({
      services,
      client,
      store,
      signal,
      storage: this.storage.createScope(UPLOADS_SCOPE),
      attachmentCache: this.attachmentCache,
      sync: () => this.sync(),
    });
    this.notifier = new Notifier({ services, client, storage: this.storage, signal });
    this.liveConnection = new LiveConnection({
      liveSocket: services.liveSocket,
      client,
      signal,
      requestSync,
      // The feed holds the same entry, so a notification that cannot be shown loses nothing.
      onNotification: (payload) =>
        void this.notifier.showNotification(payload).catch(() => undefined),
    });
    this.syncTask = new RetryingTask(() => this.runSyncCycle(), signal);
  }

  /** Loads what is on disk, then starts syncing without waiting for the network. */
  async open(): Promise<void> {
    // AsyncStorage merges concurrent reads, so an unreadable cache would fail the others too.
    const cacheStorage = this.storage.createScope(CACHE_SCOPE);
    const cache = await readLaunchCache(cacheStorage);
    const [deviceSettings = '{}'] = await Promise.all([
      this.storage.readValue(DEVICE_SETTINGS_KEY),
      this.outbox.load(),
      this.activityFeed.load(),
      this.uploadQueue.load(),
    ]);
    if (this.signal.aborted) return;
    this.store.dispatch(cacheLoaded(cache));
    this.cacheCompletion = completeCache(cacheStorage, cache).then((fullCache) => {
      this.store.dispatch(cacheLoaded(fullCache));
      this.store.dispatch(eventDetailsLoaded());
    });
    this.store.dispatch(deviceSettingsChanged(parseDeviceSettings(deviceSettings)));
    this.subscribeToSyncTriggers();
    this.connect();
    this.attachmentCache.start();
    this.uploadQueue.start();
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

  private connect(): void {
    void this.sync();
    void this.notifier.registerDevice();
    this.liveConnection.connect();
  }

  private subscribeToSyncTriggers(): void {
    const unsubscribeFromNetwork = this.services.network.subscribe((isOnline) => {
      const hasReconnected = isOnline && !this.store.getState().syncStatus.isOnline;
      this.store.dispatch(networkChanged(isOnline));
      if (hasReconnected) this.connect();
    });
    const unsubscribeFromLifecycle = this.services.appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) this.connect();
    });
    this.signal.addEventListener('abort', unsubscribeFromNetwork);
    this.signal.addEventListener('abort', unsubscribeFromLifecycle);
  }

  private async runSyncCycle(): Promise<void> {
    // A pull writes whole shards, so it must start from all of the stored ones.
    await this.cacheCompletion;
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
