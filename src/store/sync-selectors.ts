import { createSelector } from '@reduxjs/toolkit';
import { selectActiveUploads, selectFailedUploads } from './files-slice';
import type { RootState } from './store';

const selectOutbox = (state: RootState) => state.outbox;

export const selectRefusedEntries = createSelector([selectOutbox], (outbox) =>
  outbox.filter((entry) => entry.status === 'refused'),
);

export const selectPendingEntries = createSelector([selectOutbox], (outbox) =>
  outbox.filter((entry) => entry.status === 'pending'),
);

export function selectUnreadableEntryCount(state: RootState): number {
  return state.syncStatus.unreadableOutboxKeys.length;
}

/** Counts the edits and files that are sent as soon as there is signal. */
export function selectWaitingCount(state: RootState): number {
  return selectPendingEntries(state).length + selectActiveUploads(state).length;
}

/** Counts the edits and files under "Not saved". */
export function selectNotSavedCount(state: RootState): number {
  return (
    selectRefusedEntries(state).length +
    selectUnreadableEntryCount(state) +
    selectFailedUploads(state).length
  );
}

const selectUnsyncedRecordIds = createSelector(
  [selectPendingEntries],
  (entries) => new Set(entries.map((entry) => entry.mutation.entityId)),
);

export function selectIsUnsynced(state: RootState, recordId: string): boolean {
  return selectUnsyncedRecordIds(state).has(recordId);
}

/** True without a network, and when the server does not answer. */
export function selectIsOffline({ syncStatus }: RootState): boolean {
  return !syncStatus.isOnline || syncStatus.failure?.isConnectionError === true;
}

/** False until the first pull completes on this phone. */
export function selectHasRecords(state: RootState): boolean {
  return state.cache.tables.organisation !== undefined;
}
