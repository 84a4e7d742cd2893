import { fillField, pressButton } from '../support/actions';
import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('clients', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await signInAsDemoOwner(server), path: '/clients' });
  await page.getByRole('button', { name: /Daniel Roche/ }).waitFor();
  await captureScreen(page, 'clients-list');

  await pressButton(page, /Daniel Roche/);
  await captureScreen(page, 'clients-detail');

  await pressButton(page, 'Client actions');
  await pressButton(page, 'Edit client');
  await fillField(page, 'E-mail', 'daniel at harbour');
  await pressButton(page, 'Save client');
  await captureScreen(page, 'clients-editor-error');
});

test('no clients', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await createOwner(server), path: '/clients' });
  await page.getByText('Add your first client').waitFor();
  await captureScreen(page, 'clients-empty');

  await pressButton(page, 'New client');
  await fillField(page, 'Name', 'Léa Martin');
  await fillField(page, 'Phone', '06 39 98 12 34');
  await pressButton(page, 'Save client');
  await captureScreen(page, 'clients-contacts-offer');
});
