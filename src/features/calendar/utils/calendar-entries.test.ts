import { createTestAppointment, createTestRequest } from '@test/calendar-factories';
import { createTestEvent } from '@test/factories';
import { groupEntriesByDate } from './calendar-entries';
import { getMonthRange } from './periods';

function groupJuneEntries(records) {
  const noRecords = { events: [], appointments: [], requests: [] };
  return groupEntriesByDate({ ...noRecords, ...records }, getMonthRange('2027-06-09'));
}

describe('groupEntriesByDate', () => {
  it('lists an overnight event on its start date only', () => {
    const events = [createTestEvent({ date: '2027-06-12', startTime: '18:00', endTime: '03:00' })];

    expect([...groupJuneEntries({ events }).keys()]).toEqual(['2027-06-12']);
  });

  it("includes the range's first and last dates, and no others", () => {
    const events = ['2027-07-01', '2027-06-30', '2027-06-01', '2027-05-31'].map((date) =>
      createTestEvent({ date }),
    );

    expect([...groupJuneEntries({ events }).keys()]).toEqual(['2027-06-01', '2027-06-30']);
  });

  it('orders a date by time, with all-day events first and requests last', () => {
    const entriesByDate = groupJuneEntries({
      requests: [createTestRequest({ eventType: 'Request', wishedDate: '2027-06-12' })],
      events: [
        createTestEvent({ title: 'Evening', date: '2027-06-12', startTime: '18:00' }),
        createTestEvent({ title: 'All day', date: '2027-06-12', startTime: null }),
      ],
      appointments: [createTestAppointment({ title: 'Morning', start: '2027-06-12T10:30' })],
    });

    const titles = entriesByDate.get('2027-06-12').map((entry) => entry.title);
    expect(titles).toEqual(['All day', 'Morning', 'Evening', 'Request']);
  });

  it.each([{ status: 'converted' }, { status: 'declined' }, { wishedDate: null }])(
    'omits a request with %o',
    (values) => {
      expect(groupJuneEntries({ requests: [createTestRequest(values)] }).size).toBe(0);
    },
  );
});
