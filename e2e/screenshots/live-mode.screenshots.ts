import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { getVisibleText, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('live mode', async ({ server, openDevice }) => {
  const owner = await signInAsDemoOwner(server);
  const { id, date } = (await owner.listRecords('event')).find(
    (event) => event.title === 'Martin wedding',
  );
  const page = await openDevice({ user: owner, path: `/events/${id}`, now: `${date}T22:34` });
  await getVisibleText(page, 'Start live mode').waitFor();
  await captureScreen(page, 'live-mode-offer');

  await pressButton(page, /Start live mode/);
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: /September/ }).click();
  await captureScreen(page, 'live-mode-board');

  await page.getByRole('searchbox').fill('maca');
  await captureScreen(page, 'live-mode-request-avoided');

  await page.getByRole('searchbox').fill('get lucky');
  await captureScreen(page, 'live-mode-request-wanted');

  await page.getByRole('searchbox').fill('timber');
  await captureScreen(page, 'live-mode-request-unknown');

  await pressButton(page, 'Clear search');
  await pressButton(page, 'Running late');
  await captureScreen(page, 'live-mode-running-late');
});

test('live mode without steps or music', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  const page = await openDevice({ user: owner, path: `/events/${eventId}/live` });
  await page.getByText('No steps with a time').waitFor();
  await captureScreen(page, 'live-mode-empty');
});

test('live mode with long text', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent({
    title: 'Annual gala of the regional chamber of commerce and industry',
    date: '2027-06-12',
  });
  const labels = {
    '18:00': 'Champagne reception and acknowledgements in the conservatory',
    '23:45': 'Presentation of the entrepreneurship awards on the main stage',
  };
  for (const [position, [time, label]] of Object.entries(labels).entries()) {
    await owner.createRecord('runStep', { eventId, position, time, label });
  }
  const path = `/events/${eventId}/live`;
  const page = await openDevice({ user: owner, path, now: '2027-06-12T19:20' });
  await page.getByRole('timer').waitFor();
  await captureScreen(page, 'live-mode-long-values');
});
