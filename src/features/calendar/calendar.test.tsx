import { act, screen } from '@testing-library/react-native';
import { createTestAppointment } from '@test/calendar-factories';
import { createTestClient, createTestEvent, TEST_ORG_ID } from '@test/factories';
import {
  answerDialog,
  fillField,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '@test/render-app';
import { createTestServer } from '@test/test-server';

function renderCalendar(records = {}, now = '2027-06-09T12:00') {
  return renderApp({ path: '/calendar', records, now });
}

describe('calendar', () => {
  it('offers a new event on an empty day', async () => {
    await renderCalendar();

    await pressButton('Saturday 12 June: nothing planned');
    await pressButton('New event');

    expect(screen.getByRole('button', { name: 'Date: Saturday 12 June 2027' })).toBeOnTheScreen();
  });

  it('shows a cancelled event only with "Show cancelled"', async () => {
    const event = createTestEvent({ title: 'Gala', date: '2027-06-09', status: 'cancelled' });
    await renderCalendar({ event: [event] });
    expect(screen.queryByText('Gala')).not.toBeOnTheScreen();

    await pressButton('Filters');
    await pressControl('switch', 'Show cancelled');

    expect(screen.getByText('Gala')).toBeOnTheScreen();
  });

  it('hides the events of colleagues with "Mine"', async () => {
    const server = createTestServer();
    const colleague = server.database.createAccount({
      email: 'sam@example.com',
      password: '',
      displayName: 'Sam',
    });
    server.database.addMember(colleague, TEST_ORG_ID, 'member');
    for (const [title, userId] of [
      ['Wedding', server.owner.id],
      ['Gala', colleague.id],
    ]) {
      const event = createTestEvent({ title, date: '2027-06-09', assignedUserIds: [userId] });
      server.database.setRecord(TEST_ORG_ID, 'event', event.id, event);
    }
    await renderApp({ path: '/calendar', server });

    await pressButton('Filters');
    await pressControl('switch', 'Mine');

    expect(screen.getByText('Wedding')).toBeOnTheScreen();
    expect(screen.queryByText('Gala')).not.toBeOnTheScreen();
  });

  it('has no "Mine" filter in a one-person organisation', async () => {
    await renderCalendar();

    await pressButton('Filters');

    expect(screen.queryByText('Mine')).not.toBeOnTheScreen();
  });

  it('returns from another month with Today', async () => {
    await renderCalendar();
    await pressButton('Next month');
    expect(screen.getByText('July 2027')).toBeOnTheScreen();

    await pressButton('Today');

    expect(screen.getByText('Wednesday 9 June')).toBeOnTheScreen();
  });

  it('goes to a distant date from the title', async () => {
    await renderCalendar({ event: [createTestEvent({ title: 'Gala', date: '2028-08-12' })] });

    await pickValue('June 2027', '2028-08-12');

    expect(screen.getByText('August 2028')).toBeOnTheScreen();
    expect(screen.getByText('Gala')).toBeOnTheScreen();
  });

  it('moves to the new day at midnight', async () => {
    await renderCalendar({}, '2027-06-30T23:59:50');

    await act(() => jest.advanceTimersByTimeAsync(11_000));

    expect(screen.getByText('Thursday 1 July')).toBeOnTheScreen();
  });

  it("shows the end of the previous week's overnight event in the week view", async () => {
    const times = { startTime: '22:00', endTime: '04:00' };
    await renderCalendar({
      event: [createTestEvent({ title: 'Gala', date: '2027-06-06', ...times })],
    });

    await pressControl('tab', 'Week');

    expect(screen.getByRole('button', { name: 'Event: Gala, 22:00–04:00' })).toBeOnTheScreen();
  });

  it('lists later months in the agenda, and no past dates', async () => {
    const event = [
      createTestEvent({ title: 'Past', date: '2027-06-08' }),
      createTestEvent({ title: 'Later', date: '2028-02-05' }),
    ];
    await renderCalendar({ event });

    await pressControl('tab', 'Agenda');

    expect(screen.getByText('Saturday 5 February 2028')).toBeOnTheScreen();
    expect(screen.queryByText('Past')).not.toBeOnTheScreen();
  });
});

describe('appointments', () => {
  it('saves an appointment with a typed contact on the tapped day', async () => {
    const { server } = await renderCalendar();
    await pressButton('Saturday 12 June: nothing planned');
    await pressButton('New appointment');

    await fillField('Title', 'Venue visit');
    await fillField('Contact name', 'Julien Faure');
    await pressButton('Save appointment');

    expect(server.listRecords('appointment')).toMatchObject([
      { title: 'Venue visit', contactName: 'Julien Faure', start: '2027-06-12T10:00' },
    ]);
  });

  it('keeps the duration when the start moves, past midnight too', async () => {
    const appointment = createTestAppointment({
      start: '2027-06-12T10:30',
      end: '2027-06-12T11:15',
    });
    const { server } = await renderApp({
      path: `/appointments/${appointment.id}/edit`,
      records: { appointment: [appointment] },
    });

    await pickValue('Starts', '23:30');
    await pressButton('Save appointment');

    expect(server.listRecords('appointment')).toMatchObject([
      { start: '2027-06-12T23:30', end: '2027-06-13T00:15' },
    ]);
  });

  it('replaces a typed contact with the chosen client', async () => {
    const client = createTestClient({ name: 'Léa Martin' });
    const appointment = createTestAppointment({ contactName: 'Léa' });
    const { server } = await renderApp({
      path: `/appointments/${appointment.id}/edit`,
      records: { client: [client], appointment: [appointment] },
    });

    await pressButton(/^Client: /);
    await pressButton(/Léa Martin/);
    await pressButton('Save appointment');

    expect(server.listRecords('appointment')).toMatchObject([
      { clientId: client.id, contactName: null },
    ]);
  });

  it('deletes an appointment after confirmation', async () => {
    const appointment = createTestAppointment();
    const { server } = await renderApp({
      path: `/appointments/${appointment.id}`,
      records: { appointment: [appointment] },
    });

    await pressButton('Delete appointment');
    await answerDialog('Delete');

    expect(server.listRecords('appointment')).toEqual([]);
  });
});
