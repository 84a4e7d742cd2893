import { MusicCatalogueService } from '../src/music-catalogue/music-catalogue.service.js';
import { readCatalogue } from '../src/music-catalogue/read-catalogue.js';
import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();

const searchTracks = (query) => server.application.get(MusicCatalogueService).searchTracks(query);

describe('GET /music/search', () => {
  it('returns Get Lucky first for "get l"', async () => {
    const owner = await createOwner(server);

    const response = await owner.http.get('/music/search').query({ q: 'get l' }).expect(200);

    expect(response.body[0]).toEqual({
      id: 't42',
      title: 'Get Lucky',
      artist: 'Daft Punk',
      durationSec: 369,
    });
  });

  it('refuses a query of more than 200 characters', async () => {
    const owner = await createOwner(server);

    const response = await owner.http.get('/music/search').query({ q: 'a'.repeat(201) });

    expect(response.status).toBe(400);
  });
});

describe('searchTracks', () => {
  it.each([
    ['word prefixes in any order', 'pun luc daf', 'Get Lucky'],
    ['a name typed without accents', 'desenchantee', 'Désenchantée'],
    ['a name typed with extra accents', 'Wáterloo abba', 'Waterloo'],
    ['a missing apostrophe', 'dont stop me', "Don't Stop Me Now"],
    ['a typographic apostrophe', 'don’t stop me', "Don't Stop Me Now"],
    ['a word after an elision', 'aventurier', "L'Aventurier"],
    ['an abbreviation without dots', 'ymca', 'Y.M.C.A.'],
    ['an artist without punctuation', 'acdc thunder', 'Thunderstruck'],
    ['"and" for an ampersand', 'earth wind and fire sept', 'September'],
    ['a wrong letter', 'dancing qween', 'Dancing Queen'],
    ['a missing letter', 'get luky', 'Get Lucky'],
    ['an extra letter', 'wonderwalll', 'Wonderwall'],
    ['two swapped letters', 'get lukcy', 'Get Lucky'],
    ['a missing space', 'uptownfunk', 'Uptown Funk'],
  ])('matches %s', (_description, query, expectedTitle) => {
    expect(searchTracks(query)[0].title).toBe(expectedTitle);
  });

  it('ranks title prefixes before other matches', () => {
    const titles = searchTracks('sweet').map((track) => track.title);

    expect(titles.indexOf('Sweet Like Chocolate')).toBeLessThan(
      titles.indexOf('The Ballroom Blitz'),
    );
  });

  it('ranks a whole title before the titles that start with it', () => {
    expect(searchTracks('one')[0]).toMatchObject({ title: 'One', artist: 'U2' });
  });

  it('returns at most 20 tracks', () => {
    expect(searchTracks('love')).toHaveLength(20);
  });

  it.each(['', 'g', '%%', 'zzzzqq'])('returns no track for "%s"', (query) => {
    expect(searchTracks(query)).toEqual([]);
  });
});

describe('the bundled catalogue', () => {
  const tracks = readCatalogue();

  it('holds at least 1,500 tracks', () => {
    expect(tracks.length).toBeGreaterThanOrEqual(1500);
  });

  it('gives each track its own id', () => {
    expect(new Set(tracks.map((track) => track.id)).size).toBe(tracks.length);
  });

  it('finds every track by its title and artist', () => {
    const missingTracks = tracks.filter(
      (track) => !searchTracks(`${track.title} ${track.artist}`).some(({ id }) => id === track.id),
    );

    expect(missingTracks).toEqual([]);
  });
});
