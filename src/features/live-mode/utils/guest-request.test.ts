import { createTestMusicEntry } from '@test/factories';
import { findAvoidedTracks, findRequestedEntries, isRequestCovered } from './guest-request';

const createAvoidedTrack = (title, artist) =>
  createTestMusicEntry({ list: 'avoid', title, artist });

const macarena = createAvoidedTrack('Macarena', 'Los del Río');
const ymca = createAvoidedTrack('Y.M.C.A.', 'Village People');
const singleLadies = createAvoidedTrack('Single Ladies (Put a Ring on It)', 'Beyoncé');
const pitbull = createTestMusicEntry({
  list: 'avoid',
  kind: 'artist',
  title: null,
  artist: 'Pitbull',
});
const entries = [macarena, ymca, singleLadies, pitbull];

describe('findRequestedEntries', () => {
  it.each([
    ['maca', macarena],
    ['los del rio', macarena],
    ['can you play the Macarena?', macarena],
    ['ymca', ymca],
    ['single ladies please', singleLadies],
    ['pitb', pitbull],
    ['Timber by Pitbull', pitbull],
  ])('matches "%s"', (request, expectedEntry) => {
    expect(findRequestedEntries(entries, request)).toEqual([expectedEntry]);
  });

  it.each(['September', 'arena', '?!'])('matches nothing for "%s"', (request) => {
    expect(findRequestedEntries(entries, request)).toEqual([]);
  });

  it.each([
    ['acd', 'Thunderstruck', 'AC/DC'],
    ['the chacha slide please', 'Cha Cha Slide', 'DJ Casper'],
    ['wonder wall', 'Wonderwall', 'Oasis'],
  ])('ignores the spacing of "%s"', (request, title, artist) => {
    const track = createAvoidedTrack(title, artist);

    expect(findRequestedEntries([track], request)).toEqual([track]);
  });

  it("ignores a title's version suffix", () => {
    const heroes = createAvoidedTrack('Heroes - 2017 Remaster', 'David Bowie');

    expect(findRequestedEntries([heroes], 'play heroes')).toEqual([heroes]);
  });

  describe('with a Wanted track by an avoided artist', () => {
    const timber = createTestMusicEntry({ list: 'wanted', title: 'Timber', artist: 'Pitbull' });

    it('drops the artist when the request names the track', () => {
      expect(findRequestedEntries([timber, pitbull], 'Timber by Pitbull')).toEqual([timber]);
    });

    it('keeps the artist when the request names only the artist', () => {
      expect(findRequestedEntries([timber, pitbull], 'pitbull')).toEqual([timber, pitbull]);
    });
  });
});

describe('isRequestCovered', () => {
  const happy = createTestMusicEntry({ title: 'Happy', artist: 'Pharrell Williams' });

  it("is true for an entry's title and artist", () => {
    expect(isRequestCovered([happy], 'happy by pharrell')).toBe(true);
  });

  it("is false for a longer title that contains an entry's title", () => {
    expect(isRequestCovered([happy], 'happy birthday')).toBe(false);
  });
});

describe('findAvoidedTracks', () => {
  const timber = { id: 't1', title: 'Timber', artist: 'Pitbull feat. Kesha', durationSec: 204 };

  it('keeps a track by an avoided artist', () => {
    expect(findAvoidedTracks(entries, [timber])).toMatchObject([{ title: 'Timber' }]);
  });

  it('allows a Wanted track by an avoided artist', () => {
    const exception = createTestMusicEntry({
      list: 'wanted',
      title: 'Timber',
      artist: timber.artist,
    });

    expect(findAvoidedTracks([pitbull, exception], [timber])).toEqual([]);
  });
});
