import { randomUUID } from 'node:crypto';
import { useTestServer } from './support/test-server.js';
import { createMutation, createOwner } from './support/test-user.js';

const server = useTestServer();
const sentAt = new Date().toISOString();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

const postPush = (body) => owner.http.post('/sync/push').type('json').send(body);

function createClientMutation(fields = {}) {
  const values = { name: 'Léa' };
  return createMutation({ entityType: 'client', operation: 'create', values, ...fields });
}

describe('a malformed push', () => {
  it.each([
    ['truncated JSON', '{"sentAt":'],
    ['no body', undefined],
    ['an array', []],
    ['no mutations', { sentAt }],
    ['an impossible sentAt', { sentAt: '2027-02-30T00:00:00Z', mutations: [] }],
    ['a mutation that is null', { sentAt, mutations: [null] }],
    ['a mutation without an id', { sentAt, mutations: [createClientMutation({ id: undefined })] }],
  ])('answers 400 to %s', async (_description, body) => {
    const response = await postPush(body).expect(400);

    expect(response.body).toEqual({
      statusCode: 400,
      code: expect.any(String),
      message: expect.any(String),
      details: expect.any(String),
    });
  });

  it('refuses 501 mutations, naming the limit, and applies none', async () => {
    const { cursor } = await owner.pullChanges();
    const mutations = Array.from({ length: 501 }, () => createClientMutation());

    const response = await postPush({ sentAt, mutations }).expect(400);

    expect(response.body.message).toContain('at most 500');
    expect((await owner.pullChanges(cursor)).changes).toEqual([]);
  });

  it('answers 413 to a body above 5 MB', async () => {
    const response = await postPush({ sentAt, mutations: [], padding: 'p'.repeat(5_000_000) });

    expect(response.body).toMatchObject({ statusCode: 413, code: 'TOO_LARGE' });
  });
});

describe('a malformed mutation', () => {
  it.each([
    ['an unknown entity type', 'entityType', { entityType: 'invoice' }],
    ['an unknown operation', 'operation', { operation: 'merge' }],
    ['an id that is no UUID', 'entityId', { entityId: '42' }],
    ['an impossible timestamp', 'updatedAt', { updatedAt: '2027-02-30T00:00:00Z' }],
    ['values that are no object', 'values', { values: 'Léa' }],
    ['a NUL character', 'name', { values: { name: 'Lé\0a' } }],
    ['an unpaired surrogate', 'name', { values: { name: 'Léa \ud83c' } }],
    ['a blank name', 'name', { values: { name: '  ' } }],
    ['a name of 201 characters', 'name', { values: { name: 'n'.repeat(201) } }],
    ['notes of 20,001 characters', 'notes', { values: { name: 'Léa', notes: 'n'.repeat(20_001) } }],
    ['a field that the server owns', 'orgId', { values: { name: 'Léa', orgId: randomUUID() } }],
    ['a NUL character in a field name', 'age', { values: { name: 'Léa', 'age\0\ud83c': 1 } }],
  ])('refuses %s, names %s, and applies the next mutation', async (_description, field, fields) => {
    const results = await owner.pushMutations([
      createClientMutation(fields),
      createClientMutation(),
    ]);

    expect(results).toMatchObject([
      { statusCode: 400, details: expect.stringContaining(field) },
      { statusCode: 200 },
    ]);
  });

  it.each([
    { date: '2027-02-29' },
    { date: '0000-01-01' },
    { date: '12/06/2027' },
    { startTime: '24:00' },
    { venueLat: 91 },
    { status: 'booked' },
  ])('refuses the event values %j, and keeps the event', async (values) => {
    const eventId = await owner.createEvent();
    const event = await owner.findRecord('event', eventId);

    const result = await owner.updateRecord('event', eventId, { title: 'Gala', ...values });

    expect(result).toMatchObject({ statusCode: 400, code: 'INVALID_INPUT' });
    expect(await owner.findRecord('event', eventId)).toEqual(event);
  });

  it('answers 403 to a write of a pull-only entity type', async () => {
    const result = await owner.pushMutation({
      entityType: 'organisation',
      entityId: owner.orgId,
      operation: 'delete',
    });

    expect(result).toMatchObject({ statusCode: 403, code: 'OPERATION_NOT_ALLOWED' });
  });
});

describe('unusual input', () => {
  it.each([
    ['SQL and markup', `'); drop table clients; -- <b>"\\`],
    ['emoji and right-to-left text', '🎧 ليلى'],
    ['200 characters', 'n'.repeat(200)],
  ])('stores a name of %s unchanged', async (_description, name) => {
    const clientId = await owner.createRecord('client', { name });

    expect(await owner.findRecord('client', clientId)).toMatchObject({ name });
  });

  it.each(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'])(
    'accepts an edit made while the clock read %s',
    async (updatedAt) => {
      const [result] = await owner.pushMutations([createClientMutation({ updatedAt })]);

      expect(result).toMatchObject({ statusCode: 200 });
    },
  );
});
