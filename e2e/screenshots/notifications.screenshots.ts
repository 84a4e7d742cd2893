import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { getVisibleText, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('notifications', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await signInAsDemoOwner(server), path: '/notifications' });
  await getVisibleText(page, 'See your version').waitFor();
  await captureScreen(page, 'notifications');
  await pressButton(page, /See your version/);
  await captureScreen(page, 'notifications-conflict');
});

test('notifications that are not on the phone', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await signInAsDemoOwner(server), path: '/notifications' });
  await page.route('**/activities?cursor=*', (route) => route.abort());
  await getVisibleText(page, 'See your version').waitFor();
  await page.setViewportSize({ width: 320, height: 640 });
  await page.mouse.move(160, 320);
  await page.mouse.wheel(0, 10_000);
  await page.getByText("Older activity isn't on this phone").scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-older-offline');

  const { session } = await createOwner(server);
  const newPage = await openDevice();
  await newPage.evaluate(
    (value) => localStorage.setItem('session-v1', value),
    JSON.stringify(session),
  );
  await newPage.route('**/activities*', (route) => route.abort());
  await newPage.goto('/notifications');
  await newPage.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(newPage, 'notifications-failed');
});

test('notifications without entries', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await createOwner(server), path: '/notifications' });
  await getVisibleText(page, 'No activity yet').waitFor();
  await captureScreen(page, 'notifications-empty');
});
