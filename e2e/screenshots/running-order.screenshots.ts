import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('running order', async ({ server, openDevice }) => {
  const owner = await signInAsDemoOwner(server);
  const eventId = await owner.findEventId('Martin wedding');
  const page = await openDevice({ user: owner, path: `/events/${eventId}/running-order` });
  await page.getByText('7 steps').waitFor();
  await captureScreen(page, 'running-order-list');

  await pressButton(page, /^First dance/);
  await captureScreen(page, 'running-order-step');

  await pressButton(page, 'Close');
  await pressButton(page, 'Use a template');
  await captureScreen(page, 'running-order-templates');

  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await pressButton(page, 'Reorder Dinner');
  await captureScreen(page, 'running-order-move');

  await pressButton(page, 'Move up');
  await captureScreen(page, 'running-order-out-of-order');
});

test('empty running order', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  const page = await openDevice({ user: owner, path: `/events/${eventId}/running-order` });
  await page.getByText('Plan the night').waitFor();
  await captureScreen(page, 'running-order-empty');
});

test('running order with long text', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  await owner.createRecord('runStep', {
    eventId,
    time: '18:00',
    label: 'Champagne reception and acknowledgements in the conservatory',
    note: 'Fade the music and hand the microphone to the host. '.repeat(4),
  });
  await owner.createRecord('runStep', { eventId, position: 1, label: 'Speeches' });
  const page = await openDevice({ user: owner, path: `/events/${eventId}/running-order` });
  await page.getByText('2 steps').waitFor();
  await captureScreen(page, 'running-order-long-values');
});
