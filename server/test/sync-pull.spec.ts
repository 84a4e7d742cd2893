import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { organisations } from '../src/organisations/organisations.table.js';
import { WriteTransactionService } from '../src/revisions/write-transaction.service.js';
import { EntityRegistry } from '../src/sync/entity-registry.js';
import { useTestServer } from './support/test-server.js';
import { createMutation, createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

function pushClients(count, values = {}) {
  const createClient = () =>
    createMutation({
      entityType: 'client',
      operation: 'create',
      values: { name: 'Léa', ...values },
    });
  return owner.pushMutations(Array.from({ length: count }, createClient));
}

const pullPage = (cursor?) => owner.http.get('/sync/pull').query({ cursor });

describe('revisions', () => {
  it('sends only the latest state of the records that changed after the cursor', async () => {
    await owner.createRecord('client', { name: 'Zoé' });
    const { cursor } = await owner.pullChanges();
    const clientId = await owner.createRecord('client', { name: 'Léa' });
    await owner.updateRecord('client', clientId, { name: 'Léa Martin' });

    const { changes } = await owner.pullChanges(cursor);

    expect(changes).toMatchObject([{ entityId: clientId, record: { name: 'Léa Martin' } }]);
  });

  it('commits the writes of one organisation in the order in which they began', async () => {
    const commitOrder = [];
    let laterWrite = Promise.resolve(0);

    await server.application.get(WriteTransactionService).run(owner, async () => {
      laterWrite = pushClients(1).then(() => commitOrder.push('later'));
      await vi.waitFor(async () => {
        const { rowCount } = await server.database.execute(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        );
        expect(rowCount).toBe(1);
      }, 10_000);
      commitOrder.push('earlier');
    });
    await laterWrite;

    expect(commitOrder).toEqual(['earlier', 'later']);
  });

  it('reads a page from one snapshot', async () => {
    const clientId = await owner.createRecord('client', { name: 'Léa' });
    const registry = server.application.get(EntityRegistry);
    vi.spyOn(registry, 'findRecords').mockImplementationOnce(async (...parameters) => {
      await owner.deleteRecord('client', clientId);
      return registry.findRecords(...parameters);
    });

    const { changes, cursor } = await owner.pullChanges();

    expect(changes.at(-1)).toMatchObject({ entityId: clientId, record: { name: 'Léa' } });
    expect((await owner.pullChanges(cursor)).changes).toMatchObject([{ record: null }]);
  });
});

describe('pages', () => {
  it('sends 2,000 records a page, and each record once', async () => {
    for (let pushIndex = 0; pushIndex < 4; pushIndex++) await pushClients(500);

    const { body: firstPage } = await pullPage();

    expect(firstPage).toMatchObject({ changes: { length: 2_000 }, hasMore: true });
    expect(await owner.listRecords('client')).toHaveLength(2_000);
  });

  it('ends a page after 1,000,000 characters of text, and sends each record once', async () => {
    await pushClients(120, { notes: 'n'.repeat(20_000) });

    const firstPage = await pullPage();

    expect(firstPage.text.length).toBeLessThan(1_050_000);
    expect(await owner.listRecords('client')).toHaveLength(120);
  });

  it('compresses a page', async () => {
    await pushClients(10);

    await pullPage().expect('Content-Encoding', 'gzip');
  });
});

describe('cursors', () => {
  it('refuses a cursor of a replaced epoch', async () => {
    const { cursor } = await owner.pullChanges();
    await server.database
      .update(organisations)
      .set({ epoch: randomUUID() })
      .where(eq(organisations.id, owner.orgId));

    const response = await pullPage(cursor);

    expect(response.body).toMatchObject({ statusCode: 409, code: 'CURSOR_INVALID' });
  });

  it('refuses a cursor with a future revision', async () => {
    const { cursor } = await owner.pullChanges();

    await pullPage(`${cursor}0`).expect(409);
  });

  it("refuses another organisation's cursor", async () => {
    const otherOwner = await createOwner(server);
    const { cursor } = await otherOwner.pullChanges();

    await pullPage(cursor).expect(409);
  });

  it.each(['', 'garbage', 'a.\0', 'a.-1'])('refuses the malformed cursor %j', async (cursor) => {
    await pullPage(cursor).expect(409);
  });
});
