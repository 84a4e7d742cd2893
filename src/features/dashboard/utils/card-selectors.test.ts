import { selectEventsWithDepositDue } from '@/domain/payments';
import { createTestAppointment } from '@test/calendar-factories';
import {
  createItemAssignment,
  createTestItem,
  createTestSubRental,
} from '@test/equipment-factories';
import { createTestEvent, createTestState } from '@test/factories';
import {
  selectAppointmentsOnDate,
  selectClashingEvents,
  selectMarginsFromMonth,
  selectNextEvents,
  selectRevenueHistory,
} from './card-selectors';

const STATUSES = ['inquiry', 'quoted', 'confirmed', 'completed', 'cancelled'];

function createEventPerStatus(values) {
  return STATUSES.map((status) => createTestEvent({ status, ...values }));
}

describe('selectNextEvents', () => {
  it('returns the next five in date order', () => {
    const months = ['2027-12', '2027-07', '2028-01', '2027-06', '2027-05', '2027-09', '2027-08'];
    const state = createTestState({
      event: months.map((month) => createTestEvent({ date: `${month}-20`, title: month })),
    });

    const titles = selectNextEvents(state, new Date('2027-06-09T12:00')).map(({ title }) => title);

    expect(titles).toEqual(['2027-06', '2027-07', '2027-08', '2027-09', '2027-12']);
  });

  it.each([
    ['02:59', 1],
    ['03:00', 0],
  ])("at %s lists %i of last month's events that end at 03:00", (time, expectedCount) => {
    const event = createTestEvent({ date: '2027-06-30', startTime: '18:00', endTime: '03:00' });

    const events = selectNextEvents(
      createTestState({ event: [event] }),
      new Date(`2027-07-01T${time}`),
    );

    expect(events).toHaveLength(expectedCount);
  });
});

describe('selectRevenueHistory', () => {
  it("sums the fees of the month's confirmed and completed events", () => {
    const state = createTestState({
      event: createEventPerStatus({ date: '2027-06-01', fee: '100.10' }),
    });

    expect(selectRevenueHistory(state, '2027-06').at(-1)).toEqual({
      month: '2027-06',
      cents: 20_020,
      eventCount: 2,
    });
  });

  it('reaches back into the previous year', () => {
    const state = createTestState({
      event: [createTestEvent({ date: '2026-12-31', fee: '900.00' })],
    });

    const history = selectRevenueHistory(state, '2027-02');

    expect(history.map(({ cents }) => cents)).toEqual([0, 0, 0, 90_000, 0, 0]);
  });
});

describe('selectEventsWithDepositDue', () => {
  it('leaves out completed and cancelled events', () => {
    const state = createTestState({ event: createEventPerStatus({ depositAmount: '300.00' }) });

    const statuses = selectEventsWithDepositDue(state).map(({ status }) => status);

    expect(statuses.sort()).toEqual(['confirmed', 'inquiry', 'quoted']);
  });
});

describe('selectMarginsFromMonth', () => {
  const createSubRental = (event, clientPrice) =>
    createTestSubRental(event, { quantity: 1, supplierCost: '100.00', clientPrice });

  it('covers this month and later, without cancelled events', () => {
    const events = [
      createTestEvent({ date: '2027-05-31' }),
      createTestEvent({ date: '2027-06-01' }),
      createTestEvent({ date: '2028-01-15', status: 'inquiry' }),
      createTestEvent({ date: '2027-06-20', status: 'cancelled' }),
    ];
    const subRentals = events.map((event) => createSubRental(event, '150.00'));

    const state = createTestState({ event: events, subRental: subRentals });

    expect(selectMarginsFromMonth(state, '2027-06').totalCents).toBe(10_000);
  });

  it('lists the events that lose money first', () => {
    const [earlier, later] = ['2027-06-12', '2027-09-04'].map((date) => createTestEvent({ date }));
    const state = createTestState({
      event: [earlier, later],
      subRental: [createSubRental(earlier, '150.00'), createSubRental(later, '80.00')],
    });

    expect(selectMarginsFromMonth(state, '2027-06').margins).toMatchObject([
      { event: later, marginCents: -2_000 },
      { event: earlier, marginCents: 5_000 },
    ]);
  });
});

describe('selectClashingEvents', () => {
  it('leaves out the events that have ended', () => {
    const item = createTestItem({ quantityOwned: 1 });
    const events = ['2027-06-05', '2027-06-12'].map((date) => createTestEvent({ date }));
    const state = createTestState({
      equipmentItem: [item],
      event: events,
      assignment: events.map((event) => createItemAssignment(event, item, 2)),
    });

    expect(selectClashingEvents(state, new Date('2027-06-09T12:00'))).toEqual([events[1]]);
  });
});

describe('selectAppointmentsOnDate', () => {
  it("returns the date's appointments in time order", () => {
    const starts = ['2027-06-09T15:00', '2027-06-10T09:00', '2027-06-09T10:30'];
    const state = createTestState({
      appointment: starts.map((start) => createTestAppointment({ start })),
    });

    expect(selectAppointmentsOnDate(state, '2027-06-09')).toMatchObject([
      { start: '2027-06-09T10:30' },
      { start: '2027-06-09T15:00' },
    ]);
  });
});
