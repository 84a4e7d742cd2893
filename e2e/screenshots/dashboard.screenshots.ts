import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { pressButton } from '../support/actions';
import { captureFromHeading, captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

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
