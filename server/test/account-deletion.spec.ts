import { useTestServer } from './support/test-server.js';
import {
  createMember,
  createOwner,
  createUser,
  signIn,
  TEST_PASSWORD,
} from './support/test-user.js';

const server = useTestServer();

describe('account deletion', () => {
  function deleteAccount(user, password = TEST_PASSWORD) {
    return user.http.delete('/me').send({ password });
  }

  it('deletes a user who has no organisation', async () => {
    const user = await createUser(server);

    await deleteAccount(user).expect(204);

    expect((await signIn(server, user.email)).status).toBe(401);
  });

  it('refuses a wrong password', async () => {
    const user = await createUser(server);

    const { body } = await deleteAccount(user, 'wrong password');

    expect(body).toMatchObject({ statusCode: 403, code: 'INCORRECT_PASSWORD' });
  });

  it('keeps the records that a deleted member created', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner);
    const eventId = await member.createEvent();

    await deleteAccount(member).expect(204);

    expect(await owner.listRecords('event')).toMatchObject([{ id: eventId }]);
  });

  it('removes a deleted member from the team', async () => {
    const owner = await createOwner(server);

    await deleteAccount(await createMember(server, owner));

    expect(await owner.listRecords('membership')).toMatchObject([{ userId: owner.id }]);
  });

  it('tells the deleted member’s devices to drop the organisation’s data', async () => {
    const member = await createMember(server, await createOwner(server));

    await deleteAccount(member);

    expect((await member.http.get('/me')).body.code).toBe('MEMBERSHIP_ENDED');
  });

  it('refuses an Owner who has members', async () => {
    const owner = await createOwner(server);
    await createMember(server, owner);

    const { body } = await deleteAccount(owner);

    expect(body).toMatchObject({ statusCode: 409, code: 'OWNERSHIP_TRANSFER_REQUIRED' });
  });

  it('deletes the organisation with its only member', async () => {
    const owner = await createOwner(server);
    await owner.createEvent();

    await deleteAccount(owner).expect(204);

    const { rows } = await server.database.$client.query(
      'select id from organisations where id = $1',
      [owner.orgId],
    );
    expect(rows).toEqual([]);
  });
});
