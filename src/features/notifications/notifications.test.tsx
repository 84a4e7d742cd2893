import { act, screen } from '@testing-library/react-native';
import { addTestActivity } from '@test/activity-factories';
import { createTestEvent } from '@test/factories';
import { fillField, flushPendingWork, pressButton, renderApp, setOnline } from '@test/render-app';
import { createTestServer } from '@test/test-server';

/** Renders the app with one event and one unread entry about it. */
async function renderWithEntry({ path = '/notifications', entry = {} } = {}) {
  const event = createTestEvent({ title: 'Martin wedding', fee: '1400.00' });
  const server = createTestServer({ event: [event] });
  addTestActivity(server, { entityId: event.id, ...entry });
  return { event, ...(await renderApp({ path, server })) };
}

describe('notifications', () => {
  it('clears the count on the bell once the list has been opened, offline too', async () => {
    const app = await renderWithEntry({ path: '/clients' });
    await setOnline(app, false);

    await pressButton('Notifications, 1 unread');
    await pressButton('Back');

    expect(screen.getByLabelText('Notifications')).toBeOnTheScreen();
  });

  it('keeps an entry highlighted during the visit that marks it read', async () => {
    const { server } = await renderWithEntry();

    expect(server.database.activities).toMatchObject([{ isUnread: false }]);
    expect(screen.getByLabelText('Unread')).toBeOnTheScreen();
  });

  it('opens the record of an entry', async () => {
    const { event, getPathname } = await renderWithEntry();

    await pressButton(/Sam Okafor moved the date to 19 June/);

    expect(getPathname()).toBe(`/events/${event.id}`);
  });

  it('says that the record of an entry was deleted', async () => {
    await renderWithEntry({ entry: { entityId: createTestEvent().id } });

    expect(screen.getByText('Deleted since')).toBeOnTheScreen();
  });

  it('restores the overwritten value of a conflict', async () => {
    const changes = { fee: { from: '1300.00', to: '1400.00' } };
    const { server } = await renderWithEntry({ entry: { action: 'conflict', changes } });
    await pressButton(/See your version/);
    expect(screen.getByText('€1,300.00')).toBeOnTheScreen();

    await pressButton('Restore my version');

    expect(server.listRecords('event')).toMatchObject([{ fee: '1300.00' }]);
  });
});

describe('a notification tapped while a sheet is open', () => {
  async function tapNotificationOverSheet() {
    const { services } = await renderApp({ path: '/settings' });
    await pressButton('Edit profile');
    await fillField('Your name', 'DJ Alex');
    act(() => services.notifications.tapNotification({ sequence: 1, record: null }));
    await flushPendingWork();
  }

  it('closes the sheet', async () => {
    await tapNotificationOverSheet();

    expect(screen.queryByText('Your profile', { includeHiddenElements: true })).toBeNull();
  });

  it('reopens the sheet with its text after Back', async () => {
    await tapNotificationOverSheet();

    await pressButton('Back');

    expect(screen.getByDisplayValue('DJ Alex')).toBeOnTheScreen();
  });
});
