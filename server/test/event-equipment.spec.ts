import { useTestServer } from './support/test-server.js';
import { createMember, createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;
let eventId;
let itemId;

beforeEach(async () => {
  owner = await createOwner(server);
  eventId = await owner.createEvent();
  itemId = await owner.createRecord('equipmentItem', { name: 'Subwoofer', quantityOwned: 2 });
});

function pushCreate(entityType, values) {
  return owner.pushMutation({ entityType, operation: 'create', values });
}

describe('assignments', () => {
  it('accepts a quantity above the quantity owned', async () => {
    const result = await pushCreate('assignment', { eventId, itemId, quantity: 3 });

    expect(result.statusCode).toBe(200);
  });

  it('refuses an assignment with neither an item nor a pack', async () => {
    const result = await pushCreate('assignment', { eventId });

    expect(result).toMatchObject({ statusCode: 400, code: 'INVALID_ASSIGNMENT_TARGET' });
  });

  it('refuses an assignment with both an item and a pack', async () => {
    const packId = await owner.createRecord('pack', { name: 'Sound pack' });

    const result = await pushCreate('assignment', { eventId, itemId, packId });

    expect(result).toMatchObject({ statusCode: 400, code: 'INVALID_ASSIGNMENT_TARGET' });
  });
});

describe('sub-rentals', () => {
  it('stores amounts with two decimals', async () => {
    const values = {
      eventId,
      description: 'Moving head',
      supplierCost: '80',
      clientPrice: '140.5',
    };

    const subRentalId = await owner.createRecord('subRental', values);

    expect(await owner.findRecord('subRental', subRentalId)).toMatchObject({
      supplierCost: '80.00',
      clientPrice: '140.50',
    });
  });

  it('refuses a negative supplier cost', async () => {
    const result = await pushCreate('subRental', {
      eventId,
      description: 'Moving head',
      supplierCost: '-1.00',
    });

    expect(result).toMatchObject({
      statusCode: 400,
      details: expect.stringContaining('supplierCost'),
    });
  });
});

describe('packing checks', () => {
  it('keeps the checks of two members on the same line', async () => {
    const member = await createMember(server, owner);

    await owner.createRecord('packingCheck', { eventId, itemId, stage: 'loaded' });
    await member.createRecord('packingCheck', { eventId, itemId, stage: 'loaded' });

    expect(await owner.listRecords('packingCheck')).toHaveLength(2);
  });

  it('stores a quantity above the maximum of one assignment', async () => {
    const values = { eventId, itemId, stage: 'loaded', quantity: 12_000 };

    const checkId = await owner.createRecord('packingCheck', values);

    expect(await owner.findRecord('packingCheck', checkId)).toMatchObject({ quantity: 12_000 });
  });

  it('refuses a check with neither an item nor a sub-rental', async () => {
    const result = await pushCreate('packingCheck', { eventId, stage: 'loaded' });

    expect(result).toMatchObject({ statusCode: 400, code: 'INVALID_PACKING_CHECK_TARGET' });
  });

  it('refuses an update', async () => {
    const checkId = await owner.createRecord('packingCheck', { eventId, itemId, stage: 'loaded' });

    const result = await owner.updateRecord('packingCheck', checkId, { stage: 'returned' });

    expect(result).toMatchObject({ statusCode: 403, code: 'OPERATION_NOT_ALLOWED' });
  });
});

it('deletes the assignments, sub-rentals and packing checks of a deleted event', async () => {
  await owner.createRecord('assignment', { eventId, itemId });
  const subRentalId = await owner.createRecord('subRental', { eventId, description: 'Hazer' });
  await owner.createRecord('packingCheck', { eventId, subRentalId, stage: 'loaded' });
  const { cursor } = await owner.pullChanges();

  await owner.deleteRecord('event', eventId);

  const { changes } = await owner.pullChanges(cursor);
  const deletedTypes = changes.filter(({ record }) => !record).map(({ entityType }) => entityType);
  expect(new Set(deletedTypes)).toEqual(
    new Set(['event', 'assignment', 'subRental', 'packingCheck']),
  );
});
