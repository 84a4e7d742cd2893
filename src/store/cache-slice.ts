import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { RecordTables } from './record-tables';

/** The server's records as of `cursor`. The next pull is a full one if `cursor` is null. */
export interface CacheState {
  tables: RecordTables;
  cursor: string | null;
}

export const cacheLoaded = createAction<CacheState>('cache/loaded');

/** Replaces the cache and drops the mutations that it now contains, in one render. */
export const pullCompleted = createAction<{ cache: CacheState; includedMutationIds: string[] }>(
  'cache/pullCompleted',
);

const EMPTY_CACHE: CacheState = { tables: {}, cursor: null };

// Not a `createSlice` reducer: Immer would traverse and freeze every record.
export function reduceCache(state = EMPTY_CACHE, action: UnknownAction): CacheState {
  if (cacheLoaded.match(action)) return action.payload;
  if (pullCompleted.match(action)) return action.payload.cache;
  return state;
}
