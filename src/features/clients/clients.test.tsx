import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestClient, createTestEvent } from '@test/factories';
import { answerDialog, fillField, pressButton, pressControl, renderApp } from '@test/render-app';

describe('client list', () => {
  it('finds "Léa" when searching for "lea"', async () => {
    const clients = [
      createTestClient({ name: 'Léa Martin' }),
      createTestClient({ name: 'Tom Fischer' }),
    ];
    await renderApp({ path: '/clients', records: { client: clients } });

    await fillField('Search clients', 'lea');

    expect(screen.getByText('Léa Martin')).toBeOnTheScreen();
    expect(screen.queryByText('Tom Fischer')).not.toBeOnTheScreen();
  });
});

describe('client editor', () => {
  it('saves a new client with trimmed values', async () => {
    const { server } = await renderApp({ path: '/clients/new' });

    await fillField('Name', ' Léa Martin ');
    await pressButton('Save client');

    expect(server.listRecords('client')).toMatchObject([{ name: 'Léa Martin', email: null }]);
  });

  it('shows the error under an invalid e-mail address', async () => {
    await renderApp({ path: '/clients/new' });

    await fillField('E-mail', 'lea at example');
    await pressButton('Save client');

    expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  });

  it('stays open with the typed text when the phone cannot store it', async () => {
    const { services } = await renderApp({ path: '/clients/new' });
    services.keyValueStore.isFull = true;

    await fillField('Name', 'Léa Martin');
    await pressButton('Save client');

    expect(screen.getByText(/couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Léa Martin')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await renderApp({ path: '/clients/new' });

    await fillField('Name', 'Léa Martin');
    await pressButton('Close');
    await answerDialog('Keep editing');

    expect(screen.getByDisplayValue('Léa Martin')).toBeOnTheScreen();
  });
});

describe('client detail', () => {
  it('opens the dialler', async () => {
    const client = createTestClient({ phone: '+33 6 39 98 12 34' });
    const { services } = await renderApp({
      path: `/clients/${client.id}`,
      records: { client: [client] },
    });

    await pressButton('Call');

    expect(services.links.openedUrls).toEqual(['tel:+33639981234']);
  });

  it('hides Call for a client without a phone number', async () => {
    const client = createTestClient({ phone: null, email: 'lea@example.com' });
    await renderApp({ path: `/clients/${client.id}`, records: { client: [client] } });

    expect(screen.getByRole('button', { name: 'E-mail' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Call' })).not.toBeOnTheScreen();
  });

  it('deletes a client after confirmation', async () => {
    const client = createTestClient();
    const { server } = await renderApp({
      path: `/clients/${client.id}`,
      records: { client: [client] },
    });

    await pressButton('Client actions');
    await pressButton('Delete client');
    await answerDialog('Delete');

    expect(server.listRecords('client')).toEqual([]);
  });

  it('leaves the screen before the deletion is stored', async () => {
    const client = createTestClient();
    const { services, getPathname } = await renderApp({
      path: `/clients/${client.id}`,
      records: { client: [client] },
    });
    jest.spyOn(services.keyValueStore, 'write').mockReturnValue(new Promise(() => {}));

    await pressButton('Client actions');
    await pressButton('Delete client');
    await answerDialog('Delete');

    expect(getPathname()).toBe('/');
  });

  it('names the event count in place of deleting a client who has events', async () => {
    const client = createTestClient({ name: 'Léa Martin' });
    const events = [
      createTestEvent({ clientId: client.id }),
      createTestEvent({ clientId: client.id }),
    ];
    await renderApp({
      path: `/clients/${client.id}`,
      records: { client: [client], event: events },
    });

    await pressButton('Client actions');
    await pressButton('Delete client');

    expect(screen.getByText('Léa Martin has 2 events')).toBeOnTheScreen();
  });
});

describe('contacts sync', () => {
  async function saveClient(name, phone) {
    await fillField('Name', name);
    await fillField('Phone', phone);
    await pressButton('Save client');
  }

  async function renderAppWithSyncedClient() {
    const app = await renderApp({ path: '/clients/new' });
    await saveClient('Tom Fischer', '06 39 98 77 10');
    await pressControl('switch', 'Sync to contacts');
    return app;
  }

  it('Acceptance check 4: Contacts sync', async () => {
    const { services } = await renderAppWithSyncedClient();
    act(() => router.push('/clients/new'));

    await saveClient('Léa Martin', '06 39 98 12 34');

    expect([...services.phoneContacts.group.values()]).toContainEqual({
      name: 'Léa Martin',
      phone: '06 39 98 12 34',
      company: null,
      email: null,
    });
  });

  it('stays off and offers the system settings when permission is denied', async () => {
    const { services } = await renderApp({ path: '/clients/new' });
    services.phoneContacts.isPermitted = false;
    await saveClient('Léa Martin', '06 39 98 12 34');

    await pressControl('switch', 'Sync to contacts');
    await pressButton('Open settings');

    expect(screen.getByRole('switch', { name: 'Sync to contacts' })).not.toBeChecked();
    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });

  it('says why sync stopped when a client is saved after permission was withdrawn', async () => {
    const { services } = await renderAppWithSyncedClient();
    services.phoneContacts.isPermitted = false;
    act(() => router.push('/clients/new'));

    await saveClient('Léa Martin', '06 39 98 12 34');

    expect(screen.getByText("Cuebook can't reach your contacts")).toBeOnTheScreen();
  });

  it.each([
    ['Delete both', 0],
    ['Delete, keep contact', 1],
  ])('follows the answer "%s" when a client is deleted', async (answer, expectedContactCount) => {
    const { services } = await renderAppWithSyncedClient();

    await pressButton('Client actions');
    await pressButton('Delete client');
    await answerDialog(answer);

    expect(services.phoneContacts.group.size).toBe(expectedContactCount);
  });
});
