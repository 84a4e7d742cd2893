import { createTestEvent, createTestState } from '@test/factories';
import { createEventListRows, selectSearchableEvents } from './event-list';

describe('createEventListRows', () => {
  it('lists this month and later ones first, then the earlier ones, latest first', () => {
    const dates = ['2027-04-10', '2027-07-03', '2027-06-12', '2027-05-01'];
    const state = createTestState({ event: dates.map((date) => createTestEvent({ date })) });

    const rows = createEventListRows(selectSearchableEvents(state), '2027-06');

    expect(rows.filter((row) => row.type !== 'event').map((row) => row.key)).toEqual([
      '2027-06',
      '2027-07',
      'past',
      '2027-05',
      '2027-04',
    ]);
  });
});
