import { createClientMutation, listClientNames } from './support/test-clients.js';
import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe('creates', () => {
  it('refuses the id of an existing record, which stays unchanged', async () => {
    const entityId = await owner.createRecord('client', { name: 'Léa' });

    const [result] = await owner.pushMutations([createClientMutation('Zoé', { entityId })]);

    expect(result).toMatchObject({ statusCode: 409, code: 'ID_IN_USE' });
    expect(await listClientNames(owner)).toEqual(['Léa']);
  });

  it('refuses the id of a deleted record', async () => {
    const entityId = await owner.createRecord('client', { name: 'Léa' });
    await owner.deleteRecord('client', entityId);

    const [result] = await owner.pushMutations([createClientMutation('Zoé', { entityId })]);

    expect(result).toMatchObject({ statusCode: 409, code: 'ID_IN_USE' });
  });

  it('refuses a reference to a deleted record', async () => {
    const clientId = await owner.createRecord('client', { name: 'Léa' });
    await owner.deleteRecord('client', clientId);
    const values = { clientId, title: 'Wedding', date: '2027-06-12' };

    const result = await owner.pushMutation({ entityType: 'event', operation: 'create', values });

    expect(result).toMatchObject({ statusCode: 404, code: 'REFERENCE_NOT_FOUND' });
  });
});

describe('updates', () => {
  it('refuses to move a child record to another event', async () => {
    const stepId = await owner.createRecord('runStep', {
      eventId: await owner.createEvent(),
      label: 'Dinner',
    });

    const result = await owner.updateRecord('runStep', stepId, {
      eventId: await owner.createEvent(),
    });

    expect(result).toMatchObject({ statusCode: 400, code: 'IMMUTABLE_FIELD' });
  });

  it('takes no revision for values that are already stored', async () => {
    const clientId = await owner.createRecord('client', { name: 'Léa' });
    const { cursor } = await owner.pullChanges();

    await owner.updateRecord('client', clientId, { name: 'Léa' });

    expect((await owner.pullChanges(cursor)).changes).toEqual([]);
  });
});

describe('deletes', () => {
  it('marks every record that is deleted with an event', async () => {
    const eventId = await owner.createEvent();
    const subRentalId = await owner.createRecord('subRental', { eventId, description: 'Laser' });
    const checkId = await owner.createRecord('packingCheck', {
      eventId,
      subRentalId,
      stage: 'loaded',
    });
    const { cursor } = await owner.pullChanges();

    await owner.deleteRecord('event', eventId);

    const { changes } = await owner.pullChanges(cursor);
    expect(Object.fromEntries(changes.map((change) => [change.entityId, change.record]))).toEqual({
      [eventId]: null,
      [subRentalId]: null,
      [checkId]: null,
    });
  });

  it('marks a record whose reference is set to null', async () => {
    const eventId = await owner.createEvent();
    const requestId = await owner.createRecord('request', { contactName: 'Léa', eventId });
    const { cursor } = await owner.pullChanges();

    await owner.deleteRecord('event', eventId);

    const { changes } = await owner.pullChanges(cursor);
    const requestChange = changes.find((change) => change.entityId === requestId);
    expect(requestChange.record).toMatchObject({ eventId: null });
  });

  it('accepts a delete of a record that is already deleted', async () => {
    const eventId = await owner.createEvent();
    await owner.deleteRecord('event', eventId);

    expect(await owner.deleteRecord('event', eventId)).toMatchObject({ statusCode: 200 });
  });
});
