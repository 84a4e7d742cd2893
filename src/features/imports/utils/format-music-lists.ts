import {
  formatDuration,
  MUSIC_LIST_STYLES,
  MUSIC_LISTS,
  sortMusicEntries,
} from '@/domain/music-entries';
import type { MusicEntryRecord } from '@/services/api/generated';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

function groupByList(entries: MusicEntryRecord[]) {
  const sortedEntries = sortMusicEntries(entries);
  return MUSIC_LISTS.map((list) => ({
    label: MUSIC_LIST_STYLES[list].label,
    entries: sortedEntries.filter((entry) => entry.list === list),
  })).filter((group) => group.entries.length > 0);
}

function formatLine({ title, artist }: MusicEntryRecord, index: number): string {
  const name =
    title === null ? `Anything by ${artist}` : [artist, title].filter(Boolean).join(' - ');
  return `${index + 1}. ${name}`;
}

/** Writes the lists in the form that `parsePastedPlaylist` reads. */
export function formatMusicText(eventTitle: string, entries: MusicEntryRecord[]): string {
  const sections = groupByList(entries).map((group) =>
    [`${group.label}:`, ...group.entries.map(formatLine)].join('\n'),
  );
  return [`Music for ${eventTitle}:`, ...sections].join('\n\n');
}

/** A leading apostrophe stops a spreadsheet from evaluating the cell as a formula. */
function formatCsvCell(text: string): string {
  return `"${text.replace(/^(?=[=+\-@])/, "'").replaceAll('"', '""')}"`;
}

export function formatMusicCsv(entries: MusicEntryRecord[]): string {
  const rows = groupByList(entries).flatMap((group) =>
    group.entries.map(({ title, artist, durationSec }) => [
      group.label,
      title ?? '',
      artist,
      durationSec === null ? '' : formatDuration(durationSec),
    ]),
  );
  const lines = [['List', 'Title', 'Artist', 'Length'], ...rows].map(
    (cells) => `${cells.map(formatCsvCell).join(',')}\r\n`,
  );
  return BYTE_ORDER_MARK + lines.join('');
}
