import { screen } from '@testing-library/react-native';
import { createTestEvent, createTestRecord } from '@test/factories';
import { answerDialog, pressButton, renderApp, setOnline } from '@test/render-app';

const event = createTestEvent({ title: 'Martin wedding' });

function createTestSharePage(values = {}) {
  const url = 'http://localhost/share/token';
  return createTestRecord({ eventId: event.id, url, active: true, lockedUntil: null, ...values });
}

function renderShareTab(sharePages = []) {
  const records = { event: [event], sharePage: sharePages };
  return renderApp({ path: `/events/${event.id}/share`, records, now: '2027-06-09T12:00' });
}

describe('Share tab', () => {
  it('sends the new link and PIN through the share sheet', async () => {
    const { server, services } = await renderShareTab();

    await pressButton('Create share page');
    await pressButton('Copy PIN');
    await pressButton('Send to client');

    const [{ url }] = server.listRecords('sharePage');
    expect(services.shareSheet.sharedTexts).toEqual([
      expect.stringContaining(`${url}\nPIN: ${services.clipboard.text}`),
    ]);
  });

  it('shows the link but no PIN for a page that was created earlier', async () => {
    await renderShareTab([createTestSharePage()]);

    expect(screen.getByRole('button', { name: 'Copy Link' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Copy PIN' })).not.toBeOnTheScreen();
  });

  it('says that the old PIN stops working before it regenerates', async () => {
    await renderShareTab([createTestSharePage()]);

    await pressButton('Regenerate PIN');
    expect(screen.getByText(/The old PIN stops working/)).toBeOnTheScreen();
    await answerDialog('Regenerate');

    expect(screen.getByText(/^\d{6}$/)).toBeOnTheScreen();
  });

  it('offers a new page after revoking', async () => {
    const { server } = await renderShareTab([createTestSharePage()]);

    await pressButton('Revoke');
    await answerDialog('Revoke');

    expect(server.listRecords('sharePage')).toMatchObject([{ active: false }]);
    expect(screen.getByRole('button', { name: 'Create share page' })).toBeOnTheScreen();
  });

  it('says until when the page is locked', async () => {
    const lockedUntil = new Date('2027-06-09T12:15').toISOString();

    await renderShareTab([createTestSharePage({ lockedUntil })]);

    expect(screen.getByText('Locked until 12:15')).toBeOnTheScreen();
  });

  it('says that a connection is needed while offline', async () => {
    await setOnline(await renderShareTab(), false);

    expect(screen.getByText('A connection is needed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create share page' })).toBeDisabled();
  });
});
