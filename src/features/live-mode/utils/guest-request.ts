import {
  findAvoidedArtist,
  findMatchingEntry,
  getEntryName,
  type MusicIdentity,
} from '@/domain/music-entries';
import type { CatalogueTrack, MusicEntryRecord } from '@/services/api/generated';
import { memoiseByObject } from '@/utils/collections';
import { normaliseText } from '@/utils/search';
import { joinDetails } from '@/utils/text';

/** Returns ` word word `: the surrounding spaces let `includes` match at word boundaries. */
function createPhrase(text: string): string {
  const words = normaliseText(text)
    .replace(/['.]/g, '')
    .split(/[\s,;:!?&/()"“”–—-]+/)
    .filter((word) => !['', 'the', 'and'].includes(word));
  return ` ${words.join(' ')} `;
}

const getPhrases = memoiseByObject((entry: MusicEntryRecord) => ({
  // A guest leaves out the bracketed part of "Single Ladies (Put a Ring on It)".
  name: createPhrase(getEntryName(entry).replace(/(.)\(.*\)/, '$1')),
  all: createPhrase(`${entry.title ?? ''} ${entry.artist}`),
}));

/** Finds the entries that the request starts to name (`maca`) or contains (`play macarena`). */
export function findRequestedEntries(
  entries: MusicEntryRecord[],
  request: string,
): MusicEntryRecord[] {
  const requestPhrase = createPhrase(request);
  if (requestPhrase.trim() === '') return [];
  const requestWords = requestPhrase.trim().split(' ');
  return entries.filter((entry) => {
    const { name, all } = getPhrases(entry);
    return requestPhrase.includes(name) || requestWords.every((word) => all.includes(` ${word}`));
  });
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
