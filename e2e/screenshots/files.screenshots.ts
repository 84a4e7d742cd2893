import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { answerDialog, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { pickFile } from '../support/files';
import { test } from '../support/fixtures';

test('files', async ({ server, openDevice }) => {
  const owner = await signInAsDemoOwner(server);
  const eventId = await owner.findEventId('Martin wedding');
  const page = await openDevice({ user: owner, path: `/events/${eventId}/files` });
  await page.getByText('Opens offline').nth(2).waitFor();
  await captureScreen(page, 'files-list');

  await pressButton(page, 'Actions for Contract.pdf');
  await captureScreen(page, 'files-actions');
});

test('uploads', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  const page = await openDevice({ user: owner, path: `/events/${eventId}/files` });
  await page.getByText('Keep the paperwork here').waitFor();
  await captureScreen(page, 'files-empty');

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 200_000,
  });
  await pickFile(page, 'Signed contract with both annexes.pdf', Buffer.alloc(3_000_000));
  await page.getByText('The name ends in').waitFor();
  await captureScreen(page, 'files-new');
  await pressButton(page, /^Upload$/);
  await page.getByText(/Uploading [1-9]\d%/).waitFor();
  await captureScreen(page, 'files-uploading');

  await pressButton(page, /^Cancel the upload/);
  await page.context().setOffline(true);
  await pickFile(page, 'Stage.jpg');
  await pressButton(page, /^Upload$/);
  await page.getByText('Waiting for signal').waitFor();
  await captureScreen(page, 'files-offline-and-cancelled');

  await owner.pushMutation({ entityType: 'event', entityId: eventId, operation: 'delete' });
  await page.context().setOffline(false);
  await pressButton(page, /not saved/);
  await captureScreen(page, 'files-not-saved');
});

test('upload problems', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  const page = await openDevice({ user: owner, path: `/events/${eventId}/files` });
  await pickFile(page, 'Rehearsal recording.wav', Buffer.alloc(26 * 1024 * 1024));
  await page.getByText('Too large to add').waitFor();
  await captureScreen(page, 'files-too-large');

  await answerDialog(page, 'OK');
  await page.route('**/attachments', (route) => route.fulfill({ status: 413 }), { times: 1 });
  await pickFile(page, 'Signed contract with the rider and both annexes, version 12.pdf');
  await pressButton(page, /^Upload$/);
  await page.getByText('Not uploaded').waitFor();
  await captureScreen(page, 'files-failed');

  await page.route('**/attachments', (route) => route.fulfill({ status: 503 }));
  await pressButton(page, /^Retry$/);
  await page.getByText('Trying again soon').waitFor();
  await captureScreen(page, 'files-retrying');
});

test('denied camera', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  const page = await openDevice({ user: owner, path: `/events/${eventId}/files` });
  await page.evaluate(() => localStorage.setItem('deniesPermissions', 'true'));
  await page.reload();
  await pressButton(page, 'Add a file');
  await captureScreen(page, 'files-sources');

  await pressButton(page, /^Take a photo/);
  await page.getByText("can't use the camera").waitFor();
  await captureScreen(page, 'files-camera-denied');
});
