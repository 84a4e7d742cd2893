import { eq, sql } from 'drizzle-orm';
import { invites } from '../src/invites/invites.table.js';
import { useTestServer } from './support/test-server.js';
import { createMember, createOwner, createUser, TEST_PASSWORD } from './support/test-user.js';

const server = useTestServer();

async function createInvite() {
  const owner = await createOwner(server);
  const { body: invite } = await owner.http.post('/invites').expect(201);
  return { owner, invite };
}

async function acceptAsNewUser(code) {
  const user = await createUser(server);
  return user.http.post('/invites/accept').send({ code });
}

describe('invites', () => {
  it('generates 8 characters without look-alikes', async () => {
    const owner = await createOwner(server);

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => owner.http.post('/invites')),
    );

    for (const { body } of responses) expect(body.code).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
  });

  it('adds the user with the role member', async () => {
    const { owner, invite } = await createInvite();

    const { body: user } = await acceptAsNewUser(invite.code);

    expect(await owner.listRecords('membership')).toContainEqual(
      expect.objectContaining({ userId: user.id, role: 'member' }),
    );
  });

  it('ignores case, spaces and hyphens in the code', async () => {
    const { owner, invite } = await createInvite();
    const typedCode = ` ${invite.code.slice(0, 4)}-${invite.code.slice(4)} `.toLowerCase();

    expect((await acceptAsNewUser(typedCode)).body.orgId).toBe(owner.orgId);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const { invite } = await createInvite();

    const responses = await Promise.all([
      acceptAsNewUser(invite.code),
      acceptAsNewUser(invite.code),
    ]);

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([200, 404]));
  });

  it.each([
    [200, '6 days 22 hours'],
    [404, '7 days 2 hours'],
  ])('answers %i to a code that is %s old', async (expectedStatus, age) => {
    const { invite } = await createInvite();
    await server.database
      .update(invites)
      .set({ expiresAt: sql`${invites.expiresAt} - ${age}::interval` })
      .where(eq(invites.id, invite.id));

    expect((await acceptAsNewUser(invite.code)).status).toBe(expectedStatus);
  });

  it('keeps a code usable after refusing a member of another organisation', async () => {
    const { invite } = await createInvite();
    const otherOwner = await createOwner(server);

    await otherOwner.http.post('/invites/accept').send({ code: invite.code }).expect(409);

    expect((await acceptAsNewUser(invite.code)).status).toBe(200);
  });

  it('keeps a code used after its user deletes their account', async () => {
    const { invite } = await createInvite();
    const user = await createUser(server);
    await user.http.post('/invites/accept').send({ code: invite.code }).expect(200);

    await user.http.delete('/me').send({ password: TEST_PASSWORD }).expect(204);

    expect((await acceptAsNewUser(invite.code)).status).toBe(404);
  });

  it.each(['ABC', 'ABCDEFG\0', 12345678])('refuses the malformed code %j', async (code) => {
    expect((await acceptAsNewUser(code)).status).toBe(400);
  });

  it('lists only the organisation’s unused invites', async () => {
    const { owner, invite } = await createInvite();
    await createMember(server, owner);
    await createInvite();

    expect((await owner.http.get('/invites')).body).toEqual([invite]);
  });

  it('refuses a revoked code', async () => {
    const { owner, invite } = await createInvite();

    await owner.http.delete(`/invites/${invite.id}`).expect(204);

    expect((await acceptAsNewUser(invite.code)).status).toBe(404);
  });

  it('answers 404 to revoking another organisation’s invite', async () => {
    const { invite } = await createInvite();
    const otherOwner = await createOwner(server);

    expect((await otherOwner.http.delete(`/invites/${invite.id}`)).status).toBe(404);
  });
});
