import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ActivityEntry, ActivityPage } from '@/services/api/generated';

export interface ActivityFeedState {
  /** Newest first, without gaps. Null until the first page has arrived on this phone. */
  entries: ActivityEntry[] | null;
  hasMore: boolean;
  unreadCount: number;
  /** The sequence of a read receipt that the server has not received yet. */
  unsentReadSequence: number | null;
  /** Why the last refresh failed, for the user; null after a success. */
  errorMessage: string | null;
}

const initialState: ActivityFeedState = {
  entries: null,
  hasMore: false,
  unreadCount: 0,
  unsentReadSequence: null,
  errorMessage: null,
};

export const activityFeedSlice = createSlice({
  name: 'activityFeed',
  initialState,
  reducers: {
    feedLoaded: (_state, { payload }: PayloadAction<ActivityFeedState>) => payload,

    /** Keeps the older entries only if the page reaches them, so that the list has no gap. */
    firstPageReceived(state, { payload: page }: PayloadAction<ActivityPage>) {
      const entries = state.entries ?? [];
      const overlapIndex = entries.findIndex((entry) => entry.id === page.activities.at(-1)?.id);
      const olderEntries = overlapIndex === -1 ? [] : entries.slice(overlapIndex + 1);
      // The older entries may have been read on another device.
      if (page.activities.filter((entry) => entry.isUnread).length === page.unreadCount) {
        for (const entry of olderEntries) entry.isUnread = false;
      }
      if (olderEntries.length === 0) state.hasMore = page.nextCursor !== null;
      state.entries = [...page.activities, ...olderEntries];
      state.unreadCount = page.unreadCount;
      state.errorMessage = null;
    },

    olderPageReceived(state, { payload }: PayloadAction<{ afterId: string; page: ActivityPage }>) {
      // A refresh may have replaced the entries while the request was in flight.
      if (state.entries?.at(-1)?.id !== payload.afterId) return;
      state.entries.push(...payload.page.activities);
      state.hasMore = payload.page.nextCursor !== null;
    },

    refreshFailed(state, { payload: errorMessage }: PayloadAction<string>) {
      state.errorMessage = errorMessage;
    },

    feedRead(state) {
      for (const entry of state.entries ?? []) entry.isUnread = false;
      state.unreadCount = 0;
      state.unsentReadSequence = state.entries?.[0]?.sequence ?? null;
    },

    readReceiptSent(state, { payload: sequence }: PayloadAction<number>) {
      if (state.unsentReadSequence === sequence) state.unsentReadSequence = null;
    },
  },
});

export const {
  feedLoaded,
  feedRead,
  firstPageReceived,
  olderPageReceived,
  readReceiptSent,
  refreshFailed,
} = activityFeedSlice.actions;
