import { useTestServer } from './support/test-server.js';
import { createMember, createMutation, createOwner, createTeam } from './support/test-user.js';

const server = useTestServer();

async function getFeedPage(user, cursor?) {
  const response = await user.http.get('/activities').query({ cursor }).expect(200);
  return response.body;
}

function pushClientsTogether(user, clientCount) {
  return user.pushMutations(
    Array.from({ length: clientCount }, (_, index) =>
      createMutation({ entityType: 'client', operation: 'create', values: { name: `${index}` } }),
    ),
  );
}

async function createClients(user, clientCount) {
  for (let index = 0; index < clientCount; index++) {
    await user.createRecord('client', { name: `${index}` });
  }
}

function markRead(user, sequence) {
  return user.http.post('/activities/read').send({ sequence }).expect(204);
}

describe('GET /activities', () => {
  it('says who did what to which record', async () => {
    const { owner, member } = await createTeam(server);
    const eventId = await owner.createEvent({ title: 'Martin wedding', fee: '1200' });

    await member.updateRecord('event', eventId, { fee: '1300' });

    expect((await getFeedPage(owner)).activities[0]).toMatchObject({
      actorId: member.id,
      actorName: 'Sam Okafor',
      action: 'update',
      description: 'changed the fee to €1,300',
      entityType: 'event',
      entityId: eventId,
      entityLabel: 'Martin wedding',
    });
  });

  it('keeps the name of a deleted record', async () => {
    const owner = await createOwner(server);
    const clientId = await owner.createRecord('client', { name: 'Léa Martin' });

    await owner.deleteRecord('client', clientId);

    expect((await getFeedPage(owner)).activities).toMatchObject([
      { entityLabel: 'Léa Martin', description: 'deleted this client' },
      { entityLabel: 'Léa Martin', description: 'added this client' },
    ]);
  });

  it('pages newest first, without a gap or a repeat when entries arrive in between', async () => {
    const owner = await createOwner(server);
    await createClients(owner, 32);
    const firstPage = await getFeedPage(owner);
    await owner.createRecord('client', { name: 'Léa Martin' });

    const secondPage = await getFeedPage(owner, firstPage.nextCursor);

    expect(firstPage.activities.at(-1).entityLabel).toBe('2');
    expect(secondPage.activities.map((entry) => entry.entityLabel)).toEqual(['1', '0']);
  });

  it('has no next cursor on a last page that is exactly full', async () => {
    const owner = await createOwner(server);
    await createClients(owner, 30);

    expect((await getFeedPage(owner)).nextCursor).toBeNull();
  });

  it('refuses a malformed cursor', async () => {
    const owner = await createOwner(server);

    const response = await owner.http.get('/activities').query({ cursor: 'page-2' });

    expect(response.body).toMatchObject({ statusCode: 400, code: 'INVALID_INPUT' });
  });

  it("omits another organisation's entries", async () => {
    const owner = await createOwner(server);
    await createClients(await createOwner(server), 1);

    expect(await getFeedPage(owner)).toEqual({ activities: [], unreadCount: 0, nextCursor: null });
  });

  it('shows a conflict, with the overwritten value, only to the member who lost it', async () => {
    const { owner, member } = await createTeam(server);
    const eventId = await owner.createEvent({ fee: '1200' });
    await member.updateRecord('event', eventId, { fee: '1300' });

    await owner.pushMutation({
      entityType: 'event',
      entityId: eventId,
      operation: 'update',
      values: { fee: '1400.00' },
      previousValues: { fee: '1200.00' },
    });

    const findConflicts = async (user) =>
      (await getFeedPage(user)).activities.filter((entry) => entry.action === 'conflict');
    expect(await findConflicts(member)).toMatchObject([
      { actorId: owner.id, changes: { fee: { from: '1300.00', to: '1400.00' } } },
    ]);
    expect(await findConflicts(owner)).toEqual([]);
  });
});

describe('bulk creates', () => {
  it('writes one entry for more than 20 clients in one push', async () => {
    const owner = await createOwner(server);

    await pushClientsTogether(owner, 21);

    expect(await owner.listActivities()).toMatchObject([
      { entityLabel: '20', description: 'added this client and 20 others' },
    ]);
  });

  it('writes an entry per client for 20 clients in one push', async () => {
    const owner = await createOwner(server);

    await pushClientsTogether(owner, 20);

    expect(await owner.listActivities()).toHaveLength(20);
  });
});

describe('unread entries', () => {
  it("counts colleagues' entries and not the member's own", async () => {
    const { owner, member } = await createTeam(server);
    await createClients(owner, 2);
    await createClients(member, 1);

    const { activities, unreadCount } = await getFeedPage(member);

    expect(unreadCount).toBe(2);
    expect(activities.map((entry) => entry.isUnread)).toEqual([false, true, true]);
  });

  it('excludes the entries from before the member joined', async () => {
    const owner = await createOwner(server);
    await createClients(owner, 2);

    const member = await createMember(server, owner);

    expect((await getFeedPage(member)).unreadCount).toBe(0);
  });

  it('stops counting at 100', async () => {
    const { owner, member } = await createTeam(server);
    await createClients(owner, 101);

    expect((await getFeedPage(member)).unreadCount).toBe(100);
  });

  it('leaves unread the entries after the one that was marked read', async () => {
    const { owner, member } = await createTeam(server);
    await createClients(owner, 3);
    const { activities } = await getFeedPage(member);

    await markRead(member, activities[1].sequence);

    expect((await getFeedPage(member)).unreadCount).toBe(1);
  });

  it("does not change a colleague's count", async () => {
    const { owner, member } = await createTeam(server);
    await createClients(member, 1);
    const { activities } = await getFeedPage(member);

    await markRead(member, activities[0].sequence);

    expect((await getFeedPage(owner)).unreadCount).toBe(1);
  });

  it('ignores a receipt that is older than the marker', async () => {
    const { owner, member } = await createTeam(server);
    await createClients(owner, 2);
    const { activities } = await getFeedPage(member);
    await markRead(member, activities[0].sequence);

    await markRead(member, activities[1].sequence);

    expect((await getFeedPage(member)).unreadCount).toBe(0);
  });

  it('does not let a receipt cover future entries', async () => {
    const { owner, member } = await createTeam(server);
    await markRead(member, Number.MAX_SAFE_INTEGER);

    await createClients(owner, 1);

    expect((await getFeedPage(member)).unreadCount).toBe(1);
  });
});
