import { useTestServer } from './support/test-server.js';
import { createMember, createMutation, createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;
let member;

beforeAll(async () => {
  owner = await createOwner(server);
  member = await createMember(server, owner);
});

/** A payment from a device that shows nothing received yet. */
function createPayment(eventId, paymentAmount) {
  return createMutation({
    entityType: 'event',
    entityId: eventId,
    operation: 'update',
    values: { balanceReceivedAmount: paymentAmount },
    previousValues: { balanceReceivedAmount: '0.00' },
    paymentAmount,
  });
}

/** Returns the event after the Owner and the member each record a payment without syncing. */
async function recordConcurrentPayments(eventValues, ownerAmount, memberAmount) {
  const eventId = await owner.createEvent(eventValues);
  await owner.pushMutations([createPayment(eventId, ownerAmount)]);
  await member.pushMutations([createPayment(eventId, memberAmount)]);
  return owner.findRecord('event', eventId);
}

describe('concurrent payments', () => {
  it.each([
    ['different amounts', '100.10', '250.20', '350.30'],
    ['equal amounts', '100.00', '100.00', '200.00'],
    ['amounts that together exceed the fee', '1200.00', '1200.00', '2400.00'],
  ])('add up for %s', async (_description, ownerAmount, memberAmount, expectedAmount) => {
    const event = await recordConcurrentPayments({ fee: '1200.00' }, ownerAmount, memberAmount);

    expect(event).toMatchObject({ depositPaid: false, balanceReceivedAmount: expectedAmount });
  });

  it.each([
    ['each covers it', '500.00', '400.00', '600.00'],
    ['they cover it only together', '200.00', '150.00', '50.00'],
  ])('settle the deposit once when %s', async (_description, first, second, expectedAmount) => {
    const values = { fee: '1200.00', depositAmount: '300.00' };

    const event = await recordConcurrentPayments(values, first, second);

    expect(event).toMatchObject({ depositPaid: true, balanceReceivedAmount: expectedAmount });
  });

  it('write no conflict entry', async () => {
    await recordConcurrentPayments({ fee: '1200.00' }, '100.00', '250.00');

    const activities = [...(await owner.listActivities()), ...(await member.listActivities())];

    expect(activities.map((activity) => activity.action)).not.toContain('conflict');
  });
});

describe('a payment', () => {
  it('counts once when its push is repeated', async () => {
    const eventId = await owner.createEvent({ fee: '1200.00' });
    const payment = createPayment(eventId, '100.00');
    await owner.pushMutations([payment]);

    await owner.pushMutations([payment]);

    expect((await owner.findRecord('event', eventId)).balanceReceivedAmount).toBe('100.00');
  });

  it('is refused when paymentAmount is negative', async () => {
    const eventId = await owner.createEvent({ fee: '1200.00' });

    const [result] = await owner.pushMutations([createPayment(eventId, '-100.00')]);

    expect(result).toMatchObject({
      statusCode: 400,
      details: expect.stringContaining('paymentAmount'),
    });
  });
});
