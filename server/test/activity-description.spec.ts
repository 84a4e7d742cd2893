import {
  describeActivity,
  getActorName,
  listDescriptionParts,
} from '../src/activities/activity-description.js';

function createActivity(fields) {
  return {
    action: 'update',
    actorId: 'user-1',
    entityType: 'event',
    recordCount: 1,
    changes: {},
    createdAt: new Date('2027-06-09T10:00:00Z'),
    ...fields,
  };
}

function describeEntry(fields) {
  return describeActivity(createActivity(fields), 'EUR');
}

describe('describeActivity', () => {
  it.each([
    ['date', '2027-06-12', '2027-06-19', 'moved the date to 19 June'],
    ['date', '2027-06-12', '2028-01-01', 'moved the date to 1 January 2028'],
    ['startTime', '18:00', '19:30', 'moved the start to 19:30'],
    ['startTime', '18:00', null, 'changed the start time'],
    ['status', 'new', 'in_progress', 'changed the status to in progress'],
    ['fee', '1200.00', '1350.50', 'changed the fee to €1,350.50'],
    ['depositPaid', false, true, 'marked the deposit paid'],
    ['depositPaid', true, false, 'marked the deposit unpaid'],
    ['balanceReceivedAmount', '100.10', '400.10', 'recorded a payment of €300'],
    ['balanceReceivedAmount', '400.00', '0.00', 'corrected the amount received to €0'],
    ['title', 'Wedding', 'Martin wedding', 'renamed it from “Wedding”'],
    ['internalNotes', '', 'Side gate', 'changed the internal notes'],
    ['clientId', 'client-1', 'client-2', 'changed the client'],
  ])('describes %s changing from %j to %j as "%s"', (field, from, to, expected) => {
    expect(describeEntry({ changes: { [field]: { from, to } } })).toBe(expected);
  });

  it("describes the venue's fields as one change", () => {
    const changes = {
      venueName: { from: '', to: 'The Orangery' },
      venueLat: { from: null, to: 45.7772 },
    };

    expect(describeEntry({ changes })).toBe('changed the venue');
  });

  it('lists the two most important of many changes and counts the rest', () => {
    const changes = {
      musicNote: { from: '', to: 'Disco' },
      fee: { from: '0.00', to: '900.00' },
      date: { from: '2027-06-12', to: '2027-06-19' },
      status: { from: 'quoted', to: 'confirmed' },
    };

    expect(describeEntry({ changes })).toBe(
      'changed the status to confirmed, moved the date to 19 June and made 2 other changes',
    );
  });

  it("describes a request's status and event link as one conversion", () => {
    const changes = {
      status: { from: 'new', to: 'converted' },
      eventId: { from: null, to: 'event-1' },
    };

    expect(describeEntry({ entityType: 'request', changes })).toBe(
      'converted this request to an event',
    );
  });

  it('names the field of a conflict', () => {
    const changes = { fee: { from: '1300.00', to: '1400.00' } };

    expect(describeEntry({ action: 'conflict', changes })).toBe('replaced your change to the fee');
  });

  it('attributes a request without an actor to the public form', () => {
    expect(describeEntry({ action: 'create', entityType: 'request', actorId: null })).toBe(
      'sent this request through your form',
    );
  });
});

describe('listDescriptionParts', () => {
  it.each([
    ['date', '2027-06-12', '2027-06-19', { format: 'dayAndMonth', value: '2027-06-19' }],
    ['date', '2027-06-12', '2028-01-01', { format: 'date', value: '2028-01-01' }],
    ['startTime', '18:00', '19:30', { format: 'time', value: '19:30' }],
    ['balanceReceivedAmount', '100.10', '400.10', { format: 'amount', value: '300.00' }],
  ])('ends a change of %s from %j to %j with the part %j', (field, from, to, expected) => {
    const activity = createActivity({ changes: { [field]: { from, to } } });

    expect(listDescriptionParts(activity, 'EUR').at(-1)).toMatchObject(expected);
  });
});

describe('getActorName', () => {
  it.each([
    ['user-1', 'Sam Okafor', 'Sam Okafor'],
    ['user-1', null, 'A former member'],
    [null, null, 'Someone'],
  ])('names actorId %j with displayName %j "%s"', (actorId, displayName, expected) => {
    expect(getActorName(actorId, displayName)).toBe(expected);
  });
});
