import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, renderApp, setOnline } from '@test/render-app';
import { createServerWithMember } from '@test/team-factories';
import { TEST_LOGIN } from '@test/test-server';

describe('settings', () => {
  it('saves a new name', async () => {
    await renderApp({ path: '/settings' });

    await pressButton('Edit profile');
    await fillField('Your name', 'DJ Alex');
    await pressButton('Save profile');

    expect(screen.getByText('DJ Alex')).toBeOnTheScreen();
  });

  it('changes the password', async () => {
    const { server } = await renderApp({ path: '/settings' });

    await pressButton('Change password');
    await fillField('Current password', TEST_LOGIN.password);
    await fillField('New password', 'a new password');
    await pressButton('Save password');

    expect(server.owner.password).toBe('a new password');
  });

  it('turns off one notification category', async () => {
    const { server } = await renderApp({ path: '/settings/notifications' });

    await pressControl('switch', 'Files');

    expect(server.owner.notificationPreferences).toMatchObject({ events: true, files: false });
  });

  it('moves a notification switch back when the server is unreachable', async () => {
    await setOnline(await renderApp({ path: '/settings/notifications' }), false);

    await pressControl('switch', 'Files');

    expect(screen.getByRole('switch', { name: 'Files' })).toBeChecked();
  });

  it('keeps the chosen theme after a restart', async () => {
    const { server, services, unmount } = await renderApp({ path: '/settings' });
    await pressControl('tab', 'Dark');
    unmount();

    await renderApp({ path: '/settings', server, services });

    expect(screen.getByRole('tab', { name: 'Dark' })).toBeSelected();
  });

  it('hides the Owner’s settings from a member', async () => {
    const { server, member } = createServerWithMember();

    await renderApp({ path: '/settings', server, account: member });

    expect(screen.getByText('Delete account')).toBeOnTheScreen();
    expect(
      screen.queryByText(/^(Team|Northlight Sound|Delete organisation)$/),
    ).not.toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('deletes the account after the password is entered', async () => {
    const { server } = await renderApp({ path: '/settings' });

    await pressButton('Delete account');
    await fillField('Password', TEST_LOGIN.password);
    await pressButton('Delete permanently');

    expect(server.database.accounts).toEqual([]);
  });

  it('asks an Owner with members to transfer ownership before deleting the account', async () => {
    await renderApp({ path: '/settings', server: createServerWithMember().server });

    await pressButton('Delete account');

    expect(screen.getByText('Choose a new Owner first')).toBeOnTheScreen();
  });

  it('signs out after deleting the organisation', async () => {
    const { getPathname } = await renderApp({ path: '/settings' });

    await pressButton('Delete organisation');
    await fillField('Password', TEST_LOGIN.password);
    await pressButton('Delete permanently');

    expect(getPathname()).toBe('/sign-in');
  });
});
