import { createTestEvent, createTestState } from '@test/factories';
import { getDateAvailability } from './date-availability';
import { selectEventsByDate } from './event-selectors';

function getLabel(date, events = [], userIds = ['alex']) {
  const eventsByDate = selectEventsByDate(createTestState({ event: events }));
  const members = userIds.map((userId) => ({ userId }));
  return getDateAvailability({ eventsByDate, members }, date, '2027-06-09').label;
}

describe('getDateAvailability', () => {
  it.each([
    ['confirmed', 'Already booked'],
    ['quoted', 'Pencilled in'],
    ['inquiry', 'Pencilled in'],
    ['cancelled', 'Date is free'],
  ])('describes a date whose event has the status %s as "%s"', (status, expectedLabel) => {
    const event = createTestEvent({ date: '2027-06-12', status });

    expect(getLabel('2027-06-12', [event])).toBe(expectedLabel);
  });

  it('counts the free members of a team', () => {
    const event = createTestEvent({ date: '2027-06-12', assignedUserIds: ['sam'] });

    expect(getLabel('2027-06-12', [event], ['alex', 'sam', 'kim'])).toBe('2 of 3 free');
  });

  it('keeps the date after an overnight event free', () => {
    const event = createTestEvent({ date: '2027-06-12', startTime: '18:00', endTime: '03:00' });

    expect(getLabel('2027-06-13', [event])).toBe('Date is free');
  });

  it('does not call a past date free', () => {
    expect(getLabel('2027-06-08')).toBe('Date has passed');
  });
});
