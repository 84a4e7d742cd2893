import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { answerDialog, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('music', async ({ server, openDevice }) => {
  const owner = await signInAsDemoOwner(server);
  const eventId = await owner.findEventId('Martin wedding');
  const page = await openDevice({ user: owner, path: `/events/${eventId}/music` });
  await page.getByText('Get Lucky').waitFor();
  await captureScreen(page, 'music-lists');

  await pressButton(page, /Get Lucky/);
  await captureScreen(page, 'music-menu');

  await pressButton(page, 'Close');
  await pressButton(page, 'Edit preferences');
  await captureScreen(page, 'music-preferences');

  await pressButton(page, 'Close');
  await page.getByRole('searchbox').fill('dancing');
  await page.getByText('Dancing in the Dark').waitFor();
  await captureScreen(page, 'music-results');

  await page.getByRole('searchbox').fill('macarena');
  await pressButton(page, /Macarena/);
  await captureScreen(page, 'music-offer-move');

  await answerDialog(page, 'Cancel');
  await page.getByRole('searchbox').fill('Xylophone polka');
  await page.getByText('Not in the catalogue').waitFor();
  await captureScreen(page, 'music-no-results');

  await page.context().setOffline(true);
  await captureScreen(page, 'music-offline');

  await pressButton(page, 'Add manually');
  await captureScreen(page, 'music-add-manually');
});

test('empty music lists', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  const page = await openDevice({ user: owner, path: `/events/${eventId}/music` });
  await page.getByText('Wanted · 0').waitFor();
  await captureScreen(page, 'music-empty');
});

test('music with long text', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  await owner.createRecord('musicEntry', {
    eventId,
    list: 'wanted',
    kind: 'track',
    title: "I'd Do Anything for Love (But I Won't Do That) - Single Edit",
    artist: 'Meat Loaf feat. Lorraine Crosby',
    durationSec: 318,
    played: true,
  });
  await owner.createRecord('musicEntry', {
    eventId,
    list: 'avoid',
    kind: 'artist',
    artist: 'Meat Loaf',
  });
  const page = await openDevice({ user: owner, path: `/events/${eventId}/music` });
  await page.getByText('Artist is on Avoid').waitFor();
  await captureScreen(page, 'music-long-values');
});
