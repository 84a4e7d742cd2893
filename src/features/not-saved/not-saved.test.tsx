import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { Refusal } from '@dev/api/route';
import { createFakeServices } from '@dev/fake-services';
import { createTestItem } from '@test/equipment-factories';
import { createTestClient, createTestRunStep, createTestEvent, TEST_ORG_ID } from '@test/factories';
import { fillField, pressButton, renderApp, setOnline } from '@test/render-app';
import { createTestServer } from '@test/test-server';

const client = createTestClient();

describe('"Not saved"', () => {
  it('lists an offline edit to an event that a colleague deleted, with its values', async () => {
    const event = createTestEvent({ clientId: client.id, title: 'Martin wedding' });
    const app = await renderApp({
      path: `/events/${event.id}/edit`,
      records: { client: [client], event: [event] },
    });
    await setOnline(app, false);
    await fillField('Internal notes', 'Limiter at 95 dB');
    await pressButton('Save event');

    app.server.database.setRecord(TEST_ORG_ID, 'event', event.id, null);
    await setOnline(app, true);
    await pressButton(/1 change not saved/);

    expect(screen.getByText('Martin wedding')).toBeOnTheScreen();
    expect(screen.getByText('Limiter at 95 dB')).toBeOnTheScreen();
  });

  it('reports an unreadable change until it is dismissed', async () => {
    const { server, services, unmount } = await renderApp();
    unmount();
    await services.keyValueStore.write([[`${server.owner.id}/${TEST_ORG_ID}/outbox-v1/1`, '{"']]);
    await renderApp({ server, services });

    await pressButton(/1 change not saved/);
    expect(screen.getByText("1 change couldn't be read")).toBeOnTheScreen();
    await pressButton('Dismiss');

    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });

  it('saves a refused event once it is corrected', async () => {
    const { server } = await renderApp({
      path: `/events/new?clientId=${client.id}&date=2027-06-12`,
      records: { client: [client] },
    });
    jest.spyOn(server.routes, 'POST /sync/push').mockImplementationOnce(({ body }) => ({
      results: [
        {
          mutationId: body.mutations[0].id,
          ...new Refusal(400, 'INVALID_INPUT', 'Check the fee.').body,
        },
      ],
    }));
    await fillField('Title', 'Wedding');
    await pressButton('Save event');

    await pressButton(/1 change not saved/);
    await pressButton('Correct');
    await fillField('Fee', '900');
    await pressButton('Save event');

    expect(server.listRecords('event')).toMatchObject([{ title: 'Wedding', fee: '900.00' }]);
    expect(screen.queryByText(/not saved/)).not.toBeOnTheScreen();
  });
});

describe('correcting a change that has no editor route', () => {
  const event = createTestEvent();

  /** Launches the app with `mutation` refused, and opens its correction. */
  async function openCorrection(mutation, records = {}) {
    const server = createTestServer({ event: [event], ...records });
    const services = createFakeServices({ baseUrl: 'http://localhost', adapter: server.adapter });
    const entry = {
      sequence: 1,
      mutation: { id: randomUUID(), entityId: randomUUID(), ...mutation },
      status: 'refused',
    };
    await services.keyValueStore.write([
      [`${server.owner.id}/${TEST_ORG_ID}/outbox-v1/1`, JSON.stringify(entry)],
    ]);
    await renderApp({ path: '/not-saved', server, services });
    await pressButton('Correct');
    return server;
  }

  it('saves the refused and the corrected fields of a step', async () => {
    const step = createTestRunStep({ eventId: event.id });
    const server = await openCorrection(
      { operation: 'update', entityType: 'runStep', entityId: step.id, values: { time: '22:30' } },
      { runStep: [step] },
    );

    await fillField('What happens', 'Cake');
    await pressButton('Save');

    expect(server.listRecords('runStep')).toMatchObject([{ label: 'Cake', time: '22:30' }]);
  });

  it('unlinks a renamed track from the catalogue', async () => {
    const track = { kind: 'track', title: 'Get Lucky', artist: 'Daft Punk', catalogueId: '1' };
    const server = await openCorrection({
      operation: 'create',
      entityType: 'musicEntry',
      values: { eventId: event.id, list: 'wanted', ...track },
    });

    await fillField('Title', 'One More Time');
    await pressButton('Save');

    expect(server.listRecords('musicEntry')).toMatchObject([
      { list: 'wanted', title: 'One More Time', catalogueId: null },
    ]);
  });

  it('replaces the deleted item of an assignment', async () => {
    const item = createTestItem({ name: 'Fog machine' });
    const values = { eventId: event.id, itemId: randomUUID(), packId: null, quantity: 2 };
    const server = await openCorrection(
      { operation: 'create', entityType: 'assignment', values },
      { equipmentItem: [item] },
    );

    await pressButton('Item: Choose one');
    await pressButton('Fog machine');
    await pressButton('Save');

    expect(server.listRecords('assignment')).toMatchObject([{ itemId: item.id, quantity: 2 }]);
  });
});
