import { screen } from '@testing-library/react-native';
import { createTestClient, createTestEvent } from '@test/factories';
import { answerDialog, fillField, pressButton, renderApp } from '@test/render-app';

/** Renders one confirmed event with a fee of 1,200 and a paid deposit of 300. */
function renderBooking({ path = undefined, eventValues = {} } = {}) {
  const client = createTestClient({ name: 'Léa Martin', email: 'lea@example.com' });
  const event = createTestEvent({
    clientId: client.id,
    fee: '1200.00',
    depositAmount: '300.00',
    depositPaid: true,
    ...eventValues,
  });
  return renderApp({
    path: path ?? `/events/${event.id}`,
    records: { client: [client], event: [event] },
  });
}

describe('finance', () => {
  it("opens a month's events from the list of months", async () => {
    await renderBooking({ path: '/finance' });

    await pressButton('June');

    expect(screen.getByText('Léa Martin · €900 owed')).toBeOnTheScreen();
  });

  it('opens a reminder e-mail that keeps the title as text', async () => {
    const { services } = await renderBooking({
      path: '/finance?tab=owed',
      eventValues: { title: 'Léa & Hugo?cc=all' },
    });

    await pressButton('Send reminder to Léa Martin');

    const { pathname, searchParams } = new URL(services.links.openedUrls[0]);
    expect(pathname).toBe('lea@example.com');
    expect(Object.fromEntries(searchParams)).toEqual({
      subject: 'Payment reminder: Léa & Hugo?cc=all',
      body: expect.stringContaining('€900.00 remains to be paid for Léa & Hugo?cc=all'),
    });
  });

  it('drops an event from the owed list once it is paid in full', async () => {
    await renderBooking({ path: '/finance?tab=owed' });

    await pressButton('Record payment for Martin wedding');
    await pressButton('Save payment');

    expect(screen.getByText('Nobody owes you anything')).toBeOnTheScreen();
  });

  it('counts a part payment of the deposit once when the deposit is marked paid', async () => {
    const { server } = await renderBooking({
      path: '/finance?tab=deposits',
      eventValues: { depositPaid: false, balanceReceivedAmount: '100.00' },
    });

    await pressButton('Mark paid: Martin wedding');
    await answerDialog('Mark paid');

    expect(server.listRecords('event')).toMatchObject([
      { depositPaid: true, balanceReceivedAmount: '0.00' },
    ]);
  });
});

describe('payments on Overview', () => {
  it('shows received and remaining beside the unchanged balance due', async () => {
    await renderBooking();

    await pressButton('Record payment');
    await fillField('Amount', '400,50');
    await pressButton('Save payment');

    expect(screen.getByText('€900.00')).toBeOnTheScreen();
    expect(screen.getByText('Received €400.50')).toBeOnTheScreen();
    expect(screen.getByText('Remaining €499.50')).toBeOnTheScreen();
  });

  it.each([
    ['9000', /^Only €900.00 remains/],
    ['', 'Enter the amount that you received.'],
    ['-5', "An amount can't be negative."],
  ])('refuses a payment of "%s"', async (amount, expectedMessage) => {
    await renderBooking();

    await pressButton('Record payment');
    await fillField('Amount', amount);
    await pressButton('Save payment');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('replaces the amount received with a correction', async () => {
    const { server } = await renderBooking({ eventValues: { balanceReceivedAmount: '900.00' } });

    await pressButton('Correct amount');
    await fillField('Total received', '90');
    await pressButton('Save');

    expect(server.listRecords('event')).toMatchObject([{ balanceReceivedAmount: '90.00' }]);
  });
});
