import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { createSharePage, submitWrongPins } from '../support/files';
import { test } from '../support/fixtures';

test('new share page', async ({ server, openDevice }) => {
  const owner = await signInAsDemoOwner(server);
  const eventId = await owner.findEventId('Martin wedding');
  const page = await openDevice({ user: owner, path: `/events/${eventId}/share` });
  await page.getByText('Show your client the plan').waitFor();
  await captureScreen(page, 'share-tab-new');

  await page.context().setOffline(true);
  await page.getByText('A connection is needed').waitFor();
  await captureScreen(page, 'share-tab-offline');

  await page.context().setOffline(false);
  await pressButton(page, 'Create share page');
  await page.getByText(/^\d{6}$/).waitFor();
  await captureScreen(page, 'share-tab-created');

  await page.context().setOffline(true);
  await page.getByText('A connection is needed').waitFor();
  await captureScreen(page, 'share-tab-created-offline');

  // Other tests use the same demo event, and expect it without a share page.
  await owner.sendRequest('DELETE', `/events/${eventId}/share-page`);
});

test('locked share page', async ({ server, openDevice, page: clientPage }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  const { url, pin } = await createSharePage(owner, eventId);
  await clientPage.goto(url);
  await submitWrongPins(clientPage, pin, 5);

  const page = await openDevice({ user: owner, path: `/events/${eventId}/share` });
  await page.getByText('Locked until').waitFor();
  await captureScreen(page, 'share-tab-locked');
});
