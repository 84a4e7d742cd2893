import { encodeUtf16, previewValues } from './support/import-files.js';
import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

describe('playlist import', () => {
  const SEPTEMBER = { kind: 'track', title: 'September', artist: 'Earth, Wind & Fire' };

  it.each(['Track Duration (ms)', 'Duration (ms)'])('reads Exportify with %s', async (header) => {
    const file = [
      `"Track URI","Track Name","Artist URI(s)","Artist Name(s)","Album Name","Album Artist Name(s)","${header}"`,
      '"spotify:track:1","September","spotify:artist:1","Earth\\, Wind & Fire","Best Of","Various","215093"',
    ].join('\n');

    expect(await previewValues(owner, 'musicEntry', file)).toEqual([
      { ...SEPTEMBER, durationSec: 215 },
    ]);
  });

  it("separates Exportify's artists with a comma and a space", async () => {
    const file = 'Track Name,Artist Name(s)\nGet Lucky,"Daft Punk,Pharrell Williams"';

    expect(await previewValues(owner, 'musicEntry', file)).toMatchObject([
      { artist: 'Daft Punk, Pharrell Williams' },
    ]);
  });

  it('reads TuneMyMusic', async () => {
    const file = [
      '\uFEFFTrack name,Artist name,Album,Playlist name,Type,ISRC',
      '"September","Earth, Wind & Fire","Best Of","Wedding","Playlist","X1"',
    ].join('\n');

    expect(await previewValues(owner, 'musicEntry', file)).toEqual([
      { ...SEPTEMBER, durationSec: null },
    ]);
  });

  it('reads Apple Music', async () => {
    const file = encodeUtf16(
      'Name\tArtist\tComposer\tAlbum\tSize\tTime\tTrack Number\r' +
        'September\tEarth, Wind & Fire\t\tBest Of\t7340032\t215\t3\r',
    );

    expect(await previewValues(owner, 'musicEntry', file)).toEqual([
      { ...SEPTEMBER, durationSec: 215 },
    ]);
  });

  it('reads rekordbox', async () => {
    const file = encodeUtf16(
      '#\tArtwork\tTrack Title\tArtist\tAlbum\tBPM\tTime\tKey\r\n' +
        '1\t\tSeptember\tEarth, Wind & Fire\tBest Of\t126.00\t03:35\tA\r\n',
    );

    expect(await previewValues(owner, 'musicEntry', file)).toEqual([
      { ...SEPTEMBER, durationSec: 215 },
    ]);
  });

  it('keeps the quotation marks inside an unquoted name', async () => {
    const file = encodeUtf16('Name\tArtist\rEat It (12" Mix)\t"Weird Al" Yankovic');

    expect(await previewValues(owner, 'musicEntry', file)).toMatchObject([
      { title: 'Eat It (12" Mix)', artist: '"Weird Al" Yankovic' },
    ]);
  });

  it('reads a row without a title as an artist, in the list that the file names', async () => {
    expect(await previewValues(owner, 'musicEntry', 'List,Title,Artist\nAvoid,,Stromae')).toEqual([
      { list: 'avoid', kind: 'artist', title: null, artist: 'Stromae', durationSec: null },
    ]);
  });

  it('removes the apostrophe that keeps a name from being a formula', async () => {
    expect(
      await previewValues(owner, 'musicEntry', "Title,Artist\n'Round Midnight,'+44"),
    ).toMatchObject([{ title: "'Round Midnight", artist: '+44' }]);
  });

  it('lists a repeated track once', async () => {
    const file = 'Title,Artist\nAlors on danse,Stromae\nALORS ON DANSE,stromae';

    expect(await previewValues(owner, 'musicEntry', file)).toHaveLength(1);
  });
});
