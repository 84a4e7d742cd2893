import { act, screen } from '@testing-library/react-native';
import { createTestAppointment, createTestRequest } from '@test/calendar-factories';
import { createTestSubRental } from '@test/equipment-factories';
import { createTestEvent, createTestRecord } from '@test/factories';
import { answerDialog, pressButton, renderApp } from '@test/render-app';

function renderCards(cards, records = { event: [createTestEvent()] }, options = {}) {
  return renderApp({
    records: { ...records, dashboardLayout: [createTestRecord({ cards })] },
    ...options,
  });
}

describe('dashboard', () => {
  it('shows a request that arrives before the first event', async () => {
    await renderCards(['newRequests'], {
      request: [createTestRequest({ eventType: 'Garden party' })],
    });

    expect(screen.getByText('Garden party')).toBeOnTheScreen();
  });

  it.each([
    ['2027-06-12', 'All day · In 3 days'],
    ['2027-11-06', 'All day · 6 Nov 2027'],
  ])('describes an upcoming event on %s as "%s"', async (date, expected) => {
    await renderCards(['upcomingEvents'], { event: [createTestEvent({ date })] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('marks a deposit paid from its card', async () => {
    const event = createTestEvent({ fee: '1200.00', depositAmount: '300.00' });
    const { server } = await renderCards(['unconfirmedDeposits'], { event: [event] });

    await pressButton('Mark paid: Martin wedding');
    await answerDialog('Mark paid');

    expect(server.listRecords('event')).toMatchObject([{ depositPaid: true }]);
    expect(screen.getByText('No deposits to chase')).toBeOnTheScreen();
  });

  it('shows a negative margin in red', async () => {
    const event = createTestEvent();
    const pricing = { quantity: 2, supplierCost: '80.00', clientPrice: '140.00' };

    await renderCards(['subRentalMargin'], {
      event: [event],
      subRental: [createTestSubRental(event, pricing)],
    });

    const classNames = screen.getAllByText('−€20').map((text) => text.props.className);
    expect(classNames).toEqual(Array(2).fill(expect.stringContaining('text-danger')));
  });

  it('moves "today" on at midnight', async () => {
    const appointment = createTestAppointment({ title: 'Venue visit', start: '2027-06-12T10:30' });
    await renderCards(
      ['todaysAppointments'],
      { appointment: [appointment] },
      { now: '2027-06-11T23:59' },
    );
    expect(screen.getByText('Nothing today')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('Venue visit')).toBeOnTheScreen();
  });

  it('skips a card that this version does not know', async () => {
    await renderCards(['weather', 'summary']);

    expect(screen.getByText('June at a glance')).toBeOnTheScreen();
  });
});

describe('dashboard editor', () => {
  it('adds a card at the end', async () => {
    const { server } = await renderCards(['shortcuts']);

    await pressButton('Edit dashboard');
    await pressButton('Add Summary');

    expect(server.listRecords('dashboardLayout')[0].cards).toEqual(['shortcuts', 'summary']);
  });

  it('moves a card without dragging', async () => {
    const { server } = await renderCards(['shortcuts', 'summary']);

    await pressButton('Edit dashboard');
    await pressButton('Reorder Summary');
    await pressButton('Move up');

    expect(server.listRecords('dashboardLayout')[0].cards).toEqual(['summary', 'shortcuts']);
  });
});
