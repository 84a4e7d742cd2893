import {
  findAvoidedArtist,
  findMatchingEntry,
  getEntryName,
  type MusicIdentity,
} from '@/domain/music-entries';
import type { CatalogueTrack, MusicEntryRecord } from '@/services/api/generated';
import { memoiseByObject } from '@/utils/collections';
import { normaliseText } from '@/utils/search';
import { joinAdjacentWords, joinDetails } from '@/utils/text';

const IGNORED_WORDS = ['', 'the', 'and', 'by'];

/** What a guest leaves out of "Single Ladies (Put a Ring on It)" and "Heroes - 2017 Remaster". */
const TITLE_SUFFIX = /(.)(\(.*\)| - .*)/;

function splitWords(text: string): string[] {
  return normaliseText(text)
    .replace(/['.]/g, '')
    .split(/[\s,;:!?&/()"“”–—-]+/)
    .filter((word) => !IGNORED_WORDS.includes(word));
}

const getSearchKeys = memoiseByObject((entry: MusicEntryRecord) => {
  const titleWords = splitWords(entry.title ?? '');
  const artistWords = splitWords(entry.artist);
  const words = [...titleWords, ...artistWords, titleWords.join(''), artistWords.join('')];
  return {
    name: splitWords(getEntryName(entry).replace(TITLE_SUFFIX, '$1')).join(''),
    // The space before each word lets `includes` match the start of one.
    searchText: ` ${words.join(' ')}`,
  };
});

/** True if each of `requestWords` starts a word of the entry's title or artist. */
function matchesAllWords(entry: MusicEntryRecord, requestWords: string[]): boolean {
  const { searchText } = getSearchKeys(entry);
  return requestWords.every((word) => searchText.includes(` ${word}`));
}

/**
 * Finds the entries that the request starts to name (`maca`) or contains (`play macarena`),
 * ignoring case, accents, punctuation and spacing.
 */
export function findRequestedEntries(
  entries: MusicEntryRecord[],
  request: string,
): MusicEntryRecord[] {
  const requestWords = splitWords(request);
  if (requestWords.length === 0) return [];
  const requestNames = new Set(joinAdjacentWords(requestWords));
  const isNamed = (entry: MusicEntryRecord) => requestNames.has(getSearchKeys(entry).name);
  const matches = entries.filter((entry) => isNamed(entry) || matchesAllWords(entry, requestWords));

  // A Wanted track that the request names overrides the Avoid entry for its artist.
  const overriddenArtists = matches
    .filter((entry) => entry.list === 'wanted' && entry.kind === 'track')
    .filter((track) => isNamed(track) && matchesAllWords(track, requestWords))
    .map((track) => findAvoidedArtist(matches, track));
  return matches.filter((entry) => !overriddenArtists.includes(entry));
}

/** False if the request has words that none of `entries` covers, so it may be another track. */
export function isRequestCovered(entries: MusicEntryRecord[], request: string): boolean {
  const requestWords = splitWords(request);
  return entries.some((entry) => matchesAllWords(entry, requestWords));
}

/** Keeps the catalogue tracks that are on the Avoid list or by an artist who is. */
export function findAvoidedTracks(
  entries: MusicEntryRecord[],
  tracks: CatalogueTrack[],
): MusicIdentity[] {
  return tracks
    .map(({ title, artist }): MusicIdentity => ({ kind: 'track', title, artist }))
    .filter((track) => {
      // A track that is listed itself overrides the entry for its artist.
      const entry = findMatchingEntry(entries, track) ?? findAvoidedArtist(entries, track);
      return entry?.list === 'avoid';
    });
}

/** Formats `Macarena · Los del Río` or `Anything by Pitbull`. */
export function formatEntry({ kind, title, artist }: MusicIdentity): string {
  return kind === 'artist' ? `Anything by ${artist}` : joinDetails([title, artist]);
}
