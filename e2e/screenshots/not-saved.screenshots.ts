import { randomUUID } from 'node:crypto';
import { createOwner } from '@test/real-server/accounts';
import { createMutation } from '@test/real-server/api-user';
import { pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

/** Writes the first outbox entry to the preview's IndexedDB, and restarts the app. */
async function restartWithOutboxValue(page, user, value) {
  await page.evaluate(
    ([key, storedValue]) =>
      new Promise((resolve) => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          transaction.objectStore('keyval').put(storedValue, key);
          transaction.oncomplete = () => resolve(undefined);
        };
      }),
    [`${user.id}/${user.orgId}/outbox-v1/1`, value],
  );
  await page.reload();
}

test('unreadable change', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const page = await openDevice({ user: owner, path: '/not-saved' });
  await page.getByText('Nothing to review').waitFor();
  await captureScreen(page, 'not-saved-empty');

  await restartWithOutboxValue(page, owner, '{"');
  await page.getByText("1 change couldn't be read").waitFor();
  await captureScreen(page, 'not-saved-unreadable');
});

test('assignment of a deleted item', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  await owner.createRecord('equipmentItem', { name: 'Fog machine', category: 'Effects' });
  const mutation = createMutation({
    entityType: 'assignment',
    operation: 'create',
    values: { eventId, itemId: randomUUID(), quantity: 2 },
  });
  const page = await openDevice({ user: owner, path: '/not-saved' });
  await page.getByText('Nothing to review').waitFor();

  const entry = { sequence: 1, mutation, status: 'pending' };
  await restartWithOutboxValue(page, owner, JSON.stringify(entry));
  await page.getByText('A deleted item').waitFor();
  await captureScreen(page, 'not-saved-assignment');
  await pressButton(page, 'Correct');
  await captureScreen(page, 'not-saved-correction');
});
