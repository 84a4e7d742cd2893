import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { router } from 'expo-router';
import { createTestClient, TEST_ORG_ID } from '@test/factories';
import {
  answerDialog,
  fillField,
  flushPendingWork,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
  signInAs,
} from '@test/render-app';
import { createTestServer, TEST_LOGIN } from '@test/test-server';

const SAM = { email: 'sam@example.com', password: 'sam’s password', displayName: 'Sam Okafor' };

function createServerWithMember() {
  const server = createTestServer({ client: [createTestClient()] });
  const member = server.database.createAccount(SAM);
  server.database.addMember(member, TEST_ORG_ID, 'member');
  return { server, member };
}

async function renderOrganisationSetup() {
  const app = await renderApp({ isSignedIn: false });
  const account = app.server.database.createAccount(SAM);
  await signInAs(SAM);
  return { ...app, account };
}

describe('sign-in and sign-up', () => {
  it('shows the server’s message for a wrong password', async () => {
    await renderApp({ isSignedIn: false });

    await signInAs({ ...TEST_LOGIN, password: 'wrong password' });

    expect(screen.getByText('The e-mail address or password is incorrect.')).toBeOnTheScreen();
  });

  it('signs in on Retry after a connection failure', async () => {
    const { server, getPathname } = await renderApp({ isSignedIn: false });
    server.isReachable = false;
    await signInAs(TEST_LOGIN);

    server.isReachable = true;
    await pressButton('Retry');

    expect(getPathname()).toBe('/');
  });

  it('refuses a new password of 7 characters', async () => {
    await renderApp({ path: '/sign-up', isSignedIn: false });

    await fillField('Password', '1234567');
    await pressButton('Create account');

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('keeps the surrounding spaces of a new password', async () => {
    const { server } = await renderApp({ path: '/sign-up', isSignedIn: false });

    await fillField('Your name', 'Sam Okafor');
    await fillField('E-mail', 'sam@example.com');
    await fillField('Password', ' two spaces ');
    await pressButton('Create account');

    expect(server.database.accounts.at(-1).password).toBe(' two spaces ');
  });

  it('requests a reset link for the address typed on Sign in', async () => {
    await renderApp({ isSignedIn: false });

    await fillField('E-mail', 'alex@example.com');
    await pressButton('Forgot password?');
    await pressButton('Send the link');

    expect(screen.getByText(/If alex@example.com has an account/)).toBeOnTheScreen();
  });
});

describe('organisation setup', () => {
  it('uses the picked currency and the phone’s time zone', async () => {
    const { server, account } = await renderOrganisationSetup();

    await fillField('Organisation name', 'Okafor Sound');
    await pressButton('Currency: Euro');
    await fillField('Search', 'chf');
    await pressButton(/Swiss Franc/);
    await pressButton('Create organisation');

    expect(server.database.listRecords(account.orgId, 'organisation')).toMatchObject([
      { name: 'Okafor Sound', currency: 'CHF', timeZone: 'Europe/Dublin' },
    ]);
  });

  it('joins with a code typed in lower case with a hyphen', async () => {
    const { server, getPathname } = await renderOrganisationSetup();
    server.database.invites.push({ id: 'invite', orgId: TEST_ORG_ID, code: 'K7M2QX9P' });

    await pressControl('tab', 'Join a team');
    await fillField('Invite code', 'k7m2-qx9p');
    await pressButton('Join organisation');

    expect(getPathname()).toBe('/');
  });

  it('opens the organisation on Retry after a lost reply', async () => {
    const { server, getPathname } = await renderOrganisationSetup();
    const createOrganisation = server.routes['POST /organisations'];
    server.routes['POST /organisations'] = (request) => {
      createOrganisation(request);
      throw new AxiosError('Network Error');
    };
    await fillField('Organisation name', 'Okafor Sound');
    await pressButton('Create organisation');

    await pressButton('Retry');

    expect(getPathname()).toBe('/');
  });
});

describe('sign-out', () => {
  it('warns about unsent changes', async () => {
    const app = await renderApp({ path: '/clients/new' });
    await setOnline(app, false);
    await fillField('Name', 'Léa Martin');
    await pressButton('Save client');
    act(() => router.navigate('/settings'));

    await pressButton('Sign out');

    expect(screen.getByText('1 change not sent')).toBeOnTheScreen();
  });

  it('clears the token and the records from the phone', async () => {
    const { services } = await renderApp({
      path: '/settings',
      records: { client: [createTestClient()] },
    });

    await pressButton('Sign out');
    await answerDialog('Sign out');

    expect(services.secureStore.values.size).toBe(0);
    expect(services.keyValueStore.values.size).toBe(0);
  });

  it('tells a removed member why they were signed out', async () => {
    const { server, member } = createServerWithMember();
    const { services } = await renderApp({ server, isSignedIn: false });
    await signInAs(SAM);

    server.database.removeMember(member.id);
    act(() => services.appLifecycle.isInForeground.setValue(true));
    await flushPendingWork();

    expect(screen.getByText("You're no longer a member of this organisation.")).toBeOnTheScreen();
  });
});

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

  it('changes the organisation’s time zone, found by city', async () => {
    const { server } = await renderApp({ path: '/settings/organisation/edit' });

    await pressButton('Time zone: Europe/Paris');
    await fillField('Search', 'mumbai');
    await pressButton(/Asia\/Kolkata/);
    await pressButton('Save changes');

    expect(server.listRecords('organisation')).toMatchObject([{ timeZone: 'Asia/Kolkata' }]);
  });
});

describe('team', () => {
  it('shares the code of a new invite', async () => {
    const { server, services } = await renderApp({ path: '/settings/team' });

    await pressButton('Invite someone');
    await pressButton(/^Share /);

    const [{ code }] = server.database.invites;
    expect(services.shareSheet.sharedTexts).toEqual([
      expect.stringContaining(`${code.slice(0, 4)}-${code.slice(4)}`),
    ]);
  });

  it('revokes an invite', async () => {
    const { server } = await renderApp({ path: '/settings/team' });
    await pressButton('Invite someone');

    await pressButton(/^Revoke /);
    await answerDialog('Revoke');

    expect(server.database.invites).toEqual([]);
  });

  it('removes a member', async () => {
    await renderApp({ path: '/settings/team', server: createServerWithMember().server });

    await pressButton('Actions for Sam Okafor');
    await pressButton('Remove from team');
    await answerDialog('Remove');

    expect(screen.getByText('Members · 1')).toBeOnTheScreen();
  });

  it('transfers ownership', async () => {
    const { server, member } = createServerWithMember();
    await renderApp({ path: '/settings/team', server });

    await pressButton('Actions for Sam Okafor');
    await pressButton('Transfer ownership');
    await answerDialog('Make Owner');

    expect(server.listRecords('membership')).toContainEqual(
      expect.objectContaining({ userId: member.id, role: 'owner' }),
    );
  });
});
