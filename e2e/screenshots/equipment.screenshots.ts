import { createOwner, signInAsDemoOwner } from '@test/real-server/accounts';
import { answerDialog, fillField, getVisibleText, pressButton } from '../support/actions';
import { captureFromHeading, captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('inventory', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await signInAsDemoOwner(server), path: '/inventory' });
  await getVisibleText(page, 'Cable case').waitFor();
  await captureScreen(page, 'inventory-items');

  await page.getByRole('searchbox').fill('tuba');
  await captureScreen(page, 'inventory-no-results');

  await page.getByRole('searchbox').fill('subwoofer');
  await pressButton(page, /subwoofer/);
  await captureScreen(page, 'inventory-item');

  await pressButton(page, 'Item actions');
  await pressButton(page, 'Delete item');
  await captureScreen(page, 'inventory-item-delete');

  await answerDialog(page, 'Cancel');
  await pressButton(page, 'Item actions');
  await pressButton(page, 'Edit item');
  await fillField(page, 'Quantity owned', '0');
  await pressButton(page, 'Save item');
  await captureScreen(page, 'inventory-item-editor');

  await pressButton(page, /^Category: /);
  await captureScreen(page, 'inventory-category-picker');
});

test('packs', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await signInAsDemoOwner(server), path: '/inventory' });
  await page.getByRole('tab', { name: 'Packs' }).click();
  await captureScreen(page, 'inventory-packs');

  await pressButton(page, /Dance floor lights/);
  await captureScreen(page, 'inventory-pack');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'inventory-pack-editor');
});

test('equipment tab', async ({ server, openDevice }) => {
  const owner = await signInAsDemoOwner(server);
  const eventPath = `/events/${await owner.findEventId('Martin wedding')}`;
  const page = await openDevice({ user: owner, path: `${eventPath}/equipment` });
  await getVisibleText(page, 'Wedding sound pack').waitFor();
  await captureScreen(page, 'equipment-tab');

  await pressButton(page, /Wedding sound pack/);
  await captureScreen(page, 'equipment-assignment');

  await pressButton(page, 'Close');
  await pressButton(page, /^Assign$/);
  await pressButton(page, 'Add one Club set');
  await captureScreen(page, 'equipment-picker');

  await page.reload();
  await pressButton(page, /^Sub-rent it/);
  await fillField(page, 'Supplier cost, per unit', '60');
  await captureScreen(page, 'equipment-sub-rental');

  await page.goto(`${eventPath}/edit`);
  await page.getByText(/1 short/).waitFor();
  await captureFromHeading(page, 'When and where', 'equipment-editor-clash');

  await page.goto(`${eventPath}/packing`);
  await getVisibleText(page, /of \d+ loaded/).waitFor();
  await captureScreen(page, 'equipment-packing');

  await page.getByRole('tab', { name: 'Returning' }).click();
  await captureScreen(page, 'equipment-packing-returning');
});

test('no equipment', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventPath = `/events/${await owner.createEvent()}`;
  const page = await openDevice({ user: owner, path: '/inventory' });
  await page.getByText('List your equipment').waitFor();
  await captureScreen(page, 'inventory-empty');

  await page.getByRole('tab', { name: 'Packs' }).click();
  await captureScreen(page, 'inventory-packs-empty');

  await page.goto(`${eventPath}/packing`);
  await page.getByText('Nothing to pack').waitFor();
  await captureScreen(page, 'equipment-packing-empty');

  await page.goto(`${eventPath}/equipment`);
  await page.getByText('No equipment yet').waitFor();
  await captureScreen(page, 'equipment-empty');

  await pressButton(page, 'Assign');
  await captureScreen(page, 'equipment-picker-empty');
});

test('equipment with long names and large amounts', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent();
  const itemId = await owner.createRecord('equipmentItem', {
    name: 'Battery-powered wireless RGBWA+UV uplight with charging case',
    category: 'Architectural and decorative outdoor lighting',
    serial: 'UPL-2027-RGBWAUV-000184-EU-REV-B',
    quantityOwned: 1200,
  });
  await owner.createRecord('assignment', { eventId, itemId, quantity: 2500 });
  await owner.createRecord('subRental', {
    eventId,
    description: 'Line array with flying frames, amplifiers and system engineer',
    supplier: 'Rhône-Alpes Professional Sound and Lighting Hire',
    quantity: 2,
    supplierCost: '125000.00',
    clientPrice: '125000.00',
  });
  const page = await openDevice({ user: owner, path: `/inventory/items/${itemId}` });
  await getVisibleText(page, 'Serial number').waitFor();
  await captureScreen(page, 'inventory-item-long-values');

  await page.goto(`/events/${eventId}/equipment`);
  await pressButton(page, /^Assign$/);
  await captureScreen(page, 'equipment-picker-long-values');

  await pressButton(page, 'Close');
  await page.setViewportSize({ width: 320, height: 640 });
  await getVisibleText(page, 'Client pays').scrollIntoViewIfNeeded();
  await captureScreen(page, 'equipment-tab-long-values');

  await pressButton(page, /Line array/);
  await page.getByRole('button', { name: 'Delete sub-rental' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'equipment-sub-rental-long-values');
});
