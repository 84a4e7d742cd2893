import { importFile, previewFile, previewValues } from './support/import-files.js';
import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe('event import', () => {
  it('links an event to the existing client', async () => {
    const clientId = await owner.createRecord('client', { name: 'Léa Martin' });

    const { records } = await previewFile(owner, 'event', 'Client,Date\nlea martin,2027-06-19');

    expect(records).toMatchObject([{ entityType: 'event', values: { clientId } }]);
  });

  it('creates one client for all their events', async () => {
    await importFile(owner, 'event', 'Client,Date\nLéa,2027-06-19\nLéa,2027-07-24');

    expect(await owner.listRecords('client')).toHaveLength(1);
  });

  it('reports a client name that matches several clients', async () => {
    await owner.createRecord('client', { name: 'Léa', email: 'lea@example.com' });
    await owner.createRecord('client', { name: 'Léa', email: 'lm@example.org' });

    const preview = await previewFile(owner, 'event', 'Client,Date\nLéa,2027-06-19');

    expect(preview.validationErrors).toEqual([
      { row: 2, column: 'Client', cause: expect.stringContaining('Several clients') },
    ]);
  });

  it('creates no client for a row with an error', async () => {
    const preview = await previewFile(owner, 'event', 'Client,Date\nLéa,TBC');

    expect(preview.records).toEqual([]);
  });

  it('reports a deposit above the fee', async () => {
    const file = 'Client,Date,Fee,Deposit\nLéa,2027-06-19,500,600';

    expect((await previewFile(owner, 'event', file)).validationErrors).toEqual([
      { row: 2, column: 'Deposit', cause: "The deposit can't be more than the fee." },
    ]);
  });

  it('imports rows without a status as completed if past, and otherwise as confirmed', async () => {
    const values = await previewValues(
      owner,
      'event',
      'Client,Date\nLéa,2020-06-20\nTom,2099-06-20',
    );

    expect(values).toMatchObject([{ status: 'completed' }, { status: 'confirmed' }]);
  });
});

describe('date order', () => {
  it('asks when every date could be day-first or month-first', async () => {
    const preview = await previewFile(owner, 'event', 'Client,Date\nLéa,03/04/2027');

    expect(preview).toMatchObject({ ambiguousDate: '03/04/2027', records: [] });
  });

  it.each([
    ['dayFirst', '2027-04-03'],
    ['monthFirst', '2027-03-04'],
  ])('reads 03/04/2027 under %s as %s', async (dateOrder, date) => {
    const values = await previewValues(owner, 'event', 'Client,Date\nLéa,03/04/2027', {
      dateOrder,
    });

    expect(values).toMatchObject([{ date }]);
  });

  it('takes the order from another date of the column', async () => {
    const values = await previewValues(
      owner,
      'event',
      'Client,Date\nLéa,03/04/2027\nTom,6/19/2027',
    );

    expect(values).toMatchObject([{ date: '2027-03-04' }, { date: '2027-06-19' }]);
  });
});

describe('payments of an imported event with a fee of 1200 and a deposit of 300', () => {
  it.each([
    ['completed', 'Venue', '', true, '900.00'],
    ['completed', 'Deposit paid', 'no', false, '1200.00'],
    ['completed', 'Balance received', '', true, '900.00'],
    ['completed', 'Balance received', '0', true, '0.00'],
    ['completed', 'Balance received', '500', true, '500.00'],
    ['completed', 'Paid', 'no', false, '0.00'],
    ['completed', 'Paid', '', false, '0.00'],
    ['completed', 'Paid', '1 000 €', true, '700.00'],
    ['completed', 'Paid', '1 020.00', true, '720.00'],
    ['completed', 'Reste à payer', '400', true, '500.00'],
    ['confirmed', 'Venue', '', false, '0.00'],
    ['confirmed', 'Acompte payé', '15/01/2027', true, '0.00'],
    ['confirmed', 'Paid', 'x', true, '900.00'],
    ['confirmed', 'Deposit paid', '100', false, '100.00'],
  ])(
    '%s with %s "%s" has depositPaid %s and balanceReceivedAmount %s',
    async (status, header, cell, depositPaid, balanceReceivedAmount) => {
      const file = `Client,Date,Fee,Deposit,Status,${header}\nLéa,2027-06-19,1200,300,${status},${cell}`;

      const values = await previewValues(owner, 'event', file);

      expect(values).toMatchObject([{ depositPaid, balanceReceivedAmount }]);
    },
  );
});
