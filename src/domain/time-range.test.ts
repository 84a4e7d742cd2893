import { getEventTimeRange } from './time-range';

describe('getEventTimeRange', () => {
  it.each([
    ['an evening', '19:00', '23:30', 4.5],
    ['an event that runs past midnight', '18:00', '03:00', 9],
    ['equal times', '12:00', '12:00', 24],
    ['an event with only a start time', '18:00', null, 24],
    ['an event without times', null, null, 24],
  ])('measures %s', (_description, startTime, endTime, expectedHours) => {
    const { start, end } = getEventTimeRange({ date: '2027-03-27', startTime, endTime });

    expect((end - start) / 60).toBe(expectedHours);
  });
});
