import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { getVisibleText, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

const REQUESTS_PATH = '/events?segment=requests';

test('request list and detail', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await signInAsDemoOwner(server), path: REQUESTS_PATH });
  await getVisibleText(page, 'Garden party').waitFor();
  await captureScreen(page, 'requests-list');

  await pressButton(page, /Garden party/);
  await captureScreen(page, 'requests-detail');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: /Converted/ }).click();
  await pressButton(page, /Chloé Garcia/);
  await captureScreen(page, 'requests-converted');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: /In progress/ }).click();
  await pressButton(page, /Alumni dinner/);
  await pressButton(page, 'Convert to event');
  await captureScreen(page, 'requests-convert');

  await pressButton(page, /New client/);
  await captureScreen(page, 'requests-convert-editor');
});

test('request with long values', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  await owner.createRecord('request', {
    contactName: 'Marie-Charlotte de La Rochefoucauld-Montmorency',
    phone: '+33 6 39 98 52 36',
    email: 'marie-charlotte.delarochefoucauld@example.com',
    eventType: 'Annual gala of the regional chamber of commerce and industry',
    wishedDate: '2099-09-30',
  });
  const page = await openDevice({ user: owner, path: REQUESTS_PATH });
  await getVisibleText(page, 'Annual gala').waitFor();
  await captureScreen(page, 'requests-list-long-values');

  await pressButton(page, /Annual gala/);
  await captureScreen(page, 'requests-detail-long-values');
});

test('request editor and public form', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await createOwner(server), path: REQUESTS_PATH });
  await page.getByText('No requests yet').waitFor();
  await captureScreen(page, 'requests-empty');

  await pressButton(page, 'New request');
  await pressButton(page, 'Save request');
  await captureScreen(page, 'requests-editor-required');

  await pressButton(page, 'Close');
  await pressButton(page, 'Request form');
  await captureScreen(page, 'requests-form-off');

  await pressButton(page, 'Turn on the form');
  await page.getByText(/\/request\//).waitFor();
  await captureScreen(page, 'requests-form-on');

  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Accept requests' }).click();
  await captureScreen(page, 'requests-form-offline');
});
