import { randomUUID } from 'node:crypto';
import { selectRefusedEntries } from '@/store/sync-selectors';
import { draftCreate, draftUpdate } from '@/sync/mutation-drafts';
import { createOwner } from '@test/real-server/accounts';
import { runServerCommand } from '@test/real-server/server-process';
import { setUpRealServer } from '@test/reliability/real-server-fixture';
import { expectNoLostWrite, runUnderLoad } from '@test/reliability/run-under-load';
import { signInOnDevice } from '@test/test-device';
import { setUpPostgresCluster } from './postgres-cluster';

const cluster = setUpPostgresCluster();

describe('a restart of PostgreSQL under load', () => {
  const context = setUpRealServer(() => cluster.url);

  it.each(['fast', 'immediate'])('loses no acknowledged write in %s mode', async (mode) => {
    const loads = await runUnderLoad(context.server, () =>
      cluster.runControlCommand('restart', `--mode=${mode}`),
    );

    await expectNoLostWrite(loads, context.deployment.pool);
  });
});

describe('a restore, with a phone that was ahead of the backup', () => {
  const context = setUpRealServer(() => cluster.url);
  let owner;
  let device;

  const draftClient = (name) => draftCreate('client', randomUUID(), { name });
  const listNames = (clients) => clients.map((client) => client.name).sort();

  // These two functions run the commands of docs/deployment.md.
  function backUpDatabase() {
    const { databaseUrl } = context.deployment;
    return cluster.runTool('pg_dump', '--format=custom', '--file=cuebook.dump', databaseUrl);
  }

  async function restoreDatabase() {
    const { databaseUrl } = context.deployment;
    const options = ['--clean', '--if-exists', '--create', '--exit-on-error'];
    await cluster.runTool('pg_restore', ...options, `--dbname=${cluster.url}`, 'cuebook.dump');
    await runServerCommand('migrate', databaseUrl);
    await runServerCommand('rotate-epoch', databaseUrl);
  }

  beforeEach(async () => {
    owner = await createOwner(context.server);
    device = await signInOnDevice({ baseUrl: context.server.url }, owner.session);
    await device.save(draftClient('Before the backup'));
    await device.sync();
    await backUpDatabase();
    const lostClient = draftClient('After the backup');
    await device.save(lostClient);
    await device.sync();

    await context.server.stop();
    await device.save(
      draftClient('During the outage'),
      draftUpdate('client', device.findRecord('client', lostClient.entityId), { notes: 'Call' }),
    );
    await restoreDatabase();
    await context.startServerAgain();
    await device.sync();
  });

  it("leaves the phone and the server with the backup and the phone's unsent changes", async () => {
    const serverClients = await owner.listRecords('client');

    const expectedNames = ['Before the backup', 'During the outage'];
    expect(listNames(serverClients)).toEqual(expectedNames);
    expect(listNames(device.listRecords('client'))).toEqual(expectedNames);
  });

  it('lists an unsent edit of a record that the backup lacks under "Not saved"', () => {
    expect(selectRefusedEntries(device.state)).toMatchObject([
      { mutation: { values: { notes: 'Call' } } },
    ]);
  });
});
