import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile, { readSheet } from 'read-excel-file/universal';
import { importFile } from './support/import-files.js';
import { useTestServer } from './support/test-server.js';
import { createMember, createOwner } from './support/test-user.js';

const server = useTestServer();

async function downloadWorkbook(owner) {
  const response = await owner.http.get('/exports/workbook').responseType('blob').expect(200);
  return response.body;
}

/** Lists records without the fields that differ between organisations, in a stable order. */
async function listPortableValues(owner, entityType) {
  const clients = await owner.listRecords('client');
  const records = await owner.listRecords(entityType);
  const getValues = (record) => ({
    ...record,
    id: undefined,
    orgId: undefined,
    updatedAt: undefined,
    createdBy: undefined,
    clientId: clients.find((client) => client.id === record.clientId)?.email,
  });
  return records.map((record) => JSON.stringify(getValues(record))).sort();
}

describe('workbook export', () => {
  it('is refused to a member', async () => {
    const member = await createMember(server, await createOwner(server));

    await member.http.get('/exports/workbook').expect(403);
  });

  it('has a sheet per record type', async () => {
    const sheets = await readXlsxFile(await downloadWorkbook(await createOwner(server)));

    expect(sheets.map(({ sheet }) => sheet).join(', ')).toBe(
      'Clients, Events, Equipment, Packs, Staffing, Running orders, Music, Assigned equipment, Sub-rentals, Packing, Files, Appointments, Requests, Team',
    );
  });

  it("names the event of an event's records", async () => {
    const owner = await createOwner(server);
    const eventId = await owner.createEvent({ title: 'Martin wedding', date: '2027-06-12' });
    await owner.createRecord('runStep', { eventId, position: 0, time: '20:00', label: 'Dinner' });

    const rows = await readSheet(await downloadWorkbook(owner), 'Running orders');

    expect(rows[1]).toEqual([new Date('2027-06-12'), 'Martin wedding', '20:00', 'Dinner', null]);
  });

  it('lists who works each event', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner, 'Sam Okafor');
    await owner.createEvent({ title: 'Martin wedding', assignedUserIds: [member.id] });

    const [, ...rows] = await readSheet(await downloadWorkbook(owner), 'Staffing');

    expect(rows).toEqual([[expect.any(Date), 'Martin wedding', 'Sam Okafor']]);
  });

  it("leaves out other organisations' records", async () => {
    const otherOwner = await createOwner(server);
    await otherOwner.createEvent();

    const sheets = await readXlsxFile(await downloadWorkbook(await createOwner(server)));

    const sheetsWithRows = sheets.filter(({ data }) => data.length > 1);
    expect(sheetsWithRows).toMatchObject([{ sheet: 'Team', data: { length: 2 } }]);
  });

  it('writes a cell that starts with = as text', async () => {
    const owner = await createOwner(server);
    await owner.createRecord('client', { name: '=SUM(1,2)' });

    const entries = unzipSync(await downloadWorkbook(owner));

    expect(strFromU8(entries['xl/sharedStrings.xml'])).toContain('=SUM(1,2)');
    expect(strFromU8(entries['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
  });

  it('imports into a new organisation with clients, events and equipment unchanged', async () => {
    const owner = await createOwner(server);
    const clientId = await owner.createRecord('client', {
      name: 'Léa Martin',
      company: '=Martin & <Fils>',
      phone: '0639981234',
      email: 'lea@example.com',
      notes: 'Line 1\n"Line 2"; _x000D_ 🎉',
    });
    const namesakeId = await owner.createRecord('client', { name: 'Léa Martin' });
    await owner.createEvent({ clientId: namesakeId, date: '2020-03-04', status: 'inquiry' });
    await owner.createEvent({
      clientId,
      date: '2026-03-04',
      startTime: '20:30',
      endTime: '00:00',
      status: 'completed',
      venueName: 'The Orangery',
      venueAddress: '14 rue du Parc, Lyon',
      venueLat: 45.764043,
      venueLng: -4.835659,
      fee: '125000.10',
      depositAmount: '300.00',
      depositPaid: true,
      balanceReceivedAmount: '0.00',
      internalNotes: '-',
      musicNote: '+ disco',
    });
    await owner.createRecord('equipmentItem', { name: '18" sub', quantityOwned: 2, serial: '007' });
    await owner.createRecord('equipmentItem', { name: '1200', category: 'Decks', notes: '@home' });
    const workbook = await downloadWorkbook(owner);
    const newOwner = await createOwner(server);

    for (const entityType of ['client', 'event', 'equipmentItem']) {
      await importFile(newOwner, entityType, workbook);
    }

    for (const entityType of ['client', 'event', 'equipmentItem']) {
      expect(await listPortableValues(newOwner, entityType)).toEqual(
        await listPortableValues(owner, entityType),
      );
    }
  });
});
