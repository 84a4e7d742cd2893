import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestClient } from '@test/factories';
import {
  answerDialog,
  fillField,
  flushPendingWork,
  pressButton,
  renderApp,
  setOnline,
  signInAs,
} from '@test/render-app';
import { createServerWithMember, MEMBER_ACCOUNT } from '@test/team-factories';
import { createTestServer, TEST_LOGIN } from '@test/test-server';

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

describe('before the first pull', () => {
  it('opens a linked editor once its record has arrived', async () => {
    const client = createTestClient({ name: 'Léa Martin' });
    const server = createTestServer({ client: [client] });
    server.isReachable = false;
    await renderApp({ path: `/clients/${client.id}/edit`, server });

    server.isReachable = true;
    await pressButton('Retry');

    expect(screen.getByDisplayValue('Léa Martin')).toBeOnTheScreen();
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
    await signInAs(MEMBER_ACCOUNT);

    server.database.removeMember(member.id);
    act(() => services.appLifecycle.isInForeground.setValue(true));
    await flushPendingWork();

    expect(screen.getByText("You're no longer a member of this organisation.")).toBeOnTheScreen();
  });
});
