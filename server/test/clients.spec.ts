import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();

describe('clients', () => {
  it('fills the omitted fields of a new client with defaults', async () => {
    const owner = await createOwner(server);

    const clientId = await owner.createRecord('client', { name: ' Léa Martin ' });

    expect(await owner.findRecord('client', clientId)).toEqual({
      id: clientId,
      orgId: owner.orgId,
      name: 'Léa Martin',
      company: null,
      phone: null,
      email: null,
      notes: '',
      updatedAt: expect.any(String),
    });
  });

  it('updates a client', async () => {
    const owner = await createOwner(server);
    const clientId = await owner.createRecord('client', { name: 'Léa Martin' });

    await owner.updateRecord('client', clientId, { phone: '06 39 98 12 34' });

    expect(await owner.findRecord('client', clientId)).toMatchObject({ phone: '06 39 98 12 34' });
  });

  it('deletes a client without events', async () => {
    const owner = await createOwner(server);
    const clientId = await owner.createRecord('client', { name: 'Léa Martin' });
    const { cursor } = await owner.pullChanges();

    await owner.deleteRecord('client', clientId);

    const { changes } = await owner.pullChanges(cursor);
    expect(changes).toEqual([{ entityType: 'client', entityId: clientId, record: null }]);
  });

  it('refuses to delete a client who has events, naming the count', async () => {
    const owner = await createOwner(server);
    const clientId = await owner.createRecord('client', { name: 'Léa Martin' });
    await owner.createEvent({ clientId });
    await owner.createEvent({ clientId });

    const result = await owner.deleteRecord('client', clientId);

    expect(result).toMatchObject({ statusCode: 409, message: expect.stringContaining('2 events') });
  });
});
