import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import {
  answerDialog,
  fillField,
  getVisibleText,
  pickValue,
  pressButton,
} from '../support/actions';
import { captureFromHeading, captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('event list and overview', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await signInAsDemoOwner(server), path: '/events' });
  await getVisibleText(page, 'Martin wedding').waitFor();
  await captureScreen(page, 'events-list');

  await page.getByRole('searchbox').fill('polka');
  await captureScreen(page, 'events-no-results');

  await page.getByRole('searchbox').fill('lea');
  await pressButton(page, /Martin wedding/);
  await captureScreen(page, 'events-overview');

  await pressButton(page, 'Event actions');
  await captureScreen(page, 'events-menu');
});

test('event editor', async ({ server, openDevice }) => {
  const owner = await signInAsDemoOwner(server);
  const wedding = (await owner.listRecords('event')).find(
    (event) => event.title === 'Martin wedding',
  );
  const page = await openDevice({ user: owner, path: '/events' });
  await pressButton(page, 'New event');
  await pressButton(page, 'Save event');
  await captureScreen(page, 'events-editor-required');

  await fillField(page, 'Title', 'Garden party');
  await pressButton(page, /^Client: /);
  await captureScreen(page, 'events-client-picker');

  await pressButton(page, 'New client');
  await captureScreen(page, 'events-new-client');

  await pressButton(page, 'Close');
  await pressButton(page, /^Client: /);
  await pressButton(page, /^Tom Fischer/);
  await pickValue(page, 'Date', wedding.date);
  await pickValue(page, 'Starts', '18:00');
  await pickValue(page, 'Ends', '03:00');
  await captureFromHeading(page, 'When and where', 'events-editor-date-booked');

  await pressButton(page, 'Find a venue');
  await captureScreen(page, 'events-venue-earlier');

  await page.getByRole('searchbox').fill('lyon');
  await page
    .getByText(/Lyon, .*France/)
    .first()
    .waitFor();
  await captureScreen(page, 'events-venue-search');

  await pressButton(page, /^The Orangery/);
  await pressButton(page, 'Move the pin');
  await captureScreen(page, 'events-venue-pin');

  await pressButton(page, 'Use this spot');
  await page.getByRole('checkbox', { name: 'Sam Okafor' }).click();
  await page.getByText('is double-booked').scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-editor-team');

  await fillField(page, 'Fee', '500');
  await fillField(page, 'Deposit', '600');
  await page.getByText("The deposit can't").scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-editor-deposit-error');
});

test('duplicate event', async ({ server, openDevice }) => {
  const owner = await signInAsDemoOwner(server);
  const { id, date } = (await owner.listRecords('event')).find(
    (event) => event.title === 'Martin wedding',
  );
  const page = await openDevice({ user: owner, path: `/events/${id}` });
  await pressButton(page, 'Event actions');
  await pressButton(page, 'Duplicate event');
  await captureScreen(page, 'events-duplicate');

  await pickValue(page, 'New date', date);
  await getVisibleText(page, /\d short$/).waitFor();
  await captureScreen(page, 'events-duplicate-clash');
});

test('event states', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const page = await openDevice({ user: owner, path: '/events' });
  await page.getByText('No events yet').waitFor();
  await captureScreen(page, 'events-empty');

  const eventId = await owner.createEvent({
    title: 'The Montgomery-Featherstonehaugh golden anniversary banquet!',
    date: '2026-06-12',
    status: 'confirmed',
    fee: '125000.00',
    depositAmount: '25000.00',
  });
  await page.reload();
  await getVisibleText(page, 'Montgomery').waitFor();
  await captureScreen(page, 'events-long-values');

  await pressButton(page, /Montgomery/);
  await captureScreen(page, 'events-suggest-completed');

  await page.context().setOffline(true);
  await pressButton(page, 'Event actions');
  await pressButton(page, 'Cancel event');
  await answerDialog(page, 'Cancel event');
  await captureScreen(page, 'events-cancelled-offline');

  await owner.pushMutation({ entityType: 'event', entityId: eventId, operation: 'delete' });
  await page.context().setOffline(false);
  await page.getByText('This event was deleted').waitFor();
  await captureScreen(page, 'events-deleted');

  await pressButton(page, /not saved/);
  await captureScreen(page, 'sync-not-saved');
});
