import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe('equipment items', () => {
  it('fills the omitted fields of a new item with defaults', async () => {
    const itemId = await owner.createRecord('equipmentItem', { name: 'Subwoofer' });

    expect(await owner.findRecord('equipmentItem', itemId)).toMatchObject({
      category: '',
      quantityOwned: 1,
      serial: null,
      notes: '',
    });
  });

  it.each([0, 1.5, 10_000])('refuses the quantity %d', async (quantityOwned) => {
    const result = await owner.pushMutation({
      entityType: 'equipmentItem',
      operation: 'create',
      values: { name: 'Subwoofer', quantityOwned },
    });

    expect(result).toMatchObject({
      statusCode: 400,
      details: expect.stringContaining('quantityOwned'),
    });
  });

  it('deletes the pack items, assignments and packing checks of a deleted item', async () => {
    const eventId = await owner.createEvent();
    const itemId = await owner.createRecord('equipmentItem', { name: 'Subwoofer' });
    const packId = await owner.createRecord('pack', { name: 'Sound pack' });
    const linkIds = [
      await owner.createRecord('packItem', { packId, itemId }),
      await owner.createRecord('assignment', { eventId, itemId }),
      await owner.createRecord('packingCheck', { eventId, itemId, stage: 'loaded' }),
    ];
    const { cursor } = await owner.pullChanges();

    await owner.deleteRecord('equipmentItem', itemId);

    const { changes } = await owner.pullChanges(cursor);
    const deletedIds = changes.filter(({ record }) => !record).map(({ entityId }) => entityId);
    expect(new Set(deletedIds)).toEqual(new Set([itemId, ...linkIds]));
  });

  it('keeps a sub-rental whose linked item is deleted', async () => {
    const eventId = await owner.createEvent();
    const itemId = await owner.createRecord('equipmentItem', { name: 'Subwoofer' });
    const subRentalId = await owner.createRecord('subRental', {
      eventId,
      itemId,
      description: 'Subwoofer',
    });

    await owner.deleteRecord('equipmentItem', itemId);

    expect(await owner.findRecord('subRental', subRentalId)).toMatchObject({ itemId: null });
  });
});

describe('packs', () => {
  it('deletes the links of a deleted pack and keeps its items', async () => {
    const eventId = await owner.createEvent();
    const itemId = await owner.createRecord('equipmentItem', { name: 'Subwoofer' });
    const packId = await owner.createRecord('pack', { name: 'Sound pack' });
    await owner.createRecord('packItem', { packId, itemId });
    await owner.createRecord('assignment', { eventId, packId });

    await owner.deleteRecord('pack', packId);

    expect(await owner.listRecords('packItem')).toEqual([]);
    expect(await owner.listRecords('assignment')).toEqual([]);
    expect(await owner.listRecords('equipmentItem')).toHaveLength(1);
  });

  it("refuses another organisation's item in a pack", async () => {
    const otherOwner = await createOwner(server);
    const itemId = await otherOwner.createRecord('equipmentItem', { name: 'Subwoofer' });
    const packId = await owner.createRecord('pack', { name: 'Sound pack' });

    const result = await owner.pushMutation({
      entityType: 'packItem',
      operation: 'create',
      values: { packId, itemId },
    });

    expect(result).toMatchObject({ statusCode: 404, code: 'REFERENCE_NOT_FOUND' });
  });
});
