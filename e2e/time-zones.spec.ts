import { createOwner } from '@test/real-server/accounts';
import { expect, test } from './support/fixtures';

test.use({ timezoneId: 'America/New_York' });

test('an event dated 1 May shows on that day, under May, on a phone in New York', async ({
  server,
  openDevice,
}) => {
  const owner = await createOwner(server);
  await owner.createEvent({ title: 'Martin wedding', date: '2027-05-01' });

  const page = await openDevice({ user: owner, path: '/events' });

  await expect(page.getByRole('heading', { name: 'May 2027' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Sat 1 Martin wedding/ })).toBeVisible();
});
