import fc from 'fast-check';
import {
  createItemAssignment,
  createPackAssignment,
  createTestItem,
  createTestPack,
  createTestPackItem,
  createTestSubRental,
} from '@test/equipment-factories';
import { createTestEvent, createTestState } from '@test/factories';
import { selectEventClashes } from './equipment-clashes';

const SEED = 20_270_612;
const RUN_COUNT = 300;
const MINUTES_PER_DAY = 1_440;
const DATES = ['2027-06-30', '2027-07-01', '2027-07-02'];
const ITEM_INDEXES = [0, 1];

// A small pool of times, some one minute apart, makes shared boundaries frequent.
const minuteArbitrary = fc.option(
  fc.oneof(fc.constantFrom(0, 1, 120, 121, 1_200, 1_439), fc.nat(MINUTES_PER_DAY - 1)),
);
const quantitiesArbitrary = (max) => fc.tuple(fc.nat(max), fc.nat(max));

const scenarioArbitrary = fc.record({
  ownedQuantities: fc.tuple(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 1, max: 8 })),
  packQuantities: quantitiesArbitrary(2),
  bookings: fc.array(
    fc.record({
      dayIndex: fc.nat(DATES.length - 1),
      startMinute: minuteArbitrary,
      endMinute: minuteArbitrary,
      status: fc.constantFrom('inquiry', 'quoted', 'confirmed', 'completed', 'cancelled'),
      itemQuantities: quantitiesArbitrary(3),
      packCount: fc.nat(2),
      subRentedQuantities: quantitiesArbitrary(2),
    }),
    { minLength: 2, maxLength: 7 },
  ),
});

function formatTime(minute) {
  return minute === null ? null : new Date(minute * 60_000).toISOString().slice(11, 16);
}

function createRecords({ ownedQuantities, packQuantities, bookings }) {
  const items = ownedQuantities.map((quantityOwned, index) =>
    createTestItem({ name: `Item ${index}`, quantityOwned }),
  );
  const pack = createTestPack();
  const events = bookings.map(({ dayIndex, startMinute, endMinute, status }) =>
    createTestEvent({
      date: DATES[dayIndex],
      startTime: formatTime(startMinute),
      endTime: formatTime(endMinute),
      status,
    }),
  );
  const hasQuantity = (record) => record.quantity > 0;
  const assignments = bookings.flatMap(({ itemQuantities, packCount }, index) => [
    ...items.map((item, itemIndex) =>
      createItemAssignment(events[index], item, itemQuantities[itemIndex]),
    ),
    createPackAssignment(events[index], pack, packCount),
  ]);
  const subRentals = bookings.flatMap(({ subRentedQuantities }, index) =>
    items.map((item, itemIndex) =>
      createTestSubRental(events[index], {
        itemId: item.id,
        quantity: subRentedQuantities[itemIndex],
      }),
    ),
  );
  return {
    equipmentItem: items,
    pack: [pack],
    packItem: items
      .map((item, index) => createTestPackItem(pack, item, packQuantities[index]))
      .filter(hasQuantity),
    event: events,
    assignment: assignments.filter(hasQuantity),
    subRental: subRentals.filter(hasQuantity),
  };
}

function listOccupiedMinutes({ dayIndex, startMinute, endMinute }) {
  const hasBothTimes = startMinute !== null && endMinute !== null;
  const firstMinute = dayIndex * MINUTES_PER_DAY + (hasBothTimes ? startMinute : 0);
  const lastMinuteOfDay = hasBothTimes ? endMinute : 0;
  const minutes = [firstMinute];
  while ((firstMinute + minutes.length) % MINUTES_PER_DAY !== lastMinuteOfDay) {
    minutes.push(firstMinute + minutes.length);
  }
  return minutes;
}

/** The reference implementation: the shortfall of one item for each booking, counted per minute. */
function countShortfalls({ ownedQuantities, packQuantities, bookings }, itemIndex) {
  const demands = bookings.map(({ status, itemQuantities, packCount, subRentedQuantities }) => {
    const assignedQuantity = itemQuantities[itemIndex] + packCount * packQuantities[itemIndex];
    return status === 'cancelled'
      ? 0
      : Math.max(0, assignedQuantity - subRentedQuantities[itemIndex]);
  });
  const occupiedMinutes = bookings.map(listOccupiedMinutes);
  const totalsByMinute = new Array((DATES.length + 1) * MINUTES_PER_DAY).fill(0);
  occupiedMinutes.forEach((minutes, index) => {
    for (const minute of minutes) totalsByMinute[minute] += demands[index];
  });
  return occupiedMinutes.map((minutes, index) => {
    const peak = Math.max(...minutes.map((minute) => totalsByMinute[minute]));
    return demands[index] === 0 ? 0 : Math.max(0, peak - ownedQuantities[itemIndex]);
  });
}

it('finds the same shortfalls as a minute-by-minute count', () => {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    const records = createRecords(scenario);
    const state = createTestState(records);

    for (const itemIndex of ITEM_INDEXES) {
      const item = records.equipmentItem[itemIndex];
      const shortfalls = records.event.map(
        (event) =>
          selectEventClashes(state, event).find((clash) => clash.item === item)?.shortfall ?? 0,
      );
      expect(shortfalls).toEqual(countShortfalls(scenario, itemIndex));
    }
  });

  fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
