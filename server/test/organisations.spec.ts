import { eq } from 'drizzle-orm';
import { events } from '../src/events/events.table.js';
import { useTestServer } from './support/test-server.js';
import { createOwner, createTeam, createUser, signIn, TEST_PASSWORD } from './support/test-user.js';

const server = useTestServer();

const DETAILS = { name: 'Northlight Sound', currency: 'EUR', timeZone: 'Europe/Paris' };

describe('organisation setup', () => {
  it('makes the creator the Owner', async () => {
    const user = await createUser(server);

    await user.http.post('/organisations').send(DETAILS).expect(201);

    expect(await user.listRecords('membership')).toMatchObject([
      { userId: user.id, role: 'owner' },
    ]);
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
    const { member } = await createTeam(server);

    const { body } = await member.http[method](path);

    expect(body).toMatchObject({ statusCode: 403, code: 'OWNER_REQUIRED' });
  });
});

describe('organisation details', () => {
  it('syncs the Owner’s change of time zone to members', async () => {
    const { owner, member } = await createTeam(server);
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
    const { owner, member } = await createTeam(server);

    await deleteOrganisation(owner);

    expect((await member.http.get('/me')).body.code).toBe('MEMBERSHIP_ENDED');
  });

  it('keeps the accounts of its members', async () => {
    const { owner, member } = await createTeam(server);

    await deleteOrganisation(owner);

    expect((await signIn(server, member.email)).body.user).toMatchObject({ orgId: null });
  });

  it('refuses a wrong password', async () => {
    const owner = await createOwner(server);

    const { body } = await deleteOrganisation(owner, 'wrong password');

    expect(body).toMatchObject({ statusCode: 403, code: 'INCORRECT_PASSWORD' });
  });
});
