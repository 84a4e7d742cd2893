import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProvider } from '@/components/providers/AppProvider';
import { writeStoredSession } from '@/sync/stored-session';
import { createFakeServices } from '@dev/fake-services';
import { DialogHost } from '@dev/services/fake-dialogs';
import { createTestServer } from './test-server';

/** Runs the pending promises and short timers: storage writes, requests and a sync cycle. */
export async function flushPendingWork() {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/**
 * Renders the whole app at `path`, signed in as the Owner of an in-memory organisation that holds
 * `records`, such as `{ client: [client] }`. Timers are fake, and start at `now`.
 */
export async function renderApp({
  path = '/',
  records = {},
  now = '2027-06-09T12:00',
  server = createTestServer(records),
  services = createFakeServices({ baseUrl: 'http://localhost', adapter: server.adapter }),
  isSignedIn = true,
  account = server.owner,
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  if (isSignedIn)
    await writeStoredSession(services.secureStore, server.database.createSession(account));

  const view = renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppProvider services={services}>
        {children}
        <DialogHost dialogs={services.dialogs} />
      </AppProvider>
    ),
  });
  await flushPendingWork();
  return { server, services, getPathname: view.getPathname, unmount: view.unmount };
}

/** Presses the last match, which is the one in the topmost sheet. */
export async function pressControl(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushPendingWork();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
  await flushPendingWork();
}

/** Submits the Sign in screen. */
export async function signInAs({ email, password }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Sets a date field to `YYYY-MM-DD` or a time field to `HH:mm`. */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}: `));
  await fillField('Picker value', value);
  if (screen.queryByLabelText('Picker value')) await pressButton('Done');
}

export async function answerDialog(label) {
  fireEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name: label }));
  await flushPendingWork();
}

/** Changes the phone's connection and the server's reachability together. */
export async function setOnline({ server, services }, isOnline) {
  server.isReachable = isOnline;
  act(() => services.network.isOnline.setValue(isOnline));
  await flushPendingWork();
}
