import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SyncFailure {
  isConnectionError: boolean;
  /** For the user. */
  message: string;
}

interface SyncStatusState {
  isOnline: boolean;
  /** Why the last sync cycle failed; null after a success. */
  failure: SyncFailure | null;
  /** The storage keys of the outbox entries that are corrupt or have no value. */
  unreadableOutboxKeys: string[];
}

const initialState: SyncStatusState = { isOnline: true, failure: null, unreadableOutboxKeys: [] };

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    networkChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    syncCycleEnded(state, { payload: failure }: PayloadAction<SyncFailure | null>) {
      state.failure = failure;
    },
    unreadableOutboxKeysChanged(state, { payload: keys }: PayloadAction<string[]>) {
      state.unreadableOutboxKeys = keys;
    },
  },
});

export const { networkChanged, syncCycleEnded, unreadableOutboxKeysChanged } =
  syncStatusSlice.actions;
