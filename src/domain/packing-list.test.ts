import {
  createItemAssignment,
  createPackAssignment,
  createTestItem,
  createTestPack,
  createTestPackingCheck,
  createTestPackItem,
  createTestSubRental,
} from '@test/equipment-factories';
import { createTestEvent, createTestState } from '@test/factories';
import { describeQuantityChange, isLineChecked, selectPackingList } from './packing-list';

const event = createTestEvent();
const speaker = createTestItem({ name: 'Speaker', category: 'Sound' });

function createPackingList(records) {
  const state = createTestState({ event: [event], equipmentItem: [speaker], ...records });
  return selectPackingList(state, event.id);
}

describe('selectPackingList', () => {
  it('merges the contents of packs with directly assigned items', () => {
    const pack = createTestPack();

    const packingList = createPackingList({
      pack: [pack],
      packItem: [createTestPackItem(pack, speaker, 2)],
      assignment: [createPackAssignment(event, pack, 2), createItemAssignment(event, speaker, 1)],
    });

    expect(packingList).toMatchObject([
      { category: 'Sound', entries: [{ name: 'Speaker', quantity: 5 }] },
    ]);
  });

  it('groups by category regardless of case, with uncategorised items last', () => {
    const items = [
      createTestItem({ name: 'Tape', category: '' }),
      createTestItem({ name: 'Subwoofer', category: 'sound' }),
      createTestItem({ name: 'Uplight', category: 'Lighting' }),
      speaker,
    ];

    const packingList = createPackingList({
      equipmentItem: items,
      assignment: items.map((item) => createItemAssignment(event, item)),
    });

    expect(packingList.map(({ category }) => category)).toEqual(['Lighting', 'Sound', 'Other']);
  });

  it('lists an unlinked sub-rental under Sub-rentals', () => {
    const packingList = createPackingList({
      subRental: [createTestSubRental(event, { description: 'Moving head' })],
    });

    expect(packingList).toMatchObject([
      { category: 'Sub-rentals', entries: [{ name: 'Moving head' }] },
    ]);
  });

  it('splits a partly sub-rented item into an owned line and a sub-rented line', () => {
    const [group] = createPackingList({
      assignment: [createItemAssignment(event, speaker, 3)],
      subRental: [
        createTestSubRental(event, { description: 'Speaker', itemId: speaker.id, quantity: 1 }),
      ],
    });

    expect(group.entries).toMatchObject([
      { kind: 'item', quantity: 2 },
      { kind: 'subRental', quantity: 1 },
    ]);
  });
});

/** Creates a line of `quantity` speakers, with a `loaded` check for each of `checkedQuantities`. */
function createLoadedLine(quantity, checkedQuantities) {
  const [group] = createPackingList({
    assignment: [createItemAssignment(event, speaker, quantity)],
    packingCheck: checkedQuantities.map((checkedQuantity) =>
      createTestPackingCheck(event, {
        itemId: speaker.id,
        stage: 'loaded',
        quantity: checkedQuantity,
      }),
    ),
  });
  return group.entries[0];
}

describe('isLineChecked', () => {
  it('is true only for the stage of the check', () => {
    const line = createLoadedLine(2, [2]);

    expect(isLineChecked(line, 'loaded')).toBe(true);
    expect(isLineChecked(line, 'returned')).toBe(false);
  });

  it('is false after the quantity is raised', () => {
    expect(isLineChecked(createLoadedLine(3, [2]), 'loaded')).toBe(false);
  });

  it('is true after the quantity is lowered', () => {
    expect(isLineChecked(createLoadedLine(1, [2]), 'loaded')).toBe(true);
  });

  it("does not add up two colleagues' checks", () => {
    expect(isLineChecked(createLoadedLine(4, [2, 2]), 'loaded')).toBe(false);
  });

  it.each([null, undefined])('is true for a check whose quantity is %s', (checkedQuantity) => {
    expect(isLineChecked(createLoadedLine(3, [checkedQuantity]), 'loaded')).toBe(true);
  });
});

describe('describeQuantityChange', () => {
  it('counts the units that were added after loading', () => {
    expect(describeQuantityChange(createLoadedLine(5, [3]), 'loaded')).toBe('3 loaded, 2 to go');
  });

  it('says on return how many were loaded, after the quantity is lowered', () => {
    expect(describeQuantityChange(createLoadedLine(3, [5]), 'returned')).toBe('5 loaded');
  });

  it('is empty for an unchanged quantity', () => {
    expect(describeQuantityChange(createLoadedLine(3, [3]), 'returned')).toBe('');
  });
});
