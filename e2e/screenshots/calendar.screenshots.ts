import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { getVisibleText, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('calendar views', async ({ server, openDevice }) => {
  const owner = await signInAsDemoOwner(server);
  const events = await owner.listRecords('event');
  const { date } = events.find((event) => event.title === 'Martin wedding');
  const page = await openDevice({ user: owner, path: '/calendar', now: `${date}T16:20` });
  await getVisibleText(page, 'Martin wedding').waitFor();
  await captureScreen(page, 'calendar-month');

  await page.getByRole('tab', { name: 'Week' }).click();
  await captureScreen(page, 'calendar-week');

  await page.getByText('00:00').scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-week-after-midnight');

  await pressButton(page, /^Saturday/);
  await captureScreen(page, 'calendar-day-sheet');

  await pressButton(page, 'Close');
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await captureScreen(page, 'calendar-agenda');

  await pressButton(page, 'Filters');
  await page.getByRole('switch', { name: 'Mine' }).click();
  await captureScreen(page, 'calendar-filters');

  await pressButton(page, 'Close');
  await pressButton(page, /Venue visit/);
  await captureScreen(page, 'appointments-detail');

  await pressButton(page, 'Edit appointment');
  await captureScreen(page, 'appointments-editor');
});

test('empty calendar', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const page = await openDevice({ user: owner, path: '/calendar', now: '2027-09-09T12:00' });
  await pressButton(page, /^Saturday 18/);
  await captureScreen(page, 'calendar-empty-day');

  await page.getByRole('tab', { name: 'Agenda' }).click();
  await captureScreen(page, 'calendar-agenda-empty');

  await pressButton(page, 'New appointment');
  await pressButton(page, 'Save appointment');
  await captureScreen(page, 'appointments-editor-required');
});

test('calendar with long names', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const date = '2027-11-30';
  const title = 'Annual gala of the regional chamber of commerce and industry';
  await owner.createEvent({ title, date, startTime: '18:00', endTime: '03:00' });
  await owner.createEvent({ title: 'Trade fair', date, startTime: null, endTime: null });
  await owner.createEvent({ title: 'Shop opening', date, startTime: null, endTime: null });
  await owner.createRecord('appointment', {
    title: 'Technical walk-through with the venue manager and the caterer',
    contactName: 'Marie-Charlotte de La Rochefoucauld-Montmorency',
    location: 'Centre international des congrès, 50 quai Charles de Gaulle, Lyon',
    start: `${date}T14:00`,
    end: `${date}T16:00`,
  });
  const page = await openDevice({ user: owner, path: '/calendar', now: `${date}T12:00` });
  await page.getByRole('tab', { name: 'Week' }).click();
  await captureScreen(page, 'calendar-week-long-values');

  await page.getByRole('tab', { name: 'Agenda' }).click();
  await captureScreen(page, 'calendar-agenda-long-values');

  await pressButton(page, /Technical walk-through/);
  await captureScreen(page, 'appointments-detail-long-values');
});
