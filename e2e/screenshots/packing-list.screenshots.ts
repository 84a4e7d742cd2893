import { createOwner } from '@test/real-server/accounts';
import { pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('packing list with long names and large quantities', async ({ server, openDevice }) => {
  const owner = await createOwner(server);
  const eventId = await owner.createEvent({
    title: 'Annual gala of the regional chamber of commerce and industry',
    date: '2027-06-12',
  });
  const itemId = await owner.createRecord('equipmentItem', {
    name: 'Battery-powered wireless RGBWA+UV uplight with charging case',
    category: 'Architectural and decorative outdoor lighting',
    quantityOwned: 9999,
  });
  await owner.createRecord('assignment', { eventId, itemId, quantity: 9999 });
  await owner.createRecord('subRental', {
    eventId,
    itemId,
    description: 'Weatherproof uplight',
    supplier: 'Rhône-Alpes Professional Sound and Lighting Hire',
    quantity: 120,
  });
  await owner.createRecord('packingCheck', { eventId, itemId, stage: 'loaded', quantity: 8000 });
  const path = `/events/${eventId}/packing`;
  const page = await openDevice({ user: owner, path, now: '2027-06-12T12:00' });
  await page.getByText('0 of 2 loaded').waitFor();
  await captureScreen(page, 'packing-list-long-values');

  await pressButton(page, /^Tick all/);
  await page.getByText('Everything is loaded').waitFor();
  await captureScreen(page, 'packing-list-complete');
});
