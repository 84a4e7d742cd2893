import { createMember, createOwner } from '@test/real-server/accounts';
import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

/** Longer than the handle's long-press delay. */
const HOLD_DURATION_MS = 500;

const EDITED_HEADINGS = [
  'Home',
  /^Good /,
  'New requests',
  /at a glance$/,
  'Upcoming events',
  "Today's appointments",
  'Unconfirmed deposits',
  'Sub-rental margin',
  'Shortcuts',
  'Recent activity',
];

async function dragCardToTop(page, title) {
  const handles = page.getByRole('button', { name: /^Reorder / });
  const { x, y, width } = await handles.first().boundingBox();
  await page.getByRole('button', { name: `Reorder ${title}` }).hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.move(x + width / 2, y, { steps: 20 });
  await page.mouse.up();
  await expect(handles.first()).toHaveAccessibleName(`Reorder ${title}`);
}

test('Acceptance check 12: Dashboard layout', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  await owner.createEvent();
  const page = await openDevice({ user: owner });
  await expect(page.getByRole('heading', { name: 'Month revenue' })).toBeVisible();
  await page.route(`${server.url}/**`, (route) => route.abort());

  await pressButton(page, 'Edit dashboard');
  await pressButton(page, 'Remove Month revenue');
  await expect(page.getByRole('button', { name: 'Add Month revenue' })).toBeAttached();
  await dragCardToTop(page, 'New requests');
  await pressButton(page, 'Done');
  await page.reload();

  await expect(page.getByRole('heading')).toHaveText(EDITED_HEADINGS);

  await page.unrouteAll();
  await page.reload();
  const secondPage = await openDevice({ user: owner });
  await expect(secondPage.getByRole('heading')).toHaveText(EDITED_HEADINGS);
});

test("a value that a colleague's edit overwrote is restored from Notifications", async ({
  server,
  openDevice,
}) => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const eventId = await owner.createEvent({ fee: '1200' });
  const feeUpdate = {
    entityType: 'event',
    entityId: eventId,
    operation: 'update',
    previousValues: { fee: '1200.00' },
  };
  await owner.pushMutation({ ...feeUpdate, values: { fee: '1300.00' } });
  await member.pushMutation({ ...feeUpdate, values: { fee: '1400.00' } });
  const page = await openDevice({ user: owner });

  await pressButton(page, 'Notifications, 2 unread');
  await pressButton(page, /Sam Okafor replaced your change to the fee/);
  await pressButton(page, 'Restore my version');

  // The first such entry is the user's original edit, and the second is the restoration.
  await expect(page.getByRole('button', { name: /You changed the fee to €1,300/ })).toHaveCount(2);
  expect(await member.listRecords('event')).toMatchObject([{ fee: '1300.00' }]);
});
