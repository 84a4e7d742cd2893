import { createOwner } from '@test/real-server/accounts';
import { getVisibleText, pressButton } from './support/actions';
import { chooseFile } from './support/choose-file';
import { expect, test } from './support/fixtures';

test('A spreadsheet of bookings imports once', async ({ server, openDevice }) => {
  const file = 'Date;Client;Tarif\n03/04/2021;Léa Martin;1 200,50 €';
  const owner = await createOwner(server);
  const page = await openDevice({ user: owner, path: '/import/event' });

  await chooseFile(page, 'Choose a file', 'Bookings.csv', file);
  await pressButton(page, '3 April');
  await pressButton(page, 'Import 1 event');
  await pressButton(page, 'Import another file');
  await chooseFile(page, 'Choose a file', 'Bookings.csv', file);
  await pressButton(page, '3 April');

  await expect(getVisibleText(page, '1 duplicate skipped')).toBeVisible();
  expect(await owner.listRecords('event')).toMatchObject([
    { date: '2021-04-03', status: 'completed', fee: '1200.50', balanceReceivedAmount: '1200.50' },
  ]);
});
