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
import { isLineChecked, selectPackingList } from './packing-list';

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

  it('checks a line only for the stage of its checks', () => {
    const [group] = createPackingList({
      assignment: [createItemAssignment(event, speaker)],
      packingCheck: [createTestPackingCheck(event, { itemId: speaker.id, stage: 'loaded' })],
    });

    expect(isLineChecked(group.entries[0], 'loaded')).toBe(true);
    expect(isLineChecked(group.entries[0], 'returned')).toBe(false);
  });
});
