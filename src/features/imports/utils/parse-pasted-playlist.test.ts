import { parsePastedPlaylist } from './parse-pasted-playlist';

describe('parsePastedPlaylist', () => {
  it.each([
    ['1. Daft Punk - Get Lucky', 'Daft Punk', 'Get Lucky'],
    ['12) Daft Punk – Get Lucky', 'Daft Punk', 'Get Lucky'],
    ['03 - Daft Punk - Get Lucky', 'Daft Punk', 'Get Lucky'],
    ['• Daft Punk\tGet Lucky', 'Daft Punk', 'Get Lucky'],
    ['Get Lucky by Daft Punk', 'Daft Punk', 'Get Lucky'],
    ['- “Get Lucky” by Daft Punk', 'Daft Punk', 'Get Lucky'],
    ['311 - Amber', '311', 'Amber'],
    ['50 Cent - In da Club', '50 Cent', 'In da Club'],
    ['a-ha - Take On Me - 2015 Remaster', 'a-ha', 'Take On Me - 2015 Remaster'],
    ['Stand by Me by Ben E. King', 'Ben E. King', 'Stand by Me'],
    ['Stand by Me', '', 'Stand by Me'],
    ['Macarena', '', 'Macarena'],
  ])('reads %j as the artist %j and the title %j', (line, artist, title) => {
    expect(parsePastedPlaylist(line, 'artistFirst').entries).toMatchObject([{ artist, title }]);
  });

  it('reads the title before the dash under titleFirst', () => {
    const { entries } = parsePastedPlaylist('Get Lucky - Daft Punk', 'titleFirst');

    expect(entries).toMatchObject([{ title: 'Get Lucky', artist: 'Daft Punk' }]);
  });

  it('reads a length in brackets', () => {
    const { entries } = parsePastedPlaylist('Daft Punk - Get Lucky (6:09)', 'artistFirst');

    expect(entries).toMatchObject([{ title: 'Get Lucky', durationSec: 369 }]);
  });

  it('reads "Anything by" as an artist', () => {
    const { entries } = parsePastedPlaylist('Anything by Stromae', 'artistFirst');

    expect(entries).toMatchObject([{ kind: 'artist', title: null, artist: 'Stromae' }]);
  });

  it('puts the lines under a "Do not play:" heading in Avoid', () => {
    const text = 'Dinner:\r\nSeptember\r\n\r\nDo not play:\r\nMacarena';

    expect(parsePastedPlaylist(text, 'artistFirst').entries).toMatchObject([
      { title: 'September', list: undefined },
      { title: 'Macarena', list: 'avoid' },
    ]);
  });

  it.each(['Please do not play:', 'Songs to avoid:', 'Ne pas jouer :', 'DO NOT PLAY'])(
    'reads %j as the heading of Avoid',
    (heading) => {
      const { entries } = parsePastedPlaylist(`${heading}\nMacarena`, 'artistFirst');

      expect(entries).toMatchObject([{ title: 'Macarena', list: 'avoid' }]);
    },
  );

  it('reports a link with its line number', () => {
    const { validationErrors } = parsePastedPlaylist('\nhttps://example.com/list', 'artistFirst');

    expect(validationErrors).toMatchObject([{ row: 2, cause: expect.stringContaining('links') }]);
  });

  it('reads a heading that is on the same line as its track', () => {
    const { entries } = parsePastedPlaylist('Do not play: Macarena', 'artistFirst');

    expect(entries).toMatchObject([{ title: 'Macarena', list: 'avoid' }]);
  });
});
