import { act, screen } from '@testing-library/react-native';
import { createTestEvent, createTestMusicEntry, createTestRunStep } from '@test/factories';
import { fillField, pressButton, pressControl, renderApp, setOnline } from '@test/render-app';

const REQUEST_LABEL = 'A guest asks for…';
const wedding = createTestEvent({ date: '2027-06-12', startTime: '18:00', endTime: '03:00' });
const eventId = wedding.id;
const records = {
  event: [wedding],
  runStep: [
    createTestRunStep({ eventId, position: 0, time: '23:50', label: 'Bouquet' }),
    createTestRunStep({ eventId, position: 1, time: '00:15', label: 'Cake' }),
  ],
  musicEntry: [
    createTestMusicEntry({ eventId, list: 'wanted', title: 'Get Lucky' }),
    createTestMusicEntry({
      eventId,
      list: 'avoid',
      kind: 'artist',
      title: null,
      artist: 'Pitbull',
    }),
  ],
};

const renderLiveMode = (now = '2027-06-12T23:55') =>
  renderApp({ path: `/events/${eventId}/live`, records, now });

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

describe('live mode', () => {
  it('opens from Overview after midnight', async () => {
    await renderApp({ path: `/events/${eventId}`, records, now: '2027-06-13T00:05' });

    await pressButton(/Start live mode/);

    expect(screen.getByText('Now · since 23:50')).toBeOnTheScreen();
  });

  it('counts down to the next step across midnight', async () => {
    await renderLiveMode('2027-06-12T23:59');
    expect(screen.getByText('16 min')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.getByText('15 min')).toBeOnTheScreen();
  });

  it('keeps the screen awake until it closes', async () => {
    const { services } = await renderLiveMode();
    expect(services.screenWakeLock.isAcquired).toBe(true);

    await pressButton('Leave live mode');

    expect(services.screenWakeLock.isAcquired).toBe(false);
  });

  it('marks a Wanted track as played', async () => {
    await renderLiveMode();

    await pressControl('checkbox', /Get Lucky/);

    expect(screen.getByText('Still to play · 0')).toBeOnTheScreen();
  });

  it('flags an avoided artist in a request while offline', async () => {
    await setOnline(await renderLiveMode(), false);

    await fillField(REQUEST_LABEL, 'timber pitbull');

    expect(screen.getByText('Anything by Pitbull')).toBeOnTheScreen();
  });

  it('names the avoided artists when the artist of a request is unknown', async () => {
    await setOnline(await renderLiveMode(), false);

    await fillField(REQUEST_LABEL, 'timber');

    expect(screen.getByText("Unless it's by Pitbull.")).toBeOnTheScreen();
  });

  it("looks up a requested title's artist while online", async () => {
    await renderLiveMode();

    await fillField(REQUEST_LABEL, 'timber');
    await advanceTime(400);

    expect(screen.getByText('Do not play')).toBeOnTheScreen();
  });

  it('shifts the current step too if it has not started', async () => {
    const { server } = await renderLiveMode();

    await pressButton('Running late');
    await pressControl('switch', "Bouquet hasn't started yet");
    await pressButton('Move 2 steps by 10 min');

    expect(
      server
        .listRecords('runStep')
        .map((step) => step.time)
        .sort(),
    ).toEqual(['00:00', '00:25']);
  });
});
