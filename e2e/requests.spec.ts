import { createOwner } from '@test/real-server/accounts';
import { fillField, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a request from the public form becomes a confirmed event on the calendar', async ({
  server,
  openDevice,
}) => {
  const owner = await createOwner(server);
  const page = await openDevice({ user: owner, path: '/events', now: '2099-06-09T12:00' });
  await page.getByRole('tab', { name: 'Requests' }).click();
  await pressButton(page, 'Request form');
  await pressButton(page, 'Turn on the form');
  const formUrl = await page.getByText(/\/request\//).textContent();

  const visitorPage = await openDevice({ path: formUrl });
  await fillField(visitorPage, 'Your name', 'Nora Blanc');
  await fillField(visitorPage, 'E-mail', 'nora@example.com');
  await fillField(visitorPage, 'Type of event', 'Garden party');
  await visitorPage.getByLabel('Date').fill('2099-06-13');
  await pressButton(visitorPage, 'Send request');
  await expect(visitorPage.getByRole('heading')).toHaveText('Request sent');

  await page.goto('/events?segment=requests');
  await pressButton(page, /Garden party.*Date is free/);
  await pressButton(page, 'Convert to event');
  await pressButton(page, 'New client: Nora Blanc');
  await page.getByRole('radio', { name: 'Confirmed' }).click();
  await pressButton(page, 'Save event');
  await expect(getVisibleText(page, 'Balance due')).toBeVisible();

  await page.goto('/calendar');
  await pressButton(page, /^Saturday 13 June: Event$/);
  await expect(page.getByRole('button', { name: /Garden party.*Confirmed/ })).toBeVisible();
  await expect
    .poll(() => owner.listRecords('request'))
    .toMatchObject([{ status: 'converted', eventId: expect.any(String) }]);
});
