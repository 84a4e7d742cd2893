import { createTestEvent } from '@test/factories';
import { findLiveModeEvents, isLiveModeOffered } from './live-mode';

const wedding = createTestEvent({ date: '2027-06-12', startTime: '18:00', endTime: '03:00' });

describe('isLiveModeOffered', () => {
  it.each([
    ['the evening before', '2027-06-11T22:00', false],
    ['the morning of the day', '2027-06-12T08:00', true],
    ['after midnight', '2027-06-13T00:30', true],
    ['an hour after the planned end', '2027-06-13T04:00', true],
    ['the next morning', '2027-06-13T09:00', false],
  ])('for a wedding from 18:00 to 03:00, %s (%s): %s', (_description, now, expected) => {
    expect(isLiveModeOffered(wedding, new Date(now))).toBe(expected);
  });

  it('is true shortly before midnight for a set that starts at 00:30', () => {
    const clubSet = createTestEvent({ date: '2027-06-13', startTime: '00:30', endTime: '05:00' });

    expect(isLiveModeOffered(clubSet, new Date('2027-06-12T23:30'))).toBe(true);
  });

  it.each(['cancelled', 'completed'])('is false for a %s event', (status) => {
    expect(isLiveModeOffered({ ...wedding, status }, new Date('2027-06-12T20:00'))).toBe(false);
  });
});

describe('findLiveModeEvents', () => {
  it("includes yesterday's event while it runs", () => {
    const eventsByDate = new Map([['2027-06-12', [wedding]]]);

    expect(findLiveModeEvents(eventsByDate, new Date('2027-06-13T01:00'))).toEqual([wedding]);
  });
});
