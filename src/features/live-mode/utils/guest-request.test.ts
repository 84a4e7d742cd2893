import { createTestMusicEntry } from '@test/factories';
import { findAvoidedTracks, findRequestedEntries } from './guest-request';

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
