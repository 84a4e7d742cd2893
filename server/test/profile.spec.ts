import { useTestServer } from './support/test-server.js';
import { createMember, createOwner, createUser } from './support/test-user.js';

const server = useTestServer();

describe('profile', () => {
  it('syncs a new display name to colleagues', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner);
    const { cursor } = await owner.pullChanges();

    await member.http.patch('/me').send({ displayName: 'DJ Sam' }).expect(200);

    const { changes } = await owner.pullChanges(cursor);
    expect(changes).toMatchObject([
      { entityType: 'membership', record: { displayName: 'DJ Sam' } },
    ]);
  });

  it('renames a user who has no organisation', async () => {
    const user = await createUser(server);

    const { body } = await user.http.patch('/me').send({ displayName: 'DJ Alex' });

    expect(body.displayName).toBe('DJ Alex');
  });

  it('changes only the notification categories that each request names', async () => {
    const user = await createUser(server);

    await user.http.patch('/me').send({ notificationPreferences: { clients: false } });
    await user.http.patch('/me').send({ notificationPreferences: { files: false } });

    const { body } = await user.http.get('/me');
    expect(body.notificationPreferences).toEqual({
      events: true,
      clients: false,
      requests: true,
      files: false,
    });
  });

  it.each([
    { displayName: '' },
    { notificationPreferences: { events: 'no' } },
    { notificationPreferences: { invoices: true } },
  ])('refuses the update %j', async (update) => {
    const user = await createUser(server);

    expect((await user.http.patch('/me').send(update)).status).toBe(400);
  });
});
