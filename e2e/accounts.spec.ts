import { createUser, signIn, TEST_PASSWORD } from '@test/real-server/accounts';
import { fillField, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('Acceptance check 1: New account', async ({ server, openDevice }) => {
  const page = await openDevice();

  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', 'Nina Costa');
  await fillField(page, 'E-mail', 'nina@example.com');
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');
  await fillField(page, 'Organisation name', 'Costa Sound');
  await pressButton(page, 'Create organisation');
  await pressButton(page, 'Not now');

  await expect(getVisibleText(page, 'Create your first event')).toBeVisible();
  const owner = await signIn(server, 'nina@example.com');
  const { changes } = await owner.sendRequest('GET', '/sync/pull');
  expect(changes.map((change) => change.entityType).sort()).toEqual([
    'dashboardLayout',
    'membership',
    'organisation',
  ]);
});

test('a forgotten password is replaced through the mailed link', async ({ server, openDevice }) => {
  const { email } = (await createUser(server)).session.user;
  const page = await openDevice({ path: '/forgot-password' });
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send the link');
  await expect.poll(() => server.output).toContain(`E-mail to ${email}`);

  await page.goto(server.output.match(/http\S+reset-password\S+/g).at(-1));
  await fillField(page, 'New password', 'a new password');
  await fillField(page, 'Repeat the new password', 'a new password');
  await pressButton(page, 'Save password');

  await expect(page.getByText('Password changed')).toBeVisible();
  expect((await signIn(server, email, 'a new password')).session.user.email).toBe(email);
});
