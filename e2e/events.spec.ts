import { createMember, createOwner, signIn } from '@test/real-server/accounts';
import { fillField, getVisibleText, pickValue, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function fillNewEvent(page, { fee, deposit }) {
  await pressButton(page, 'New event');
  await fillField(page, 'Title', 'Martin wedding');
  await pressButton(page, /^Client: /);
  await pressButton(page, 'New client');
  await fillField(page, 'Name', 'Léa Martin');
  await pressButton(page, 'Save client');
  await pickValue(page, 'Date', '2099-06-12');
  await fillField(page, 'Fee', fee);
  await fillField(page, 'Deposit', deposit);
}

test('Acceptance check 2: Balance due', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await createOwner(server) });

  await fillNewEvent(page, { fee: '1200', deposit: '300' });
  await page.getByRole('switch', { name: 'Deposit paid' }).click();
  await pressButton(page, 'Save event');

  await expect(page.getByText('Balance due').locator('..')).toContainText('€900.00');
});

test('Acceptance check 3: Deposit limit', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const page = await openDevice({ user: owner });

  await fillNewEvent(page, { fee: '500', deposit: '600' });
  await pressButton(page, 'Save event');

  await expect(page.getByRole('alert')).toHaveText("The deposit can't be more than the fee.");
  expect(await owner.listRecords('event')).toEqual([]);
});

test('an event created while the server is stopped survives a restart and reaches a second device', async ({
  server,
  openDevice,
}) => {
  const owner = await createOwner(server);
  const page = await openDevice({ user: owner });
  await expect(page.getByText('Create your first event')).toBeVisible();

  await server.stop();
  await fillNewEvent(page, { fee: '1200', deposit: '300' });
  await pressButton(page, 'Save event');
  await expect(page.getByText('Balance due')).toBeVisible();
  await page.goto('/events');
  await expect(page.getByRole('button', { name: /Martin wedding.*Not synced/ })).toBeVisible();
  await server.start();
  await expect(page.getByText('Not synced')).toBeHidden({ timeout: 60_000 });

  const secondPage = await openDevice({ user: await signIn(server, owner.session.user.email) });
  await expect(getVisibleText(secondPage, 'Martin wedding')).toBeVisible();
});

test("a payment recorded offline adds to a colleague's", async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const colleague = await createMember(server, owner);
  const eventId = await owner.createEvent({ fee: '1200' });
  const page = await openDevice({ user: owner, path: `/events/${eventId}` });
  await page.getByText('Balance due').waitFor();
  await page.context().setOffline(true);
  await pressButton(page, 'Record payment');
  await fillField(page, 'Amount', '100');
  await pressButton(page, 'Save payment');
  await colleague.pushMutation({
    entityType: 'event',
    entityId: eventId,
    operation: 'update',
    paymentAmount: '100.00',
  });

  await page.context().setOffline(false);

  await expect(page.getByText('Received €200.00')).toBeVisible();
});
