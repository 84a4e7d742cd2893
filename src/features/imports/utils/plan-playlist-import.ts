import { findMatchingEntry, type MusicList } from '@/domain/music-entries';
import type { MusicEntryRecord } from '@/services/api/generated';
import type { PlaylistEntry } from './playlist-entry';

type ListedEntry = PlaylistEntry & { list: MusicList };

interface PlaylistPlan {
  additions: ListedEntry[];
  /** The event's entries that the playlist puts on the other list. */
  conflicts: MusicEntryRecord[];
  duplicateCount: number;
}

/** Compares a playlist with the entries that the event already has. */
export function planPlaylistImport(
  playlistEntries: PlaylistEntry[],
  defaultList: MusicList,
  eventEntries: MusicEntryRecord[],
): PlaylistPlan {
  const additions: ListedEntry[] = [];
  const conflicts = new Set<MusicEntryRecord>();

  for (const entry of playlistEntries) {
    const isRepeat = findMatchingEntry(playlistEntries, entry) !== entry;
    if (isRepeat) continue;
    const list = entry.list ?? defaultList;
    const eventEntry = findMatchingEntry(eventEntries, entry);
    if (!eventEntry) additions.push({ ...entry, list });
    else if (eventEntry.list !== list) conflicts.add(eventEntry);
  }
  const duplicateCount = playlistEntries.length - additions.length - conflicts.size;
  return { additions, conflicts: [...conflicts], duplicateCount };
}
