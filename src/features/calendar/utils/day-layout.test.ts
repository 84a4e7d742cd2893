import { convertMinutesToTime } from '@/utils/dates';
import { createTestEvent } from '@test/factories';
import { groupEntriesByDate } from './calendar-entries';
import { layOutTimeBlocks } from './day-layout';
import { getMonthRange } from './periods';

const SATURDAY = '2027-06-12';
const SUNDAY = '2027-06-13';

/** Lays out Saturday events given as `18:00-03:00`, and describes each block on `date`. */
function describeBlocks(timeRanges, date = SATURDAY) {
  const events = timeRanges.map((timeRange) => {
    const [startTime, endTime = null] = timeRange.split('-');
    return createTestEvent({ date: SATURDAY, startTime, endTime });
  });
  const records = { events, appointments: [], requests: [] };
  return layOutTimeBlocks(groupEntriesByDate(records, getMonthRange(date)), date).map(
    ({ start, end, columnIndex, columnCount }) =>
      `${convertMinutesToTime(start)}-${convertMinutesToTime(end)} ${columnIndex + 1}/${columnCount}`,
  );
}

describe('layOutTimeBlocks', () => {
  it('splits an overnight event at midnight', () => {
    expect(describeBlocks(['18:00-03:00'], SATURDAY)).toEqual(['18:00-00:00 1/1']);
    expect(describeBlocks(['18:00-03:00'], SUNDAY)).toEqual(['00:00-03:00 1/1']);
  });

  it('does not continue an event that ends at midnight', () => {
    expect(describeBlocks(['18:00-00:00'], SUNDAY)).toEqual([]);
  });

  it('omits an event without both times', () => {
    expect(describeBlocks(['18:00'])).toEqual([]);
  });

  it('puts overlapping events side by side', () => {
    expect(describeBlocks(['14:00-18:00', '17:00-20:00'])).toEqual([
      '14:00-18:00 1/2',
      '17:00-20:00 2/2',
    ]);
  });

  it('gives consecutive events the full width', () => {
    expect(describeBlocks(['14:00-18:00', '18:00-20:00'])).toEqual([
      '14:00-18:00 1/1',
      '18:00-20:00 1/1',
    ]);
  });

  it('reuses a column once it is free', () => {
    expect(describeBlocks(['10:00-23:00', '11:00-14:00', '18:00-22:00'])).toEqual([
      '10:00-23:00 1/2',
      '11:00-14:00 2/2',
      '18:00-22:00 2/2',
    ]);
  });

  it('lengthens a short event without covering the next one', () => {
    expect(describeBlocks(['10:00-10:15', '10:30-12:00'])).toEqual([
      '10:00-11:00 1/2',
      '10:30-12:00 2/2',
    ]);
  });
});
