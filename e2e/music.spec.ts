import { createOwner } from '@test/real-server/accounts';
import { fillField, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function openMusicTab(server, openDevice) {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  const page = await openDevice({ user: owner, path: `/events/${eventId}/music` });
  await page.getByText('Wanted · 0').waitFor();
  return { owner, page };
}

test('Acceptance check 5: Music search', async ({ server, openDevice }) => {
  const { owner, page } = await openMusicTab(server, openDevice);

  await page.getByRole('searchbox').fill('get l');
  await pressButton(page, /Get Lucky/);

  await expect(page.getByText('Wanted · 1')).toBeVisible();
  await expect(page.getByRole('button', { name: /Get Lucky.*Daft Punk/ })).toBeVisible();
  await expect
    .poll(() => owner.listRecords('musicEntry'))
    .toMatchObject([{ list: 'wanted', title: 'Get Lucky', artist: 'Daft Punk', durationSec: 369 }]);
});

test('Acceptance check 6: Search offline', async ({ server, openDevice }) => {
  const { owner, page } = await openMusicTab(server, openDevice);
  await page.context().setOffline(true);

  await page.getByRole('searchbox').fill('Our song');
  await expect(page.getByText('Search unavailable — add manually')).toBeVisible();
  await pressButton(page, 'Add manually');
  await fillField(page, 'Artist', 'The Best Men');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Our song.*The Best Men/ })).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => owner.listRecords('musicEntry')).toMatchObject([{ title: 'Our song' }]);
});
