import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('menu', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await signInAsDemoOwner(server) });
  await pressButton(page, 'Menu');
  await captureScreen(page, 'shell-menu');

  await page.goto('/no-such-screen');
  await page.getByText('This link leads nowhere').waitFor();
  await captureScreen(page, 'shell-not-found');
});

test('first download', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const page = await openDevice();
  const pullRoute = new Promise((resolve) => page.route('**/sync/pull*', resolve));
  await page.evaluate(
    (session) => localStorage.setItem('session-v1', JSON.stringify(session)),
    owner.session,
  );
  await page.goto('/');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'shell-loading');

  await (await pullRoute).abort();
  await page.getByText("Your records aren't here yet").waitFor();
  await captureScreen(page, 'shell-first-download-failed');
});

test('error boundary', async ({ server, openDevice }) => {
  const { session } = await createOwner(server);
  const page = await openDevice();
  // An invalid currency code makes the formatter throw during render.
  await page.route('**/sync/pull*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace('"EUR"', '"?"') });
  });
  await page.evaluate((json) => localStorage.setItem('session-v1', json), JSON.stringify(session));
  await page.goto('/');

  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'shell-error');
});
