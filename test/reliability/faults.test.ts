import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { draftCreate } from '@/sync/mutation-drafts';
import { createOwner } from '@test/real-server/accounts';
import { createMutation } from '@test/real-server/api-user';
import { signInOnDevice } from '@test/test-device';
import { setUpRealServer } from './real-server-fixture';
import { expectNoLostWrite, runUnderLoad } from './run-under-load';
import { waitUntil } from './wait-until';

const context = setUpRealServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(context.server);
});

const runQuery = (text, values?) => context.deployment.pool.query(text, values);
const draftClient = (name) => draftCreate('client', randomUUID(), { name });

async function listColumn(tableName, columnName) {
  const { rows } = await runQuery(`select * from ${tableName} where org_id = $1`, [owner.orgId]);
  return rows.map((row) => row[columnName]).sort();
}

/** Calls `startPush`, and holds the push before its commit until `interruptPush` has ended. */
async function interruptPushBeforeCommit(startPush, interruptPush) {
  const lockHolder = await context.deployment.pool.connect();
  await lockHolder.query('begin; lock table mutation_results in share mode');
  const pushResult = startPush();
  await waitUntil(async () => {
    const { rowCount } = await runQuery(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount === 1;
  });
  await interruptPush();
  await lockHolder.query('rollback');
  lockHolder.release();
  return pushResult;
}

/** Sends the start of a file, and resolves once the server is writing it to disk. */
async function startUpload(eventId) {
  const upload = request(`${context.server.url}/events/${eventId}/attachments`, {
    method: 'POST',
    headers: { ...owner.headers, 'Content-Type': 'multipart/form-data; boundary=boundary' },
  });
  upload.on('error', () => {});
  upload.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  upload.write(Buffer.alloc(100_000));
  const incomingDirectory = path.join(context.deployment.storageDirectory, 'incoming');
  await waitUntil(async () => (await readdir(incomingDirectory)).length > 0);
}

describe('a killed server', () => {
  it('applies an interrupted push once, when the device retries by itself', async () => {
    const device = await signInOnDevice({ baseUrl: context.server.url }, owner.session);

    await interruptPushBeforeCommit(
      () => device.save(draftClient('Léa'), draftClient('Zoé')),
      () => context.server.stop('SIGKILL'),
    );
    await context.startServerAgain();
    await waitUntil(() => device.state.outbox.length === 0);

    expect(await listColumn('clients', 'name')).toEqual(['Léa', 'Zoé']);
    expect(await listColumn('activities', 'entity_label')).toEqual(['Léa', 'Zoé']);
  });

  it('lists no interrupted upload, and stores its retry', async () => {
    const eventId = await owner.createEvent();
    const attachmentId = randomUUID();
    await startUpload(eventId);

    await context.server.stop('SIGKILL');
    await context.startServerAgain();
    await owner.uploadFile(eventId, 'Signed', { id: attachmentId });

    expect(await listColumn('attachments', 'id')).toEqual([attachmentId]);
    const contentUrl = `${context.server.url}/attachments/${attachmentId}/content`;
    const response = await fetch(contentUrl, { headers: owner.headers });
    expect(await response.text()).toBe('Signed');
  });
});

describe('SIGTERM', () => {
  it('stops new connections, completes a push in progress, then ends the process', async () => {
    const isRefusingConnections = () =>
      fetch(`${context.server.url}/health`).then(
        () => false,
        () => true,
      );
    let processExit;

    const results = await interruptPushBeforeCommit(
      () => owner.pushMutations([createMutation(draftClient('Léa'))]),
      () => {
        processExit = context.server.stop('SIGTERM');
        return waitUntil(isRefusingConnections);
      },
    );
    await processExit;
    await context.startServerAgain();

    expect(results).toMatchObject([{ statusCode: 200 }]);
    expect(await listColumn('clients', 'name')).toEqual(['Léa']);
  });
});

describe('PostgreSQL', () => {
  it("loses no acknowledged write when it closes the server's connections under load", async () => {
    const closeServerConnections = () =>
      runQuery(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid() and usename = current_user`);

    const loads = await runUnderLoad(context.server, closeServerConnections);

    await expectNoLostWrite(loads, context.deployment.pool);
  });
});
