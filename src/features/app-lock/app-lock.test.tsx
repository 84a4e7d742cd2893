import { act, screen } from '@testing-library/react-native';
import { createWorkspaceStorage } from '@/sync/workspace';
import { createFakeServices } from '@dev/fake-services';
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

const MINUTE_MS = 60_000;

function createEnrolledDevice() {
  const server = createTestServer();
  const services = createFakeServices({ baseUrl: 'http://localhost', adapter: server.adapter });
  services.biometrics.enrolledMethod = 'faceId';
  return { server, services };
}

/** Cold-starts the app with biometric unlock enabled. Its first prompt is open. */
async function renderLockedApp(path = '/settings') {
  const { server, services } = createEnrolledDevice();
  const identity = { userId: server.owner.id, orgId: server.owner.orgId };
  await createWorkspaceStorage(services.keyValueStore, identity).write([
    ['device-settings-v1', JSON.stringify({ biometricsEnabled: true })],
  ]);
  return renderApp({ path, server, services });
}

async function renderUnlockedApp(path?) {
  const app = await renderLockedApp(path);
  await answerDialog('Match');
  return app;
}

async function stayInBackground({ services }, durationMs) {
  act(() => services.appLifecycle.isInForeground.setValue(false));
  jest.setSystemTime(Date.now() + durationMs);
  act(() => services.appLifecycle.isInForeground.setValue(true));
  await flushPendingWork();
}

function isLocked() {
  return screen.queryByText('Cuebook is locked') !== null;
}

describe('enabling biometric unlock', () => {
  it('is offered after sign-in and, once accepted, locks the app', async () => {
    const app = await renderApp({ ...createEnrolledDevice(), isSignedIn: false });
    await signInAs(TEST_LOGIN);

    await pressButton('Use Face ID');
    await answerDialog('Match');
    await stayInBackground(app, 6 * MINUTE_MS);

    expect(isLocked()).toBe(true);
  });

  it('never locks after the offer is declined', async () => {
    const app = await renderApp({ ...createEnrolledDevice(), isSignedIn: false });
    await signInAs(TEST_LOGIN);

    await pressButton('Not now');
    await stayInBackground(app, 6 * MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
  });

  it('keeps the offer open when the confirming prompt fails', async () => {
    await renderApp({ ...createEnrolledDevice(), isSignedIn: false });
    await signInAs(TEST_LOGIN);

    await pressButton('Use Face ID');
    await answerDialog('No match');

    expect(screen.getByText('Unlock with Face ID?')).toBeOnTheScreen();
  });

  it('is not offered without enrolled biometrics', async () => {
    await renderApp({ isSignedIn: false });

    await signInAs(TEST_LOGIN);

    expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
  });

  it('stays off when the confirming prompt fails', async () => {
    await renderApp({ ...createEnrolledDevice(), path: '/settings' });

    await pressControl('switch', 'Unlock with Face ID');
    await answerDialog('No match');

    expect(screen.getByRole('switch', { name: 'Unlock with Face ID' })).not.toBeChecked();
  });
});

describe('locking', () => {
  it('locks on a cold start, hiding the screen from screen readers', async () => {
    await renderLockedApp('/settings');

    expect(isLocked()).toBe(true);
    expect(screen.queryByText('Change password')).not.toBeOnTheScreen();
  });

  it.each([
    [5 * MINUTE_MS, false],
    [5 * MINUTE_MS + 1, true],
    [-60 * MINUTE_MS, true],
  ])('after %i ms in the background, locked is %s', async (durationMs, expectedIsLocked) => {
    await stayInBackground(await renderUnlockedApp(), durationMs);

    expect(isLocked()).toBe(expectedIsLocked);
  });

  it('covers the screen while in the background', async () => {
    const { services } = await renderUnlockedApp();

    act(() => services.appLifecycle.isInForeground.setValue(false));

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  });

  it('prompts again when the locked app returns to the foreground', async () => {
    const app = await renderLockedApp();
    await answerDialog('No match');

    await stayInBackground(app, MINUTE_MS);
    await answerDialog('Match');

    expect(isLocked()).toBe(false);
  });

  it('shows the record of a tapped notification only after the unlock', async () => {
    const client = createTestClient({ name: 'Léa Martin' });
    const { server, services } = await renderLockedApp();
    server.database.setRecord(TEST_ORG_ID, 'client', client.id, client);
    const record = { entityType: 'client', entityId: client.id };

    act(() => services.notifications.tapNotification({ sequence: 1, title: '', body: '', record }));
    await flushPendingWork();
    expect(screen.queryByText('Léa Martin')).not.toBeOnTheScreen();
    await answerDialog('Match');

    expect(screen.getByText('Léa Martin')).toBeOnTheScreen();
  });

  it('ignores the answer to a dialog that was left open', async () => {
    const app = await renderUnlockedApp('/settings');
    await pressButton('Sign out');
    jest.spyOn(app.services.biometrics, 'promptForBiometrics').mockResolvedValue('failure');
    await stayInBackground(app, 6 * MINUTE_MS);

    await answerDialog('Sign out');

    expect(app.getPathname()).toBe('/settings');
  });

  it('keeps a half-filled form', async () => {
    const app = await renderUnlockedApp('/clients/new');
    await fillField('Name', 'Léa Mar');

    await stayInBackground(app, 6 * MINUTE_MS);
    await answerDialog('Match');

    expect(screen.getByDisplayValue('Léa Mar')).toBeOnTheScreen();
  });
});

describe('password fallback', () => {
  it('asks for the password after the third failed prompt', async () => {
    await renderLockedApp();

    await answerDialog('No match');
    await pressButton('Unlock with Face ID');
    await answerDialog('No match');
    await pressButton('Unlock with Face ID');
    await answerDialog('No match');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  it.each([
    [TEST_LOGIN.password, false],
    ['wrong password', true],
  ])(
    'after an OS lockout and the password "%s", locked is %s',
    async (password, expectedIsLocked) => {
      await renderLockedApp();
      await answerDialog('Lockout');

      await fillField('Password', password);
      await pressButton('Unlock');

      expect(isLocked()).toBe(expectedIsLocked);
    },
  );

  it('does not prompt again on return to the foreground', async () => {
    const app = await renderLockedApp();
    await answerDialog('Lockout');

    await stayInBackground(app, MINUTE_MS);

    expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen();
  });

  it('does not offer the phone’s passcode while online', async () => {
    await renderLockedApp();

    await answerDialog('Lockout');

    expect(screen.queryByText("Use your phone's passcode")).not.toBeOnTheScreen();
  });

  it('unlocks with the phone’s passcode while offline', async () => {
    await setOnline(await renderLockedApp(), false);
    await answerDialog('Lockout');

    await pressButton("Use your phone's passcode");
    await answerDialog('Correct passcode');

    expect(isLocked()).toBe(false);
  });
});
