import { createTestEvent, createTestState } from '@test/factories';
import { findOverlappingEvents, findUpcomingEvents, selectEventsByDate } from './event-selectors';

const overnightEvent = createTestEvent({
  date: '2027-06-12',
  startTime: '18:00',
  endTime: '03:00',
});

describe('findUpcomingEvents', () => {
  it('keeps an event until it ends', () => {
    expect(findUpcomingEvents([overnightEvent], new Date('2027-06-13T02:59'))).toHaveLength(1);
  });

  it('drops an event that has ended', () => {
    expect(findUpcomingEvents([overnightEvent], new Date('2027-06-13T03:00'))).toEqual([]);
  });

  it('drops a cancelled event', () => {
    const event = createTestEvent({ date: '2027-06-12', status: 'cancelled' });

    expect(findUpcomingEvents([event], new Date('2027-06-01T12:00'))).toEqual([]);
  });
});

describe('findOverlappingEvents', () => {
  const eventsByDate = selectEventsByDate(createTestState({ event: [overnightEvent] }));

  it("finds the previous day's overnight event", () => {
    const schedule = { date: '2027-06-13', startTime: '01:00', endTime: '05:00' };

    expect(findOverlappingEvents(eventsByDate, schedule)).toEqual([overnightEvent]);
  });

  it('does not count an event that ends as the other starts', () => {
    const schedule = { date: '2027-06-13', startTime: '03:00', endTime: '05:00' };

    expect(findOverlappingEvents(eventsByDate, schedule)).toEqual([]);
  });
});
