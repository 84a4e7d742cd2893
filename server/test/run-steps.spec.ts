import { useTestServer } from './support/test-server.js';
import { createMutation, createOwner } from './support/test-user.js';

const server = useTestServer();

describe('run steps', () => {
  it('stores a step without a time or a note', async () => {
    const owner = await createOwner(server);
    const eventId = await owner.createEvent();

    const stepId = await owner.createRecord('runStep', { eventId, position: 3, label: 'Cake' });

    expect(await owner.findRecord('runStep', stepId)).toMatchObject({
      eventId,
      position: 3,
      label: 'Cake',
      time: null,
      note: '',
    });
  });

  it('deletes the steps of a deleted event', async () => {
    const owner = await createOwner(server);
    const eventId = await owner.createEvent();
    await owner.createRecord('runStep', { eventId, label: 'Cake', time: '00:15' });

    await owner.deleteRecord('event', eventId);

    expect(await owner.listRecords('runStep')).toEqual([]);
  });

  it('refuses the 201st step of an event', async () => {
    const owner = await createOwner(server);
    const eventId = await owner.createEvent();
    const mutations = Array.from({ length: 201 }, (_, position) =>
      createMutation({
        entityType: 'runStep',
        operation: 'create',
        values: { eventId, position, label: 'Speech' },
      }),
    );

    const results = await owner.pushMutations(mutations);

    expect(results.slice(199)).toMatchObject([
      { statusCode: 200 },
      { statusCode: 409, code: 'TOO_MANY_RUN_STEPS' },
    ]);
  });
});
