import { MUSIC_LISTS, type MusicList } from '@/domain/music-entries';
import type { MusicEntryRecord } from '@/services/api/generated';

/** A longer list is cut to this length, so that the sections under it stay within reach. */
const COLLAPSED_ENTRY_COUNT = 15;

export type MusicRow = { key: string } & (
  | { type: 'heading' | 'empty' | 'expand'; list: MusicList; entryCount: number }
  | { type: 'entry'; entry: MusicEntryRecord; isFirst: boolean; isLast: boolean }
);

function createSectionRows(list: MusicList, entries: MusicEntryRecord[], isExpanded: boolean) {
  const createRow = (type: 'heading' | 'empty' | 'expand'): MusicRow => ({
    key: `${list}-${type}`,
    type,
    list,
    entryCount: entries.length,
  });
  const shownEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const rows = shownEntries.map((entry, index): MusicRow => ({
    key: entry.id,
    type: 'entry',
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  if (entries.length === 0) rows.push(createRow('empty'));
  if (shownEntries.length < entries.length) rows.push(createRow('expand'));
  return [createRow('heading'), ...rows];
}

export function createMusicRows(entries: MusicEntryRecord[], expandedLists: MusicList[]) {
  return MUSIC_LISTS.flatMap((list) =>
    createSectionRows(
      list,
      entries.filter((entry) => entry.list === list),
      expandedLists.includes(list),
    ),
  );
}
