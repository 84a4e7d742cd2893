import fc from 'fast-check';
import { TableEditor } from '@/store/record-tables';
import { createTestEvent } from '@test/factories';
import { EventDateIndex } from './event-date-index';

const editArbitrary = fc.record({
  id: fc.constantFrom('aa1', 'aa2', 'bb1', 'cc1'),
  /** Null deletes the event. */
  date: fc.constantFrom('2027-05-01', '2027-05-31', '2027-06-12', '2027-07-03', null),
  startTime: fc.constantFrom('18:00', '22:00', null),
});

/** Lists the entries, because `toEqual` ignores the order of a map. */
function listGroups(index, table) {
  const { byDate, byMonth } = index.getGroups(table);
  return { byDate: [...byDate], byMonth: [...byMonth] };
}

describe('EventDateIndex', () => {
  it.each(['byDate', 'byMonth'])('orders %s by date, then by start time', (grouping) => {
    const editor = new TableEditor('event');
    editor.setRecord(createTestEvent({ id: 'aa1', date: '2027-07-31' }));
    editor.setRecord(createTestEvent({ id: 'bb1', date: '2027-06-12', startTime: '22:00' }));
    editor.setRecord(createTestEvent({ id: 'cc1', date: '2027-06-12', startTime: '18:00' }));

    const events = [...new EventDateIndex().getGroups(editor.table)[grouping].values()].flat();

    expect(events.map((event) => event.id)).toEqual(['cc1', 'bb1', 'aa1']);
  });

  it('equals a new index after any sequence of edits', () => {
    const property = fc.property(fc.array(editArbitrary, { minLength: 1 }), (edits) => {
      const index = new EventDateIndex();
      let table = {};
      for (const edit of edits) {
        const editor = new TableEditor('event', table);
        if (edit.date === null) editor.removeRecord(edit.id);
        else editor.setRecord(createTestEvent(edit));
        table = editor.table;

        expect(listGroups(index, table)).toEqual(listGroups(new EventDateIndex(), table));
      }
    });

    fc.assert(property, { seed: 1 });
  });
});
