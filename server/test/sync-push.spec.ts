import { randomUUID } from 'node:crypto';
import { DrizzleQueryError } from 'drizzle-orm';
import { ClientsService } from '../src/clients/clients.service.js';
import { createClientMutation, listClientNames } from './support/test-clients.js';
import { useTestServer } from './support/test-server.js';
import { createMember, createMutation, createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const getStatusCodes = (results) => results.map((result) => result.statusCode);

describe('idempotency', () => {
  it('changes nothing and adds no Activity entry when a push is retried', async () => {
    const mutations = [createClientMutation('Léa')];
    const results = await owner.pushMutations(mutations);
    const { cursor } = await owner.pullChanges();

    expect(await owner.pushMutations(mutations)).toEqual(results);

    expect((await owner.pullChanges(cursor)).changes).toEqual([]);
    expect(await owner.listActivities()).toHaveLength(1);
  });

  it('applies a mutation once when its retries arrive concurrently', async () => {
    const mutations = [createClientMutation('Léa')];

    const replies = await Promise.all([1, 2, 3].map(() => owner.pushMutations(mutations)));

    expect(getStatusCodes(replies.flat())).toEqual([200, 200, 200]);
    expect(await owner.listActivities()).toHaveLength(1);
  });

  it('applies a mutation once when one push repeats it', async () => {
    const mutation = createClientMutation('Léa');

    expect(getStatusCodes(await owner.pushMutations([mutation, mutation]))).toEqual([200, 200]);
  });

  it('returns the stored refusal although the mutation would now succeed', async () => {
    const client = createClientMutation('Léa');
    const update = { ...client, id: randomUUID(), operation: 'update', values: { name: 'Zoé' } };
    const results = await owner.pushMutations([update]);
    await owner.pushMutations([client]);

    expect(await owner.pushMutations([update])).toEqual(results);
    expect(await listClientNames(owner)).toEqual(['Léa']);
  });

  it('keeps the mutation ids of two users apart', async () => {
    const member = await createMember(server, owner);
    const id = randomUUID();

    await owner.pushMutations([createClientMutation('Léa', { id })]);
    await member.pushMutations([createClientMutation('Zoé', { id })]);

    expect(await listClientNames(owner)).toEqual(['Léa', 'Zoé']);
  });

  it('stores nothing after a database failure, so that the retry applies everything', async () => {
    const mutations = [createClientMutation('Léa'), createClientMutation('Zoé')];
    vi.spyOn(server.application.get(ClientsService), 'getLabel')
      .mockReturnValueOnce('Léa')
      .mockImplementationOnce(() => {
        throw new DrizzleQueryError('select 1', [], new Error('Connection terminated'));
      });
    const body = { sentAt: new Date().toISOString(), mutations };

    await owner.http.post('/sync/push').send(body).expect(500);

    expect(await listClientNames(owner)).toEqual([]);
    expect(getStatusCodes(await owner.pushMutations(mutations))).toEqual([200, 200]);
  });
});

describe('independent mutations', () => {
  it('applies the mutations before and after a refused one', async () => {
    const results = await owner.pushMutations(
      ['Léa', '', 'Zoé'].map((name) => createClientMutation(name)),
    );

    expect(getStatusCodes(results)).toEqual([200, 400, 200]);
    expect(await listClientNames(owner)).toEqual(['Léa', 'Zoé']);
  });

  it('rolls back and refuses only the mutation whose service throws', async () => {
    vi.spyOn(server.application.get(ClientsService), 'getLabel').mockImplementationOnce(() => {
      throw new TypeError('Simulated defect');
    });

    const results = await owner.pushMutations(
      ['Léa', 'Zoé'].map((name) => createClientMutation(name)),
    );

    expect(results).toMatchObject([{ code: 'MUTATION_FAILED' }, { statusCode: 200 }]);
    expect(await listClientNames(owner)).toEqual(['Zoé']);
  });

  it('lets a mutation refer to a record created earlier in the push', async () => {
    const client = createClientMutation('Léa');
    const values = { clientId: client.entityId, title: 'Wedding', date: '2027-06-12' };
    const event = createMutation({ entityType: 'event', operation: 'create', values });

    expect(getStatusCodes(await owner.pushMutations([client, event]))).toEqual([200, 200]);
  });

  it('refuses an edit of a deleted event, and applies later mutations', async () => {
    const entityId = await owner.createEvent();
    await owner.deleteRecord('event', entityId);
    const values = { title: 'Gala' };
    const update = createMutation({ entityType: 'event', entityId, operation: 'update', values });

    const results = await owner.pushMutations([update, createClientMutation('Zoé')]);

    expect(results).toMatchObject([
      { statusCode: 404, code: 'RECORD_DELETED' },
      { statusCode: 200 },
    ]);
  });
});
