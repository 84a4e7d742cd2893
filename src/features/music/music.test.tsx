import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestEvent, createTestMusicEntry } from '@test/factories';
import {
  answerDialog,
  fillField,
  flushPendingWork,
  pressButton,
  pressControl,
  renderApp,
} from '@test/render-app';

const SEARCH_LABEL = 'Search a track or an artist';
const SEARCH_ROUTE = 'GET /music/search';
const event = createTestEvent();

function renderMusic(...entries) {
  const musicEntry = entries.map((entry) => createTestMusicEntry({ eventId: event.id, ...entry }));
  return renderApp({ path: `/events/${event.id}/music`, records: { event: [event], musicEntry } });
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function typeQuery(query, delayMs = 400) {
  fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), query);
  await advanceTime(delayMs);
}

const countSearches = (server) => server.requestLog.filter((line) => line === SEARCH_ROUTE).length;

describe('music search', () => {
  it('does not search for one character', async () => {
    const { server } = await renderMusic();

    await typeQuery('g');

    expect(countSearches(server)).toBe(0);
  });

  it('searches once, 300 ms after the last keystroke', async () => {
    const { server } = await renderMusic();

    await typeQuery('ge', 299);
    await typeQuery('get', 299);
    expect(countSearches(server)).toBe(0);
    await advanceTime(2);

    expect(countSearches(server)).toBe(1);
  });

  it('keeps the newer results when an older reply arrives late', async () => {
    const { server } = await renderMusic();
    const searchTracks = server.routes[SEARCH_ROUTE];
    server.routes[SEARCH_ROUTE] = (request) =>
      new Promise((resolve) => setTimeout(() => resolve(searchTracks(request)), 2000));
    await typeQuery('abba');
    server.routes[SEARCH_ROUTE] = searchTracks;

    await typeQuery('daft', 3000);

    expect(screen.getByText('Get Lucky')).toBeOnTheScreen();
    expect(screen.queryByText('Dancing Queen')).not.toBeOnTheScreen();
  });

  it('offers manual entry when the server does not answer', async () => {
    const { server } = await renderMusic();
    server.isReachable = false;

    await typeQuery('get l');

    expect(screen.getByText('Search unavailable — add manually')).toBeOnTheScreen();
  });

  it('adds a result to Avoid when that list is selected', async () => {
    const { server } = await renderMusic();

    await typeQuery('get l');
    await pressControl('tab', 'Add to Avoid');
    await pressButton(/Get Lucky/);

    expect(server.listRecords('musicEntry')).toMatchObject([
      { list: 'avoid', title: 'Get Lucky', catalogueId: 't42', durationSec: 369 },
    ]);
  });

  it("offers the artist when the query is an artist's name", async () => {
    const { server } = await renderMusic();

    await typeQuery('abba');
    await pressButton(/Anything by this artist/);

    expect(server.listRecords('musicEntry')).toMatchObject([{ kind: 'artist', artist: 'ABBA' }]);
  });

  it('adds a result once on a double tap', async () => {
    const { server } = await renderMusic();
    await typeQuery('get l');

    fireEvent.press(screen.getByText('Get Lucky'));
    fireEvent.press(screen.getByText('Get Lucky'));
    await flushPendingWork();

    expect(server.listRecords('musicEntry')).toHaveLength(1);
  });
});

describe('music lists', () => {
  it('offers to move a title that was typed without an artist on the other list', async () => {
    const { server } = await renderMusic({ list: 'avoid', title: 'get lucky', artist: '' });

    await typeQuery('get l');
    await pressButton(/Get Lucky/);
    await answerDialog('Move to Wanted');

    expect(server.listRecords('musicEntry')).toMatchObject([{ list: 'wanted' }]);
  });

  it('warns before adding a track by an avoided artist', async () => {
    await renderMusic({ list: 'avoid', kind: 'artist', title: null, artist: 'Pitbull' });

    await typeQuery('timber');
    await pressButton(/Timber/);

    expect(screen.getByText('Pitbull is on Avoid')).toBeOnTheScreen();
  });

  it('adds an artist by hand', async () => {
    const { server } = await renderMusic();

    await pressButton('Add manually to Avoid');
    await pressControl('radio', 'An artist');
    await fillField('Artist', 'Pitbull');
    await pressButton('Save');

    expect(server.listRecords('musicEntry')).toMatchObject([
      { list: 'avoid', kind: 'artist', title: null, artist: 'Pitbull' },
    ]);
  });

  it('keeps the form open for a duplicate on the same list', async () => {
    await renderMusic({ list: 'wanted', title: 'Get Lucky' });

    await pressButton('Add manually to Wanted');
    await fillField('Title', 'GET LUCKY');
    await pressButton('Save');

    expect(screen.getByText('Get Lucky is already on Wanted')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('GET LUCKY')).toBeOnTheScreen();
  });

  it('saves the preference note', async () => {
    const { server } = await renderMusic();

    await pressButton('Edit preferences');
    await fillField('Styles, decades and mood', 'Disco early');
    await pressButton('Save');

    expect(server.listRecords('event')).toMatchObject([{ musicNote: 'Disco early' }]);
  });
});
