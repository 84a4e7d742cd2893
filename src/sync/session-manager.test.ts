import { Refusal } from '@dev/api/route';
import { createTestClient, TEST_ORG_ID } from '@test/factories';
import { createSyncedDevice, recordPushes } from '@test/sync-fixture';
import { draftUpdate } from './mutation-drafts';

const client = createTestClient({ name: 'Léa Martin' });
const draftRename = (name) => draftUpdate('client', client, { name });

let server;
let device;

beforeEach(async () => {
  ({ server, device } = await createSyncedDevice({ client: [client] }));
});

async function saveOfflineThenExpireToken(...drafts) {
  server.isReachable = false;
  await device.save(...drafts);
  await device.sync();
  server.database.accountsByToken.clear();
  server.isReachable = true;
  await device.sync();
}

describe('launch', () => {
  it('shows the cached records while no request has been answered', async () => {
    server.routes['GET /sync/pull'] = () => new Promise(() => {});

    await device.restart();

    expect(device.listRecords('client')).toEqual([client]);
  });

  it('opens with the lock on when the device settings are corrupt', async () => {
    await device.workspace.storage.write([['device-settings-v1', '{"biom']]);

    await device.restart();

    expect(device.state.deviceSettings.biometricsEnabled).toBe(true);
  });

  it('goes to Sign in when the stored session is corrupt', async () => {
    await device.services.secureStore.write('session-v1', '{"tok');

    await device.restart();

    expect(device.session).toEqual({ status: 'signedOut' });
  });
});

describe('a 401', () => {
  it("signs out with the server's message", async () => {
    await saveOfflineThenExpireToken();

    expect(device.session).toEqual({ status: 'signedOut', notice: 'Please sign in again.' });
  });

  it('keeps three offline edits, which apply once when the same user signs in', async () => {
    await saveOfflineThenExpireToken(
      draftRename('Léa Dubois'),
      draftUpdate('client', client, { company: 'Dubois & Co' }),
      draftUpdate('client', client, { notes: 'Call first' }),
    );
    const pushes = recordPushes(server);

    await device.signIn(server.database.createSession(server.owner));

    expect(pushes.flat()).toHaveLength(3);
    expect(server.listRecords('client')).toMatchObject([
      { name: 'Léa Dubois', company: 'Dubois & Co', notes: 'Call first' },
    ]);
  });

  it('neither shows nor sends the edits when another user signs in', async () => {
    await saveOfflineThenExpireToken(draftRename('Léa Dubois'));
    const member = server.database.createAccount({ email: 'sam@example.com', displayName: 'Sam' });
    server.database.addMember(member, TEST_ORG_ID, 'member');

    await device.signIn(server.database.createSession(member));

    expect(device.listRecords('client')).toEqual([client]);
  });
});

describe('losing the membership', () => {
  it("clears the phone's data", async () => {
    server.routes['GET /sync/pull'] = () => {
      throw new Refusal(401, 'MEMBERSHIP_ENDED', "You're no longer a member.");
    };

    await device.sync();

    expect(device.session.status).toBe('signedOut');
    expect(device.storage.values.size).toBe(0);
  });

  it("clears the phone's data at the next sign-in if the token had expired", async () => {
    await saveOfflineThenExpireToken();

    await device.signIn(server.database.createSession({ ...server.owner, orgId: null }));

    expect(device.storage.values.size).toBe(0);
  });
});

describe('sign-out', () => {
  it('clears the token and the data without a connection', async () => {
    server.isReachable = false;
    await device.save(draftRename('Léa Dubois'));

    await device.sessionManager.signOut();

    expect(device.storage.values.size).toBe(0);
    expect(device.services.secureStore.values.size).toBe(0);
  });

  it('stores nothing from a pull that is answered afterwards', async () => {
    const { workspace } = device;
    const pullPage = server.routes['GET /sync/pull'];
    server.database.setRecord(TEST_ORG_ID, 'client', client.id, { ...client, name: 'Zoé' });
    server.routes['GET /sync/pull'] = async (request) => {
      const page = pullPage(request);
      await device.sessionManager.signOut();
      return page;
    };

    await workspace.sync();

    expect(device.storage.values.size).toBe(0);
  });

  it('revokes the token', async () => {
    await device.sessionManager.signOut();
    await device.sync();

    expect(server.database.accountsByToken.size).toBe(0);
  });
});
