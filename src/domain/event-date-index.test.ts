import fc from 'fast-check';
import { createTestEvent } from '@test/factories';
import { TableEditor } from '@/store/record-tables';
import { EventDateIndex } from './event-date-index';

const editArbitrary = fc.record({
  id: fc.constantFrom('aa1', 'aa2', 'bb1', 'cc1'),
  /** Null deletes the event. */
  date: fc.constantFrom('2027-05-01', '2027-06-12', '2027-07-03', null),
  startTime: fc.constantFrom('18:00', '22:00', null),
});

const createIndex = () => new EventDateIndex((event) => event.date);

describe('EventDateIndex', () => {
  it('orders dates, and the events of a date by start time', () => {
    const editor = new TableEditor('event');
    editor.setRecord(createTestEvent({ id: 'aa1', date: '2027-07-03' }));
    editor.setRecord(createTestEvent({ id: 'bb1', date: '2027-06-12', startTime: '22:00' }));
    editor.setRecord(createTestEvent({ id: 'cc1', date: '2027-06-12', startTime: '18:00' }));

    const events = [...createIndex().getGroups(editor.table).values()].flat();

    expect(events.map((event) => event.id)).toEqual(['cc1', 'bb1', 'aa1']);
  });

  it('equals a new index after any sequence of edits', () => {
    const property = fc.property(fc.array(editArbitrary, { minLength: 1 }), (edits) => {
      const index = createIndex();
      let table = {};
      for (const edit of edits) {
        const editor = new TableEditor('event', table);
        if (edit.date === null) editor.removeRecord(edit.id);
        else editor.setRecord(createTestEvent(edit));
        table = editor.table;

        expect([...index.getGroups(table)]).toEqual([...createIndex().getGroups(table)]);
      }
    });

    fc.assert(property, { seed: 1 });
  });
});
