import { readFile } from 'node:fs/promises';
import { createMember, createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { fillField, getVisibleText, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { chooseFile } from '../support/choose-file';
import { test } from '../support/fixtures';

const EVENT_FILE = `Northlight Sound bookings
Event;Client;Date;Time;Venue;Fee;Found us through
Dubois wedding;Camille Dubois;06/05/2023;18h-3h;Château de Bagnols;1 450,00 €;Wedding fair
Harbour Logistics twenty-fifth anniversary gala and awards;Daniel Roche;08/12/2023;19h30-1h;Harbour Hall;125 000,00 €;Referral
40th birthday;Inès Caron;03/02/2024;20h-2h;Le Loft;780,00 €;Instagram
Garden party;Tom Fischer;TBC;;;600,00 €;
School ball;Riverside College;07/06/2024;20h-1h;;ask Sam;`;

const PASTED_PLAYLIST = `1. Whitney Houston - I Wanna Dance with Somebody (4:51)
2. Daft Punk - Get Lucky
3. Valerie by Amy Winehouse
4. Los del Río - Macarena
5. Anything by Dua Lipa
https://example.com/playlist`;

async function captureWhenVisible(page, text, name) {
  await getVisibleText(page, text).waitFor();
  await captureScreen(page, name);
}

test('event import', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await createOwner(server), path: '/import' });
  await captureWhenVisible(page, 'Export everything', 'import-menu');
  await pressButton(page, /Past and future bookings/);
  await captureScreen(page, 'import-start');

  await chooseFile(page, 'Choose a file', 'Contract.pdf', '%PDF-1.7');
  await captureWhenVisible(page, "can't read this file", 'import-unreadable');
  await chooseFile(
    page,
    'Choose a file',
    'Northlight_Sound_bookings_2023-24_final.csv',
    EVENT_FILE,
  );
  await captureWhenVisible(page, 'Which date is', 'import-date-order');
  await pressButton(page, '6 May');
  await captureWhenVisible(page, 'Dubois wedding', 'import-records');
  await page.getByRole('tab', { name: /Problems/ }).click();
  await captureScreen(page, 'import-problems');
  await page.getByRole('tab', { name: 'Columns' }).click();
  await captureScreen(page, 'import-columns');
  await pressButton(page, /Found us through/);
  await captureScreen(page, 'import-field-picker');
  await pressButton(page, 'Close');

  await page.context().setOffline(true);
  await pressButton(page, 'Import 3 events');
  await captureWhenVisible(page, 'records synced', 'import-progress');
  await page.context().setOffline(false);
  await captureWhenVisible(page, 'synced with your team', 'import-done');
});

test('event import after a colleague deletes its client', async ({ server, openDevice }) => {
  const user = await createOwner(server);
  const entityId = await user.createRecord('client', { name: 'Léa Martin' });
  const page = await openDevice({ user, path: '/import/event' });
  await chooseFile(page, 'Choose a file', 'Bookings.csv', 'Client,Date\nLéa Martin,2027-06-12');
  await getVisibleText(page, 'Import 1 event').waitFor();
  await user.pushMutation({ entityType: 'client', entityId, operation: 'delete' });
  await pressButton(page, 'Import 1 event');
  await captureWhenVisible(page, 'Nothing was imported', 'import-refused');
});

test('import of 20,000 rows', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await createOwner(server), path: '/import/event' });
  const rows = Array.from({ length: 20_000 }, (_, index) => `Client ${index},2027-06-12,1200`);
  const file = ['Client,Date,Fee', ...rows].join('\n');
  await chooseFile(page, 'Choose a file', 'Agency.csv', file);
  await getVisibleText(page, 'Import 20,000 events').waitFor({ timeout: 60_000 });
  await captureScreen(page, 'import-large');

  // A route that never answers keeps the next preview loading.
  await page.route('**/imports/preview', () => {});
  await chooseFile(page, 'Change file', 'Agency.csv', file);
  await captureWhenVisible(page, /Sending your file|Checking every row/, 'import-loading');
});

test('client and equipment import', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await signInAsDemoOwner(server), path: '/import' });
  const download = page.waitForEvent('download');
  await pressButton(page, /Export everything/);
  const workbook = await readFile(await (await download).path());

  await pressButton(page, /Google Contacts/);
  await chooseFile(page, 'Choose a file', 'Cuebook.xlsx', workbook);
  await captureWhenVisible(page, 'nothing new', 'import-nothing-new');
  await pressButton(page, /Sheet: /);
  await captureScreen(page, 'import-sheet-picker');
  await pressButton(page, 'Close');
  const contacts = 'Who,Mobile\nInès Caron,06 39 98 55 01\nHugo Petit,06 39 98 55 02';
  await chooseFile(page, 'Change file', 'Contacts.csv', contacts);
  await captureWhenVisible(page, 'Where is the name?', 'import-missing-column');
  await pressButton(page, /Who/);
  await pressButton(page, /^Name$/);
  await captureWhenVisible(page, 'Hugo Petit', 'import-clients');

  await page.goto('/import/equipmentItem');
  const inventory = 'Item,Type,Qty,S/N\nHaze machine,Effects,1,HZ-2041\nPar can,Lighting,12,';
  await chooseFile(page, 'Choose a file', 'Van.csv', inventory);
  await captureWhenVisible(page, 'Par can', 'import-equipment');
});

test('playlist import', async ({ server, openDevice }) => {
  const user = await signInAsDemoOwner(server);
  const path = `/events/${await user.findEventId('Martin wedding')}/music`;
  const page = await openDevice({ user, path });
  await pressButton(page, /Share the lists/);
  await captureScreen(page, 'playlist-share');
  await pressButton(page, 'Close');

  await pressButton(page, /Import a playlist/);
  await captureScreen(page, 'playlist-start');
  await fillField(page, 'Paste your client’s list', PASTED_PLAYLIST);
  await pressButton(page, 'Preview tracks');
  await captureWhenVisible(page, 'Pasted list', 'playlist-pasted');

  await pressButton(page, 'Edit');
  const playlist = 'Track Name,Artist Name(s),Duration (ms)\nLevitating,Dua Lipa,203064';
  await chooseFile(page, /Choose a playlist file/, 'wedding_party.csv', playlist);
  await captureWhenVisible(page, 'Levitating', 'playlist-file');

  const titles = Array.from({ length: 2_001 }, (_, index) => `Track ${index}`);
  await chooseFile(page, 'Change file', 'Library.csv', ['Title', ...titles].join('\n'));
  await captureWhenVisible(page, 'too long', 'playlist-too-long');
});

test('export as a member', async ({ server, openDevice }) => {
  const user = await createMember(server, await createOwner(server));
  const page = await openDevice({ user, path: '/import' });
  await captureWhenVisible(page, 'Only the Owner', 'import-menu-member');
});

test('calendar feed', async ({ server, openDevice }) => {
  const page = await openDevice({
    user: await createOwner(server),
    path: '/settings/calendar-feed',
  });
  await captureWhenVisible(page, 'Create my link', 'calendar-feed-off');
  await pressButton(page, 'Create my link');
  await captureWhenVisible(page, 'Your private link', 'calendar-feed-link');
  await page.reload();
  await captureWhenVisible(page, 'Create a new link', 'calendar-feed-on');

  await page.route('**/me/calendar-feed', (route) => route.abort());
  await page.reload();
  await captureWhenVisible(page, 'This needs a connection', 'calendar-feed-offline');
});
