import type { MusicList } from '@/domain/music-entries';
import { normaliseText } from '@/utils/search';
import type { Playlist, PlaylistEntry } from './playlist-entry';

/** Which name precedes the dash. `Title by Artist` reads the same under both. */
type LineOrder = 'artistFirst' | 'titleFirst';

const MAX_NAME_LENGTH = 200;
const DASH_PATTERN = /\s[-–—]\s|[–—\t]/;
/** `3.`, `3)` or a bullet; `3 -` only if another dash follows, because `311 - Amber` is a track. */
const LIST_MARKER_PATTERN = /^(#?\d{1,4}[.)](?!\d)|\d{1,4}\s+[-–]\s(?=.*\s[-–—]\s)|[-–*]\s|[•·▪])/;
const DURATION_PATTERN = /\s[([](\d{1,2}):([0-5]\d)[)\]]$/;
const WHOLE_ARTIST_PATTERN = /^(?:anything|everything|all songs) by (.+)$/i;
/** The exclusions keep titles such as `Stand by Me` whole. */
const TITLE_BY_ARTIST_PATTERN = /^(.+) by (?!(?:[Mm]e|[Yy]ou|[Mm]yself)$|(?:my|your) |Your )(.+)$/;
const AVOID_HEADING_PATTERN = /\b(avoid|not (to )?play|don't play|eviter|ne pas jouer)\b/;
const WANTED_HEADING_PATTERN = /^(wanted|must play|a jouer)\b/;
/** Excludes `Wanted`, `Avoid` and `Don't Play`, which are also track titles. */
const HEADING_WITHOUT_COLON_PATTERN = /^(please )?(do not|must) play( list)?$/i;

function removeQuotationMarks(name: string): string {
  return name.trim().replace(/^["“«]\s?([^"“”«»]+?)\s?["”»]$/, '$1');
}

function splitNames(text: string, order: LineOrder): { title: string; artist: string } {
  const wholeArtist = WHOLE_ARTIST_PATTERN.exec(text)?.[1];
  if (wholeArtist) return { title: '', artist: wholeArtist };

  const parts = text
    .split(DASH_PATTERN)
    .map((part) => part.trim())
    .filter(Boolean);
  if (parts.length > 1) {
    // Further dashes belong to the title, as in `Heroes - 2017 Remaster`.
    const artist = (order === 'artistFirst' ? parts.shift() : parts.pop()) ?? '';
    return { title: parts.join(' - '), artist };
  }
  const [, title = text, artist = ''] = TITLE_BY_ARTIST_PATTERN.exec(text) ?? [];
  return { title, artist };
}

function parseEntry(line: string, order: LineOrder): PlaylistEntry {
  const [, minutes, seconds] = DURATION_PATTERN.exec(line) ?? [];
  const { title, artist } = splitNames(line.replace(DURATION_PATTERN, '').trim(), order);
  return {
    kind: title ? 'track' : 'artist',
    title: removeQuotationMarks(title) || null,
    artist: removeQuotationMarks(artist),
    durationSec: minutes ? Number(minutes) * 60 + Number(seconds) : null,
  };
}

function isHeading(line: string): boolean {
  return line.endsWith(':') || HEADING_WITHOUT_COLON_PATTERN.test(line);
}

function findHeadingList(heading: string): MusicList | undefined {
  const text = normaliseText(heading);
  if (AVOID_HEADING_PATTERN.test(text)) return 'avoid';
  return WANTED_HEADING_PATTERN.test(text) ? 'wanted' : undefined;
}

/** A line such as `Do not play: Macarena` names its own list. */
function parseLine(line: string, order: LineOrder, list: MusicList | undefined): PlaylistEntry {
  const [, heading = '', text = ''] = /^([^:]+):\s+(.+)$/.exec(line) ?? [];
  const ownList = DASH_PATTERN.test(heading) ? undefined : findHeadingList(heading);
  return { ...parseEntry(ownList ? text : line, order), list: ownList ?? list };
}

function findLineError(line: string): string | undefined {
  if (/https?:\/\//.test(line)) {
    return "Cuebook can't open links. Export the playlist to a file, or paste its titles.";
  }
  return line.length > MAX_NAME_LENGTH ? 'This line is too long to be a track.' : undefined;
}

/** Reads one entry per line. A heading may name the list of the entries below it. */
export function parsePastedPlaylist(text: string, order: LineOrder): Playlist {
  const playlist: Playlist = { entries: [], validationErrors: [] };
  let list: MusicList | undefined;

  for (const [index, pastedLine] of text.split(/\r\n?|\n/).entries()) {
    const line = pastedLine.trim().replace(LIST_MARKER_PATTERN, '').trim();
    if (/^[-–—=_*`]*$/.test(line)) continue;
    const cause = findLineError(line);
    if (cause) playlist.validationErrors.push({ row: index + 1, column: null, cause });
    else if (isHeading(line)) list = findHeadingList(line);
    else playlist.entries.push(parseLine(line, order, list));
  }
  return playlist;
}
