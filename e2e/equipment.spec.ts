import { createOwner } from '@test/real-server/accounts';
import { fillField, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const DANGER_COLOR = 'rgb(200, 30, 30)';

async function addSubRental(page, { quantity, supplierCost, clientPrice }) {
  await pressButton(page, 'Add sub-rental');
  await fillField(page, 'Item', 'Moving head');
  await fillField(page, 'Supplier', 'City Stage Hire');
  await fillField(page, 'Quantity', quantity);
  await fillField(page, 'Supplier cost, per unit', supplierCost);
  await fillField(page, 'Client price, in total', clientPrice);
  await pressButton(page, 'Save sub-rental');
  await page.getByRole('button', { name: 'Save sub-rental' }).waitFor({ state: 'hidden' });
}

function getMargin(page) {
  return page.getByText('Margin', { exact: true }).locator('..').getByText('€');
}

test('Acceptance check 7: Equipment clash', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const itemId = await owner.createRecord('equipmentItem', { name: 'Subwoofer', quantityOwned: 2 });
  const weddingId = await owner.createEvent({
    title: 'Martin wedding',
    status: 'confirmed',
    startTime: '20:00',
    endTime: '02:00',
  });
  await owner.createRecord('assignment', { eventId: weddingId, itemId, quantity: 2 });
  const clubNightId = await owner.createEvent({
    title: 'Club night',
    startTime: '22:00',
    endTime: '03:00',
  });
  const page = await openDevice({ user: owner, path: `/events/${clubNightId}/equipment` });

  await pressButton(page, 'Assign');
  await expect(getVisibleText(page, '0 of 2 free')).toBeVisible();
  await pressButton(page, 'Add one Subwoofer');
  await pressButton(page, 'Save equipment');

  await expect(page.getByRole('alert')).toContainText('Subwoofer: 1 short');
  await expect(page.getByRole('alert')).toContainText('Martin wedding (confirmed) needs 2');
  await expect.poll(() => owner.listRecords('assignment')).toHaveLength(2);
});

test('Acceptance check 8: Sub-rental margin', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const page = await openDevice({
    user: owner,
    path: `/events/${await owner.createEvent()}/equipment`,
  });

  await addSubRental(page, { quantity: '2', supplierCost: '80', clientPrice: '140' });

  await expect(getMargin(page)).toHaveText('−€20.00');
  await expect(getMargin(page)).toHaveCSS('color', DANGER_COLOR);
});

test('a margin of exactly zero is not red', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const page = await openDevice({
    user: owner,
    path: `/events/${await owner.createEvent()}/equipment`,
  });

  await addSubRental(page, { quantity: '3', supplierCost: '0.10', clientPrice: '0.30' });

  await expect(getMargin(page)).toHaveText('€0.00');
  await expect(getMargin(page)).not.toHaveCSS('color', DANGER_COLOR);
});
