import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestClient, createTestEvent, TEST_ORG_ID } from '@test/factories';
import {
  answerDialog,
  fillField,
  flushPendingWork,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '@test/render-app';
import { createServerWithMember } from '@test/team-factories';

const client = createTestClient({ name: 'Léa Martin' });

function createEvent(values = {}) {
  return createTestEvent({ clientId: client.id, ...values });
}

function renderEvents(path, events) {
  return renderApp({ path, records: { client: [client], event: events } });
}

/** Renders a two-person organisation. `createEvents` receives the user's and the colleague's ids. */
function renderTeamEvents(path, createEvents) {
  const { server, member: colleague } = createServerWithMember();
  server.database.setRecord(TEST_ORG_ID, 'client', client.id, client);
  for (const event of createEvents(server.owner.id, colleague.id)) {
    server.database.setRecord(TEST_ORG_ID, 'event', event.id, event);
  }
  return renderApp({ path, server });
}

const NEW_EVENT_PATH = `/events/new?clientId=${client.id}&date=2027-06-12`;

describe('event list', () => {
  it("finds an event by its client's name without accents", async () => {
    await renderEvents('/events', [
      createEvent({ title: 'Wedding' }),
      createTestEvent({ title: 'Gala' }),
    ]);

    await fillField('Search by title or client', 'lea');

    expect(screen.getByText('Wedding')).toBeOnTheScreen();
    expect(screen.queryByText('Gala')).not.toBeOnTheScreen();
  });

  it('filters by status', async () => {
    await renderEvents('/events', [
      createEvent({ title: 'Wedding', status: 'quoted' }),
      createEvent({ title: 'Gala' }),
    ]);

    await pressControl('tab', 'Quoted 1');

    expect(screen.getByText('Wedding')).toBeOnTheScreen();
    expect(screen.queryByText('Gala')).not.toBeOnTheScreen();
  });

  it("filters to the user's own events", async () => {
    await renderTeamEvents('/events', (userId, colleagueId) => [
      createEvent({ title: 'Wedding', assignedUserIds: [userId] }),
      createEvent({ title: 'Gala', assignedUserIds: [colleagueId] }),
    ]);

    await pressControl('checkbox', 'Mine');

    expect(screen.getByText('Wedding')).toBeOnTheScreen();
    expect(screen.queryByText('Gala')).not.toBeOnTheScreen();
  });

  it('has no "Mine" filter in a one-person organisation', async () => {
    await renderEvents('/events', [createEvent()]);

    expect(screen.queryByText('Mine')).not.toBeOnTheScreen();
  });
});

describe('event editor', () => {
  it('requires a title, a client and a date', async () => {
    await renderEvents('/events/new', []);

    await pressButton('Save event');

    for (const message of [
      'Give the event a title.',
      'Choose or add a client.',
      'Choose a date.',
    ]) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
  });

  it('saves the picked times and the typed amounts', async () => {
    const { server } = await renderEvents(NEW_EVENT_PATH, []);

    await fillField('Title', 'Wedding');
    await pickValue('Starts', '18:00');
    await pickValue('Ends', '03:00');
    await fillField('Fee', '1 200,50');
    await pressButton('Save event');

    expect(server.listRecords('event')).toMatchObject([
      { startTime: '18:00', endTime: '03:00', fee: '1200.50' },
    ]);
  });

  it('saves once on a double tap', async () => {
    const { server } = await renderEvents(NEW_EVENT_PATH, []);
    await fillField('Title', 'Wedding');
    const revisionBefore = server.database.latestRevision;

    const saveButton = screen.getByRole('button', { name: 'Save event' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushPendingWork();

    expect(server.database.latestRevision).toBe(revisionBefore + 1);
    expect(screen.queryByText(/not saved/)).not.toBeOnTheScreen();
  });

  it('counts a part payment towards a deposit that is marked paid', async () => {
    const event = createEvent({
      fee: '1200.00',
      depositAmount: '300.00',
      balanceReceivedAmount: '100.00',
    });
    const { server } = await renderEvents(`/events/${event.id}/edit`, [event]);

    await pressControl('switch', 'Deposit paid');
    await pressButton('Save event');

    expect(server.listRecords('event')).toMatchObject([
      { depositPaid: true, balanceReceivedAmount: '0.00' },
    ]);
  });

  it('says when the date is already booked', async () => {
    await renderEvents(NEW_EVENT_PATH, [createEvent({ title: 'Gala', date: '2027-06-12' })]);

    expect(screen.getByText('This date is already booked')).toBeOnTheScreen();
    expect(screen.getByText('Gala · All day · Confirmed')).toBeOnTheScreen();
  });

  it('says how many of the team are free on a booked date', async () => {
    await renderTeamEvents(NEW_EVENT_PATH, (userId) => [
      createEvent({ date: '2027-06-12', assignedUserIds: [userId] }),
    ]);

    expect(screen.getByText(/1 of 2 free/)).toBeOnTheScreen();
  });

  it('warns about a person on two overlapping events', async () => {
    await renderTeamEvents(NEW_EVENT_PATH, (_userId, colleagueId) => [
      createEvent({ date: '2027-06-12', assignedUserIds: [colleagueId] }),
    ]);

    await pressControl('checkbox', 'Sam Okafor');

    expect(screen.getByText('Sam Okafor is double-booked')).toBeOnTheScreen();
  });

  it('keeps a deposit that a colleague marked paid while the editor was open', async () => {
    const event = createEvent({ fee: '1200.00', depositAmount: '300.00' });
    const { server, services } = await renderEvents(`/events/${event.id}/edit`, [event]);
    server.database.setRecord(TEST_ORG_ID, 'event', event.id, { ...event, depositPaid: true });
    act(() => services.appLifecycle.isInForeground.setValue(true));

    await fillField('Title', 'Roux wedding');
    await pressButton('Save event');

    expect(server.listRecords('event')).toMatchObject([
      { title: 'Roux wedding', depositPaid: true },
    ]);
  });
});

describe('event overview', () => {
  it('moves the status forward after confirmation', async () => {
    const event = createEvent({ status: 'inquiry' });
    const { server } = await renderEvents(`/events/${event.id}`, [event]);

    await pressButton('Move to Confirmed');
    await answerDialog('Mark confirmed');

    expect(server.listRecords('event')).toMatchObject([{ status: 'confirmed' }]);
  });

  it('suggests completing a confirmed event that has ended', async () => {
    const event = createEvent({ status: 'confirmed', date: '2027-06-08' });
    await renderEvents(`/events/${event.id}`, [event]);

    expect(screen.getByRole('button', { name: 'Mark completed' })).toBeOnTheScreen();
  });

  it('reopens a cancelled event as an inquiry', async () => {
    const event = createEvent({ status: 'cancelled' });
    const { server } = await renderEvents(`/events/${event.id}`, [event]);

    await pressButton('Reopen as an inquiry');
    await answerDialog('Reopen');

    expect(server.listRecords('event')).toMatchObject([{ status: 'inquiry' }]);
  });
});

describe('deleting an event', () => {
  const event = createEvent();
  const renderOverview = () => renderEvents(`/events/${event.id}`, [event]);

  async function deleteEvent() {
    await pressButton('Event actions');
    await pressButton('Delete event');
    await answerDialog('Delete');
  }

  it('deletes it after confirmation', async () => {
    const { server } = await renderOverview();

    await deleteEvent();

    expect(server.listRecords('event')).toEqual([]);
  });

  it('leaves the screen before the deletion is stored', async () => {
    const { services, getPathname } = await renderOverview();
    jest.spyOn(services.keyValueStore, 'write').mockReturnValue(new Promise(() => {}));

    await deleteEvent();

    expect(getPathname()).toBe('/');
  });

  it('says so when the phone cannot store the deletion', async () => {
    const { services } = await renderOverview();
    services.keyValueStore.isFull = true;

    await deleteEvent();

    expect(screen.getByText(/couldn't save on this phone/)).toBeOnTheScreen();
  });
});
