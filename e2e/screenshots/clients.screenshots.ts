import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { fillField, getVisibleText, pressButton } from '../support/actions';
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

test('client with long values', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const clientId = await owner.createRecord('client', {
    name: 'Maximiliana Montgomery-Featherstonehaugh de la Rochefoucauld',
    company: 'The regional chamber of commerce, industry and skilled crafts',
    email: 'maximiliana.montgomery-featherstonehaugh@chamber.example.com',
  });
  await owner.createEvent({ clientId, title: 'Golden anniversary banquet', fee: '125000.00' });
  const page = await openDevice({ user: owner, path: '/clients' });
  await getVisibleText(page, 'Maximiliana').waitFor();
  await captureScreen(page, 'clients-list-long-values');

  await pressButton(page, /Maximiliana/);
  await captureScreen(page, 'clients-detail-long-values');
});

for (const [contactsFault, expectedText, name] of [
  ['hangs', /3 of \d+ synced/, 'clients-contacts-progress'],
  ['fails', /didn't accept a contact/, 'clients-contacts-failed'],
]) {
  test(`contacts sync that ${contactsFault}`, async ({ server, openDevice }) => {
    const page = await openDevice({ user: await signInAsDemoOwner(server), path: '/settings' });
    await page.evaluate((fault) => localStorage.setItem('contactsFault', fault), contactsFault);
    await page.reload();
    await page.getByRole('switch', { name: 'Sync to contacts' }).click();
    await page.getByText(expectedText).evaluate((text) => text.scrollIntoView({ block: 'center' }));
    await captureScreen(page, name);
  });
}
