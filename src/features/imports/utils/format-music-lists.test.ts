import { createTestMusicEntry } from '@test/factories';
import { formatMusicCsv, formatMusicText } from './format-music-lists';
import { parsePastedPlaylist } from './parse-pasted-playlist';

const TRACK = { list: 'wanted', kind: 'track', title: 'Get Lucky', artist: 'Daft Punk' } as const;
const ARTIST = { list: 'avoid', kind: 'artist', title: null, artist: 'Stromae' } as const;

describe('formatMusicText', () => {
  const entries = [createTestMusicEntry(ARTIST), createTestMusicEntry(TRACK)];

  it('numbers each list under its heading', () => {
    expect(formatMusicText('Martin wedding', entries)).toBe(
      'Music for Martin wedding:\n\nWanted:\n1. Daft Punk - Get Lucky\n\nAvoid:\n1. Anything by Stromae',
    );
  });

  it('can be pasted back into another event', () => {
    const playlist = parsePastedPlaylist(formatMusicText('Martin wedding', entries), 'artistFirst');

    expect(playlist.entries).toMatchObject([TRACK, ARTIST]);
  });
});

describe('formatMusicCsv', () => {
  it('writes a header and one quoted row per entry', () => {
    const entry = createTestMusicEntry({ ...TRACK, title: 'Get Lucky, 12" Mix', durationSec: 369 });

    expect(formatMusicCsv([entry])).toBe(
      '\uFEFF"List","Title","Artist","Length"\r\n"Wanted","Get Lucky, 12"" Mix","Daft Punk","6:09"\r\n',
    );
  });

  it('keeps a title that starts with = as text', () => {
    expect(formatMusicCsv([createTestMusicEntry({ title: '=1+1' })])).toContain(`"'=1+1"`);
  });
});
