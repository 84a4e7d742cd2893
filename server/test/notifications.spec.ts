import { RecordingPushGateway } from '../dev/recording-push-gateway.js';
import { NotificationsService } from '../src/notifications/notifications.service.js';
import { createAttachment } from './support/test-files.js';
import { useTestServer } from './support/test-server.js';
import { createMember, createMutation, createOwner } from './support/test-user.js';

const pushGateway = new RecordingPushGateway();
const server = useTestServer(() => ({ pushGateway }));
let owner;
let member;
let eventId;

/** Returns the sends since the last call. */
async function takeSends() {
  await server.application.get(NotificationsService).waitUntilIdle();
  return pushGateway.sends.splice(0);
}

async function fetchMissedPayload(user, afterSequence = 0) {
  const response = await user.http
    .get('/notifications/missed')
    .query({ afterSequence })
    .expect(200);
  return response.body.payload;
}

function turnOffCategory(user, category) {
  const allCategories = { events: true, clients: true, requests: true, files: true };
  const notificationPreferences = { ...allCategories, [category]: false };
  return user.http.patch('/me').send({ notificationPreferences }).expect(200);
}

const moveEvent = (date = '2027-06-19') => owner.updateRecord('event', eventId, { date });

beforeEach(async () => {
  owner = await createOwner(server);
  eventId = await owner.createEvent({ title: 'Martin wedding' });
  member = await createMember(server, owner);
  await takeSends();
});

describe('push notifications', () => {
  it('tells the other member, and not the actor, who changed what', async () => {
    await moveEvent();

    expect(await takeSends()).toMatchObject([
      {
        userIds: [member.id],
        payload: {
          title: 'Martin wedding',
          body: expect.stringContaining('Alex Moreau moved the date to 19 June'),
          record: { entityType: 'event', entityId: eventId },
        },
      },
    ]);
  });

  it.each([
    ['events', () => moveEvent()],
    ['clients', () => owner.createRecord('client', { name: 'Tom Fischer' })],
    ['requests', () => owner.createRecord('request', { contactName: 'Tom', phone: '0639981234' })],
    ['files', () => createAttachment(owner, eventId)],
  ])('skips only the member who turned %s off', async (category, makeChange) => {
    const otherMember = await createMember(server, owner);
    await turnOffCategory(member, category);

    await makeChange();

    expect(await takeSends()).toMatchObject([{ userIds: [otherMember.id] }]);
  });

  it('makes one notification of a batch', async () => {
    const mutations = ['Ana', 'Ben', 'Cleo'].map((name) =>
      createMutation({ entityType: 'client', operation: 'create', values: { name } }),
    );

    await owner.pushMutations(mutations);

    const body = 'Alex Moreau added this client (and 2 more updates)';
    expect(await takeSends()).toMatchObject([{ payload: { title: 'Cleo', body, record: null } }]);
  });

  it('sends nothing for a repeated push', async () => {
    const values = { name: 'Ana' };
    const mutation = createMutation({ entityType: 'client', operation: 'create', values });

    await owner.pushMutations([mutation]);
    await owner.pushMutations([mutation]);

    expect(await takeSends()).toHaveLength(1);
  });

  it('loses no write and no Activity entry when the PushGateway fails', async () => {
    const send = vi.spyOn(pushGateway, 'send').mockRejectedValue(new Error('Gateway unavailable'));

    const result = await moveEvent('2027-06-19');
    await takeSends();

    expect(send).toHaveBeenCalledOnce();
    expect(result.statusCode).toBe(200);
    expect(await member.findRecord('event', eventId)).toMatchObject({ date: '2027-06-19' });
    const { body } = await member.http.get('/activities');
    expect(body.activities[0]).toMatchObject({ action: 'update', entityId: eventId });
  });

  it('answers a write while the PushGateway is still sending', async () => {
    let finishSend;
    const pendingSend = new Promise((resolve) => (finishSend = resolve));
    vi.spyOn(pushGateway, 'send').mockReturnValue(pendingSend);

    const result = await moveEvent();
    finishSend();

    expect(result.statusCode).toBe(200);
  });

  it("registers a device's token for the caller", async () => {
    await member.http.post('/device-tokens').send({ token: 'phone', platform: 'ios' }).expect(204);

    expect(pushGateway.registeredTokens).toMatchObject([
      { userId: member.id, token: 'phone', platform: 'ios' },
    ]);
  });
});

describe('GET /notifications/missed', () => {
  it('returns the payload that the push carried', async () => {
    await moveEvent();

    const [{ payload }] = await takeSends();
    expect(await fetchMissedPayload(member)).toEqual(payload);
  });

  it('leaves out the entries up to afterSequence', async () => {
    await moveEvent();
    const { sequence } = await fetchMissedPayload(member);

    expect(await fetchMissedPayload(member, sequence)).toBeNull();
  });

  it('leaves out the entries that the member has read', async () => {
    await moveEvent();
    const { sequence } = await fetchMissedPayload(member);

    await member.http.post('/activities/read').send({ sequence });

    expect(await fetchMissedPayload(member)).toBeNull();
  });

  it("leaves out the caller's own actions", async () => {
    await moveEvent();

    expect(await fetchMissedPayload(owner)).toBeNull();
  });
});
