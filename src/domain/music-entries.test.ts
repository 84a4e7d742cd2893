import { createTestMusicEntry } from '@test/factories';
import {
  findAvoidedArtist,
  findMatchingEntry,
  formatDuration,
  getEntryName,
  sortMusicEntries,
} from './music-entries';

const createTrack = (title, artist) => createTestMusicEntry({ kind: 'track', title, artist });

const createArtist = (artist, list = 'avoid') =>
  createTestMusicEntry({ kind: 'artist', title: null, artist, list });

describe('findMatchingEntry', () => {
  it('ignores case, accents and spacing', () => {
    const entry = createTrack('Macarena', 'Los del Río');

    expect(findMatchingEntry([entry], createTrack(' MACARENA', 'los  delrio'))).toBe(entry);
  });

  it('distinguishes the same title by another artist', () => {
    const entries = [createTrack('Hello', 'Adele')];

    expect(findMatchingEntry(entries, createTrack('Hello', 'Lionel Richie'))).toBeUndefined();
  });

  it('distinguishes an artist from a track of the same name', () => {
    expect(findMatchingEntry([createArtist('Cupid')], createTrack('Cupid', ''))).toBeUndefined();
  });

  it('matches a candidate without an artist on the title alone', () => {
    const entry = createTrack('Macarena', 'Los del Río');

    expect(findMatchingEntry([entry], createTrack('Macarena', ''))).toBe(entry);
  });

  it('matches an entry without an artist on the title alone', () => {
    const entry = createTrack('Macarena', '');

    expect(findMatchingEntry([entry], createTrack('Macarena', 'Los del Río'))).toBe(entry);
  });

  it('prefers the entry whose artist matches', () => {
    const entries = [createTrack('Hello', ''), createTrack('Hello', 'Adele')];

    expect(findMatchingEntry(entries, createTrack('Hello', 'Adele'))).toBe(entries[1]);
  });
});

describe('findAvoidedArtist', () => {
  it.each([
    ['beyonce', 'Beyoncé'],
    ['Bruno Mars', 'Mark Ronson feat. Bruno Mars'],
    ['Queen', 'Queen & David Bowie'],
    ['Beatles', 'The Beatles'],
    ['Earth Wind and Fire', 'Earth, Wind & Fire'],
    ['Jay Z', 'Beyoncé feat. Jay-Z'],
    ['Guns N Roses', "Guns N' Roses"],
    ['Wham', 'Wham!'],
  ])('finds the avoided %s on a track by %s', (avoidedName, artist) => {
    const entry = createArtist(avoidedName);

    expect(findAvoidedArtist([entry], { artist })).toBe(entry);
  });

  it('does not match part of a name', () => {
    expect(findAvoidedArtist([createArtist('Pink')], { artist: 'Pink Floyd' })).toBeUndefined();
  });

  it('ignores an artist on the Wanted list', () => {
    expect(findAvoidedArtist([createArtist('ABBA', 'wanted')], { artist: 'ABBA' })).toBeUndefined();
  });
});

describe('sortMusicEntries', () => {
  it('lists tracks by title, then artists', () => {
    const entries = [createArtist('ABBA'), createTrack('Fame', ''), createTrack('Été indien', '')];

    expect(sortMusicEntries(entries).map(getEntryName)).toEqual(['Été indien', 'Fame', 'ABBA']);
  });
});

describe('formatDuration', () => {
  it('pads the seconds', () => {
    expect(formatDuration(369)).toBe('6:09');
  });
});
