import { screen } from '@testing-library/react-native';
import { Refusal } from '@dev/api/route';
import { createTestClient, createTestEvent, TEST_ORG_ID } from '@test/factories';
import { fillField, pressButton, renderApp, setOnline } from '@test/render-app';
import { interceptRouteOnce } from '@test/sync-fixture';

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
    interceptRouteOnce(server, 'POST /sync/push', ({ body }) => ({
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
