import { shallowEqual } from 'react-redux';
import type { ApiClient } from '@/services/api/api-client';
import type { FileStore } from '@/services/device/file-store';
import type { FileTransfer } from '@/services/device/file-transfer';
import type { AppStore, Identity, RootState } from '@/store/store';
import { selectRefusedEntries } from '@/store/sync-selectors';
import { getLocalDate } from '@/utils/dates';

export interface FileServices {
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  generateId: () => string;
}

export interface FileDependencies {
  services: FileServices;
  client: ApiClient;
  store: AppStore;
  signal: AbortSignal;
}

/** Holds every file that one user stores on this phone for one organisation. */
export function getWorkspaceDirectory({ userId, orgId }: Identity): string {
  return `files/${userId}/${orgId}`;
}

function getFileWorkInputs(state: RootState) {
  return {
    attachments: state.cache.tables.attachment,
    events: state.cache.tables.event,
    hasCursor: state.cache.cursor !== null,
    refusedCount: selectRefusedEntries(state).length,
    isOnline: state.syncStatus.isOnline,
    hasSyncFailed: state.syncStatus.failure !== null,
    today: getLocalDate(new Date()),
  };
}

/** Calls `listener` now, and whenever something changes that decides which files to transfer. */
export function watchFileWork({ store, signal }: FileDependencies, listener: () => void): void {
  let inputs = getFileWorkInputs(store.getState());
  const unsubscribe = store.subscribe(() => {
    const previousInputs = inputs;
    inputs = getFileWorkInputs(store.getState());
    if (!shallowEqual(inputs, previousInputs)) listener();
  });
  signal.addEventListener('abort', unsubscribe);
  listener();
}
