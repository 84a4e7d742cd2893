import { createTestEvent } from '@test/factories';
import { getNextStatuses, shouldSuggestCompletion } from './event-status';

describe('getNextStatuses', () => {
  it('moves forward, with skipping, or to cancelled', () => {
    expect(getNextStatuses('quoted')).toEqual(['confirmed', 'completed', 'cancelled']);
  });

  it('reopens a cancelled event as an inquiry', () => {
    expect(getNextStatuses('cancelled')).toEqual(['inquiry']);
  });
});

describe('shouldSuggestCompletion', () => {
  it.each([
    ['after its end but on its date', { endTime: '22:00' }, '2027-06-12T23:00', false],
    ['on the next day while it runs', { endTime: '03:00' }, '2027-06-13T02:00', false],
    ['on the next day once it has ended', { endTime: '03:00' }, '2027-06-13T03:00', true],
    ['that is only quoted', { endTime: '22:00', status: 'quoted' }, '2027-06-20T12:00', false],
  ])('decides for an event %s', (_description, values, now, expected) => {
    const event = createTestEvent({ date: '2027-06-12', startTime: '18:00', ...values });

    expect(shouldSuggestCompletion(event, new Date(now))).toBe(expected);
  });
});
