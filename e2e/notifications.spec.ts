import { createMember, createOwner } from '@test/real-server/accounts';
import { fillField, getVisibleText, pressButton } from './support/actions';
import { ApiServer } from './support/api-server';
import { expect, test } from './support/fixtures';

/** Resolves once the phone can receive notifications: it is registered and its socket is open. */
async function waitUntilListening(phone) {
  await Promise.all([
    phone.waitForResponse((response) => response.url().endsWith('/device-tokens')),
    phone.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived')),
    phone.reload(),
  ]);
}

let secondServer;

test.afterEach(() => secondServer?.stop());

test('Acceptance check 11: Member notification', async ({ server, openDevice }) => {
  secondServer = new ApiServer(server.environment);
  await secondServer.start();
  const memberA = await createOwner(server);
  const eventId = await memberA.createEvent({ title: 'Martin wedding' });
  const memberB = await createMember(server, memberA);
  const phoneA = await openDevice({ user: memberA, path: `/events/${eventId}` });
  const phoneB = await openDevice({
    user: memberB,
    path: '/notifications',
    serverUrl: secondServer.url,
  });
  await waitUntilListening(phoneB);

  await pressButton(phoneA, 'Event actions');
  await pressButton(phoneA, 'Edit event');
  await fillField(phoneA, 'Fee', '1300');
  await pressButton(phoneA, 'Save event');

  const notification = phoneB.getByTestId('system-notification');
  await expect(notification).toHaveAttribute('title', /^Martin wedding\nAlex Moreau .*fee/);
  await expect(phoneA.getByTestId('system-notification')).toHaveCount(0);
  await notification.click();
  await expect(phoneB).toHaveURL(`/events/${eventId}`);
  await expect(getVisibleText(phoneB, '€1,300.00')).toBeVisible();
  await pressButton(phoneB, 'Back');
  await expect(phoneB.getByRole('button', { name: /Alex Moreau .*fee/ })).toBeVisible();
});

test('a sheet is hidden while the screen of a tapped notification is in front', async ({
  server,
  openDevice,
}) => {
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  const phone = await openDevice({ user: owner, path: '/settings' });
  await waitUntilListening(phone);
  await pressButton(phone, 'Edit profile');
  await fillField(phone, 'Your name', 'DJ Alex');
  await member.createRecord('client', { name: 'Léa Martin' });

  await phone.getByTestId('system-notification').click();
  await expect(phone.getByRole('dialog')).toBeHidden();
  await pressButton(phone, 'Back');

  await expect(phone.getByRole('textbox', { name: 'Your name' })).toHaveValue('DJ Alex');
});
