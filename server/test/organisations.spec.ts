import { eq } from 'drizzle-orm';
import { events } from '../src/events/events.table.js';
import { useTestServer } from './support/test-server.js';
import {
  createMember,
  createOwner,
  createUser,
  signIn,
  TEST_PASSWORD,
  TestUser,
} from './support/test-user.js';

const server = useTestServer();

const DETAILS = { name: 'Northlight Sound', currency: 'EUR', timeZone: 'Europe/Paris' };

async function createTeam() {
  const owner = await createOwner(server);
  return { owner, member: await createMember(server, owner) };
}

async function listOwnerIds(user) {
  const memberships = await user.listRecords('membership');
  return memberships.filter(({ role }) => role === 'owner').map(({ userId }) => userId);
}

describe('organisation setup', () => {
  it('makes the creator the Owner', async () => {
    const user = await createUser(server);

    await user.http.post('/organisations').send(DETAILS).expect(201);

    expect(await listOwnerIds(user)).toEqual([user.id]);
  });

  it('refuses a second organisation', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.http.post('/organisations').send(DETAILS);

    expect(body).toMatchObject({ statusCode: 409, code: 'ALREADY_A_MEMBER' });
  });

  it('refuses to sync for a user without an organisation', async () => {
    const user = await createUser(server);

    const { body } = await user.http.get('/sync/pull');

    expect(body).toMatchObject({ statusCode: 403, code: 'ORGANISATION_REQUIRED' });
  });

  it.each([
    ['name', ' '],
    ['currency', 'EURO'],
    ['timeZone', 'Mars/Olympus'],
  ])('refuses the %s "%s"', async (field, value) => {
    const user = await createUser(server);

    const { body } = await user.http.post('/organisations').send({ ...DETAILS, [field]: value });

    expect(body).toMatchObject({ statusCode: 400, details: expect.stringContaining(field) });
  });
});

describe('Owner routes', () => {
  const ANY_ID = '00000000-0000-4000-8000-000000000000';

  it.each([
    ['patch', '/organisations/current'],
    ['delete', '/organisations/current'],
    ['patch', `/members/${ANY_ID}`],
    ['delete', `/members/${ANY_ID}`],
    ['get', '/invites'],
    ['post', '/invites'],
    ['delete', `/invites/${ANY_ID}`],
  ])('answers 403 to a member’s %s %s', async (method, path) => {
    const { member } = await createTeam();

    const { body } = await member.http[method](path);

    expect(body).toMatchObject({ statusCode: 403, code: 'OWNER_REQUIRED' });
  });
});

describe('organisation details', () => {
  it('syncs the Owner’s change of time zone to members', async () => {
    const { owner, member } = await createTeam();
    const { cursor } = await member.pullChanges();

    await owner.http.patch('/organisations/current').send({ timeZone: 'Asia/Kolkata' }).expect(200);

    const { changes } = await member.pullChanges(cursor);
    expect(changes).toMatchObject([{ record: { ...DETAILS, timeZone: 'Asia/Kolkata' } }]);
  });

  it('refuses an update without a known field', async () => {
    const owner = await createOwner(server);

    const response = await owner.http.patch('/organisations/current').send({ epoch: 'x' });

    expect(response.status).toBe(400);
  });
});

describe('member removal', () => {
  it('revokes the member’s token at once', async () => {
    const { owner, member } = await createTeam();

    await owner.http.delete(`/members/${member.id}`).expect(204);

    const { body } = await member.http.get('/sync/pull');
    expect(body).toMatchObject({ statusCode: 401, code: 'MEMBERSHIP_ENDED' });
  });

  it('syncs the removal to the team', async () => {
    const { owner, member } = await createTeam();
    const { cursor } = await owner.pullChanges();

    await owner.http.delete(`/members/${member.id}`);

    const { changes } = await owner.pullChanges(cursor);
    expect(changes).toMatchObject([{ entityType: 'membership', record: null }]);
  });

  it('keeps the old token revoked after the user joins another organisation', async () => {
    const { owner, member } = await createTeam();
    await owner.http.delete(`/members/${member.id}`);
    const newSession = new TestUser(server, (await signIn(server, member.email)).body);

    await newSession.http.post('/organisations').send(DETAILS).expect(201);

    expect((await member.http.get('/sync/pull')).status).toBe(401);
  });

  it('refuses to remove the Owner', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.http.delete(`/members/${owner.id}`);

    expect(body).toMatchObject({ statusCode: 409, code: 'OWNER_CANNOT_BE_REMOVED' });
  });

  it('answers 404 for a member of another organisation', async () => {
    const { member } = await createTeam();
    const otherOwner = await createOwner(server);

    expect((await otherOwner.http.delete(`/members/${member.id}`)).status).toBe(404);
  });

  it('answers 400 for a malformed userId', async () => {
    const owner = await createOwner(server);

    expect((await owner.http.delete('/members/sam')).status).toBe(400);
  });
});

describe('ownership transfer', () => {
  function transferOwnership(owner, newOwner) {
    return owner.http.patch(`/members/${newOwner.id}`).send({ role: 'owner' });
  }

  it('swaps the two roles', async () => {
    const { owner, member } = await createTeam();

    await transferOwnership(owner, member).expect(204);

    expect(await listOwnerIds(owner)).toEqual([member.id]);
  });

  it('leaves one Owner after concurrent transfers', async () => {
    const { owner, member } = await createTeam();
    const secondMember = await createMember(server, owner);

    await Promise.all([transferOwnership(owner, member), transferOwnership(owner, secondMember)]);

    expect(await listOwnerIds(owner)).toHaveLength(1);
  });

  it('answers 404 for a member of another organisation', async () => {
    const { member } = await createTeam();

    expect((await transferOwnership(await createOwner(server), member)).status).toBe(404);
  });

  it('refuses to demote the Owner without a successor', async () => {
    const owner = await createOwner(server);

    const response = await owner.http.patch(`/members/${owner.id}`).send({ role: 'member' });

    expect(response.status).toBe(400);
  });
});

describe('organisation deletion', () => {
  function deleteOrganisation(owner, password = TEST_PASSWORD) {
    return owner.http.delete('/organisations/current').send({ password });
  }

  it('deletes its own records and no others', async () => {
    const [owner, otherOwner] = [await createOwner(server), await createOwner(server)];
    await owner.createEvent();
    await otherOwner.createEvent();

    await deleteOrganisation(owner).expect(204);

    expect(await server.database.$count(events, eq(events.orgId, owner.orgId))).toBe(0);
    expect(await otherOwner.listRecords('event')).toHaveLength(1);
  });

  it('revokes the tokens of its members', async () => {
    const { owner, member } = await createTeam();

    await deleteOrganisation(owner);

    expect((await member.http.get('/me')).body.code).toBe('MEMBERSHIP_ENDED');
  });

  it('keeps the accounts of its members', async () => {
    const { owner, member } = await createTeam();

    await deleteOrganisation(owner);

    expect((await signIn(server, member.email)).body.user).toMatchObject({ orgId: null });
  });

  it('refuses a wrong password', async () => {
    const owner = await createOwner(server);

    const { body } = await deleteOrganisation(owner, 'wrong password');

    expect(body).toMatchObject({ statusCode: 403, code: 'INCORRECT_PASSWORD' });
  });
});
