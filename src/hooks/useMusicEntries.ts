import { useMemo } from 'react';
import { sortMusicEntries } from '@/domain/music-entries';
import type { MusicEntryRecord } from '@/services/api/generated';
import { useEventChildren } from './useRecords';

/** The entries of both of the event's lists, in display order. */
export function useMusicEntries(eventId: string): MusicEntryRecord[] {
  const entries = useEventChildren('musicEntry', eventId);
  return useMemo(() => sortMusicEntries(entries), [entries]);
}
