import { useTestServer } from './support/test-server.js';
import { createMember, createOwner, createTeam, signIn, TestUser } from './support/test-user.js';

const server = useTestServer();

async function listOwnerIds(user) {
  const memberships = await user.listRecords('membership');
  return memberships.filter(({ role }) => role === 'owner').map(({ userId }) => userId);
}

describe('member removal', () => {
  it('revokes the member’s token at once', async () => {
    const { owner, member } = await createTeam(server);

    await owner.http.delete(`/members/${member.id}`).expect(204);

    const { body } = await member.http.get('/sync/pull');
    expect(body).toMatchObject({ statusCode: 401, code: 'MEMBERSHIP_ENDED' });
  });

  it('syncs the removal to the team', async () => {
    const { owner, member } = await createTeam(server);
    const { cursor } = await owner.pullChanges();

    await owner.http.delete(`/members/${member.id}`);

    const { changes } = await owner.pullChanges(cursor);
    expect(changes).toMatchObject([{ entityType: 'membership', record: null }]);
  });

  it('keeps the old token revoked after the user joins another organisation', async () => {
    const { owner, member } = await createTeam(server);
    await owner.http.delete(`/members/${member.id}`);
    const newSession = new TestUser(server, (await signIn(server, member.email)).body);
    const details = { name: 'Bassline', currency: 'EUR', timeZone: 'Europe/Paris' };

    await newSession.http.post('/organisations').send(details).expect(201);

    expect((await member.http.get('/sync/pull')).status).toBe(401);
  });

  it('refuses to remove the Owner', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.http.delete(`/members/${owner.id}`);

    expect(body).toMatchObject({ statusCode: 409, code: 'OWNER_CANNOT_BE_REMOVED' });
  });

  it('answers 404 for a member of another organisation', async () => {
    const { member } = await createTeam(server);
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
    const { owner, member } = await createTeam(server);

    await transferOwnership(owner, member).expect(204);

    expect(await listOwnerIds(owner)).toEqual([member.id]);
  });

  it('leaves one Owner after concurrent transfers', async () => {
    const { owner, member } = await createTeam(server);
    const secondMember = await createMember(server, owner);

    await Promise.all([transferOwnership(owner, member), transferOwnership(owner, secondMember)]);

    expect(await listOwnerIds(owner)).toHaveLength(1);
  });

  it('answers 404 for a member of another organisation', async () => {
    const { member } = await createTeam(server);

    expect((await transferOwnership(await createOwner(server), member)).status).toBe(404);
  });

  it('refuses to demote the Owner without a successor', async () => {
    const owner = await createOwner(server);

    const response = await owner.http.patch(`/members/${owner.id}`).send({ role: 'member' });

    expect(response.status).toBe(400);
  });
});
