import { configureStore } from '@reduxjs/toolkit';
import { activityFeedSlice } from './activity-feed-slice';
import { reduceCache } from './cache-slice';
import { deviceSettingsSlice } from './device-settings-slice';
import { filesSlice } from './files-slice';
import { reduceOutbox } from './outbox-slice';
import { syncStatusSlice } from './sync-status-slice';

export interface Identity {
  userId: string;
  orgId: string;
}

export function createStore(identity: Identity) {
  return configureStore({
    reducer: {
      activityFeed: activityFeedSlice.reducer,
      cache: reduceCache,
      deviceSettings: deviceSettingsSlice.reducer,
      files: filesSlice.reducer,
      identity: () => identity,
      outbox: reduceOutbox,
      syncStatus: syncStatusSlice.reducer,
    },
    // These development checks traverse every record on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}

export type AppStore = ReturnType<typeof createStore>;

export type RootState = ReturnType<AppStore['getState']>;
