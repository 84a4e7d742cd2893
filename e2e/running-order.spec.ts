import { createOwner } from '@test/real-server/accounts';
import { pickValue, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('dragging a step by its handle reorders the running order', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  await owner.createRecord('runStep', { eventId, position: 0, label: 'Dinner' });
  await owner.createRecord('runStep', { eventId, position: 1, label: 'Speeches' });
  const page = await openDevice({ user: owner, path: `/events/${eventId}/running-order` });
  const handle = page.getByRole('button', { name: 'Reorder Dinner' });

  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  // The drag starts after a long press.
  await page.waitForTimeout(600);
  await page.mouse.move(x + width / 2, y + height * 2, { steps: 10 });
  await page.mouse.up();

  await expect
    .poll(() => owner.listRecords('runStep'))
    .toContainEqual(expect.objectContaining({ label: 'Dinner', position: 1 }));
});

test('a duplicated event reaches the server with its steps, music and equipment', async ({
  server,
  openDevice,
}) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent({ status: 'confirmed' });
  const itemId = await owner.createRecord('equipmentItem', { name: 'Subwoofer', quantityOwned: 2 });
  await owner.createRecord('runStep', { eventId, label: 'Cake', time: '00:15' });
  await owner.createRecord('musicEntry', {
    eventId,
    list: 'avoid',
    kind: 'artist',
    artist: 'ABBA',
  });
  await owner.createRecord('assignment', { eventId, itemId, quantity: 2 });
  await owner.createRecord('subRental', { eventId, description: 'Moving head' });
  const page = await openDevice({ user: owner, path: `/events/${eventId}` });

  await pressButton(page, 'Event actions');
  await pressButton(page, 'Duplicate event');
  await pickValue(page, 'New date', '2099-06-13');
  await pressButton(page, 'Create copy');

  await expect.poll(() => owner.listRecords('event')).toHaveLength(2);
  const copy = (await owner.listRecords('event')).find((event) => event.id !== eventId);
  expect(copy).toMatchObject({ date: '2099-06-13', status: 'inquiry' });
  for (const entityType of ['runStep', 'musicEntry', 'assignment', 'subRental']) {
    const eventIds = (await owner.listRecords(entityType)).map((record) => record.eventId);
    expect(eventIds).toEqual([eventId, copy.id]);
  }
});
