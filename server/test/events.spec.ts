import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;
let clientId;

beforeAll(async () => {
  owner = await createOwner(server);
  clientId = await owner.createRecord('client', { name: 'Léa Martin' });
});

function pushEvent(values) {
  return owner.pushMutation({
    entityType: 'event',
    operation: 'create',
    values: { clientId, title: 'Martin wedding', date: '2027-06-12', ...values },
  });
}

async function createAndFindEvent(values) {
  return owner.findRecord('event', await owner.createEvent({ clientId, ...values }));
}

describe('event fields', () => {
  it('fills the omitted fields with defaults, and records the author', async () => {
    expect(await createAndFindEvent({})).toMatchObject({
      status: 'inquiry',
      startTime: null,
      fee: '0.00',
      depositPaid: false,
      createdBy: owner.id,
    });
  });

  it.each(['title', 'date', 'clientId'])('requires %s', async (field) => {
    const result = await pushEvent({ [field]: undefined });

    expect(result).toMatchObject({ statusCode: 400, details: expect.stringContaining(field) });
  });

  it.each([
    ['an event that runs past midnight', { startTime: '18:00', endTime: '03:00' }],
    ['an event of 24 hours', { startTime: '12:00', endTime: '12:00' }],
    ['a time that a clock change skips', { date: '2027-03-28', startTime: '02:30' }],
    ['the first day of a month', { date: '2027-05-01' }],
  ])('stores the wall-clock values of %s', async (_description, values) => {
    expect(await createAndFindEvent(values)).toMatchObject(values);
  });
});

describe('amounts', () => {
  it.each([
    ['1200', '1200.00'],
    ['1200.5', '1200.50'],
    ['9999999999.99', '9999999999.99'],
  ])('stores the fee %s as %s', async (fee, expectedFee) => {
    expect(await createAndFindEvent({ fee })).toMatchObject({ fee: expectedFee });
  });

  it.each(['-1.00', '1.005', '1e3', '10000000000.00', '', 1200])(
    'refuses the fee %j',
    async (fee) => {
      expect(await pushEvent({ fee })).toMatchObject({ statusCode: 400, code: 'INVALID_INPUT' });
    },
  );

  it('accepts a deposit equal to the fee', async () => {
    const result = await pushEvent({ fee: '500.00', depositAmount: '500.00' });

    expect(result).toMatchObject({ statusCode: 200 });
  });

  it('refuses a deposit above the fee', async () => {
    const result = await pushEvent({ fee: '500.00', depositAmount: '600.00' });

    expect(result).toMatchObject({ statusCode: 400, code: 'DEPOSIT_EXCEEDS_FEE' });
  });
});

describe('status', () => {
  it.each(['inquiry', 'quoted', 'confirmed', 'completed', 'cancelled'])(
    'lets a new event start as %s',
    async (status) => {
      expect(await createAndFindEvent({ status })).toMatchObject({ status });
    },
  );

  it.each([
    ['inquiry', 'quoted', 200],
    ['inquiry', 'completed', 200],
    ['confirmed', 'completed', 200],
    ['completed', 'cancelled', 200],
    ['cancelled', 'inquiry', 200],
    ['confirmed', 'quoted', 409],
    ['completed', 'inquiry', 409],
    ['cancelled', 'confirmed', 409],
  ])('answers a move from %s to %s with %i', async (fromStatus, toStatus, statusCode) => {
    const eventId = await owner.createEvent({ clientId, status: fromStatus });

    const result = await owner.updateRecord('event', eventId, { status: toStatus });

    expect(result).toMatchObject({ statusCode });
  });

  it('checks the move from previousValues.status, not from the stored status', async () => {
    const entityId = await owner.createEvent({ clientId, status: 'quoted' });
    await owner.updateRecord('event', entityId, { status: 'cancelled' });

    await owner.pushMutation({
      entityType: 'event',
      entityId,
      operation: 'update',
      values: { status: 'confirmed' },
      previousValues: { status: 'quoted' },
    });

    expect(await owner.findRecord('event', entityId)).toMatchObject({ status: 'confirmed' });
  });
});
