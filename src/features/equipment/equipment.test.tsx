import { screen } from '@testing-library/react-native';
import {
  createItemAssignment,
  createPackAssignment,
  createTestItem,
  createTestPack,
  createTestPackingCheck,
  createTestPackItem,
  createTestSubRental,
} from '@test/equipment-factories';
import { createTestClient, createTestEvent } from '@test/factories';
import {
  answerDialog,
  fillField,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '@test/render-app';

const client = createTestClient();
const wedding = createTestEvent({
  title: 'Martin wedding',
  clientId: client.id,
  startTime: '14:00',
  endTime: '18:00',
});
const speaker = createTestItem({ name: 'Speaker', quantityOwned: 5 });
const pack = createTestPack({ name: 'Sound pack' });

/** Renders the app with the wedding, 5 speakers and a pack of 3 of them. */
function renderWithInventory(path, records = {}) {
  return renderApp({
    path,
    records: {
      client: [client],
      event: [wedding],
      equipmentItem: [speaker],
      pack: [pack],
      packItem: [createTestPackItem(pack, speaker, 3)],
      ...records,
    },
  });
}

describe('inventory', () => {
  it('finds "Éclairage" when searching for "eclair"', async () => {
    const uplight = createTestItem({ name: 'Uplight', category: 'Éclairage' });
    await renderWithInventory('/inventory', { equipmentItem: [speaker, uplight] });

    await fillField('Search your equipment', 'eclair');

    expect(screen.getByText('Uplight')).toBeOnTheScreen();
    expect(screen.queryByText('Speaker')).not.toBeOnTheScreen();
  });

  it('saves an item in a new category', async () => {
    const { server } = await renderApp({ path: '/inventory/items/new' });

    await fillField('Name', 'Karaoke screen');
    await fillField('Quantity owned', '2');
    await pressButton(/^Category: /);
    await fillField('Search, or name your own', 'Karaoke');
    await pressButton(/New category/);
    await pressButton('Save item');

    expect(server.listRecords('equipmentItem')).toMatchObject([
      { category: 'Karaoke', quantityOwned: 2 },
    ]);
  });

  it('states the range under an invalid quantity', async () => {
    await renderApp({ path: '/inventory/items/new' });

    await fillField('Quantity owned', '1.5');
    await pressButton('Save item');

    expect(screen.getByText('Enter a whole number from 1 to 9,999.')).toBeOnTheScreen();
  });

  it('deletes a used item after naming its packs and events', async () => {
    const { server } = await renderWithInventory(`/inventory/items/${speaker.id}`, {
      assignment: [createPackAssignment(wedding, pack)],
    });

    await pressButton('Item actions');
    await pressButton('Delete item');
    expect(
      screen.getByText(/1 pack \(Sound pack\) and 1 event \(Martin wedding\)/),
    ).toBeOnTheScreen();
    await answerDialog('Delete');

    expect(server.listRecords('equipmentItem')).toEqual([]);
  });

  it('builds a pack from items and quantities', async () => {
    const { server } = await renderApp({
      path: '/inventory/packs/new',
      records: { equipmentItem: [speaker] },
    });

    await fillField('Name', 'Ceremony set');
    await pressButton('Add items');
    await pressButton('Add one Speaker');
    await fillField('Quantity of Speaker', '4');
    await pressButton('Done');
    await pressButton('Save pack');

    const [{ id: packId }] = server.listRecords('pack');
    expect(server.listRecords('packItem')).toMatchObject([
      { packId, itemId: speaker.id, quantity: 4 },
    ]);
  });
});

describe('equipment tab', () => {
  const path = `/events/${wedding.id}/equipment`;

  it('assigns an item and a pack in one visit to the picker', async () => {
    const { server } = await renderWithInventory(path);

    await pressButton('Assign');
    await pressButton('Add one Sound pack');
    await pressButton('Add one Speaker');
    expect(screen.getByText('1 of 5 free')).toBeOnTheScreen();
    await pressButton('Save equipment');

    expect(server.listRecords('assignment')).toMatchObject([
      { packId: pack.id },
      { itemId: speaker.id },
    ]);
  });

  it('flags the pack row and names the item when 5 are owned and two packs hold 3 each', async () => {
    await renderWithInventory(path, { assignment: [createPackAssignment(wedding, pack, 2)] });

    expect(screen.getByRole('button', { name: /Sound pack/ })).toHaveTextContent(
      /Speaker: 1 short/,
    );
  });

  it('resolves a clash with the sub-rental that "Sub-rent it" pre-fills', async () => {
    const { server } = await renderWithInventory(path, {
      assignment: [createItemAssignment(wedding, speaker, 7)],
    });

    await pressButton('Sub-rent it: Speaker');
    await pressButton('Save sub-rental');

    expect(server.listRecords('subRental')).toMatchObject([
      { itemId: speaker.id, description: 'Speaker', quantity: 2 },
    ]);
    expect(screen.queryByText(/short/)).not.toBeOnTheScreen();
  });

  it("clears a sub-rental's link to a deleted item when it is saved", async () => {
    const deletedItem = createTestItem();
    const subRental = createTestSubRental(wedding, { itemId: deletedItem.id });
    const { server } = await renderWithInventory(`/sub-rentals/${subRental.id}/edit`, {
      subRental: [subRental],
    });

    await pressButton('Save sub-rental');

    expect(server.listRecords('subRental')).toMatchObject([{ itemId: null }]);
  });

  it('deletes an edited sub-rental without asking about unsaved changes', async () => {
    await renderWithInventory(path, {
      subRental: [createTestSubRental(wedding, { description: 'Hazer' })],
    });
    await pressButton(/Hazer/);
    await fillField('Supplier', 'Another supplier');

    await pressButton('Delete sub-rental');
    await answerDialog('Delete');

    expect(screen.getByText('No equipment yet')).toBeOnTheScreen();
  });
});

it('warns before an event is duplicated to a date when its equipment is booked', async () => {
  const party = createTestEvent({ clientId: client.id, date: '2027-07-03', startTime: null });
  await renderWithInventory(`/events/${wedding.id}/duplicate`, {
    event: [wedding, party],
    assignment: [createPackAssignment(wedding, pack), createPackAssignment(party, pack)],
  });

  await pickValue('New date', '2027-07-03');

  expect(screen.getByText('Speaker: 1 short')).toBeOnTheScreen();
});

it('warns in the event editor, saves anyway and flags both events', async () => {
  const party = createTestEvent({
    title: 'Staff party',
    clientId: client.id,
    startTime: '19:00',
    endTime: '23:00',
  });
  const hazer = createTestItem({ name: 'Hazer', quantityOwned: 1 });
  await renderWithInventory('/events', {
    event: [wedding, party],
    equipmentItem: [hazer],
    assignment: [createItemAssignment(wedding, hazer), createItemAssignment(party, hazer)],
  });
  await pressButton(/Martin wedding/);
  await pressButton('Event actions');
  await pressButton('Edit event');

  await pickValue('Ends', '20:00');
  expect(screen.getByText('Hazer: 1 short')).toBeOnTheScreen();
  await pressButton('Save event');
  await pressButton('Back');

  expect(screen.getAllByText('Equipment clash')).toHaveLength(2);
});

describe('packing list', () => {
  it("records the line's quantity in its check", async () => {
    const { server } = await renderWithInventory(`/events/${wedding.id}/packing`, {
      assignment: [createPackAssignment(wedding, pack)],
    });

    await pressControl('checkbox', /Speaker/);

    expect(server.listRecords('packingCheck')).toMatchObject([{ stage: 'loaded', quantity: 3 }]);
  });

  it("deletes both colleagues' checks when a line is unchecked", async () => {
    const createCheck = () => createTestPackingCheck(wedding, { itemId: speaker.id });
    const { server } = await renderWithInventory(`/events/${wedding.id}/packing`, {
      assignment: [createItemAssignment(wedding, speaker)],
      packingCheck: [createCheck(), createCheck()],
    });

    await pressControl('checkbox', /Speaker/);

    expect(server.listRecords('packingCheck')).toEqual([]);
  });
});

describe('event sheet', () => {
  it('shares the version of the selected audience', async () => {
    const { services } = await renderWithInventory(`/events/${wedding.id}/sheet`);

    await pressControl('tab', 'For the client');
    await pressButton('Share or print PDF');

    expect(services.pdfExporter.sharedDocuments).toEqual([
      {
        fileName: 'Martin wedding 2027-06-12.pdf',
        paperSize: 'a4',
        html: expect.not.stringContaining(client.name),
      },
    ]);
  });
});
