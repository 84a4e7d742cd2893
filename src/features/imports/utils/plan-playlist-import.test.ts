import { createTestMusicEntry } from '@test/factories';
import { parsePastedPlaylist } from './parse-pasted-playlist';
import { planPlaylistImport } from './plan-playlist-import';

const parseEntries = (text: string) => parsePastedPlaylist(text, 'artistFirst').entries;

describe('planPlaylistImport', () => {
  it('adds a repeated line once', () => {
    const entries = parseEntries('Beyoncé - Halo\nBEYONCE - halo');

    expect(planPlaylistImport(entries, 'avoid', [])).toMatchObject({
      additions: [{ title: 'Halo', list: 'avoid' }],
      duplicateCount: 1,
    });
  });

  it('skips a track that is on the same list', () => {
    const halo = createTestMusicEntry({ list: 'wanted', title: 'Halo', artist: 'Beyoncé' });

    const plan = planPlaylistImport(parseEntries('Beyonce - Halo'), 'wanted', [halo]);

    expect(plan).toEqual({ additions: [], conflicts: [], duplicateCount: 1 });
  });

  it('reports a track that is on the other list as a conflict', () => {
    const halo = createTestMusicEntry({ list: 'avoid', title: 'Halo', artist: 'Beyoncé' });

    const plan = planPlaylistImport(parseEntries('Beyonce - Halo'), 'wanted', [halo]);

    expect(plan).toEqual({ additions: [], conflicts: [halo], duplicateCount: 0 });
  });
});
