import { useTestServer } from './support/test-server.js';
import { createOwner } from './support/test-user.js';

const server = useTestServer();

const VENUE_VISIT = { title: 'Venue visit', start: '2027-06-12T10:30', end: '2027-06-12T11:15' };

function pushAppointment(user, values) {
  return user.pushMutation({
    entityType: 'appointment',
    operation: 'create',
    values: { ...VENUE_VISIT, ...values },
  });
}

describe('appointments', () => {
  let owner;

  beforeAll(async () => {
    owner = await createOwner(server);
  });

  it('fills the omitted fields of a new appointment with defaults', async () => {
    const appointmentId = await owner.createRecord('appointment', VENUE_VISIT);

    expect(await owner.findRecord('appointment', appointmentId)).toMatchObject({
      ...VENUE_VISIT,
      kind: 'prospecting',
      clientId: null,
      contactName: null,
      location: '',
      notes: '',
    });
  });

  it("keeps a time that the organisation's clock change skips", async () => {
    const times = { start: '2027-03-28T02:15', end: '2027-03-28T02:45' };

    const appointmentId = await owner.createRecord('appointment', { ...VENUE_VISIT, ...times });

    expect(await owner.findRecord('appointment', appointmentId)).toMatchObject(times);
  });

  it('refuses an end that is not after the start', async () => {
    const result = await pushAppointment(owner, { end: VENUE_VISIT.start });

    expect(result).toMatchObject({ statusCode: 400, code: 'END_NOT_AFTER_START' });
  });

  it.each(['2027-02-30T10:00', '2027-06-12T24:00', '2027-06-12T10:30Z', '2027-06-12'])(
    'refuses the start %s',
    async (start) => {
      const result = await pushAppointment(owner, { start });

      expect(result).toMatchObject({
        statusCode: 400,
        message: 'Start: Enter a date and time that exist.',
      });
    },
  );

  it("refuses another organisation's client", async () => {
    const otherOwner = await createOwner(server);
    const clientId = await otherOwner.createRecord('client', { name: 'Léa Martin' });

    expect(await pushAppointment(owner, { clientId })).toMatchObject({ statusCode: 404 });
  });

  it("keeps a deleted client's name as the contact", async () => {
    const clientId = await owner.createRecord('client', { name: 'Léa Martin' });
    await owner.createRecord('appointment', { ...VENUE_VISIT, clientId });
    const { cursor } = await owner.pullChanges();

    await owner.deleteRecord('client', clientId);

    const { changes } = await owner.pullChanges(cursor);
    const change = changes.find(({ entityType }) => entityType === 'appointment');
    expect(change.record).toMatchObject({ clientId: null, contactName: 'Léa Martin' });
  });
});
