import { fireEvent, screen } from '@testing-library/react-native';
import { createTestClient, createTestEvent } from '@test/factories';
import { fillField, pressButton, renderApp, setOnline } from '@test/render-app';

function renderNewEvent(otherEvents = []) {
  const client = createTestClient();
  return renderApp({
    path: `/events/new?clientId=${client.id}&date=2027-06-12`,
    records: { client: [client], event: otherEvents },
  });
}

describe('venue', () => {
  it('fills the address and the pin from an earlier venue while offline', async () => {
    const venue = {
      venueName: 'The Orangery',
      venueAddress: '14 rue du Parc',
      venueLat: 45.7,
      venueLng: 4.8,
    };
    await setOnline(await renderNewEvent([createTestEvent(venue)]), false);

    await pressButton('Find a venue');
    await pressButton(/The Orangery/);

    expect(screen.getByDisplayValue('14 rue du Parc')).toBeOnTheScreen();
    expect(screen.getByLabelText('Map with a pin at 45.7, 4.8')).toBeOnTheScreen();
  });

  it("saves a pin that was moved from a town's centre", async () => {
    const { server } = await renderNewEvent();
    await fillField('Title', 'Wedding');

    await pressButton('Find a venue');
    await fillField('Search a venue or a town', 'lyo');
    await pressButton(/Lyon, France/);
    await pressButton('Move the pin');
    fireEvent.press(screen.getAllByLabelText(/^Map with a pin/).at(-1));
    await pressButton('Use this spot');
    await pressButton('Save event');

    expect(server.listRecords('event')).toMatchObject([
      { venueAddress: 'Lyon, France', venueLat: 45.76 },
    ]);
  });

  it('opens directions to the full address', async () => {
    const event = createTestEvent({ venueName: 'The Orangery', venueAddress: '14 rue du Parc' });
    const { services } = await renderApp({
      path: `/events/${event.id}`,
      records: { event: [event] },
    });

    await pressButton('Directions');

    expect(services.links.openedUrls).toEqual([expect.stringContaining('14%20rue%20du%20Parc')]);
  });
});
