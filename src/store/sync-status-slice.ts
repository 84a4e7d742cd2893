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
}

const initialState: SyncStatusState = { isOnline: true, failure: null };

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
  },
});

export const { networkChanged, syncCycleEnded } = syncStatusSlice.actions;
