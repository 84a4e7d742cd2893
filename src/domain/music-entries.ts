import type { MusicEntryRecord } from '@/services/api/generated';
import type { Tone } from '@/theme/colors';
import { groupByKey, memoiseByObject, sortByKey } from '@/utils/collections';
import { normaliseText } from '@/utils/search';
import { joinAdjacentWords } from '@/utils/text';

export const MAX_MUSIC_ENTRIES_PER_EVENT = 2_000;

export type MusicList = MusicEntryRecord['list'];

/** The fields that decide whether two entries are the same. */
export type MusicIdentity = Pick<MusicEntryRecord, 'kind' | 'title' | 'artist'>;

export const MUSIC_LISTS: MusicList[] = ['wanted', 'avoid'];

export const MUSIC_LIST_STYLES: Record<MusicList, { label: string; tone: Tone }> = {
  wanted: { label: 'Wanted', tone: 'success' },
  avoid: { label: 'Avoid', tone: 'danger' },
};

const CREDIT_SEPARATOR = /[,;&+/]| (?:and|et|with|x|vs\.?|ft\.?|feat\.?|featuring) /;
const NAME_PUNCTUATION = /[ .'"!*-]/g;

function createMatchKey(text: string): string {
  return normaliseText(text).replaceAll(' ', '');
}

function splitCredits(artist: string): string[] {
  return normaliseText(artist)
    .split(CREDIT_SEPARATOR)
    .map((name) => name.replace(/^ ?the /, '').replace(NAME_PUNCTUATION, ''))
    .filter((name) => name !== '');
}

/** Returns a key that is equal for `Jay-Z` and `jay z`, or `The Beatles` and `beatles`. */
export function createArtistKey(artist: string): string {
  return splitCredits(artist).join('');
}

const getNameKey = memoiseByObject(
  (entry: MusicIdentity) => `${entry.kind} ${createMatchKey(getEntryName(entry))}`,
);

const groupByNameKey = memoiseByObject((entries: MusicIdentity[]) =>
  groupByKey(entries, getNameKey),
);

const getArtistMatchKey = memoiseByObject((entry: MusicIdentity) => createMatchKey(entry.artist));

const getArtistKey = memoiseByObject((entry: MusicIdentity) => createArtistKey(entry.artist));

/** Each run of adjacent names: `Queen & Bowie` gives `queen`, `queenbowie` and `bowie`. */
const listCreditKeys = memoiseByObject(({ artist }: Pick<MusicIdentity, 'artist'>) =>
  joinAdjacentWords(splitCredits(artist)),
);

/** A track's title, or an artist's name. */
export function getEntryName({ title, artist }: MusicIdentity): string {
  return title ?? artist;
}

/** The line under the name: a track's artist, or what an artist entry means. */
export function getEntryDescription({ kind, artist }: MusicIdentity): string {
  return kind === 'artist' ? 'Anything by this artist' : artist;
}

/** Tracks by title, then artists by name. */
export function sortMusicEntries(entries: MusicEntryRecord[]): MusicEntryRecord[] {
  const sortedEntries = sortByKey(entries, (entry) => `${getNameKey(entry)} ${entry.id}`);
  return [
    ...sortedEntries.filter((entry) => entry.kind === 'track'),
    ...sortedEntries.filter((entry) => entry.kind === 'artist'),
  ];
}

/**
 * Finds the entry, on either list, that is the same as `candidate`, ignoring case, accents and
 * spacing. If either has no artist, the title alone decides.
 */
export function findMatchingEntry<Entry extends MusicIdentity>(
  entries: Entry[],
  candidate: MusicIdentity,
): Entry | undefined {
  // The groups hold elements of `entries`.
  const namesakes = (groupByNameKey(entries).get(getNameKey(candidate)) ?? []) as Entry[];
  const artistKey = getArtistMatchKey(candidate);
  return (
    namesakes.find((entry) => getArtistMatchKey(entry) === artistKey) ??
    namesakes.find((entry) => artistKey === '' || entry.artist === '')
  );
}

/** Finds the avoided artist who is credited on `track`, alone or as a guest. */
export function findAvoidedArtist(
  entries: MusicEntryRecord[],
  track: Pick<MusicIdentity, 'artist'>,
): MusicEntryRecord | undefined {
  return entries.find(
    (entry) =>
      entry.kind === 'artist' &&
      entry.list === 'avoid' &&
      listCreditKeys(track).includes(getArtistKey(entry)),
  );
}

/** Formats 369 as `6:09`. */
export function formatDuration(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}
