import { useTestServer } from './support/test-server.js';
import { getTimestampFromNow } from './support/test-time.js';
import { createMember, createMutation, createOwner } from './support/test-user.js';

const server = useTestServer();
let owner;
let member;
let eventId;
let originalEvent;

beforeEach(async () => {
  owner = await createOwner(server);
  member = await createMember(server, owner);
  eventId = await owner.createEvent({ fee: '1200.00', depositAmount: '300.00' });
  originalEvent = await getEvent();
});

const getEvent = () => owner.findRecord('event', eventId);

/** Pushes a mutation made `minutesAgo` on a device whose clock is `clockOffsetMinutes` ahead. */
async function pushOfflineMutation(user, fields, { minutesAgo = 0, clockOffsetMinutes = 0 } = {}) {
  const updatedAt = getTimestampFromNow(clockOffsetMinutes - minutesAgo);
  const mutation = createMutation({ entityType: 'event', entityId: eventId, updatedAt, ...fields });
  const [result] = await user.pushMutations([mutation], getTimestampFromNow(clockOffsetMinutes));
  return result;
}

/** Pushes an update from a device that still shows `originalEvent`. */
function editEvent(user, values, timing?) {
  const fields = { operation: 'update', values, previousValues: originalEvent };
  return pushOfflineMutation(user, fields, timing);
}

const deleteEvent = (user, timing?) => pushOfflineMutation(user, { operation: 'delete' }, timing);

async function listConflicts(user) {
  const activities = await user.listActivities();
  return activities.filter((activity) => activity.action === 'conflict');
}

describe('edits of different fields', () => {
  it("keeps an offline edit of the notes and a colleague's paid deposit", async () => {
    await editEvent(owner, { depositPaid: true });

    await editEvent(member, { internalNotes: 'Garden gate' }, { minutesAgo: 30 });

    expect(await getEvent()).toMatchObject({ depositPaid: true, internalNotes: 'Garden gate' });
  });

  it('keeps the deposit paid when an editor that was already open saves the title', async () => {
    await editEvent(owner, { depositPaid: true }, { minutesAgo: 1 });

    await editEvent(member, { title: 'Summer gala' });

    expect(await getEvent()).toMatchObject({ depositPaid: true, title: 'Summer gala' });
  });

  it('refuses an edit that makes the merged record invalid', async () => {
    await editEvent(owner, { depositAmount: '1000.00' });

    const result = await editEvent(member, { fee: '500.00' });

    expect(result).toMatchObject({ statusCode: 400, code: 'DEPOSIT_EXCEEDS_FEE' });
  });
});

describe('edits of the same field', () => {
  const conflictEntry = { changes: { fee: { from: '1300.00', to: '1400.00' } } };

  it('applies the later edit, and reports the value of the stored one to its author', async () => {
    await editEvent(owner, { fee: '1300.00' }, { minutesAgo: 10 });

    await editEvent(member, { fee: '1400.00' }, { minutesAgo: 5 });

    expect(await getEvent()).toMatchObject({ fee: '1400.00' });
    expect(await listConflicts(owner)).toMatchObject([{ ...conflictEntry, actorId: member.id }]);
    expect(await listConflicts(member)).toEqual([]);
  });

  it('keeps the later edit, and reports the value of the pushed one to its author', async () => {
    await editEvent(member, { fee: '1400.00' }, { minutesAgo: 5 });

    await editEvent(owner, { fee: '1300.00' }, { minutesAgo: 10 });

    expect(await getEvent()).toMatchObject({ fee: '1400.00' });
    expect(await listConflicts(owner)).toMatchObject([{ ...conflictEntry, actorId: member.id }]);
  });

  it('applies the other fields of an edit that loses a conflict', async () => {
    await editEvent(member, { fee: '1400.00' });

    await editEvent(owner, { fee: '1300.00', title: 'Summer gala' }, { minutesAgo: 10 });

    expect(await getEvent()).toMatchObject({ fee: '1400.00', title: 'Summer gala' });
  });

  it('reports no conflict between equal values', async () => {
    await editEvent(owner, { fee: '1300.00' }, { minutesAgo: 10 });

    await editEvent(member, { fee: '1300.00' });

    expect(await listConflicts(owner)).toEqual([]);
  });

  it('compares previousValues in their stored form', async () => {
    const fields = { values: { fee: '1300' }, previousValues: { fee: '1200' } };

    await pushOfflineMutation(member, { operation: 'update', ...fields }, { minutesAgo: 10 });

    expect(await getEvent()).toMatchObject({ fee: '1300.00' });
  });

  it("never mixes one venue's name with another's address", async () => {
    const venue = { venueName: 'The Old Mill', venueAddress: '' };
    await editEvent(owner, venue);

    await editEvent(member, { venueName: '', venueAddress: '1 rue du Port' }, { minutesAgo: 10 });

    expect(await getEvent()).toMatchObject(venue);
  });
});

describe('clocks', () => {
  it('keeps the edit of a phone that is an hour slow when nobody else edited', async () => {
    await editEvent(member, { fee: '1300.00' }, { clockOffsetMinutes: -60 });

    expect(await getEvent()).toMatchObject({ fee: '1300.00' });
  });

  it('lets the later edit win although its phone is an hour slow', async () => {
    await editEvent(owner, { fee: '1300.00' }, { minutesAgo: 10 });

    await editEvent(member, { fee: '1400.00' }, { minutesAgo: 5, clockOffsetMinutes: -60 });

    expect(await getEvent()).toMatchObject({ fee: '1400.00' });
  });

  it('lets the earlier edit lose although its phone is an hour fast', async () => {
    await editEvent(owner, { fee: '1300.00' }, { minutesAgo: 5 });

    await editEvent(member, { fee: '1400.00' }, { minutesAgo: 10, clockOffsetMinutes: 60 });

    expect(await getEvent()).toMatchObject({ fee: '1300.00' });
  });

  it('never stores an updatedAt in the future', async () => {
    await editEvent(member, { fee: '1300.00' }, { minutesAgo: -60 });

    const { updatedAt } = await getEvent();
    expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
  });
});

describe('deletes', () => {
  const refusal = { statusCode: 409, code: 'EDITED_AFTER_DELETE' };

  it('refuses a delete that is older than an edit by a colleague', async () => {
    await editEvent(member, { fee: '1300.00' }, { minutesAgo: 5 });

    expect(await deleteEvent(owner, { minutesAgo: 10 })).toMatchObject(refusal);
  });

  it("refuses a delete that is older than a colleague's child record, and marks nothing", async () => {
    await member.createRecord('runStep', { eventId, label: 'Dinner' });
    const { cursor } = await owner.pullChanges();

    expect(await deleteEvent(owner, { minutesAgo: 10 })).toMatchObject(refusal);
    expect((await owner.pullChanges(cursor)).changes).toEqual([]);
  });

  it('accepts a delete that is newer than an edit by a colleague', async () => {
    await editEvent(member, { fee: '1300.00' }, { minutesAgo: 10 });

    expect(await deleteEvent(owner, { minutesAgo: 5 })).toMatchObject({ statusCode: 200 });
  });

  it("accepts a delete that is older than the user's own edit", async () => {
    await editEvent(owner, { fee: '1300.00' }, { minutesAgo: 5 });

    expect(await deleteEvent(owner, { minutesAgo: 10 })).toMatchObject({ statusCode: 200 });
  });
});
