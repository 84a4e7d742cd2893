import {
  createMember,
  createOwner,
  signInAsDemoOwner,
  TEST_PASSWORD,
} from '@test/real-server/accounts';
import { answerDialog, fillField, getVisibleText, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('sign-in and password reset', async ({ openDevice }) => {
  const page = await openDevice();
  await page.getByText('New here?').waitFor();
  await captureScreen(page, 'accounts-sign-in');

  await fillField(page, 'E-mail', 'alex@northlight.test');
  await fillField(page, 'Password', 'wrong password');
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'accounts-sign-in-refused');

  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'accounts-forgot-password');
  await pressButton(page, 'Send the link');
  await page.getByText('Check your e-mail').waitFor();
  await captureScreen(page, 'accounts-forgot-password-sent');
});

test('sign-up, setup and lock', async ({ openDevice }) => {
  const page = await openDevice({ path: '/sign-up' });
  await pressButton(page, 'Create account');
  await captureScreen(page, 'accounts-sign-up-errors');

  await fillField(page, 'Your name', 'Nina Costa');
  await fillField(page, 'E-mail', 'nina@example.com');
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');
  await page.getByRole('tab', { name: 'Join a team' }).click();
  await captureScreen(page, 'accounts-setup-join');
  await page.getByRole('tab', { name: 'Start my own' }).click();
  await fillField(page, 'Organisation name', 'Costa Sound');
  await captureScreen(page, 'accounts-setup-create');
  await pressButton(page, /^Currency: /);
  await captureScreen(page, 'accounts-setup-currency');
  await pressButton(page, 'Close');

  await pressButton(page, 'Create organisation');
  await page.getByText('Unlock with Face ID?').waitFor();
  await captureScreen(page, 'lock-offer');
  await pressButton(page, 'Use Face ID');
  await answerDialog(page, 'Match');
  await page.getByText('Unlock with Face ID?').waitFor({ state: 'hidden' });

  await page.reload();
  await answerDialog(page, 'No match');
  await captureScreen(page, 'lock-prompt-failed');
  await pressButton(page, 'Use password');
  await captureScreen(page, 'lock-password');
  await page.context().setOffline(true);
  await captureScreen(page, 'lock-offline');
});

test('settings', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await signInAsDemoOwner(server), path: '/settings' });
  await page.getByText('2 members').waitFor();
  await captureScreen(page, 'settings');

  for (const [buttonName, screenshotName] of [
    ['Edit profile', 'settings-profile'],
    ['Change password', 'settings-password'],
    ['Delete organisation', 'settings-delete-organisation'],
  ]) {
    await pressButton(page, buttonName);
    await captureScreen(page, screenshotName);
    await pressButton(page, 'Close');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }
  await page.getByRole('tab', { name: 'Dark' }).click();
  await captureScreen(page, 'settings-dark-theme');
  await page.getByRole('tab', { name: 'Automatic' }).click();

  await pressButton(page, /^Notifications/);
  await captureScreen(page, 'settings-notifications');
  await pressButton(page, 'Back');
  await pressButton(page, /^Northlight Sound/);
  await captureScreen(page, 'settings-organisation');
  await pressButton(page, /^Time zone: /);
  await captureScreen(page, 'settings-time-zone');
});

test('denied permissions', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await createOwner(server), path: '/settings' });
  await page.evaluate(() => localStorage.setItem('deniesPermissions', 'true'));
  await page.reload();
  await page.getByRole('switch', { name: 'Sync to contacts' }).click();
  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-contacts-denied');

  await pressButton(page, /^Notifications/);
  await captureScreen(page, 'settings-notifications-denied');
});

test('team', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const page = await openDevice({ user: owner, path: '/settings/team' });
  await pressButton(page, 'Invite someone');
  await page.getByText(/^Expires /).waitFor();
  await captureScreen(page, 'team');
  await pressButton(page, 'Actions for Sam Okafor');
  await captureScreen(page, 'team-member-actions');

  await page.route('**/invites', (route) => route.abort());
  await page.reload();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'team-invites-failed');

  const memberPage = await openDevice({ user: member, path: '/settings/team' });
  await getVisibleText(memberPage, 'Only the Owner').waitFor();
  await captureScreen(memberPage, 'team-as-member');
  await owner.sendRequest('DELETE', `/members/${member.session.user.id}`);
  await memberPage.reload();
  await memberPage.getByText('New here?').waitFor();
  await captureScreen(memberPage, 'team-member-removed');
});

test('long names', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const displayName = 'Alexandra Montgomery-Featherstonehaugh de la Rochefoucauld II';
  await owner.sendRequest('PATCH', '/me', { displayName });
  await owner.sendRequest('PATCH', '/organisations/current', {
    name: 'Northlight Sound, Lighting and Wedding Entertainment Company',
  });
  await owner.reloadProfile();
  const page = await openDevice({ user: owner });

  await pressButton(page, 'Menu');
  await captureScreen(page, 'shell-menu-long-names');
  await pressButton(page, /^Settings/);
  await captureScreen(page, 'settings-long-names');
  await pressButton(page, /^Team/);
  await captureScreen(page, 'team-long-names');
});
