import {
  createItemAssignment,
  createPackAssignment,
  createTestItem,
  createTestPack,
  createTestPackItem,
  createTestSubRental,
} from '@test/equipment-factories';
import { createTestEvent, createTestState } from '@test/factories';
import {
  calculateReservedQuantities,
  findClashes,
  selectEventClashes,
  selectHasClash,
} from './equipment-clashes';
import { selectEquipmentTables } from './equipment-demand';

const SATURDAY = '2027-06-12';
const SUNDAY = '2027-06-13';

function createEventAt(startTime, endTime, values = {}) {
  return createTestEvent({ date: SATURDAY, startTime, endTime, ...values });
}

/** Creates a state in which each event is assigned one unit of `item`. */
function createStateWithOneUnitEach(item, events, otherRecords = {}) {
  return createTestState({
    equipmentItem: [item],
    event: events,
    assignment: events.map((event) => createItemAssignment(event, item)),
    ...otherRecords,
  });
}

function listFlags(state, events) {
  return events.map((event) => selectHasClash(state, event));
}

describe('equipment clashes', () => {
  it('finds a clash past midnight', () => {
    const events = [
      createEventAt('20:00', '02:00'),
      createEventAt('01:00', '03:00', { date: SUNDAY }),
    ];

    const state = createStateWithOneUnitEach(createTestItem({ quantityOwned: 1 }), events);

    expect(listFlags(state, events)).toEqual([true, true]);
  });

  it('finds none when one event starts as the other ends', () => {
    const events = [
      createEventAt('20:00', '02:00'),
      createEventAt('02:00', '03:00', { date: SUNDAY }),
    ];

    const state = createStateWithOneUnitEach(createTestItem({ quantityOwned: 1 }), events);

    expect(listFlags(state, events)).toEqual([false, false]);
  });

  it('uses the peak demand, not the sum over all overlapping events', () => {
    const events = [
      createEventAt('10:00', '23:00'),
      createEventAt('11:00', '14:00'),
      createEventAt('18:00', '22:00'),
    ];

    const state = createStateWithOneUnitEach(createTestItem({ quantityOwned: 2 }), events);

    expect(listFlags(state, events)).toEqual([false, false, false]);
  });

  it('is 1 short when 5 are owned and one event has two packs of 3', () => {
    const item = createTestItem({ quantityOwned: 5 });
    const pack = createTestPack();
    const event = createTestEvent();

    const state = createTestState({
      equipmentItem: [item],
      pack: [pack],
      packItem: [createTestPackItem(pack, item, 3)],
      event: [event],
      assignment: [createPackAssignment(event, pack, 2)],
    });

    expect(selectEventClashes(state, event)).toEqual([
      { item, quantity: 6, shortfall: 1, reservations: [] },
    ]);
  });

  it('finds the clash that unsaved times would cause', () => {
    const afternoon = createEventAt('14:00', '18:00');
    const evening = createEventAt('19:00', '23:00');
    const state = createStateWithOneUnitEach(createTestItem({ quantityOwned: 1 }), [
      afternoon,
      evening,
    ]);

    const clashes = findClashes(selectEquipmentTables(state), { ...afternoon, endTime: '20:00' });

    expect(clashes).toMatchObject([{ shortfall: 1, reservations: [{ event: evening }] }]);
  });

  it('names only the events that hold the item while it is over-booked', () => {
    const allDay = createEventAt('10:00', '23:00');
    const lunch = createEventAt('11:00', '14:00');
    const eveningEvents = [createEventAt('18:00', '22:00'), createEventAt('19:00', '21:00')];
    const state = createStateWithOneUnitEach(createTestItem({ quantityOwned: 2 }), [
      allDay,
      lunch,
      ...eveningEvents,
    ]);

    const [clash] = selectEventClashes(state, allDay);

    expect(clash.reservations.map(({ event }) => event)).toEqual(eveningEvents);
  });

  it('counts an inquiry without times for its whole date', () => {
    const events = [
      createEventAt('08:00', '09:00'),
      createEventAt(null, null, { status: 'inquiry' }),
    ];

    const state = createStateWithOneUnitEach(createTestItem({ quantityOwned: 1 }), events);

    expect(listFlags(state, events)).toEqual([true, true]);
  });

  it('releases the equipment of a cancelled event', () => {
    const events = [createTestEvent(), createTestEvent({ status: 'cancelled' })];

    const state = createStateWithOneUnitEach(createTestItem({ quantityOwned: 1 }), events);

    expect(listFlags(state, events)).toEqual([false, false]);
  });

  it('counts a completed event without flagging it', () => {
    const events = [createTestEvent(), createTestEvent({ status: 'completed' })];

    const state = createStateWithOneUnitEach(createTestItem({ quantityOwned: 1 }), events);

    expect(listFlags(state, events)).toEqual([true, false]);
  });

  it('resolves the clash of both events with a linked sub-rental on one', () => {
    const item = createTestItem({ quantityOwned: 1 });
    const events = [createTestEvent(), createTestEvent()];

    const state = createStateWithOneUnitEach(item, events, {
      subRental: [createTestSubRental(events[0], { itemId: item.id, quantity: 1 })],
    });

    expect(listFlags(state, events)).toEqual([false, false]);
  });

  it("does not apply a sub-rental's surplus to other events", () => {
    const item = createTestItem({ quantityOwned: 1 });
    const events = [createTestEvent(), createTestEvent(), createTestEvent()];

    const state = createStateWithOneUnitEach(item, events, {
      subRental: [createTestSubRental(events[0], { itemId: item.id, quantity: 5 })],
    });

    expect(listFlags(state, events)).toEqual([false, true, true]);
  });

  it('ignores the remaining links of a deleted pack', () => {
    const item = createTestItem({ quantityOwned: 1 });
    const deletedPack = createTestPack();
    const event = createTestEvent();

    const state = createTestState({
      equipmentItem: [item],
      packItem: [createTestPackItem(deletedPack, item, 3)],
      event: [event],
      assignment: [createPackAssignment(event, deletedPack)],
    });

    expect(selectEventClashes(state, event)).toEqual([]);
  });
});

describe('calculateReservedQuantities', () => {
  it('returns the peak of the other events', () => {
    const item = createTestItem();
    const events = [
      createEventAt('10:00', '23:00'),
      createEventAt('11:00', '14:00'),
      createEventAt('18:00', '22:00'),
    ];
    const tables = selectEquipmentTables(createStateWithOneUnitEach(item, events));

    expect(calculateReservedQuantities(tables, events[0]).get(item)).toBe(1);
  });
});
