import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SyncFailure {
  isConnectionError: boolean;
  /** For the user. */
  message: string;
}

interface SyncStatusState {
  /** False for a moment after launch, until steps, music and packing ticks are read from disk. */
  hasEventDetails: boolean;
  isOnline: boolean;
  /** Why the last sync cycle failed; null after a success. */
  failure: SyncFailure | null;
  /** The storage keys of the outbox entries that are corrupt or have no value. */
  unreadableOutboxKeys: string[];
}

const initialState: SyncStatusState = {
  hasEventDetails: false,
  isOnline: true,
  failure: null,
  unreadableOutboxKeys: [],
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    eventDetailsLoaded(state) {
      state.hasEventDetails = true;
    },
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

export const { eventDetailsLoaded, networkChanged, syncCycleEnded, unreadableOutboxKeysChanged } =
  syncStatusSlice.actions;
