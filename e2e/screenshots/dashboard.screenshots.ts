import { fillField, getVisibleText, pressButton } from '../support/actions';
import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

async function captureFromHeading(page, heading, name) {
  await page
    .getByRole('heading', { name: heading })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test('dashboard', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await signInAsDemoOwner(server) });
  await page.getByText('at a glance').waitFor();
  await captureScreen(page, 'dashboard');
  await captureFromHeading(page, 'Month revenue', 'dashboard-revenue');
  await captureFromHeading(page, 'Unconfirmed deposits', 'dashboard-deposits');
  await captureFromHeading(page, 'Shortcuts', 'dashboard-activity');
});

test('empty dashboard, empty cards and editor', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const page = await openDevice({ user: owner });
  await page.getByText('Create your first event').waitFor();
  await captureScreen(page, 'dashboard-empty');

  await owner.createEvent({ date: '2020-06-13' });
  await page.reload();
  await page.getByText('Nothing coming up').waitFor();
  await captureFromHeading(page, 'Upcoming events', 'dashboard-empty-cards');

  await pressButton(page, 'Edit dashboard');
  for (const title of ['Month revenue', 'Shortcuts', 'Sub-rental margin']) {
    await pressButton(page, `Remove ${title}`);
  }
  await captureScreen(page, 'dashboard-editor');
  const removeButtons = page.getByRole('button', { name: /^Remove / });
  while ((await removeButtons.count()) > 0) await removeButtons.first().click();
  await pressButton(page, 'Done');
  await captureScreen(page, 'dashboard-no-cards');
});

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
  await getVisibleText(page, 'See your version').hover();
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

test('finance', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await signInAsDemoOwner(server), path: '/finance' });
  await page.getByText('Booked revenue').waitFor();
  await captureScreen(page, 'finance');
  await pressButton(page, 'Previous year');
  await captureFromHeading(page, 'By month', 'finance-previous-year');
  await page.getByRole('tab', { name: 'Deposits' }).click();
  await captureScreen(page, 'finance-deposits');
  await page.getByRole('tab', { name: 'Owed' }).click();
  await captureScreen(page, 'finance-owed');
  await page.goto('/');
  await pressButton(page, /\d booked/);
  await captureScreen(page, 'finance-month');
});

test('finance without events', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await createOwner(server), path: '/finance' });
  await page.getByText('No revenue yet').waitFor();
  await captureScreen(page, 'finance-empty');
  await page.getByRole('tab', { name: 'Owed' }).click();
  await captureScreen(page, 'finance-owed-empty');
});

test('payments with long values', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent({
    title: 'Annual gala of the regional chamber of commerce and industry',
    date: new Date().toISOString().slice(0, 10),
    status: 'confirmed',
    fee: '125000.50',
    depositAmount: '25000',
    balanceReceivedAmount: '12500',
  });
  const page = await openDevice({ user: owner, path: `/events/${eventId}` });
  await page.getByText('Balance due').waitFor();
  await captureScreen(page, 'payment-balance');
  await pressButton(page, 'Record payment');
  await fillField(page, 'Amount', '200000');
  await pressButton(page, 'Save payment');
  await captureScreen(page, 'payment-error');
  await page.goto('/');
  await captureFromHeading(page, 'Upcoming events', 'dashboard-long-values');
  await page.goto('/finance');
  await page.getByText('Booked revenue').waitFor();
  await captureScreen(page, 'finance-long-values');
});
