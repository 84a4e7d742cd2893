import { createItemAssignment, createTestItem } from '@test/equipment-factories';
import { createTestEvent } from '@test/factories';
import { draftLinkChanges, pickChangedQuantities, sumQuantities } from './quantity-links';

const event = createTestEvent();
const item = createTestItem();
const duplicateLinks = [createItemAssignment(event, item, 2), createItemAssignment(event, item, 1)];

function draftChanges(links, changedQuantities) {
  const draftLink = (targetId, quantity) => ({ operation: 'create', targetId, quantity });
  return draftLinkChanges({ entityType: 'assignment', links, changedQuantities, draftLink });
}

describe('sumQuantities', () => {
  it('adds up duplicate links to one item', () => {
    expect(sumQuantities(duplicateLinks)).toEqual({ [item.id]: 3 });
  });
});

describe('pickChangedQuantities', () => {
  it('omits an entry that was added and then reduced to 0', () => {
    expect(pickChangedQuantities({ kept: 1 }, { kept: 1, reverted: 0 })).toEqual({});
  });
});

describe('draftLinkChanges', () => {
  it('merges duplicate links into one', () => {
    expect(draftChanges(duplicateLinks, { [item.id]: 5 })).toMatchObject([
      { operation: 'update', entityId: duplicateLinks[0].id, values: { quantity: 5 } },
      { operation: 'delete', entityId: duplicateLinks[1].id },
    ]);
  });

  it('deletes every link at quantity 0', () => {
    expect(draftChanges(duplicateLinks, { [item.id]: 0 })).toMatchObject([
      { operation: 'delete' },
      { operation: 'delete' },
    ]);
  });

  it('leaves the links of an unchanged item untouched', () => {
    expect(draftChanges(duplicateLinks, { otherItemId: 1 })).toEqual([
      { operation: 'create', targetId: 'otherItemId', quantity: 1 },
    ]);
  });
});
