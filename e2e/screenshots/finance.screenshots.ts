import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { fillField, pressButton } from '../support/actions';
import { captureFromHeading, captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('finance', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await signInAsDemoOwner(server), path: '/finance' });
  await page.getByText('Booked revenue').waitFor();
  await captureScreen(page, 'finance');
  await pressButton(page, 'Previous year');
  await captureFromHeading(page, 'By month', 'finance-previous-year');
  await page.getByRole('tab', { name: 'Deposits' }).click();
  await captureScreen(page, 'finance-deposits');
  await page.getByRole('tab', { name: 'Owed' }).click();
  await captureScreen(page, 'finance-owed');
  await page.goto('/');
  await pressButton(page, /\d booked/);
  await captureScreen(page, 'finance-month');
});

test('finance without events', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await createOwner(server), path: '/finance' });
  await page.getByText('No revenue yet').waitFor();
  await captureScreen(page, 'finance-empty');
  await page.getByRole('tab', { name: 'Owed' }).click();
  await captureScreen(page, 'finance-owed-empty');
});

test('payments with long values', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent({
    title: 'Annual gala of the regional chamber of commerce and industry',
    date: new Date().toISOString().slice(0, 10),
    status: 'confirmed',
    fee: '125000.50',
    depositAmount: '25000',
    balanceReceivedAmount: '12500',
  });
  const page = await openDevice({ user: owner, path: `/events/${eventId}` });
  await page.getByText('Balance due').waitFor();
  await captureScreen(page, 'payment-balance');
  await pressButton(page, 'Record payment');
  await fillField(page, 'Amount', '200000');
  await pressButton(page, 'Save payment');
  await captureScreen(page, 'payment-error');
  await page.goto('/');
  await captureFromHeading(page, 'Upcoming events', 'dashboard-long-values');
  await page.goto('/finance');
  await page.getByText('Booked revenue').waitFor();
  await captureScreen(page, 'finance-long-values');
  await page.getByRole('tab', { name: 'Owed' }).click();
  await captureScreen(page, 'finance-owed-long-values');
  await page.getByRole('tab', { name: 'Deposits' }).click();
  await captureScreen(page, 'finance-deposits-long-values');
});
