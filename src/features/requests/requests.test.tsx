import { screen } from '@testing-library/react-native';
import { createTestRequest } from '@test/calendar-factories';
import { createTestClient, createTestEvent } from '@test/factories';
import {
  answerDialog,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
} from '@test/render-app';

function renderRequest(request, otherRecords = {}) {
  return renderApp({
    path: `/requests/${request.id}`,
    records: { request: [request], ...otherRecords },
  });
}

describe('request list', () => {
  it('says of each open request whether its date is free', async () => {
    const request = [
      createTestRequest({ eventType: 'Garden party', wishedDate: '2027-06-12' }),
      createTestRequest({ eventType: 'Birthday', wishedDate: '2027-06-19' }),
    ];
    const event = [createTestEvent({ date: '2027-06-12' })];

    await renderApp({ path: '/events?segment=requests', records: { request, event } });

    expect(screen.getByRole('button', { name: /Garden party/ })).toHaveTextContent(/booked/);
    expect(screen.getByRole('button', { name: /Birthday/ })).toHaveTextContent(/free/);
  });

  it('finds a request by its phone number', async () => {
    const request = [
      createTestRequest({ eventType: 'Garden party', phone: '06 39 98 52 36' }),
      createTestRequest({ eventType: 'Karaoke', phone: '06 39 98 11 11' }),
    ];
    await renderApp({ path: '/events?segment=requests', records: { request } });

    await fillField('Search by name or type', '5236');

    expect(screen.getByText('Garden party')).toBeOnTheScreen();
    expect(screen.queryByText('Karaoke')).not.toBeOnTheScreen();
  });

  it('filters by status', async () => {
    const request = [
      createTestRequest({ eventType: 'Garden party', status: 'new' }),
      createTestRequest({ eventType: 'Karaoke', status: 'declined' }),
    ];
    await renderApp({ path: '/events?segment=requests', records: { request } });

    await pressControl('tab', 'Declined 1');

    expect(screen.getByText('Karaoke')).toBeOnTheScreen();
    expect(screen.queryByText('Garden party')).not.toBeOnTheScreen();
  });
});

describe('request editor', () => {
  it('saves a new request', async () => {
    const { server } = await renderApp({ path: '/requests/new' });

    await fillField('Name', 'Nora Blanc');
    await fillField('Phone', '06 39 98 52 36');
    await pressButton('Save request');

    expect(server.listRecords('request')).toMatchObject([
      { contactName: 'Nora Blanc', phone: '06 39 98 52 36', wishedDate: null, status: 'new' },
    ]);
  });

  it('asks for a phone number or an e-mail address', async () => {
    await renderApp({ path: '/requests/new' });

    await pressButton('Save request');

    expect(screen.getByText('Enter a phone number or an e-mail address.')).toBeOnTheScreen();
  });
});

describe('request detail', () => {
  it.each([
    [/Call/, 'tel:0639985236'],
    [/E-mail/, 'mailto:nora@example.com'],
  ])('opens the row %s as %s', async (rowName, expectedUrl) => {
    const request = createTestRequest({ phone: '06 39 98 52 36', email: 'nora@example.com' });
    const { services } = await renderRequest(request);

    await pressButton(rowName);

    expect(services.links.openedUrls).toEqual([expectedUrl]);
  });

  it('marks a request in progress', async () => {
    const { server } = await renderRequest(createTestRequest());

    await pressButton('Mark in progress');

    expect(server.listRecords('request')).toMatchObject([{ status: 'in_progress' }]);
  });

  it('declines a request after confirmation', async () => {
    const { server } = await renderRequest(createTestRequest());

    await pressButton('Decline');
    await answerDialog('Decline');

    expect(server.listRecords('request')).toMatchObject([{ status: 'declined' }]);
  });

  it('deletes a request after confirmation', async () => {
    const { server } = await renderRequest(createTestRequest());

    await pressButton('Request actions');
    await pressButton('Delete request');
    await answerDialog('Delete');

    expect(server.listRecords('request')).toEqual([]);
  });
});

describe('request conversion', () => {
  it('saves a new client and a pre-filled event, linked to the request', async () => {
    const request = createTestRequest({
      contactName: 'Nora Blanc',
      eventType: 'Garden party',
      wishedDate: '2027-06-12',
    });
    const { server } = await renderRequest(request);

    await pressButton('Convert to event');
    await pressButton(/New client: Nora Blanc/);
    await pressButton('Save event');

    const [client] = server.listRecords('client');
    const [event] = server.listRecords('event');
    expect(client).toMatchObject({ name: 'Nora Blanc', email: request.email });
    expect(event).toMatchObject({
      title: 'Garden party',
      date: '2027-06-12',
      clientId: client.id,
      requestId: request.id,
    });
    expect(server.listRecords('request')).toMatchObject([
      { status: 'converted', eventId: event.id },
    ]);
  });

  it('offers the client with the same e-mail address', async () => {
    const client = createTestClient({ name: 'Nora B.', email: 'nora@example.com' });
    const request = createTestRequest({ email: 'Nora@example.com' });
    const { server } = await renderRequest(request, { client: [client] });

    await pressButton('Convert to event');
    await pressButton(/Same contact details/);
    await pressButton('Save event');

    expect(server.listRecords('event')).toMatchObject([{ clientId: client.id }]);
    expect(server.listRecords('client')).toHaveLength(1);
  });

  it('changes nothing when the editor is abandoned', async () => {
    const request = createTestRequest();
    const { server } = await renderRequest(request);

    await pressButton('Convert to event');
    await pressButton(/New client/);
    await pressButton('Close');

    expect(server.listRecords('request')).toEqual([request]);
    expect(server.listRecords('client')).toEqual([]);
  });
});

describe('request form settings', () => {
  it('copies the link once the Owner turns the form on', async () => {
    const { server, services } = await renderApp({ path: '/request-form' });

    await pressButton('Turn on the form');
    await pressButton('Copy link');

    expect(server.listRecords('requestForm')).toMatchObject([
      { active: true, url: services.clipboard.text },
    ]);
  });

  it('replaces the link after confirmation', async () => {
    const { server } = await renderApp({ path: '/request-form' });
    await pressButton('Turn on the form');
    const [{ url: previousUrl }] = server.listRecords('requestForm');

    await pressButton(/Replace link/);
    await answerDialog('Replace');

    expect(screen.getByText(/\/request\//)).not.toHaveTextContent(previousUrl);
  });

  it('offers Retry when the server is unreachable', async () => {
    const app = await renderApp({ path: '/request-form' });
    await setOnline(app, false);
    await pressButton('Turn on the form');

    await setOnline(app, true);
    await pressButton('Retry');

    expect(screen.getByText('Your link')).toBeOnTheScreen();
  });
});
