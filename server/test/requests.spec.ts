import { eq } from 'drizzle-orm';
import { activities } from '../src/activities/activities.table.js';
import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();

async function createConvertedRequest(user) {
  const requestId = await user.createRecord('request', { contactName: 'Nora Blanc' });
  const eventId = await user.createEvent({ requestId });
  await user.updateRecord('request', requestId, { status: 'converted', eventId });
  return { requestId, eventId };
}

describe('requests', () => {
  let owner;

  beforeAll(async () => {
    owner = await createOwner(server);
  });

  it('fills the omitted fields of a new request with defaults', async () => {
    const requestId = await owner.createRecord('request', { contactName: 'Nora Blanc' });

    expect(await owner.findRecord('request', requestId)).toMatchObject({
      phone: null,
      email: null,
      wishedDate: null,
      eventType: '',
      message: '',
      status: 'new',
      eventId: null,
      receivedAt: expect.stringMatching(/^\d{4}-.+Z$/),
    });
  });

  it('keeps the time at which an offline device received the request', async () => {
    const receivedAt = '2027-01-04T09:30:00.000Z';

    const id = await owner.createRecord('request', { contactName: 'Nora Blanc', receivedAt });

    expect(await owner.findRecord('request', id)).toMatchObject({ receivedAt });
  });

  it('writes an Activity entry for a new request', async () => {
    const requestId = await owner.createRecord('request', { contactName: 'Nora Blanc' });

    const entries = await server.database
      .select()
      .from(activities)
      .where(eq(activities.entityId, requestId));
    expect(entries).toMatchObject([{ action: 'create', entityLabel: 'Nora Blanc' }]);
  });

  it('links a converted request and its event to each other', async () => {
    const { requestId, eventId } = await createConvertedRequest(owner);

    expect(await owner.findRecord('request', requestId)).toMatchObject({ eventId });
    expect(await owner.findRecord('event', eventId)).toMatchObject({ requestId });
  });

  it('keeps the event when its request is deleted', async () => {
    const { requestId, eventId } = await createConvertedRequest(owner);

    await owner.deleteRecord('request', requestId);

    expect(await owner.findRecord('event', eventId)).toMatchObject({ requestId: null });
  });

  it('accepts an event converted offline from a request that was deleted meanwhile', async () => {
    const requestId = await owner.createRecord('request', { contactName: 'Nora Blanc' });
    await owner.deleteRecord('request', requestId);

    const eventId = await owner.createEvent({ requestId });

    expect(await owner.findRecord('event', eventId)).toMatchObject({ requestId: null });
  });

  it('keeps the request when its event is deleted', async () => {
    const { requestId, eventId } = await createConvertedRequest(owner);

    await owner.deleteRecord('event', eventId);

    expect(await owner.findRecord('request', requestId)).toMatchObject({ eventId: null });
  });

  it("refuses a link to another organisation's event", async () => {
    const otherOwner = await createOwner(server);
    const eventId = await otherOwner.createEvent();
    const requestId = await owner.createRecord('request', { contactName: 'Nora Blanc' });

    const result = await owner.updateRecord('request', requestId, { status: 'converted', eventId });

    expect(result).toMatchObject({ statusCode: 404 });
  });
});
